import { HOUR_SECONDS } from '@fuel-card/domain/time';
import { createHolder, createPhone } from '../../fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { claimPass, createPass, listSmsTexts, requestPass } from '../../pass-fixtures.ts';

async function sendPassWithSmsStatus({ server, holder }, status) {
  const { send } = server.sms;
  server.sms.send = async () => ({ status });
  const phone = createPhone();
  await requireSuccess(requestPass(holder, { phone }));
  await listSmsTexts(server, phone);
  server.sms.send = send;
}

/** The freeze revokes the pass, whose claim then lapses. The card stays frozen. */
async function freezeCardDuringClaim({ server, terminal }) {
  const holder = await createHolder(server, { fullName: 'Grâce Dossou', balanceUv: 8_000 });
  await requireSuccess(claimPass(terminal, await createPass(holder)));
  await requireSuccess(holder.post('/card/freeze'));
  await server.advanceClock(HOUR_SECONDS);
}

export async function addPassRows(context) {
  await sendPassWithSmsStatus(context, 'refused');
  // This pass stays open, and expires during a later scenario.
  await sendPassWithSmsStatus(context, 'unknown');
  await freezeCardDuringClaim(context);
  const unknownPass = { claim: { phone: createPhone(), code: '000000000000' } };
  await claimPass(context.terminal, unknownPass);
}
