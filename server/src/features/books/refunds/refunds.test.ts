import { beforeEach, expect, test } from '@jest/globals';
import { useBooks } from '../../../../testing/books-fixtures.ts';
import { listNotices, PIN } from '../../../../testing/fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
const books = useBooks(server);
let refundId;

beforeEach(async () => {
  await books.creditTopUp(5_000);
  refundId = (await requireSuccess(books.holder.post('/refunds', { amountUv: 4_900, pin: PIN })))
    .id;
});

const requestPayment = () => requireSuccess(books.requestApproval('refund', { refundId }));
const cancelRefund = () => books.holder.post(`/refunds/${refundId}/cancel`);
const readPayee = (staff = books.requester) => staff.get(`/staff/refunds/${refundId}/payee`);
const markPaid = () => books.requester.post(`/staff/refunds/${refundId}/paid`);

test('the queue lists a refund without its payee', async () => {
  const { body } = await books.requester.get('/staff/refunds?isOpen=true');
  expect(body.items).toContainEqual(expect.objectContaining({ id: refundId, amountUv: 4_900 }));
  expect(JSON.stringify(body)).not.toContain(books.holder.phone);
});

test('the payee stays hidden until a second person approves', async () => {
  const approval = await requestPayment();
  expect((await readPayee()).body.reason).toBe('refund_pending');
  await books.grantApproval('refund', approval);
  expect((await readPayee()).body).toEqual({ phone: books.holder.phone });
});

test('only the member who asked sends the refund', async () => {
  await books.moveMoney('refund', { refundId });
  expect((await readPayee(books.approver)).body.reason).toBe('not_the_sender');
});

test('a refund that the holder cancelled meanwhile cannot be approved', async () => {
  const approval = await requestPayment();
  await requireSuccess(cancelRefund());
  expect((await books.grantApproval('refund', approval)).body.reason).toBe('refund_cancelled');
  expect(await books.readBalance()).toBe(4_900);
});

test("a frozen card's refund cannot be approved", async () => {
  const approval = await requestPayment();
  await requireSuccess(books.holder.post('/card/freeze'));
  expect((await books.grantApproval('refund', approval)).body.reason).toBe('card_frozen');
});

test('an approved refund cannot be cancelled', async () => {
  await books.moveMoney('refund', { refundId });
  expect((await cancelRefund()).body.code).toBe('conflict');
  expect(await books.readBalance()).toBe(0);
});

test('of a simultaneous approval and cancellation, one wins', async () => {
  const approval = await requestPayment();
  const responses = await Promise.all([books.grantApproval('refund', approval), cancelRefund()]);
  expect(countOutcomes(responses)).toEqual({ ok: 1, conflict: 1 });
});

test('a refund cannot be marked paid before its approval', async () => {
  await requestPayment();
  expect((await markPaid()).body.reason).toBe('refund_pending');
});

test('marking a refund paid erases its payee', async () => {
  await books.moveMoney('refund', { refundId });
  await requireSuccess(markPaid());
  const refund = await server.database('refunds').where({ id: refundId }).first();
  expect(refund).toMatchObject({ status: 'paid', payeePhone: null });
});

test('the holder is told when the refund is sent', async () => {
  await books.moveMoney('refund', { refundId });
  await requireSuccess(markPaid());
  expect((await listNotices(server, books.holder))[0].title).toBe('Refund sent');
});
