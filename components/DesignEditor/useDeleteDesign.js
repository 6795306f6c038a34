import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getDefaultDesign } from '../../tools/designs/builtInDesigns';
import { deleteDesign, listEventsUsingDesign } from '../../tools/designs/designDeletion';
import { formatCount } from '../../tools/formatting';

const MAX_LISTED_EVENTS = 8;

const describeDeletion = (events) => {
  if (events.length === 0) {
    return 'No event uses this design. It will be removed from all your devices.';
  }
  const names = events.slice(0, MAX_LISTED_EVENTS).map(({ name }) => name);
  const remainder = events.length > names.length ? ` and ${events.length - names.length} more` : '';
  const replacementName = getDefaultDesign(events[0].printSize).name;
  return (
    `It is used by ${formatCount(events.length, 'event')}: ${names.join(', ')}${remainder}. ` +
    `${replacementName} will take its place. Photos already taken don’t change.`
  );
};

/** Returns `[deleteDesign, isDeleting]`. It asks first, and names the events that use `design`. */
export const useDeleteDesign = (design, onDeleted) => {
  const workspace = useWorkspace();
  const { confirmAction, showToast } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${design.name}”?`,
      message: describeDeletion(await listEventsUsingDesign(workspace.database, design.id)),
      confirmLabel: 'Delete design',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDesign(workspace, design.id);
      showToast('Design deleted.');
      await onDeleted?.();
    }
  });
};
