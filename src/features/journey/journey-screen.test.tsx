import { screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';
import { COUNTRIES } from '../../domain/countries/countries';
import { addDays } from '../../domain/dates/calendar-date';

const STAYS = [
  buildStay('FR', '2025-06-01', '2025-06-10', { cities: ['Lyon'] }),
  buildStay('ES', '2025-06-10', '2025-06-14'),
  buildStay('FR', '2026-12-18', null, { cities: ['Paris'] }),
  buildStay('FR', '2028-01-02', '2028-01-09', { cities: ['Nice'] }),
];

const renderJourney = (stays = STAYS) => renderApp({ url: '/journey', today: '2027-01-11', stays });

test('shows the all-time totals', async () => {
  await renderJourney();

  for (const label of ['2 countries', '3 visits', '39 days logged']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the days, visits and first and last visit of a country', async () => {
  await renderJourney();

  expect(screen.getByRole('button', { name: 'France' })).toHaveTextContent(
    /35 days.*2 visits · first 1 Jun 2025 · last 11 Jan 2027$/,
  );
});

test('limits the totals to the selected year', async () => {
  await renderJourney();

  await press('2026', 'radio');

  expect(screen.getByRole('button', { name: 'France' })).toHaveTextContent(/14 days.*1 visit · 18 – 31 Dec$/);
  expect(screen.queryByText('Spain')).toBeNull();
});

test('explains shared days only when the country totals exceed the days logged', async () => {
  await renderJourney();
  expect(screen.getByText(/Countries add up to 40 days/)).toBeOnTheScreen();

  await press('2026', 'radio');

  expect(screen.queryByText(/Countries add up/)).toBeNull();
});

test('names the marked countries in the text alternative of the map', async () => {
  await renderJourney();

  expect(screen.getByRole('img', { name: 'World map marking France and Spain' })).toBeOnTheScreen();
});

test('opens the editor with the dates of a gap', async () => {
  await renderJourney();

  await press(/Between Spain and France/);

  expect(screen.getByRole('button', { name: 'Entry, 15 Jun 2025' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Exit, 17 Dec 2026' })).toBeOnTheScreen();
});

test('offers to add a stay when there are none', async () => {
  await renderJourney([]);

  expect(screen.getByRole('button', { name: 'Add a stay' })).toBeOnTheScreen();
});

test('explains a year that has only planned stays', async () => {
  await renderJourney();

  await press('2028', 'radio');

  expect(screen.getByText('No days in 2028 yet')).toBeOnTheScreen();
});

test('mounts only the visible rows of 100 countries', async () => {
  const stays = COUNTRIES.slice(0, 100).map(({ code }, index) => {
    const date = addDays('2026-01-01', index);
    return buildStay(code, date, date);
  });

  await renderJourney(stays);

  expect(screen.getByRole('img', { name: /and 95 other countries$/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /1 visit/ }).length).toBeLessThan(30);
});

describe('the stays of a country', () => {
  test('lists them newest first, including planned ones', async () => {
    await renderJourney();

    await press('France');

    const details = screen.getAllByText(/^Tourism/).map((element) => element.props.children);
    expect(details).toEqual(['Tourism · Nice', 'Tourism · Paris', 'Tourism · Lyon']);
  });

  test('shows the part of a stay that is in the selected year', async () => {
    await renderJourney();
    await press('2026', 'radio');

    await press('France');

    expect(screen.getByText('14 of 25 days')).toBeOnTheScreen();
    expect(screen.queryByText(/Lyon/)).toBeNull();
  });

  test('opens a stay in the editor', async () => {
    await renderApp({ url: '/country/ES', stays: STAYS });

    await press(/10 – 14 Jun 2025/);

    expect(screen.getByRole('button', { name: 'Country, Spain' })).toBeOnTheScreen();
  });

  test('shows an empty state for a country without stays', async () => {
    await renderApp({ url: '/country/US?year=2026', stays: STAYS });

    expect(screen.getByText('No stays in 2026')).toBeOnTheScreen();
  });

  test('redirects an unknown country code to Journey', async () => {
    await renderApp({ url: '/country/ZZ', stays: STAYS });

    expect(screen.getByRole('heading', { name: 'Journey' })).toBeOnTheScreen();
  });
});
