import { WRONG_PIN } from '../../fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { createStaff, signInStaff } from '../../staff-fixtures.ts';
import { listItems } from '../../wallet-fixtures.ts';
import { addOperator, addShopItem, addStation, pairTerminal, repeatUntilLockout } from './steps.ts';

async function addInactiveRecords({ admin }) {
  await addStation(admin, { name: 'Parakou Gare', city: 'Parakou', code: null, active: false });
  await addOperator(admin, { name: 'Zénith Cash', code: null, active: false });
  await addShopItem(admin, { name: 'Jerrican métal', active: false });
}

async function revokeTerminal(context) {
  const { admin, terminal } = context;
  await pairTerminal(context, terminal.stationId, 'Pompe 2');
  const { id } = (await listItems(admin, '/staff/terminals')).find(
    ({ name }) => name === 'Pompe 2',
  );
  await requireSuccess(admin.post(`/staff/terminals/${id}/revoke`));
}

async function removeLockedAttendant({ terminal }) {
  const { id } = await requireSuccess(terminal.post('/terminal/attendants', { name: 'Luc Sossa' }));
  await repeatUntilLockout(() =>
    terminal.post('/terminal/sign-in', { attendantId: id, pin: WRONG_PIN }),
  );
  await requireSuccess(terminal.send('DELETE', `/terminal/attendants/${id}`));
}

async function deactivateLockedMember({ server, admin }) {
  const identity = { email: 'support@example.com', fullName: 'Sèna Kpadonou' };
  const member = await createStaff(server, 'support', identity);
  await repeatUntilLockout(() => signInStaff(server, member, { code: '000000' }));
  await requireSuccess(admin.send('PATCH', `/staff/members/${member.id}`, { active: false }));
}

export async function addNetworkRows(context) {
  const ceilings = {
    maxBalanceUv: 2_000_000,
    maxMonthlyTopUpUv: 10_000_000,
    maxDailyTransferUv: 100_000,
  };
  await requireSuccess(context.admin.put('/staff/ceilings', ceilings));
  await addInactiveRecords(context);
  await revokeTerminal(context);
  await removeLockedAttendant(context);
  await deactivateLockedMember(context);
}
