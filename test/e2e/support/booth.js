import { EXIT_PIN } from './apiAccount';

export const openReadyCheck = async (device) => {
  await device.pressButton('Start Booth');
  await device.expectText('Test shot');
};

/** Starts the booth of the event on the current screen. An account with no PIN needs `newPin`. */
export const startBooth = async (device, { newPin = '' } = {}) => {
  await openReadyCheck(device);
  await device.pressButton('Start Booth');
  await device.enterPin(newPin.repeat(2));
  await device.getButton('Staff only').waitFor();
};

export const openAttendantMenu = async (device, pin = EXIT_PIN) => {
  await device.pressButton('Staff only');
  await device.enterPin(pin);
};

export const exitBooth = async (device, pin = EXIT_PIN) => {
  await openAttendantMenu(device, pin);
  await device.pressButton('Exit booth');
};

/** Creates an event with `eventFields`, signs in, and starts its booth. */
export const openNewBooth = async ({ account, device }, eventFields) => {
  const event = await account.createEvent(eventFields);
  await device.signIn(account);
  await startBooth(device);
  return event;
};
