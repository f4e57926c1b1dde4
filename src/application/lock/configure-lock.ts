import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, isValidPin } from '../../domain/lock/pin';
import type { Application } from '../application';
import { updateSettings } from '../update-settings';
import { promptForBiometrics } from './biometrics';
import { getLockStore } from './lock-store';
import { deletePinItems, writePinCredential } from './pin-storage';
import { getPinQueue, getPinStore } from './pin-store';
import { resetPinAttempts } from './verify-pin';

/** On rejection the previous PIN is still in effect. */
export async function changePin(application: Application, pin: string): Promise<void> {
  if (!isValidPin(pin)) throw new Error(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  await getPinQueue(application)(async () => {
    await resetPinAttempts(application);
    await writePinCredential(application.services, pin);
  });
}

/** The PIN is stored before the setting, so that an interruption cannot leave a lock without a PIN. */
export async function enableLock(application: Application, pin: string): Promise<void> {
  await changePin(application, pin);
  getLockStore(application).setState({ isAuthenticated: true });
  await updateSettings(application, { lockEnabled: true });
}

export async function disableLock(application: Application): Promise<void> {
  await updateSettings(application, { lockEnabled: false, biometricEnabled: false });
  await discardPin(application);
}

/** Deletes the PIN of a lock that is off. It never rejects, because every launch without a lock repeats it. */
export function discardPin(application: Application): Promise<void> {
  const store = getPinStore(application);
  return getPinQueue(application)(async () => {
    store.setState(store.getInitialState());
    await deletePinItems(application.services).catch(() => undefined);
  });
}

/** Turns biometric unlock on only after a match. Resolves to false when there was none. */
export async function enableBiometrics(application: Application): Promise<boolean> {
  const isMatch = await promptForBiometrics(application);
  if (isMatch) await updateSettings(application, { biometricEnabled: true });
  return isMatch;
}
