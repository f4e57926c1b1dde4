import { screen, within } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { generateStays } from '../../../test/fakes/generate-stays';
import { renderApp } from '../../../test/render-app';
import { pickCountry, press, typeText } from '../../../test/user-actions';

const STAYS = [
  buildStay('JP', '2025-08-15', '2025-09-14', { cities: ['Tokyo'] }),
  buildStay('GB', '2026-11-20', '2026-12-18'),
  buildStay('PT', '2026-12-18', null),
  buildStay('IT', '2027-04-10', '2027-04-30'),
];

function getRowTexts() {
  const rows = screen.queryAllByRole('button', { name: /\d days|day \d/ });
  return rows.map((row) =>
    within(row)
      .getAllByText(/\w/)
      .map((text) => text.props.children)
      .join(', '),
  );
}

test('lists stays newest first under every year that they touch', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });

  expect(getRowTexts()).toEqual([
    'Italy, Planned · 21 days, 10 – 30 Apr',
    'Portugal, Now · day 25, Since 18 Dec 2026',
    'Portugal, 14 of 25 days, Since 18 Dec',
    'United Kingdom, 29 days, 20 Nov – 18 Dec',
    'Japan, 31 days, 15 Aug – 14 Sep · Tokyo',
  ]);
});

test('totals the distinct days of each year up to today', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });

  expect(screen.getByText('11 days so far')).toBeOnTheScreen();
  expect(screen.getByText('42 days')).toBeOnTheScreen();
});

test('matches the year filter by intersection', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });

  await press(/^Year filter/);
  await press('2027', 'radio');

  expect(getRowTexts()).toEqual([expect.stringMatching(/^Italy/), expect.stringMatching(/^Portugal/)]);
});

test('filters by country', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });

  await press(/^Country filter/);
  await pickCountry('Japan');

  expect(getRowTexts()).toEqual([expect.stringMatching(/^Japan/)]);
});

test('offers to reset filters that match nothing', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });
  await press(/^Year filter/);
  await press('2027', 'radio');
  await press(/^Country filter/);
  await pickCountry('Japan');

  await press('Show all stays');

  expect(getRowTexts()).toHaveLength(5);
});

test('marks an earlier stay that was never ended', async () => {
  await renderApp({
    url: '/timeline',
    stays: [buildStay('PT', '2027-01-02', null), buildStay('ES', '2027-01-09', null)],
  });

  expect(screen.getByText('No exit · 10 days')).toBeOnTheScreen();
});

test('shows an edit after returning from the editor', async () => {
  await renderApp({ url: '/timeline', stays: STAYS });
  await press(/Japan/);
  await press('Add city');
  await typeText('City', 'Kyoto');

  await press('Save');

  expect(screen.getByText('15 Aug – 14 Sep · Tokyo, Kyoto')).toBeOnTheScreen();
});

test('mounts only the visible rows of 20,000 stays', async () => {
  await renderApp({ url: '/timeline', stays: generateStays(20_000, '2027-01-11') });

  expect(getRowTexts().length).toBeGreaterThan(5);
  expect(getRowTexts().length).toBeLessThan(40);
});
