import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../Common/Button';
import Grid from '../Common/Grid';
import QueryResult from '../Common/QueryResult';
import Skeleton from '../Common/Skeleton';
import OpenEventButton from './ProposalDetail/OpenEventButton';
import ProposalSections from './ProposalDetail/ProposalSections';
import { useProposalDetail } from './ProposalDetail/useProposalDetail';

/** A sent proposal beside the list. */
const ProposalPane = ({ proposalId, onDeleted }) => {
  const navigation = useNavigation();
  const { detailQuery, proposal, openPreview } = useProposalDetail(proposalId);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryResult query={detailQuery} empty={<Skeleton />}>
        {(detail) => (
          <ProposalSections
            {...detail}
            isStacked
            onDuplicate={() => navigation.navigate('ProposalBuilder', { initialFields: proposal })}
            onDeleted={onDeleted}
          >
            <Grid columnCount={proposal.bookedEventId ? 2 : 1}>
              <Button
                variant="secondary"
                icon="eye-outline"
                title="Preview"
                onPress={openPreview}
              />
              {proposal.bookedEventId && <OpenEventButton eventId={proposal.bookedEventId} />}
            </Grid>
          </ProposalSections>
        )}
      </QueryResult>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});

export default ProposalPane;
