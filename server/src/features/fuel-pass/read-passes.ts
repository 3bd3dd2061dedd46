import { RefusalError } from '@fuel-card/domain/refusal';
import type { Config } from '../../platform/config.ts';
import { defineSelector } from '../../platform/database/table.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Services } from '../../services.ts';
import { passesTable, type PassRow } from '../../tables/passes.ts';
import type { CreatedPass, Pass, PassClaim } from './contract.ts';
import { findPassSecret, hashPassCode } from './pass-secret.ts';

const MAX_LISTED_PASSES = 20;

const passByTokenHash = defineSelector(passesTable, 'tokenHash');
const passByCodeHash = defineSelector(passesTable, 'codeHash');

export function findPassBySecret(
  { code, phone }: PassClaim,
  { loader, config }: Services,
): Promise<PassRow | undefined> {
  return phone
    ? loader.findRow(passByCodeHash, hashPassCode(phone, code, config))
    : loader.findRow(passByTokenHash, hashToken(code));
}

/** Another holder's pass is `not_found`. */
export async function getHolderPass(
  passId: string,
  cardId: string,
  { loader }: Services,
): Promise<PassRow> {
  const pass = await loader.findRow(passesTable.byId, passId);
  if (pass?.cardId !== cardId) throw new RefusalError({ code: 'not_found' });
  return pass;
}

/** In descending order PostgreSQL sorts nulls first, so every active pass is listed. */
export function listPasses(cardId: string, { database }: Services): Promise<PassRow[]> {
  return database<PassRow>('passes')
    .where({ cardId })
    .orderBy('closedAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_PASSES);
}

/** Holds no secret and no phone number, so that it can be stored as an operation's answer. */
export function toCreatedPass({ id, amountUv, createdAt, expiresAt }: PassRow): CreatedPass {
  return { id, amountUv, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

export function toPass(row: PassRow, sessionId: string, config: Config): Pass {
  const { status, smsStatus } = row;
  return {
    ...toCreatedPass(row),
    status,
    ...(smsStatus && { smsStatus, recipientPhone: row.bearerPhone ?? undefined }),
    transactionId: row.transactionId ?? undefined,
    secret: findPassSecret(row, sessionId, config),
  };
}
