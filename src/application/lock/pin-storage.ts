import { areEqualInConstantTime } from '../../domain/lock/pin';
import type { Services } from '../../infrastructure/services';

export const PIN_CREDENTIAL_KEY = 'lock.credential';
export const PIN_ATTEMPTS_KEY = 'lock.attempts';

const SALT_BYTE_COUNT = 16;
const PBKDF2_ITERATION_COUNT = 200_000;

/** `salt` and `hash` are base64. They share one item, so that an interrupted write cannot separate them. */
export interface PinCredential {
  salt: string;
  hash: string;
  iterationCount: number;
}

export interface PinAttempts {
  failedAttemptCount: number;
  remainingLockoutMs: number;
}

export const NO_FAILED_ATTEMPTS: PinAttempts = { failedAttemptCount: 0, remainingLockoutMs: 0 };

export async function writePinCredential({ cryptography, secureStorage }: Services, pin: string): Promise<void> {
  const salt = await cryptography.generateRandomBytes(SALT_BYTE_COUNT);
  const hash = await cryptography.deriveKey(new TextEncoder().encode(pin), salt, PBKDF2_ITERATION_COUNT);
  const credential: PinCredential = {
    salt: cryptography.encodeBase64(salt),
    hash: cryptography.encodeBase64(hash),
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
  await secureStorage.setItem(PIN_CREDENTIAL_KEY, JSON.stringify(credential));
}

/** Resolves to null when no PIN is stored, which includes the loss of the Android Keystore key. */
export async function readPinCredential({ secureStorage }: Services): Promise<PinCredential | null> {
  const item = await secureStorage.getItem(PIN_CREDENTIAL_KEY);
  return item === null ? null : (JSON.parse(item) as PinCredential);
}

export async function matchesPinCredential(
  { cryptography }: Services,
  pin: string,
  { salt, hash, iterationCount }: PinCredential,
): Promise<boolean> {
  const secret = new TextEncoder().encode(pin);
  const actualHash = await cryptography.deriveKey(secret, cryptography.decodeBase64(salt), iterationCount);
  return areEqualInConstantTime(actualHash, cryptography.decodeBase64(hash));
}

export function writePinAttempts({ secureStorage }: Services, attempts: PinAttempts): Promise<void> {
  return secureStorage.setItem(PIN_ATTEMPTS_KEY, JSON.stringify(attempts));
}

export async function readPinAttempts({ secureStorage }: Services): Promise<PinAttempts> {
  const item = await secureStorage.getItem(PIN_ATTEMPTS_KEY);
  return item === null ? NO_FAILED_ATTEMPTS : (JSON.parse(item) as PinAttempts);
}

export async function deletePinItems({ secureStorage }: Services): Promise<void> {
  await secureStorage.deleteItem(PIN_CREDENTIAL_KEY);
  await secureStorage.deleteItem(PIN_ATTEMPTS_KEY);
}
