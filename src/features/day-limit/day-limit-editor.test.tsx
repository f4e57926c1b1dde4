import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildCustomRule, buildSchengenRule } from '../../../test/fakes/builders';
import { launchTestApplication } from '../../../test/node/create-test-services';
import { renderApp } from '../../../test/render-app';
import { pickCountry, press, typeText } from '../../../test/user-actions';
import { getJournal } from '../../application/journal-store';

const storedRule = buildCustomRule({}, { warnAtDays: 3 });

async function readStoredRules(services) {
  return getJournal(await launchTestApplication(services)).ruleInstances;
}

async function openNewLimit() {
  const services = await renderApp({ url: '/rules' });
  await press(/^Add your own day limit/);
  return services;
}

async function openStoredLimit() {
  const services = await renderApp({ url: `/rule/${storedRule.id}`, ruleInstances: [storedRule] });
  await press(/^Edit limit/);
  return services;
}

async function addCountries(...names) {
  await press('Add country');
  for (const name of names) await pickCountry(name, 'checkbox');
  await press(/^Done/);
}

test.each([
  ['30-day visa', 30, { kind: 'per_visit' }, 'any_presence'],
  ['90/180 limit', 90, { kind: 'rolling', windowDayCount: 180 }, 'any_presence'],
  ['183-day rule', 182, { kind: 'annual', startMonth: 1, startDay: 1 }, 'any_presence'],
  ['UK tax year', 182, { kind: 'annual', startMonth: 4, startDay: 6 }, 'midnight'],
])('stores an enabled limit from the preset %s', async (name, maxDayCount, period, countingMethod) => {
  const services = await openNewLimit();
  await press(new RegExp(`^${name}`), 'radio');
  await addCountries('Japan');

  await press('Save');

  expect(await readStoredRules(services)).toMatchObject([
    { enabled: true, params: { name, countryCodes: ['JP'], maxDayCount, period, countingMethod } },
  ]);
});

test('lists a limit entered without a preset on the Rules tab', async () => {
  await openNewLimit();
  await typeText('Name', ' Tasman tax year ');
  await addCountries('Australia', 'New Zealand');
  await typeText('Most days allowed', '120');
  await press('Per year', 'radio');
  await press(/^Year starts in/);
  await press('July', 'radio');
  await press('At midnight', 'radio');

  await press('Save');

  expect(screen.getByText('Tasman tax year')).toBeOnTheScreen();
  expect(screen.getByText(/120 days a year from 1 July, in Australia and New Zealand\..* midnight/)).toBeOnTheScreen();
});

test('keeps a typed name when a preset is chosen', async () => {
  await openNewLimit();
  await typeText('Name', 'Türkiye');

  await press(/^90\/180 limit/, 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Türkiye');
});

test('replaces the name that came from another preset', async () => {
  await openNewLimit();
  await press(/^30-day visa/, 'radio');

  await press(/^90\/180 limit/, 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('90/180 limit');
});

test('reports each missing field and stores nothing', async () => {
  const services = await openNewLimit();

  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one country.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a whole number of days/)).toBeOnTheScreen();
  expect(await readStoredRules(services)).toEqual([]);
});

test.each(['0', '30.5', '1e2', '3651'])('rejects the maximum %s', async (text) => {
  await openStoredLimit();
  await typeText('Most days allowed', text);

  await press('Save');

  expect(screen.getByText('Enter a whole number of days from 1 to 3,650.')).toBeOnTheScreen();
});

test('rejects a rolling period that is no longer than the maximum', async () => {
  await openStoredLimit();
  await press('Rolling', 'radio');
  await typeText('Days in the rolling period', '30');

  await press('Save');

  expect(screen.getByText('The limit must be shorter than the period.')).toBeOnTheScreen();
});

test.each(['29', ''])('rejects a year that starts on day "%s" of February', async (text) => {
  await openStoredLimit();
  await press('Per year', 'radio');
  await press(/^Year starts in/);
  await press('February', 'radio');
  await typeText('On day of the month', text);

  await press('Save');

  expect(screen.getByText('Choose a start date that every year has.')).toBeOnTheScreen();
});

test('changes only the parameters of an edited limit', async () => {
  const services = await openStoredLimit();
  await typeText('Most days allowed', '60');
  await addCountries('Laos');
  await press('Remove Thailand');

  await press('Save');

  expect(await readStoredRules(services)).toEqual([
    { ...storedRule, params: { ...storedRule.params, maxDayCount: 60, countryCodes: ['LA'] } },
  ]);
});

test('keeps the input when the save fails', async () => {
  const services = await openStoredLimit();
  await typeText('Name', 'Thai visa');
  services.databaseDriver.failingSqlPattern = /rule_instances/;
  await press('Save');

  await press('OK');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Thai visa');
});

test('asks before leaving with unsaved changes', async () => {
  await openStoredLimit();
  await typeText('Name', 'Thai visa');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without asking when nothing changed', async () => {
  await openStoredLimit();

  await press('Back');

  expect(screen).toHavePathname(`/rule/${storedRule.id}`);
});

test('keeps the limit when its deletion is cancelled', async () => {
  const services = await openStoredLimit();
  await press('Delete limit');

  await press('Cancel');

  expect(await readStoredRules(services)).toEqual([storedRule]);
});

test('deletes a limit with unsaved changes, and closes its detail too', async () => {
  const services = await openStoredLimit();
  await typeText('Name', 'Thai visa');
  await press('Delete limit');

  await press('Delete');

  expect(screen).toHavePathname('/rules');
  expect(router.canDismiss()).toBe(false);
  expect(await readStoredRules(services)).toEqual([]);
});

test.each(['deleted', 'schengen_90_180'])('offers no form for the id %s', async (id) => {
  await renderApp({ url: `/day-limit/${id}`, ruleInstances: [buildSchengenRule()] });

  expect(screen.getByText('This limit no longer exists')).toBeOnTheScreen();
});
