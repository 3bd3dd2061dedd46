import { createPhone, PIN } from './fixtures.ts';
import { requireSuccess } from './http-client.ts';
import { waitUntil } from './wait-until.ts';
import { listItems } from './wallet-fixtures.ts';

export function requestPass(holder, fields = {}, options?) {
  return holder.post('/passes', { amountUv: 5_000, pin: PIN, ...fields }, options);
}

/** A pass that the holder keeps. `claim` is what a terminal reads from its QR code. */
export async function createPass(holder, amountUv = 5_000) {
  const pass = await requireSuccess(requestPass(holder, { amountUv }));
  return { ...pass, claim: { code: pass.secret.token } };
}

/** The texts sent to `phone` once the outbox is empty, newest first. */
export async function listSmsTexts(server, phone) {
  await server.advanceClock(0);
  await waitUntil(async () => (await server.database('passMessages')).length === 0);
  return (await server.sms.listMessages(phone)).map(({ text }) => text);
}

/** A pass sent to a new number. `claim` is what its recipient reads from the SMS. */
export async function sendPass(server, holder, amountUv = 5_000) {
  const phone = createPhone();
  const pass = await requireSuccess(requestPass(holder, { amountUv, phone }));
  const [text] = await listSmsTexts(server, phone);
  return { ...pass, phone, claim: { phone, code: text.match(/\d{4} \d{4} \d{4}/)[0] } };
}

export function claimPass(terminal, { claim }, options?) {
  return terminal.post('/terminal/pass-claims', { ...claim, fuelType: 'diesel' }, options);
}

export function voidClaim(terminal, { id }, options?) {
  return terminal.post(`/terminal/payment-requests/${id}/void`, undefined, options);
}

export function cancelPass(holder, { id }, options?) {
  return holder.post(`/passes/${id}/cancel`, undefined, options);
}

export async function readPass(holder, { id }) {
  return (await listItems(holder, '/passes')).find((pass) => pass.id === id);
}
