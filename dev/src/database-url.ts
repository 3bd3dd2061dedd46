import { userInfo } from 'node:os';
import { ConfigError } from '@fuel-card/server/platform/config';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/fuel_card';

/** `DATABASE_URL` or the local default. `databaseName` selects another database on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new ConfigError([`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`]);
  // pg takes its default role from $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}
