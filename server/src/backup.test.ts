import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { createHolder } from '../testing/fixtures.ts';
import { authorizeFill, chargeFill, createTerminal, sellFuel } from '../testing/fuel-fixtures.ts';
import { requireSuccess } from '../testing/http-client.ts';
import { startWithStandIns } from '../testing/start-with-stand-ins.ts';
import { createUnmigratedDatabase } from '../testing/test-database.ts';
import { useTestServer } from '../testing/test-server.ts';
import { sendTransfer } from '../testing/wallet-fixtures.ts';
import { auditChecks } from './features.ts';
import { auditLedger } from './ledger/audit.ts';

const runProgram = promisify(execFile);
const TRANSFER_KEY = randomUUID();

const server = useTestServer();
let holder, recipient, terminal, fill, transfer, restoredDatabase, restored;

async function dumpDuringSales(dumpPath) {
  const buyer = await createHolder(server, { balanceUv: 10_000_000 });
  let isDumping = true;
  const dumpArguments = ['--format=custom', `--file=${dumpPath}`, server.config.databaseUrl];
  const dump = runProgram('pg_dump', dumpArguments).finally(() => (isDumping = false));
  while (isDumping) await sellFuel(buyer, terminal, 750);
  await dump;
}

async function restoreDump(dumpPath) {
  const database = await createUnmigratedDatabase();
  const options = ['--no-owner', '--single-transaction', `--dbname=${database.url}`];
  await runProgram('pg_restore', [...options, dumpPath]);
  return database;
}

beforeAll(async () => {
  holder = await createHolder(server, { balanceUv: 20_000 });
  recipient = await createHolder(server);
  terminal = await createTerminal(server);
  transfer = await requireSuccess(sendTransfer(holder, recipient, 500, { key: TRANSFER_KEY }));
  fill = await authorizeFill(holder, terminal, 6_000);

  const directory = await mkdtemp(join(tmpdir(), 'fuel-card-backup-'));
  const dumpPath = join(directory, 'fuel-card.dump');
  try {
    await dumpDuringSales(dumpPath);
    restoredDatabase = await restoreDump(dumpPath);
  } finally {
    await rm(directory, { recursive: true });
  }
  restored = await startWithStandIns({ databaseUrl: restoredDatabase.url, clock: server.clock });
});

afterAll(async () => {
  await restored?.stop();
  await restoredDatabase?.drop();
});

test('a backup taken during sales passes the audit once restored', async () => {
  expect(await auditLedger(restored.database, auditChecks)).toEqual([]);
});

test("a restored backup keeps a holder's session, balance and hold", async () => {
  const { body } = await holder.get('/home', { url: restored.url });
  expect(body).toMatchObject({ balanceUv: 19_500, availableUv: 13_500 });
});

test('a key that was used before the backup replays its answer after the restore', async () => {
  const options = { key: TRANSFER_KEY, url: restored.url };
  expect((await sendTransfer(holder, recipient, 500, options)).body).toEqual(transfer);
});

test('a fill that was approved before the backup can be charged after the restore', async () => {
  const { body } = await chargeFill(terminal, fill, 3_000, { url: restored.url });
  expect(body).toMatchObject({ status: 'paid', amountUv: 3_000 });
});

test('a restored ledger is still append-only', async () => {
  await expect(restored.database('ledgerEntries').delete()).rejects.toThrow('is not allowed');
});
