import { buildStay } from '../../../test/fakes/builders';
import { areStaysOverlapping } from './overlaps';

const TODAY = '2027-01-11';

test.each([
  ['separate stays', ['2026-05-01', '2026-05-09'], ['2026-05-10', '2026-05-20'], false],
  ['a shared travel day', ['2026-05-01', '2026-05-10'], ['2026-05-10', '2026-05-20'], false],
  ['a day trip on the exit date', ['2026-05-01', '2026-05-10'], ['2026-05-10', '2026-05-10'], false],
  ['two shared dates', ['2026-05-01', '2026-05-11'], ['2026-05-10', '2026-05-20'], true],
  ['a day trip within a stay', ['2026-05-01', '2026-05-20'], ['2026-05-10', '2026-05-10'], true],
  ['an entry today during an ongoing stay', ['2026-12-18', null], [TODAY, null], true],
  ['a planned stay after an ongoing stay', ['2026-12-18', null], ['2027-01-12', '2027-01-20'], false],
  ['a planned stay without an exit before another', ['2027-02-01', null], ['2027-02-02', '2027-02-05'], false],
])('classifies %s in either order', (_name, firstDates, secondDates, expected) => {
  const first = buildStay('FR', ...firstDates);
  const second = buildStay('ES', ...secondDates);

  expect(areStaysOverlapping(first, second, TODAY)).toBe(expected);
  expect(areStaysOverlapping(second, first, TODAY)).toBe(expected);
});
