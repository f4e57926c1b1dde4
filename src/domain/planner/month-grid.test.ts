import { buildMonthWeeks, listMonthStartDates } from './month-grid';

test('pads the first week up to the weekday of the first date', () => {
  const [firstWeek] = buildMonthWeeks('2027-01-11');

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test('ends February of a leap year on the 29th', () => {
  expect(buildMonthWeeks('2028-02-01').at(-1)).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
});

test.each([
  ['2027-02-01', 4],
  ['2027-05-31', 6],
])('lays out the month of %s in %i weeks', (date, expectedWeekCount) => {
  expect(buildMonthWeeks(date)).toHaveLength(expectedWeekCount);
});

test('lists the partial months at both ends of a range across New Year', () => {
  expect(listMonthStartDates({ startDate: '2027-11-30', endDate: '2028-01-01' })).toEqual([
    '2027-11-01',
    '2027-12-01',
    '2028-01-01',
  ]);
});
