import { screen } from '@testing-library/react-native';
import { renderEventDetail } from '../../test/galleryActions';
import { fillField, pressButton } from '../../test/renderApp';

const renderHandover = async (captures = [{ id: 'first' }]) => {
  const app = await renderEventDetail({
    captures,
    eventFields: { clientEmail: 'client@example.com' },
  });
  const recipients = [];
  app.server.setRoute(`POST /events/${app.event.id}/recap`, ({ body }) => {
    recipients.push(body.recipient);
    return { data: {} };
  });
  await pressButton(/^Client handover/);
  return { ...app, recipients };
};

test('one tap emails the recap to the event’s client', async () => {
  const { recipients } = await renderHandover();

  await pressButton('Email the recap');

  expect(recipients).toEqual(['client@example.com']);
});

test('outstanding captures and shots are reported before anything is sent', async () => {
  const { server, event, recipients } = await renderHandover([{ id: 'first', mediaType: null }]);
  server.saveRecord('asset', { id: 'shot', eventId: event.id, kind: 'original', remoteUrl: null });

  await pressButton('Email the recap');

  expect(screen.getByRole('heading', { name: '2 files are still uploading' })).toBeVisible();
  expect(recipients).toEqual([]);
});

test('"Send anyway" sends despite an outstanding upload', async () => {
  const { recipients } = await renderHandover([{ id: 'first', mediaType: null }]);

  await pressButton('Email the recap');
  await pressButton('Send anyway');

  expect(recipients).toEqual(['client@example.com']);
});

test('a malformed address is reported at its field', async () => {
  const { recipients } = await renderHandover();

  await fillField('Client’s email', 'client@example');
  await pressButton('Email the recap');

  expect(screen.getByText('Enter an email like name@example.com.')).toBeVisible();
  expect(recipients).toEqual([]);
});

test('an event with only hidden captures has nothing to hand over', async () => {
  await renderHandover([{ id: 'first', approved: false }]);

  expect(await screen.findByText('Nothing to hand over yet')).toBeVisible();
});
