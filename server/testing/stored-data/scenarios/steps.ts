import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { createHttpClient, requireSuccess } from '../../http-client.ts';
import { signInStaff } from '../../staff-fixtures.ts';
import { REASON } from '../../support-fixtures.ts';
import { listItems } from '../../wallet-fixtures.ts';

/** As many wrong PINs, passwords or pickup codes as cause a lockout. */
const LOCKOUT_ATTEMPT_COUNT = 5;

export async function repeatUntilLockout(sendWrongAttempt) {
  for (let index = 0; index < LOCKOUT_ATTEMPT_COUNT; index += 1) await sendWrongAttempt();
}

/** Also signs the staff in again, since their sessions expire. */
export async function advanceDays({ server, admin, approver }, dayCount) {
  await server.advanceClock(dayCount * DAY_SECONDS);
  for (const member of [admin, approver]) {
    const { token } = await requireSuccess(signInStaff(server, member));
    Object.assign(member, createHttpClient(server.url, token));
  }
}

export function requestApproval({ admin }, kind, details) {
  const body = { ...REASON, details, reference: randomUUID() };
  return requireSuccess(admin.post(`/staff/approvals/${kind}`, body));
}

export async function completeApproval(context, kind, details) {
  const { id } = await requestApproval(context, kind, details);
  await requireSuccess(context.approver.post(`/staff/approvals/${kind}/${id}/approve`));
}

/** Settles the open review item about `reference`, or dismisses it. */
export async function closeReviewItem(context, reference, resolution) {
  const { admin } = context;
  const [{ id }] = await listItems(admin, `/staff/review-items?isOpen=true&q=${reference}`);
  if (resolution === 'dismissed') {
    await requireSuccess(admin.post(`/staff/review-items/${id}/dismiss`, REASON));
  } else {
    await completeApproval(context, 'review', { reviewItemId: id, resolution });
  }
}

export async function createPairingCode(admin, stationId, terminalName) {
  const path = `/staff/stations/${stationId}/pairing-codes`;
  return (await requireSuccess(admin.post(path, { terminalName }))).code;
}

export async function pairTerminal({ server, admin }, stationId, terminalName) {
  const code = await createPairingCode(admin, stationId, terminalName);
  const { credential } = await requireSuccess(server.anonymous.post('/terminal/pair', { code }));
  return { ...createHttpClient(server.url, credential), stationId };
}

export function addStation(admin, fields) {
  const defaults = {
    city: 'Cotonou',
    lat: 6.352,
    lng: 2.418,
    openingHours: 'Mo-Sa 06:00-22:00',
    petrolPriceUv: 700,
    dieselPriceUv: 750,
    active: true,
  };
  return requireSuccess(admin.post('/staff/stations', { ...defaults, ...fields }));
}

export function addOperator(admin, fields) {
  const defaults = {
    logoUrl: null,
    ratePercent: '1.5',
    minAmount: 100,
    maxAmount: 1_000_000,
    active: true,
  };
  return requireSuccess(admin.post('/staff/operators', { ...defaults, ...fields }));
}

export function addShopItem(admin, fields) {
  const defaults = { priceUv: 2_000, imageUrl: null, active: true, stock: 20 };
  return requireSuccess(admin.post('/staff/shop-items', { ...defaults, ...fields }));
}
