// Hermes has no plural rules of its own, so the tests must go without Node's.
delete Intl.PluralRules;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('../../src/utils/platform/sharing.js', () => ({
  copyText: jest.fn(async () => {}),
  shareText: jest.fn(async () => true),
}));
