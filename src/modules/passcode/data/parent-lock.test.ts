import { addSeconds } from 'date-fns/addSeconds';
import { subYears } from 'date-fns/subYears';

import { createFakeSecureStore } from '@dev/fakes/fake-stores';
import { SAMPLE_RECOVERY_PHRASE } from '@dev/profiles';

import {
  changePasscode,
  createParentLock,
  deleteParentLock,
  loadAttemptState,
  verifyPasscode,
  verifyRecoveryPhrase,
} from './parent-lock';
import { getLockoutSeconds } from '../logic/lockout';

const NOW = new Date('2027-03-10T15:00:00');
const PASSCODE = '2468';

let storedValues;
let secureStore;

beforeEach(async () => {
  storedValues = {};
  secureStore = createFakeSecureStore(storedValues);
  await createParentLock(secureStore, PASSCODE, SAMPLE_RECOVERY_PHRASE);
});

async function failAttempts(attemptCount, now = NOW) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await verifyPasscode(secureStore, '0000', now);
  }
}

async function readLockoutSeconds(now = NOW) {
  return getLockoutSeconds((await loadAttemptState(secureStore, now)).lockedUntil, now);
}

it('stores neither the passcode nor a phrase word as text', () => {
  expect(JSON.stringify(storedValues)).not.toMatch(/"2468\\?"|sausage/);
});

it('stores different hashes for the same secrets', async () => {
  const firstLock = JSON.parse(storedValues.parentLock);

  await createParentLock(secureStore, PASSCODE, SAMPLE_RECOVERY_PHRASE);

  const secondLock = JSON.parse(storedValues.parentLock);
  expect(secondLock.passcodeHash).not.toBe(firstLock.passcodeHash);
  expect(secondLock.recoveryHash).not.toBe(firstLock.recoveryHash);
});

it('accepts the correct passcode on the fifth attempt, without a lockout', async () => {
  await failAttempts(4);

  expect(await verifyPasscode(secureStore, PASSCODE, NOW)).toBe(true);
  expect(await readLockoutSeconds()).toBe(0);
});

it('rejects the correct passcode until the lockout ends', async () => {
  await failAttempts(5);

  expect(await verifyPasscode(secureStore, PASSCODE, addSeconds(NOW, 59))).toBe(false);
  expect(await verifyPasscode(secureStore, PASSCODE, addSeconds(NOW, 60))).toBe(true);
});

it('doubles each further lockout', async () => {
  const durations = [];
  let now = NOW;
  for (let lockout = 0; lockout < 4; lockout++) {
    await failAttempts(5, now);
    durations.push(await readLockoutSeconds(now));
    now = addSeconds(now, durations.at(-1));
  }

  expect(durations).toEqual([60, 120, 240, 480]);
});

it('returns to 60 seconds after a correct passcode', async () => {
  const later = addSeconds(NOW, 60);
  await failAttempts(5);
  await verifyPasscode(secureStore, PASSCODE, later);

  await failAttempts(5, later);

  expect(await readLockoutSeconds(later)).toBe(60);
});

it('ends a lockout after its own duration when the clock was set back', async () => {
  const earlier = subYears(NOW, 1);
  await failAttempts(5);

  expect(await readLockoutSeconds(earlier)).toBe(60);
  expect(await verifyPasscode(secureStore, PASSCODE, addSeconds(earlier, 60))).toBe(true);
});

it('gives no verdict when the attempt cannot be stored', async () => {
  jest.spyOn(secureStore, 'setItem').mockRejectedValue(new Error('keystore failure'));

  await expect(verifyPasscode(secureStore, PASSCODE, NOW)).rejects.toThrow('keystore failure');
});

it('counts an attempt whose process ends after the first write', async () => {
  const { setItem } = secureStore;
  secureStore.setItem = jest
    .fn()
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('process killed'));

  await expect(verifyPasscode(secureStore, PASSCODE, NOW)).rejects.toThrow('process killed');

  expect((await loadAttemptState(secureStore, NOW)).failedAttempts).toBe(1);
});

it('accepts no passcode without a stored lock', async () => {
  await deleteParentLock(secureStore);

  await expect(verifyPasscode(secureStore, PASSCODE, NOW)).rejects.toThrow('parentLock');
});

describe('changePasscode', () => {
  it('replaces the old passcode', async () => {
    await changePasscode(secureStore, '1357');

    expect(await verifyPasscode(secureStore, PASSCODE, NOW)).toBe(false);
    expect(await verifyPasscode(secureStore, '1357', NOW)).toBe(true);
  });

  it('keeps the recovery phrase', async () => {
    await changePasscode(secureStore, '1357');

    expect(await verifyRecoveryPhrase(secureStore, SAMPLE_RECOVERY_PHRASE)).toBe(true);
  });
});
