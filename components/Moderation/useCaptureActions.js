import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../../tools/contexts/PrintQueueContext';
import { useDeviceSetting, useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { listRecords } from '../../tools/database/records';
import { formatCount } from '../../tools/formatting';
import { setApproval } from '../../tools/galleries/approval';
import { hasMedia } from '../../tools/galleries/captureMedia';
import { PRINTER_SETTING } from '../../tools/printing/printerSettings';
import { findPrintImage } from '../../tools/printing/printImage';

const MAX_SHARE_COUNT = 20;

/** `onDone` is called after an action that was carried out. */
export const useCaptureActions = ({ event, captureIds, onDone }) => {
  const navigation = useNavigation();
  const { database, store } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const printQueue = usePrintQueue();
  const [printer] = useDeviceSetting(PRINTER_SETTING);
  const [sharedCaptures, setSharedCaptures] = useState(null);
  const countText = formatCount(captureIds.length, 'capture');

  const finishAction = (message, tone) => {
    showToast(message, tone);
    onDone?.();
  };

  const approveCaptures = async (captures) => {
    const privateCount = await setApproval(store, captures, true);
    if (privateCount > 0) {
      finishAction(
        `Approved, except ${formatCount(privateCount, 'capture')} that guests kept private.`,
        'warning',
      );
    } else {
      finishAction(`${countText} approved`);
    }
  };

  const hideCaptures = async (captures) => {
    await setApproval(store, captures, false);
    finishAction(`${countText} hidden`);
  };

  const shareCaptures = (captures) => {
    if (captures.length > MAX_SHARE_COUNT) {
      showToast(`Share up to ${MAX_SHARE_COUNT} at once, or send the gallery link.`, 'warning');
    } else {
      setSharedCaptures(captures);
    }
  };

  const offerPrinterSetup = async () => {
    const isConfirmed = await confirmAction({
      title: 'Printer unavailable',
      message: 'This device has no printer yet. Choose one, then reprint.',
      confirmLabel: 'Set up a printer',
    });
    if (isConfirmed) {
      navigation.navigate('Printer');
    }
  };

  const isPrintable = async (capture) =>
    hasMedia(capture) && Boolean(await findPrintImage(database, capture.id));

  const reprintCaptures = async (captures) => {
    const printableFlags = await Promise.all(captures.map(isPrintable));
    const printableCaptures = captures.filter((_, index) => printableFlags[index]);
    const skippedCount = captures.length - printableCaptures.length;
    const skippedText = `${formatCount(skippedCount, 'capture has', 'captures have')} nothing to print yet.`;
    if (printableCaptures.length === 0) {
      showToast(skippedText, 'warning');
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Reprint ${formatCount(printableCaptures.length, 'capture')}?`,
      message: `Each uses one sheet of paper. ${skippedCount > 0 ? skippedText : ''}`,
      confirmLabel: 'Print',
    });
    if (isConfirmed) {
      for (const capture of printableCaptures) {
        await printQueue.addReprint({ event, captureId: capture.id });
      }
      finishAction('Added to the print queue');
    }
  };

  const deleteCaptures = async (captures) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${countText}?`,
      message:
        'This can’t be undone, and guests’ own links will stop working. Hiding keeps their links.',
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
    });
    if (isConfirmed) {
      for (const capture of captures) {
        await store.deleteRecord('capture', capture.id);
      }
      finishAction(`${countText} deleted`);
    }
  };

  const actions = {
    approve: approveCaptures,
    hide: hideCaptures,
    share: shareCaptures,
    reprint: printer ? reprintCaptures : offerPrinterSetup,
    delete: deleteCaptures,
  };
  const [runAction, isRunning] = useAction(async (actionName) => {
    const where = { eventId: event.id, id: captureIds };
    await actions[actionName](await listRecords(database, 'capture', { where }));
  });

  return {
    runAction,
    isRunning,
    sharedCaptures,
    closeSharing: () => setSharedCaptures(null),
    finishAction,
  };
};
