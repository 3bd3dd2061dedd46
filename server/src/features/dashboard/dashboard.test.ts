import { MINUTE_SECONDS } from '@fuel-card/domain/time';
import { expect, test } from '@jest/globals';
import { useBooks } from '../../../testing/books-fixtures.ts';
import { completeTopUp, PIN, setPointsRule } from '../../../testing/fixtures.ts';
import { correctSale, createTerminal, sellFuel } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { dailyFuelSalesSummary } from './sales-summaries.ts';

const server = useTestServer();
const books = useBooks(server, { hasOwnMonth: true });

function readDashboard() {
  return requireSuccess(books.requester.get('/staff/dashboard'));
}

/** Sells 20 L for 15,000 UV, and converts the sale's points before lowering it to `toAmountUv`. */
async function correctSaleAfterConversion(toAmountUv) {
  await setPointsRule(server);
  await books.creditTopUp(50_000);
  const terminal = await createTerminal(server);
  const sale = await sellFuel(books.holder, terminal, 15_000);
  await requireSuccess(
    books.holder.post('/points/conversions', { points: 150, amountUv: 750, pin: PIN }),
  );
  await requireSuccess(correctSale(terminal, sale, toAmountUv));
}

test('sales by day, fuel and station are net of corrections', async () => {
  await books.creditTopUp(50_000);
  const terminal = await createTerminal(server);
  await requireSuccess(correctSale(terminal, await sellFuel(books.holder, terminal, 9_000), 6_000));
  await books.advanceDays(1);
  await sellFuel(books.holder, terminal, 1_875);

  expect(await readDashboard()).toMatchObject({
    dailySales: [
      { day: `${books.month}-10`, amountUv: 6_000, litres: '8', saleCount: 1 },
      { day: `${books.month}-11`, amountUv: 1_875, litres: '2.5', saleCount: 1 },
    ],
    fuelSales: [{ fuelType: 'diesel', amountUv: 7_875, litres: '10.5', saleCount: 2 }],
    topStations: [{ id: terminal.stationId, amountUv: 7_875 }],
  });
});

test.each([
  ['part', 6_000, '8'],
  ['all', 14_996, '19.99'],
])(
  'a correction lowers the litres once when converted points take %s of its refund',
  async (_, amountUv, litres) => {
    await correctSaleAfterConversion(amountUv);

    expect((await readDashboard()).dailySales).toMatchObject([{ amountUv, litres, saleCount: 1 }]);
  },
);

test("the litres are the same if a correction's entries are summed in separate runs", async () => {
  const [{ max: lastEarlierId }] = await server.database('ledgerEntries').max('id');
  await correctSaleAfterConversion(6_000);
  const { rows } = await server.database.raw(
    `select sum(litres) as litres from ledger_entries entry, lateral (
       with entries as (select entry.*, current_date as day) ${dailyFuelSalesSummary.sql}
     ) sums where entry.id > ?`,
    [lastEarlierId ?? 0],
  );

  expect(rows).toEqual([{ litres: '8' }]);
});

test("a late success counts in an operator's rate, but not in its delay", async () => {
  const [prompt, late, failed] = [
    await books.startTopUp(),
    await books.startTopUp(),
    await books.startTopUp(),
  ];
  await server.advanceClock(20);
  await completeTopUp(server, prompt);
  await completeTopUp(server, failed, { status: 'failed' });
  await server.advanceClock(12 * MINUTE_SECONDS);
  await completeTopUp(server, late);

  expect((await readDashboard()).operators).toMatchObject([
    { finishedCount: 3, succeededCount: 2, lateCount: 1, meanDelaySeconds: 20 },
  ]);
});

test('the money owed to holders is the sum of their balances', async () => {
  await books.creditTopUp();
  const [{ sum }] = await server.database('cards').sum('balanceUv');
  expect((await readDashboard()).owed.holdersUv).toBe(Number(sum));
});

test('what awaits staff is counted', async () => {
  await completeTopUp(server, await books.startTopUp(), { status: 'succeeded', amount: 1 });
  await books.requestApproval('adjustment', {
    cardId: books.holder.cardId,
    direction: 'credit',
    amountUv: 1,
  });
  expect((await readDashboard()).queues).toEqual({
    reviewItemCount: 1,
    approvalCount: 1,
    refundCount: 0,
  });
});
