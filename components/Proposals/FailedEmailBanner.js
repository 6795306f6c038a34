import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import Banner from '../Common/Banner';

// In any later status the client has already opened the link.
const UNDELIVERED_QUERY = { where: { status: 'sent', emailError: { not: null } }, limit: 1 };

const FailedEmailBanner = () => {
  const navigation = useNavigation();
  const { data: [proposal] = [] } = useRecords('proposal', UNDELIVERED_QUERY);
  return (
    proposal && (
      <Banner
        icon="mail-outline"
        tone="danger"
        message={`Your proposal email didn’t reach ${proposal.clientName}.`}
        actionTitle="Review"
        onAction={() => navigation.navigate('ProposalDetail', { proposalId: proposal.id })}
      />
    )
  );
};

export default FailedEmailBanner;
