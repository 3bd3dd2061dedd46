import { randomInt } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import { chunk } from 'es-toolkit';
import type { Config } from '../platform/config.ts';
import { computeHmac } from '../platform/secrets.ts';
import type { Services } from '../services.ts';
import { registerTerminal } from './terminal-access.ts';

// 12 of these make 59 bits, too many to guess. 0, 1, i, l and o are left out as easy to confuse.
const CODE_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const CODE_LENGTH = 12;
const CODE_GROUP_LENGTH = 4;
const CODE_LIFETIME_SECONDS = DAY_SECONDS;

type Dependencies = Pick<Services, 'database' | 'config' | 'clock'>;

interface PairingCodeRow {
  codeHash: string;
  stationId: string;
  terminalName: string;
  expiresAt: Date;
}

function hashPairingCode(code: string, config: Config): string {
  return computeHmac(config.pinPepper, 'pairing-code', code);
}

/** Only the code's hash is stored, so this is the one time that it can be read. */
export async function createPairingCode(
  { stationId, terminalName }: Pick<PairingCodeRow, 'stationId' | 'terminalName'>,
  { database, config, clock }: Dependencies,
): Promise<{ code: string; expiresAt: Date }> {
  const characters = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  const codeHash = hashPairingCode(characters.join(''), config);
  const expiresAt = addSeconds(clock.now(), CODE_LIFETIME_SECONDS);
  await database('pairingCodes').where('expiresAt', '<=', clock.now()).delete();
  await database('pairingCodes').insert({ codeHash, stationId, terminalName, expiresAt });
  const groups = chunk(characters, CODE_GROUP_LENGTH).map((group) => group.join(''));
  return { code: groups.join('-').toUpperCase(), expiresAt };
}

/** Uses up `code`, as `typedCodeSchema` normalizes it, and registers its terminal. */
export function redeemPairingCode(
  code: string,
  { database, config, clock }: Dependencies,
): Promise<{ id: string; credential: string }> {
  return database.transaction(async (transaction) => {
    const [pairing] = await transaction<PairingCodeRow>('pairingCodes')
      .where({ codeHash: hashPairingCode(code, config) })
      .where('expiresAt', '>', clock.now())
      .delete('*');
    if (!pairing) throw new RefusalError({ code: 'code_invalid' });
    const { stationId, terminalName } = pairing;
    return registerTerminal(transaction, { stationId, name: terminalName, createdAt: clock.now() });
  });
}
