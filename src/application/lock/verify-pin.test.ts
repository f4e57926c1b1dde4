import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { TEST_PIN, WRONG_PIN, enableTestLock } from '../../../test/node/enable-test-lock';
import { PIN_ATTEMPTS_KEY } from './pin-storage';
import { getRemainingLockoutMs, loadPinState } from './pin-store';
import { verifyPin } from './verify-pin';
import { watchLockout } from './watch-lockout';

async function launchAfterFailures(failedAttemptCount) {
  const services = await createTestServices();
  await enableTestLock(services);
  const application = await launchTestApplication(services);
  for (let index = 0; index < failedAttemptCount; index++) await verifyPin(application, WRONG_PIN);
  return { services, application };
}

async function getLockoutAfterRelaunch(services) {
  const application = await launchTestApplication(services);
  await loadPinState(application);
  return getRemainingLockoutMs(application);
}

async function waitInApp(application, durationMs) {
  jest.useFakeTimers();
  const stopWatching = watchLockout(application);
  application.services.clock.advanceBy(durationMs);
  await jest.advanceTimersByTimeAsync(1000);
  stopWatching();
  jest.useRealTimers();
}

test('accepts the correct PIN as the fifth attempt', async () => {
  const { application } = await launchAfterFailures(4);

  expect(await verifyPin(application, TEST_PIN)).toBe('correct');
});

test('resets the failure count after the correct PIN', async () => {
  const { services, application } = await launchAfterFailures(4);
  await verifyPin(application, TEST_PIN);

  await verifyPin(application, WRONG_PIN);

  expect(await getLockoutAfterRelaunch(services)).toBe(0);
});

test('refuses the correct PIN during a lockout', async () => {
  const { application } = await launchAfterFailures(5);

  expect(await verifyPin(application, TEST_PIN)).toBe('refused');
});

test('doubles the lockout on the sixth failure', async () => {
  const { services, application } = await launchAfterFailures(5);
  services.clock.advanceBy(30_000);

  await verifyPin(application, WRONG_PIN);

  expect(getRemainingLockoutMs(application)).toBe(60_000);
});

test('counts concurrent submissions one after another', async () => {
  const { application } = await launchAfterFailures(4);

  const verdicts = await Promise.all([verifyPin(application, WRONG_PIN), verifyPin(application, TEST_PIN)]);

  expect(verdicts).toEqual(['incorrect', 'refused']);
});

test('counts an attempt when the process ends during the check', async () => {
  const { services, application } = await launchAfterFailures(4);
  await new Promise((resolve) => {
    services.cryptography.deriveKey = () => new Promise(() => resolve());
    void verifyPin(application, WRONG_PIN);
  });

  expect(await getLockoutAfterRelaunch(services)).toBe(30_000);
});

test('does not check a PIN when the attempt cannot be stored', async () => {
  const { services, application } = await launchAfterFailures(0);
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('keychain error'));
  const deriveKey = jest.spyOn(services.cryptography, 'deriveKey');

  expect(await verifyPin(application, TEST_PIN)).toBe('refused');
  expect(deriveKey).not.toHaveBeenCalled();
});

test('does not shorten the lockout when the wall clock moves forward', async () => {
  const { services, application } = await launchAfterFailures(5);

  services.clock.timestamp += 86_400_000;

  expect(getRemainingLockoutMs(application)).toBe(30_000);
  expect(await getLockoutAfterRelaunch(services)).toBe(30_000);
});

test('resumes a partly elapsed lockout after a relaunch', async () => {
  const { services, application } = await launchAfterFailures(5);

  await waitInApp(application, 12_000);

  expect(await getLockoutAfterRelaunch(services)).toBe(18_000);
});

test('keeps the failure count when the lockout ends', async () => {
  const { services, application } = await launchAfterFailures(5);

  await waitInApp(application, 30_000);

  expect(JSON.parse(services.secureStorage.items.get(PIN_ATTEMPTS_KEY))).toEqual({
    failedAttemptCount: 5,
    remainingLockoutMs: 0,
  });
});
