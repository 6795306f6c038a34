import { act, screen } from '@testing-library/react-native';
import { buildEvent, EXIT_PIN } from './factories';
import { advanceTime, pressButton, renderApp } from './renderApp';

const ONE_PHOTO_DESIGN = { printSize: '4x6', designId: 'builtin:eucalyptus:landscape-1' };

/** Like `advanceTime`, but it looks for pending renders only once a second, which is faster. */
export const advanceSeconds = async (secondCount) => {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(999));
    await advanceTime(1);
  }
};

export const enterPin = async (pin) => {
  for (const digit of pin) {
    await pressButton(digit);
  }
};

/** Renders the app and opens the Ready check of an event, by default with a one-photo design. */
export const renderReadyCheck = async (eventFields, { records, ...options } = {}) => {
  const event = buildEvent({ ...ONE_PHOTO_DESIGN, ...eventFields });
  const app = await renderApp({ records: { event: [event], ...records }, ...options });
  await pressButton('Start Booth');
  await screen.findByText(/Test shot|Camera access needed/);
  return { ...app, event };
};

/** Like `renderReadyCheck`, and then starts the booth unless the camera is denied. */
export const renderBooth = async (eventFields, options) => {
  const app = await renderReadyCheck(eventFields, options);
  if (screen.queryByText('Test shot')) {
    await pressButton('Start Booth');
  }
  return app;
};

/** Selects the fake network printer from the Ready check, and returns to it. */
export const choosePrinter = async () => {
  await pressButton('Choose printer');
  await pressButton(/Photo printer/);
  await pressButton('Back');
};

export const openAttendantMenu = async () => {
  await pressButton('Staff only');
  await enterPin(EXIT_PIN);
};

export const takePhoto = async () => {
  await pressButton('Photo');
  await advanceTime(4000);
};
