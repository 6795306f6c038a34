import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { EVENT_SWITCHES } from './eventSwitches';

/** Returns the props of a SwitchRow that saves `field` of `event` at once. */
export const useEventSwitch = (event, field) => {
  const { store } = useWorkspace();
  const [onChange] = useAction((value) =>
    store.updateRecord('event', event.id, { [field]: value }),
  );
  return { ...EVENT_SWITCHES[field], value: event[field], onChange };
};
