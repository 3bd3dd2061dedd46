import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { findFreePort, getLoopbackUrl, LOOPBACK_HOST } from '../network/loopback.ts';
import { createScratchDirectory, startProcess, waitForSuccess, type Scope } from '../scope.ts';

const REPOSITORY_ROOT = join(import.meta.dirname, '../../..');

type Command = ChildProcessByStdio<null, Readable, null>;

/** A built clone of the last commit, without `dev/` or the development dependencies. */
export interface Release {
  url: string;
  startScript: (name: string, ...args: string[]) => Command;
  /** Resolves with the script's standard output. */
  runScript: (name: string, ...args: string[]) => Promise<string>;
}

async function readOutput(command: Command): Promise<string> {
  const output = await text(command.stdout);
  await waitForSuccess(command).catch((error: unknown) => {
    throw new Error(`${String(error)}\n${output}`);
  });
  return output;
}

async function writeDocumentedProviders(scope: Scope, cloneDirectory: string): Promise<string> {
  const markdown = await readFile(join(cloneDirectory, 'docs/providers.md'), 'utf8');
  const source = /^```js\n(.+?)^```$/ms.exec(markdown)?.[1];
  if (!source) throw new Error('docs/providers.md has no js code block');
  const path = join(createScratchDirectory(scope), 'providers.mjs');
  await writeFile(path, source);
  return path;
}

export async function buildRelease(
  scope: Scope,
  settings: Record<string, string>,
): Promise<Release> {
  const cwd = createScratchDirectory(scope);
  function startCommand(file: string, args: string[], env = process.env): Command {
    console.error(`${Math.round(process.uptime())} s: ${file} ${args.join(' ')}`);
    return startProcess(scope, 'SIGTERM', () =>
      spawn(file, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] }),
    );
  }

  await readOutput(startCommand('git', ['clone', '--quiet', REPOSITORY_ROOT, '.']));
  await readOutput(startCommand('npm', ['ci', '--prefer-offline', '--no-audit']));
  await readOutput(startCommand('npm', ['run', 'build']));
  await readOutput(startCommand('npm', ['prune', '--omit=dev', '--no-audit']));
  await rm(join(cwd, 'dev'), { recursive: true });

  const port = await findFreePort();
  const environment = {
    PATH: process.env.PATH,
    npm_config_update_notifier: 'false',
    NODE_ENV: 'production',
    HOST: LOOPBACK_HOST,
    PORT: String(port),
    NETWORK_NAME: 'Fuel Card',
    NETWORK_COUNTRY: 'BJ',
    NETWORK_CURRENCY: 'XOF',
    NETWORK_TIME_ZONE: 'Africa/Porto-Novo',
    SESSION_SECRET: randomUUID(),
    PIN_PEPPER: randomUUID(),
    PROVIDERS: await writeDocumentedProviders(scope, cwd),
    ...settings,
  };
  const startScript: Release['startScript'] = (name, ...args) =>
    startCommand('npm', ['run', '--silent', name, '--', ...args], environment);
  return {
    url: getLoopbackUrl(port),
    startScript,
    runScript: (name, ...args) => readOutput(startScript(name, ...args)),
  };
}
