import range from 'lodash/range';
import { uploadCapture } from './galleries';

export const ITEMS = [
  { name: 'Open-air booth, per hour', qty: 2, unitPrice: 15000 },
  { name: '360 video add-on', qty: 1, unitPrice: 20000 },
];

export const createDraft = (account, fields) =>
  account.createRecord('proposal', {
    clientName: 'Priya Shah',
    clientEmail: 'priya@example.com',
    eventDate: '2099-09-04',
    items: ITEMS,
    ...fields,
  });

export const createSentProposal = async (account, fields) => {
  const proposal = await createDraft(account, fields);
  await account.http.post(`/proposals/${proposal.id}/send`, { channel: 'link' });
  return proposal;
};

export const readProposalStatus = async (account) =>
  (await account.listRecords('proposal'))[0].status;

export const addLineItem = async (device, name, quantity, unitPrice) => {
  await device.pressButton('Add item');
  await device.fillField('Name', name);
  await device.fillField('Quantity', quantity);
  await device.fillField('Unit price', unitPrice);
  await device.pressButton('Save item');
};

export const acceptProposal = async (client, pageUrl) => {
  await client.page.goto(pageUrl);
  await client.fillField('Your full name', 'Priya Shah');
  await client.pressButton('Accept proposal');
};

/** `cardPageAction` is a button of the fake gateway's card page. */
export const payDeposit = async (client, cardPageAction = 'Confirm payment') => {
  await client.pressButton(/^Pay .* deposit$|^Return to checkout$/);
  await client.pressButton(cardPageAction);
};

export const publishPortfolio = async (account, { photoCount = 0, ...fields } = {}) => {
  const event = photoCount > 0 && (await account.createEvent({ status: 'ended' }));
  const captures = await Promise.all(
    range(photoCount).map((photoIndex) => uploadCapture(account, event, { photoIndex })),
  );
  await account.http.put('/portfolio/publication', { published: true });
  const [{ id }] = await account.listRecords('portfolio');
  return account.updateRecord('portfolio', id, {
    headline: 'The corner of the party nobody wants to leave',
    serviceArea: 'Santa Barbara and the Central Coast',
    about:
      'We’re a small studio with flattering light, prints designed around your day, and an attendant who gets even the shyest uncle into the frame.',
    services: [
      'Open-air photo booth\nStudio lighting and unlimited prints. From $150 an hour.',
      '360 video booth\nSlow-motion clips set to music, on guests’ phones in a minute.',
      'Brand activations\nYour logo on every share, with a report afterwards.',
    ],
    contactEmail: 'hello@goldenhour.example',
    contactPhone: '+18055550123',
    featuredCaptureIds: captures.map((capture) => capture.id),
    ...fields,
  });
};

export const sendInquiry = async (visitor, pageUrl, email = 'priya@example.com') => {
  await visitor.page.goto(pageUrl);
  await visitor.fillField('Your name', 'Priya Shah');
  await visitor.fillField('Email', email);
  await visitor.fillField('Event date (optional)', '2099-09-04');
  await visitor.fillField('Venue (optional)', 'Cedar Barn');
  await visitor.fillField('Message (optional)', 'We have 120 guests and would love the 360 booth.');
  await visitor.pressButton('Send inquiry');
};
