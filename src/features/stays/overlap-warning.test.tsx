import { screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const RESIDENCE_FIELDS = {
  countryCode: 'DE',
  cities: ['Berlin'],
  stayType: 'residence',
  coveredByPermit: true,
  notes: 'Home',
};

async function saveTripDuring(exitDate) {
  const services = await renderApp({
    stays: [buildStay('DE', '2026-01-01', exitDate, RESIDENCE_FIELDS)],
    url: '/stay/new?countryCode=GB&entryDate=2026-06-10&exitDate=2026-06-12',
  });
  await press('Save');
  return services;
}

async function readExitDates(services) {
  return (await readStoredJournal(services)).stays.map(({ countryCode, exitDate }) => [countryCode, exitDate]);
}

test('keeps both stays as entered on "Save anyway"', async () => {
  const services = await saveTripDuring(null);

  await press('Save anyway');

  expect(await readExitDates(services)).toEqual([
    ['DE', null],
    ['GB', '2026-06-12'],
  ]);
});

test('stores nothing on "Keep editing"', async () => {
  const services = await saveTripDuring(null);

  await press('Keep editing');

  expect(await readExitDates(services)).toEqual([['DE', null]]);
});

test('ends the earlier stay on the new entry date', async () => {
  const services = await saveTripDuring(null);

  await press('End Germany on 10 Jun 2026');

  expect(await readExitDates(services)).toEqual([
    ['DE', '2026-06-10'],
    ['GB', '2026-06-12'],
  ]);
});

test('copies every field to both parts of a split stay', async () => {
  const services = await saveTripDuring('2026-12-31');

  await press('Split Germany around the trip');

  expect((await readStoredJournal(services)).stays).toMatchObject([
    { ...RESIDENCE_FIELDS, entryDate: '2026-01-01', exitDate: '2026-06-10' },
    { countryCode: 'GB' },
    { ...RESIDENCE_FIELDS, entryDate: '2026-06-12', exitDate: '2026-12-31' },
  ]);
});

test('splits the saved stay when it contains a stored trip', async () => {
  const services = await renderApp({
    stays: [buildStay('GB', '2026-06-10', '2026-06-12')],
    url: '/stay/new?countryCode=DE&entryDate=2026-01-01',
  });
  await press('Save');

  await press('Split Germany around the trip');

  expect(await readExitDates(services)).toEqual([
    ['DE', '2026-06-10'],
    ['GB', '2026-06-12'],
    ['DE', null],
  ]);
});

test('notes a shared travel day inline and saves without a dialog', async () => {
  await renderApp({
    stays: [buildStay('FR', '2027-01-01', '2027-01-10')],
    url: '/stay/new?countryCode=ES&entryDate=2027-01-10',
  });
  expect(screen.getByText(/shares 10 Jan with France/)).toBeOnTheScreen();

  await press('Save');

  expect(screen.getByText('Stay saved')).toBeOnTheScreen();
});
