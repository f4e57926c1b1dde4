import { screen } from 'expo-router/testing-library';

import { buildCustomRule, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { launchApp, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const url = '/rules';
const stays = [buildStay('PT', '2027-01-02', null)];

test('starts with both built-in rules off and no counter', async () => {
  await renderApp({ url, stays });

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  expect(screen.queryByText(/days left/)).toBeNull();
});

test('keeps a rule on after a restart', async () => {
  const services = await renderApp({ url, stays });
  await press('Schengen 90/180', 'switch');

  await launchApp(services, url);

  expect(screen.getByRole('button', { name: 'Schengen 90/180: 80 days left, stay until 1 Apr' })).toBeOnTheScreen();
});

test('removes the counter when a rule is turned off', async () => {
  await renderApp({ url, stays, ruleInstances: [buildSchengenRule()] });

  await press('Schengen 90/180', 'switch');

  expect(screen.queryByText(/days left/)).toBeNull();
});

test('leaves the switch off and says so when saving fails', async () => {
  const services = await renderApp({ url });
  services.databaseDriver.failingSqlPattern = /^\s*INSERT/;

  await press('Schengen 90/180', 'switch');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByRole('switch', { name: 'Schengen 90/180' })).not.toBeChecked();
});

test('opens the reference after a confirmation', async () => {
  const services = await renderApp({ url });

  await press('IRS guidance');
  await press('Open in browser');

  expect(services.systemActions.openedUrls).toEqual([
    'https://www.irs.gov/individuals/international-taxpayers/substantial-presence-test',
  ]);
});

test('opens nothing when the confirmation is cancelled', async () => {
  const services = await renderApp({ url });

  await press('European Commission calculator');
  await press('Cancel');

  expect(services.systemActions.openedUrls).toEqual([]);
});

test('describes a custom limit from its parameters', async () => {
  await renderApp({ url, ruleInstances: [buildCustomRule()] });

  expect(screen.getByText('Up to 30 days per visit, in Thailand.')).toBeOnTheScreen();
});
