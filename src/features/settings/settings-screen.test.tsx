import { screen } from 'expo-router/testing-library';

import appConfig from '../../../app.json';
import { WRONG_PIN, enterPin, leaveApp, renderUnlockedApp } from '../../../test/lock-actions';
import { launchApp, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const NEW_PIN = '90817263';
const LOCK_SWITCH = 'Lock with a PIN';
const BIOMETRICS_SWITCH = 'Unlock with biometrics';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function choosePin(pin, repeatedPin = pin) {
  await enterPin(pin);
  await enterPin(repeatedPin);
}

describe('turning the lock on', () => {
  async function openPinSetup() {
    const services = await renderApp({ url: '/settings' });
    await press(LOCK_SWITCH, 'switch');
    return services;
  }

  test('leaves the app unlocked', async () => {
    await openPinSetup();

    await choosePin(NEW_PIN);

    expect(getSwitch(LOCK_SWITCH)).toBeChecked();
  });

  test('requires the chosen PIN at the next launch', async () => {
    const services = await openPinSetup();
    await choosePin(NEW_PIN);

    await launchApp(services);
    await enterPin(NEW_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('starts again when the two entries differ', async () => {
    const services = await openPinSetup();

    await choosePin(NEW_PIN, WRONG_PIN);

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });

  test('stays off and reports the error when secure storage fails', async () => {
    const services = await openPinSetup();
    services.secureStorage.isFailing = true;

    await choosePin(NEW_PIN);

    expect(screen.getByText('Couldn’t save your PIN')).toBeOnTheScreen();
    await press('OK');
    expect(getSwitch(LOCK_SWITCH)).not.toBeChecked();
  });
});

describe('turning the lock off', () => {
  async function requestLockOff() {
    const services = await renderUnlockedApp({ url: '/settings' });
    await press(LOCK_SWITCH, 'switch');
    return services;
  }

  test('deletes the PIN once it is confirmed', async () => {
    const services = await requestLockOff();

    await enterPin();

    expect(getSwitch(LOCK_SWITCH)).not.toBeChecked();
    expect(services.secureStorage.items.size).toBe(0);
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    await requestLockOff();

    await press('Cancel');

    expect(getSwitch(LOCK_SWITCH)).toBeChecked();
  });

  test('is cancelled by a relock', async () => {
    const services = await requestLockOff();

    await leaveApp(services, 600_000);
    await enterPin();

    expect(getSwitch(LOCK_SWITCH)).toBeChecked();
  });

  test('shares the attempt limit with the lock screen', async () => {
    const services = await requestLockOff();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(WRONG_PIN);

    await launchApp(services);

    expect(screen.getByText('Too many wrong PINs. Try again in 0:30.')).toBeOnTheScreen();
  });
});

describe('changing the PIN', () => {
  test('requires the current PIN', async () => {
    await renderUnlockedApp({ url: '/settings' });
    await press('Change PIN');

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Confirm with your PIN')).toBeOnTheScreen();
  });

  test('replaces the previous PIN', async () => {
    const services = await renderUnlockedApp({ url: '/settings' });
    await press('Change PIN');
    await enterPin();
    await choosePin(NEW_PIN);
    await launchApp(services);

    await enterPin();
    expect(screen.getByText(/^Wrong PIN/)).toBeOnTheScreen();
    await enterPin(NEW_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('biometric unlock', () => {
  test('is not offered without an enrolled biometric', async () => {
    await renderUnlockedApp({ url: '/settings' });

    expect(screen.queryByText(BIOMETRICS_SWITCH)).toBeNull();
  });

  test.each([
    ['match', true],
    ['no-match', false],
  ])('after a prompt with the outcome %s, on is %s', async (outcome, checked) => {
    const services = await renderUnlockedApp({ url: '/settings' });
    services.biometrics.outcome = outcome;
    await leaveApp(services, 1000);

    await press(BIOMETRICS_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: BIOMETRICS_SWITCH, checked })).toBeOnTheScreen();
  });
});

test('applies a chosen timeout', async () => {
  const services = await renderUnlockedApp({ url: '/settings' });
  await press(/^Lock after/);
  await press('Immediately', 'radio');

  await leaveApp(services, 1);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('shows the version of the app', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText(`Daymark ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test('opens the privacy summary and the disclaimer', async () => {
  await renderApp({ url: '/settings' });

  await press('Privacy and disclaimer');

  expect(screen.getByText('No account, no server')).toBeOnTheScreen();
  expect(screen.getByText(/Day counts are planning aids/)).toBeOnTheScreen();
});

test('opens the licence text of a font', async () => {
  await renderApp({ url: '/settings' });
  await press('Open-source licences');

  await press(/^Newsreader/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
