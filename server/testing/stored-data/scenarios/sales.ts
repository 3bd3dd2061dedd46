import { HOUR_SECONDS } from '@fuel-card/domain/time';
import {
  authorizeFill,
  chargeFill,
  correctSale,
  issueToken,
  openRequest,
  sellFuel,
} from '../../fuel-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { voidClaim } from '../../pass-fixtures.ts';
import { convertPoints } from '../../wallet-fixtures.ts';
import { closeReviewItem, completeApproval } from './steps.ts';

/** The sale's points are converted first, so the correction deducts their value. */
async function correctConvertedSale({ holder, terminal }) {
  const sale = await sellFuel(holder, terminal, 15_000);
  await requireSuccess(convertPoints(holder, 150, 750));
  await requireSuccess(correctSale(terminal, sale, 12_000));
}

async function addUnpaidRequests({ server, holder, terminal }) {
  const declinedRequest = await openRequest(holder, terminal, 3_000);
  await requireSuccess(holder.post(`/payment-requests/${declinedRequest.id}/decline`));
  const cancelledRequest = await openRequest(holder, terminal, 3_000);
  await requireSuccess(terminal.post(`/terminal/payment-requests/${cancelledRequest.id}/cancel`));
  await requireSuccess(voidClaim(terminal, await authorizeFill(holder, terminal, 9_000)));
  await openRequest(holder, terminal, 3_000);
  await server.advanceClock(HOUR_SECONDS);
}

/** The second token replaces the first, then expires. */
async function addUnusedTokens({ server, holder }) {
  await issueToken(holder);
  await issueToken(holder);
  await server.advanceClock(HOUR_SECONDS);
}

async function chargeLapsedFill({ server, holder, terminal }) {
  const fill = await authorizeFill(holder, terminal, 9_000);
  await server.advanceClock(HOUR_SECONDS);
  return requireSuccess(chargeFill(terminal, fill, 6_000));
}

async function changeShift({ terminal }) {
  const { shiftId } = await requireSuccess(terminal.get('/terminal/station'));
  await requireSuccess(terminal.post(`/terminal/shifts/${shiftId}/close`));
  await requireSuccess(terminal.post('/terminal/shifts'));
}

export async function addSaleRows(context) {
  const { holder, terminal } = context;
  await correctConvertedSale(context);
  await requireSuccess(chargeFill(terminal, await authorizeFill(holder, terminal, 20_000), 10_300));
  await addUnpaidRequests(context);
  await addUnusedTokens(context);
  for (const resolution of ['card', 'network', 'dismissed']) {
    await closeReviewItem(context, (await chargeLapsedFill(context)).id, resolution);
  }
  await chargeLapsedFill(context);
  await changeShift(context);
  await completeApproval(context, 'payout', { stationId: terminal.stationId, amountUv: 10_000 });
}
