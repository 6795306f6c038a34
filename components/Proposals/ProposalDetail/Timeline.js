import { StyleSheet, View } from 'react-native';
import { OPEN_STATUSES } from '../../../constants/proposals';
import { colors, spacing } from '../../../constants/theme';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { formatDateTime } from '../../../tools/dates';
import { buildTimeline } from '../../../tools/proposals/timeline';
import AppText from '../../Common/AppText';
import Card from '../../Common/Card';
import Icon from '../../Common/Icon';
import Section from '../../Common/Section';

const TimelineStep = ({ label, time, tone = 'success', timeZone, isLast }) => {
  const timeText = time ? formatDateTime(time, timeZone) : 'Not yet';
  const finishedIcon = tone === 'success' ? 'checkmark-circle' : 'close-circle';
  return (
    <View accessible aria-label={`${label}: ${timeText}`} style={styles.step}>
      <View style={styles.marker}>
        <Icon name={time ? finishedIcon : 'ellipse-outline'} tone={time ? tone : 'borderStrong'} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong" tone={time ? 'text' : 'textMuted'}>
          {label}
        </AppText>
        <AppText variant="caption" tone="textMuted">
          {timeText}
        </AppText>
      </View>
    </View>
  );
};

const Timeline = ({ proposal }) => {
  const { timeZone } = useAccount();
  const steps = buildTimeline(proposal);
  return (
    <Section title="Timeline">
      <Card>
        <View>
          {steps.map((step) => (
            <TimelineStep
              key={step.label}
              {...step}
              timeZone={timeZone}
              isLast={step === steps.at(-1)}
            />
          ))}
        </View>
        {Boolean(proposal.declineReason) && (
          <AppText tone="textSecondary">“{proposal.declineReason}”</AppText>
        )}
        {OPEN_STATUSES.includes(proposal.status) && (
          <AppText variant="caption" tone="textMuted">
            Expires {formatDateTime(proposal.expiresAt, timeZone)} unless accepted.
          </AppText>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});

export default Timeline;
