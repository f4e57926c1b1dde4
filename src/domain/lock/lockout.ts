/** The number of consecutive wrong PINs that starts the first lockout. */
export const LOCKOUT_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;

/** Returns how long input stays disabled after `failedAttemptCount` consecutive wrong PINs. */
export function getLockoutDurationMs(failedAttemptCount: number): number {
  if (failedAttemptCount < LOCKOUT_ATTEMPT_COUNT) return 0;
  return FIRST_LOCKOUT_MS * 2 ** (failedAttemptCount - LOCKOUT_ATTEMPT_COUNT);
}

/** "0:30", "16:00" or "1:04:00". It rounds up, so that "0:00" is never shown while input is disabled. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const parts = hours > 0 ? [hours, minutes, secondCount % 60] : [minutes, secondCount % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}
