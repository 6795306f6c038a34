import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import tinycolor from 'tinycolor2';
import { DEFAULT_ACCENT_COLOR, INK_COLOR, PAPER_COLOR } from '../../constants/designEditor';
import { findTextLayer, TITLE_FIELD } from '../designs/designText';
import { getDesignInLayout } from '../designs/eventDesigns';
import { getDesignDimensions, listPhotoLayers } from '../designs/geometry';
import { matchesAspectRatio } from './artworkFile';

const DUPLICATE_OFFSET = 32;

export const getCanvasBox = (design) => {
  const { width, height } = getDesignDimensions(design);
  return { x: 0, y: 0, w: width, h: height };
};

/** Returns a centred layer with `aspectRatio` that fits in `coverage` of each canvas edge. */
const buildCenteredLayer = (design, { aspectRatio, coverage, ...fields }) => {
  const { width, height } = getDesignDimensions(design);
  const w = Math.min(width, height * aspectRatio) * coverage;
  const h = w / aspectRatio;
  return { id: randomUUID(), x: (width - w) / 2, y: (height - h) / 2, w, h, ...fields };
};

export const buildTextLayer = (design, text) =>
  buildCenteredLayer(design, {
    aspectRatio: 4,
    coverage: 0.7,
    type: 'text',
    text,
    fontSize: Math.round(getDesignDimensions(design).width / 12),
    font: 'playfair',
    color: tinycolor(design.layers[0].color).isDark() ? PAPER_COLOR : INK_COLOR,
    ...pick(findTextLayer(design, TITLE_FIELD), ['font', 'color']),
  });

export const buildPhotoLayer = (design) => {
  const lastPhoto = listPhotoLayers(design).at(-1);
  return buildCenteredLayer(design, {
    aspectRatio: lastPhoto.shape === 'circle' ? 1 : 4 / 3,
    coverage: 0.5,
    type: 'photo',
    ...pick(lastPhoto, ['shape', 'cornerRadius', 'borderWidth', 'borderColor']),
  });
};

export const buildLogoLayer = (design) =>
  buildCenteredLayer(design, { aspectRatio: 3 / 2, coverage: 0.35, type: 'logo' });

/** An image with the design's own aspect ratio covers the whole canvas. */
export const buildImageLayer = (design, { assetId, width, height }) => ({
  ...buildCenteredLayer(design, {
    aspectRatio: width / height,
    coverage: 0.5,
    type: 'image',
    assetId,
  }),
  ...(matchesAspectRatio(design, { width, height }) && getCanvasBox(design)),
});

export const buildDuplicateLayer = (layer) => ({
  ...layer,
  id: randomUUID(),
  x: layer.x + DUPLICATE_OFFSET,
  y: layer.y + DUPLICATE_OFFSET,
  isLocked: false,
});

export const buildBlankDesign = (layoutId) =>
  getDesignInLayout(
    {
      name: 'My design',
      accentColor: DEFAULT_ACCENT_COLOR,
      layers: [{ type: 'text', text: TITLE_FIELD, font: 'playfair', color: INK_COLOR }],
    },
    layoutId,
  );
