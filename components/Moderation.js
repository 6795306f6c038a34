import clamp from 'lodash/clamp';
import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useAction } from '../tools/contexts/FeedbackContext';
import { usePagedRecords, useRecordCount } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { listRecords } from '../tools/database/records';
import { buildApprovalFilter } from '../tools/galleries/approval';
import { useScreenSize } from '../tools/screenSize';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import TopTabs from './Common/TopTabs';
import { useBackHandler } from './Common/useBackHandler';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import { useRouteEvent } from './Events/useRouteEvent';
import CaptureActions from './Moderation/CaptureActions';
import CaptureTile from './Moderation/CaptureTile';

const TILE_WIDTH = 200;

const EMPTY_STATES = {
  all: {
    icon: 'images-outline',
    title: 'No captures yet',
    message: 'Everything that guests take appears here, ready to approve, share or reprint.',
  },
  approved: {
    icon: 'eye-outline',
    title: 'Nothing is approved',
    message: 'Approved captures appear in the slideshow, the station and the gallery.',
  },
  hidden: {
    icon: 'eye-off-outline',
    title: 'Nothing is hidden',
    message: 'Hidden captures stay out of the slideshow, the station and the gallery.',
  },
};

const Moderation = ({ navigation }) => {
  const event = useRouteEvent();
  const { database } = useWorkspace();
  const [tab, setTab] = useState('all');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const filters = {
    all: { eventId: event.id },
    approved: buildApprovalFilter(event, true),
    hidden: buildApprovalFilter(event, false),
  };
  const query = usePagedRecords('capture', { where: filters[tab] });
  const hiddenCount = useRecordCount('capture', { where: filters.hidden }).data;

  const endSelection = () => setSelectedIds(null);
  const toggleCapture = ({ id }) => setSelectedIds((ids) => xor(ids ?? [], [id]));
  const [selectAll] = useAction(async () => {
    const captures = await listRecords(database, 'capture', { where: filters[tab] });
    setSelectedIds(captures.map(({ id }) => id));
  });
  useBackHandler(Boolean(selectedIds), endSelection);

  return (
    <Screen
      isScrollable={false}
      title={selectedIds ? `${selectedIds.length} selected` : 'Captures'}
      onBack={selectedIds ? endSelection : navigation.goBack}
      actions={
        query.data?.length > 0 && (
          <Button
            variant="plain"
            title={selectedIds ? 'Select all' : 'Select'}
            onPress={selectedIds ? selectAll : () => setSelectedIds([])}
            style={styles.headerAction}
          />
        )
      }
      footer={
        selectedIds && (
          <CaptureActions event={event} captureIds={selectedIds} onDone={endSelection} />
        )
      }
    >
      <OfflineBanner message="Changes reach the other screens when you reconnect." />
      <TopTabs
        value={tab}
        options={[
          { value: 'all', label: 'All' },
          { value: 'approved', label: 'Approved' },
          { value: 'hidden', label: hiddenCount ? `Hidden (${hiddenCount})` : 'Hidden' },
        ]}
        onChange={(nextTab) => {
          setTab(nextTab);
          endSelection();
        }}
      />
      <PagedList
        query={query}
        columnCount={clamp(Math.floor(useScreenSize().width / TILE_WIDTH), 3, 5)}
        refreshControl={useSyncRefreshControl()}
        empty={<EmptyState {...EMPTY_STATES[tab]} />}
        renderItem={(capture) => (
          <CaptureTile
            event={event}
            capture={capture}
            isSelected={selectedIds?.includes(capture.id)}
            onToggle={() => toggleCapture(capture)}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  headerAction: { marginRight: spacing.sm },
});

export default Moderation;
