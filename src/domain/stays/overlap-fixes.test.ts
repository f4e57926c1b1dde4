import fc from 'fast-check';

import { buildStay } from '../../../test/fakes/builders';
import { addDays, countDays } from '../dates/calendar-date';
import { findOverlap, findUnreviewedOverlap } from './overlap-fixes';
import { compareStays } from './stay';

const TODAY = '2027-01-11';
const trip = buildStay('GB', '2026-06-10', '2026-06-12');

function getFixKinds(stay, storedStay) {
  return findOverlap(stay, [storedStay], TODAY).fixes.map((fix) => fix.kind);
}

test('finds no overlap between an edited stay and its stored version', () => {
  expect(findOverlap({ ...trip, exitDate: '2026-06-15' }, [trip], TODAY)).toBeNull();
});

test('ends a stay whose exit falls within the trip on the entry date of the trip', () => {
  const { fixes } = findOverlap(trip, [buildStay('DE', '2026-06-01', '2026-06-11')], TODAY);

  expect(fixes).toEqual([{ kind: 'end', parts: [{ entryDate: '2026-06-01', exitDate: '2026-06-10' }] }]);
});

test('only splits a stay whose recorded exit is after the trip', () => {
  const { fixes } = findOverlap(trip, [buildStay('DE', '2026-06-01', '2026-06-30')], TODAY);

  const parts = [
    { entryDate: '2026-06-01', exitDate: '2026-06-10' },
    { entryDate: '2026-06-12', exitDate: '2026-06-30' },
  ];
  expect(fixes).toEqual([{ kind: 'split', parts }]);
});

test('offers to end an ongoing stay before offering to split it', () => {
  expect(getFixKinds(trip, buildStay('DE', '2026-06-01', null))).toEqual(['end', 'split']);
});

test('offers the split first for an ongoing residence stay', () => {
  expect(getFixKinds(trip, buildStay('DE', '2026-06-01', null, { stayType: 'residence' }))).toEqual(['split', 'end']);
});

test('offers no split around a stay without an exit', () => {
  expect(getFixKinds(buildStay('GB', TODAY, null), buildStay('DE', '2026-06-01', null))).toEqual(['end']);
});

test('offers no fix for a stay entered twice', () => {
  expect(getFixKinds(trip, { ...trip, id: 'duplicate' })).toEqual([]);
});

test('splits a saved stay around every stored trip that it contains', () => {
  const residence = buildStay('DE', '2026-01-01', null, { stayType: 'residence' });
  const trips = [trip, buildStay('IE', '2026-06-12', '2026-06-14'), buildStay('TR', '2026-08-01', '2026-08-08')];

  expect(findOverlap(residence, trips, TODAY).fixes[0].parts).toEqual([
    { entryDate: '2026-01-01', exitDate: '2026-06-10' },
    { entryDate: '2026-06-14', exitDate: '2026-08-01' },
    { entryDate: '2026-08-08', exitDate: null },
  ]);
});

test('leaves no day of a stay with a recorded exit uncovered after any fix', () => {
  const stayArbitrary = fc
    .tuple(fc.nat(40), fc.nat(20))
    .map(([offset, nightCount]) =>
      buildStay('DE', addDays('2026-01-01', offset), addDays('2026-01-01', offset + nightCount)),
    );

  const property = fc.property(stayArbitrary, fc.array(stayArbitrary, { maxLength: 4 }), (stay, storedStays) => {
    const overlap = findOverlap(stay, storedStays.sort(compareStays), TODAY);
    for (const { parts } of overlap?.fixes ?? []) {
      const { entryDate, exitDate } = overlap.earlierStay;
      const dates = Array.from({ length: countDays(entryDate, exitDate) }, (_, index) => addDays(entryDate, index));
      const ranges = [...parts, ...overlap.laterStays];
      expect(
        dates.filter((date) => !ranges.some((range) => range.entryDate <= date && date <= range.exitDate)),
      ).toEqual([]);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('findUnreviewedOverlap', () => {
  const stays = [buildStay('PT', '2026-12-18', null), buildStay('IT', '2027-01-10', '2027-01-20')];

  test('finds a planned stay that began during an ongoing stay', () => {
    expect(findUnreviewedOverlap(stays, TODAY, () => true)).toMatchObject({
      earlierStay: stays[0],
      laterStays: [stays[1]],
    });
  });

  test('ignores a planned stay that has not begun', () => {
    expect(findUnreviewedOverlap(stays, '2027-01-09', () => true)).toBeNull();
  });

  test('ignores a stay that was saved after it began', () => {
    expect(findUnreviewedOverlap(stays, TODAY, () => false)).toBeNull();
  });
});
