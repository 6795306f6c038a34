import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { showOutput } from '../controlPanel';
import { defineControl, subscribeToControls } from '../controls';
import { recordVideo } from './videoRecording';

const sourceControl = defineControl('Camera source', ['sample photos', 'webcam']);
const PERMISSION_CONTROLS = {
  camera: defineControl('Camera', ['granted', 'denied']),
  microphone: defineControl('Microphone', ['granted', 'denied']),
};
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const getSampleUri = (index) => Asset.fromModule(SAMPLE_PHOTOS[index % SAMPLE_PHOTOS.length]).uri;

const encodeFrame = async (element) => {
  await element.decode?.();
  const bitmap = await createImageBitmap(element);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  return { uri: URL.createObjectURL(blob), extension: 'jpg', width, height };
};

const Preview = ({ ref, facing, onReady, onError }) => {
  const isWebcam = useSyncExternalStore(subscribeToControls, sourceControl.getValue) === 'webcam';
  const elementRef = useRef(null);
  const shotCountRef = useRef(0);

  useImperativeHandle(ref, () => ({
    recordVideo: (options) => recordVideo(elementRef.current, options),
    takePhoto: async () => {
      const element = elementRef.current;
      const photo = await encodeFrame(element);
      shotCountRef.current += 1;
      if (!isWebcam) {
        element.src = getSampleUri(shotCountRef.current);
      }
      return photo;
    },
  }));

  useEffect(() => {
    const element = elementRef.current;
    if (isWebcam) {
      navigator.mediaDevices
        .getUserMedia({ video: { width: 1600, height: 1200 } })
        .then((stream) => {
          element.srcObject = stream;
        }, onError);
    }
    return () => element.srcObject?.getTracks().forEach((track) => track.stop());
  }, [isWebcam, onError]);

  const style = { ...FILL_STYLE, transform: facing === 'front' ? 'scaleX(-1)' : 'none' };
  return isWebcam ? (
    <video ref={elementRef} autoPlay muted onPlaying={onReady} style={style} />
  ) : (
    <img ref={elementRef} src={getSampleUri(0)} alt="" onLoad={onReady} style={style} />
  );
};

const getPermission = async (name) => PERMISSION_CONTROLS[name].getValue();

export const camera = {
  Preview,
  getPermission,
  requestPermission: getPermission,
  openSettings: () => showOutput({ caption: 'Opened the system settings' }),
};
