import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, setPointsRule } from '../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  confirmRequest,
  correctSale,
  createTerminal,
  issueToken,
  openRequest,
  readStationBalance,
  sellFuel,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let holder;
let terminal;

beforeAll(async () => {
  await setPointsRule(server);
  holder = await createHolder(server, { balanceUv: 900_000 });
});

beforeEach(async () => {
  terminal = await createTerminal(server);
});

function readReport() {
  return requireSuccess(terminal.get(`/terminal/shifts/${terminal.shiftId}`));
}

function closeShift(caller = terminal) {
  return caller.post(`/terminal/shifts/${terminal.shiftId}/close`);
}

function signInSupervisor(caller = terminal) {
  return requireSuccess(
    caller.post('/terminal/sign-in', {
      attendantId: caller.supervisorId,
      pin: DEMO_SUPERVISOR.pin,
    }),
  );
}

async function submitDieselSale() {
  return (await submitSale(terminal, (await issueToken(holder)).token, 750)).body;
}

async function listSaleIds(query = '') {
  const { items } = await requireSuccess(terminal.get(`/terminal/sales${query}`));
  return items.map(({ id }) => id);
}

describe("a shift's report", () => {
  test('starts at zero', async () => {
    expect(await readReport()).toMatchObject({
      total: { saleCount: 0, litres: '0', amountUv: 0 },
      byFuel: [],
    });
  });

  test('equals the ledger after a fill, a correction, a void and a decline', async () => {
    await chargeFill(terminal, await authorizeFill(holder, terminal, 10_000), 8_400);
    await correctSale(terminal, await sellFuel(holder, terminal, 10_000), 6_000);
    await correctSale(terminal, await sellFuel(holder, terminal, 1_500), 0);
    await holder.post(`/payment-requests/${(await openRequest(holder, terminal, 750)).id}/decline`);
    expect(await readStationBalance(server, terminal.stationId)).toBe(14_400);
    expect(await readReport()).toMatchObject({
      total: { saleCount: 2, litres: '19.2', amountUv: 14_400 },
      correctionCount: 2,
      correctedUv: 5_500,
    });
  });

  test('totals each fuel', async () => {
    await sellFuel(holder, terminal, 3_000);
    const { token } = await issueToken(holder);
    const petrolSale = { token, fuelType: 'petrol', litres: '2.5', amountUv: 1_750 };
    await confirmRequest(
      holder,
      (await terminal.post('/terminal/payment-requests', petrolSale)).body,
    );
    expect((await readReport()).byFuel).toEqual([
      { fuelType: 'petrol', saleCount: 1, litres: '2.5', amountUv: 1_750 },
      { fuelType: 'diesel', saleCount: 1, litres: '4', amountUv: 3_000 },
    ]);
  });

  test('totals each attendant', async () => {
    await sellFuel(holder, terminal, 3_000);
    await signInSupervisor();
    await sellFuel(holder, terminal, 750);
    expect((await readReport()).byAttendant).toMatchObject([
      { attendantName: 'Koffi Agbo', amountUv: 3_000 },
      { attendantName: 'Mariam Sanni', amountUv: 750 },
    ]);
  });

  test('follows a correction made after the shift closed', async () => {
    const sale = await sellFuel(holder, terminal, 10_000);
    await closeShift();
    await correctSale(terminal, sale, 6_000);
    expect((await readReport()).total.amountUv).toBe(6_000);
  });
});

describe('a shift', () => {
  test('is opened once by two requests, with the next number', async () => {
    await closeShift();
    await Promise.all([terminal.post('/terminal/shifts'), terminal.post('/terminal/shifts')]);
    expect((await terminal.get('/terminal/shifts')).body.items).toMatchObject([
      { number: 2 },
      { number: 1 },
    ]);
  });

  test('cannot close while a fill is authorized', async () => {
    await authorizeFill(holder, terminal, 10_000);
    expect((await closeShift()).body.reason).toBe('sale_in_progress');
  });

  test('leaves the next one open when it is closed again', async () => {
    await closeShift();
    const { shiftId } = await requireSuccess(terminal.post('/terminal/shifts'));
    await requireSuccess(closeShift());
    expect((await terminal.get('/terminal/station')).body.shiftId).toBe(shiftId);
  });

  test('is closed from another terminal only by a supervisor', async () => {
    const secondTerminal = await createTerminal(server, terminal.stationId);
    expect((await closeShift(secondTerminal)).body.reason).toBe('supervisor_required');
    await signInSupervisor(secondTerminal);
    expect((await closeShift(secondTerminal)).body.closedByName).toBe('Mariam Sanni');
  });
});

