import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment-timezone';
import { GUEST_SOURCES } from '../constants/guestSources';
import { listRecords } from './database/records';

export const getContactAddress = ({ email, phone }) => email ?? phone;

/** The server merges duplicates; this hides those that have not synced yet. */
export const removeDuplicateContacts = (contacts) =>
  uniqBy(contacts, (contact) => `${contact.eventId} ${getContactAddress(contact)}`);

export const loadContactRows = async (database, query, timeZone) => {
  const events = keyBy(await listRecords(database, 'event'), 'id');
  const contacts = removeDuplicateContacts(await listRecords(database, 'contact', query));
  return [
    ['Email', 'Phone', 'Event', 'Source', `Consent time (${timeZone})`, 'Consent wording'],
    ...contacts.map(({ email, phone, eventId, source, consentAt, consentText }) => [
      email,
      phone,
      events[eventId]?.name,
      GUEST_SOURCES[source],
      moment.tz(consentAt, timeZone),
      consentText,
    ]),
  ];
};

/** Deletes the person's contact at every event. The server also erases their shares' recipients. */
export const deletePerson = async ({ database, store }, { email, phone }) => {
  for (const { id } of await listRecords(database, 'contact', {
    where: email ? { email } : { phone },
  })) {
    await store.deleteRecord('contact', id);
  }
};
