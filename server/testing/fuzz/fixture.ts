import { randomUUID } from 'node:crypto';
import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { createHolder, createOperator, createPhone, createSmsSession, PIN } from '../fixtures.ts';
import {
  authorizeFill,
  createTerminal,
  issueToken,
  openRequest,
  sellFuel,
} from '../fuel-fixtures.ts';
import { requireSuccess } from '../http-client.ts';
import { createStaff } from '../staff-fixtures.ts';
import { createShopItem, placeOrder, requestRefund } from '../wallet-fixtures.ts';

const AMOUNT_UV = 3_000;

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const CSV = `Name;City;Latitude;Longitude;Reference;Amount;Date
Akpakpa;Cotonou;6,36;2,45;${randomUUID()};5 000;10/01/2027`;

/** By field name, values that pass the validation which a JSON schema cannot express. */
const FIELD_EXAMPLES = {
  amount: [AMOUNT_UV],
  amountUv: [AMOUNT_UV],
  base64: [Buffer.from(CSV).toString('base64'), PNG_SIGNATURE_BASE64],
  cursor: [undefined],
  email: ['reine@example.com'],
  feeUv: [60],
  firstDay: ['2027-01-01'],
  fromAmountUv: [AMOUNT_UV],
  lastDay: ['2027-01-31'],
  litres: ['4'],
  lPer100km: ['6,4'],
  mapping: [undefined],
  month: ['2027-01'],
  newPin: ['7391'],
  openingHours: ['Mo-Sa 06:00-22:00'],
  page: [1],
  pointsPerUvSpent: ['0.01'],
  qty: [1],
  ratePercent: ['1,5'],
  timeZone: ['Africa/Porto-Novo'],
  totalUv: [AMOUNT_UV],
  uvPerPoint: ['5'],
};

/** One caller of each kind, and rows in the states that the routes act on. */
export async function createFuzzFixture(server) {
  // An earlier request may have set the network's ceilings to 1.
  await server
    .database('ceilings')
    .update({ maxBalanceUv: null, maxMonthlyTopUpUv: null, maxDailyTransferUv: null });
  const [otherHolder, smsSession, terminal, item, admin, finance, support] = await Promise.all([
    createHolder(server, { balanceUv: AMOUNT_UV }),
    createSmsSession(server),
    createTerminal(server),
    createShopItem(server, { priceUv: AMOUNT_UV }),
    ...['admin', 'finance', 'support'].map((role) => createStaff(server, role)),
  ]);
  const holder = await createHolder(server, {
    balanceUv: 1_000_000,
    accountType: 'pro',
    companyName: 'Dossou Transport',
  });
  // A later request may deactivate this operator, so the next fixture creates its own.
  server.freeOperator = undefined;

  await sellFuel(holder, terminal, AMOUNT_UV);
  const fill = await authorizeFill(holder, terminal, AMOUNT_UV);
  const [request, order, { token }] = await Promise.all([
    openRequest(holder, terminal, AMOUNT_UV),
    requireSuccess(placeOrder(holder, terminal.stationId, [item])),
    issueToken(otherHolder),
    requireSuccess(requestRefund(otherHolder, AMOUNT_UV)),
    createOperator(server),
    terminal.post('/terminal/sign-in', {
      attendantId: terminal.supervisorId,
      pin: DEMO_SUPERVISOR.pin,
      newPin: PIN,
    }),
  ]);

  async function readState() {
    const readField = async (client, path, field) => (await client.get(path)).body[field];
    const fields = await Promise.all([
      readField(holder, '/home', 'cardStatus'),
      readField(holder, `/orders/${order.id}`, 'status'),
      readField(terminal, '/terminal/station', 'attendant'),
      readField(terminal, `/terminal/payment-requests/${request.id}`, 'status'),
      readField(terminal, `/terminal/payment-requests/${fill.id}`, 'status'),
      ...[admin, finance, support].map((member) => readField(member, '/staff/members', 'code')),
    ]);
    return JSON.stringify(fields);
  }
  const initialState = await readState();

  return {
    tokens: {
      holder: holder.token,
      sms_session: smsSession.token,
      terminal: terminal.token,
      staff_admin: admin.token,
      staff_finance: finance.token,
      staff_support: support.token,
    },
    examples: {
      ...FIELD_EXAMPLES,
      pin: [PIN],
      phone: [otherHolder.phone, createPhone()],
      token: [token],
    },
    /** False once requests have locked a caller out, or closed one of the open rows. */
    isIntact: async () => (await readState()) === initialState,
  };
}
