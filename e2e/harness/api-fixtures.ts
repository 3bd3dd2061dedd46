import { DEMO_OPERATORS } from '@fuel-card/dev/demo/operators';
import { quoteTopUpForNet } from '@fuel-card/domain/fees';
import {
  createHolder as signUpHolder,
  PIN,
  readSmsCode,
  requestTopUp,
} from '@fuel-card/server/testing/fixtures';
import { createHttpClient, requireSuccess } from '@fuel-card/server/testing/http-client';

/** A demo operator, as `GET /operators` lists it. The `prompt` one is at 2%. */
export async function getOperator(holder, flow: keyof typeof DEMO_OPERATORS = 'prompt') {
  const { items } = await requireSuccess(holder.get('/operators'));
  return items.find(({ name }) => name === DEMO_OPERATORS[flow].name);
}

export function settleTopUp(server, reference, settlement: object = { status: 'succeeded' }) {
  return requireSuccess(server.anonymous.post(`/dev/mobile-money/${reference}`, settlement));
}

/** A succeeded top-up at the 2% operator, whose net is `amountUv`: from 98 to 980,000. */
export async function creditCard(server, holder, amountUv) {
  const operator = await getOperator(holder);
  const { amount } = quoteTopUpForNet(amountUv, operator.ratePercent);
  const { id } = await requireSuccess(requestTopUp(holder, operator, amount));
  await settleTopUp(server, id);
}

/** Signs a holder up, and tops the card up to `balanceUv` without adding an operator. */
export async function createHolder(server, { balanceUv = 0, ...profile } = {}) {
  const holder = await signUpHolder(server, profile);
  if (balanceUv > 0) await creditCard(server, holder, balanceUv);
  return holder;
}

/** Signs `holder` in on another device. Returns the token of that session. */
export async function createDeviceSession(server, { phone }, deviceName: string) {
  // Clears the resend delay left by the sign-up.
  await server.database('smsCodes').where({ phone }).delete();
  await requireSuccess(server.anonymous.post('/auth/otp', { phone }));
  const code = await readSmsCode(server, phone);
  const { token } = await requireSuccess(
    server.anonymous.post('/auth/verify', { phone, code, deviceName }),
  );
  await requireSuccess(createHttpClient(server.url, token).post('/pin/verify', { pin: PIN }));
  return token;
}

/** A terminal that is ready to sell, at Cotonou Centre unless `stationId` is given. */
export async function createTerminal(server, stationId?) {
  const terminal = await requireSuccess(server.anonymous.post('/dev/terminals', { stationId }));
  return { ...createHttpClient(server.url, terminal.credential), ...terminal };
}
