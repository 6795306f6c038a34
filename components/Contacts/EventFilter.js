import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { formatCount } from '../../tools/formatting';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import EventFilterSheet from './EventFilterSheet';

/** The number of contacts shown, and the choice of their event. */
const EventFilter = ({ contactCount, eventId, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const event = useRecord('event', eventId).data;

  return (
    <View style={styles.row}>
      <AppText variant="heading">{formatCount(contactCount, 'contact')}</AppText>
      <Button
        variant="plain"
        icon="funnel-outline"
        title={event?.name ?? 'All events'}
        titleLineCount={1}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <EventFilterSheet value={eventId} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  button: { flexShrink: 1 },
});

export default EventFilter;
