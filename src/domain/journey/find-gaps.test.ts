import { buildStay } from '../../../test/fakes/builders';
import { findGaps } from './find-gaps';

const TODAY = '2027-01-11';

test('returns the unlogged dates between two stays', () => {
  const stays = [buildStay('FR', '2026-03-01', '2026-03-03'), buildStay('ES', '2026-03-09', '2026-03-12')];

  expect(findGaps(stays, null, TODAY)).toEqual([
    { startDate: '2026-03-04', endDate: '2026-03-08', previousCountryCode: 'FR', nextCountryCode: 'ES' },
  ]);
});

test.each(['2026-03-03', '2026-03-04'])(
  'finds no gap between an exit on 2026-03-03 and an entry on %s',
  (entryDate) => {
    const stays = [buildStay('FR', '2026-03-01', '2026-03-03'), buildStay('ES', entryDate, '2026-03-12')];

    expect(findGaps(stays, null, TODAY)).toEqual([]);
  },
);

test.each([null, '2026-12-31'])('finds no gap between trips within a stay whose exit date is %s', (exitDate) => {
  const stays = [
    buildStay('DE', '2026-01-01', exitDate),
    buildStay('FR', '2026-03-01', '2026-03-03'),
    buildStay('ES', '2026-06-01', '2026-06-03'),
  ];

  expect(findGaps(stays, null, TODAY)).toEqual([]);
});

test('finds no gap before a planned stay', () => {
  const stays = [buildStay('FR', '2027-01-01', '2027-01-11'), buildStay('ES', '2027-04-01', '2027-04-03')];

  expect(findGaps(stays, null, TODAY)).toEqual([]);
});

test.each([2025, 2026])('returns a gap that spans the new year unclipped for %d', (year) => {
  const stays = [buildStay('FR', '2025-12-01', '2025-12-20'), buildStay('ES', '2026-01-10', '2026-01-12')];

  expect(findGaps(stays, year, TODAY)).toMatchObject([{ startDate: '2025-12-21', endDate: '2026-01-09' }]);
});

test('excludes gaps that end just before the year or start just after it', () => {
  const stays = [
    buildStay('FR', '2025-12-01', '2025-12-20'),
    buildStay('ES', '2026-01-01', '2026-12-31'),
    buildStay('IT', '2027-01-05', '2027-01-06'),
  ];

  expect(findGaps(stays, 2026, TODAY)).toEqual([]);
});

test('orders gaps newest first', () => {
  const stays = ['01', '02', '03'].map((month) => buildStay('FR', `2026-${month}-01`, `2026-${month}-05`));

  expect(findGaps(stays, null, TODAY).map((gap) => gap.startDate)).toEqual(['2026-02-06', '2026-01-06']);
});
