import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  abortOnCrash,
  createScratchDirectory,
  startProcess,
  stopProcess,
  type Scope,
} from '../scope.ts';
import type { Mutation } from './mutations.ts';

export const SERVER_COUNT = 2;
const MAX_LOG_LINE_COUNT = 20;

interface ServerPoolOptions {
  databaseUrl: string;
  gatewayUrl: string;
  mutation?: Mutation;
}

export interface ServerPool {
  /** Includes the port of a killed server until its replacement listens. */
  getPorts: () => number[];
  /** Resolves once the process that will replace server `index` has loaded its modules. */
  waitForSpare: (index: number) => Promise<unknown>;
  /** Sends SIGKILL to a server, and resolves once its replacement listens. */
  killServer: (index: number) => Promise<void>;
  /** Moves every server's clock forward, and runs the work that falls due. Call it once. */
  advanceClock: (seconds: number) => Promise<void>;
  /** The first log lines about requests that failed with status 500. */
  errorLog: string[];
}

interface Server {
  child: ChildProcess;
  port: number;
  /** Loading takes a second, during which a single server would have no lock to compete for. */
  spare: Promise<ChildProcess>;
}

export async function startServerPool(
  scope: Scope,
  { databaseUrl, gatewayUrl, mutation }: ServerPoolOptions,
): Promise<ServerPool> {
  const { signal } = scope;
  const errorLog: string[] = [];
  const execArgv = mutation ? ['--import', import.meta.resolve('./apply-mutation.ts')] : [];
  const env = {
    NODE_ENV: 'production',
    NODE_COMPILE_CACHE: createScratchDirectory(scope),
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'error',
    GATEWAY_URL: gatewayUrl,
    CLOCK_START_MS: String(Date.now()),
    MUTATION: mutation?.name,
  };

  function recordLogLine(line: string): void {
    if (line.includes('internal_error') && errorLog.length < MAX_LOG_LINE_COUNT)
      errorLog.push(line);
  }

  async function loadProcess(): Promise<ChildProcess> {
    const child = startProcess(scope, 'SIGKILL', () =>
      fork(new URL('server-entry.ts', import.meta.url), {
        env,
        execArgv,
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      }),
    );
    abortOnCrash(scope, child, () => errorLog.join('\n'));
    if (child.stdout) createInterface(child.stdout).on('line', recordLogLine);
    await once(child, 'message', { signal });
    return child;
  }

  async function sendCommand(child: ChildProcess, command: string | number): Promise<unknown> {
    child.send(command);
    const replies: unknown[] = await once(child, 'message', { signal });
    return replies[0];
  }

  async function startServer(loadedProcess: Promise<ChildProcess>): Promise<Server> {
    const child = await loadedProcess;
    const port = Number(await sendCommand(child, 'start'));
    const spare = loadProcess();
    spare.catch(scope.abort);
    return { child, port, spare };
  }

  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, () => startServer(loadProcess())),
  );

  function getServer(index: number): Server {
    const server = servers[index];
    if (!server) throw new RangeError(`No server has the index ${index}`);
    return server;
  }

  return {
    errorLog,
    getPorts: () => servers.map(({ port }) => port),
    waitForSpare: (index) => getServer(index).spare,
    async killServer(index) {
      const { child, spare } = getServer(index);
      await stopProcess(child, 'SIGKILL');
      servers[index] = await startServer(spare);
    },
    async advanceClock(seconds) {
      await Promise.all(servers.map(({ child }) => sendCommand(child, seconds * 1000)));
    },
  };
}
