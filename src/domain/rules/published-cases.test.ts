import cases from '../../../test/fixtures/day-counts.json';
import { evaluateSchengen, findSchengenOverstays, forecastSchengen } from './schengen';
import { evaluateUsPresence } from './us-presence';

// Each case credits the worked example, bug report or question that it comes from in `source`.
describe.each(cases.filter((testCase) => !testCase.taxYear))('Schengen case $id', (testCase) => {
  const { stays, today } = testCase;

  test('gives the expected counter', () => {
    expect(evaluateSchengen(stays, { referenceDate: today })).toEqual(testCase.expected);
  });

  test('gives the expected overstays', () => {
    expect(findSchengenOverstays(stays, { today })).toEqual(testCase.expectedOverstays);
  });

  test('gives the expected forecast', () => {
    expect(forecastSchengen(stays, { today, startDate: today, dayCount: 1 })).toEqual([
      testCase.expectedForecastDayCount,
    ]);
  });
});

test.each(cases.filter((testCase) => testCase.taxYear))('U.S. case $id gives the expected totals', (testCase) => {
  const { stays, today, taxYear } = testCase;

  expect(evaluateUsPresence(stays, { today, taxYear })).toMatchObject(testCase.expected);
});
