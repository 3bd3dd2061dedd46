import { createReadyTerminal, DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { calculateLitres } from '@fuel-card/domain/fuel';
import { createStation, DIESEL_PRICE_UV, PIN } from './fixtures.ts';
import { createHttpClient, requireSuccess } from './http-client.ts';

/** A terminal that is ready to sell, at a new station unless `stationId` is given. */
export async function createTerminal(server, stationId?) {
  stationId ??= (await createStation(server)).id;
  const terminal = await createReadyTerminal({ stationId, name: 'Pump 1' }, server);
  return { ...createHttpClient(server.url, terminal.credential), ...terminal };
}

/** For a driver from `addDriver`, the company pays. */
export function issueToken(holder) {
  return requireSuccess(holder.post('/payment-tokens', { pin: PIN, company: holder.company }));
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

export async function readRequestStatus(terminal, { id }) {
  return (await requireSuccess(terminal.get(`/terminal/payment-requests/${id}`))).status;
}

/** A whole sale that must succeed. Returns its payment request. */
export async function sellFuel(holder, terminal, amountUv) {
  const request = await openRequest(holder, terminal, amountUv);
  await requireSuccess(confirmRequest(holder, request));
  return request;
}

/** Asks for a fill of diesel. */
export async function openFill(holder, terminal) {
  const { id: tokenId, token } = await issueToken(holder);
  const fill = await requireSuccess(
    terminal.post('/terminal/fills', { token, fuelType: 'diesel' }),
  );
  return { ...fill, tokenId };
}

export function approveFill(holder, { id }, ceilingUv, { pin = PIN, ...options } = {}) {
  return holder.post(`/payment-requests/${id}/approve`, { ceilingUv, pin }, options);
}

/** A fill whose ceiling is held. */
export async function authorizeFill(holder, terminal, ceilingUv) {
  const fill = await openFill(holder, terminal);
  return { ...fill, ...(await requireSuccess(approveFill(holder, fill, ceilingUv))) };
}

export function chargeFill(terminal, { id }, amountUv, options?) {
  const poured = { amountUv, litres: calculateLitres(amountUv, DIESEL_PRICE_UV) };
  return terminal.post(`/terminal/payment-requests/${id}/charge`, poured, options);
}

/** Lowers the payment request `sale` from its `amountUv`, as the station's supervisor. */
export function correctSale(terminal, sale, toAmountUv, { key, url, ...fields } = {}) {
  const correction = {
    fromAmountUv: sale.amountUv,
    toAmountUv,
    reason: 'The pump stopped short',
    supervisorId: terminal.supervisorId,
    pin: DEMO_SUPERVISOR.pin,
    ...fields,
  };
  return terminal.post(`/terminal/sales/${sale.id}/corrections`, correction, { key, url });
}

/** The sum of the station's ledger entries. */
export async function readStationBalance(server, stationId) {
  const [{ sum }] = await server
    .database('ledgerEntries')
    .where({ accountType: 'station', accountId: stationId })
    .sum('amount');
  return Number(sum);
}
