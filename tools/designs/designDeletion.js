import unionBy from 'lodash/unionBy';
import { listRecords } from '../database/records';
import { getDefaultDesign } from './builtInDesigns';

export const listEventsUsingDesign = async (database, designId) =>
  unionBy(
    await listRecords(database, 'event', { where: { designId }, orderBy: '-date' }),
    await listRecords(database, 'event', { where: { singlePhotoDesignId: designId } }),
    'id',
  );

const getReplacementFields = (event, designId) => {
  const { id, accentColor } = getDefaultDesign(event.printSize);
  return {
    ...(event.designId === designId && { designId: id, accentColor }),
    ...(event.singlePhotoDesignId === designId && { singlePhotoDesignId: null }),
  };
};

/** Gives each event that uses the design the default one for its print size, then deletes it. */
export const deleteDesign = async ({ database, store }, designId) => {
  for (const event of await listEventsUsingDesign(database, designId)) {
    await store.updateRecord('event', event.id, getReplacementFields(event, designId));
  }
  await store.deleteRecord('design', designId);
};
