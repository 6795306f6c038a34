import { useAction } from '../../tools/contexts/FeedbackContext';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';

/** Returns a function that closes the kiosk and, if it is a started booth, ends its event. */
export const useExitBooth = () => {
  const { store } = useWorkspace();
  const { kiosk, closeKiosk } = useKiosk();

  const [exitBooth] = useAction(async () => {
    await closeKiosk();
    if (kiosk.boothId) {
      await store.updateRecord('event', kiosk.event.id, { status: 'ended' });
      await store.deleteRecord('boothStatus', kiosk.boothId);
    }
  });
  return exitBooth;
};
