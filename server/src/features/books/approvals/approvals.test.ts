import { expect, test } from '@jest/globals';
import { useBooks } from '../../../../testing/books-fixtures.ts';
import { createHolder, listNotices } from '../../../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
const books = useBooks(server);

function createAdjustment(amountUv, direction = 'credit', { cardId } = books.holder) {
  return { cardId, direction, amountUv };
}

function requestCredit(options?) {
  return requireSuccess(books.requestApproval('adjustment', createAdjustment(30_000), options));
}

function rejectApproval({ id }, staff = books.approver) {
  return staff.post(`/staff/approval-rejections/${id}`, { reason: 'Wrong card' });
}

test('a request moves no money', async () => {
  await requestCredit();
  expect(await books.readBalance()).toBe(0);
});

test('an approval credits the card and tells the holder', async () => {
  await books.moveMoney('adjustment', createAdjustment(30_000));
  expect(await books.readBalance()).toBe(30_000);
  expect(await listNotices(server, books.holder)).toMatchObject([{ title: 'Adjustment' }]);
});

test('the same adjustment entered twice is refused, and the card still works', async () => {
  await books.moveMoney('adjustment', createAdjustment(20_000));
  await books.moveMoney('adjustment', createAdjustment(30_000), { reference: 'Ticket 42' });

  const repeat = await books.requestApproval('adjustment', createAdjustment(30_000), {
    reference: ' TICKET-42 ',
  });

  expect(repeat.body).toMatchObject({ code: 'conflict', reason: 'reference_used' });
  expect(await books.readBalance()).toBe(50_000);
  expect((await payForFuel(books.holder, await createTerminal(server), 3_000)).status).toBe(200);
});

test('of simultaneous requests with one reference, one is stored', async () => {
  const holders = await Promise.all([1, 2, 3, 4].map(() => createHolder(server)));
  const responses = await Promise.all(
    holders.map((holder) =>
      books.requestApproval('adjustment', createAdjustment(100, 'credit', holder), {
        reference: 'Race',
      }),
    ),
  );
  expect(countOutcomes(responses)).toEqual({ ok: 1, conflict: 3 });
});

test('a card has one pending adjustment at a time', async () => {
  await requestCredit();
  const { body } = await books.requestApproval('adjustment', createAdjustment(30_000));
  expect(body.reason).toBe('approval_pending');
});

test.each([
  ['reason', ' '],
  ['reference', '--'],
])('a request needs a %s', async (field, value) => {
  const { body } = await books.requestApproval('adjustment', createAdjustment(100), {
    [field]: value,
  });
  expect(body.fields).toEqual({ [field]: 'empty' });
});

test('not even an admin approves their own request', async () => {
  const admin = await createStaff(server, 'admin');
  const { body } = await books.grantApproval(
    'adjustment',
    await requestCredit({ staff: admin }),
    admin,
  );
  expect(body.reason).toBe('second_person_required');
  expect(await books.readBalance()).toBe(0);
});

test('ten simultaneous approvals move the money once', async () => {
  const approval = await requestCredit();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => books.grantApproval('adjustment', approval)),
  );
  expect(countOutcomes(responses)).toEqual({ ok: 1, conflict: 9 });
  expect(await books.readBalance()).toBe(30_000);
});

test("a request cannot be approved through another kind's route", async () => {
  expect((await books.grantApproval('payout', await requestCredit())).body.code).toBe('not_found');
});

test('a rejected request cannot be approved', async () => {
  const approval = await requestCredit();
  await requireSuccess(rejectApproval(approval));
  expect((await books.grantApproval('adjustment', approval)).body.reason).toBe('already_rejected');
});

test('a rejected request frees its reference', async () => {
  await rejectApproval(await requestCredit({ reference: 'Ticket 43' }));
  expect(await requestCredit({ reference: 'Ticket 43' })).toMatchObject({ amountUv: 30_000 });
});

test('a debit is refused at approval if the holder has spent the money meanwhile', async () => {
  await books.creditTopUp(5_000);
  const approval = await requireSuccess(
    books.requestApproval('adjustment', createAdjustment(4_000, 'debit')),
  );
  await payForFuel(books.holder, await createTerminal(server), 3_000);

  const { body } = await books.grantApproval('adjustment', approval);

  expect(body.code).toBe('insufficient_balance');
  expect(await books.readBalance()).toBe(1_900);
});

test('support staff list only their own requests', async () => {
  const support = await createStaff(server, 'support');
  await books.moveMoney('adjustment', createAdjustment(100));
  const { id } = await requestCredit({ staff: support });
  expect((await support.get('/staff/approvals')).body.items).toMatchObject([{ id }]);
});

test("support staff cannot reject a colleague's request", async () => {
  const support = await createStaff(server, 'support');
  expect((await rejectApproval(await requestCredit(), support)).body.code).toBe('not_found');
});

test('the staff log names who asked and who approved', async () => {
  const { id: subjectId } = await books.moveMoney('adjustment', createAdjustment(100));
  const [request] = await listStaffLog(server, books.requester);
  const [grant] = await listStaffLog(server, books.approver);
  expect(request).toMatchObject({ action: 'approval_requested', subjectId });
  expect(grant).toMatchObject({ action: 'approval_granted', subjectId });
});

test('looking a card up is logged', async () => {
  const { phone, cardId } = books.holder;
  await requireSuccess(books.requester.post('/staff/card-lookups', { phone }));
  const [entry] = await listStaffLog(server, books.requester);
  expect(entry).toMatchObject({ action: 'card_looked_up', cardId });
});
