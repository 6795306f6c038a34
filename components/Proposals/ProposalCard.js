import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PROPOSAL_STATUSES } from '../../constants/proposals';
import { spacing } from '../../constants/theme';
import { formatMoney } from '../../tools/money';
import { getProposalTotal } from '../../tools/proposals/pricing';
import { getProposalStatus, hasEmailFailed } from '../../tools/proposals/proposalRules';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import { describeRequestedEvent } from './describeProposal';

const EMAIL_FAILED_BADGE = { label: 'Email failed', tone: 'danger' };

const ProposalCard = ({ proposal }) => {
  const navigation = useNavigation();
  const status = getProposalStatus(proposal);
  const openProposal = () =>
    status === 'draft'
      ? navigation.navigate('ProposalBuilder', { draftId: proposal.id, initialFields: proposal })
      : navigation.navigate('ProposalDetail', { proposalId: proposal.id });

  return (
    <ListCard>
      <ListRow
        title={proposal.clientName}
        subtitle={describeRequestedEvent(proposal)}
        onPress={openProposal}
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
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});

export default ProposalCard;
