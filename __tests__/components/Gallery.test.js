import { fireEvent, screen } from '@testing-library/react-native';
import { renderEventDetail } from '../../test/galleryActions';
import { fillField, flushPromises, pressButton, pressByRole } from '../../test/renderApp';

test('the TV link is the gallery’s slideshow page', async () => {
  const { services } = await renderEventDetail();
  await pressButton(/^Online gallery/);

  await pressByRole('tab', 'For a TV');
  await pressButton('Share');

  expect(services.shareSheet.shareLink).toHaveBeenCalledWith(
    'https://booth.example/g/gallery-token/slideshow',
  );
});

test('switching the gallery off saves at once', async () => {
  const { server } = await renderEventDetail();
  await pressButton(/^Online gallery/);

  fireEvent(screen.getByLabelText('Online gallery'), 'valueChange', false);
  await flushPromises();

  expect(screen.getByText('The gallery is off')).toBeVisible();
  expect(server.listRecords('event')[0].galleryEnabled).toBe(false);
});

test('a regenerated link replaces the one on screen', async () => {
  const { server, event } = await renderEventDetail();
  server.setRoute(`POST /events/${event.id}/gallery-token`, () => ({
    data: server.saveRecord('event', { id: event.id, galleryToken: 'new-token' }),
  }));
  await pressButton(/^Online gallery/);

  await pressButton(/^Make a new link/);
  await pressButton('Replace link');

  expect(await screen.findByText('https://booth.example/g/new-token')).toBeVisible();
});

test('an event that has not synced has no link', async () => {
  await renderEventDetail({ eventFields: { galleryToken: undefined } });

  await pressButton(/^Online gallery/);

  expect(screen.getByText('No link yet')).toBeVisible();
});

test('turning the virtual booth on shows its link', async () => {
  await renderEventDetail();
  await pressButton(/^Virtual booth/);

  await pressButton('Turn on');

  expect(screen.getByText('https://booth.example/v/virtual-slug')).toBeVisible();
});

test('the event editor saves a sponsor’s email wording', async () => {
  const { server } = await renderEventDetail();
  await pressButton('Edit event');
  await pressButton(/^Sponsor branding/);

  await fillField('Email subject', 'From Acme');
  await fillField('Email message', 'Cheers!');
  await pressButton('Done');
  await pressButton('Save event');

  expect(server.listRecords('event')).toMatchObject([
    { emailSubject: 'From Acme', emailMessage: 'Cheers!' },
  ]);
});
