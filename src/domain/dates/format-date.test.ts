import { formatDateRange } from './format-date';

test.each([
  ['2027-04-10', '2027-04-10', '10 Apr'],
  ['2027-04-10', '2027-04-30', '10 – 30 Apr'],
  ['2027-04-10', '2027-05-02', '10 Apr – 2 May'],
  ['2026-04-10', '2026-04-30', '10 – 30 Apr 2026'],
  ['2026-12-18', '2027-01-05', '18 Dec 2026 – 5 Jan 2027'],
])('formats %s to %s in the context of 2027', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, '2027-01-11')).toBe(expectedText);
});
