import { fileURLToPath } from 'node:url';
import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { DEV_SETTINGS } from '@fuel-card/dev/dev-config';
import { expect, test } from '@jest/globals';
import { runScript } from '../testing/run-script.ts';

test('with no settings, the server names each missing one and exits 1', async () => {
  const { exitCode, output } = await runScript('main.ts', {});
  expect(exitCode).toBe(1);
  expect(output.match(/^\w+(?= is required)/gm)).toEqual([
    'DATABASE_URL',
    'NETWORK_NAME',
    'NETWORK_COUNTRY',
    'NETWORK_CURRENCY',
    'NETWORK_TIME_ZONE',
    'SESSION_SECRET',
    'PIN_PEPPER',
    'PROVIDERS',
  ]);
});

test('the server names each method that the provider module lacks', async () => {
  const emptyModule = fileURLToPath(new URL('ports/sms-sender.ts', import.meta.url));
  const { output } = await runScript('main.ts', { ...DEV_SETTINGS, PROVIDERS: emptyModule });
  expect(output).toContain('does not export sms.send');
  expect(output).toContain('does not export mobileMoney.getStatus');
});

test('a command reports a missing database in one line', async () => {
  const environment = { DATABASE_URL: getDatabaseUrl('fuel_card_missing') };
  const { output } = await runScript('commands/migrate.ts', environment);
  expect(output).toMatch(/^Cannot use the database at DATABASE_URL: .*fuel_card_missing.*\n$/);
});
