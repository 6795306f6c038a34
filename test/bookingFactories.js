import { randomUUID } from 'node:crypto';

const buildItem = (fields) => ({
  kind: 'item',
  name: 'Open-air booth',
  qty: 2,
  unitPrice: 25000,
  ratePpm: null,
  fixedAmount: null,
  ...fields,
});

export const buildDraft = (fields) => ({
  id: randomUUID(),
  status: 'draft',
  clientName: 'Priya Shah',
  clientEmail: 'priya@example.com',
  eventDate: '2027-09-04',
  currency: 'USD',
  items: [buildItem()],
  totalCents: 50000,
  depositPct: 25,
  depositCents: 12500,
  cardPaidCents: 0,
  pageUrl: 'https://booth.example/p/token',
  previewUrl: 'https://booth.example/p/token?preview=1',
  ...fields,
});

export const buildSentProposal = (fields) =>
  buildDraft({
    status: 'sent',
    sentAt: '2027-06-01T17:00:00Z',
    expiresAt: '2027-07-01T17:00:00Z',
    ...fields,
  });

export const buildInquiry = (fields) => ({
  id: randomUUID(),
  status: 'new',
  name: 'Elena Rossi',
  email: 'elena@example.com',
  eventDate: '2027-10-02',
  venue: 'Olive Grove',
  message: '120 guests',
  ...fields,
});

export const buildPortfolio = (fields) => ({
  id: randomUUID(),
  slug: 'golden-hour',
  published: false,
  pageUrl: 'https://booth.example/s/golden-hour',
  theme: 'editorial',
  headline: 'Photo booths',
  about: '',
  services: [],
  featuredCaptureIds: [],
  contactFormEnabled: true,
  ...fields,
});
