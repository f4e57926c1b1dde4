import type { Application } from '../application';
import { getJournal } from '../journal-store';
import { promptForBiometrics } from './biometrics';
import { getLockStore } from './lock-store';
import { getPinQueue, getPinStore } from './pin-store';
import { type PinVerdict, canAcceptAttempt, resetPinAttempts, verifyPin } from './verify-pin';

export async function unlockWithPin(application: Application, pin: string): Promise<PinVerdict> {
  const verdict = await verifyPin(application, pin);
  if (verdict === 'correct') getLockStore(application).setState({ isAuthenticated: true });
  return verdict;
}

/** Does nothing while biometrics are off, during a lockout, or while the PIN state is unknown. */
export async function unlockWithBiometrics(application: Application): Promise<void> {
  getLockStore(application).setState({ isBiometricPromptDue: false });
  if (!getJournal(application).settings.biometricEnabled || !canAcceptAttempt(application)) return;
  if (!(await promptForBiometrics(application))) return;

  await getPinQueue(application)(async () => {
    // A PIN submitted just before the prompt opened can have started a lockout since.
    if (!canAcceptAttempt(application)) return;
    try {
      await resetPinAttempts(application);
      getLockStore(application).setState({ isAuthenticated: true });
    } catch {
      getPinStore(application).setState({ status: 'unavailable' });
    }
  });
}
