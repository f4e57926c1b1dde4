import { addDays, addMonths, countDays, getWeekdayIndex, isCalendarDate } from './calendar-date';

test.each(['2028-02-29', '1900-01-01', '2027-12-31'])('accepts the date %s', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-01-00', '2027-1-1', '2027-01-01T00:00', ''])(
  'rejects the text %j',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-06', 2, '2027-11-08'],
  ['2028-03-01', -1, '2028-02-29'],
  ['1969-12-31', 1, '1970-01-01'],
])('adds whole days to %s regardless of daylight saving', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -2, '2026-11-15'],
])('adds months to %s and clamps the day', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('rejects month 13 on an engine whose date parser rolls it over, as that of Hermes does', () => {
  const parseLeniently = (text) => Date.UTC(Number(text.slice(0, 4)), text.slice(5, 7) - 1, text.slice(8));
  const NativeDate = Date;
  const LenientDate = function (value) {
    return new NativeDate(typeof value === 'string' ? parseLeniently(value) : value);
  };
  globalThis.Date = Object.assign(LenientDate, { parse: parseLeniently, UTC: NativeDate.UTC });

  const isAccepted = isCalendarDate('2027-13-01');

  globalThis.Date = NativeDate;
  expect(isAccepted).toBe(false);
});

test('counts no days in a reversed range', () => {
  expect(countDays('2027-01-11', '2027-01-05')).toBe(0);
});

test('numbers weekdays from Monday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});
