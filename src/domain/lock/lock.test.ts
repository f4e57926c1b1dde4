import { hasBackgroundTimeoutExpired } from './background-timeout';
import { formatCountdown, getLockoutDurationMs } from './lockout';
import { areEqualInConstantTime, isValidPin } from './pin';

test.each(['0000', '12345678'])('accepts the PIN %s', (pin) => {
  expect(isValidPin(pin)).toBe(true);
});

test.each(['', '123', '123456789', '12a4', '1234\n', '١٢٣٤'])('rejects the PIN %j', (pin) => {
  expect(isValidPin(pin)).toBe(false);
});

test.each([
  [[1, 2], [1, 2], true],
  [[1, 2], [0, 2], false],
  [[1, 2], [1, 3], false],
  [[1, 0], [1], false],
  [[1], [1, 0], false],
])('compares the bytes %j and %j as %s', (first, second, expected) => {
  expect(areEqualInConstantTime(Uint8Array.from(first), Uint8Array.from(second))).toBe(expected);
});

test('starts the lockout at 30 seconds on the fifth failure and then doubles it', () => {
  expect([4, 5, 6, 7].map(getLockoutDurationMs)).toEqual([0, 30_000, 60_000, 120_000]);
});

test.each([
  [1, '0:01'],
  [30_000, '0:30'],
  [59_001, '1:00'],
  [3_840_000, '1:04:00'],
])('formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['an interval below the timeout', 59_999, 59_999, false],
  ['an interval equal to the timeout', 60_000, 60_000, true],
  ['an interval during which the device slept', 3_600_000, 1000, true],
  ['a wall clock set before the start', -1, 0, true],
  ['a wall clock set back by less than the interval', 1000, 30_000, true],
  ['a small clock adjustment', 29_000, 30_000, false],
])('evaluates %s', (_description, wallClockMs, monotonicMs, expected) => {
  expect(hasBackgroundTimeoutExpired({ wallClockMs, monotonicMs, isCausedBySystemUi: false }, 60)).toBe(expected);
});
