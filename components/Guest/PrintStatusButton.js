import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ACTIVE_PRINT_STATUSES, PRINTER_STATES } from '../../constants/printing';
import { applyOpacity, colors, radii, sizes, spacing } from '../../constants/theme';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { joinDetails } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import GuestButton from './GuestButton';
import { useGuest } from './GuestContext';

/** Returns the translation keys of the title: a state, then what happens next. */
const listTitleKeys = ({ job, printerState, isAtLimit }) => {
  switch (job?.status) {
    case 'queued':
    case 'printing':
      return printerState === 'ready' ? ['inProgress'] : [`problems.${printerState}`, 'waiting'];
    case 'done':
      return ['printed', !isAtLimit && 'again'];
    case 'unconfirmed':
      return ['unconfirmed', !isAtLimit && 'again'];
    case 'failed':
      return [
        job.error in PRINTER_STATES ? `problems.${job.error}` : 'failed',
        !isAtLimit && 'retry',
      ];
    default:
      return [isAtLimit ? 'limitReached' : 'print'];
  }
};

/**
 * The Print button for the latest `job`, `{status, error}`, if there is one. While a tap would do
 * nothing it is plain text, because a disabled button is too faint to read from a distance.
 */
const PrintStatusButton = ({ job, isAtLimit, isLoading, onPress, style }) => {
  const { theme, translate } = useGuest();
  const printerState = usePrinter().printerState ?? 'ready';
  const titleKeys = listTitleKeys({ job, printerState, isAtLimit });
  const title = joinDetails(...titleKeys.map((key) => key && translate(`printing.${key}`)));
  const isActive = ACTIVE_PRINT_STATUSES.includes(job?.status);
  const hasProblem = job?.status === 'failed' || (isActive && printerState !== 'ready');
  const icon = hasProblem ? 'alert-circle-outline' : 'print-outline';
  const tone = hasProblem ? 'warning' : 'textSecondary';

  if (!isActive && !isAtLimit) {
    return (
      <GuestButton
        variant="secondary"
        icon={icon}
        title={title}
        isLoading={isLoading}
        onPress={onPress}
        style={style}
      />
    );
  }
  return (
    <View aria-live="polite" style={[styles.status, hasProblem && styles.problem, style]}>
      {isActive && !hasProblem ? (
        <ActivityIndicator aria-hidden color={theme.textColor} />
      ) : (
        <Icon name={icon} size={26} tone={tone} />
      )}
      <AppText variant="guestLabel" tone={tone} style={styles.statusText}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.guestTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  problem: { backgroundColor: applyOpacity(colors.warning, 0.12) },
  statusText: { flexShrink: 1 },
});

export default PrintStatusButton;
