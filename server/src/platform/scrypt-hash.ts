import { scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import type { Config } from './config.ts';
import { computeHmac, createRandomToken } from './secrets.ts';

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

// With N = 2^14, r = 8 and p = 5, a hash takes 16 MiB, so concurrent sign-ins stay small in memory.
const BLOCK_SIZE = 8;
const PARALLELIZATION = 5;
const KEY_LENGTH = 32;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

async function deriveHash(
  secret: string,
  pepper: string,
  cost: number,
  salt: string,
): Promise<string> {
  const key = await deriveKey(computeHmac(pepper, 'scrypt', secret), salt, KEY_LENGTH, {
    N: 2 ** cost,
    r: BLOCK_SIZE,
    p: PARALLELIZATION,
    maxmem: MAX_MEMORY_BYTES,
  });
  return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

/** Hashes a PIN or a password with a new salt, as `scrypt$cost$salt$key`. */
export function createScryptHash(secret: string, config: Config): Promise<string> {
  return deriveHash(secret, config.pinPepper, config.scryptCost, createRandomToken());
}

/** Hashes `secret` with the cost and salt of `storedHash`, for comparison with it. */
export function recomputeScryptHash(
  secret: string,
  storedHash: string,
  config: Config,
): Promise<string> {
  const [, cost, salt = ''] = storedHash.split('$');
  return deriveHash(secret, config.pinPepper, Number(cost), salt);
}
