import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createPhone,
  createSmsSession,
  PIN,
  readHome,
  readSmsCode,
  WRONG_PIN,
} from '../../../../testing/fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../../testing/staff-fixtures.ts';
import {
  approveRecovery,
  IDENTITY_CHECK,
  postHolderAction,
  requestRecovery,
  verifyPin,
} from '../../../../testing/support-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import {
  addDevice,
  deleteAccount,
  readBalance,
  requestRefund,
} from '../../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let holder, newPhone;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 5_000 });
  newPhone = createPhone();
});

async function requestCode(phone) {
  await server.advanceClock(60);
  await requireSuccess(server.anonymous.post('/auth/otp', { phone }));
  return readSmsCode(server, phone);
}

async function changePhone(phone) {
  return holder.put('/phone', { phone, code: await requestCode(phone), pin: PIN });
}

describe('changing the number', () => {
  test('moves the card to the new number', async () => {
    await requireSuccess(changePhone(newPhone));
    expect(await readBalance(await addDevice(server, { phone: newPhone }))).toBe(5_000);
    expect((await createSmsSession(server, holder.phone)).next).toBe('profile');
  });

  test('signs only the other devices out', async () => {
    const otherDevice = await addDevice(server, holder);
    await changePhone(newPhone);
    expect((await otherDevice.get('/home')).status).toBe(401);
    expect((await holder.get('/home')).status).toBe(200);
  });

  test('refuses a code that was sent to the old number', async () => {
    const code = await requestCode(holder.phone);
    expect((await holder.put('/phone', { phone: newPhone, code, pin: PIN })).body.code).toBe(
      'code_invalid',
    );
  });

  test('keeps the code usable after a wrong PIN', async () => {
    const change = { phone: newPhone, code: await requestCode(newPhone) };
    expect((await holder.put('/phone', { ...change, pin: WRONG_PIN })).body.code).toBe('wrong_pin');
    expect((await holder.put('/phone', { ...change, pin: PIN })).status).toBe(200);
  });

  test('can be repeated after a lost reply', async () => {
    const change = { phone: newPhone, code: await requestCode(newPhone), pin: PIN };
    await requireSuccess(holder.put('/phone', change));
    expect((await holder.put('/phone', change)).status).toBe(200);
  });

  test("refuses another card's number", async () => {
    const { phone } = await createHolder(server);
    expect((await changePhone(phone)).body.reason).toBe('phone_taken');
  });

  test('redirects a pending refund', async () => {
    const { id } = await requireSuccess(requestRefund(holder, 5_000));
    await changePhone(newPhone);
    expect(await server.database('refunds').where({ id })).toMatchObject([
      { payeePhone: newPhone },
    ]);
  });
});

describe('support', () => {
  let staff;

  beforeEach(async () => {
    staff = await createStaff(server, 'support');
  });

  const detachPhone = () => requireSuccess(postHolderAction(staff, holder, 'detach-phone'));
  const attachPhone = () =>
    postHolderAction(staff, holder, 'attach-phone', { ...IDENTITY_CHECK, phone: newPhone });

  test('detaches a number, and the money stays with its owner', async () => {
    await detachPhone();
    expect(await readBalance(await createHolder(server, { phone: holder.phone }))).toBe(0);
    expect(await readHome(holder)).toMatchObject({ balanceUv: 5_000, profile: { phone: '' } });
  });

  test("ends the session of a detached number's new owner", async () => {
    const newOwner = await createSmsSession(server, holder.phone);
    await detachPhone();
    expect((await verifyPin(newOwner)).body.code).toBe('unauthenticated');
  });

  test('suspends a refund that was owed to the detached number', async () => {
    const { id: refundId } = await requireSuccess(requestRefund(holder, 5_000));
    await detachPhone();
    const finance = await createStaff(server, 'finance');
    const request = { reason: 'Refund', reference: refundId, details: { refundId } };
    expect((await finance.post('/staff/approvals/refund', request)).body.reason).toBe(
      'payee_missing',
    );
  });

  test('leaves an account with a suspended refund impossible to delete', async () => {
    await requireSuccess(requestRefund(holder, 5_000));
    await detachPhone();
    expect((await deleteAccount(holder)).body.reason).toBe('refund_without_payee');
  });

  test('attaches a new number, with which the owner signs in', async () => {
    await detachPhone();
    await requireSuccess(attachPhone());
    expect(await readBalance(await addDevice(server, { phone: newPhone }))).toBe(5_000);
  });

  test('cannot overwrite a number', async () => {
    expect((await attachPhone()).body.reason).toBe('phone_attached');
  });

  test('leaves no number in the log', async () => {
    await detachPhone();
    await attachPhone();
    const entries = await listStaffLog(server, staff);
    expect(entries).toHaveLength(2);
    expect(JSON.stringify(entries)).not.toContain('+229');
  });

  test('needs a second person for a PIN reset after attaching a number', async () => {
    await detachPhone();
    await attachPhone();
    const request = await requestRecovery(server, await createSmsSession(server, newPhone));
    expect((await approveRecovery(staff, request)).body.reason).toBe('attached_by_same_person');
    expect((await approveRecovery(await createStaff(server, 'support'), request)).status).toBe(200);
  });
});
