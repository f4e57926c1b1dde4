import { createStore, useStore } from 'zustand';

import { type Application, defineSingleton, useApplication } from '../application';
import { getJournal } from '../journal-store';
import { getLockStore } from './lock-store';
import { type PinVerdict, verifyPin } from './verify-pin';

interface ConfirmationState {
  /** Settles the pending request. Null when there is none. */
  resolve: ((isConfirmed: boolean) => void) | null;
}

const getConfirmationStore = defineSingleton(() => createStore<ConfirmationState>(() => ({ resolve: null })));

export function useIsPinConfirmationPending(): boolean {
  return useStore(getConfirmationStore(useApplication()), (state) => state.resolve !== null);
}

/** A request made while another is pending, or while the app is locked, resolves to false. */
export async function requestPinConfirmation(application: Application): Promise<boolean> {
  if (!getJournal(application).settings.lockEnabled) return true;
  const store = getConfirmationStore(application);
  if (store.getState().resolve || !getLockStore(application).getState().isAuthenticated) return false;
  return new Promise((resolve) => store.setState({ resolve }));
}

export async function submitPinConfirmation(application: Application, pin: string): Promise<PinVerdict> {
  const verdict = await verifyPin(application, pin);
  if (verdict === 'correct') settlePinConfirmation(application, true);
  return verdict;
}

export function cancelPinConfirmation(application: Application): void {
  settlePinConfirmation(application, false);
}

function settlePinConfirmation(application: Application, isConfirmed: boolean): void {
  const store = getConfirmationStore(application);
  store.getState().resolve?.(isConfirmed);
  store.setState({ resolve: null });
}
