import type { WakeListener } from './notices/wake-channel.ts';
import type { Runner } from './operations/runner.ts';
import type { Config } from './platform/config.ts';
import type { Database } from './platform/database/connection.ts';
import type { RowLoader } from './platform/database/row-loader.ts';
import type { Jobs } from './platform/jobs.ts';
import type { Logger } from './platform/logger.ts';
import type { Metrics } from './platform/metrics.ts';
import type { RateLimits } from './platform/rate-limits.ts';
import type { SessionTokens } from './platform/session-tokens.ts';
import type { Clock } from './ports/clock.ts';
import type { MobileMoneyGateway } from './ports/mobile-money-gateway.ts';
import type { SmsSender } from './ports/sms-sender.ts';

/** What a route or a due task can use. `startServer` creates it once. */
export interface Services {
  config: Config;
  logger: Logger;
  metrics: Metrics;
  clock: Clock;
  database: Database;
  loader: RowLoader;
  runner: Runner;
  jobs: Jobs;
  wakeListener: WakeListener;
  sessionTokens: SessionTokens;
  rateLimits: RateLimits;
  sms: SmsSender;
  mobileMoney: MobileMoneyGateway;
}
