import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { copyCanvasKit } from '@fuel-card/dev/launcher/copy-canvaskit';
import pg from 'pg';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const COMMON_SOURCES = ['package-lock.json', 'domain/src/**', 'client/src/**'];
const IGNORED_SOURCES = /^(?:node_modules|dist|vendor|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;

const VITE_BUILD = ['run', 'build', '--', '--emptyOutDir', '--outDir'];
// By default Metro leaves one core free, although the tests can only wait for it.
const METRO_WORKERS = `--max-workers=${Math.min(4, availableParallelism())}`;
const EXPO_EXPORT = [
  'exec',
  '--',
  'expo',
  'export',
  '--platform=web',
  METRO_WORKERS,
  '--output-dir',
];

/** The output directory is appended to `npmArguments`. */
const APPS = {
  phone: {
    workspace: 'dev/phone',
    sources: ['dev/phone/**', 'mobile/**'],
    npmArguments: EXPO_EXPORT,
  },
  terminal: { workspace: 'terminal', sources: ['terminal/**'], npmArguments: VITE_BUILD },
  'back-office': {
    workspace: 'back-office',
    sources: ['back-office/**'],
    npmArguments: VITE_BUILD,
  },
  console: { workspace: 'dev', sources: ['dev/console/**'], npmArguments: VITE_BUILD },
};

type AppName = keyof typeof APPS;

export function getOutputDirectory(appName: AppName) {
  return join(ROOT_DIRECTORY, APPS[appName].workspace, '.cache/e2e-build');
}

function hashSources(appName: AppName) {
  const paths = globSync([...COMMON_SOURCES, ...APPS[appName].sources], {
    cwd: ROOT_DIRECTORY,
    withFileTypes: true,
    exclude: (entry) => IGNORED_SOURCES.test(entry.name),
  })
    .filter((entry) => entry.isFile() && !IGNORED_SOURCES.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha1');
  for (const path of paths.sort()) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/** Excludes other processes. PostgreSQL releases the lock even if this one is killed. */
async function withLock(lockName: string, run: () => Promise<void>) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    await run();
  } finally {
    await client.end();
  }
}

/** Builds the app unless its sources are those of the last build. Returns the output directory. */
export async function buildApp(appName: AppName) {
  const { workspace, npmArguments } = APPS[appName];
  const outputDirectory = getOutputDirectory(appName);
  await withLock(outputDirectory, async () => {
    const markerPath = join(outputDirectory, `.sources-${hashSources(appName)}`);
    if (existsSync(markerPath)) return;
    rmSync(outputDirectory, { recursive: true, force: true });
    if (appName === 'phone') copyCanvasKit();
    await promisify(execFile)('npm', [...npmArguments, outputDirectory], {
      cwd: join(ROOT_DIRECTORY, workspace),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    writeFileSync(markerPath, '');
  });
  return outputDirectory;
}
