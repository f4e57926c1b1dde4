import { screen } from 'expo-router/testing-library';

import { createFreshServices } from '../../../test/node/create-test-services';
import { launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

test('shows the privacy summary and the disclaimer before any other screen', async () => {
  await launchApp(await createFreshServices(), '/timeline');

  expect(screen.getByText('No account, no server')).toBeOnTheScreen();
  expect(screen.getByText(/Day counts are planning aids/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('does not show the disclaimer again after a restart', async () => {
  const services = await createFreshServices();
  await launchApp(services);
  await press('I understand');

  await launchApp(services);

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('stays on the disclaimer and reports the error when the acceptance cannot be stored', async () => {
  const services = await createFreshServices();
  await launchApp(services);
  services.databaseDriver.failingSqlPattern = /INTO settings/;

  await press('I understand');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});
