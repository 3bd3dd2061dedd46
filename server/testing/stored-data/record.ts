import { startWithManualClock } from '../start-with-manual-clock.ts';
import { createTestDatabase } from '../test-database.ts';
import { recordCallers } from './answers.ts';
import { findGaps } from './find-gaps.ts';
import { getRecordedReleaseName, writeRecording, writeReleaseFile } from './release-files.ts';
import { createContext } from './scenarios/context.ts';
import { addFleetRows } from './scenarios/fleet.ts';
import { addNetworkRows } from './scenarios/network.ts';
import { addOpenWork } from './scenarios/open-work.ts';
import { addPassRows } from './scenarios/passes.ts';
import { addQueuedWork } from './scenarios/queued-work.ts';
import { addSaleRows } from './scenarios/sales.ts';
import { addOrderRows } from './scenarios/shop.ts';
import { addSupportRows } from './scenarios/support.ts';
import { addTopUpRows } from './scenarios/top-ups.ts';
import { addWalletRows } from './scenarios/wallet.ts';
import { dumpDatabase } from './sql-dump.ts';

/** `addSupportRows` takes 15 days, so the data spans two months. */
const START_TIME = '2026-12-20T09:00:00Z';
const SETTINGS = {
  NETWORK_NAME: 'Fuel Card',
  NETWORK_COUNTRY: 'BJ',
  NETWORK_CURRENCY: 'XOF',
  NETWORK_TIME_ZONE: 'Africa/Porto-Novo',
  SESSION_SECRET: 'stored-data-session-secret-never-deploy',
  PIN_PEPPER: 'stored-data-pin-pepper-never-deploy',
  MAX_PASS_UV: '50000',
};
const SCENARIOS = [
  addNetworkRows,
  addTopUpRows,
  addSaleRows,
  addPassRows,
  addSupportRows,
  addWalletRows,
  addOrderRows,
  addFleetRows,
];

const releaseName = getRecordedReleaseName();
await using cleanup = new AsyncDisposableStack();
const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
cleanup.defer(dropDatabase);
const server = await startWithManualClock({ databaseUrl, now: START_TIME, settings: SETTINGS });
cleanup.defer(server.stop);

// Rows with equal timestamps could be listed in another order after a restore.
server.clock.tickMs = 1;
const context = await createContext(server);
for (const addRows of SCENARIOS) await addRows(context);
const openWork = await addOpenWork(context);
const queuedWork = await addQueuedWork(context);
server.clock.tickMs = 0;
const callers = await recordCallers(context);

const gaps = await findGaps(server.database);
if (gaps.length > 0) {
  throw new Error(`Add these rows in server/testing/stored-data/scenarios:\n${gaps.join('\n')}`);
}
const findings = await server.audit();
if (findings.length > 0) throw new Error(`The audit failed: ${JSON.stringify(findings)}`);

writeReleaseFile(releaseName, 'database.sql', await dumpDatabase(databaseUrl));
writeRecording(releaseName, 'server', {
  now: server.clock.now(),
  settings: SETTINGS,
  pictures: context.pictures,
  ...openWork,
  queuedWork,
  callers,
});
