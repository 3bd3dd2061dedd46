import { calculateLitres } from '@fuel-card/domain/fuel';
import { registerTerminal } from '../src/access/terminal-access.ts';
import { createStation, DIESEL_PRICE_UV, PIN } from './fixtures.ts';
import { createHttpClient, requireSuccess } from './http-client.ts';

/** A terminal that is ready to sell, at a new station unless `stationId` is given. */
export async function createTerminal(server, stationId?) {
  stationId ??= (await createStation(server)).id;
  const fields = { stationId, name: 'Pump 1', createdAt: server.clock.now() };
  const { id, credential } = await registerTerminal(server.database, fields);
  return { ...createHttpClient(server.url, credential), id, stationId };
}

export function issueToken(holder) {
  return requireSuccess(holder.post('/payment-tokens', { pin: PIN }));
}

/** Submits a sale of diesel at the station's price. */
export function submitSale(terminal, token, amountUv, options?) {
  const sale = {
    token,
    amountUv,
    litres: calculateLitres(amountUv, DIESEL_PRICE_UV),
    fuelType: 'diesel',
  };
  return terminal.post('/terminal/payment-requests', sale, options);
}

export async function openRequest(holder, terminal, amountUv) {
  const { id: tokenId, token } = await issueToken(holder);
  return { ...(await requireSuccess(submitSale(terminal, token, amountUv))), tokenId };
}

export function confirmRequest(holder, { id, amountUv }, { pin = PIN, ...options } = {}) {
  return holder.post(`/payment-requests/${id}/confirm`, { amountUv, pin }, options);
}

/** A whole sale. Returns the response to the confirmation. */
export async function payForFuel(holder, terminal, amountUv) {
  return confirmRequest(holder, await openRequest(holder, terminal, amountUv));
}
