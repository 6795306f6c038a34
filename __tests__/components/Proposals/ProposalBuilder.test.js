import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildDraft, buildSentProposal } from '../../../test/bookingFactories';
import { buildEvent } from '../../../test/factories';
import { buildErrorReply } from '../../../test/memorySyncServer';
import {
  fillField,
  flushPromises,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const renderNewProposal = async (records) => {
  const app = await renderApp({ records });
  await openTab('Proposals');
  await pressButton('New proposal');
  await fillField('Client name', 'Marcus Reed');
  return app;
};

const renderDraft = async ({ records, ...fields } = {}) => {
  const draft = buildDraft(fields);
  const { server } = await renderApp({ records: { proposal: [draft], ...records } });
  const sendRoute = jest.fn(() => ({
    data: server.saveRecord('proposal', buildSentProposal({ id: draft.id })),
  }));
  server.setRoute(`POST /proposals/${draft.id}/send`, sendRoute);
  await openTab('Proposals');
  await pressButton(/Priya Shah/);
  return { server, draft, sendRoute };
};

const setFault = async (server, fault) => {
  act(() => server.setFault(fault));
  await flushPromises();
};

test('a draft saved offline is listed', async () => {
  const { server } = await renderNewProposal();
  await setFault(server, 'offline');

  await pressButton('Save');
  await pressByRole('tab', 'Draft');

  expect(screen.getByRole('button', { name: /Marcus Reed/ })).toBeVisible();
});

test('an ambiguous price gets a message at its field', async () => {
  await renderNewProposal();
  await pressButton('Add item');
  await fillField('Name', 'Booth');
  await fillField('Unit price', '1.500');

  await pressButton('Save item');

  expect(screen.getByText('That could be read two ways. For thousands, type 1500.')).toBeVisible();
});

test('an item from an earlier proposal can be reused', async () => {
  await renderNewProposal({ proposal: [buildSentProposal()] });
  await pressButton('Add item');

  await pressButton(/Open-air booth/);
  await pressButton('Save item');

  expect(screen.getByLabelText('Total: $500.00')).toBeVisible();
});

test('an item priced in another currency is not offered', async () => {
  await renderNewProposal({ proposal: [buildSentProposal({ currency: 'JPY' })] });

  await pressButton('Add item');

  expect(screen.queryByText('Open-air booth')).toBeNull();
});

test('a new proposal starts with the latest terms', async () => {
  await renderNewProposal({ proposal: [buildSentProposal({ terms: 'No refunds.' })] });

  expect(screen.getByText('No refunds.')).toBeVisible();
});

test('tax follows a later change of quantity', async () => {
  await renderDraft();
  await pressButton('Add tax');
  await fillField('Percent', '10');
  await pressButton('Save tax');

  await pressButton(/Open-air booth/);
  await fillField('Quantity', '4');
  await pressButton('Save item');

  expect(screen.getByLabelText('Total: $1,100.00')).toBeVisible();
});

test('a fixed discount is subtracted', async () => {
  await renderDraft();
  await pressButton('Add discount');
  await pressByRole('radio', 'Amount off');
  await fillField('Amount', '120');

  await pressButton('Save discount');

  expect(screen.getByLabelText('Total: $380.00')).toBeVisible();
});

test('the deposit can be any whole percentage', async () => {
  await renderDraft();
  await pressByRole('radio', 'Other');
  await fillField('Percent of the total', '33');

  await pressButton('Set deposit');

  expect(screen.getByLabelText('Deposit to book: $165.00')).toBeVisible();
});

test.each([{ date: '2027-09-04' }, { date: '2027-09-03', lastDate: '2027-09-05' }])(
  'an event with %j marks September 4 as booked',
  async (dates) => {
    await renderDraft({ records: { event: [buildEvent(dates)] } });

    expect(await screen.findByText('This date is already booked for Ava & Noah.')).toBeVisible();
  },
);

test.each([
  [{ eventDate: null }, 'Choose a date before sending.'],
  [{ items: [] }, 'Add at least one item before sending.'],
])('a draft with %j cannot be sent', async (fields, expected) => {
  await renderDraft(fields);

  await pressButton('Send proposal');

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.queryByText('Send by email')).toBeNull();
});

test('sending by link copies the client’s link', async () => {
  await renderDraft();

  await pressButton('Send proposal');
  await pressButton(/Copy a link/);

  expect(setStringAsync).toHaveBeenCalledWith('https://booth.example/p/token');
});

test('a draft is not sent while its latest edit is still queued', async () => {
  const { server, sendRoute } = await renderDraft();
  server.setRoute('POST /sync/push', () => buildErrorReply(500, 'server_error'));
  await pressByRole('radio', '50%');

  await pressButton('Send proposal');
  await pressButton(/Send by email/);

  expect(screen.getByText('The server had a problem. Try again in a moment.')).toBeVisible();
  expect(sendRoute).not.toHaveBeenCalled();
});

test('edits to a draft that another device has sent become a new draft', async () => {
  const { server, draft } = await renderDraft();
  await pressByRole('radio', '50%');
  server.saveRecord('proposal', buildSentProposal({ id: draft.id }));
  await setFault(server, null);

  await pressButton('Save');

  expect(server.listRecords('proposal')).toMatchObject([{ depositPct: 25 }, { depositPct: 50 }]);
});
