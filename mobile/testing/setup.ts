import { jest } from '@jest/globals';

// jest-expo's stubs of these native modules return no values.
jest.mock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (bytes) => crypto.getRandomValues(bytes),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Africa/Porto-Novo' }],
}));

// expo-router's testing library loads this mock, which loads all of Reanimated. Only the charts use
// Reanimated, and they are tested in the browser.
jest.mock('react-native-reanimated/mock', () => ({
  default: { createAnimatedComponent: (component) => component },
}));
