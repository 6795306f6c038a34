import { screen } from '@testing-library/react-native';
import { renderEventDetail } from '../../../test/galleryActions';
import { advanceTime, pressButton, pressByRole } from '../../../test/renderApp';

const FAILED_RENDER = { renderStatus: 'failed', renderError: 'damaged_recording' };

const openSpinDetail = async (fields) => {
  const capture = { id: 'spin', mode: 'v360', mediaType: null, ...fields };
  const { server } = await renderEventDetail({ captures: [capture] });
  const handleRender = jest.fn(() => ({ data: {} }));
  server.setRoute('POST /captures/spin/render', handleRender);
  await pressButton('Review all');
  await pressButton(/^360/);
  return { handleRender };
};

test('a render in progress shows how far it is', async () => {
  await openSpinDetail({ renderStatus: 'rendering', renderProgress: 0.42 });

  expect(await screen.findByText('42% done')).toBeVisible();
});

test('a failed render shows its reason', async () => {
  await openSpinDetail(FAILED_RENDER);

  expect(await screen.findByText(/The recording is damaged .* The original is kept/)).toBeVisible();
});

test('a failed render is not described as arriving', async () => {
  await openSpinDetail(FAILED_RENDER);

  expect(await screen.findByText(/guests can’t see it until it has a video/)).toBeVisible();
  expect(screen.queryByText('Arriving')).toBeNull();
});

test('"Render again" keeps the template', async () => {
  const { handleRender } = await openSpinDetail(FAILED_RENDER);

  await pressButton('Render again');

  expect(handleRender.mock.lastCall[0].body).toEqual({});
});

test('another template is requested with its overlay', async () => {
  const { handleRender } = await openSpinDetail(FAILED_RENDER);

  await pressButton('Try another template');
  await pressByRole('radio', 'Whiplash');
  await pressButton('Render with this template');
  await advanceTime(4000);

  expect(handleRender.mock.lastCall[0].body).toMatchObject({
    templateId: 'builtin:whiplash',
    composition: { width: 1080, height: 1920 },
  });
});
