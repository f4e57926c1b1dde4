import { createTimeZone } from './time-zone';

test.each([
  ['Pacific/Kiritimati', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-11'],
])('derives the local date in %s', (name, expectedDate) => {
  expect(createTimeZone(name).toWallClockTime(Date.parse('2027-01-11T20:00Z')).date).toBe(expectedDate);
});

test('reports the first hour of the day as 0', () => {
  expect(createTimeZone('UTC').toWallClockTime(Date.parse('2027-01-11T00:30Z'))).toEqual({
    date: '2027-01-11',
    hour: 0,
    minute: 30,
  });
});

test.each([
  ['Asia/Kathmandu', '2027-01-11', '2027-01-11T03:15Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T21:00Z'],
])('converts 09:00 in %s on %s to a timestamp', (name, date, expectedTime) => {
  expect(createTimeZone(name).toTimestamp(date, 9)).toBe(Date.parse(expectedTime));
});
