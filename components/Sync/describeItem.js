import { CAPTURE_MODES } from '../../constants/captureModes';
import { describeError } from '../../tools/api/errors';
import { formatByteSize, joinDetails } from '../../tools/formatting';

export const ENTITY_DESCRIPTIONS = {
  account: { icon: 'storefront-outline', name: 'Business profile', group: 'Settings' },
  asset: { icon: 'image-outline', name: 'File', group: 'File details' },
  boothSession: { icon: 'people-outline', name: 'Guest visit', group: 'Guest visits' },
  boothStatus: { icon: 'pulse-outline', name: 'Booth status', group: 'Booth status' },
  capture: { icon: 'camera-outline', name: 'Capture', group: 'Captures' },
  contact: { icon: 'id-card-outline', name: 'Contact', group: 'Contacts' },
  design: { icon: 'color-palette-outline', name: 'Design', group: 'Design changes' },
  device: { icon: 'tablet-portrait-outline', name: 'Device name', group: 'Settings' },
  event: { icon: 'calendar-outline', name: 'Event', group: 'Event changes' },
  inquiry: { icon: 'chatbox-outline', name: 'Inquiry', group: 'Inquiries' },
  portfolio: { icon: 'globe-outline', name: 'Portfolio', group: 'Portfolio changes' },
  printJob: { icon: 'print-outline', name: 'Print', group: 'Print history' },
  proposal: { icon: 'document-text-outline', name: 'Proposal', group: 'Proposal changes' },
  recordedPayment: { icon: 'cash-outline', name: 'Payment', group: 'Payments' },
  share: { icon: 'mail-outline', name: 'Share', group: 'Emails, texts and shares' },
  slideshowLink: { icon: 'tv-outline', name: 'TV link', group: 'Event changes' },
  soundtrack: { icon: 'musical-notes-outline', name: 'Soundtrack', group: 'Soundtracks' },
  survey: { icon: 'clipboard-outline', name: 'Survey', group: 'Survey changes' },
  surveyResponse: { icon: 'clipboard-outline', name: 'Survey answer', group: 'Survey answers' },
  videoTemplate: { icon: 'film-outline', name: 'Video template', group: 'Video templates' },
};
const OTHER_ENTITY = { icon: 'create-outline', name: 'Change', group: 'Other changes' };

const ASSET_NAMES = {
  original: 'Original shot',
  print: 'Print layout',
  logo: 'Logo',
  designImage: 'Design image',
  composition: 'Event artwork',
  music: 'Music',
};

const SYNC_ERROR_MESSAGES = {
  recipient_refused: 'The guest’s mail service refused this address. It may have a typo.',
  mail_server_unavailable: 'The mail service didn’t answer after 10 tries.',
  content_deleted: 'The photo was deleted before the email went out.',
  server_restored: 'The server was restored from a backup, so this email may not have gone out.',
  file_missing: 'The file is no longer on this device.',
  invalid_input: 'The server couldn’t accept one of the values in this change.',
  duplicate_value: 'A name or address in this change is already in use.',
  server_error: 'The server had a problem.',
  conflict: 'The server already has a different version of this.',
};

export const describeSyncError = (error) => SYNC_ERROR_MESSAGES[error.code] ?? describeError(error);

export const describeRetry = (error) =>
  error && `Retrying automatically. ${describeSyncError(error)}`;

export const describeEntity = (entity) => ENTITY_DESCRIPTIONS[entity] ?? OTHER_ENTITY;

const getItemTitle = ({ type, entity, record }) => {
  const { name } = describeEntity(entity);
  if (type === 'email') {
    return record?.recipient ?? 'A guest';
  }
  if (entity === 'capture' || entity === 'asset') {
    return CAPTURE_MODES[record?.mode]?.label ?? ASSET_NAMES[record?.kind] ?? name;
  }
  const recordName = record?.name ?? record?.clientName;
  return recordName ? `${name} “${recordName}”` : name;
};

/** Returns the props of a CaptureListRow for an item of `loadUnsentWork`. */
export const describeItem = (item) => ({
  capture: item.capture,
  icon: describeEntity(item.entity).icon,
  title: getItemTitle(item),
  subtitle: joinDetails(
    item.type === 'operation' && (item.op === 'delete' ? 'Not deleted' : 'Saved only here'),
    item.type === 'email' && 'Email',
    item.file && formatByteSize(item.file.byteSize),
    item.event?.name,
  ),
});
