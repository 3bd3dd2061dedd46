import { pathToFileURL } from 'node:url';
import { ConfigError, type Environment } from '../platform/config.ts';
import type { MobileMoneyGateway } from './mobile-money-gateway.ts';
import type { SmsSender } from './sms-sender.ts';

/** What the network's own module exports. */
export interface Providers {
  sms: SmsSender;
  mobileMoney: MobileMoneyGateway;
}

const REQUIRED_METHODS = {
  sms: ['send'],
  mobileMoney: ['capabilities', 'collect', 'getStatus', 'parseWebhook'],
} satisfies { [Name in keyof Providers]: (keyof Providers[Name])[] };

type UncheckedModule = Record<string, Record<string, unknown> | undefined>;

/** Imports the module that `PROVIDERS` names. Throws a `ConfigError` that lists what it lacks. */
export async function loadProviders({ PROVIDERS: path }: Environment): Promise<Providers> {
  if (!path) {
    throw new ConfigError([
      'PROVIDERS is required: the path of a module that exports sms (an SmsSender) and mobileMoney (a MobileMoneyGateway)',
    ]);
  }
  const providers: unknown = await import(pathToFileURL(path).href).catch((error: unknown) => {
    throw new ConfigError([`PROVIDERS module ${path} failed to load: ${String(error)}`]);
  });
  const problems = Object.entries(REQUIRED_METHODS).flatMap(([name, methods]) =>
    methods
      .filter((method) => typeof (providers as UncheckedModule)[name]?.[method] !== 'function')
      .map((method) => `PROVIDERS module ${path} does not export ${name}.${method}`),
  );
  if (problems.length > 0) throw new ConfigError(problems);
  return providers as Providers;
}
