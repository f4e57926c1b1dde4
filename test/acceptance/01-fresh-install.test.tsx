import { screen } from 'expo-router/testing-library';

import { createFreshServices } from '../node/create-test-services';
import { launchApp } from '../render-app';
import { press } from '../user-actions';

async function acceptDisclaimerOnFreshInstall() {
  await launchApp(await createFreshServices());
  await press('I understand');
}

test('shows the empty states on Home after the disclaimer is accepted', async () => {
  await acceptDisclaimerOnFreshInstall();

  expect(screen.getByRole('button', { name: 'Add your first stay' })).toBeOnTheScreen();
  expect(screen.getByText('Add a passport or visa')).toBeOnTheScreen();
  expect(screen.getByText('Turn on a day counter')).toBeOnTheScreen();
});

test('calls no network API', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, { fetch: networkApi, XMLHttpRequest: networkApi, WebSocket: networkApi });

  await acceptDisclaimerOnFreshInstall();

  expect(networkApi).not.toHaveBeenCalled();
});
