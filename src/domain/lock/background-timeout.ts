/** The longest time that a picker, share sheet or permission prompt defers the lock. */
const SYSTEM_UI_TIMEOUT_MS = 300_000;
/** Network time synchronisation adjusts the wall clock by up to this much. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface BackgroundInterval {
  wallClockMs: number;
  /** Can be shorter than `wallClockMs`, because the monotonic clock stops while the device sleeps. */
  monotonicMs: number;
  isCausedBySystemUi: boolean;
}

export function hasBackgroundTimeoutExpired(interval: BackgroundInterval, timeoutSec: number): boolean {
  const { wallClockMs, monotonicMs, isCausedBySystemUi } = interval;
  const hasClockMovedBackwards = wallClockMs < Math.max(0, monotonicMs - CLOCK_DRIFT_TOLERANCE_MS);
  const timeoutMs = Math.max(timeoutSec * 1000, isCausedBySystemUi ? SYSTEM_UI_TIMEOUT_MS : 0);
  return hasClockMovedBackwards || wallClockMs >= timeoutMs;
}
