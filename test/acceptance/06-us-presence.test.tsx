import { screen } from 'expo-router/testing-library';

import { buildStay } from '../fakes/builders';
import { renderApp } from '../render-app';
import { press } from '../user-actions';

test('shows a total of 190.00 and the status met for 2028', async () => {
  await renderApp({
    url: '/rules',
    today: '2028-12-01',
    stays: [
      buildStay('US', '2026-01-01', '2026-06-29'),
      buildStay('US', '2027-01-01', '2027-04-30'),
      buildStay('US', '2028-01-01', '2028-04-29'),
    ],
  });
  await press('U.S. substantial presence', 'switch');
  await press(/^Tax year,/);
  await press('2028', 'radio');

  await press(/^U\.S\. substantial presence:/);

  expect(screen.getByRole('group', { name: 'U.S. presence 2028 · Met' })).toHaveTextContent(/190\.00 ?of 183/);
  expect(screen.getByLabelText('2028: 120 days, counted as 120.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('2027: 120 days, counted as 40.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('2026: 180 days, counted as 30.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Exemptions aren’t modelled/)).toBeOnTheScreen();
});
