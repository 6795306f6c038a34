import { randomUUID } from 'node:crypto';

/** The fields of an owner's own 4x6 design. */
export const buildDesignFields = (fields) => ({
  name: 'Harbor Hall House Style',
  size: '4x6',
  orientation: 'portrait',
  accentColor: '#12355B',
  photoSlots: 1,
  layers: [
    { id: 'background', type: 'background', x: 0, y: 0, w: 1200, h: 1800, color: '#12355B' },
    { id: 'photo', type: 'photo', slotIndex: 0, x: 90, y: 90, w: 1020, h: 1240 },
    {
      id: 'title',
      type: 'text',
      text: '{eventTitle}',
      x: 90,
      y: 1400,
      w: 1020,
      h: 300,
      font: 'playfair',
      fontSize: 120,
      color: '#FFFFFF',
    },
  ],
  ...fields,
});

export const buildOwnDesign = (fields) => ({ id: randomUUID(), ...buildDesignFields(fields) });
