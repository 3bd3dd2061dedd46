import { createDevConfig } from '@fuel-card/dev/dev-config';
import { createMobileMoneyStandIn } from '@fuel-card/dev/stand-ins/mobile-money';
import { createPushStandIn } from '@fuel-card/dev/stand-ins/push';
import { createSmsStandIn } from '@fuel-card/dev/stand-ins/sms';
import { connectDatabase } from '../src/platform/database/connection.ts';
import { createLogger } from '../src/platform/logger.ts';
import { startServer } from '../src/start.ts';

// The production cost would add a fifth of a second to every sign-up.
const TEST_SCRYPT_COST = 4;

/** The real server on a free loopback port. Only the outside services are stand-ins. */
export async function startWithStandIns({ databaseUrl, clock, settings = {} }) {
  const database = connectDatabase(databaseUrl, { poolSize: 4 });
  const config = {
    ...createDevConfig({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      PORT: '0',
      ...settings,
    }),
    scryptCost: TEST_SCRYPT_COST,
  };
  const logLines = [];
  const standIns = {
    sms: createSmsStandIn(database),
    push: createPushStandIn(database),
    mobileMoney: createMobileMoneyStandIn(database, () => url),
  };
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const server = await startServer({ ...standIns, config, clock, logger });
  const url = `http://127.0.0.1:${server.port}`;
  async function stop() {
    await server.stop();
    await database.destroy();
  }
  return { ...server, ...standIns, url, config, database, logLines, stop };
}