describe('a sale', () => {
  test('records its attendant, shift and unit price', async () => {
    const { id } = await sellFuel(holder, terminal, 3_000);
    const { body } = await terminal.get(`/terminal/sales/${id}`);
    expect(body).toMatchObject({ attendantName: 'Koffi Agbo', shiftNumber: 1, unitPriceUv: 750 });
  });

  test('tells the terminal nothing of the holder', async () => {
    const { id } = await sellFuel(holder, terminal, 3_000);
    const json = JSON.stringify(await requireSuccess(terminal.get(`/terminal/sales/${id}`)));
    expect(json).not.toMatch(/card|balance|phone/i);
  });

  test('needs an attendant', async () => {
    await terminal.post('/terminal/sign-out');
    expect((await submitDieselSale()).reason).toBe('not_signed_in');
  });

  test('needs an open shift', async () => {
    await closeShift();
    expect((await submitDieselSale()).reason).toBe('no_open_shift');
  });

  test('is refused only while its fuel is out of stock', async () => {
    await terminal.put('/terminal/stock', { fuelType: 'diesel', isInStock: false });
    expect((await submitDieselSale()).code).toBe('out_of_stock');
    await terminal.put('/terminal/stock', { fuelType: 'diesel', isInStock: true });
    expect((await submitDieselSale()).status).toBe('pending');
  });
});

test('two fuels switched at once are both out of stock', async () => {
  await Promise.all(
    ['petrol', 'diesel'].map((fuelType) =>
      terminal.put('/terminal/stock', { fuelType, isInStock: false }),
    ),
  );
  const { body } = await terminal.get('/terminal/station');
  expect(body.fuels).toMatchObject([{ isInStock: false }, { isInStock: false }]);
});

describe('the list of sales', () => {
  test('pages from the newest to the oldest', async () => {
    const saleIds = [];
    for (let index = 0; index < 31; index += 1)
      saleIds.unshift((await sellFuel(holder, terminal, 750)).id);
    const { nextCursor } = await requireSuccess(terminal.get('/terminal/sales'));
    expect([...(await listSaleIds()), ...(await listSaleIds(`?cursor=${nextCursor}`))]).toEqual(
      saleIds,
    );
  });

  test("finds a sale by the number on the holder's receipt", async () => {
    const request = await openRequest(holder, terminal, 750);
    const { receiptNumber } = await requireSuccess(confirmRequest(holder, request));
    await sellFuel(holder, terminal, 750);
    expect(await listSaleIds(`?receiptNumber=${receiptNumber}`)).toEqual([request.id]);
  });

  test('can be narrowed to those in progress', async () => {
    await sellFuel(holder, terminal, 750);
    const fill = await authorizeFill(holder, terminal, 750);
    expect(await listSaleIds('?isInProgress=true')).toEqual([fill.id]);
  });

  test('drops a shift 24 hours after it closed', async () => {
    await sellFuel(holder, terminal, 750);
    await closeShift();
    await server.advanceClock(86_400);
    expect(await listSaleIds()).toEqual([]);
  });
});

describe("another station's terminal", () => {
  let otherTerminal;
  let sale;
  let fill;

  beforeEach(async () => {
    otherTerminal = await createTerminal(server);
    sale = await sellFuel(holder, terminal, 750);
    fill = await authorizeFill(holder, terminal, 750);
  });

  test.each([
    ['read a sale', () => otherTerminal.get(`/terminal/sales/${sale.id}`)],
    ['correct a sale', () => correctSale(otherTerminal, sale, 0)],
    ['charge a fill', () => chargeFill(otherTerminal, fill, 750)],
    ['void a fill', () => otherTerminal.post(`/terminal/payment-requests/${fill.id}/void`)],
    ['read a shift', () => otherTerminal.get(`/terminal/shifts/${terminal.shiftId}`)],
    ['close a shift', () => closeShift(otherTerminal)],
  ])('cannot %s', async (_, sendRequest) => {
    expect((await sendRequest()).body.code).toBe('not_found');
  });

  test.each([
    ['sales', () => sale.id],
    ['shifts', () => terminal.shiftId],
    ['attendants', () => terminal.attendantId],
  ])('lists none of the %s', async (resource, getId) => {
    const { items } = await requireSuccess(otherTerminal.get(`/terminal/${resource}`));
    expect(items.map(({ id }) => id)).not.toContain(getId());
  });
});
