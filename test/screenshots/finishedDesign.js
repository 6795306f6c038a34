import { BACKGROUND_LAYER, buildDesignFields, PHOTO_LAYER, TITLE_LAYER } from '../designFactories';

const GOLD = '#D9B861';

/** An owner's design that looks finished, unlike the factory's bare one. */
export const buildFinishedDesignFields = (name) =>
  buildDesignFields({
    name,
    layers: [
      { ...BACKGROUND_LAYER, color: '#17352B' },
      { ...PHOTO_LAYER, w: 1000, h: 1260, shape: 'arch', borderWidth: 10, borderColor: GOLD },
      { ...TITLE_LAYER, y: 1440, fontSize: 130, color: GOLD },
    ],
  });
