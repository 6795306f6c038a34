import { randomUUID } from 'node:crypto';

export const BACKGROUND_LAYER = {
  id: 'background',
  type: 'background',
  x: 0,
  y: 0,
  w: 1200,
  h: 1800,
  color: '#FFFFFF',
};

export const PHOTO_LAYER = {
  id: 'photo',
  type: 'photo',
  slotIndex: 0,
  shape: 'rectangle',
  x: 100,
  y: 100,
  w: 600,
  h: 400,
};

export const TITLE_LAYER = {
  id: 'title',
  type: 'text',
  text: '{eventTitle}',
  font: 'playfair',
  fontSize: 96,
  color: '#111111',
  x: 100,
  y: 1400,
  w: 1000,
  h: 200,
};

/** Returns the fields that a device writes for a 4x6 design with one photo and a title. */
export const buildDesignFields = (fields) => ({
  name: 'Garden party',
  size: '4x6',
  orientation: 'portrait',
  accentColor: '#55704F',
  photoSlots: 1,
  layers: [BACKGROUND_LAYER, PHOTO_LAYER, TITLE_LAYER],
  ...fields,
});

export const buildDesign = (fields) => ({ id: randomUUID(), ...buildDesignFields(fields) });
