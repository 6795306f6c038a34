import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { getRecordingDuration } from '../../tools/video/clipOptions';
import AppText from '../Common/AppText';
import ProgressBar from '../Common/ProgressBar';
import { useGuest } from '../Guest/GuestContext';
import GuestScreen from '../Guest/GuestScreen';
import CameraPrompt from './CameraPrompt';

const TICK_INTERVAL_MS = 100;

const useElapsedSeconds = () => {
  const [elapsedS, setElapsedS] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => setElapsedS((Date.now() - startTime) / 1000), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return elapsedS;
};

const RecordingOverlay = ({ state: { plan } }) => {
  const { event, translate } = useGuest();
  const durationS = getRecordingDuration(event, plan.modeId);
  const elapsedS = Math.min(useElapsedSeconds(), durationS);
  const label = translate('video.recording');

  return (
    <GuestScreen isTransparent style={styles.screen}>
      <View role="timer" style={styles.indicator}>
        <View style={styles.dot} />
        <AppText variant="guestLabel">{label}</AppText>
        <AppText variant="title" style={styles.seconds}>
          {translate('video.secondsLeft', { seconds: Math.ceil(durationS - elapsedS) })}
        </AppText>
      </View>
      <CameraPrompt title={translate(`video.prompts.${plan.modeId}`)}>
        <ProgressBar fraction={elapsedS / durationS} label={label} color={colors.danger} />
      </CameraPrompt>
    </GuestScreen>
  );
};

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 18, height: 18, borderRadius: radii.pill, backgroundColor: colors.danger },
  seconds: { fontVariant: ['tabular-nums'] },
});

export default RecordingOverlay;
