import { getDesignInLayout } from '../../../tools/designs/eventDesigns';
import { listPhotoLayers } from '../../../tools/designs/geometry';
import { saveUncroppedPhotos } from '../../../tools/effects/photoFiles';
import { getGroupCountdownS } from '../../../tools/effects/stillSettings';
import GroupSettings from '../../StillSettings/GroupSettings';
import photo from './photo';

const SENSOR_ASPECT_RATIO = 4 / 3;

// A strip repeats the photo in each slot. A 4x6 collage gives way to its one-photo layout.
const getPrintDesign = (design, { width, height }) =>
  design.size === '4x6' && design.photoSlots > 1
    ? getDesignInLayout(design, width >= height ? 'landscape-1' : 'portrait-1')
    : design;

export default {
  ...photo,
  description: 'The widest view and more time to gather.',
  Settings: GroupSettings,

  getCountdownSeconds: ({ event }) => [getGroupCountdownS(event)],

  getAspectRatio: ({ isLandscape }) =>
    isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO,

  getCameraProps: () => ({ isWide: true }),

  createResult: async ({ event, design, singlePhotoDesign, shots, services, renderDesign }) => {
    const [shot] = shots;
    const printDesign = event.printSize === 'none' ? undefined : getPrintDesign(design, shot);
    const photoUris = await saveUncroppedPhotos(services.fileSystem, {
      uri: shot.uri,
      slots: [singlePhotoDesign, printDesign].filter(Boolean).flatMap(listPhotoLayers),
    });
    const [result, printUri] = await Promise.all([
      photo.createResult({ event, design: singlePhotoDesign, photoUris, renderDesign }),
      printDesign &&
        renderDesign({
          design: printDesign,
          event,
          photoUris: photoUris.slice(-printDesign.photoSlots),
        }),
    ]);
    await Promise.allSettled(photoUris.map((uri) => services.fileSystem.deleteFile(uri)));
    return { ...result, printUri };
  },
};
