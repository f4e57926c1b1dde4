import { screen } from 'expo-router/testing-library';

import { buildDocument, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';
import { addDays } from '../../domain/dates/calendar-date';

const italyTrip = buildStay('IT', '2027-04-10', '2027-04-30');

function openHome(stays, options) {
  return renderApp({ today: '2027-01-05', stays, ruleInstances: [buildSchengenRule()], ...options });
}

test('marks each of four 45-day trips to Spain as fitting', async () => {
  const entryDates = ['2027-01-10', '2027-04-10', '2027-07-09', '2027-10-07'];

  await openHome(entryDates.map((entryDate) => buildStay('ES', entryDate, addDays(entryDate, 44))));

  expect(screen.getAllByText('Fits')).toHaveLength(4);
});

test('marks a trip that goes over, and the earlier trip that causes it', async () => {
  await openHome([buildStay('ES', '2027-01-10', '2027-02-26'), buildStay('ES', '2027-04-10', '2027-05-24')]);

  expect(screen.getByRole('button', { name: /10 Apr – 24 May · 45 days/ })).toHaveTextContent(/Goes over/);
  expect(screen.getByText('Schengen 90/180: goes over the limit from 22 May.')).toBeOnTheScreen();
  expect(screen.getByText('Leaves too few days for your Spain trip in April.')).toBeOnTheScreen();
});

test('names a trip that goes over only under the latest of the trips before it', async () => {
  await openHome([
    buildStay('FR', '2027-02-01', '2027-03-10'),
    buildStay('DE', '2027-03-15', '2027-04-25'),
    buildStay('ES', '2027-05-01', '2027-05-20'),
  ]);

  expect(screen.getAllByText('Leaves too few days for your Spain trip in May.')).toHaveLength(1);
});

test('gives the date by which an ongoing stay must end', async () => {
  await openHome([buildStay('PT', '2026-12-18', null), italyTrip]);

  expect(screen.getByText('Leave Portugal by 24 Feb for this trip to fit.')).toBeOnTheScreen();
});

test('gives the earlier exit from the current stay that makes a trip fit', async () => {
  const stays = [buildStay('ES', '2027-01-10', '2027-02-26'), buildStay('ES', '2027-04-10', '2027-05-24')];

  await openHome(stays, { today: '2027-01-11' });

  expect(screen.getByText('Leave Spain by 23 Feb for this trip to fit.')).toBeOnTheScreen();
});

test('gives no exit date when the trip goes over even after an exit today', async () => {
  await openHome([buildStay('PT', '2026-12-18', null), buildStay('IT', '2027-02-01', '2027-04-30')]);

  expect(screen.getByText('Goes over')).toBeOnTheScreen();
  expect(screen.queryByText(/for this trip to fit/)).toBeNull();
});

test('gives the last allowed date of a planned stay without an exit date', async () => {
  await openHome([buildStay('IT', '2027-04-10', null)]);

  expect(screen.getByText('No exit date yet. It can run until 8 Jul at most.')).toBeOnTheScreen();
});

test('shows the passport hint', async () => {
  await openHome([italyTrip], { documents: [buildDocument({ expiryDate: '2027-06-01' })] });

  expect(screen.getByText(/^Check your passport/)).toBeOnTheScreen();
});

test('lists a planned stay without a verdict when the rule is disabled', async () => {
  await openHome([italyTrip], { ruleInstances: [buildSchengenRule({ enabled: false })] });

  expect(screen.getByText('10 – 30 Apr · 21 days')).toBeOnTheScreen();
  expect(screen.queryByText('Fits')).toBeNull();
});

test('opens a planned stay in the editor', async () => {
  await openHome([italyTrip]);

  await press(/10 – 30 Apr · 21 days/);

  expect(screen).toHavePathname(`/stay/${italyTrip.id}`);
});

test('counts the stays beyond the first eight, and those of them that go over', async () => {
  const entryDates = Array.from({ length: 10 }, (_, index) => addDays('2027-02-01', index * 14));

  await openHome(entryDates.map((entryDate) => buildStay('FR', entryDate, addDays(entryDate, 9))));

  expect(screen.getByRole('button', { name: /2 more planned stays/ })).toHaveTextContent(/1 goes over a limit/);
});

test('is absent without a planned stay', async () => {
  await openHome([buildStay('PT', '2026-12-18', null)]);

  expect(screen.queryByText('Coming up')).toBeNull();
});
