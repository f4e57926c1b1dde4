import { buildCustomRule, buildStay } from '../../../../test/fakes/builders';
import { evaluateRule, forecastRule, getRuleBreakdown } from '../rule-templates';

function getUsedDayCount(rule, stays, today) {
  return evaluateRule(rule, stays, { today }).progress.usedDayCount;
}

describe('a limit per visit', () => {
  const rule = buildCustomRule();
  const firstStay = buildStay('TH', '2027-01-01', '2027-01-30');

  test.each(['2027-01-30', '2027-01-31'])('continues the visit with a stay that begins on %s', (entryDate) => {
    expect(getUsedDayCount(rule, [firstStay, buildStay('TH', entryDate, null)], '2027-02-04')).toBe(35);
  });

  test('starts a new visit after a full day away', () => {
    expect(getUsedDayCount(rule, [firstStay, buildStay('TH', '2027-02-01', null)], '2027-02-04')).toBe(4);
  });

  test('starts a new visit on the date of a recorded border run', () => {
    const stays = [firstStay, buildStay('LA', '2027-01-30', '2027-01-30'), buildStay('TH', '2027-01-30', null)];

    expect(getUsedDayCount(rule, stays, '2027-02-04')).toBe(6);
  });

  test('reports an overstay on the date of a border run', () => {
    const stays = [
      buildStay('TH', '2027-01-01', '2027-01-31'),
      buildStay('LA', '2027-01-31', '2027-01-31'),
      buildStay('TH', '2027-01-31', null),
    ];

    expect(getRuleBreakdown(rule, stays, { today: '2027-02-04' }).overstays).toEqual([
      { startDate: '2027-01-31', endDate: '2027-01-31' },
    ]);
  });

  test('does not restart an ongoing stay that was not split around a day trip', () => {
    const stays = [buildStay('TH', '2027-01-01', null), buildStay('LA', '2027-01-20', '2027-01-20')];

    expect(evaluateRule(rule, stays, { today: '2027-01-20' }).limitDate).toBe('2027-01-31');
  });

  test('is green while unused, although it is shorter than the warning threshold', () => {
    expect(evaluateRule(buildCustomRule({ maxDayCount: 7 }), [], { today: '2027-01-11' }).status).toBe('green');
  });
});

describe('counting at midnight', () => {
  const period = { kind: 'annual', startMonth: 4, startDay: 6 };
  const rule = buildCustomRule({ countryCodes: ['GB'], maxDayCount: 90, period, countingMethod: 'midnight' });

  test('omits the exit day', () => {
    expect(getUsedDayCount(rule, [buildStay('GB', '2027-01-01', '2027-01-10')], '2027-02-01')).toBe(9);
  });

  test('omits the current day of an ongoing stay', () => {
    expect(getUsedDayCount(rule, [buildStay('GB', '2027-01-01', null)], '2027-01-10')).toBe(9);
  });

  test('counts nothing for a day trip', () => {
    expect(getUsedDayCount(rule, [buildStay('GB', '2027-01-01', '2027-01-01')], '2027-01-10')).toBe(0);
  });

  test.each([
    ['2027-04-05', 4],
    ['2027-04-06', 0],
    ['2027-04-07', 1],
  ])('on %s counts %i in the year that starts on 6 April', (today, usedDayCount) => {
    expect(getUsedDayCount(rule, [buildStay('GB', '2027-04-01', null)], today)).toBe(usedDayCount);
  });

  test('allows a stay one day longer than the limit', () => {
    expect(forecastRule(rule, [], { today: '2027-05-01', startDate: '2027-05-01', dayCount: 1 })).toEqual([91]);
  });
});

describe('a limit per year', () => {
  const rule = buildCustomRule({ maxDayCount: 182, period: { kind: 'annual', startMonth: 1, startDay: 1 } });

  test('counts a leap day', () => {
    expect(getUsedDayCount(rule, [buildStay('TH', '2028-02-28', '2028-03-01')], '2028-12-31')).toBe(3);
  });

  test('lets a stay use the days of two years', () => {
    expect(forecastRule(rule, [], { today: '2027-12-01', startDate: '2027-12-01', dayCount: 1 })).toEqual([31 + 182]);
  });

  test('protects a planned stay', () => {
    const stays = [buildStay('TH', '2027-01-01', null), buildStay('TH', '2027-08-01', '2027-12-31')];

    expect(evaluateRule(rule, stays, { today: '2027-01-11' }).summary).toBe('Leave by 29 Jan');
  });
});
