import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { getCameraFeatures } from '../../tools/booth/cameraFeatures';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { sampleKeyColor } from '../../tools/effects/chromaKey';
import { loadImage, runWithDisposal } from '../../tools/effects/images';
import { useCameraFacing } from '../Booth/useCameraFacing';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import LiveEffect from '../Effects/LiveEffect';
import { useStillSettings } from './useStillSettings';

const NO_ACCESS_MESSAGE = 'Allow camera access in Settings to try your backdrop.';
const CAMERA_FAILED_MESSAGE = 'The camera didn’t respond. Close this panel and try again.';
const NO_BACKDROP_MESSAGE = 'No green or blue backdrop found. Fill the picture with it and retry.';

/** Shows the real backdrop keyed live, and lets the owner fix the key colour from it. */
const BackdropCheck = ({ choice }) => {
  const { camera, fileSystem } = useServices();
  const { event, settings, updateSettings } = useStillSettings();
  const { facing } = useCameraFacing();
  const cameraRef = useRef(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [problem, setProblem] = useState(null);
  const { keyColor } = settings;
  const reportCameraFailure = () => setProblem(CAMERA_FAILED_MESSAGE);

  const [openCamera] = useAction(async () => {
    const isGranted = (await camera.requestPermission('camera')) === 'granted';
    setIsCameraOpen(isGranted);
    setProblem(isGranted ? null : NO_ACCESS_MESSAGE);
  }, reportCameraFailure);

  const [sampleBackdrop, isSampling] = useAction(async () => {
    const { uri } = await cameraRef.current.takePhoto();
    const image = await loadImage(fileSystem, uri);
    const color = runWithDisposal((track) => sampleKeyColor(track(image)));
    setProblem(color ? null : NO_BACKDROP_MESSAGE);
    updateSettings({ keyColor: color ?? keyColor });
    await fileSystem.deleteFile(uri);
  }, reportCameraFailure);

  return (
    <>
      <ListRow
        leading={keyColor && <View style={[styles.swatch, { backgroundColor: keyColor }]} />}
        title="Backdrop colour"
        subtitle={keyColor ? 'Sampled from your backdrop' : 'Found in each photo, green or blue'}
        trailing={
          keyColor && (
            <Button
              variant="plain"
              title="Reset"
              onPress={() => updateSettings({ keyColor: null })}
            />
          )
        }
      />
      {isCameraOpen && (
        <View style={styles.camera}>
          <camera.Preview
            ref={cameraRef}
            facing={facing}
            features={getCameraFeatures(event, { hasMicrophone: false })}
            onError={reportCameraFailure}
            renderOverlay={(frameProps) => (
              <LiveEffect modeId="greenscreen" choice={choice} event={event} {...frameProps} />
            )}
          />
        </View>
      )}
      {problem && (
        <Banner
          message={problem}
          actionTitle="Open Settings"
          onAction={problem === NO_ACCESS_MESSAGE && camera.openSettings}
        />
      )}
      <Button
        variant="secondary"
        icon={isCameraOpen ? 'eyedrop-outline' : 'camera-outline'}
        title={isCameraOpen ? 'Sample this backdrop' : 'Try my backdrop'}
        isLoading={isSampling}
        onPress={isCameraOpen ? sampleBackdrop : openCamera}
      />
    </>
  );
};

const styles = StyleSheet.create({
  swatch: { width: 40, height: 40, borderRadius: radii.control },
  camera: {
    aspectRatio: 3 / 2,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
});

export default BackdropCheck;
