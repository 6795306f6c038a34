import { EXIT_PIN } from './apiAccount';

/** Starts the booth of the event on the current screen. An account with no PIN needs `newPin`. */
export const startBooth = async (device, { newPin = '' } = {}) => {
  await device.pressButton('Start Booth');
  await device.enterPin(newPin.repeat(2));
  await device.expectText('Tap to start');
};

export const exitBooth = async (device, pin = EXIT_PIN) => {
  await device.pressButton('Staff only');
  await device.enterPin(pin);
};

/** Creates an event with `eventFields`, signs in, and starts its booth. */
export const openNewBooth = async ({ account, device }, eventFields) => {
  const event = await account.createEvent(eventFields);
  await device.signIn(account);
  await startBooth(device);
  return event;
};
