import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

// Exports the release bundles, and fails if one includes development, test or server code.
const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = '.cache/bundles';
const ENTRY_SOURCE = '/mobile/index.ts';
const FORBIDDEN_SOURCE =
  /^\/(?:dev|e2e|server|mobile\/testing)\/|\.test\.tsx?$|\/react-native-web\//;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Paths start at the repository's root. */
function listSources(platform: string): string[] {
  return globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`)
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as IndexSourceMap).sections)
    .flatMap((section) => section.map.sources);
}

// The Hermes compiler has no Linux build for Arm, and bytecode does not change the module list.
execFileSync(
  'expo',
  ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not include:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests or the server`);
}
