import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import App from '../App';
import { buildProfile } from './factories';
import { createTestServices } from './fakes/services';
import { createMemorySyncServer } from './memorySyncServer';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };
const TIME_STEP_MS = 250;

// Jest has no layout engine and loads no image, so this sends the renderer both events.
const completeRenderStage = async () => {
  const stages = screen.queryAllByTestId('render-stage');
  if (stages.length > 0) {
    const images = stages.flatMap((stage) => within(stage).UNSAFE_queryAllByType(Image));
    stages.forEach((stage) => fireEvent(stage, 'layout'));
    await act(async () => images.forEach((image) => image.props.onLoad()));
  }
};

export const advanceTime = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
    await completeRenderStage();
  }
};

export const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

export const pressByRole = async (role, name) => {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushPromises();
};

export const pressButton = (name) => pressByRole('button', name);

// A tab's role differs between the platforms.
export const openTab = async (name) => {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
  await flushPromises();
};

export const fillField = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
};

/**
 * Renders the whole app over fakes. `records` maps entity names to the server's records.
 * `configure({server, services})` runs before the first render.
 */
export const renderApp = async ({
  records = {},
  isSignedIn = true,
  configure,
  ...profileOptions
} = {}) => {
  const profile = buildProfile(profileOptions);
  const server = createMemorySyncServer();
  const services = createTestServices(server);
  server.setRoute('GET /auth/profile', () => ({ data: profile }));
  for (const action of ['login', 'register', 'refresh']) {
    server.setRoute(`POST /auth/${action}`, () => ({ data: TOKENS }));
  }
  for (const [entity, items] of Object.entries({ account: [profile.account], ...records })) {
    items.forEach((record) => server.saveRecord(entity, record));
  }
  if (isSignedIn) {
    await AsyncStorage.setItem('boothlight/profile', JSON.stringify(profile));
  }
  await configure?.({ server, services, profile });

  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await flushPromises();
  return { server, services, profile };
};
