import { fileURLToPath } from 'node:url';
import { createExpoPushSender } from './notices/expo-push-sender.ts';
import { runCommand } from './platform/command.ts';
import { ConfigError, readConfig, type Config } from './platform/config.ts';
import { systemClock } from './ports/clock.ts';
import { loadProviders, type Providers } from './ports/load-providers.ts';
import { startServer } from './start.ts';

const WEB_APPS = {
  '/terminal': fileURLToPath(new URL('../../terminal/dist', import.meta.url)),
  '/back-office': fileURLToPath(new URL('../../back-office/dist', import.meta.url)),
};

/** Reports the problems of the settings and of the providers together. */
async function readDeployment(): Promise<Providers & { config: Config }> {
  const results = await Promise.allSettled([
    Promise.try(readConfig, process.env),
    loadProviders(process.env),
  ]);
  const [config, providers] = results;
  if (config.status === 'fulfilled' && providers.status === 'fulfilled') {
    const { sms, mobileMoney } = providers.value;
    return { config: config.value, sms, mobileMoney };
  }
  const failures = results.filter((result) => result.status === 'rejected');
  throw new ConfigError(failures.map(({ reason }) => (reason as Error).message));
}

await runCommand(async () => {
  const server = await startServer({
    ...(await readDeployment()),
    push: createExpoPushSender(process.env.EXPO_ACCESS_TOKEN),
    clock: systemClock,
    webApps: WEB_APPS,
  });
  server.services.logger.info({ port: server.port }, 'listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
});
