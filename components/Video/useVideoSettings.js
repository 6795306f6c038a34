import { getVideoSettings } from '../../tools/video/clipOptions';
import { useFormValue } from '../Common/useFormValue';

/** Returns `bindSetting(name)`, which gives a control its `value` and `onChange` in the editor. */
export const useVideoSettings = () => {
  const [videoSettings, setVideoSettings] = useFormValue('videoSettings');
  return (name) => ({
    value: getVideoSettings({ videoSettings })[name],
    onChange: (value) => setVideoSettings({ ...videoSettings, [name]: value }),
  });
};
