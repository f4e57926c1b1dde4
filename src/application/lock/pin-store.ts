import { createStore, useStore } from 'zustand';

import { createTaskQueue } from '../../domain/task-queue';
import { type Application, defineSingleton, useApplication } from '../application';
import { NO_FAILED_ATTEMPTS, type PinAttempts, readPinAttempts, readPinCredential } from './pin-storage';

export interface PinState extends PinAttempts {
  /** `missing`: secure storage holds no PIN. `unavailable`: a call to secure storage rejected. */
  status: 'loading' | 'ready' | 'missing' | 'unavailable';
  /** The end of the lockout, on the monotonic clock. */
  lockoutDeadlineMs: number;
}

export const getPinStore = defineSingleton(() =>
  createStore<PinState>(() => ({ status: 'loading', lockoutDeadlineMs: 0, ...NO_FAILED_ATTEMPTS })),
);

/** Orders every access to the PIN items, so that each attempt sees the count left by the previous one. */
export const getPinQueue = defineSingleton(createTaskQueue);

export function usePinState(): PinState {
  return useStore(getPinStore(useApplication()));
}

export function getRemainingLockoutMs(application: Application): number {
  const { lockoutDeadlineMs } = getPinStore(application).getState();
  return Math.max(0, lockoutDeadlineMs - application.services.clock.getMonotonicMs());
}

/** Mirrors `attempts`, which secure storage already holds, and starts their lockout now. */
export function setPinAttempts(application: Application, attempts: PinAttempts): void {
  const lockoutDeadlineMs = application.services.clock.getMonotonicMs() + attempts.remainingLockoutMs;
  getPinStore(application).setState({ ...attempts, lockoutDeadlineMs, status: 'ready' });
}

/** Fills the store from secure storage, unless it is already `ready`. A failure is reported through `status`. */
export function loadPinState(application: Application): Promise<void> {
  const store = getPinStore(application);
  return getPinQueue(application)(async () => {
    if (store.getState().status === 'ready') return;
    try {
      if ((await readPinCredential(application.services)) === null) store.setState({ status: 'missing' });
      else setPinAttempts(application, await readPinAttempts(application.services));
    } catch {
      store.setState({ status: 'unavailable' });
    }
  });
}
