import { getAssignmentFields } from '../../../tools/designs/designAssignment';

const STRIP = { id: 'strip', size: '2x6', photoSlots: 3, accentColor: '#112233' };
const STORY = { id: 'story', size: 'story', photoSlots: 1, accentColor: '#445566' };

test('a print design sets the print size', () => {
  expect(getAssignmentFields(STRIP, { printSize: '4x6' })).toEqual({
    designId: 'strip',
    singlePhotoDesignId: null,
    accentColor: '#112233',
    printSize: '2x6',
  });
});

test('a print design does not turn printing on', () => {
  expect(getAssignmentFields(STRIP, { printSize: 'none' }).printSize).toBe('none');
});

test('a story design leaves the print design of an event that prints', () => {
  expect(getAssignmentFields(STORY, { printSize: '2x6' })).toEqual({
    singlePhotoDesignId: 'story',
  });
});

test('a story design starts a new event without prints', () => {
  expect(getAssignmentFields(STORY)).toMatchObject({
    designId: 'story',
    singlePhotoDesignId: 'story',
    printSize: 'none',
  });
});

test('a story design with several photos turns printing off', () => {
  expect(getAssignmentFields({ ...STORY, photoSlots: 3 }, { printSize: '2x6' })).toMatchObject({
    designId: 'story',
    singlePhotoDesignId: null,
    printSize: 'none',
  });
});
