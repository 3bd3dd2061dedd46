import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { ConfigError } from '@fuel-card/server/platform/config';

interface ListenAddress {
  host: string;
  port: number;
}

/** Binds and releases the port, and returns its number. Port 0 selects any free one. */
export async function requireFreePort(
  { host, port }: ListenAddress,
  settingName = 'PORT',
): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code = 'unknown error' } = error as NodeJS.ErrnoException;
    throw new ConfigError([
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that listens on it, or set ${settingName} to a free port.`
        : `Cannot listen on ${host}:${port} (${code}): change HOST or ${settingName}.`,
    ]);
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
