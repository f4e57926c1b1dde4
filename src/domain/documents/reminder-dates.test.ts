import { getReminderDates, isReminderUpcoming, parseOffsetDays } from './reminder-dates';

test('returns one date for each distinct offset, earliest first', () => {
  expect(getReminderDates({ expiryDate: '2028-03-01', reminderOffsetsDays: [0, 30, 1, 30] })).toEqual([
    { offsetDays: 30, date: '2028-01-31' },
    { offsetDays: 1, date: '2028-02-29' },
    { offsetDays: 0, date: '2028-03-01' },
  ]);
});

test('returns no dates without an expiry date', () => {
  expect(getReminderDates({ expiryDate: null, reminderOffsetsDays: [7] })).toEqual([]);
});

test.each([
  ['2027-01-10', 0, false],
  ['2027-01-11', 8, true],
  ['2027-01-11', 9, false],
  ['2027-01-12', 23, true],
])('treats %s at hour %i of 11 January as upcoming: %s', (date, hour, isUpcoming) => {
  expect(isReminderUpcoming(date, { date: '2027-01-11', hour })).toBe(isUpcoming);
});

test.each([
  ['0', 0],
  [' 45 ', 45],
  ['3650', 3650],
  ['3651', null],
  ['', null],
  ['-1', null],
  ['1.5', null],
  ['1e2', null],
])('parses the offset "%s" as %s', (text, expectedOffset) => {
  expect(parseOffsetDays(text)).toBe(expectedOffset);
});
