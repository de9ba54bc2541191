import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { Dimensions } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async (_algorithm, text) =>
    jest.requireActual('node:crypto').hash('sha256', text),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const locales = [
    {
      languageCode: 'en',
      languageTag: 'en-US',
      regionCode: 'US',
      currencyCode: 'USD',
      decimalSeparator: '.',
    },
  ];
  const calendars = [{ timeZone: 'UTC', uses24hourClock: true }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});
// FlashList's own jestSetup.js mocks these measurements too, but also replaces FlashList by undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
}));

failOnConsole();

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset's default font scale is 2, which would test only the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Time is simulated: `findBy…` and `waitFor` advance it by up to this much.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:41:00Z') });
  await AsyncStorage.clear();
});
