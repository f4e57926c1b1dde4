import { screen } from 'expo-router/testing-library';

import { buildCustomRule, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { renderApp } from '../../../test/render-app';
import { pickDate, press } from '../../../test/user-actions';

const url = '/rule/schengen_90_180';
const ongoingStay = buildStay('PT', '2027-01-02', null);

function renderSchengenDetail(stays) {
  return renderApp({ url, stays, ruleInstances: [buildSchengenRule()] });
}

function getCard() {
  return screen.getByRole('group', { name: / · / });
}

test('names its assumption on a future what-if date', async () => {
  await renderSchengenDetail([ongoingStay]);

  await pickDate('What if it were', '2027-02-10');

  expect(screen.getByText('If you are still in Portugal on 10 Feb.')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/50 ?days left/);
});

test('ignores later days on a past what-if date', async () => {
  await renderSchengenDetail([ongoingStay]);

  await pickDate('What if it were', '2027-01-03');

  expect(screen.getByText('As it stood on 3 Jan. Later days aren’t counted.')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/88 ?days left/);
});

test('returns from a what-if date to today', async () => {
  await renderSchengenDetail([ongoingStay]);
  await pickDate('What if it were', '2027-02-10');

  await press('Back to today');

  expect(getCard()).toHaveTextContent(/80 ?days left/);
});

test('applies a new warning threshold to the status', async () => {
  await renderSchengenDetail([buildStay('PT', '2026-11-01', null)]);

  await press('Warn me at 10 days left');
  await press('At 21 days left', 'radio');

  expect(getCard()).toHaveTextContent(/Near limit ?18 ?days left/);
});

test('gives the day grid a text alternative', async () => {
  await renderSchengenDetail([buildStay('PT', '2026-10-11', null)]);

  expect(screen.getByLabelText('Grid of 180 days. Counted: 90 days. Over the limit: 3 days.')).toBeOnTheScreen();
});

test('opens the stay that the permit question is about', async () => {
  const stay = buildStay('DE', '2026-10-01', null, { stayType: 'study' });
  await renderSchengenDetail([stay]);

  await press('Open the stay');

  expect(screen).toHavePathname(`/stay/${stay.id}`);
});

test('shows a long breakdown a page at a time', async () => {
  const stays = [1, 2, 3, 4, 5, 6, 7, 8].map((day) => buildStay('FR', `2027-01-0${day}`, `2027-01-0${day}`));
  await renderSchengenDetail(stays);

  await press('Show 2 more');

  expect(screen.getAllByText('France')).toHaveLength(8);
});

test('opens the planner', async () => {
  await renderSchengenDetail([]);

  await press('Plan');

  expect(screen).toHavePathname('/planner/schengen_90_180');
});

test('counts a custom limit', async () => {
  const rule = buildCustomRule();

  await renderApp({ url: `/rule/${rule.id}`, stays: [buildStay('TH', '2027-01-02', null)], ruleInstances: [rule] });

  expect(getCard()).toHaveTextContent(/^Thailand visit · On track ?20 ?days left/);
});

test('counts nothing for a rule that is off, until it is turned on', async () => {
  await renderApp({ url, stays: [ongoingStay] });
  expect(screen.queryByText(/days left/)).toBeNull();

  await press('Turn on');

  expect(getCard()).toHaveTextContent(/80 ?days left/);
});

test('explains a rule that no longer exists', async () => {
  await renderApp({ url: '/rule/deleted' });

  expect(screen.getByText('This rule no longer exists')).toBeOnTheScreen();
});
