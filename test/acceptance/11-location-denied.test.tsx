import { screen } from 'expo-router/testing-library';

import { SLOW_LOCATION_DELAY_MS } from '../fakes/fake-location-provider';
import { advanceTimers, renderApp } from '../render-app';
import { pickCountry, press, typeText } from '../user-actions';

const FAILURE_MESSAGE = "Couldn't get location — pick a country";

async function openEditor(outcome) {
  const services = await renderApp({ url: '/stay/new' });
  services.locationProvider.outcome = outcome;
}

test.each(['denied', 'error', 'open-sea', 'timeout'])(
  'shows the fallback message and opens the country list when the outcome is %s',
  async (outcome) => {
    await openEditor(outcome);

    await press('Use current location');
    await advanceTimers(15_000);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Afghanistan' })).toBeOnTheScreen();
  },
);

test('keeps the draft when permission is denied', async () => {
  await openEditor('denied');
  await typeText('Notes', 'Night train');

  await press('Use current location');
  await pickCountry('Italy');

  expect(screen.getByRole('button', { name: 'Country, Italy' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Night train');
});

test('fills the country when permission is granted', async () => {
  await openEditor('found');

  await press('Use current location');

  expect(screen.getByRole('button', { name: 'Country, Portugal' })).toBeOnTheScreen();
});

test('keeps the chosen country when the location arrives later', async () => {
  await openEditor('slow');
  await press('Use current location');

  await press(/^Country,/);
  await pickCountry('Italy');
  await advanceTimers(SLOW_LOCATION_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Country, Italy' })).toBeOnTheScreen();
});
