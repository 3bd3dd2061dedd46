import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

/** 128 random bits. Hexadecimal survives any keyboard layout that a barcode scanner emulates. */
export function createRandomToken(): string {
  return randomBytes(16).toString('hex');
}

export function createRandomDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** For random tokens only. A guessable secret needs `computeHmac` or scrypt. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** The first of `parts` names the purpose, so that one key serves several. */
export function computeHmac(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(parts.join('\0')).digest('base64url');
}

/** Compares in constant time. */
export function areDigestsEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
