import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const PRESETS = { android: androidPreset, ios: iosPreset };

/** Published as ES modules only, and missing from the preset's list of packages to transform. */
const ES_MODULE_PACKAGES = ['@noble', '@shopify', 'burnt', 'lucide-react-native'];

/** On that list, but already CommonJS. Babel would only slow a run with an empty cache. */
const COMMON_JS_PATTERNS = [
  '/node_modules/expo-router/build/(?!testing-library/)',
  '/node_modules/react-native-[^/]+/lib/commonjs/.+\\.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/expo/virtual/streams\\.js$',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** iOS repeats the main screens, the native adapters and the maps link. */
const TEST_PATTERNS = {
  android: ['**/*.test.{ts,tsx}'],
  ios: [
    '**/{sign-in,top-ups,fuel,transfers}/*.test.tsx',
    '**/native/*.test.{ts,tsx}',
    '**/directions.test.ts',
  ],
};

export function createPhoneProject(platform) {
  const { transform, transformIgnorePatterns } = PRESETS[platform];
  const [babelJestPath, babelOptions] = transform[SCRIPT_PATTERN];
  // As in the phone's bundle. Without an engine, Babel also rewrites syntax that Hermes supports.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const babelTransform = [babelJestPath, { ...babelOptions, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'mobile',
    roots: ['<rootDir>/src'],
    testMatch: TEST_PATTERNS[platform],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ),
      ...COMMON_JS_PATTERNS,
    ],
  };
}
