import { fireEvent, screen } from '@testing-library/react-native';
import { renderEventDetail } from '../../test/galleryActions';
import { fillField, flushPromises, pressButton, pressByRole } from '../../test/renderApp';

const TV_URL = 'https://booth.example/tv/tv-token';

/** Opens the TV tab of an event whose gallery is off, and turns its link on. */
const renderSlideshowLink = async () => {
  const app = await renderEventDetail({ eventFields: { galleryEnabled: false } });
  const link = { id: 'link-id', eventId: app.event.id, pageUrl: TV_URL };
  app.server.setRoute(`POST /events/${app.event.id}/slideshow-link`, () => ({
    data: app.server.saveRecord('slideshowLink', link),
  }));
  await pressButton(/^Gallery and TV/);
  await pressByRole('tab', 'For a TV');
  await pressButton('Turn on');
  return app;
};

test('the TV link can be shared while the gallery is off', async () => {
  const { services } = await renderSlideshowLink();

  await pressButton('Share');

  expect(services.shareSheet.shareLink).toHaveBeenCalledWith(TV_URL);
});

test('switching the TV link off deletes it', async () => {
  const { server } = await renderSlideshowLink();
  await screen.findByText(TV_URL);

  fireEvent(screen.getByLabelText('TV link'), 'valueChange', false);
  await flushPromises();

  expect(server.listRecords('slideshowLink')).toEqual([]);
});

test('switching the gallery off saves at once', async () => {
  const { server } = await renderEventDetail();
  await pressButton(/^Gallery and TV/);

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
  await pressButton(/^Gallery and TV/);

  await pressButton(/^Make a new link/);
  await pressButton('Replace link');

  expect(await screen.findByText('https://booth.example/g/new-token')).toBeVisible();
});

test('an event that has not synced has no link', async () => {
  await renderEventDetail({ eventFields: { galleryToken: undefined } });

  await pressButton(/^Gallery and TV/);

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
