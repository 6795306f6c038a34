import { getMultiShotCount } from '../../../tools/effects/stillSettings';
import MultiSettings from '../../StillSettings/MultiSettings';
import ShotSelection from '../ShotSelection';
import photo from './photo';

export default {
  ...photo,
  description: 'Two extra shots, so guests keep their favourites.',
  Settings: MultiSettings,
  Selection: ShotSelection,

  getCountdownSeconds: ({ event, design }) =>
    Array(getMultiShotCount(design)).fill(event.countdownS),
};
