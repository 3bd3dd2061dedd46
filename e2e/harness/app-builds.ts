import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { copyCanvasKit } from '@fuel-card/dev/launcher/copy-canvaskit';
import pg from 'pg';
import { minify } from 'vite';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const COMMON_SOURCES = ['package-lock.json', 'domain/src/**', 'client/src/**'];
const IGNORED_SOURCES = /^(?:node_modules|dist|vendor|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;

function runNpm(workspace: string, npmArguments: string[]) {
  return promisify(execFile)('npm', npmArguments, {
    cwd: join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function buildWithVite(workspace: string, outputDirectory: string) {
  await runNpm(workspace, ['run', 'build', '--', '--emptyOutDir', '--outDir', outputDirectory]);
}

async function buildWithExpo(workspace: string, outputDirectory: string) {
  copyCanvasKit();
  // One worker uses the least CPU, and the back office's tests run on the other cores meanwhile.
  const options = ['--platform=web', '--max-workers=1', '--no-minify', '--output-dir'];
  await runNpm(workspace, ['exec', '--', 'expo', 'export', ...options, outputDirectory]);
  // Metro's own minifier would double the time of a cold export.
  for (const fileName of globSync('**/*.js', { cwd: outputDirectory })) {
    const path = join(outputDirectory, fileName);
    const { code, errors } = await minify(path, readFileSync(path, 'utf8'));
    if (errors.length > 0) throw new Error(`Cannot minify ${path}: ${errors[0].message}`);
    writeFileSync(path, code);
  }
}

const APPS = {
  phone: { workspace: 'dev/phone', sources: ['dev/phone/**', 'mobile/**'], build: buildWithExpo },
  terminal: { workspace: 'terminal', sources: ['terminal/**'], build: buildWithVite },
  'back-office': { workspace: 'back-office', sources: ['back-office/**'], build: buildWithVite },
  console: { workspace: 'dev', sources: ['dev/console/**'], build: buildWithVite },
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
  const { workspace, build } = APPS[appName];
  const outputDirectory = getOutputDirectory(appName);
  await withLock(outputDirectory, async () => {
    const markerPath = join(outputDirectory, `.sources-${hashSources(appName)}`);
    if (existsSync(markerPath)) return;
    await build(workspace, outputDirectory);
    writeFileSync(markerPath, '');
  });
  return outputDirectory;
}
