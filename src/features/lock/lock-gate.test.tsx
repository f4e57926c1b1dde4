import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { enterPin, leaveApp, renderUnlockedApp, setLifecycleState } from '../../../test/lock-actions';
import { advanceTimers, renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

const isLockScreenShown = () => screen.queryByText('Enter your PIN') !== null;

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0, true],
  [60, 59_000, false],
  [60, 61_000, true],
  [300, 299_000, false],
  [300, 301_000, true],
])('with a timeout of %d s and %d ms in the background, locked is %s', async (lockTimeoutSec, durationMs, expected) => {
  const services = await renderUnlockedApp({ settings: { lockTimeoutSec } });

  await leaveApp(services, durationMs);

  expect(isLockScreenShown()).toBe(expected);
});

test('locks when the wall clock moved backwards in the background', async () => {
  const services = await renderUnlockedApp({ settings: { lockTimeoutSec: 300 } });
  await setLifecycleState(services, 'background');

  services.clock.timestamp -= 1000;
  await setLifecycleState(services, 'active');

  expect(isLockScreenShown()).toBe(true);
});

test('does not lock when the app is only inactive', async () => {
  const services = await renderUnlockedApp({ settings: { lockTimeoutSec: 0 } });

  await setLifecycleState(services, 'inactive');
  await setLifecycleState(services, 'active');

  expect(isLockScreenShown()).toBe(false);
});

test('covers the task switcher before the app locks', async () => {
  const services = await renderUnlockedApp({ settings: { lockTimeoutSec: 300 } });

  await setLifecycleState(services, 'inactive');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(services.screenProtection.isEnabled).toBe(true);
});

test('neither covers nor locks the app while the lock is off', async () => {
  const services = await renderApp({ settings: { lockTimeoutSec: 0 } });

  await setLifecycleState(services, 'background');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(services.screenProtection.isEnabled).toBe(false);
});

test('keeps the text of an open form across a relock', async () => {
  const services = await renderUnlockedApp({ url: '/document/new' });
  await typeText('Title', 'Work visa');
  await leaveApp(services, 600_000);
  expect(screen.queryByDisplayValue('Work visa')).toBeNull();

  await enterPin();

  expect(screen.getByDisplayValue('Work visa')).toBeOnTheScreen();
});

test('hides an open dialog while locked', async () => {
  const services = await renderUnlockedApp({ url: '/settings' });
  await press('Delete all data');

  await leaveApp(services, 600_000);

  expect(screen.queryByText('Delete all data?')).toBeNull();
});

if (Platform.OS === 'android') {
  test('leaves the app on Back instead of navigating beneath the lock', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const services = await renderUnlockedApp();
    act(() => router.push('/settings'));
    await advanceTimers();
    await leaveApp(services, 600_000);

    const [, handleBackPress] = addEventListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
}

describe('with an immediate timeout and an open picker', () => {
  async function openCamera({ systemUiCausesBackground }) {
    const services = await renderUnlockedApp({ url: '/document/new', settings: { lockTimeoutSec: 0 } });
    services.appLifecycle.systemUiCausesBackground = systemUiCausesBackground;
    let closePicker;
    services.pickers.takePhoto = () => new Promise((resolve) => (closePicker = () => resolve({ status: 'cancelled' })));
    await press(/^Add attachment/);
    await press(/^Take a photo/);
    return { services, closePicker: () => act(async () => closePicker()) };
  }

  test('stays unlocked when the picker returns after the app is active', async () => {
    const { services, closePicker } = await openCamera({ systemUiCausesBackground: true });

    await leaveApp(services, 120_000);
    await closePicker();

    expect(isLockScreenShown()).toBe(false);
  });

  test('stays unlocked when the picker returns before the app is active', async () => {
    const { services, closePicker } = await openCamera({ systemUiCausesBackground: true });

    await setLifecycleState(services, 'background');
    await closePicker();
    await setLifecycleState(services, 'active');

    expect(isLockScreenShown()).toBe(false);
  });

  test('locks after five minutes', async () => {
    const { services } = await openCamera({ systemUiCausesBackground: true });

    await leaveApp(services, 300_000);

    expect(isLockScreenShown()).toBe(true);
  });

  test('locks where a picker does not move the app to the background', async () => {
    const { services } = await openCamera({ systemUiCausesBackground: false });

    await leaveApp(services, 1000);

    expect(isLockScreenShown()).toBe(true);
  });
});
