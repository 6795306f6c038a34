import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { sqlJsPromise } from './fakes/database';
import './setupTools';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-audio', () => require('./fakes/expoAudio'));
jest.mock('expo-video', () => require('./fakes/expoVideo'));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-CA', regionCode: 'CA', currencyCode: 'CAD', decimalSeparator: '.' },
  ],
  getCalendars: () => [{ timeZone: 'America/Toronto' }],
}));

// Jest has no layout engine, so every FlashList and its items report a fixed size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 3000 });

// WebAssembly compiles in real time, so a wait on fake timers could end before it has finished.
beforeAll(() => sqlJsPromise);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-12T19:00:00Z') });
  await AsyncStorage.clear();
});
