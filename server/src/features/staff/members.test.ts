import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { createHolder } from '../../../testing/fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { createStaff, signInStaff, STAFF_PASSWORD } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import { generateTotpCode } from '../../access/staff-totp.ts';
import { inviteAdmin } from './invite-admin.ts';

const server = useTestServer();

async function inviteMember() {
  const admin = await createStaff(server);
  const identity = { email: `${randomUUID()}@example.com`, fullName: 'Afi Soglo', role: 'support' };
  return requireSuccess(admin.post('/staff/members', identity));
}

function startEnrolment({ enrolmentToken }) {
  return server.anonymous.post('/staff/enrolment/start', { enrolmentToken });
}

function completeEnrolment({ enrolmentToken }, { totpSecret }, password = STAFF_PASSWORD) {
  const code = generateTotpCode(totpSecret, server.clock.now());
  return server.anonymous.post('/staff/enrolment/complete', { enrolmentToken, password, code });
}

describe('enrolment', () => {
  test('an invited member can sign in with the credentials that they chose', async () => {
    const invitation = await inviteMember();
    const enrolment = await requireSuccess(startEnrolment(invitation));
    await requireSuccess(completeEnrolment(invitation, enrolment));
    await server.advanceClock(30);
    const { status } = await signInStaff(server, { ...enrolment, password: STAFF_PASSWORD });
    expect(status).toBe(200);
  });

  test('a secret seen by opening the link earlier is void', async () => {
    const invitation = await inviteMember();
    const earlierEnrolment = await requireSuccess(startEnrolment(invitation));
    await requireSuccess(startEnrolment(invitation));
    const { body } = await completeEnrolment(invitation, earlierEnrolment);
    expect(body.fields).toEqual({ code: 'wrong_code' });
  });

  test('a link works once', async () => {
    const invitation = await inviteMember();
    await completeEnrolment(invitation, await requireSuccess(startEnrolment(invitation)));
    expect((await startEnrolment(invitation)).body.reason).toBe('invitation_invalid');
  });

  test('a link expires after 48 hours', async () => {
    const invitation = await inviteMember();
    await server.advanceClock(48 * 60 * 60);
    expect((await startEnrolment(invitation)).body.reason).toBe('invitation_invalid');
  });

  test('a password needs 12 characters', async () => {
    const invitation = await inviteMember();
    const enrolment = await requireSuccess(startEnrolment(invitation));
    const { body } = await completeEnrolment(invitation, enrolment, 'elevenchars');
    expect(body.fields).toEqual({ password: 'too_short' });
  });

  test("the server command restores a deactivated member's access, as an admin", async () => {
    const staff = await createStaff(server, 'support');
    await server.database('staffMembers').where({ id: staff.id }).update({ active: false });
    const invitation = await inviteAdmin(server.database, staff, server.clock.now());
    await completeEnrolment(invitation, await requireSuccess(startEnrolment(invitation)));
    const { body } = await (await createStaff(server)).get(`/staff/members/${staff.id}`);
    expect(body).toMatchObject({ role: 'admin', status: 'enrolled' });
  });
});

describe('members', () => {
  test('an address belongs to one member, in any letter case', async () => {
    const admin = await createStaff(server);
    const identity = { email: admin.email.toUpperCase(), fullName: 'Afi', role: 'finance' };
    const { body } = await admin.post('/staff/members', identity);
    expect(body.fields).toEqual({ email: 'already_used' });
  });

  test.each(['finance', 'support'])('%s cannot manage the staff', async (role) => {
    const staff = await createStaff(server, role);
    const { body } = await staff.patch(`/staff/members/${staff.id}`, { role: 'admin' });
    expect(body.code).toBe('forbidden');
  });

  test('a change of role applies to open sessions', async () => {
    const [admin, colleague] = [await createStaff(server), await createStaff(server)];
    await requireSuccess(admin.patch(`/staff/members/${colleague.id}`, { role: 'support' }));
    expect((await colleague.get('/staff/members')).body.code).toBe('forbidden');
  });

  test.each([
    ['deactivating', (admin, id) => admin.patch(`/staff/members/${id}`, { active: false })],
    ['resetting', (admin, id) => admin.post(`/staff/members/${id}/reset`)],
  ])('%s a member removes their access', async (_, removeAccess) => {
    const colleague = await createStaff(server);
    await requireSuccess(removeAccess(await createStaff(server), colleague.id));
    expect((await colleague.get('/staff/session')).status).toBe(401);
    expect((await signInStaff(server, colleague)).status).toBe(400);
  });

  test('an admin cannot change their own role', async () => {
    const admin = await createStaff(server);
    const { body } = await admin.patch(`/staff/members/${admin.id}`, { role: 'finance' });
    expect(body.reason).toBe('own_access');
  });

  test('of two admins who demote each other at once, one remains', async () => {
    const [first, second] = [await createStaff(server), await createStaff(server)];
    const responses = await Promise.all([
      first.patch(`/staff/members/${second.id}`, { role: 'support' }),
      second.patch(`/staff/members/${first.id}`, { role: 'support' }),
    ]);
    expect(countOutcomes(responses)).toEqual({ ok: 1, forbidden: 1 });
  });
});

describe('the log', () => {
  test('an entry names who changed what, from which value to which', async () => {
    const admin = await createStaff(server, 'admin', { fullName: 'Reine Adjovi' });
    const colleague = await createStaff(server, 'support', { fullName: 'Afi Soglo' });
    await requireSuccess(admin.patch(`/staff/members/${colleague.id}`, { role: 'finance' }));
    const { body } = await admin.get(`/staff/log?staffId=${admin.id}`);
    expect(body.items).toMatchObject([
      {
        staffName: 'Reine Adjovi',
        action: 'member_updated',
        subjectName: 'Afi Soglo',
        details: { role: { from: 'support', to: 'finance' } },
      },
    ]);
  });

  test("a search finds the subject's and the holder's name, whatever the accents", async () => {
    const admin = await createStaff(server, 'admin');
    const { cardId } = await createHolder(server, { fullName: 'Sènan Houngbédji' });
    const entry = { staffId: admin.id, action: 'card_frozen', subjectName: 'Étoile', cardId };
    await insertStaffLog(server.database, entry, server.clock.now());

    const { body } = await admin.get('/staff/log?q=HOUNGBEDJI etoile');

    expect(body.items).toMatchObject([entry]);
  });

  test.each([`update staff_log set action = 'x'`, 'delete from staff_log', 'truncate staff_log'])(
    'the database refuses "%s"',
    async (statement) => {
      await expect(server.database.raw(statement)).rejects.toThrow('is not allowed on staff_log');
    },
  );
});
