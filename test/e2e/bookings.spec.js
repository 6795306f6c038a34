import axios from 'axios';
import { generateEmail } from './support/apiAccount';
import {
  acceptProposal,
  addLineItem,
  createSentProposal,
  payDeposit,
  publishPortfolio,
  readProposalStatus,
  sendInquiry,
} from './support/bookings';
import { expect, test } from './support/fixtures';
import { uploadCapture } from './support/galleries';
import { getEmailLink, listEmails, waitForEmail } from './support/inbox';

const listSubjects = async (recipient) =>
  (await listEmails(recipient)).map(({ subject }) => subject);

const openPreview = async (device) => {
  const pagePromise = device.page.context().waitForEvent('page');
  await device.pressButton('Preview');
  return pagePromise;
};

test('acceptance 9: 2 × 150.00 and 1 × 200.00 at 25% is 500.00 with a 125.00 deposit', async ({
  account,
  device,
}) => {
  await device.signIn(account);
  await device.openTab('Proposals');
  await device.pressButton('New proposal');
  await device.fillField('Client name', 'Priya Shah');

  await addLineItem(device, 'Open-air booth', '2', '150.00');
  await addLineItem(device, '360 video', '1', '200.00');
  await device.page.getByRole('radio', { name: '25%' }).click();

  await expect(device.page.getByLabel('Total: $500.00')).toBeVisible();
  await expect(device.page.getByLabel('Deposit to book: $125.00')).toBeVisible();
  const preview = await openPreview(device);
  await expect(preview.getByRole('row', { name: 'Total $500.00' })).toBeVisible();
  await expect(preview.getByRole('row', { name: 'Deposit to book (25%) $125.00' })).toBeVisible();
});

test('acceptance 10: a proposal is paid only after the confirmation arrives', async ({
  account,
  device: client,
}) => {
  await acceptProposal(client, (await createSentProposal(account)).pageUrl);
  const cardPageRequest = client.page.waitForRequest(/fake-gateway/);
  await payDeposit(client, 'Stay silent');
  await client.expectText('Waiting for confirmation');
  expect(await readProposalStatus(account)).toBe('accepted');

  await axios.post((await cardPageRequest).url(), 'outcome=succeeded');

  await client.expectText('Deposit paid. You’re booked!');
  expect(await readProposalStatus(account)).toBe('paid');
});

test('a contact form inquiry becomes a scheduled event', async ({
  account,
  device,
  openDevice,
}) => {
  const client = await openDevice();
  const clientEmail = generateEmail();
  await sendInquiry(client, (await publishPortfolio(account)).pageUrl, clientEmail);
  await client.expectText('Thank you! Your message is on its way.');

  await device.signIn(account);
  await device.pressButton('Create proposal');
  await addLineItem(device, 'Open-air booth', '1', '$1,500');
  await device.pressButton('Send proposal');
  await device.pressButton(/^Send by email/);
  await acceptProposal(client, getEmailLink(await waitForEmail(clientEmail)));
  await payDeposit(client);

  await device.pressButton('Open event');
  await device.expectText('Scheduled');
  await device.expectText(/Client: Priya Shah\s+Booked:\s+1 × Open-air booth/);
  expect(await account.listRecords('event')).toMatchObject([
    { date: '2099-09-04', venue: 'Cedar Barn' },
  ]);
  await expect.poll(() => listSubjects(account.email)).toContain('New booking: Priya Shah');
  await expect
    .poll(() => listSubjects(clientEmail))
    .toContain('Your receipt from Golden Hour Booths');
});

test('a client who reads the proposal marks it viewed', async ({ account, page }) => {
  await page.goto((await createSentProposal(account)).pageUrl);

  await page.mouse.wheel(0, 200);

  await expect.poll(() => readProposalStatus(account)).toBe('viewed');
});

test('the owner publishes a site with only the chosen photo', async ({ account, device }) => {
  const event = await account.createEvent({ status: 'ended' });
  await uploadCapture(account, event);
  const newestCapture = await uploadCapture(account, event, { photoIndex: 1 });
  await device.signIn(account);
  await device.pressButton('Portfolio');
  await device.pressButton('Create my website');

  await device.fillField('Headline', 'Booths for big nights');
  await device.pressButton('Choose photos');
  await device.page.getByRole('checkbox', { name: 'Photo 1' }).click();
  await device.pressButton('Done');
  await device.pressButton('Publish');
  await device.expectText('Your website is live');

  await device.page.goto((await account.listRecords('portfolio'))[0].pageUrl);
  await device.expectText('Booths for big nights');
  await expect(device.page.getByAltText(/^Enlarge photo/)).toHaveAttribute(
    'src',
    new RegExp(newestCapture.id),
  );
});
