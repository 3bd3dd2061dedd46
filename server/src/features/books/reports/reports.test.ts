import { addMonths } from '@fuel-card/domain/month';
import { getMonthPeriod } from '@fuel-card/domain/period';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { useBooks } from '../../../../testing/books-fixtures.ts';
import { createStation } from '../../../../testing/fixtures.ts';
import { correctSale, createTerminal, sellFuel } from '../../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
const books = useBooks(server, { hasOwnMonth: true });
let terminal;

beforeEach(async () => {
  const station = await createStation(server, { name: '=1+1', city: '<b>' });
  terminal = await createTerminal(server, station.id);
  await books.creditTopUp(50_000);
});

function readReport(path, query) {
  return requireSuccess(books.requester.get(`/staff/${path}?${new URLSearchParams(query)}`));
}

async function readDue(period = getMonthPeriod(books.month)) {
  const { items } = await readReport('station-dues', period);
  return items.find(({ id }) => id === terminal.stationId);
}

async function readCsvLines(path, query) {
  const { base64 } = await readReport(`${path}/export`, { ...query, language: 'en' });
  return Buffer.from(base64, 'base64').toString().trim().split('\r\n');
}

function createPayout(amountUv) {
  return { stationId: terminal.stationId, amountUv };
}

describe('station dues', () => {
  test('a period starts from what was owed before it, and ignores what follows', async () => {
    await sellFuel(books.holder, terminal, 1_500);
    await books.advanceDays(1);
    await requireSuccess(
      correctSale(terminal, await sellFuel(books.holder, terminal, 9_000), 6_000),
    );
    await books.moveMoney('payout', createPayout(1_000));
    await books.advanceDays(1);
    await sellFuel(books.holder, terminal, 750);

    const secondDay = `${books.month}-11`;
    expect(await readDue({ firstDay: secondDay, lastDay: secondDay })).toMatchObject({
      openingUv: 1_500,
      salesUv: 9_000,
      refundsUv: 3_000,
      payoutsUv: 1_000,
      closingUv: 6_500,
      payableUv: 6_500,
    });
  });

  test('a payout after the period leaves nothing to pay for it', async () => {
    await sellFuel(books.holder, terminal, 3_000);
    await books.advanceDays(25);
    await sellFuel(books.holder, terminal, 6_000);
    await books.moveMoney('payout', createPayout(3_000));
    expect(await readDue()).toMatchObject({ closingUv: 3_000, payableUv: 0 });
  });

  test('a payout is refused at approval if a correction has lowered what is owed', async () => {
    const sale = await sellFuel(books.holder, terminal, 3_000);
    const approval = await requireSuccess(books.requestApproval('payout', createPayout(3_000)));
    await requireSuccess(correctSale(terminal, sale, 1_500));
    const { body } = await books.grantApproval('payout', approval);
    expect(body).toMatchObject({ reason: 'more_than_owed', figures: { owedUv: 1_500 } });
  });

  test("a station's name stays text in the CSV", async () => {
    await sellFuel(books.holder, terminal, 3_750);
    expect(await readCsvLines('station-dues', getMonthPeriod(books.month))).toContain(
      `"'=1+1",<b>,0,3750,0,0,3750,3750`,
    );
  });
});

describe('trial balance', () => {
  async function readMovements(month) {
    const { rows } = await readReport('trial-balance', { month });
    return rows
      .filter(({ debitUv, creditUv }) => debitUv + creditUv > 0)
      .map(({ accountType, debitUv, creditUv }) => [accountType, debitUv, creditUv]);
  }

  test('each account shows its debits and credits', async () => {
    await sellFuel(books.holder, terminal, 3_000);
    expect(await readMovements(books.month)).toEqual([
      ['operator', 50_000, 0],
      ['card', 3_000, 49_000],
      ['station', 0, 3_000],
      ['fees', 0, 1_000],
    ]);
  });

  test("a sale at 23:30 UTC on a month's last day is in the next month in Porto-Novo", async () => {
    await books.advanceClockTo(`${getMonthPeriod(books.month).lastDay}T23:30:00Z`);
    await sellFuel(books.holder, terminal, 3_000);
    expect(await readMovements(addMonths(books.month, 1))).toContainEqual(['station', 0, 3_000]);
  });

  test('the exported debits and credits are equal', async () => {
    const lines = await readCsvLines('trial-balance', { month: books.month });
    expect(lines.at(-1)).toMatch(/^Total,(\d+),\1,([1-9]\d*),\2,(\d+),\3$/);
  });

  test('an operator is unreconciled until a statement covers each day that it collected', async () => {
    const { month } = books;
    await books.importStatement([['A', 0]], { firstDay: `${month}-01`, lastDay: `${month}-09` });
    expect(await readReport('trial-balance', { month })).toMatchObject({
      unreconciledOperatorNames: ['Kora Money'],
    });
  });
});
