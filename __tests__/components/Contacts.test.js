import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../test/factories';
import { fillField, pressButton, pressByRole, renderApp } from '../../test/renderApp';

const renderContacts = async () => {
  const events = [buildEvent(), buildEvent({ name: 'Café Gala' })];
  const consent = {
    consentAt: '2027-06-13T02:30:00Z',
    consentText: 'Send me offers.',
    source: 'booth',
  };
  const contacts = [
    { id: 'contact-1', eventId: events[0].id, email: 'ana@example.com', ...consent },
    { id: 'contact-2', eventId: events[1].id, phone: '+14155550123', ...consent },
  ];
  const app = await renderApp({ records: { event: events, contact: contacts } });
  await pressButton('Contacts');
  await screen.findByText('ana@example.com');
  return app;
};

test('the consent time is in the business’s time zone', async () => {
  await renderContacts();

  expect(screen.getAllByText(/^Agreed Jun 12, 2027, 7:30 pm/)).toHaveLength(2);
});

test('a phone number is found as people write it', async () => {
  await renderContacts();

  await fillField('Search email or phone', '(415) 555-0123');

  expect(screen.getByText('+1 415 555 0123')).toBeOnTheScreen();
  expect(screen.queryByText('ana@example.com')).toBeNull();
});

test('the export holds the chosen event’s contacts', async () => {
  const { services } = await renderContacts();
  await pressButton('All events');
  await pressByRole('radio', /Café Gala/);

  await pressButton('Export CSV');

  const [{ uri }] = services.shareSheet.shareFile.mock.lastCall;
  expect(services.fileSystem.contents.get(uri).toString().split('\r\n').slice(1)).toEqual([
    '"","\t+14155550123","Café Gala","Booth","2027-06-12 19:30","Send me offers."',
    '',
  ]);
});

test('the count follows the search', async () => {
  await renderContacts();

  await fillField('Search email or phone', 'ana@');

  expect(screen.getByText('1 contact')).toBeVisible();
});

test('a contact opens to the wording that was agreed', async () => {
  await renderContacts();

  await pressButton(/ana@example.com/);

  expect(screen.getByText('“Send me offers.”')).toBeOnTheScreen();
});

test('a contact is deleted after confirmation', async () => {
  const { server } = await renderContacts();
  await pressButton(/ana@example.com/);

  await pressButton('Delete ana@example.com');
  await pressButton('Delete contact');

  expect(server.listRecords('contact')).toMatchObject([{ id: 'contact-2' }]);
});
