import { beforeAll, expect, test } from '@jest/globals';
import { createHolder } from '../../../testing/fixtures.ts';
import { chargeFill, createTerminal } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { claimPass, createPass, voidClaim } from '../../../testing/pass-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { findPlantedFault } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();

// One open pass, one claimed, and one used after a voided claim.
beforeAll(async () => {
  const terminal = await createTerminal(server);
  const holder = await createHolder(server, { balanceUv: 50_000 });
  const openClaim = (pass) => requireSuccess(claimPass(terminal, pass));
  await createPass(holder);
  await openClaim(await createPass(holder));
  const usedPass = await createPass(holder);
  await voidClaim(terminal, await openClaim(usedPass));
  await requireSuccess(chargeFill(terminal, await openClaim(usedPass), 3_750));
});

function changeRows(tableName, status, changes) {
  return (database) => database(tableName).where({ status }).update(changes);
}

test.each([
  ['pass-holds', 'a pass above its hold', changeRows('passes', 'open', { amountUv: 6_000 })],
  [
    'pass-holds',
    'a cancelled pass whose hold is open',
    changeRows('passes', 'open', { status: 'cancelled', closedAt: new Date() }),
  ],
  ['pass-claims', 'a pass paid twice', changeRows('paymentRequests', 'voided', { status: 'paid' })],
  ['pass-claims', 'an open pass with a claim', changeRows('passes', 'claimed', { status: 'open' })],
  ['pass-claims', 'a claim with no sale', changeRows('passes', 'open', { status: 'claimed' })],
  [
    'inactive-card-passes',
    "a frozen card's open pass",
    changeRows('cards', 'active', { status: 'frozen' }),
  ],
])('%s finds %s', async (checkName, _, plantFault) => {
  expect(await findPlantedFault(server, checkName, plantFault)).toHaveLength(1);
});
