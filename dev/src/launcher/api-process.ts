import { fileURLToPath } from 'node:url';
import { LOOPBACK_ADDRESS } from '../local-url.ts';
import { startNodeProcess } from './node-process.ts';

const ENTRY_PATH = fileURLToPath(new URL('api-entry.ts', import.meta.url));

/** Runs the API on a private port. Node restarts it when a file that it imports changes. */
export function startApiProcess(options: { port: number; publicUrl: string }): AsyncDisposable {
  return startNodeProcess({
    name: 'server',
    nodeArguments: ['--watch', '--watch-preserve-output', ENTRY_PATH, options.publicUrl],
    environment: { HOST: LOOPBACK_ADDRESS, PORT: String(options.port) },
  });
}
