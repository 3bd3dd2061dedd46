import { PgBoss } from 'pg-boss';
import { SOCKET_OPTIONS } from './database/socket-options.ts';
import type { Logger } from './logger.ts';

export type Jobs = PgBoss;

const POOL_SIZE = 2;

export async function installJobSchema(databaseUrl: string): Promise<void> {
  const jobs = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await jobs.start();
  await jobs.stop({ graceful: false });
}

export async function startJobs(databaseUrl: string, logger: Logger): Promise<Jobs> {
  const jobs = new PgBoss({
    ...SOCKET_OPTIONS,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    migrate: false,
  });
  jobs.on('error', (error) => logger.error({ error }, 'job queue failed'));
  return jobs.start();
}
