import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Writes only what differs from `savedFields`, so other devices' edits to the rest survive. */
export const updateChangedFields = async (store, entity, id, { savedFields, fields }) => {
  const changes = pickBy(fields, (value, name) => !isEqual(value, savedFields[name]));
  if (!isEmpty(changes)) {
    await store.updateRecord(entity, id, changes);
  }
};
