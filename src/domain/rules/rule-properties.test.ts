import fc from 'fast-check';

import {
  arbitraryDate,
  arbitraryStays,
  countUsYears,
  createCustomModel,
  findViolations,
  isStayAllowed,
  isUsTestMet,
  listOverstayDays,
  listRangeDays,
  schengenModel,
  toDate,
  toDay,
  toIntervals,
  usPresenceModel,
} from '../../../test/brute-force-limits';
import { buildCustomRule, buildSchengenRule, buildUsPresenceRule } from '../../../test/fakes/builders';
import { getLaterDate } from '../dates/calendar-date';
import { findOverstays } from './counting/overstays';
import {
  evaluateRule,
  findStatusChanges,
  forecastRule,
  getPlannedStayVerdicts,
  getRuleBreakdown,
  getRuleTemplate,
  getStayVerdict,
} from './rule-templates';
import { evaluateSchengen, forecastSchengen } from './schengen';
import { evaluateUsPresence } from './us-presence';

// Each journal spans a leap day and a New Year. The Schengen one also spans the accession of Romania.

const schengenScenario = fc.record({
  rule: fc.constant(buildSchengenRule()),
  model: fc.constant(schengenModel),
  countryCode: fc.constant('FR'),
  today: arbitraryDate('2023-12-01', 300),
  stays: arbitraryStays({
    startDate: '2023-10-01',
    countryCodes: ['FR', 'ES', 'RO', 'GB'],
    maxGapDayCount: 70,
    maxNightCount: 80,
  }),
});

const usScenario = fc.record({
  rule: fc.constant(buildUsPresenceRule()),
  model: fc.constant(usPresenceModel),
  countryCode: fc.constant('US'),
  today: arbitraryDate('2027-06-01', 500),
  stays: arbitraryStays({
    startDate: '2026-10-01',
    countryCodes: ['US', 'US', 'US', 'PR'],
    maxGapDayCount: 200,
    maxNightCount: 170,
  }),
});

const PERIODS = {
  per_visit: fc.constant({ kind: 'per_visit' }),
  rolling: fc.record({ kind: fc.constant('rolling'), windowDayCount: fc.integer({ min: 21, max: 50 }) }),
  annual: fc.record({
    kind: fc.constant('annual'),
    startMonth: fc.integer({ min: 1, max: 3 }),
    startDay: fc.constantFrom(1, 6, 28),
  }),
};

function arbitraryCustomScenario(periodKind, countingMethod) {
  return fc
    .record({
      period: PERIODS[periodKind],
      maxDayCount: fc.integer({ min: 1, max: 20 }),
      today: arbitraryDate('2027-12-20', 80),
      stays: arbitraryStays({
        startDate: '2027-12-15',
        countryCodes: ['TH', 'TH', 'KH', 'LA'],
        maxGapDayCount: 20,
        maxNightCount: 18,
        maxStayCount: 14,
      }),
    })
    .map(({ period, maxDayCount, today, stays }) => {
      const rule = buildCustomRule(
        { countryCodes: ['TH', 'KH'], maxDayCount, period, countingMethod },
        { warnAtDays: 3 },
      );
      return { rule, model: createCustomModel(rule.params), countryCode: 'TH', today, stays };
    });
}

const SCENARIOS = [
  ['Schengen', schengenScenario],
  ['U.S. presence', usScenario],
  ...Object.keys(PERIODS).flatMap((kind) =>
    ['any_presence', 'midnight'].map((method) => [`${kind} limit by ${method}`, arbitraryCustomScenario(kind, method)]),
  ),
];

function assertProperty(scenario, predicate) {
  // Brute force over three years is far slower than over the other windows.
  const numRuns = scenario === usScenario ? 50 : 300;
  fc.assert(fc.property(fc.noBias(scenario), predicate), { seed: 20270111, numRuns });
}

/** The intervals that the counter on `date` reads. */
function getIntervalsUntil(stays, date) {
  return toIntervals(stays, date)
    .map((interval) => ({ ...interval, endDay: Math.min(interval.endDay, toDay(date)) }))
    .filter((interval) => interval.startDay <= interval.endDay);
}

describe.each(SCENARIOS)('%s agrees with brute force', (_name, scenario) => {
  test('on the remaining days of a date', () => {
    assertProperty(scenario, ({ rule, model, stays, today }) => {
      const { period, countingMethod, maxDayCount } = rule.params;
      const isBeforeFirstMidnight =
        countingMethod === 'midnight' &&
        toDay(today) === Date.UTC(2028, period.startMonth - 1, period.startDay) / 864e5;
      // A stay elsewhere keeps its recorded exit, which decides whether it separates two visits.
      const intervals = [
        ...getIntervalsUntil(stays, today).filter((interval) => interval.countryCode !== 'LA'),
        ...toIntervals(stays, today).filter((interval) => interval.countryCode === 'LA'),
      ];

      const counter = evaluateRule(rule, stays, { today, referenceDate: today });

      expect(counter.remainingDayCount).toBe(
        isBeforeFirstMidnight ? maxDayCount : model(intervals).getRemaining(toDay(today)),
      );
    });
  });

  test('on the days over the limit', () => {
    assertProperty(scenario, ({ rule, model, stays, today }) => {
      const overstays = findOverstays(getRuleTemplate(rule).getLimit(rule), stays, today);

      expect(listRangeDays(overstays)).toEqual(listOverstayDays(model, toIntervals(stays, today)));
    });
  });

  test('on the forecast: each length is allowed, and one more day is not', () => {
    assertProperty(scenario, ({ rule, model, countryCode, stays, today }) => {
      const intervals = toIntervals(stays, today);

      const forecast = forecastRule(rule, stays, { today, startDate: today, dayCount: 120 });

      for (const offset of [0, 1, 2, 9, 23, 47, 119]) {
        const startDay = toDay(today) + offset;
        const isAllowed = (length) =>
          isStayAllowed(model, intervals, { countryCode, startDay, endDay: startDay + length - 1 });
        expect(forecast[offset] === 0 || isAllowed(forecast[offset])).toBe(true);
        expect(isAllowed(forecast[offset] + 1)).toBe(false);
      }
    });
  });

  test('on the verdict of each planned stay', () => {
    assertProperty(scenario, ({ rule, model, stays, today }) => {
      const intervals = toIntervals(stays, today);

      for (const [stayId, verdict] of getPlannedStayVerdicts(rule, stays, { today })) {
        const planned = intervals.find(({ id }) => id === stayId);
        const others = intervals.filter(({ id }) => id !== stayId);
        const { ownDay, laterDay } = findViolations(model, others, planned);
        expect(getStayVerdict(rule, stays, planned, { today })).toEqual(verdict);
        if (ownDay !== undefined) {
          expect(verdict).toEqual({ kind: 'goes_over', overstayDate: toDate(ownDay) });
        } else if (laterDay !== undefined) {
          expect(verdict).toMatchObject({ kind: 'breaks_later_stay', overstayDate: toDate(laterDay) });
        } else {
          const endDay = toDay(verdict.lastAllowedDate);
          expect(isStayAllowed(model, others, { ...planned, endDay })).toBe(true);
          expect(isStayAllowed(model, others, { ...planned, endDay: endDay + 1 })).toBe(false);
        }
      }
    });
  });
});

