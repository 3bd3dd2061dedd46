import { isIPv6 } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** The URL at which this machine reaches a server that listens on `host` and `port`. */
export function getLocalUrl(host: string, port: number): string {
  if (WILDCARD_HOSTS.includes(host)) return `http://${LOOPBACK_ADDRESS}:${port}`;
  return isIPv6(host) ? `http://[${host}]:${port}` : `http://${host}:${port}`;
}
