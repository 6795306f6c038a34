import { getDesignFields } from '../events/eventRules';
import { isPrintable } from './geometry';

/** Returns the fields that make `event` use `design`. Without `event`, they start a new one. */
export const getAssignmentFields = (design, event) => {
  if (isPrintable(design)) {
    const printSize = event?.printSize === 'none' ? 'none' : design.size;
    return { ...getDesignFields(design), printSize };
  }
  const singlePhotoDesignId = design.photoSlots === 1 ? design.id : null;
  // A square or story design cannot be printed, so an event that prints keeps its print design.
  if (singlePhotoDesignId && event && event.printSize !== 'none') {
    return { singlePhotoDesignId };
  }
  return { ...getDesignFields(design), singlePhotoDesignId, printSize: 'none' };
};
