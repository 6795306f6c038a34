import { buildEvent } from './factories';
import { advanceTime, pressButton, renderApp } from './renderApp';

const ONE_PHOTO_DESIGN = { printSize: '4x6', designId: 'builtin:eucalyptus:landscape-1' };

export const enterPin = async (pin) => {
  for (const digit of pin) {
    await pressButton(digit);
  }
};

/** Renders the app and starts the booth of an event, by default with a one-photo design. */
export const renderBooth = async (eventFields, { records, ...options } = {}) => {
  const event = buildEvent({ ...ONE_PHOTO_DESIGN, ...eventFields });
  const app = await renderApp({ records: { event: [event], ...records }, ...options });
  await pressButton('Start Booth');
  return { ...app, event };
};

export const takePhoto = async () => {
  await pressButton('Photo');
  await advanceTime(4000);
};
