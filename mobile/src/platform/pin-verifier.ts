import { MAX_PIN_ATTEMPTS } from '@fuel-card/domain/pin';
import type { Refusal } from '@fuel-card/domain/refusal';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { KeyValueStore } from './device.ts';
import { createRandomKey } from './holder-stores.ts';

const SECRET_KEY = 'pin-verifier';
const SERVER_CHECK_REQUIRED: Refusal = { code: 'pin_required', reason: 'server_check_required' };

interface StoredVerifier {
  salt: string;
  digest: string;
  attemptsLeft: number;
}

/** Checks the PIN without the server. Only the server's approval restores used-up attempts. */
export interface PinVerifier {
  savePin: (pin: string) => Promise<void>;
  /** Resolves with undefined if `pin` matches. */
  checkPin: (pin: string) => Promise<Refusal | undefined>;
  deletePin: () => Promise<void>;
}

// A slow hash would not protect 10,000 candidates. The keychain and the attempt limit do.
function computeDigest(pin: string, salt: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(salt), utf8ToBytes(pin)));
}

export function createPinVerifier(secrets: KeyValueStore): PinVerifier {
  function writeVerifier(verifier: StoredVerifier): Promise<void> {
    return secrets.setItem(SECRET_KEY, JSON.stringify(verifier));
  }

  function savePin(pin: string): Promise<void> {
    const salt = createRandomKey();
    return writeVerifier({
      salt,
      digest: computeDigest(pin, salt),
      attemptsLeft: MAX_PIN_ATTEMPTS,
    });
  }

  function deletePin(): Promise<void> {
    return secrets.removeItem(SECRET_KEY);
  }

  async function checkPin(pin: string): Promise<Refusal | undefined> {
    const json = await secrets.getItem(SECRET_KEY);
    if (json === null) return SERVER_CHECK_REQUIRED;
    const verifier = JSON.parse(json) as StoredVerifier;
    if (computeDigest(pin, verifier.salt) === verifier.digest) {
      if (verifier.attemptsLeft < MAX_PIN_ATTEMPTS) await savePin(pin);
      return undefined;
    }
    const attemptsLeft = verifier.attemptsLeft - 1;
    if (attemptsLeft === 0) {
      await deletePin();
      return SERVER_CHECK_REQUIRED;
    }
    await writeVerifier({ ...verifier, attemptsLeft });
    return { code: 'wrong_pin', attemptsLeft };
  }

  return { savePin, checkPin, deletePin };
}

/** Whether the server now gives right and wrong PINs the same answer. */
export function isCardBlocked({ code, attemptsLeft }: Refusal): boolean {
  return code === 'card_blocked' || (code === 'wrong_pin' && attemptsLeft === 0);
}
