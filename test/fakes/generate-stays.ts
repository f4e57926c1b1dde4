import { type CalendarDate, fromDayNumber, toDayNumber } from '../../src/domain/dates/calendar-date';
import type { Stay } from '../../src/domain/stays/stay';
import { buildStay } from './builders';

const COUNTRY_CODES = 'GB US FR JP ES MX TH DE CA AU IT BR TR MA US GB PT SG ZA AR NZ KR IN AE VN GE CO ID GR EG'.split(
  ' ',
);
const MAX_HISTORY_DAY_COUNT = 40_000;

/** Returns a linear congruential generator of integers from 0 to `limit` - 1. */
export function createRandomIntegerGenerator(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** Returns `stayCount` consecutive stays that end on `today`, oldest first, with an occasional gap. */
export function generateStays(stayCount: number, today: CalendarDate, seed = 1): Stay[] {
  const generateInteger = createRandomIntegerGenerator(seed);
  // Short stays keep a very large journal after 1900.
  const maxNightCount = Math.min(12, Math.floor(MAX_HISTORY_DAY_COUNT / stayCount));
  const stays: Stay[] = [];
  let exitDay = toDayNumber(today);
  while (stays.length < stayCount) {
    const entryDay = exitDay - 1 - generateInteger(maxNightCount);
    const countryCode = COUNTRY_CODES[generateInteger(COUNTRY_CODES.length)] ?? 'GB';
    stays.push(buildStay(countryCode, fromDayNumber(entryDay), fromDayNumber(exitDay)));
    exitDay = entryDay - (generateInteger(20) === 0 ? 4 : 0);
  }
  return stays.reverse();
}
