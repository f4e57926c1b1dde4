import { getLockoutDurationMs } from '../../domain/lock/lockout';
import type { Application } from '../application';
import { NO_FAILED_ATTEMPTS, matchesPinCredential, readPinCredential, writePinAttempts } from './pin-storage';
import { getPinQueue, getPinStore, getRemainingLockoutMs, loadPinState, setPinAttempts } from './pin-store';

/** `refused`: no verdict, because of a lockout or a secure storage failure. The PIN store says which. */
export type PinVerdict = 'correct' | 'incorrect' | 'refused';

export function canAcceptAttempt(application: Application): boolean {
  return getPinStore(application).getState().status === 'ready' && getRemainingLockoutMs(application) === 0;
}

/** Must run inside the PIN queue. */
export async function resetPinAttempts(application: Application): Promise<void> {
  await writePinAttempts(application.services, NO_FAILED_ATTEMPTS);
  setPinAttempts(application, NO_FAILED_ATTEMPTS);
}

/** Checks `pin` under the attempt limit. */
export async function verifyPin(application: Application, pin: string): Promise<PinVerdict> {
  await loadPinState(application);
  return getPinQueue(application)(async () => {
    if (!canAcceptAttempt(application)) return 'refused';
    try {
      return await countAndCheckAttempt(application, pin);
    } catch {
      getPinStore(application).setState({ status: 'unavailable' });
      return 'refused';
    }
  });
}

async function countAndCheckAttempt(application: Application, pin: string): Promise<PinVerdict> {
  const { services } = application;
  const store = getPinStore(application);
  const credential = await readPinCredential(services);
  if (!credential) {
    store.setState({ status: 'missing' });
    return 'refused';
  }

  // The attempt is stored as a failure before the check, so that ending the process cannot leave it uncounted.
  const failedAttemptCount = store.getState().failedAttemptCount + 1;
  const attempts = { failedAttemptCount, remainingLockoutMs: getLockoutDurationMs(failedAttemptCount) };
  await writePinAttempts(services, attempts);

  if (await matchesPinCredential(services, pin, credential)) {
    await resetPinAttempts(application);
    return 'correct';
  }
  setPinAttempts(application, attempts);
  return 'incorrect';
}
