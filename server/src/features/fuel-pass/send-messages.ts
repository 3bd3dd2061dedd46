import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { matchDueRows, selectDueRows } from '../../platform/due-work.ts';
import type { SmsResult } from '../../ports/sms-sender.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import { passesTable, type PassMessageRow, type PassRow } from '../../tables/passes.ts';
import { transactionsTable } from '../../tables/transactions.ts';
import { usersTable } from '../../tables/users.ts';
import { derivePassCode } from './pass-secret.ts';
import { recordSmsResult } from './record-sms-result.ts';
import { createCancellationSms, createCodeSms, createReceiptSms } from './sms-texts.ts';

/** A claimed message falls due again after this, which happens only if its process failed. */
const LEASE_SECONDS = MINUTE_SECONDS;

async function sendSms(
  { id: reference, kind }: PassMessageRow,
  pass: PassRow,
  { loader, config, sms }: Services,
): Promise<SmsResult> {
  const { userId, language } = await loader.getRow(cardsTable.byId, pass.cardId);
  const holder = await loader.getRow(usersTable.byId, userId);
  const to = pass.smsStatus ? pass.bearerPhone : holder.phone;
  if (!to) return { status: 'refused' };

  const { amountUv, expiresAt } = pass;
  const code = derivePassCode(pass.id, config);
  const fields = { network: config.network, language, amountUv, expiresAt, code };
  if (kind === 'cancellation') {
    return sms.send({ to, text: createCancellationSms(fields), reference });
  }
  if (kind === 'receipt') {
    if (!pass.transactionId) throw new Error(`Used pass ${pass.id} has no transactionId`);
    const sale = await loader.getRow(transactionsTable.byId, pass.transactionId);
    return sms.send({ to, text: createReceiptSms(fields, sale), reference });
  }
  if (pass.closedAt || !holder.phone) return { status: 'refused' };
  return sms.send({ to, text: createCodeSms(fields, holder.phone), reference });
}

async function processMessage(message: PassMessageRow, services: Services): Promise<void> {
  const pass = await services.loader.getRow(passesTable.byId, message.passId);
  // An earlier attempt may have reached the provider, and `SmsSender` forbids a resend.
  const { status }: SmsResult =
    message.attemptCount > 1 ? { status: 'unknown' } : await sendSms(message, pass, services);
  if (message.kind === 'code') await services.runner.run(recordSmsResult(pass, status));
  await services.database('passMessages').where({ id: message.id }).delete();
}

export async function sendDueMessages(services: Services, now: Date): Promise<number> {
  const { database } = services;
  const dueMessages = selectDueRows<PassMessageRow>(database, 'passMessages', 'dueAt', now);
  const messages = await database<PassMessageRow>('passMessages')
    .where(matchDueRows(dueMessages))
    .update(
      { attemptCount: database.raw('attempt_count + 1'), dueAt: addSeconds(now, LEASE_SECONDS) },
      '*',
    );
  await Promise.all(messages.map((message) => processMessage(message, services)));
  return messages.length;
}
