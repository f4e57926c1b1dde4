import { parseLines } from '../../../test/parse-import-lines';
import { COUNTRIES } from '../countries/countries';

const parseCountry = (text) => parseLines(['Country\tEntry\tExit', `${text}\t2026-03-01\t2026-03-07`]);

test.each(
  Object.entries({
    DE: [
      'germany',
      'DEU',
      'de',
      'Deutschland',
      'Allemagne',
      'Германия',
      '🇩🇪',
      '🇩🇪 Germany',
      'Germany (DE)',
      'DE - Germany',
    ],
    US: ['U.S.', 'U.S.A.', 'the United States', 'Estados Unidos', 'États-Unis'],
    GB: ['UK', 'Scotland', 'GBR'],
    CI: ["Cote d'Ivoire", 'Ivory Coast'],
    GR: ['Ελλάδα'],
    JP: ['日本'],
    KR: ['Korea, Republic of', 'Korea (South)', '대한민국', '🇰🇷 Korea'],
    BA: ['Bosnia & Herzegovina'],
    NA: ['NA'],
    NO: ['no', 'Norge'],
    XK: ['Kosovo', 'XK'],
  }).flatMap(([code, names]) => names.map((name) => [name, code])),
)('reads %s as %s', (name, code) => {
  expect(parseCountry(name).stays).toMatchObject([{ countryCode: code }]);
});

test('reads a city before its country', () => {
  expect(parseCountry('Lyon, France').stays).toMatchObject([{ countryCode: 'FR', cities: ['Lyon'] }]);
});

test.each([
  ['Korea', 'South Korea or North Korea'],
  ['Congo', 'Congo or DR Congo'],
  ['Granada', 'Spain or Grenada'],
  ['France / Italy', 'France or Italy'],
  ['Réunion, France', 'Réunion or France'],
  ['🇮🇹 France', 'France or Italy'],
])('reports that %s could mean two countries', (name, countries) => {
  expect(parseCountry(name).problems).toEqual([`2: “${name}” could mean ${countries}. Give one country per row.`]);
});

test.each(['Atlantis', 'Atlanta, Georgia', 'San Diego, CA', 'Ireland (North)', 'N/A', 'n.a.', 'EU', 'constructor'])(
  'reports that %s is not a country',
  (name) => {
    expect(parseCountry(name).problems).toEqual([`2: “${name}” isn’t a country name or code.`]);
  },
);

test('reads every country name that the travel history report writes', () => {
  const rows = COUNTRIES.map(({ name }) => `"${name}",,2026-03-01,2026-03-07,7,Tourism`);

  const { stays } = parseLines(['Country,Cities,Entry,Exit,Days,Purpose', ...rows]);

  expect(stays.map((stay) => stay.countryCode)).toEqual(COUNTRIES.map((country) => country.code));
});
