import type pg from 'pg';

/**
 * A primary whose host is lost closes no connection. Only a keep-alive probe reveals that to a
 * client that is waiting for data, and by default Linux sends the first one after two hours.
 */
export const SOCKET_OPTIONS = {
  connectionTimeoutMillis: 5_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 2_000,
} satisfies pg.ClientConfig;
