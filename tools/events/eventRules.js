import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { getDefaultDesign } from '../designs/builtInDesigns';
import { MAX_NAME_LENGTH } from '../formRules';

const COPY_SUFFIX = ' (copy)';

/** Returns the fields that change when `design` becomes the event's design. */
export const getDesignFields = (design) => ({
  designId: design.id,
  singlePhotoDesignId: null,
  accentColor: design.accentColor,
});

/** Returns every field that the event editor writes, with defaults that work as they are. */
export const buildNewEvent = () => ({
  name: '',
  printedTitle: null,
  date: null,
  lastDate: null,
  venue: null,
  notes: null,
  modes: ['photo'],
  defaultMode: 'photo',
  countdownS: 3,
  stillSettings: {},
  videoSettings: {},
  ...getDesignFields(getDefaultDesign('2x6')),
  logoAssetId: null,
  printSize: '2x6',
  printCopies: 1,
  printSettings: {},
  shareChannels: ['qr', 'email', 'sms', 'nearby'],
  consentText: '',
  emailSubject: null,
  emailMessage: null,
  surveyId: null,
  dropOffLock: false,
  language: 'en',
  openingHours: null,
  autoApprove: true,
  galleryEnabled: true,
  virtualEnabled: false,
  operatorIds: [],
});

export const getEditableFields = (event) => {
  const defaults = buildNewEvent();
  return { ...defaults, ...pick(event, Object.keys(defaults)) };
};

const trimTextFields = (values) => {
  const defaults = buildNewEvent();
  return mapValues(values, (value, field) =>
    typeof value === 'string' ? value.trim() || defaults[field] : value,
  );
};

const getStatusAfterSave = (status, date) => {
  if (status === 'draft' || status === 'scheduled') {
    return date ? 'scheduled' : 'draft';
  }
  return status;
};

export const createEvent = (store, values) =>
  store.createRecord('event', {
    ...trimTextFields(values),
    status: getStatusAfterSave('draft', values.date),
  });

/** Writes only what differs from `initialValues`, so other devices' edits to the rest survive. */
export const updateEvent = async (store, event, { initialValues, values }) => {
  const changes = pickBy(
    trimTextFields(values),
    (value, field) => !isEqual(value, initialValues[field]),
  );
  const isPostponed = event.status === 'ended' && changes.date > event.date;
  const status = getStatusAfterSave(
    isPostponed ? 'scheduled' : event.status,
    { ...event, ...changes }.date,
  );
  if (status !== event.status) {
    changes.status = status;
  }
  if (Object.keys(changes).length > 0) {
    await store.updateRecord('event', event.id, changes);
  }
};

export const duplicateEvent = (store, event) => {
  const name =
    [...event.name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
  return createEvent(store, {
    ...getEditableFields(event),
    name,
    date: null,
    lastDate: null,
    operatorIds: [],
  });
};

export const getUnarchivedStatus = (event, today) =>
  event.date && event.date < today ? 'ended' : getStatusAfterSave('draft', event.date);
