import { jest } from '@jest/globals';
import { Platform } from 'react-native';

// Babel inlines this variable, and Expo Router, which is not transformed, reads it.
Object.assign(process.env, { EXPO_OS: Platform.OS });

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
