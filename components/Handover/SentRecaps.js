import { Linking, StyleSheet, View } from 'react-native';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatAge } from '../../tools/dates';
import IconButton from '../Common/IconButton';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';

const SentRecaps = ({ event }) => {
  const { store } = useWorkspace();
  const { confirmAction } = useFeedback();
  const { data: recaps = [] } = useRecords('recap', { where: { eventId: event.id } });
  const [openRecap] = useAction(({ pageUrl }) => Linking.openURL(pageUrl));

  const [withdrawRecap] = useAction(async ({ id, recipient }) => {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this recap?',
      message: `The link that was sent to ${recipient} will stop working.`,
      confirmLabel: 'Withdraw link',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('recap', id);
    }
  });

  return (
    recaps.length > 0 && (
      <Section title="Sent to">
        <ListCard>
          {recaps.map((recap) => (
            <ListRow
              key={recap.id}
              title={recap.recipient}
              subtitle={formatAge(recap.sentAt)}
              trailing={
                <View style={styles.actions}>
                  <IconButton
                    icon="open-outline"
                    tone="link"
                    label="Open recap"
                    onPress={() => openRecap(recap)}
                  />
                  <IconButton
                    icon="close-circle-outline"
                    tone="danger"
                    label="Withdraw recap"
                    onPress={() => withdrawRecap(recap)}
                  />
                </View>
              }
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});

export default SentRecaps;
