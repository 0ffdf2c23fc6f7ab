import type { Cryptography } from '@/services/cryptography';

export const PIN_LENGTH = 6;
export const MAX_FAILED_PIN_COUNT = 5;

/** A salted hash. It keeps the digits out of storage, but only the attempt limit resists guessing. */
export interface PinVerifier {
  salt: string;
  hash: string;
}

const DIGIT_RUNS = ['01234567890', '09876543210'];
const REPEATED_GROUP = /^(\d{1,3})\1+$/;
const REPEATED_DIGITS = /^((\d)\2+)+$/;
const KEYPAD_PATTERNS = ['147258', '258369', '159753', '159357', '789456', '123654', '123321', '102030'];

/** Whether `pin` is a run (123456), a repetition (121212, 112233) or a common shape on the keypad. */
export function isGuessablePin(pin: string): boolean {
  return (
    DIGIT_RUNS.some((run) => run.includes(pin)) ||
    REPEATED_GROUP.test(pin) ||
    REPEATED_DIGITS.test(pin) ||
    KEYPAD_PATTERNS.includes(pin)
  );
}

export async function createPinVerifier(cryptography: Cryptography, pin: string): Promise<PinVerifier> {
  const salt = cryptography.createUuid();
  return { salt, hash: await cryptography.hashText(salt + pin) };
}

export async function isMatchingPin(cryptography: Cryptography, verifier: PinVerifier, pin: string) {
  return (await cryptography.hashText(verifier.salt + pin)) === verifier.hash;
}
