import { HOUR_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import Papa from 'papaparse';
import {
  completeTopUp,
  createHolder,
  createOperator,
  readHome,
  requestTopUp,
  setPointsRule,
} from '../../../testing/fixtures.ts';
import {
  correctSale,
  createTerminal,
  payForFuel,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { listAllItems, listItems, sendTransfer } from '../../../testing/wallet-fixtures.ts';
import { readStatement } from './read-statement.ts';

const server = useTestServer({ now: '2027-01-31T23:30:00Z' });
let terminal;
let recipient;

beforeAll(async () => {
  await setPointsRule(server);
  terminal = await createTerminal(server);
  recipient = await createHolder(server);
});

async function readCsvStatement(holder, month) {
  const { base64 } = await requireSuccess(holder.get(`/statement?month=${month}&format=csv`));
  const text = Buffer.from(base64, 'base64').toString();
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function readStatementBalances(holder, month) {
  const records = await readCsvStatement(holder, month);
  return records.map((record) => [record.Transaction, Number(record['Balance (UV)'])]);
}

describe('a card with a top-up, a sale, a transfer and a failed transfer', () => {
  let holder;
  let sale;

  beforeAll(async () => {
    holder = await createHolder(server, { balanceUv: 5_000 });
    sale = await requireSuccess(payForFuel(holder, terminal, 1_875));
    await sendTransfer(holder, recipient, 500, { note: '=1+1' });
    await sendTransfer(holder, recipient, 9_000);
  });

  test.each([
    ['type=&month=&cursor=', [-9_000, -500, -1_875, 5_000]],
    ['type=fuel', [-1_875]],
    ['category=transfers', [-9_000, -500]],
    ['type=topup&month=2027-02', [5_000]],
    ['month=2027-01', []],
  ])('lists for "%s" the amounts %j', async (query, expected) => {
    const transactions = await listItems(holder, `/transactions?${query}`);
    expect(transactions.map(({ amountUv }) => amountUv)).toEqual(expected);
  });

  test.each([
    '/transactions?type=gift',
    '/transactions?month=2027-13',
    '/transactions?cursor=x',
    '/consumption?monthCount=25',
    '/statement?month=2027-03&format=csv',
  ])('refuses %s as invalid', async (path) => {
    expect((await holder.get(path)).body.code).toBe('invalid_request');
  });

  test('has a detail equal to the receipt', async () => {
    expect((await holder.get(`/transactions/${sale.id}`)).body).toEqual(sale);
  });

  test('lists an entry equal to the receipt', async () => {
    expect(await listItems(holder, '/transactions?type=fuel')).toEqual([sale]);
  });

  test('hides its transactions from another holder', async () => {
    expect((await recipient.get(`/transactions/${sale.id}`)).body.code).toBe('not_found');
  });

  test('has a statement of what moved money, from opening to closing balance', async () => {
    expect(await readStatementBalances(holder, '2027-02')).toEqual([
      ['Opening balance', 0],
      ['Top-up', 5_000],
      ['Fuel', 3_125],
      ['Transfer sent', 2_625],
      ['Closing balance', 2_625],
    ]);
  });

  test('has a statement in which a note stays text', async () => {
    expect((await readCsvStatement(holder, '2027-02'))[3].Note).toBe("'=1+1");
  });

  test('gets a refusal instead of a truncated statement', async () => {
    const request = { cardId: holder.cardId, month: '2027-02', maxLineCount: 2 };
    await expect(readStatement(request, server.services)).rejects.toThrow('statement_lines');
  });

  test('has a statement in PDF', async () => {
    const { body } = await holder.get('/statement?month=2027-02&format=pdf');
    expect(body).toMatchObject({
      fileName: 'statement-2027-02.pdf',
      contentType: 'application/pdf',
    });
    expect(Buffer.from(body.base64, 'base64').toString('latin1')).toMatch(/^%PDF-.*Barlow.*%%EOF/s);
  });
});

test('a PDF statement embeds a font for the West African letters of a name', async () => {
  const holder = await createHolder(server, { fullName: 'Sènami Ɖɔsu' });
  const { body } = await holder.get('/statement?month=2027-02&format=pdf');
  expect(Buffer.from(body.base64, 'base64').toString('latin1')).toContain('NotoSans');
});

test('a French statement has French headings and decimal commas', async () => {
  const holder = await createHolder(server, { balanceUv: 5_000, language: 'fr' });
  await payForFuel(holder, terminal, 1_875);
  expect((await readCsvStatement(holder, '2027-02'))[2]).toMatchObject({
    Carburant: 'Gasoil',
    Litres: '2,5',
  });
});

test('a transaction made between two pages repeats and hides nothing', async () => {
  const holder = await createHolder(server, { balanceUv: 10_000 });
  const amounts = range(100, 135);
  for (const amountUv of amounts) await sendTransfer(holder, recipient, amountUv);
  const firstPage = await requireSuccess(holder.get('/transactions'));
  await sendTransfer(holder, recipient, 999);
  const items = [
    ...firstPage.items,
    ...(await listAllItems(holder, '/transactions', firstPage.nextCursor)),
  ];
  expect(items.map(({ amountUv }) => Math.abs(amountUv))).toEqual([
    ...amounts.toReversed(),
    10_000,
  ]);
});

describe('at 23:30 UTC on 31 January', () => {
  test.each([
    ['Africa/Porto-Novo', '2027-02'],
    ['Africa/Abidjan', '2027-01'],
  ])('budget, history and chart put a sale in %s in %s', async (timeZone, month) => {
    const holder = await createHolder(server, { balanceUv: 5_000, timeZone });
    await payForFuel(holder, terminal, 3_000);
    expect(await readHome(holder)).toMatchObject({ month, monthSpendUv: 3_000 });
    expect(await listItems(holder, `/transactions?type=fuel&month=${month}`)).toHaveLength(1);
    expect((await listItems(holder, '/consumption')).at(-1)).toEqual({
      month,
      litres: '4',
      amountUv: 3_000,
      saleCount: 1,
    });
  });

  test('a change of time zone does not reopen January', async () => {
    const holder = await createHolder(server, { balanceUv: 5_000 });
    await requireSuccess(holder.put('/preferences', { timeZone: 'Africa/Abidjan' }));
    expect((await payForFuel(holder, terminal, 750)).body.month).toBe('2027-02');
  });
});

test('a 10,000 sale corrected to 6,000 leaves 4,000, 60 points and a spend of 6,000', async () => {
  const holder = await createHolder(server, { balanceUv: 10_000 });
  await correctSale(terminal, await sellFuel(holder, terminal, 10_000), 6_000);
  expect(await readHome(holder)).toMatchObject({
    balanceUv: 4_000,
    pointsBalance: 60,
    monthSpendUv: 6_000,
  });
});

// Last in the file, because it moves the clock past the month's edge.
describe('a January sale corrected, and a January top-up settled, in February', () => {
  let holder;

  beforeAll(async () => {
    holder = await createHolder(server, { balanceUv: 10_000, timeZone: 'Africa/Abidjan' });
    const sale = await sellFuel(holder, terminal, 7_500);
    await payForFuel(holder, terminal, 75_000);
    const topUp = await requireSuccess(requestTopUp(holder, await createOperator(server), 5_000));
    await server.advanceClock(HOUR_SECONDS);
    await requireSuccess(correctSale(terminal, sale, 4_500));
    await server.advanceClock(1);
    await completeTopUp(server, topUp.id);
  });

  test("leave the net consumption in the sale's month", async () => {
    expect(await listItems(holder, '/consumption?monthCount=3')).toEqual([
      { month: '2026-12', litres: '0', amountUv: 0, saleCount: 0 },
      { month: '2027-01', litres: '6', amountUv: 4_500, saleCount: 1 },
      { month: '2027-02', litres: '0', amountUv: 0, saleCount: 0 },
    ]);
  });

  test("do not change January's closing balance", async () => {
    expect((await readStatementBalances(holder, '2027-01')).at(-1)).toEqual([
      'Closing balance',
      2_500,
    ]);
  });

  test("are in February's statement, in the order in which they moved money", async () => {
    expect(await readStatementBalances(holder, '2027-02')).toEqual([
      ['Opening balance', 2_500],
      ['Sale corrected', 5_500],
      ['Top-up', 10_400],
      ['Closing balance', 10_400],
    ]);
  });
});
