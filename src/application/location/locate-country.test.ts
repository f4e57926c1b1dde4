import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { getSystemUiStore } from '../system-ui';
import { LOCATION_TIMEOUT_MS, locateCountry } from './locate-country';

async function setUpApplication(outcome) {
  const services = await createTestServices();
  services.locationProvider.outcome = outcome;
  const application = await launchTestApplication(services);
  jest.useFakeTimers();
  return { application, locationProvider: services.locationProvider };
}

afterEach(() => jest.useRealTimers());

test('resolves to the country at the coordinates', async () => {
  const { application } = await setUpApplication('found');

  expect(await locateCountry(application)).toBe('PT');
});

test.each(['denied', 'error', 'open-sea'])('resolves to null when the outcome is %s', async (outcome) => {
  const { application } = await setUpApplication(outcome);

  expect(await locateCountry(application)).toBeNull();
});

test('resolves to null after 15 seconds without a position', async () => {
  const { application } = await setUpApplication('timeout');
  const onResult = jest.fn();
  locateCountry(application).then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith(null);
});

test('excludes the permission prompt from the timeout', async () => {
  const { application, locationProvider } = await setUpApplication('slow');
  locationProvider.requestPermission = () => new Promise((resolve) => setTimeout(resolve, LOCATION_TIMEOUT_MS, true));

  const result = locateCountry(application);
  await jest.runAllTimersAsync();

  expect(await result).toBe('PT');
});

test('counts the permission prompt as system UI', async () => {
  const { application, locationProvider } = await setUpApplication('found');
  locationProvider.requestPermission = () => new Promise(() => undefined);

  locateCountry(application);

  expect(getSystemUiStore(application).getState().openCount).toBe(1);
});
