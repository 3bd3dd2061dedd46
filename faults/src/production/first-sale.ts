import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@fuel-card/client/api-client';
import type { HolderApi, TerminalApi } from '@fuel-card/server/contract';
import type { ProviderMocks } from './provider-mocks.ts';
import type { Release } from './release.ts';

const PIN = '2580';
const PHONE = '+2290197000001';

export const INSERT_NETWORK_SQL = `
  insert into stations (name, city, lat, lng, fuels)
    values ('Marina', 'Cotonou', 6.35, 2.41, '[{"fuelType": "diesel", "priceUv": 750}]');
  insert into mobile_money_operators (name, code, rate_percent, min_amount, max_amount)
    values ('Kora Money', 'KORA_BEN', 2, 100, 1000000)`;

function createClient<Api>({ url }: Release, token?: string): ApiClient<Api> {
  return createApiClient<Api>({ baseUrl: url, getToken: () => token });
}

function extractMatch(text: string, pattern: RegExp): string {
  const match = pattern.exec(text)?.[1];
  assert.ok(match, `Expected ${String(pattern)} in: ${text}`);
  return match;
}

/** Pairs a terminal and opens its shift, with the operator's own commands. */
export async function openTerminal(release: Release): Promise<ApiClient<TerminalApi>> {
  const pairingOutput = await release.runScript('terminal:pair', 'Marina', 'Pump 1');
  const { credential } = await createClient<TerminalApi>(release).request('POST /terminal/pair', {
    body: { code: extractMatch(pairingOutput, /Marina: (.+)/) },
  });
  const terminal = createClient<TerminalApi>(release, credential);

  const supervisorOutput = await release.runScript('supervisor:create', 'Marina', 'Mariam Sanni');
  const temporaryPin = extractMatch(supervisorOutput, /Marina: (\d+)/);
  const [supervisor] = (await terminal.request('GET /terminal/attendants')).items;
  assert.ok(supervisor);
  await terminal.request('POST /terminal/sign-in', {
    body: { attendantId: supervisor.id, pin: temporaryPin, newPin: '7391' },
  });
  await terminal.request('POST /terminal/shifts');
  return terminal;
}

/** It registers no push token, so the server never calls Expo. */
export async function signUpHolder(
  release: Release,
  { smsTexts }: ProviderMocks,
): Promise<ApiClient<HolderApi>> {
  const anonymous = createClient<HolderApi>(release);
  await anonymous.request('POST /auth/otp', { body: { phone: PHONE } });
  const code = extractMatch(smsTexts.join(), /(\d{6})/);
  const { token } = await anonymous.request('POST /auth/verify', { body: { phone: PHONE, code } });
  const holder = createClient<HolderApi>(release, token);
  await holder.request('POST /profile', {
    body: {
      fullName: 'Awa Dossou',
      accountType: 'individual',
      city: 'Cotonou',
      language: 'fr',
      timeZone: 'Africa/Porto-Novo',
    },
  });
  await holder.request('POST /pin', { body: { pin: PIN } });
  return holder;
}

/** Returns the top-up's reference. */
export async function requestTopUp(
  holder: ApiClient<HolderApi>,
  quote: { amount: number; feeUv: number },
): Promise<string> {
  const [operator] = (await holder.request('GET /operators')).items;
  assert.ok(operator);
  const { id } = await holder.request('POST /top-ups', {
    idempotencyKey: randomUUID(),
    body: { ...quote, operatorId: operator.id, phone: PHONE },
  });
  return id;
}

export async function buyDiesel(
  holder: ApiClient<HolderApi>,
  terminal: ApiClient<TerminalApi>,
  { amountUv, litres }: { amountUv: number; litres: string },
): Promise<void> {
  const { token } = await holder.request('POST /payment-tokens', { body: { pin: PIN } });
  const { id } = await terminal.request('POST /terminal/payment-requests', {
    idempotencyKey: randomUUID(),
    body: { token, amountUv, litres, fuelType: 'diesel' },
  });
  await holder.request('POST /payment-requests/:id/confirm', {
    idempotencyKey: randomUUID(),
    params: { id },
    body: { amountUv, pin: PIN },
  });
}
