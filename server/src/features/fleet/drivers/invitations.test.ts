import { expect, test } from '@jest/globals';
import { omit } from 'es-toolkit';
import { createHolder, createPhone, WRONG_PIN } from '../../../../testing/fixtures.ts';
import { createCompany, inviteDriver, readOutcome } from '../../../../testing/fleet-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { listItems } from '../../../../testing/wallet-fixtures.ts';

const WEEK_SECONDS = 7 * 86_400;

const server = useTestServer();

async function createInvitation() {
  const [owner, holder] = await Promise.all([createCompany(server), createHolder(server)]);
  const invitation = await requireSuccess(inviteDriver(owner, { phone: holder.phone }));
  return { owner, holder, invitation };
}

const acceptInvitation = (holder, { id }) => readOutcome(holder.post(`/driver-cards/${id}/accept`));

function insertInvitations(owner, { invitationCount, status, ageHours }) {
  return server.database.raw(
    `insert into drivers (id, owner_card_id, name, status, rules, invited_at)
     select gen_random_uuid(), ?, 'Driver', ?, '{"limitsUv": {}}', ? from generate_series(1, ?::integer)`,
    [owner.cardId, status, new Date(server.clock.now() - ageHours * 3_600_000), invitationCount],
  );
}

test('a number with no account finds the invitation after signing up', async () => {
  const phone = createPhone();
  await requireSuccess(inviteDriver(await createCompany(server), { phone }));
  const holder = await createHolder(server, { phone });

  expect(await listItems(holder, '/driver-cards')).toMatchObject([
    { companyName: 'Transports Dossou', status: 'invited' },
  ]);
});

test('the answer is the same for a number with and without an account', async () => {
  const { owner, invitation } = await createInvitation();
  const unknownInvitation = await requireSuccess(inviteDriver(owner));

  expect(omit(unknownInvitation, ['id', 'phone'])).toEqual(omit(invitation, ['id', 'phone']));
});

test('the owner is not told that an invitation was declined', async () => {
  const { owner, holder, invitation } = await createInvitation();
  await requireSuccess(holder.send('DELETE', `/driver-cards/${invitation.id}`));

  expect(await listItems(holder, '/driver-cards')).toEqual([]);
  expect((await owner.get(`/fleet/drivers/${invitation.id}`)).body).toEqual(invitation);
});

test.each([
  [WEEK_SECONDS - 1, 'ok'],
  [WEEK_SECONDS, 'not_found'],
])('accepting after %i seconds is %s', async (ageSeconds, expectedOutcome) => {
  const { holder, invitation } = await createInvitation();
  await server.advanceClock(ageSeconds);

  expect(await acceptInvitation(holder, invitation)).toBe(expectedOutcome);
});

test('accepting twice succeeds twice', async () => {
  const { holder, invitation } = await createInvitation();
  await acceptInvitation(holder, invitation);

  expect(await acceptInvitation(holder, invitation)).toBe('ok');
});

test.each([
  [0, 'already_invited'],
  [WEEK_SECONDS, 'ok'],
])('inviting the same number after %i seconds is %s', async (ageSeconds, expectedOutcome) => {
  const { owner, holder } = await createInvitation();
  await server.advanceClock(ageSeconds);

  expect(await readOutcome(inviteDriver(owner, { phone: holder.phone }))).toBe(expectedOutcome);
});

test('an individual cannot invite', async () => {
  expect(await readOutcome(inviteDriver(await createHolder(server)))).toBe('pro_required');
});

test('inviting takes the PIN', async () => {
  const owner = await createCompany(server);

  expect(await readOutcome(inviteDriver(owner, { pin: WRONG_PIN }))).toBe('wrong_pin');
});

test('an owner cannot invite during the pump-only period after a PIN reset', async () => {
  const owner = await createCompany(server);
  await server
    .database('cards')
    .where({ id: owner.cardId })
    .update({ pumpOnlyUntil: '2100-01-01' });

  expect(await readOutcome(inviteDriver(owner))).toBe('pump_only');
});

test('an owner sends 100 invitations in 24 hours, withdrawn ones included', async () => {
  const owner = await createCompany(server);
  await insertInvitations(owner, { invitationCount: 99, status: 'removed', ageHours: 23 });

  expect(await readOutcome(inviteDriver(owner))).toBe('ok');
  expect((await inviteDriver(owner)).body).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 3_600,
  });
});

test('a company has at most 500 drivers', async () => {
  const owner = await createCompany(server);
  await insertInvitations(owner, { invitationCount: 499, status: 'invited', ageHours: 48 });

  expect(await readOutcome(inviteDriver(owner))).toBe('ok');
  expect(await readOutcome(inviteDriver(owner))).toBe('drivers');
});

test('an owner invites one number twice in 24 hours', async () => {
  const { owner, holder, invitation } = await createInvitation();
  await requireSuccess(owner.send('DELETE', `/fleet/drivers/${invitation.id}`));
  const { id } = await requireSuccess(inviteDriver(owner, { phone: holder.phone }));
  await requireSuccess(owner.send('DELETE', `/fleet/drivers/${id}`));

  expect(await readOutcome(inviteDriver(owner, { phone: holder.phone }))).toBe('invitations');
});

test('a number gets three invitation messages in 24 hours, whoever invites it', async () => {
  const phone = createPhone();
  for (let count = 0; count < 4; count += 1) {
    await requireSuccess(inviteDriver(await createCompany(server), { phone }));
  }

  expect(await server.sms.listMessages(phone)).toHaveLength(3);
});
