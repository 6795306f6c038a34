import { buildDesign, PHOTO_LAYER } from '../../../test/designFactories';
import { listSamplePhotos } from '../../../tools/designs/samplePhotos';

jest.mock('../../../constants/samplePhotos', () => ({
  SAMPLE_PHOTOS: ['group', 'group', 'group', 'pair', 'group', 'group', 'pair', 'group'],
}));

test.each([
  ['tall', { w: 400, h: 600 }, 'pair'],
  ['wide', { w: 600, h: 400 }, 'group'],
])('a %s first slot gets the photo that fits it', (_, size, expected) => {
  const design = buildDesign({ layers: [{ ...PHOTO_LAYER, ...size }] });

  expect(listSamplePhotos(design)[0]).toBe(expected);
});

test('a sheet with no photo slot, such as the alignment sheet, is accepted', () => {
  expect(listSamplePhotos(buildDesign({ layers: [] }))).toHaveLength(4);
});
