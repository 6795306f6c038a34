import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { buildEvent } from '../../../test/factories';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OWN_TEMPLATE = {
  id: '5f0c2c3e-6f3c-4a57-9d0a-0f4f6b1b7c11',
  name: 'Gala entrance',
  soundtrackId: 'builtin:afterglow',
  speedRamps: [{ start: 0, end: 1 }],
  overlayDesignId: null,
};

const openTemplatePicker = async (videoTemplate = []) => {
  const event = buildEvent({ modes: ['v360'], defaultMode: 'v360' });
  const app = await renderApp({ records: { event: [event], videoTemplate } });
  await openTab('Events');
  await pressButton(/Ava & Noah/);
  await pressButton('Edit event');
  await pressButton(/^Capture/);
  await pressButton('360 options');
  await pressButton(/^Template/);
  return app;
};

const addMusicFile = async ({ fileSystem }, file) => {
  const uri = await fileSystem.writeTemporaryFile(file.name, 'music');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, size: 5, ...file }] });
  await pressButton('Customize');
  await pressButton(/^Music/);
  await pressButton('Add your own music');
  await advanceTime(1000);
};

test('the chosen template is saved with the event', async () => {
  const { server } = await openTemplatePicker();

  await pressByRole('radio', 'Red Carpet');
  await pressButton('Use this template');
  await pressButton('Done');
  await pressButton('Save event');
  await advanceTime(1000);

  expect(server.listRecords('event')[0].videoSettings).toEqual({
    spinTemplateId: 'builtin:red-carpet',
  });
});

test('a customized template is saved with its own soundtrack', async () => {
  const { server } = await openTemplatePicker();
  await pressButton('Customize');

  await fillField('Template name', 'Jazz spin');
  await pressButton(/^Music/);
  await pressByRole('radio', 'Champagne Swing');
  await pressButton('Save template');
  await advanceTime(1000);

  expect(server.listRecords('videoTemplate')).toMatchObject([
    { name: 'Jazz spin', soundtrackId: 'builtin:champagne-swing' },
  ]);
});

test('the editor lists a template’s steps in words', async () => {
  await openTemplatePicker();
  await pressByRole('radio', 'The Drop');

  await pressButton('Customize');

  expect(screen.getByText('Fast forward · 2× · Zoom in')).toBeVisible();
  expect(screen.getByText('Slow motion · 0.5× · Flash')).toBeVisible();
});

test('a template needs a name', async () => {
  await openTemplatePicker();
  await pressButton('Customize');

  await fillField('Template name', ' ');
  await pressButton('Save template');

  expect(screen.getByText('Give the template a name.')).toBeVisible();
});

test('an owner’s template is deleted after a confirmation', async () => {
  const { server } = await openTemplatePicker([OWN_TEMPLATE]);
  await pressByRole('radio', 'Gala entrance');
  await pressButton('Edit');

  await pressButton('Delete template');
  await pressButton('Delete');
  await advanceTime(1000);

  expect(server.listRecords('videoTemplate')).toEqual([]);
});

test('an owner’s music is named after its file', async () => {
  const { server, services } = await openTemplatePicker();

  await addMusicFile(services, { name: 'Our Song.MP3' });

  expect(server.listRecords('soundtrack')).toMatchObject([{ title: 'Our Song' }]);
});

test.each([
  [{ name: 'song.flac' }, 'Choose an MP3, M4A or WAV file.'],
  [{ name: 'song.wav', size: 50e6 }, 'Choose a file under 40 MB.'],
])('the music file %j is refused', async (file, message) => {
  const { services } = await openTemplatePicker();

  await addMusicFile(services, file);

  expect(screen.getByText(message)).toBeVisible();
});
