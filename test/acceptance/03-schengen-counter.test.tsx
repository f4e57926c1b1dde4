import { screen, within } from 'expo-router/testing-library';

import { COLORS_BY_SCHEME } from '../../src/shared/theme/colors';
import { buildSchengenRule, buildStay } from '../fakes/builders';
import { renderApp } from '../render-app';
import { pickDate, press } from '../user-actions';

const stays = [buildStay('DE', '2028-01-01', '2028-02-29'), buildStay('IT', '2028-04-01', '2028-04-30')];

function expectNinetyDaysInRed(role) {
  const card = within(screen.getByRole(role, { name: 'Schengen 90/180 · At limit' }));
  expect(card.getByLabelText('90 of 90 days used')).toBeOnTheScreen();
  expect(card.getByText('No days left')).toHaveStyle({ color: COLORS_BY_SCHEME.light.danger });
}

test('shows 90 days used, none left and a red status on Home on 30 April 2028', async () => {
  await renderApp({ today: '2028-04-30', stays, ruleInstances: [buildSchengenRule()] });

  expectNinetyDaysInRed('button');
});

test('shows the same counter with 30 April 2028 as the what-if date', async () => {
  await renderApp({ url: '/rules', today: '2028-09-01', stays });
  await press('Schengen 90/180', 'switch');
  await press(/^Schengen 90\/180:/);

  await pickDate('What if it were', '2028-04-30');

  expectNinetyDaysInRed('group');
});
