import { useState } from 'react';
import { useAction, useFeedback } from '../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { listRemovableFileIds, loadStorageUsage } from '../tools/database/storageUsage';
import { formatByteSize } from '../tools/formatting';
import Button from './Common/Button';
import Columns from './Common/Columns';
import LowSpaceBanner from './Common/LowSpaceBanner';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import EventUsageList from './Storage/EventUsageList';
import UsageSummary from './Storage/UsageSummary';

const PAGE_SIZE = 10;

const Storage = ({ navigation }) => {
  const { database, files, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const usageQuery = useLiveQuery(['capture', 'asset', 'printJob'], limit, () =>
    loadStorageUsage(database, limit + 1),
  );

  const [freeSpace, isFreeing] = useAction(async ({ removableBytes }, eventIds) => {
    const sizeText = formatByteSize(removableBytes);
    const isConfirmed = await confirmAction({
      title: `Free up ${sizeText}?`,
      message:
        'Only backed-up photos and videos leave this device. Galleries and guests’ links keep working, but reprinting them will need a connection.',
      confirmLabel: 'Remove from this device',
    });
    if (isConfirmed) {
      // A restored server may lack some files. Offline, a full booth must still be able to go on.
      await sync.syncRecords();
      const byteCount = await files.removeUploadedFiles(
        await listRemovableFileIds(database, eventIds),
      );
      showToast(
        byteCount > 0
          ? `Freed up ${formatByteSize(byteCount)}`
          : 'These photos need backing up again first',
      );
    }
  });

  return (
    <Screen
      title="Storage"
      onBack={navigation.goBack}
      footer={
        <Button
          title="Free up space"
          disabled={!usageQuery.data?.summary.removableBytes}
          isLoading={isFreeing}
          onPress={() => freeSpace(usageQuery.data.summary)}
        />
      }
    >
      <LowSpaceBanner />
      <OfflineBanner message="New photos stay on this device until they’re backed up." />
      <QueryResult query={usageQuery}>
        {({ summary, usages }) => (
          <Columns
            first={<UsageSummary {...summary} />}
            second={
              <EventUsageList
                usages={usages.slice(0, limit)}
                onShowMore={usages.length > limit && (() => setLimit(limit + PAGE_SIZE))}
                onFree={(usage) => freeSpace(usage, [usage.eventId])}
              />
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default Storage;
