import { beforeEach, expect, test } from '@jest/globals';
import { createHolder, createPhone, createSmsSession } from '../../../../testing/fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../../testing/staff-fixtures.ts';
import {
  createRecoveryCode,
  IDENTITY_CHECK,
  postHolderAction,
  REASON,
  verifyPin,
} from '../../../../testing/support-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { addDevice } from '../../../../testing/wallet-fixtures.ts';

const WRONG_CODE = '0000 0000 0000 0000';
const FROZEN = { code: 'card_blocked', reason: 'frozen' };

const server = useTestServer();
let holder, recoveryCode;

beforeEach(async () => {
  holder = await createHolder(server);
  recoveryCode = await createRecoveryCode(holder);
});

const signIn = async () => verifyPin(await createSmsSession(server, holder.phone));
const freezeByCode = (phone, code) =>
  server.anonymous.post('/card/freeze-by-code', { phone, recoveryCode: code });

async function unfreezeByCode(code) {
  const session = await createSmsSession(server, holder.phone);
  return session.post('/recovery/unfreeze', { recoveryCode: code });
}

test('a freeze ends every session', async () => {
  const otherDevice = await addDevice(server, holder);
  await requireSuccess(otherDevice.post('/card/freeze'));
  expect((await holder.get('/home')).body.code).toBe('unauthenticated');
  expect((await otherDevice.get('/home')).body.code).toBe('unauthenticated');
});

test('the number and the recovery code freeze a card with no session', async () => {
  await requireSuccess(freezeByCode(holder.phone, recoveryCode.replace(/\d{4}/g, ' $&-')));
  expect((await signIn()).body).toMatchObject(FROZEN);
});

test('a wrong recovery code and an unknown number get the same answer', async () => {
  const { body } = await freezeByCode(holder.phone, WRONG_CODE);
  expect(body.code).toBe('code_invalid');
  expect((await freezeByCode(createPhone(), recoveryCode)).body).toEqual(body);
});

test('a freeze does not expire', async () => {
  await holder.post('/card/freeze');
  await server.advanceClock(400 * 86_400);
  expect((await signIn()).body).toMatchObject(FROZEN);
});

test('the recovery code lifts a freeze', async () => {
  await holder.post('/card/freeze');
  await requireSuccess(unfreezeByCode(recoveryCode));
  expect((await signIn()).status).toBe(200);
});

test('a replaced recovery code lifts no freeze', async () => {
  await createRecoveryCode(holder);
  await holder.post('/card/freeze');
  expect((await unfreezeByCode(recoveryCode)).body.code).toBe('code_invalid');
  expect((await signIn()).body).toMatchObject(FROZEN);
});

test('support freezes and unfreezes a card, and the log records both', async () => {
  const staff = await createStaff(server, 'support');
  await requireSuccess(postHolderAction(staff, holder, 'freeze'));
  expect((await signIn()).body).toMatchObject(FROZEN);
  await requireSuccess(postHolderAction(staff, holder, 'unfreeze', IDENTITY_CHECK));
  expect((await signIn()).status).toBe(200);
  expect(await listStaffLog(server, staff)).toMatchObject([
    { action: 'card_unfrozen', cardId: holder.cardId },
    { action: 'card_frozen', cardId: holder.cardId },
  ]);
});

test('support can cancel a stolen recovery code', async () => {
  const staff = await createStaff(server, 'support');
  await postHolderAction(staff, holder, 'freeze', { ...REASON, revokesRecoveryCode: true });
  expect((await unfreezeByCode(recoveryCode)).body.code).toBe('code_invalid');
});
