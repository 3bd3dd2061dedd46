import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect } from '@jest/globals';
import { auditChecks } from '../src/features.ts';
import { auditLedger } from '../src/ledger/audit.ts';
import { createHttpClient } from './http-client.ts';
import { startWithStandIns } from './start-with-stand-ins.ts';
import { createTestDatabase } from './test-database.ts';

const SECOND_PROCESS_PATH = fileURLToPath(new URL('second-process.ts', import.meta.url));

/** A server with its own database, and a clock that moves only through `advanceClock`. */
export async function startTestServer({ now = '2027-01-10T09:00:00Z', settings = {} } = {}) {
  const testDatabase = await createTestDatabase();
  let nowMs = Date.parse(now);
  const clock = { now: () => new Date(nowMs) };
  const server = await startWithStandIns({ databaseUrl: testDatabase.url, clock, settings });
  const childProcesses = [];

  return {
    ...server,
    clock,
    anonymous: createHttpClient(server.url),
    audit: () => auditLedger(server.database, auditChecks),
    async advanceClock(seconds) {
      nowMs += seconds * 1000;
      await server.runDueWork(clock.now());
    },
    /** Starts another server process on the same database, and returns its URL. */
    async startSecondProcess() {
      const child = fork(SECOND_PROCESS_PATH, [testDatabase.url, clock.now().toISOString()]);
      childProcesses.push(child);
      const [url] = await once(child, 'message');
      return url;
    },
    async stop() {
      for (const child of childProcesses) {
        child.disconnect();
        await once(child, 'exit');
      }
      await server.stop();
      await testDatabase.drop();
    },
  };
}

/** One server for a test file. After the last test, the books must pass the audit. */
export function useTestServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(async () => {
    const findings = await server.audit().finally(server.stop);
    expect(findings).toEqual([]);
  });
  return server;
}
