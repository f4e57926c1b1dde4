import { buildStay } from '../../../test/fakes/builders';
import { compareStays, countStayDays, findCurrentStay } from './stay';

const TODAY = '2027-01-11';

test('counts both the entry day and the exit day', () => {
  expect(countStayDays(buildStay('FR', '2028-02-28', '2028-03-01'), TODAY)).toBe(3);
});

test('counts an ongoing stay up to today', () => {
  expect(countStayDays(buildStay('PT', '2026-12-18', null), TODAY)).toBe(25);
});

test('treats the stay with the latest entry as current on a travel day', () => {
  const stays = [
    buildStay('PT', '2026-12-18', TODAY),
    buildStay('ES', TODAY, null),
    buildStay('IT', '2027-01-12', null),
  ];

  expect(findCurrentStay(stays, TODAY).countryCode).toBe('ES');
});

test('treats the destination as current after a same-day transit', () => {
  const stays = [buildStay('JP', TODAY, null), buildStay('AE', TODAY, TODAY)].sort(compareStays);

  expect(findCurrentStay(stays, TODAY).countryCode).toBe('JP');
});
