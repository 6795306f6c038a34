import { randomUUID } from 'node:crypto';
import { hashPin } from '../tools/booth/exitPin';
import { buildNewEvent } from '../tools/events/eventRules';

export const EXIT_PIN = '2468';

export const buildProfile = ({ role = 'owner', account } = {}) => ({
  user: { id: randomUUID(), role, name: 'Maya Torres', email: 'maya@example.com' },
  account: {
    id: randomUUID(),
    businessName: 'Golden Hour Booths',
    country: 'US',
    currency: 'USD',
    timeZone: 'America/Los_Angeles',
    exitPin: hashPin(EXIT_PIN),
    logoAssetId: null,
    ...account,
  },
  deviceId: randomUUID(),
  publicBaseUrl: 'https://booth.example',
  communityUrl: 'https://community.example',
});

export const buildEvent = (fields) => ({
  ...buildNewEvent(),
  id: randomUUID(),
  name: 'Ava & Noah',
  date: '2027-06-12',
  status: 'scheduled',
  galleryToken: 'gallery-token',
  virtualSlug: 'virtual-slug',
  ...fields,
});

export const buildCapture = (event, fields) => ({
  id: randomUUID(),
  eventId: event.id,
  mode: 'photo',
  guestToken: randomUUID(),
  approved: true,
  ...fields,
});
