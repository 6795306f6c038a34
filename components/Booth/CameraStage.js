import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../tools/contexts/ServicesContext';
import { fitSize } from '../../tools/fitSize';
import { useScreenSize } from '../../tools/screenSize';
import { useCameraFacing } from './useCameraFacing';

/**
 * Keeps one camera preview mounted for the whole booth. The preview and the design both crop from
 * the centre, so at the slot's `aspectRatio` the guest sees exactly what will be printed.
 */
const CameraStage = ({ cameraRef, recovery, features, aspectRatio, cameraProps }) => {
  const { camera } = useServices();
  const { facing } = useCameraFacing();
  const { width, height, isTablet } = useScreenSize();
  const margin = isTablet ? 2 * spacing.xl : spacing.lg;
  const frameStyle = aspectRatio
    ? [styles.slot, fitSize(aspectRatio, { width: width - margin, height: height - margin })]
    : StyleSheet.absoluteFill;

  return (
    <View style={styles.stage}>
      <View style={frameStyle}>
        <camera.Preview
          key={recovery.restartCount}
          ref={cameraRef}
          facing={facing}
          onReady={recovery.onReady}
          onError={recovery.onError}
          features={features}
          {...cameraProps}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  slot: { borderWidth: 2, borderColor: colors.white, borderRadius: radii.card, overflow: 'hidden' },
});

export default CameraStage;
