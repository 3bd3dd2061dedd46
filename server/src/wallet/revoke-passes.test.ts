import { beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder } from '../../testing/fixtures.ts';
import { chargeFill, createTerminal } from '../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../testing/http-client.ts';
import {
  claimPass,
  createPass,
  listSmsTexts,
  sendPass,
  voidClaim,
} from '../../testing/pass-fixtures.ts';
import { resetPinWithCode } from '../../testing/support-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let holder;
let terminal;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 10_000 });
  terminal = await createTerminal(server);
});

async function readHeldUv() {
  return (await server.database('cards').where({ id: holder.cardId }).first()).heldUv;
}

describe.each([
  ['freezing the card', () => requireSuccess(holder.post('/card/freeze'))],
  ['recovering the PIN', () => resetPinWithCode(server, holder)],
])('%s', (_, revokeAccess) => {
  test('cancels its unclaimed passes', async () => {
    const passes = [await createPass(holder), await sendPass(server, holder)];
    await revokeAccess();
    for (const pass of passes) {
      expect((await claimPass(terminal, pass)).body.reason).toBe('pass_cancelled');
    }
    expect(await readHeldUv()).toBe(0);
  });

  test("tells a pass's recipient", async () => {
    const pass = await sendPass(server, holder);
    await revokeAccess();
    expect((await listSmsTexts(server, pass.phone))[0]).toContain('is cancelled');
  });

  test('lets a claimed pass be charged', async () => {
    const sale = await requireSuccess(claimPass(terminal, await createPass(holder)));
    await revokeAccess();
    expect((await chargeFill(terminal, sale, 3_750)).body.status).toBe('paid');
  });

  test('cancels a claimed pass once its claim is voided', async () => {
    const pass = await createPass(holder);
    const sale = await requireSuccess(claimPass(terminal, pass));
    await revokeAccess();
    await voidClaim(terminal, sale);
    expect((await claimPass(terminal, pass)).body.reason).toBe('pass_cancelled');
    expect(await readHeldUv()).toBe(0);
  });
});
