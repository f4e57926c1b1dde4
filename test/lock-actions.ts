import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from './node/create-test-services';
import { TEST_PIN, enableTestLock } from './node/enable-test-lock';
import { advanceTimers, launchApp } from './render-app';
import { press, typeText } from './user-actions';

export { TEST_PIN, WRONG_PIN, enableTestLock } from './node/enable-test-lock';

/** Types `pin` on the keypad that is on screen, and submits it. */
export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  await press('Submit PIN');
}

/** As `renderApp`, with the lock enabled. It stops at the lock screen. */
export async function renderLockedApp({ url, ...options } = {}) {
  const services = await createTestServices(options);
  await enableTestLock(services);
  await launchApp(services, url);
  return services;
}

/** As `renderApp`, with the lock enabled and the PIN already entered. */
export async function renderUnlockedApp(options) {
  const services = await renderLockedApp(options);
  await enterPin();
  return services;
}

export async function setLifecycleState(services, state) {
  act(() => services.appLifecycle.setState(state));
  await advanceTimers();
}

/** Moves the app to the background for `durationMs`, and reopens it. */
export async function leaveApp(services, durationMs) {
  await setLifecycleState(services, 'background');
  services.clock.advanceBy(durationMs);
  await setLifecycleState(services, 'active');
}

/** Deletes all data from the Settings screen, which must be open. The app is then at first run. */
export async function deleteAllData() {
  await press('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');
}
