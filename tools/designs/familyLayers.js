import { buildMarkup } from './artwork/markup';
import { buildCaptionLayers, insetBox } from './familyParts';
import { buildFrame, getArtworkFrame } from './frame';

const STRIP_FONT_SCALES = { title: 0.72, date: 0.82 };

const buildArtworkLayers = (name, frame, drawPasses) => {
  if (!drawPasses) {
    return [];
  }
  const artworkFrame = getArtworkFrame(frame);
  const viewBox = `0 0 ${artworkFrame.width} ${artworkFrame.height}`;
  const svg = buildMarkup(drawPasses(artworkFrame));
  return [{ type: 'artwork', name, x: 0, y: 0, w: frame.width, h: frame.height, viewBox, svg }];
};

const buildTextLayers = (family, { isStrip, textBox }) => {
  const getTextStyle = (name) => ({
    ...family[name],
    fontSize: Math.round(family[name].fontSize * (isStrip ? STRIP_FONT_SCALES[name] : 1)),
  });
  return buildCaptionLayers(insetBox(textBox, family.textPadding ?? {}), {
    title: getTextStyle('title'),
    date: getTextStyle('date'),
  });
};

/** Combines a family and a layout into the layers of an ordinary design. */
export const buildLayers = (family, layout) => {
  const frame = buildFrame(family, layout);
  const { width: w, height: h, slots } = frame;
  const layers = [
    { type: 'background', x: 0, y: 0, w, h, color: family.backgroundColor },
    ...buildArtworkLayers('Backdrop', frame, family.drawBackdrop),
    ...slots.map((slot, slotIndex) => ({ type: 'photo', slotIndex, shape: 'rectangle', ...slot })),
    ...buildArtworkLayers('Decoration', frame, family.drawDecoration),
    ...buildTextLayers(family, frame),
    ...(frame.logoBox ? [{ type: 'logo', ...frame.logoBox }] : []),
  ];
  return layers.map((layer, index) => ({ ...layer, id: `layer-${index}` }));
};
