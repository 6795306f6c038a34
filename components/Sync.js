import { useState } from 'react';
import { useAction } from '../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { loadUnsentWork, retryAllItems } from '../tools/unsentWork/unsentItems';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Columns from './Common/Columns';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import Section from './Common/Section';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import { describeSyncError, ENTITY_DESCRIPTIONS } from './Sync/describeItem';
import FailureCard from './Sync/FailureCard';
import PendingChanges from './Sync/PendingChanges';
import SyncSummary from './Sync/SyncSummary';
import UploadList from './Sync/UploadList';
import { useSyncSummary } from './Sync/useSyncSummary';

const PAGE_SIZE = 20;

const Sync = ({ navigation }) => {
  const workspace = useWorkspace();
  const summary = useSyncSummary();
  const { pendingCount, failedCount } = summary;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const workQuery = useLiveQuery(
    Object.keys(ENTITY_DESCRIPTIONS),
    [limit, pendingCount, failedCount],
    () => loadUnsentWork(workspace, limit),
  );
  const [retryAll, isRetrying] = useAction(() => retryAllItems(workspace));

  const showMoreButton = (
    <Button variant="plain" title="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
  );

  return (
    <Screen
      title="Sync"
      onBack={navigation.goBack}
      footer={
        <Button
          icon="refresh"
          title={failedCount > 0 ? 'Retry all' : 'Sync now'}
          isLoading={isRetrying}
          onPress={retryAll}
        />
      }
      refreshControl={useSyncRefreshControl()}
    >
      <OfflineBanner />
      {summary.error && <Banner tone="danger" message={describeSyncError(summary.error)} />}
      <SyncSummary summary={summary} />
      <QueryResult query={workQuery}>
        {({ failures, uploads, pendingOperations }) => {
          const hasChanges = failures.items.length + pendingOperations.length > 0;
          return (
            <Columns
              isStacked={!hasChanges}
              first={
                hasChanges && (
                  <>
                    {failures.items.length > 0 && (
                      <Section overline="Needs attention">
                        {failures.items.map((item) => (
                          <FailureCard key={item.id} item={item} />
                        ))}
                        {failures.hasMore && showMoreButton}
                      </Section>
                    )}
                    {pendingOperations.length > 0 && (
                      <PendingChanges operations={pendingOperations} />
                    )}
                  </>
                )
              }
              second={
                <>
                  {uploads.items.length > 0 && (
                    <UploadList items={uploads.items} upload={summary.upload} />
                  )}
                  {uploads.hasMore && showMoreButton}
                  {pendingCount === 0 && (
                    <EmptyState
                      icon="file-tray-outline"
                      title={failedCount > 0 ? 'Nothing else is queued' : 'Nothing is queued'}
                      message="Photos, emails and edits are saved on this device first, and wait here until they’re sent."
                    />
                  )}
                </>
              }
            />
          );
        }}
      </QueryResult>
    </Screen>
  );
};

export default Sync;
