import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SLOW_LOCATION_DELAY_MS } from '../../../test/fakes/fake-location-provider';
import { createTestServices } from '../../../test/node/create-test-services';
import { advanceTimers } from '../../../test/render-app';
import { testNativeViews } from '../../../test/test-native-views';
import { press } from '../../../test/user-actions';
import { AppProviders } from '../../app-providers';
import { CurrentLocationButton } from './current-location-button';

async function renderButton(outcome) {
  const services = await createTestServices();
  services.locationProvider.outcome = outcome;
  jest.useFakeTimers();
  const props = { onFound: jest.fn(), onFailure: jest.fn(), ref: createRef() };
  const wrapper = ({ children }) => (
    <AppProviders services={services} nativeViews={testNativeViews}>
      {children}
    </AppProviders>
  );
  render(<CurrentLocationButton {...props} />, { wrapper });
  await advanceTimers();
  return { ...props, services };
}

test('requests no permission before it is pressed', async () => {
  const { services } = await renderButton('found');

  expect(services.locationProvider.permissionRequestCount).toBe(0);
});

test('reports the country that was found', async () => {
  const { onFound } = await renderButton('found');

  await press('Use current location');

  expect(onFound.mock.calls).toEqual([['PT']]);
});

test('reports a failure when permission is denied', async () => {
  const { onFailure } = await renderButton('denied');

  await press('Use current location');

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('is busy while the request is pending', async () => {
  await renderButton('slow');

  await press('Use current location');

  expect(screen.getByRole('button', { name: 'Finding your country…' })).toBeBusy();
});

test('calls the callback of the latest render', async () => {
  const { onFailure } = await renderButton('slow');
  await press('Use current location');
  const latestOnFound = jest.fn();

  screen.rerender(<CurrentLocationButton onFound={latestOnFound} onFailure={onFailure} />);
  await advanceTimers(SLOW_LOCATION_DELAY_MS);

  expect(latestOnFound).toHaveBeenCalledWith('PT');
});

test.each(['slow', 'timeout'])('calls neither callback after cancel() when the outcome is %s', async (outcome) => {
  const { onFound, onFailure, ref } = await renderButton(outcome);
  await press('Use current location');

  act(() => ref.current.cancel());
  await advanceTimers(20_000);

  expect(onFound).not.toHaveBeenCalled();
  expect(onFailure).not.toHaveBeenCalled();
});

test('discards a result that arrives after unmounting', async () => {
  const { onFound } = await renderButton('slow');
  await press('Use current location');

  screen.unmount();
  await advanceTimers(SLOW_LOCATION_DELAY_MS);

  expect(onFound).not.toHaveBeenCalled();
});
