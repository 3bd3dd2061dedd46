import { randomInt } from 'node:crypto';
import { quoteTopUp } from '@fuel-card/domain/fees';
import { createHttpClient, requireSuccess } from './http-client.ts';

export const PIN = '2580';
export const WRONG_PIN = '9713';
export const DIESEL_PRICE_UV = 750;

let lastSubscriberNumber = randomInt(100_000, 800_000);

export function createPhone() {
  lastSubscriberNumber += 1;
  return `+2290197${lastSubscriberNumber}`;
}

export async function readSmsCode(server, phone) {
  const [message] = await server.sms.listMessages(phone);
  return message.text.match(/\d{6}/)[0];
}

/** A session that has proved only its phone number. */
export async function createSmsSession(server, phone = createPhone()) {
  // Clears the resend delay, so that a second device needs no change of the clock.
  await server.database('smsCodes').where({ phone }).delete();
  await requireSuccess(server.anonymous.post('/auth/otp', { phone }));
  const code = await readSmsCode(server, phone);
  const { token, next } = await requireSuccess(
    server.anonymous.post('/auth/verify', { phone, code }),
  );
  return { ...createHttpClient(server.url, token), phone, next };
}

export const PROFILE = {
  fullName: 'Awa Dossou',
  accountType: 'individual',
  city: 'Cotonou',
  language: 'en',
  timeZone: 'Africa/Porto-Novo',
};

export function readHome(holder) {
  return requireSuccess(holder.get('/home'));
}

/** Signs a holder up through the API, and tops the card up to `balanceUv`. */
export async function createHolder(
  server,
  { phone = createPhone(), balanceUv = 0, ...profile } = {},
) {
  const session = await createSmsSession(server, phone);
  await requireSuccess(session.post('/profile', { ...PROFILE, ...profile }));
  await requireSuccess(session.post('/pin', { pin: PIN }));
  const holder = { ...session, cardId: (await readHome(session)).profile.cardId };
  if (balanceUv > 0) await creditCard(server, holder, balanceUv);
  return holder;
}

export async function createOperator(server, fields = {}) {
  const defaults = { name: 'Kora Money', ratePercent: '2', minAmount: 100, maxAmount: 1_000_000 };
  const [operator] = await server
    .database('mobileMoneyOperators')
    .insert({ ...defaults, ...fields }, '*');
  return operator;
}

export function requestTopUp(holder, operator, amount, options?) {
  const { feeUv } = quoteTopUp(amount, operator.ratePercent);
  return holder.post(
    '/top-ups',
    { operatorId: operator.id, amount, feeUv, phone: holder.phone },
    options,
  );
}

/** Settles a collection at the gateway, sends its callback, and returns the HTTP status. */
export async function completeTopUp(server, reference, outcome = { status: 'succeeded' }) {
  return server.mobileMoney.sendCallback(
    await server.mobileMoney.settleCollection(reference, outcome),
  );
}

/** A succeeded top-up with no fee. */
export async function creditCard(server, holder, amountUv) {
  server.freeOperator ??= createOperator(server, {
    name: 'No Fee',
    ratePercent: '0',
    minAmount: 1,
    maxAmount: 1e9,
  });
  const { id } = await requireSuccess(requestTopUp(holder, await server.freeOperator, amountUv));
  await completeTopUp(server, id);
}

export async function createStation(server, { fuels = undefined, ...fields } = {}) {
  const defaultFuels = [
    { fuelType: 'petrol', priceUv: 700 },
    { fuelType: 'diesel', priceUv: DIESEL_PRICE_UV },
  ];
  const defaults = {
    name: 'Cotonou Marina',
    city: 'Cotonou',
    lat: 6.35,
    lng: 2.41,
    openingHours: '24/7',
  };
  const [station] = await server
    .database('stations')
    .insert({ ...defaults, ...fields, fuels: JSON.stringify(fuels ?? defaultFuels) }, '*');
  return station;
}

export function setPointsRule(server, rule = {}) {
  const defaults = { pointsPerUvSpent: '0.01', uvPerPoint: '5', minConvert: 100 };
  return server.database('pointsRule').update({ ...defaults, ...rule });
}

/** The card's notices in English, newest first. */
export async function listNotices(server, holder) {
  const notices = await server
    .database('notices')
    .where({ cardId: holder.cardId })
    .orderBy('sequence', 'desc');
  return notices.map(({ texts }) => texts.en);
}
