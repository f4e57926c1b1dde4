import { screen } from 'expo-router/testing-library';

import {
  WRONG_PIN,
  enableTestLock,
  enterPin,
  leaveApp,
  renderLockedApp,
  setLifecycleState,
} from '../../../test/lock-actions';
import { createTestServices } from '../../../test/node/create-test-services';
import { launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const getHomeTab = () => screen.queryByRole('tab', { name: 'Home' });

async function launchWithBiometrics(outcome, biometricEnabled = true) {
  const services = await createTestServices();
  await enableTestLock(services, { biometricEnabled });
  services.biometrics.outcome = outcome;
  await launchApp(services);
  return services;
}

describe('PIN', () => {
  test('unlocks a cold start', async () => {
    await renderLockedApp();
    expect(getHomeTab()).toBeNull();

    await enterPin();

    expect(getHomeTab()).toBeOnTheScreen();
  });

  test('shows the remaining attempts after a wrong PIN', async () => {
    await renderLockedApp();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left before a wait.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  });

  test('cannot be submitted with three digits', async () => {
    await renderLockedApp();

    for (const name of ['1', '2', '3', '4', 'Delete digit']) await press(name);

    expect(screen.getByRole('button', { name: 'Submit PIN' })).toBeDisabled();
  });

  test('ignores a ninth digit', async () => {
    await renderLockedApp();

    for (const digit of '123456789') await press(digit);

    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  test('unlock without a tap on a match', async () => {
    await launchWithBiometrics('match');

    expect(getHomeTab()).toBeOnTheScreen();
  });

  test.each(['no-match', 'error'])('fall back to the PIN on %s', async (outcome) => {
    await launchWithBiometrics(outcome);
    expect(getHomeTab()).toBeNull();

    await enterPin();

    expect(getHomeTab()).toBeOnTheScreen();
  });

  test('can be tried again with the button', async () => {
    const services = await launchWithBiometrics('no-match');
    services.biometrics.outcome = 'match';

    await press('Use biometrics');

    expect(getHomeTab()).toBeOnTheScreen();
  });

  test.each([
    ['not enrolled', 'not-enrolled', true],
    ['turned off', 'match', false],
  ])('are not offered when %s', async (_description, outcome, biometricEnabled) => {
    const services = await launchWithBiometrics(outcome, biometricEnabled);

    expect(screen.queryByText('Use biometrics')).toBeNull();
    expect(services.biometrics.promptCount).toBe(0);
  });

  test('do not prompt again when their own prompt made the app inactive', async () => {
    const services = await launchWithBiometrics('no-match');

    await setLifecycleState(services, 'inactive');
    await setLifecycleState(services, 'active');

    expect(services.biometrics.promptCount).toBe(1);
  });

  test('prompt once for each relock', async () => {
    const services = await launchWithBiometrics('match');

    await leaveApp(services, 60_000);

    expect(services.biometrics.promptCount).toBe(2);
  });

  test('are disabled during a lockout, also after a restart', async () => {
    const services = await launchWithBiometrics('no-match');
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(WRONG_PIN);
    services.biometrics.outcome = 'match';

    await launchApp(services);

    expect(screen.getByRole('button', { name: 'Use biometrics' })).toBeDisabled();
    expect(getHomeTab()).toBeNull();
  });
});

describe('a secure storage failure', () => {
  async function launchWithFailingStorage() {
    const services = await createTestServices();
    await enableTestLock(services, { biometricEnabled: true });
    services.biometrics.outcome = 'match';
    services.secureStorage.isFailing = true;
    await launchApp(services);
    return services;
  }

  test('leaves the app locked', async () => {
    await launchWithFailingStorage();

    expect(screen.getByText('Couldn’t check your PIN')).toBeOnTheScreen();
    expect(getHomeTab()).toBeNull();
  });

  test('can be retried', async () => {
    const services = await launchWithFailingStorage();
    services.secureStorage.isFailing = false;

    await press('Try again');

    expect(getHomeTab()).toBeOnTheScreen();
  });
});
