import { createStore, useStore } from 'zustand';

import { defineSingleton, useApplication } from '../application';
import { useJournal } from '../journal-store';

interface LockState {
  /** False at launch, so an enabled lock is closed from the first frame. */
  isAuthenticated: boolean;
  /** True until the automatic biometric prompt has been shown for the current lock. */
  isBiometricPromptDue: boolean;
}

export const getLockStore = defineSingleton(() =>
  createStore<LockState>(() => ({
    isAuthenticated: false,
    isBiometricPromptDue: true,
  })),
);

export function useLockState<Value>(selector: (state: LockState) => Value): Value {
  return useStore(getLockStore(useApplication()), selector);
}

export function useIsLockEnabled(): boolean {
  return useJournal((journal) => journal.settings.lockEnabled);
}

export function useIsLocked(): boolean {
  const isAuthenticated = useLockState((state) => state.isAuthenticated);
  return useIsLockEnabled() && !isAuthenticated;
}