describe.each(SCENARIOS.filter(([, scenario]) => scenario !== usScenario))('%s is consistent', (_name, scenario) => {
  test('between the counter and the days in its grid', () => {
    assertProperty(scenario, ({ rule, stays, today }) => {
      const { chart } = getRuleBreakdown(rule, stays, { today });

      const drawnDayCount = chart.days.filter((state) => state === 'counted' || state === 'over').length;

      expect(drawnDayCount).toBe(evaluateRule(rule, stays, { today }).progress.usedDayCount);
    });
  });

  test('between each status change and the counter on its date', () => {
    assertProperty(scenario, ({ rule, stays, today }) => {
      for (const { date, status, remainingDayCount } of findStatusChanges(rule, stays, { today })) {
        // On the date of a border run, the change belongs to the visit that ends and the counter to the next one.
        const isBorderRun = stays.some((stay) => stay.countryCode === 'LA' && stay.entryDate === date);
        if (rule.params.period?.kind === 'per_visit' && isBorderRun) continue;
        expect(evaluateRule(rule, stays, { today: date })).toMatchObject({ status, remainingDayCount });
      }
    });
  });
});

test('evaluateSchengen finds the longest stay and the earliest entries in stays of any order', () => {
  assertProperty(schengenScenario, ({ stays, today }) => {
    const intervals = getIntervalsUntil(stays, today);
    const isAllowed = (startDay, length) =>
      isStayAllowed(schengenModel, intervals, { countryCode: 'FR', startDay, endDay: startDay + length - 1 });
    const isEarliest = (date, length) =>
      isAllowed(toDay(date), length) && (toDay(date) === toDay(today) + 1 || !isAllowed(toDay(date) - 1, length));

    const result = evaluateSchengen([...stays].reverse(), { referenceDate: today });

    expect(isAllowed(toDay(today), result.maxStayDayCount)).toBe(true);
    expect(isAllowed(toDay(today), result.maxStayDayCount + 1)).toBe(false);
    expect(isEarliest(result.earliestEntryDate, 1)).toBe(true);
    expect(isEarliest(result.earliestFullStayDate, 90)).toBe(true);
  });
});

test('the Schengen card leads with a planned stay exactly when the forecast from an exit today is shorter', () => {
  assertProperty(schengenScenario, ({ rule, stays, today }) => {
    const isCountedToday = (stay) =>
      evaluateSchengen([{ ...stay, entryDate: getLaterDate(stay.entryDate, today) }], { referenceDate: today })
        .usedDayCount > 0;
    const staysEndedToday = stays.map((stay) => (isCountedToday(stay) ? { ...stay, exitDate: today } : stay));
    const [forecastDayCount] = forecastSchengen(staysEndedToday, { today, startDate: today, dayCount: 1 });

    const { summary } = evaluateRule(rule, stays, { today });

    expect(/leave by|No days to spare/i.test(summary)).toBe(
      forecastDayCount < evaluateSchengen(stays, { referenceDate: today }).maxStayDayCount,
    );
  });
});

test.each([2027, 2028, 2029])('evaluateUsPresence counts tax year %i and finds its limit date', (taxYear) => {
  assertProperty(usScenario, ({ stays, today }) => {
    const intervals = toIntervals(stays, today);
    const countWithPresenceUntil = (endDay) =>
      countUsYears(
        usPresenceModel([...intervals, { countryCode: 'US', startDay: toDay(today), endDay }]).days,
        taxYear,
      );
    const counts = countWithPresenceUntil(-Infinity);

    const result = evaluateUsPresence([...stays].reverse(), { today, taxYear });

    expect([result.currentYearDayCount, result.priorYearDayCount, result.secondPriorYearDayCount]).toEqual(counts);
    expect(result.isMet).toBe(isUsTestMet(counts));
    const lastUnmetDay = result.limitDate ? toDay(result.limitDate) - 1 : toDay(`${taxYear}-12-31`);
    expect(isUsTestMet(countWithPresenceUntil(lastUnmetDay))).toBe(result.isMet);
    if (result.limitDate) expect(isUsTestMet(countWithPresenceUntil(lastUnmetDay + 1))).toBe(true);
  });
});
