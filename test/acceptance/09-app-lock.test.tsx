import { screen } from 'expo-router/testing-library';

import { WRONG_PIN, enterPin, leaveApp, renderUnlockedApp } from '../lock-actions';
import { advanceTimers } from '../render-app';

async function reopenAndEnterFiveWrongPins() {
  const services = await renderUnlockedApp({ settings: { lockTimeoutSec: 60 } });
  await leaveApp(services, 61_000);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(WRONG_PIN);
  return services;
}

async function passTime(services, durationMs) {
  services.clock.advanceBy(durationMs);
  await advanceTimers(1000);
}

test('stays locked with input disabled after five wrong PINs', async () => {
  await reopenAndEnterFiveWrongPins();

  expect(screen.getByText('Too many wrong PINs. Try again in 0:30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('keeps input disabled for 29 seconds', async () => {
  const services = await reopenAndEnterFiveWrongPins();

  await passTime(services, 29_000);

  expect(screen.getByText('Too many wrong PINs. Try again in 0:01.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('accepts the correct PIN after 30 seconds', async () => {
  const services = await reopenAndEnterFiveWrongPins();

  await passTime(services, 30_000);
  await enterPin();

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
