import type { WebApps } from '@fuel-card/server/http/web-apps';
import type { Config } from '@fuel-card/server/platform/config';
import { connectDatabase } from '@fuel-card/server/platform/database/connection';
import { startServer } from '@fuel-card/server/start';
import { loadDevClock } from './dev-clock.ts';
import { getLocalUrl } from './local-url.ts';
import { createDevApp } from './routes/dev-app.ts';
import { createStandIns } from './stand-ins/create-stand-ins.ts';

const STAND_IN_POOL_SIZE = 4;

interface DevServerOptions {
  config: Config;
  webApps?: WebApps;
  /** A build of the console, to serve at `/dev/console/`. */
  consoleDirectory?: string;
  /** The URL that browsers use, when a proxy is in front of the server. */
  publicUrl?: string;
  writeSmsLog?: (line: string) => void;
}

export interface DevServer {
  url: string;
  stop: () => Promise<void>;
}

/** The real server on a prepared database, with the stand-ins, the dev clock and `/dev/*`. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { config, webApps, consoleDirectory, publicUrl, writeSmsLog } = options;
  const database = connectDatabase(config.databaseUrl, { poolSize: STAND_IN_POOL_SIZE });
  const clock = await loadDevClock(database);
  const standIns = createStandIns(database, () => publicUrl ?? url, writeSmsLog);
  const server = await startServer({
    ...standIns,
    config,
    clock,
    webApps,
    createBaseApp: (core) => createDevApp({ ...core, standIns, clock }, consoleDirectory),
  });
  const url: string = getLocalUrl(config.host, server.port);
  return {
    url,
    async stop() {
      await server.stop();
      await database.destroy();
    },
  };
}
