import fc from 'fast-check';

import { buildStay } from '../../../test/fakes/builders';
import { addDays, getYear } from '../dates/calendar-date';
import { summarizeJourney } from './summarize-journey';

const TODAY = '2027-01-11';

test('counts the entry day and the exit day', () => {
  const { countryTotals } = summarizeJourney([buildStay('FR', '2026-03-10', '2026-03-15')], null, TODAY);

  expect(countryTotals).toEqual([
    { countryCode: 'FR', dayCount: 6, visitCount: 1, firstDate: '2026-03-10', lastDate: '2026-03-15' },
  ]);
});

test('counts a travel day for both countries and once in the logged days', () => {
  const stays = [buildStay('FR', '2026-05-01', '2026-05-10'), buildStay('ES', '2026-05-10', '2026-05-20')];

  expect(summarizeJourney(stays, null, TODAY)).toMatchObject({ loggedDayCount: 20, countryDayCount: 21 });
});

test.each([
  ['overlapping', '2026-05-05', 1],
  ['sharing a date', '2026-05-10', 1],
  ['on consecutive dates', '2026-05-11', 1],
  ['one day apart', '2026-05-12', 2],
])('counts the visits of two stays in one country that are %s', (_relation, secondEntryDate, expectedVisitCount) => {
  const stays = [buildStay('FR', '2026-05-01', '2026-05-10'), buildStay('FR', secondEntryDate, '2026-05-20')];

  expect(summarizeJourney(stays, null, TODAY).visitCount).toBe(expectedVisitCount);
});

test('clips a stay to the year', () => {
  const { countryTotals } = summarizeJourney([buildStay('PT', '2026-12-18', '2027-01-05')], 2026, TODAY);

  expect(countryTotals[0]).toMatchObject({ dayCount: 14, firstDate: '2026-12-18', lastDate: '2026-12-31' });
});

test.each([null, '2027-03-01'])('counts up to today when the exit date is %s', (exitDate) => {
  expect(summarizeJourney([buildStay('PT', '2027-01-01', exitDate)], null, TODAY).loggedDayCount).toBe(11);
});

test.each([null, 2027, 2028])('excludes planned stays from period %s', (period) => {
  const stays = [buildStay('IT', '2027-01-12', null), buildStay('ES', '2028-01-02', '2028-01-09')];

  expect(summarizeJourney(stays, period, TODAY).countryTotals).toEqual([]);
});

test('orders countries by days, then by the latest visit', () => {
  const stays = [
    buildStay('FR', '2026-01-01', '2026-01-02'),
    buildStay('ES', '2026-02-01', '2026-02-09'),
    buildStay('IT', '2026-03-01', '2026-03-02'),
  ];

  const { countryTotals } = summarizeJourney(stays, null, TODAY);

  expect(countryTotals.map((total) => total.countryCode)).toEqual(['ES', 'IT', 'FR']);
});

test('equals a day-by-day count for any stays', () => {
  const stayArbitrary = fc
    .tuple(fc.constantFrom('FR', 'ES', 'US'), fc.integer({ min: -60, max: 20 }), fc.option(fc.nat(30)))
    .map(([countryCode, entryOffset, nightCount]) => {
      const exitDate = nightCount === null ? null : addDays(TODAY, entryOffset + nightCount);
      return buildStay(countryCode, addDays(TODAY, entryOffset), exitDate);
    });
  const elapsedDates = Array.from({ length: 61 }, (_, dayOffset) => addDays(TODAY, -dayOffset));

  fc.assert(
    fc.property(fc.array(stayArbitrary), fc.constantFrom(null, 2026, 2027), (stays, period) => {
      const countDates = (countedStays) =>
        elapsedDates
          .filter((date) => period === null || getYear(date) === period)
          .filter((date) => countedStays.some((stay) => stay.entryDate <= date && date <= (stay.exitDate ?? date)))
          .length;

      const summary = summarizeJourney(stays, period, TODAY);

      expect(summary.loggedDayCount).toBe(countDates(stays));
      for (const code of ['FR', 'ES', 'US']) {
        const dayCount = summary.countryTotals.find((total) => total.countryCode === code)?.dayCount ?? 0;
        expect(dayCount).toBe(countDates(stays.filter((stay) => stay.countryCode === code)));
      }
    }),
    { seed: 1 },
  );
});
