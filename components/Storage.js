import sumBy from 'lodash/sumBy';
import { useAction, useFeedback } from '../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { listRemovableFileIds, listStorageUsage } from '../tools/database/storageUsage';
import { formatByteSize } from '../tools/formatting';
import Button from './Common/Button';
import Columns from './Common/Columns';
import LowSpaceBanner from './Common/LowSpaceBanner';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import EventUsageList from './Storage/EventUsageList';
import UsageSummary from './Storage/UsageSummary';

const Storage = ({ navigation }) => {
  const { database, files, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const usageQuery = useLiveQuery(['capture', 'asset', 'printJob'], null, listStorageUsage);

  const [freeSpace, isFreeing] = useAction(async (usages) => {
    const sizeText = formatByteSize(sumBy(usages, 'removableBytes'));
    const isConfirmed = await confirmAction({
      title: `Free up ${sizeText}?`,
      message:
        'Only backed-up photos and videos leave this device. Galleries and guests’ links keep working, but reprinting them will need a connection.',
      confirmLabel: 'Remove from this device',
    });
    if (isConfirmed) {
      // The server may have been restored from a backup that lacks some of the files.
      await sync.syncRecordsOrThrow();
      const eventIds = usages.map(({ eventId }) => eventId);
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
          disabled={sumBy(usageQuery.data, 'removableBytes') === 0}
          isLoading={isFreeing}
          onPress={() => freeSpace(usageQuery.data)}
        />
      }
    >
      <LowSpaceBanner />
      <OfflineBanner message="Freeing up space needs a connection, to check that your photos are backed up." />
      <QueryResult query={usageQuery}>
        {(usages) => (
          <Columns
            first={<UsageSummary usages={usages} />}
            second={
              <EventUsageList
                usages={usages.filter(({ captureCount }) => captureCount > 0)}
                onFree={(usage) => freeSpace([usage])}
              />
            }
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default Storage;
