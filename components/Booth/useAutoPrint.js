import { useEffect, useEffectEvent } from 'react';
import { usePrintQueue } from '../../tools/contexts/PrintQueueContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { countRecords } from '../../tools/database/records';
import { findPrintImage } from '../../tools/printing/printImage';
import { getPrintSettings } from '../../tools/printing/printLimits';
import { useGuest } from '../Guest/GuestContext';

/** With auto-print on, prints the capture when the guest leaves its review, except by Retake. */
export const useAutoPrint = (captureId, saveCapture) => {
  const { event } = useGuest();
  const { database } = useWorkspace();
  const printQueue = usePrintQueue();

  const printKeptCapture = useEffectEvent(async () => {
    if (event.printSize === 'none' || !getPrintSettings(event).autoPrint) {
      return;
    }
    // After Retake and in test mode this saves nothing, so there is no image.
    await saveCapture();
    const jobCount = await countRecords(database, 'printJob', { where: { captureId } });
    if (jobCount === 0 && (await findPrintImage(database, captureId))) {
      await printQueue.addJob({ event, captureId });
    }
  });

  useEffect(
    () => () => {
      printKeptCapture().catch((error) => console.warn('Auto-print failed.', error));
    },
    [],
  );
};
