import { useEffect, useEffectEvent } from 'react';
import { listRecords } from '../database/records';
import { buildApprovalFilter } from '../galleries/approval';
import { isClip } from '../galleries/captureMedia';
import { coalesceCalls } from '../sync/coalesceCalls';
import { useFreeSpace } from './useFreeSpace';
import { useWorkspace } from './WorkspaceContext';

const REFRESH_INTERVAL_MS = 10000;
const MAX_DOWNLOAD_COUNT = 200;

const needsDownload = (capture) => capture.mediaType && !capture.localPath && !isClip(capture);

/** Syncs every 10 s, and stores the event's newest stills on this device for use offline. */
export const useCaptureFeed = (event) => {
  const { database, files, sync } = useWorkspace();
  const { isLow } = useFreeSpace();
  const canDownload = useEffectEvent(() => !isLow && sync.getStatus().isOnline);
  const listCaptures = useEffectEvent(() =>
    listRecords(database, 'capture', {
      where: buildApprovalFilter(event, true),
      limit: MAX_DOWNLOAD_COUNT,
    }),
  );

  useEffect(() => {
    let isMounted = true;
    const downloadStills = coalesceCalls(async () => {
      for (const capture of (await listCaptures()).filter(needsDownload)) {
        if (isMounted && canDownload()) {
          // The next refresh repeats a download that fails.
          await files.ensureLocalFile('capture', capture).catch(() => {});
        }
      }
    });
    const refreshCaptures = () => sync.syncRecords().then(downloadStills);

    refreshCaptures();
    const timer = setInterval(refreshCaptures, REFRESH_INTERVAL_MS);
    return () => {
      isMounted = false;
      clearInterval(timer);
    };
  }, [files, sync]);
};
