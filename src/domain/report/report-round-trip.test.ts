import fc from 'fast-check';

import { buildStay } from '../../../test/fakes/builders';
import { COUNTRIES } from '../countries/countries';
import { parseStayImport } from '../stay-import/parse-stay-import';
import { STAY_TYPES } from '../stays/stay';
import { formatReportCsv, formatReportText } from './format-report';

const TODAY = '2027-01-11';

const buildCityStay = (cities) => buildStay('FR', '2026-03-01', '2026-03-02', { cities });

function pickReportFields({ countryCode, cities, entryDate, exitDate, stayType }) {
  return { countryCode, cities, entryDate, exitDate, stayType };
}

describe.each([
  ['CSV', formatReportCsv],
  ['text', formatReportText],
])('importing the %s report', (_formatName, formatReport) => {
  function expectRoundTrip(stays) {
    const result = parseStayImport(formatReport(stays, TODAY), { today: TODAY });

    expect(result.errors).toEqual([]);
    expect(result.stays.map(pickReportFields)).toEqual(stays.map(pickReportFields));
  }

  test('preserves every country', () => {
    expectRoundTrip(COUNTRIES.map(({ code }) => buildStay(code, '2026-03-01', '2026-03-02')));
  });

  test('preserves every purpose', () => {
    expectRoundTrip(STAY_TYPES.map((stayType) => buildStay('FR', '2026-03-01', '2026-03-02', { stayType })));
  });

  test('preserves an ongoing stay', () => {
    expectRoundTrip([buildStay('PT', '2026-12-18', null)]);
  });

  test.each([
    [['Washington, D.C.']],
    [['Portland, Maine', 'Portland, Oregon']],
    [['The "Big" Apple', '"Sin City"']],
    [['=SUM(A1)', '=2']],
    [['+44']],
    [['-Nord']],
    [['@home']],
    [["'s-Hertogenbosch"]],
    [['東京', 'São Paulo']],
    [['Singapore']],
    [['2026-01-01']],
  ])('preserves the cities %j', (cities) => {
    expectRoundTrip([buildCityStay(cities)]);
  });

  test('preserves single-spaced city names with quotes, commas and signs', () => {
    const cityArbitrary = fc
      .string({ unit: fc.constantFrom(...'aé1 ,"\'=+-@|'), maxLength: 8 })
      .map((text) => text.trim().replace(/ +/g, ' '))
      .filter((text) => text !== '');

    fc.assert(
      fc.property(fc.uniqueArray(cityArbitrary, { maxLength: 3 }), (cities) =>
        expectRoundTrip([buildCityStay(cities)]),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
