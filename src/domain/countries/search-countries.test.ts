import { COUNTRIES } from './countries';
import { searchCountries } from './search-countries';

test('bundles the 249 ISO 3166-1 codes and Kosovo', () => {
  expect(new Set(COUNTRIES.map(({ code }) => code)).size).toBe(250);
});

test.each([
  ['UK', 'GB'],
  ['usa', 'US'],
  ['U.S.', 'US'],
  ['UAE', 'AE'],
  ['Holland', 'NL'],
  ['Turkey', 'TR'],
  ['turkiye', 'TR'],
  ['Czech Republic', 'CZ'],
  [" cote d'ivoire ", 'CI'],
  ['st lucia', 'LC'],
  ['Kosovo', 'XK'],
  ['guinea', 'GN'],
])('ranks the expected country first for %j', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

test('treats regular expression syntax as plain text', () => {
  expect(searchCountries('[a-z]*')).toEqual([]);
});
