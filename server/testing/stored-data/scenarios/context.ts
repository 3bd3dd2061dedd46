import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { createHolder } from '../../fixtures.ts';
import { addDriver, createCompany } from '../../fleet-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { createStaff } from '../../staff-fixtures.ts';
import { addOperator, addShopItem, addStation, pairTerminal } from './steps.ts';

/** The first bytes of a PNG, a JPEG and a WebP file, in hexadecimal. */
const PICTURE_HEADERS = ['89504e470d0a1a0a0000', 'ffd8ffe00010', '524946460400000057454250'];

async function uploadPicture(admin, hexBytes) {
  const base64 = Buffer.from(hexBytes, 'hex').toString('base64');
  const { url } = await requireSuccess(admin.post('/staff/pictures', { base64 }));
  return { url, base64 };
}

/** A paired terminal, with a supervisor signed in and a shift open. */
async function openTerminal({ server, admin }, stationId) {
  const terminal = await pairTerminal({ server, admin }, stationId, 'Pompe 1');
  const { name, pin } = DEMO_SUPERVISOR;
  const { id, temporaryPin } = await requireSuccess(
    admin.post(`/staff/stations/${stationId}/supervisors`, { name }),
  );
  await requireSuccess(
    terminal.post('/terminal/sign-in', { attendantId: id, pin: temporaryPin, newPin: pin }),
  );
  await requireSuccess(terminal.post('/terminal/shifts'));
  return { ...terminal, supervisorId: id, supervisorPin: pin };
}

/** The network and the callers that every scenario uses. */
export async function createContext(server) {
  const admin = await createStaff(server, 'admin', { email: 'admin@example.com' });
  const approver = await createStaff(server, 'finance', {
    email: 'finance@example.com',
    fullName: 'Reine Agbo',
  });
  const pointsRule = { pointsPerUvSpent: '0.01', uvPerPoint: '5', minConvert: 100 };
  await requireSuccess(admin.put('/staff/points-rule', pointsRule));
  const pictures = await Promise.all(PICTURE_HEADERS.map((bytes) => uploadPicture(admin, bytes)));
  const [logo, photo] = pictures;
  const station = await addStation(admin, { name: 'Cotonou Marina', code: 'COT-1' });
  const owner = await createCompany(server, { fullName: 'Idrissou Bio', language: 'fr' });
  const driverHolder = await createHolder(server, { fullName: 'Koffi N’Da', balanceUv: 50_000 });

  return {
    server,
    admin,
    approver,
    pictures,
    owner,
    driver: await addDriver(server, owner, { holder: driverHolder }),
    holder: await createHolder(server, { balanceUv: 300_000 }),
    terminal: await openTerminal({ server, admin }, station.id),
    operator: await addOperator(admin, { name: 'Kora Money', code: 'prompt', logoUrl: logo.url }),
    shopItem: await addShopItem(admin, { name: 'Huile moteur, 1 L', imageUrl: photo.url }),
  };
}
