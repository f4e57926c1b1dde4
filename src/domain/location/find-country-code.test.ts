import fc from 'fast-check';

import { isCountryCode } from '../countries/countries';
import { findCountryCode } from './find-country-code';

test.each([
  ['Vatican City', 41.9022, 12.4539, 'VA'],
  ['Rome', 41.8902, 12.4922, 'IT'],
  ['Monaco', 43.7384, 7.4246, 'MC'],
  ['San Marino', 43.9356, 12.4473, 'SM'],
  ['Gibraltar', 36.1408, -5.3536, 'GI'],
  ['Basel', 47.5596, 7.5886, 'CH'],
  ['Strasbourg', 48.5734, 7.7521, 'FR'],
  ['Kehl', 48.5725, 7.8156, 'DE'],
  ['Singapore', 1.2903, 103.852, 'SG'],
  ['Hong Kong', 22.3193, 114.1694, 'HK'],
  ['Manhattan', 40.7831, -73.9712, 'US'],
  ['Honolulu', 21.3069, -157.8583, 'US'],
  ['Tenerife', 28.2916, -16.6291, 'ES'],
  ['Ceuta', 35.8894, -5.3213, 'ES'],
  ['Madeira', 32.6669, -16.9241, 'PT'],
  ['Réunion', -20.8823, 55.4504, 'RE'],
  ['Svalbard', 78.2232, 15.6267, 'SJ'],
  ['Mariehamn', 60.0973, 19.9348, 'AX'],
  ['Puerto Rico', 18.4655, -66.1057, 'PR'],
  ['Guam', 13.4443, 144.7937, 'GU'],
  ['Pristina', 42.6629, 21.1655, 'XK'],
  ['Sark', 49.4306, -2.3656, 'GG'],
  ['Ascension Island', -7.9467, -14.3559, 'SH'],
  ['Simferopol', 44.9521, 34.1024, 'UA'],
  ['Kyrenia', 35.3323, 33.3195, 'CY'],
  ['Akrotiri', 34.6009, 32.9561, 'CY'],
  ['Dhekelia', 34.9934, 33.7458, 'CY'],
  ['the North Atlantic', 30, -45, null],
  ['Bir Tawil', 21.87, 33.74, null],
])('resolves %s (%d, %d) to %s', (_name, latitude, longitude, expectedCode) => {
  expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
});

test('resolves any point to a bundled country or to null', () => {
  const generateDegrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);

  fc.assert(
    fc.property(generateDegrees(90), generateDegrees(180), (latitude, longitude) => {
      const countryCode = findCountryCode({ latitude, longitude });
      return countryCode === null || isCountryCode(countryCode);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
