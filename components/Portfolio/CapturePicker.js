import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { PORTFOLIO_LIMITS } from '../../constants/portfolio';
import { colors, radii, spacing } from '../../constants/theme';
import { usePagedRecords, useRecords } from '../../tools/contexts/useLiveQuery';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import ChipGroup from '../Common/ChipGroup';
import EmptyState from '../Common/EmptyState';
import PagedList from '../Common/PagedList';
import Sheet from '../Common/Sheet';
import Touchable from '../Common/Touchable';

const STARTED_EVENTS = {
  where: { status: ['live', 'ended', 'archived'] },
  orderBy: '-date',
  limit: 100,
};

/** `position` is the capture's 1-based index in the selection, or 0 when it is not selected. */
const CaptureOption = ({ capture, position, ...props }) => (
  <Touchable role="checkbox" aria-checked={position > 0} {...props}>
    <CaptureThumbnail capture={capture} style={position > 0 && styles.selected} />
    {position > 0 && (
      <View style={styles.position}>
        <AppText isCentered variant="captionStrong">
          {position}
        </AppText>
      </View>
    )}
  </Touchable>
);

const CapturePicker = ({ initialIds, onClose }) => {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [eventId, setEventId] = useState(null);
  const { data: events = [] } = useRecords('event', STARTED_EVENTS);
  const capturesQuery = usePagedRecords('capture', {
    where: { approved: true, mediaType: { not: null }, ...(eventId && { eventId }) },
  });
  const { featuredCount } = PORTFOLIO_LIMITS;
  const closePicker = () => onClose(selectedIds);

  return (
    <Sheet
      title={`${selectedIds.length} of ${featuredCount} chosen`}
      isScrollable={false}
      onClose={closePicker}
    >
      {events.length > 1 && (
        <ChipGroup
          options={[
            { value: null, label: 'All events' },
            ...events.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={eventId}
          onChange={setEventId}
        />
      )}
      <View style={styles.list}>
        <PagedList
          query={capturesQuery}
          columnCount={3}
          extraData={selectedIds}
          renderItem={(capture, index) => (
            <CaptureOption
              capture={capture}
              label={`${CAPTURE_MODES[capture.mode].label} ${index + 1}`}
              position={selectedIds.indexOf(capture.id) + 1}
              disabled={selectedIds.length >= featuredCount && !selectedIds.includes(capture.id)}
              onPress={() => setSelectedIds(xor(selectedIds, [capture.id]))}
            />
          )}
          empty={
            <EmptyState
              icon="images-outline"
              title="No photos yet"
              message="Approved photos from your events appear here once they’re uploaded."
            />
          }
        />
      </View>
      <Button title="Done" onPress={closePicker} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  selected: { borderWidth: 3, borderColor: colors.accent },
  position: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: 26,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonFill,
  },
});

export default CapturePicker;
