// Draws a Frame (galleries/frames.py): background, photos in their slots, overlay.
const JPEG_QUALITY = 0.92;
const TITLE_FONT = '"Playfair Display"';

export const loadImage = async (url) => {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
};

/** Reads the frame in `element`'s data-frame attribute. If its images fail to load, it is plain. */
export const loadFrame = async (element) => {
  const frame = JSON.parse(element.dataset.frame);
  const [background, overlay] = await Promise.all((frame.imageUrls || []).map(loadImage)).catch(
    () => [],
  );
  await document.fonts.ready;
  return { ...frame, background, overlay };
};

const traceSlot = (context, { w, h, shape, cornerRadius }) => {
  const fullRadius = Math.min(w, h) / 2;
  const radius = Math.min(cornerRadius, fullRadius);
  const [topRadius, bottomRadius] = {
    rectangle: [0, 0],
    rounded: [radius, radius],
    circle: [fullRadius, fullRadius],
    arch: [fullRadius, 0],
  }[shape];
  // The browsers of many TVs have no roundRect().
  context.beginPath();
  context.moveTo(w / 2, 0);
  context.arcTo(w, 0, w, h, topRadius);
  context.arcTo(w, h, 0, h, bottomRadius);
  context.arcTo(0, h, 0, 0, bottomRadius);
  context.arcTo(0, 0, w, 0, topRadius);
};

const drawSilhouette = (context, { w, h }) => {
  const radius = Math.min(w, h) * 0.17;
  context.fillStyle = '#e4dfd5';
  context.fill();
  context.fillStyle = '#c6bfb1';
  context.beginPath();
  context.arc(w / 2, h - 3.3 * radius, radius, 0, 2 * Math.PI);
  context.moveTo(w / 2, h);
  context.arc(w / 2, h, 2 * radius, 0, 2 * Math.PI);
  context.fill();
};

// The slot's clip removes the outer half of the stroke.
const drawBorder = (context, slot) => {
  traceSlot(context, slot);
  context.closePath();
  context.lineWidth = 2 * slot.borderWidth;
  context.strokeStyle = slot.borderColor;
  context.stroke();
};

const drawSlot = (context, slot, photo) => {
  context.save();
  context.translate(slot.x + slot.w / 2, slot.y + slot.h / 2);
  context.rotate((slot.rotation * Math.PI) / 180);
  context.translate(-slot.w / 2, -slot.h / 2);
  traceSlot(context, slot);
  context.clip();
  if (photo) {
    const scale = Math.max(slot.w / photo.width, slot.h / photo.height);
    const [width, height] = [photo.width * scale, photo.height * scale];
    context.drawImage(photo, (slot.w - width) / 2, (slot.h - height) / 2, width, height);
  } else {
    drawSilhouette(context, slot);
  }
  if (slot.borderWidth > 0) {
    drawBorder(context, slot);
  }
  context.restore();
};

const drawTitle = (context, { title, width, height, slots }) => {
  const slotsBottom = Math.max(...slots.map(({ y, h }) => y + h));
  const maxFontSize = (height - slotsBottom) * 0.42;
  context.font = `${maxFontSize}px ${TITLE_FONT}`;
  const scale = Math.min(1, (width * 0.84) / context.measureText(title).width);
  context.font = `${maxFontSize * scale}px ${TITLE_FONT}`;
  context.fillStyle = '#15181f';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(title, width / 2, (slotsBottom + height) / 2);
};

/**
 * Draws the frame into `image`, and resolves to its JPEG blob. `photos` has an image or a canvas
 * for each slot; a slot with none shows a silhouette. With null, no slot is drawn.
 */
export const drawFrame = async (image, frame, photos = []) => {
  const canvas = document.createElement('canvas');
  const { width, height, background, overlay, slots } = frame;
  const context = Object.assign(canvas, { width, height }).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = '#fff';
  context.fillRect(0, 0, width, height);
  if (background) {
    context.drawImage(background, 0, 0, width, height);
  }
  if (photos) {
    slots
      .map((slot, index) => ({ slot, photo: photos[index] }))
      .sort((first, second) => first.slot.layerIndex - second.slot.layerIndex)
      .forEach(({ slot, photo }) => drawSlot(context, slot, photo));
  }
  if (overlay) {
    context.drawImage(overlay, 0, 0, width, height);
  } else {
    drawTitle(context, frame);
  }
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  URL.revokeObjectURL(image.src);
  image.src = URL.createObjectURL(blob);
  return blob;
};
