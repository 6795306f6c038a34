import { StyleSheet, View } from 'react-native';
import { PROPOSAL_STATUSES } from '../../constants/proposals';
import { colors, spacing } from '../../constants/theme';
import { formatMoney } from '../../tools/money';
import { getProposalTotal } from '../../tools/proposals/pricing';
import { getProposalStatus, hasEmailFailed } from '../../tools/proposals/proposalRules';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import { describeRequestedEvent } from './describeProposal';

const EMAIL_FAILED_BADGE = { label: 'Email failed', tone: 'danger' };

const ProposalCard = ({ proposal, isSelected, onPress }) => {
  const status = getProposalStatus(proposal);

  return (
    <ListCard style={[styles.card, isSelected && styles.selected]}>
      <ListRow
        title={proposal.clientName}
        subtitle={describeRequestedEvent(proposal)}
        onPress={onPress}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="bodyStrong">
              {formatMoney(getProposalTotal(proposal), proposal.currency)}
            </AppText>
            <Badge
              {...(hasEmailFailed(proposal) ? EMAIL_FAILED_BADGE : PROPOSAL_STATUSES[status])}
            />
          </View>
        }
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});

export default ProposalCard;
