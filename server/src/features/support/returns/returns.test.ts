import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import {
  createHolder,
  creditCard,
  PIN,
  readHome,
  WRONG_PIN,
} from '../../../../testing/fixtures.ts';
import { authorizeFill, createTerminal, sellFuel } from '../../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff } from '../../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import {
  deleteAccount,
  findPlantedFault,
  readBalance,
  sendTransfer,
  setBudget,
} from '../../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let requester, approver, terminal, sender, recipient, transfer;

beforeAll(async () => {
  requester = await createStaff(server, 'support');
  approver = await createStaff(server, 'finance');
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  sender = await createHolder(server, { balanceUv: 3_000 });
  recipient = await createHolder(server);
  transfer = await requireSuccess(sendTransfer(sender, recipient, 3_000));
});

function sendBack(amountUv, { pin = PIN, ...options } = {}) {
  return recipient.post(`/transfers/${transfer.externalRef}/return`, { amountUv, pin }, options);
}

function requestReversal() {
  return requester.post('/staff/approvals/transfer-reversal', {
    reason: 'Wrong number',
    reference: randomUUID(),
    details: { transactionId: transfer.id },
  });
}

const approveReversal = ({ id }) =>
  approver.post(`/staff/approvals/transfer-reversal/${id}/approve`);

test("sending back restores the sender's balance and budget", async () => {
  await requireSuccess(sendBack(3_000));
  expect(await readHome(sender)).toMatchObject({ balanceUv: 3_000, monthSpendUv: 0 });
  expect(await readHome(recipient)).toMatchObject({ balanceUv: 0, monthSpendUv: 0 });
});

test('sending back takes the PIN', async () => {
  expect((await sendBack(3_000, { pin: WRONG_PIN })).body.code).toBe('wrong_pin');
});

test("the recipient's budget does not prevent sending back", async () => {
  await requireSuccess(setBudget(recipient, { perTxLimitUv: 100 }));
  expect((await sendBack(3_000)).status).toBe(200);
});

test('the same key replays the same return', async () => {
  const options = { key: randomUUID() };
  const transaction = await requireSuccess(sendBack(3_000, options));
  expect((await sendBack(3_000, options)).body).toEqual(transaction);
});

test('the sender cannot take a transfer back', async () => {
  const { body } = await sender.post(`/transfers/${transfer.id}/return`, {
    amountUv: 3_000,
    pin: PIN,
  });
  expect(body.code).toBe('not_found');
});

test('held money is not returned', async () => {
  await authorizeFill(recipient, terminal, 2_000);
  expect((await sendBack(3_000)).body).toMatchObject({
    code: 'figures_changed',
    figures: { amountUv: 1_000 },
  });
});

test('staff reverse only what the recipient has not sent back', async () => {
  await sellFuel(recipient, terminal, 750);
  await requireSuccess(sendBack(2_250));
  await creditCard(server, recipient, 10_000);
  await requireSuccess(approveReversal(await requireSuccess(requestReversal())));
  expect(await readBalance(sender)).toBe(3_000);
  expect((await requestReversal()).body.reason).toBe('already_returned');
});

test('concurrent returns and a reversal return the transfer once', async () => {
  await creditCard(server, recipient, 50_000);
  const reversal = await requireSuccess(requestReversal());
  const responses = await Promise.all([
    approveReversal(reversal),
    ...Array.from({ length: 10 }, () => sendBack(3_000)),
  ]);
  expect(countOutcomes(responses)).toEqual({ ok: 1, conflict: 10 });
  expect(await readBalance(sender)).toBe(3_000);
});

test('nothing is reversed from an empty card', async () => {
  await sellFuel(recipient, terminal, 3_000);
  expect((await requestReversal()).body.code).toBe('insufficient_balance');
});

test('staff can reverse a transfer from a frozen card', async () => {
  await requireSuccess(recipient.post('/card/freeze'));
  await approveReversal(await requireSuccess(requestReversal()));
  expect(await readBalance(sender)).toBe(3_000);
});

test('nothing goes back to a deleted account', async () => {
  await requireSuccess(deleteAccount(sender));
  expect((await sendBack(3_000)).body.reason).toBe('sender_closed');
});

test('the audit finds a return whose other side reverses nothing', async () => {
  const { id, externalRef } = await requireSuccess(sendBack(3_000));
  const findings = await findPlantedFault(server, 'transfer-returns', (database) =>
    database('transactions').where({ id: externalRef }).update({ reversesTransactionId: null }),
  );
  expect(findings).toContainEqual({ transactionId: id });
});

test('the audit finds a reversal of another amount than was approved', async () => {
  const { id } = await requireSuccess(requestReversal());
  await approveReversal({ id });
  const findings = await findPlantedFault(server, 'transfer-reversals', (database) =>
    database('approvals').where({ id }).update({ amountUv: -1 }),
  );
  expect(findings).toEqual([{ approvalId: id }]);
});
