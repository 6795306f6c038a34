import { screen } from '@testing-library/react-native';
import SideStrips from '../../components/Slideshow/SideStrips';
import {
  addUploadedCapture,
  getShownCaptureId,
  renderEventDetail,
} from '../../test/galleryActions';
import { advanceTime, pressButton } from '../../test/renderApp';

const THREE_CAPTURES = [
  { id: 'oldest', minute: 1 },
  { id: 'middle', minute: 2 },
  { id: 'newest', minute: 3 },
];

const renderSlideshow = async (options) => {
  const app = await renderEventDetail({ captures: THREE_CAPTURES, ...options });
  await pressButton(/^Slideshow/);
  await advanceTime(250);
  return app;
};

test('each still shows for six seconds, newest first', async () => {
  await renderSlideshow();

  await advanceTime(5500);
  expect(getShownCaptureId()).toBe('newest');
  await advanceTime(500);
  expect(getShownCaptureId()).toBe('middle');
});

test('a capture found by the 10 s refresh is the next slide', async () => {
  const { server, event } = await renderSlideshow();
  await advanceTime(7000);

  addUploadedCapture(server, event, { id: 'late-upload', minute: 0 });
  await advanceTime(5000);

  expect(getShownCaptureId()).toBe('late-upload');
});

test('the current slide leaves at the refresh that finds it hidden', async () => {
  const { server } = await renderSlideshow();
  await advanceTime(7000);

  server.saveRecord('capture', { id: 'middle', approved: false });
  await advanceTime(3000);

  expect(getShownCaptureId()).toBe('oldest');
});

test('a strip is shown between the previous and the next one', async () => {
  await renderSlideshow();

  const { captures } = screen.UNSAFE_getByType(SideStrips).props;

  expect(captures.map(({ id }) => id)).toEqual(['oldest', 'middle']);
});

test('it keeps playing offline', async () => {
  const { server } = await renderSlideshow();

  server.setFault('offline');
  await advanceTime(24000);

  expect(getShownCaptureId()).toBe('middle');
});

test('only two slides are mounted after the pager has wrapped around', async () => {
  await renderSlideshow();

  await advanceTime(32 * 6000);

  expect(getShownCaptureId()).toBe('oldest');
  expect(screen.getAllByTestId(/^capture-/, { includeHiddenElements: true })).toHaveLength(2);
});

test('an empty event shows "Photos coming soon" and the QR code', async () => {
  await renderSlideshow({ captures: [] });

  expect(screen.getByText('Photos coming soon')).toBeVisible();
  expect(screen.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('there is no QR code while the gallery is off', async () => {
  await renderSlideshow({ eventFields: { galleryEnabled: false } });

  expect(getShownCaptureId()).toBe('newest');
  expect(screen.queryByRole('img', { name: 'QR code' })).toBeNull();
});
