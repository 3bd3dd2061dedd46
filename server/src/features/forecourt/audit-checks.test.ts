import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { createHolder } from '../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  correctSale,
  createTerminal,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { findPlantedFault } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();

// One corrected fixed sale, one paid fill and one authorized fill.
beforeAll(async () => {
  const terminal = await createTerminal(server);
  const holder = await createHolder(server, { balanceUv: 50_000 });
  await requireSuccess(correctSale(terminal, await sellFuel(holder, terminal, 10_000), 6_000));
  await requireSuccess(chargeFill(terminal, await authorizeFill(holder, terminal, 10_000), 8_400));
  await authorizeFill(holder, terminal, 5_000);
});

function changeRequest(filter, changes) {
  return (database) => database('paymentRequests').where(filter).update(changes);
}

test.each([
  [
    'fuel-sales',
    'a paid sale with another amount',
    changeRequest({ amountUv: 8_400 }, { amountUv: 8_000 }),
  ],
  [
    'fuel-sales',
    'a write-off with no entry',
    changeRequest({ status: 'authorized' }, { status: 'written_off', amountUv: 750 }),
  ],
  [
    'sale-holds',
    'a ceiling above its hold',
    changeRequest({ status: 'authorized' }, { ceilingUv: 6_000 }),
  ],
  [
    'sale-holds',
    'an authorized fill with no hold',
    changeRequest({ status: 'authorized' }, { holdId: null }),
  ],
  [
    'sale-holds',
    'a voided fill whose hold is open',
    changeRequest({ status: 'authorized' }, { status: 'voided' }),
  ],
  [
    'sale-holds',
    'an authorized fill whose hold is released',
    (database) => database('holds').update({ releasedAt: new Date() }),
  ],
  [
    'sale-corrections',
    'a correction with another amount',
    (database) => database('saleCorrections').update({ netAmountUv: 5_000 }),
  ],
  [
    'sale-corrections',
    'a reversing entry with no correction',
    (database) => database('saleCorrections').delete(),
  ],
  [
    'sale-shifts',
    'a sale outside any shift',
    changeRequest({ kind: 'fixed' }, { shiftId: randomUUID() }),
  ],
])('%s finds %s', async (checkName, _, plantFault) => {
  expect(await findPlantedFault(server, checkName, plantFault)).toHaveLength(1);
});
