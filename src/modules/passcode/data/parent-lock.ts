import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SecureStore } from '@/services/secure-store/secure-store';

import {
  clampLockedUntil,
  getLockoutSeconds,
  INITIAL_ATTEMPT_STATE,
  recordFailedAttempt,
  type AttemptState,
} from '../logic/lockout';
import { parsePhraseWords } from '../logic/recovery-phrase';

// One key holds the whole record, so that every write is atomic.
const PARENT_LOCK_KEY = 'parentLock';

interface ParentLock {
  passcodeHash: string;
  passcodeSalt: string;
  recoveryHash: string;
  recoverySalt: string;
  attempts: AttemptState;
}

// No key stretching protects 10,000 possible passcodes; the keystore and the lockout do.
function hashSecret(secret: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${secret}`);
}

function hashPhrase(phrase: string, salt: string): Promise<string> {
  return hashSecret(parsePhraseWords(phrase).join(' '), salt);
}

async function createPasscodeFields(
  passcode: string
): Promise<Omit<ParentLock, 'recoveryHash' | 'recoverySalt'>> {
  const passcodeSalt = randomUUID();
  const passcodeHash = await hashSecret(passcode, passcodeSalt);
  return { passcodeHash, passcodeSalt, attempts: INITIAL_ATTEMPT_STATE };
}

async function findParentLock(secureStore: SecureStore): Promise<ParentLock | null> {
  const json = await secureStore.getItem(PARENT_LOCK_KEY);
  return json === null ? null : (JSON.parse(json) as ParentLock);
}

async function getParentLock(secureStore: SecureStore): Promise<ParentLock> {
  const lock = await findParentLock(secureStore);
  if (!lock) {
    throw new Error(`Secure storage has no value for the key ${PARENT_LOCK_KEY}`);
  }
  return lock;
}

function saveParentLock(secureStore: SecureStore, lock: ParentLock): Promise<void> {
  return secureStore.setItem(PARENT_LOCK_KEY, JSON.stringify(lock));
}

export async function createParentLock(
  secureStore: SecureStore,
  passcode: string,
  recoveryPhrase: string
): Promise<void> {
  const recoverySalt = randomUUID();
  await saveParentLock(secureStore, {
    ...(await createPasscodeFields(passcode)),
    recoveryHash: await hashPhrase(recoveryPhrase, recoverySalt),
    recoverySalt,
  });
}

export function deleteParentLock(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(PARENT_LOCK_KEY);
}

/** Resolves to null when no lock is stored. Stores the correction for a clock that was set back. */
export async function loadAttemptState(
  secureStore: SecureStore,
  now: Date
): Promise<AttemptState | null> {
  const lock = await findParentLock(secureStore);
  if (!lock) {
    return null;
  }
  const attempts = { ...lock.attempts, lockedUntil: clampLockedUntil(lock.attempts, now) };
  if (attempts.lockedUntil !== lock.attempts.lockedUntil) {
    await saveParentLock(secureStore, { ...lock, attempts });
  }
  return attempts;
}

/** Counts the attempt. Resolves to false during a lockout, whatever `passcode` is. */
export async function verifyPasscode(
  secureStore: SecureStore,
  passcode: string,
  now: Date
): Promise<boolean> {
  const lock = await getParentLock(secureStore);
  if (getLockoutSeconds(lock.attempts.lockedUntil, now) > 0) {
    return false;
  }
  // The failure is stored before the comparison, so that a killed process gains no attempt.
  await saveParentLock(secureStore, { ...lock, attempts: recordFailedAttempt(lock.attempts, now) });
  const isCorrect = (await hashSecret(passcode, lock.passcodeSalt)) === lock.passcodeHash;
  if (isCorrect) {
    await saveParentLock(secureStore, { ...lock, attempts: INITIAL_ATTEMPT_STATE });
  }
  return isCorrect;
}

export async function verifyRecoveryPhrase(
  secureStore: SecureStore,
  phrase: string
): Promise<boolean> {
  const lock = await getParentLock(secureStore);
  return (await hashPhrase(phrase, lock.recoverySalt)) === lock.recoveryHash;
}

/** Replaces the passcode and ends any lockout. The recovery phrase stays valid. */
export async function changePasscode(secureStore: SecureStore, passcode: string): Promise<void> {
  const lock = await getParentLock(secureStore);
  await saveParentLock(secureStore, { ...lock, ...(await createPasscodeFields(passcode)) });
}
