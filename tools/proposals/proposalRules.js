import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { CLOSED_STATUSES } from '../../constants/proposals';
import { updateChangedFields } from '../changedFields';
import { getRecord } from '../database/records';

const NEW_PROPOSAL = {
  clientName: null,
  clientEmail: null,
  eventName: null,
  eventDate: null,
  venue: null,
  message: null,
  terms: null,
  items: [],
  depositPct: 25,
};

/** Only the server writes `status`, so a draft that has not synced yet has none. */
export const getProposalStatus = (proposal) => proposal.status ?? 'draft';

/** Returns every field that the builder writes. Blank text becomes null. */
export const getDraftFields = (source) =>
  mapValues({ ...NEW_PROPOSAL, ...pick(source, Object.keys(NEW_PROPOSAL)) }, (value) =>
    typeof value === 'string' ? value.trim() || null : value,
  );

export const getInquiryFields = ({ name, email, eventDate, venue }) => ({
  clientName: name,
  clientEmail: email,
  eventDate,
  venue,
});

export const hasBookableItem = (items) => items.some(({ kind }) => kind === 'item');

/**
 * Returns the draft's id. If another device has sent or deleted the draft with `id`, the edits
 * become a new draft.
 */
export const saveDraft = async ({ database, store }, { id, currency, savedValues, values }) => {
  const fields = getDraftFields(values);
  const proposal = await getRecord(database, 'proposal', id);
  if (!proposal || getProposalStatus(proposal) !== 'draft') {
    return store.createRecord('proposal', { ...fields, currency });
  }
  const savedFields = getDraftFields(savedValues);
  await updateChangedFields(store, 'proposal', id, { savedFields, fields });
  return id;
};

/** A closed proposal cannot be emailed again, so its failure needs no action. */
export const hasEmailFailed = ({ emailError, status }) =>
  Boolean(emailError) && !CLOSED_STATUSES.includes(status);
