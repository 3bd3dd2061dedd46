import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, readHome } from '../../testing/fixtures.ts';
import { chargeFill, correctSale, createTerminal } from '../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../testing/http-client.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { placeHold } from '../card/holds.ts';
import { createTransaction } from '../card/transactions.ts';
import { acceptOperation, defineOperation } from '../operations/operation.ts';
import { lockRow, readRow } from '../operations/row-requests.ts';
import { insertRow } from '../platform/database/row-writes.ts';
import { cardsTable } from '../tables/cards.ts';
import { paymentRequestsTable } from '../tables/payment-requests.ts';
import { stationsTable } from '../tables/stations.ts';
import { terminalsTable } from '../tables/terminals.ts';
import { createAuthorization } from './held-sale.ts';
import { startSale } from './start-sale.ts';

const server = useTestServer();
let holder;
let terminal;
let hold;

function placeEarlierHold() {
  return server.services.runner.run(
    defineOperation({
      name: 'place-hold',
      rows: { card: lockRow(cardsTable, holder.cardId) },
      decide({ card }, now) {
        const debit = createTransaction(card, { type: 'fuel', amountUv: -hold.amountUv }, now);
        return acceptOperation(undefined, placeHold(hold.id, debit));
      },
    }),
  );
}

function claimHold() {
  return server.services.runner.run(
    defineOperation({
      name: 'claim-hold',
      rows: {
        card: lockRow(cardsTable, holder.cardId),
        terminal: readRow(terminalsTable, terminal.id),
        station: readRow(stationsTable, terminal.stationId),
      },
      decide(rows, now) {
        const request = {
          ...startSale(rows, 'diesel', now).result,
          ...createAuthorization(hold, now),
          kind: 'pass',
          tokenId: null,
          holderCardId: rows.card.id,
          payingCardId: rows.card.id,
        };
        return acceptOperation(request, [insertRow(paymentRequestsTable, request)]);
      },
    }),
  );
}

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 8_000 });
  terminal = await createTerminal(server);
  hold = { id: randomUUID(), amountUv: 5_000 };
  await placeEarlierHold();
});

describe('a sale against a hold made earlier', () => {
  test('charges what was poured, and releases the rest', async () => {
    await chargeFill(terminal, await claimHold(), 3_750);
    expect(await readHome(holder)).toMatchObject({ balanceUv: 4_250, availableUv: 4_250 });
  });

  test('can claim the hold again after a void', async () => {
    const { id } = await claimHold();
    await terminal.post(`/terminal/payment-requests/${id}/void`);
    expect((await chargeFill(terminal, await claimHold(), 3_750)).body.status).toBe('paid');
  });

  test('is corrected and counted in its shift like any other', async () => {
    const sale = await requireSuccess(chargeFill(terminal, await claimHold(), 3_750));
    await correctSale(terminal, sale, 3_000);
    const { body } = await terminal.get(`/terminal/shifts/${terminal.shiftId}`);
    expect(body.total).toEqual({ saleCount: 1, litres: '4', amountUv: 3_000 });
  });
});
