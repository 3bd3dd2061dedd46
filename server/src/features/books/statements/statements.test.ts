import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { mapValues, pickBy } from 'es-toolkit';
import { useBooks } from '../../../../testing/books-fixtures.ts';
import { createOperator } from '../../../../testing/fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
const books = useBooks(server);

function countLines({ totals }) {
  return pickBy(
    mapValues(totals, ({ lineCount }) => lineCount),
    (lineCount) => lineCount > 0,
  );
}

function listStoredStatements() {
  return server.database('operatorStatements').where({ operatorId: books.operator.id });
}

test('each line ends with one outcome', async () => {
  const [matched, short, repeated, absent] = [
    await books.creditTopUp(1_000),
    await books.creditTopUp(2_000),
    await books.creditTopUp(3_000),
    await books.creditTopUp(4_000),
  ];
  const uncredited = await books.startTopUp(5_000);

  const { id } = await books.importStatement([
    [matched, 1_000],
    [short, 1_500],
    [repeated, 3_000],
    [repeated, 3_000],
    [uncredited, 5_000],
  ]);

  const { body } = await books.requester.get(`/staff/statement-lines?statementId=${id}`);
  expect(body.items).toMatchObject([
    { rowNumber: 2, reference: matched, outcome: 'matched' },
    { rowNumber: 3, reference: short, outcome: 'other_amount' },
    { rowNumber: 4, reference: repeated, outcome: 'matched' },
    { rowNumber: 5, reference: repeated, outcome: 'duplicate' },
    { rowNumber: 6, reference: uncredited, outcome: 'paid_not_credited' },
    { rowNumber: null, reference: absent, outcome: 'credited_not_paid' },
  ]);
});

test('a reference matches in capitals, without dashes, or inside a label', async () => {
  const preview = await books.previewStatement([
    [(await books.creditTopUp()).toUpperCase(), 5_000],
    [(await books.creditTopUp()).replaceAll('-', ''), 5_000],
    [`Recharge ${await books.creditTopUp()}`, 5_000],
  ]);
  expect(countLines(preview)).toEqual({ matched: 3 });
});

test("a line without our reference matches by the operator's transaction id", async () => {
  const event = await server
    .database('gatewayEvents')
    .where({ topUpId: await books.creditTopUp() })
    .first();
  const preview = await books.previewStatement([['N/A', 5_000, event.operatorTransactionId]]);
  expect(countLines(preview)).toEqual({ matched: 1 });
});

test('failed lines and payouts are left out', async () => {
  const lines = [
    [await books.creditTopUp(), 5_000, 'Réussi', 'Dépôt'],
    [await books.startTopUp(), 5_000, 'FAILED', 'DEPOSIT'],
    ['', -90_000, 'COMPLETED', 'PAYOUT'],
  ];
  const preview = await books.previewStatement(lines, { header: 'Référence,Montant,Statut,Type' });
  expect(preview.skippedRowCount).toBe(2);
  expect(countLines(preview)).toEqual({ matched: 1 });
});

test('a line with an unknown or empty status is an error, never a payment', async () => {
  const lines = [
    ['A', 5_000, 'On hold'],
    ['B', 5_000, ''],
  ];
  const { errors } = await books.previewStatement(lines, { header: 'Reference,Amount,Status' });
  expect(errors).toMatchObject([{ problem: 'unknown_status' }, { problem: 'empty' }]);
});

test("another operator's top-up is left out, not taken for an unknown payment", async () => {
  const lines = [[await books.creditTopUp(), 5_000]];
  const preview = await books.previewStatement(lines, {
    operatorId: (await createOperator(server)).id,
  });
  expect(preview.otherOperatorLineCount).toBe(1);
  expect(countLines(preview)).toEqual({});
});

test('a preview stores nothing', async () => {
  const reference = await books.startTopUp();
  await books.previewStatement([[reference, 5_000]]);
  expect(await listStoredStatements()).toEqual([]);
  expect(await books.listReviewItems({ q: reference })).toEqual([]);
});

test('one invalid line refuses the whole file', async () => {
  const statement = books.createStatement([
    [randomUUID(), 5_000],
    [randomUUID(), 'five'],
  ]);
  const { body } = await books.requester.post('/staff/statements', statement);
  expect(body.reason).toBe('invalid_rows');
  expect(await listStoredStatements()).toEqual([]);
});

test("an operator's column mapping is remembered, in any column order", async () => {
  const mapping = { reference: 'Memo', amount: 'Paid in' };
  await books.importStatement([['A', 100, 98]], { header: 'Memo,Paid in,Amount', mapping });
  const preview = await books.previewStatement([[98, 100, 'B']], { header: 'Amount,Paid in,Memo' });
  expect(preview.mapping).toEqual(mapping);
});

test('a remembered mapping takes up a new column, but not one that staff left out', async () => {
  const mapping = { reference: 'Reference', amount: 'Amount' };
  await books.importStatement([['A', 100, 'x']], { header: 'Reference,Amount,Type', mapping });
  const preview = await books.previewStatement([['B', 100, 'x', 'Failed']], {
    header: 'Reference,Amount,Type,Status',
  });
  expect(preview.mapping).toEqual({ ...mapping, status: 'Status' });
});

test('a file with no identifier column asks for one', async () => {
  const preview = await books.previewStatement([['A', 100]], { header: 'Memo,Amount' });
  expect(preview).toMatchObject({ missingFields: ['reference'], errorCount: 0 });
});

test('a top-up that an earlier statement listed is not missing from an overlapping one', async () => {
  await books.importStatement([[await books.creditTopUp(), 5_000]]);
  const preview = await books.previewStatement([[await books.creditTopUp(), 5_000]]);
  expect(countLines(preview)).toEqual({ matched: 1 });
});

test('a top-up outside the period is not expected', async () => {
  await books.creditTopUp();
  const preview = await books.previewStatement([['A', 0]], {
    firstDay: '2027-01-01',
    lastDay: '2027-01-09',
  });
  expect(countLines(preview)).toEqual({});
});

test('a second payment of a top-up is a duplicate even on a later statement', async () => {
  const reference = await books.creditTopUp();
  await books.importStatement([[reference, 5_000, 'OP-1']]);
  const preview = await books.previewStatement([[reference, 5_000, 'OP-2']], {
    firstDay: '2027-02-01',
    lastDay: '2027-02-28',
  });
  expect(countLines(preview)).toEqual({ duplicate: 1 });
});

test('the same statement with another id column mapped has no duplicates', async () => {
  const reference = await books.creditTopUp();
  await books.importStatement([[reference, 5_000, 'OP-1']]);
  const preview = await books.previewStatement([[reference, 5_000, 'BANK-1']]);
  expect(countLines(preview)).toEqual({ matched: 1 });
});

test('a period that ends before it starts is refused', async () => {
  const statement = books.createStatement([], { firstDay: '2027-01-10', lastDay: '2027-01-09' });
  const { body } = await books.requester.post('/staff/statements', statement);
  expect(body.fields).toEqual({ lastDay: 'before_first_day' });
});
