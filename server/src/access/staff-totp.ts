import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { computeHmac } from '../platform/secrets.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;

/** 160 random bits in base32. */
export function createTotpSecret(): string {
  return new Secret().base32;
}

/** The `otpauth://` URI that an authenticator app scans. */
export function buildTotpUri(secret: string, issuer: string, label: string): string {
  return new TOTP({ secret, issuer, label }).toString();
}

export function generateTotpCode(secret: string, now: Date): string {
  return new TOTP({ secret }).generate({ timestamp: now.getTime() });
}

/** The 30-second time step whose code is `code`, within one step of `now`. */
export function findTotpStep(secret: string, code: string, now: Date): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? undefined : totp.counter({ timestamp }) + stepOffset;
}

function deriveEncryptionKey(pepper: string): Buffer {
  return Buffer.from(computeHmac(pepper, 'totp-secret'), 'base64url');
}

/** Returns `nonce.ciphertext.tag`, under a key that the database never holds. */
export function encryptTotpSecret(secret: string, pepper: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(pepper), nonce);
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return [nonce, ciphertext, cipher.getAuthTag()]
    .map((part) => part.toString('base64url'))
    .join('.');
}

export function decryptTotpSecret(encryptedSecret: string, pepper: string): string {
  const parts = encryptedSecret.split('.').map((part): Buffer => Buffer.from(part, 'base64url'));
  const [nonce, ciphertext, tag] = parts as [Buffer, Buffer, Buffer];
  const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(pepper), nonce).setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
