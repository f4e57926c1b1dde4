import { screen } from 'expo-router/testing-library';

import { buildSchengenRule, buildStay } from '../fakes/builders';
import { renderApp } from '../render-app';
import { press } from '../user-actions';

test('counts a date shared by two Schengen stays once', async () => {
  await renderApp({
    today: '2028-05-20',
    stays: [buildStay('FR', '2028-05-01', '2028-05-10'), buildStay('ES', '2028-05-10', '2028-05-20')],
    ruleInstances: [buildSchengenRule()],
  });

  await press('Schengen 90/180 · On track');

  expect(screen.getByLabelText('20 of 90 days used')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'France' })).toHaveTextContent(/10 days$/);
  expect(screen.getByRole('button', { name: 'Spain' })).toHaveTextContent(/11 days$/);
  expect(screen.getByText('A day that belongs to two stays counts once.')).toBeOnTheScreen();
});
