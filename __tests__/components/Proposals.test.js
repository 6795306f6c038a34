import { screen } from '@testing-library/react-native';
import { buildDraft, buildInquiry, buildSentProposal } from '../../test/bookingFactories';
import { fillField, openTab, pressButton, renderApp } from '../../test/renderApp';

const PROPOSALS = [
  buildDraft({ clientName: 'Jonas Weber' }),
  buildSentProposal({ clientName: 'Camille Laurent' }),
  buildSentProposal({ clientName: 'Hana Sato', currency: 'JPY' }),
  buildSentProposal({ clientName: 'Marcus Reed', status: 'viewed', totalCents: 70000 }),
  buildSentProposal({ status: 'paid' }),
];

const renderDetail = async (fields) => {
  const app = await renderApp({ records: { proposal: [buildSentProposal(fields)] } });
  await openTab('Proposals');
  await pressButton(/Priya Shah/);
  return app;
};

const recordPayment = async (amountText) => {
  await pressButton('Record a payment');
  await fillField('Amount', amountText);
  await pressButton('Save payment');
};

test('the Dashboard totals the unanswered proposals in the account’s currency', async () => {
  await renderApp({ records: { proposal: PROPOSALS } });

  expect(await screen.findByText('$1,200 open')).toBeVisible();
});

test('a Dashboard count opens the list for its status', async () => {
  await renderApp({ records: { proposal: PROPOSALS } });

  await pressButton('1 viewed proposal');

  expect(await screen.findByText('Marcus Reed')).toBeVisible();
  expect(screen.queryByText('Camille Laurent')).toBeNull();
});

test('the timeline is in the account’s time zone', async () => {
  await renderDetail({ status: 'viewed', viewedAt: '2027-06-02T03:30:00Z' });

  expect(screen.getByLabelText('Viewed: Jun 1, 2027, 8:30 pm')).toBeVisible();
});

test('a recorded payment reduces the balance due', async () => {
  await renderDetail({ status: 'paid', cardPaidCents: 12500 });

  await recordPayment('100');

  expect(screen.getByLabelText('Balance due: $275.00')).toBeVisible();
});

test('a card payment shows only the end of its reference', async () => {
  await renderDetail({
    status: 'paid',
    paidAt: '2027-06-02T03:30:00Z',
    paymentRef: 'checkout_51Hq8XlD2S9',
  });

  expect(screen.getByText('Card · Reference ends in XlD2S9')).toBeVisible();
});

test('a payment above the balance is refused at its field', async () => {
  await renderDetail();

  await recordPayment('500.01');

  expect(screen.getByText('Enter an amount above zero, up to $500.00.')).toBeVisible();
});

test('a duplicate is a new draft in the same currency', async () => {
  const { server } = await renderDetail({ currency: 'EUR' });

  await pressButton(/Duplicate/);
  await pressButton('Save');

  const [, duplicate] = server.listRecords('proposal');
  expect(duplicate).toMatchObject({ currency: 'EUR', items: [{ unitPrice: 25000 }] });
  expect(duplicate).not.toHaveProperty('sentAt');
});

test('an inquiry becomes a proposal with its details', async () => {
  const { server } = await renderApp({ records: { inquiry: [buildInquiry()] } });

  await pressButton('Create proposal');
  await pressButton('Save');

  expect(server.listRecords('proposal')).toMatchObject([
    {
      clientName: 'Elena Rossi',
      clientEmail: 'elena@example.com',
      eventDate: '2027-10-02',
      venue: 'Olive Grove',
    },
  ]);
  expect(server.listRecords('inquiry')).toMatchObject([{ status: 'proposed' }]);
});

test('a dismissed inquiry leaves the Dashboard', async () => {
  await renderApp({ records: { inquiry: [buildInquiry()] } });

  await pressButton('Dismiss');

  expect(screen.queryByText('Elena Rossi')).toBeNull();
});
