import { useAccount } from '../../tools/contexts/AccountContext';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { loadProposalHistory } from '../../tools/proposals/queries';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import ProposalForm from './ProposalBuilder/ProposalForm';

/** Route params, all optional: `initialFields`, `draftId` to edit, and `inquiryId` to answer. */
const ProposalBuilder = ({ navigation, route }) => {
  const { draftId, inquiryId, initialFields } = route.params ?? {};
  const account = useAccount();
  const currency = initialFields?.currency ?? account.currency;
  const historyQuery = useLiveQuery([], currency, (database) =>
    loadProposalHistory(database, currency),
  );
  const title = draftId ? 'Edit proposal' : 'New proposal';

  return historyQuery.data ? (
    <ProposalForm
      title={title}
      draftId={draftId}
      inquiryId={inquiryId}
      currency={currency}
      initialFields={{ terms: historyQuery.data.terms, ...initialFields }}
      reusableItems={historyQuery.data.items}
    />
  ) : (
    <Screen title={title} onBack={navigation.goBack}>
      <QueryResult query={historyQuery} />
    </Screen>
  );
};

export default ProposalBuilder;
