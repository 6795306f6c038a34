import { useWatch } from 'react-hook-form';
import { useEventDesigns } from '../../tools/contexts/useEventDesigns';
import { getStillSettings } from '../../tools/effects/stillSettings';
import { useFormValue } from '../Common/useFormValue';

/** Returns the event editor's unsaved `event`, its designs and its still `settings`. */
export const useStillSettings = () => {
  const event = useWatch();
  const [stillSettings, setStillSettings] = useFormValue('stillSettings');
  return {
    event,
    ...useEventDesigns(event),
    settings: getStillSettings(event),
    updateSettings: (changes) => setStillSettings({ ...stillSettings, ...changes }),
  };
};
