import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { SAMPLE_PHOTOS } from '../../constants/samplePhotos';
import { showOutput } from '../controlPanel';
import { defineControl, subscribeToControls } from '../controls';
import { recordVideo } from './videoRecording';

const sourceControl = defineControl('Camera source', ['sample photos', 'green screen', 'webcam']);
const PERMISSION_CONTROLS = {
  camera: defineControl('Camera', ['granted', 'denied']),
  microphone: defineControl('Microphone', ['granted', 'denied']),
};
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const GREEN_SCREEN_PHOTOS = [require('../../test/fixtures/green-screen-portrait.png')];
const LIVE_FRAME_WIDTH = 800;
const LIVE_FRAME_INTERVALS_MS = { VIDEO: 50, IMG: 1000 };

const getSampleUri = (index) => {
  const photos = sourceControl.getValue() === 'green screen' ? GREEN_SCREEN_PHOTOS : SAMPLE_PHOTOS;
  return Asset.fromModule(photos[index % photos.length]).uri;
};

const drawFrame = async (element, bitmapOptions) => {
  await (element.decode?.() ?? element.play());
  const bitmap = await createImageBitmap(element, bitmapOptions);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas;
};

const encodeFrame = async (element) => {
  const canvas = await drawFrame(element);
  const { width, height } = canvas;
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  return { uri: URL.createObjectURL(blob), extension: 'jpg', width, height };
};

const grabFrame = async (element) => {
  await new Promise((resolve) => setTimeout(resolve, LIVE_FRAME_INTERVALS_MS[element.tagName]));
  const canvas = await drawFrame(element, { resizeWidth: LIVE_FRAME_WIDTH });
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  return Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(data),
    width * 4,
  );
};

const Preview = ({ ref, facing, renderOverlay, onReady, onError }) => {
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

  const isMirrored = facing === 'front';
  const style = { ...FILL_STYLE, transform: isMirrored ? 'scaleX(-1)' : 'none' };
  return (
    <>
      {isWebcam ? (
        <video ref={elementRef} autoPlay muted onPlaying={onReady} style={style} />
      ) : (
        <img ref={elementRef} src={getSampleUri(0)} alt="" onLoad={onReady} style={style} />
      )}
      {renderOverlay?.({ grabFrame: () => grabFrame(elementRef.current), isMirrored })}
    </>
  );
};

const getPermission = async (name) => PERMISSION_CONTROLS[name].getValue();

export const camera = {
  Preview,
  getPermission,
  requestPermission: getPermission,
  openSettings: () => showOutput({ caption: 'Opened the system settings' }),
};
