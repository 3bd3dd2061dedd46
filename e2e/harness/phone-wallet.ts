import { randomUUID } from 'node:crypto';
import { readHome } from '@fuel-card/server/testing/fixtures';
import type { Phone } from './phone.ts';

/** From Home, fills in a transfer and continues to its review. */
export async function enterTransfer(
  phone: Phone,
  phoneNumber: string,
  amountText: string,
  note = '',
) {
  await phone.pressButton('Transfer');
  await phone.getField('Recipient’s number').fill(phoneNumber);
  await phone.getField('Amount to send').fill(amountText);
  await phone.getField('Note').fill(note);
  await phone.pressButton('Continue');
}

/** Opens `path` as a tapped push does, which is faster than restarting the app there. */
export function openLink(phone: Phone, path: string) {
  return phone.tapPush({ link: path });
}

/** The next request to `path` reaches the server, and its reply is lost. */
export function dropNextReply(phone: Phone, path: string) {
  return phone.page.route(
    (url) => url.pathname === path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Sales of 1 to `count` UV, the largest last. They are failed ones, which need no ledger entries. */
export async function insertFailedSales(server, holder, count: number) {
  const { month } = await readHome(holder);
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    cardId: holder.cardId,
    type: 'fuel',
    status: 'failed',
    failureReason: 'insufficient_balance',
    counterpartyName: 'Cotonou Centre',
    amountUv: -(index + 1),
    feeUv: 0,
    month,
    spendUv: 0,
    spendMonth: month,
    isOverBudget: false,
    pointsEarned: 0,
    reversedUv: 0,
    createdAt: server.clock.now(),
  }));
  await server.database.batchInsert('transactions', rows);
}
