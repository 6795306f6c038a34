import max from 'lodash/max';
import min from 'lodash/min';
import { insetBox } from './familyParts';
import { getDesignDimensions } from './geometry';

// Output pixels for each artwork unit. They make a frame 840, 1200 or 1800 units wide.
const ARTWORK_SCALES = { '2x6': 5 / 7, '4x6': 1, square: 1, story: 0.9 };
const MIN_CAPTION_HEIGHTS = { strip: 240, portrait: 220, landscape: 220 };
const MAX_TEXT_HEIGHT = 270;
const LOGO_SIZE = { w: 200, h: 110 };
const LOGO_GAP = 24;
// Artwork units that stay free for figures on each side of the text.
const TEXT_INSETS = { strip: 91, portrait: 290, landscape: 390 };

const scaleBox = ({ x, y, w, h }, factor) => ({
  x: Math.round(x * factor),
  y: Math.round(y * factor),
  w: Math.round(w * factor),
  h: Math.round(h * factor),
});

const getBounds = (boxes) => {
  const x = min(boxes.map((box) => box.x));
  const y = min(boxes.map((box) => box.y));
  return {
    x,
    y,
    w: max(boxes.map((box) => box.x + box.w)) - x,
    h: max(boxes.map((box) => box.y + box.h)) - y,
  };
};

const mapBox = ({ x, y, w, h }, source, target) => ({
  x: Math.round(target.x + ((x - source.x) * target.w) / source.w),
  y: Math.round(target.y + ((y - source.y) * target.h) / source.h),
  w: Math.round((w * target.w) / source.w),
  h: Math.round((h * target.h) / source.h),
});

// The logo is below the text on a strip, and to its right on every other size.
const reserveLogoBox = ({ isStrip, textBox, photoArea }) => {
  if (isStrip) {
    return { logoBox: { ...LOGO_SIZE, x: textBox.x, y: textBox.y + textBox.h + LOGO_GAP / 2 } };
  }
  return {
    textBox: insetBox(textBox, { left: photoArea.x - textBox.x, right: LOGO_SIZE.w + LOGO_GAP }),
    logoBox: {
      ...LOGO_SIZE,
      x: textBox.x + textBox.w - LOGO_SIZE.w,
      y: textBox.y + (textBox.h - LOGO_SIZE.h) / 2,
    },
  };
};

/** Applies the family's margins and photo style to `layout`. The result is in output pixels. */
export const buildFrame = (family, layout) => {
  const { width, height } = getDesignDimensions(layout);
  const isStrip = layout.size === '2x6';
  const format = isStrip ? 'strip' : layout.orientation;
  const artworkScale = ARTWORK_SCALES[layout.size];
  const getMargin = (name) => Math.round((family.margins?.[name] ?? 0) * artworkScale);

  const bottomMargin = (isStrip && getMargin('stripBottom')) || getMargin('bottom');
  const reservedHeight = bottomMargin + getMargin('divider');
  const captionHeight = Math.max(MIN_CAPTION_HEIGHTS[format], layout.caption.h - reservedHeight);
  const caption = insetBox(layout.caption, {
    top: layout.caption.h - captionHeight - bottomMargin,
    bottom: bottomMargin,
  });

  const layoutArea = getBounds(layout.slots);
  const photoInsets = {
    top: getMargin('top'),
    bottom: captionHeight + reservedHeight - layout.caption.h,
  };
  // Landscape photos are already wide, so they narrow as they get shorter.
  const proportionalInset = width > height ? (photoInsets.top + photoInsets.bottom) * 0.8 : 0;
  const photoArea = insetBox(layoutArea, {
    ...photoInsets,
    left: Math.max(getMargin('side'), proportionalInset),
  });
  const slots = layout.slots.map((layoutSlot, index) => {
    const slot = mapBox(layoutSlot, layoutArea, photoArea);
    return { ...slot, ...family.photoStyle, ...family.getPhotoStyle?.(slot, index) };
  });

  const textInset = (!isStrip && getMargin('text')) || TEXT_INSETS[format] * artworkScale;
  const textBox = insetBox(caption, {
    left: Math.max(textInset, photoArea.x) - caption.x,
    top: Math.max(0, (caption.h - MAX_TEXT_HEIGHT) / 2),
  });
  const frame = { width, height, isStrip, artworkScale, caption, photoArea, slots, textBox };
  return family.hasLogo ? { ...frame, ...reserveLogoBox(frame) } : frame;
};

/** Returns `frame` in artwork units. `bandTop` is below the photos, `groundTop` below the text. */
export const getArtworkFrame = (frame) => {
  const factor = 1 / frame.artworkScale;
  const photoArea = scaleBox(frame.photoArea, factor);
  const textBox = scaleBox(frame.textBox, factor);
  const width = Math.round(frame.width * factor);
  return {
    width,
    height: Math.round(frame.height * factor),
    centerX: width / 2,
    isStrip: frame.isStrip,
    photoArea,
    bandTop: photoArea.y + photoArea.h,
    textBox,
    groundTop: textBox.y + textBox.h,
    slots: frame.slots.map((slot) => ({
      ...slot,
      ...scaleBox(slot, factor),
      cornerRadius: (slot.cornerRadius ?? 0) * factor,
    })),
  };
};
