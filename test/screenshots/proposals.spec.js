import {
  acceptProposal,
  addLineItem,
  createDraft,
  createSentProposal,
  ITEMS,
  payDeposit,
} from '../e2e/support/bookings';
import { test } from './support';

const TWO_COLUMN_MIN_WIDTH = 760;
const LONG_NAME = 'Zoë Featherstonehaugh-Villanueva and the Midsummer Celebration Committee';
const FULL_PROPOSAL = {
  eventName: 'Priya & Sam',
  venue: 'Cedar Barn',
  message: 'Thank you for thinking of us! Every booking has an attendant and unlimited prints.',
  terms: 'The deposit is refundable until 60 days before the event. The balance is due on the day.',
  items: [
    ...ITEMS,
    { kind: 'discount', name: 'Returning client', ratePpm: 100000 },
    { kind: 'tax', name: 'Sales tax', ratePpm: 77500 },
  ],
};

test('proposal builder', async ({ account, device, saveScreenshot }) => {
  await device.signIn(account);
  await device.openTab('Proposals');
  await saveScreenshot('proposals-empty');
  await createDraft(account, FULL_PROPOSAL);
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Los_Angeles' });
  await device.expectText('Priya Shah');
  await device.pressButton('New proposal');
  await device.fillField('Client name', 'Marcus Reed');
  await device.pressButton('Send proposal');
  await saveScreenshot('proposal-builder-incomplete');
  await device.fillField('Client email', 'marcus@example.com');
  await device.pressButton(/^Event date/);
  await device.pressButton('Today');
  await addLineItem(device, 'Open', '2', '1.500');
  await saveScreenshot('proposal-item-ambiguous-price');
  await device.pressButton(/^Open-air booth/);
  await device.pressButton('Save item');
  await addLineItem(device, '360 video add-on', '1', '200');
  await saveScreenshot('proposal-builder');
  await device.pressButton('Add discount');
  await device.fillField('Percent', '10');
  await saveScreenshot('proposal-discount');
  await device.pressButton('Save discount');
  await account.createEvent({ date: today });
  await device.expectText('Booked');
  await device.pressButton('Send proposal');
  await saveScreenshot('proposal-send');
  await device.setControl('Network', 'offline');
  await device.pressButton(/^Send by email/);
  await saveScreenshot('proposal-builder-offline');
});

test('proposal list and detail', async ({ account, device, openDevice, saveScreenshot }) => {
  const client = await openDevice();
  await createDraft(account, { clientName: 'Jonas Weber', eventDate: null });
  await createSentProposal(account, { clientName: LONG_NAME, venue: LONG_NAME });
  await acceptProposal(client, (await createSentProposal(account, FULL_PROPOSAL)).pageUrl);
  await payDeposit(client);
  await device.signIn(account);
  await device.openTab('Proposals');
  await device.expectText('Jonas Weber');
  await saveScreenshot('proposals');
  await device.pressButton(/^Zoë/);
  await saveScreenshot('proposal-detail-long-name');
  // A tablet shows the proposal beside the list.
  if (device.page.viewportSize().width < TWO_COLUMN_MIN_WIDTH) {
    await device.pressButton('Back');
  }
  await device.pressButton(/^Priya Shah/);
  await device.expectText('Deposit paid');
  await saveScreenshot('proposal-detail-paid');
  await device.pressButton('Record a payment');
  await device.fillField('Amount', '100');
  await saveScreenshot('proposal-record-payment');
  await device.pressButton('Save payment');
  await device.getText('$100.00').scrollIntoViewIfNeeded();
  await saveScreenshot('proposal-detail-payments');
});

test('failed proposal email', async ({ account, device, saveScreenshot }) => {
  await createSentProposal(account);
  // The SMTP sink accepts every address, so the failure is added to the pulled record.
  await device.page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    const body = text.replace('"emailError":null', '"emailError":"recipient_refused"');
    await route.fulfill({ response, body });
  });
  await device.signIn(account);
  await device.getText(/didn’t reach/).scrollIntoViewIfNeeded();
  await saveScreenshot('dashboard-proposal-email-failed');
  await device.pressButton('Review');
  await saveScreenshot('proposal-detail-email-failed');
  await device.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('proposal page', async ({ account, device: client, saveScreenshot }) => {
  const { pageUrl, previewUrl } = await createSentProposal(account, FULL_PROPOSAL);
  await client.page.goto(previewUrl);
  await saveScreenshot('page-proposal-preview', { fullPage: true });
  await acceptProposal(client, pageUrl);
  await saveScreenshot('page-proposal-deposit-due');
  await client.pressButton(/^Pay/);
  await client.expectText('Test card');
  await saveScreenshot('page-fake-gateway');
  await client.pressButton('Decline card');
  await saveScreenshot('page-proposal-card-declined');
  await payDeposit(client, 'Stay silent');
  await saveScreenshot('page-proposal-awaiting');
  await payDeposit(client);
  await saveScreenshot('page-proposal-paid', { fullPage: true });
  await client.page.goto((await createSentProposal(account)).pageUrl);
  await client.getText('Decline').click();
  await client.pressButton('Decline proposal');
  await saveScreenshot('page-proposal-declined');
});

test('expired proposal of the demo business', async ({ device, saveScreenshot }) => {
  await device.signIn({ email: 'owner@goldenhour.example', password: 'golden-hour-demo' });
  await device.expectText(/^\$.* open$/);
  await saveScreenshot('dashboard-bookings');
  await device.openTab('Proposals');
  await saveScreenshot('proposals-every-status');
  await device.openTab('Expired');
  await device.pressButton(/^Lucy Grant/);
  await saveScreenshot('proposal-detail-expired');
  const previewPromise = device.page.context().waitForEvent('page');
  await device.pressButton('Preview');
  const page = await previewPromise;
  await page.setViewportSize(device.page.viewportSize());
  await saveScreenshot('page-proposal-expired', { page });
});
