import { buildStay } from '../../../test/fakes/builders';
import { listStayYears, parsePeriod } from './period';

const TODAY = '2027-01-11';

test('lists each year that a stay touches, newest first', () => {
  const stays = [buildStay('FR', '2019-05-01', '2019-05-02'), buildStay('DE', '2025-06-01', null)];

  expect(listStayYears(stays, TODAY)).toEqual([2027, 2026, 2025, 2019]);
});

test('lists no future year for a distant exit date', () => {
  expect(listStayYears([buildStay('DE', '2027-01-01', '2060-01-01')], TODAY)).toEqual([2027]);
});

test('lists the entry year of a planned stay', () => {
  expect(listStayYears([buildStay('IT', '2028-01-02', '2028-01-09')], TODAY)).toEqual([2028]);
});

test.each([
  ['2026', 2026],
  [undefined, null],
  ['soon', null],
  ['20260', null],
])('parses the route parameter %s as period %s', (text, expectedPeriod) => {
  expect(parsePeriod(text)).toBe(expectedPeriod);
});
