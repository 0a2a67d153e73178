export const PASSCODE_LENGTH = 4;

const MAX_FAILED_ATTEMPTS = 5;
const FIRST_LOCKOUT_MS = 60_000;

export interface AttemptState {
  failedAttempts: number;
  lockoutCount: number;
  /** Milliseconds since the epoch. */
  lockedUntil: number | null;
}

export const INITIAL_ATTEMPT_STATE: AttemptState = {
  failedAttempts: 0,
  lockoutCount: 0,
  lockedUntil: null,
};

/**
 * The duration has no upper bound: advancing the device clock skips a lockout, and doubling
 * exhausts the clock's range after about 30 of them. The recovery phrase ends any lockout.
 */
function getLockoutDuration(lockoutCount: number): number {
  return FIRST_LOCKOUT_MS * 2 ** (lockoutCount - 1);
}

export function recordFailedAttempt(state: AttemptState, now: Date): AttemptState {
  const failedAttempts = state.failedAttempts + 1;
  if (failedAttempts < MAX_FAILED_ATTEMPTS) {
    return { failedAttempts, lockoutCount: state.lockoutCount, lockedUntil: null };
  }
  const lockoutCount = state.lockoutCount + 1;
  const lockedUntil = now.getTime() + getLockoutDuration(lockoutCount);
  return { failedAttempts: 0, lockoutCount, lockedUntil };
}

/** Returns `lockedUntil`, bounded so that a clock that was set back cannot extend a lockout. */
export function clampLockedUntil(state: AttemptState, now: Date): number | null {
  return state.lockedUntil === null
    ? null
    : Math.min(state.lockedUntil, now.getTime() + getLockoutDuration(state.lockoutCount));
}

export function getLockoutSeconds(lockedUntil: number | null, now: Date): number {
  return lockedUntil === null ? 0 : Math.max(0, Math.ceil((lockedUntil - now.getTime()) / 1000));
}

export function getRemainingAttempts(state: AttemptState): number {
  return MAX_FAILED_ATTEMPTS - state.failedAttempts;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
