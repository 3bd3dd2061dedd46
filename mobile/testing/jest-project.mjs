import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const PRESETS = { android: androidPreset, ios: iosPreset };

/** Published as ES modules only, and missing from the preset's list of packages to transform. */
const ES_MODULE_PACKAGES = ['@noble', '@shopify', 'burnt', 'lucide-react-native'];

export function createPhoneProject(platform) {
  const { transform, transformIgnorePatterns } = PRESETS[platform];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'mobile',
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}
