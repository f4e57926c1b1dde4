import fc from 'fast-check';

import { buildCustomRule, buildStay } from '../../../test/fakes/builders';
import { addDays } from '../dates/calendar-date';
import { findRequiredExit, forecastRule, getPlannedStayVerdicts } from '../rules/rule-templates';
import { selectRelevantStays } from './relevant-stays';

const today = '2028-01-01';

const ruleArbitrary = fc
  .record({
    maxDayCount: fc.integer({ min: 1, max: 8 }),
    countingMethod: fc.constantFrom('any_presence', 'midnight'),
    period: fc.constantFrom(
      { kind: 'per_visit' },
      { kind: 'rolling', windowDayCount: 12 },
      { kind: 'annual', startMonth: 1, startDay: 1 },
      { kind: 'annual', startMonth: 12, startDay: 25 },
    ),
  })
  .map((params) => buildCustomRule(params));

const stayArbitrary = fc
  .tuple(fc.constantFrom('TH', 'TH', 'TH', 'LA'), fc.integer({ min: -20, max: 8 }), fc.option(fc.nat(5), { freq: 20 }))
  .map(([countryCode, entryOffset, nightCount]) => {
    const entryDate = addDays(today, entryOffset);
    return buildStay(countryCode, entryDate, nightCount === null ? null : addDays(entryDate, nightCount));
  });

function getResults(rule, stays) {
  const plannedStay = { countryCode: 'TH', entryDate: '2028-01-06', exitDate: '2028-01-07' };
  return {
    forecast: forecastRule(rule, stays, { today, startDate: today, dayCount: 20 }),
    verdicts: getPlannedStayVerdicts(rule, stays, { today }),
    requiredExit: findRequiredExit(rule, stays, plannedStay, { today }),
  };
}

test('gives the same forecast, verdicts and required exit as the whole journal', () => {
  fc.assert(
    fc.property(ruleArbitrary, fc.array(stayArbitrary, { maxLength: 14, size: 'max' }), (rule, stays) => {
      expect(getResults(rule, selectRelevantStays([rule], stays, today))).toEqual(getResults(rule, stays));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('drops a visit that ended long ago', () => {
  expect(selectRelevantStays([buildCustomRule()], [buildStay('TH', '2027-01-01', '2027-01-20')], today)).toEqual([]);
});
