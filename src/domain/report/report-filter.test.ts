import { buildStay } from '../../../test/fakes/builders';
import { listReportRanges, selectReportStays } from './report-filter';

const TODAY = '2027-01-11';
const ALL_TIME = { kind: 'period', period: null };

function selectCountryCodes(stays, range, countryCodes = []) {
  return selectReportStays(stays, { range, countryCodes }, TODAY).map((stay) => stay.countryCode);
}

test('orders stays newest first', () => {
  const stays = [buildStay('FR', '2025-01-01', '2025-01-02'), buildStay('ES', '2026-01-01', '2026-01-02')];

  expect(selectCountryCodes(stays, ALL_TIME)).toEqual(['ES', 'FR']);
});

test('starts the last 5 years on the same date five years ago', () => {
  const stays = [buildStay('FR', '2022-01-01', '2022-01-10'), buildStay('ES', '2022-01-10', '2022-01-11')];

  expect(selectCountryCodes(stays, { kind: 'recent', yearCount: 5 })).toEqual(['ES']);
});

test('keeps the recorded dates of a stay that crosses the range', () => {
  const stay = buildStay('PT', '2025-12-18', '2026-01-05');

  expect(selectReportStays([stay], { range: { kind: 'period', period: 2026 }, countryCodes: [] }, TODAY)).toEqual([
    stay,
  ]);
});

test('includes an ongoing stay that began before the range', () => {
  expect(selectCountryCodes([buildStay('DE', '2010-01-01', null)], { kind: 'period', period: 2026 })).toEqual(['DE']);
});

test('excludes a planned stay within the range', () => {
  const stays = [buildStay('PT', TODAY, '2027-01-20'), buildStay('IT', '2027-01-12', '2027-01-20')];

  expect(selectCountryCodes(stays, { kind: 'period', period: 2027 })).toEqual(['PT']);
});

test('keeps only the selected countries', () => {
  const stays = ['FR', 'ES', 'IT'].map((countryCode) => buildStay(countryCode, '2026-01-01', '2026-01-02'));

  expect(selectCountryCodes(stays, ALL_TIME, ['FR', 'IT'])).toEqual(['IT', 'FR']);
});

test('selects nothing for a reversed range', () => {
  const range = { kind: 'custom', startDate: '2026-06-01', endDate: '2026-05-01' };

  expect(selectCountryCodes([buildStay('DE', '2026-01-01', null)], range)).toEqual([]);
});

test('starts the custom range at the first stay when the current range is all time', () => {
  const ranges = listReportRanges([buildStay('DE', '2019-04-02', null)], ALL_TIME, TODAY);

  expect(ranges).toContainEqual({ kind: 'custom', startDate: '2019-04-02', endDate: TODAY });
});
