import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getProposalStatus } from '../../tools/proposals/proposalRules';
import { useScreenSize } from '../../tools/screenSize';
import PagedList from '../Common/PagedList';
import { useSyncRefreshControl } from '../Common/useSyncRefreshControl';
import ProposalCard from './ProposalCard';
import ProposalPane from './ProposalPane';

const isDraft = (proposal) => getProposalStatus(proposal) === 'draft';

const findSelectedId = (proposals, pressedId) => {
  const sentIds = proposals.filter((proposal) => !isDraft(proposal)).map(({ id }) => id);
  return sentIds.includes(pressedId) ? pressedId : sentIds[0];
};

/** A draft opens in the builder. On a wide screen, any other proposal opens beside the list. */
const ProposalList = ({ query, empty }) => {
  const navigation = useNavigation();
  const { isWide } = useScreenSize();
  const [pressedId, setPressedId] = useState(null);
  const selectedId = isWide ? findSelectedId(query.data ?? [], pressedId) : undefined;

  const openProposal = (proposal) => {
    if (isDraft(proposal)) {
      navigation.navigate('ProposalBuilder', { draftId: proposal.id, initialFields: proposal });
    } else if (isWide) {
      setPressedId(proposal.id);
    } else {
      navigation.navigate('ProposalDetail', { proposalId: proposal.id });
    }
  };

  return (
    <View style={styles.row}>
      <View style={styles.pane}>
        <PagedList
          query={query}
          empty={empty}
          columnCount={isWide && !selectedId ? 2 : 1}
          extraData={selectedId}
          refreshControl={useSyncRefreshControl()}
          renderItem={(proposal) => (
            <ProposalCard
              proposal={proposal}
              isSelected={proposal.id === selectedId}
              onPress={() => openProposal(proposal)}
            />
          )}
        />
      </View>
      {selectedId && (
        <View style={styles.pane}>
          <ProposalPane
            key={selectedId}
            proposalId={selectedId}
            onDeleted={() => setPressedId(null)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
});

export default ProposalList;
