import type { Application } from '../application';
import { writePinAttempts } from './pin-storage';
import { getPinQueue, getPinStore, getRemainingLockoutMs } from './pin-store';

const TICK_MS = 1000;
/** A restart resumes from the last stored value, so it lengthens a lockout by at most this much. */
const SAVE_INTERVAL_MS = 5000;

/** Counts a lockout down in the PIN store and saves its progress. Returns a function that stops it. */
export function watchLockout(application: Application): () => void {
  const store = getPinStore(application);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    const { remainingLockoutMs } = store.getState();
    if (remainingLockoutMs > 0) timer = setTimeout(handleTick, remainingLockoutMs % TICK_MS || TICK_MS);
  }

  function handleTick(): void {
    const previousIntervalIndex = Math.ceil(store.getState().remainingLockoutMs / SAVE_INTERVAL_MS);
    const remainingLockoutMs = getRemainingLockoutMs(application);
    store.setState({ remainingLockoutMs });
    if (Math.ceil(remainingLockoutMs / SAVE_INTERVAL_MS) === previousIntervalIndex) return;
    // A failed write leaves the earlier, longer value in secure storage.
    saveLockoutProgress(application).catch(() => undefined);
  }

  scheduleTick();
  const unsubscribe = store.subscribe(scheduleTick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function saveLockoutProgress(application: Application): Promise<void> {
  return getPinQueue(application)(async () => {
    const { status, failedAttemptCount, remainingLockoutMs } = getPinStore(application).getState();
    if (status === 'ready') await writePinAttempts(application.services, { failedAttemptCount, remainingLockoutMs });
  });
}
