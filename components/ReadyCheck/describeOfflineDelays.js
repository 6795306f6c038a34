import compact from 'lodash/compact';
import { hasVideoMode } from '../../tools/booth/cameraFeatures';

/** Names the parts of `event` that need a connection. */
export const describeOfflineDelays = (event) => {
  const delayedItems = compact([
    'uploads',
    event.shareChannels.includes('email') && 'emails',
    event.shareChannels.some((channel) => ['qr', 'sms'].includes(channel)) && 'guests’ links',
    hasVideoMode(event) && 'finished videos',
    event.galleryEnabled && 'the gallery',
    event.dropOffLock ? 'booth alerts' : 'booth status',
  ]);
  return `The booth still works. These wait until you reconnect: ${delayedItems.join(', ')}.`;
};
