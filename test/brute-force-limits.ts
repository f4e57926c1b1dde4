import fc from 'fast-check';

import { buildStay } from './fakes/builders';

// A day-by-day reference implementation of every rule. It shares no code with src/.

const MS_PER_DAY = 86_400_000;

export const toDay = (date) => Date.parse(date) / MS_PER_DAY;
export const toDate = (day) => new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

const getYear = (day) => new Date(day * MS_PER_DAY).getUTCFullYear();

function countRange(days, startDay, endDay) {
  let dayCount = 0;
  for (let day = startDay; day <= endDay; day++) if (days.has(day)) dayCount++;
  return dayCount;
}

function collectDays(intervals, uncountedDayCount = 0) {
  const days = new Set();
  for (const { startDay, endDay } of intervals) {
    for (let day = startDay; day <= endDay - uncountedDayCount; day++) days.add(day);
  }
  return days;
}

/** Ends each stay without an exit on `openExitDate`, or on its entry date if that is later. */
export function toIntervals(stays, openExitDate) {
  return stays.map((stay) => ({
    ...stay,
    startDay: toDay(stay.entryDate),
    endDay: stay.exitDate ? toDay(stay.exitDate) : Math.max(toDay(stay.entryDate), toDay(openExitDate)),
  }));
}

// Each model maps intervals to `getRemaining(day)`, `isOver(day, stay?)` and the `days` that it counts.

function createWindowModel(selectIntervals, getRemaining, lagDayCount = 0) {
  return (intervals) => {
    const days = collectDays(selectIntervals(intervals), lagDayCount);
    return {
      days: new Set([...days].map((day) => day + lagDayCount)),
      getRemaining: (day) => getRemaining(days, day - lagDayCount),
      isOver: (day, stay) =>
        day - lagDayCount >= (stay?.startDay ?? -Infinity) &&
        days.has(day - lagDayCount) &&
        getRemaining(days, day - lagDayCount) < 0,
    };
  };
}

const SCHENGEN_START_DAYS = { FR: toDay('1995-03-26'), ES: toDay('1995-03-26'), RO: toDay('2024-03-31') };

export const schengenModel = createWindowModel(
  (intervals) =>
    intervals
      .filter((interval) => interval.countryCode in SCHENGEN_START_DAYS && !interval.coveredByPermit)
      .map((interval) => ({
        ...interval,
        startDay: Math.max(interval.startDay, SCHENGEN_START_DAYS[interval.countryCode]),
      })),
  (days, day) => 90 - countRange(days, day - 179, day),
);

export function countUsYears(days, taxYear, lastDay = Infinity) {
  const [currentStartDay, priorStartDay, firstDay] = [0, 1, 2].map((age) => toDay(`${taxYear - age}-01-01`));
  const endDay = Math.min(lastDay, toDay(`${taxYear}-12-31`));
  const counts = [0, 0, 0];
  for (const day of days) {
    if (day > endDay || day < firstDay) continue;
    if (day >= currentStartDay) counts[0]++;
    else counts[day >= priorStartDay ? 1 : 2]++;
  }
  return counts;
}

export const isUsTestMet = ([current, prior, secondPrior]) =>
  current >= 31 && 6 * current + 2 * prior + secondPrior >= 1098;

export const usPresenceModel = createWindowModel(
  (intervals) => intervals.filter((interval) => interval.countryCode === 'US'),
  (days, day) => {
    const [current, prior, secondPrior] = countUsYears(days, getYear(day), day);
    return Math.max(30 - current, Math.floor((1097 - 6 * current - 2 * prior - secondPrior) / 6));
  },
);

function createVisitModel({ countryCodes, maxDayCount }, lagDayCount) {
  return (intervals) => {
    const isCounted = (interval) => countryCodes.includes(interval.countryCode);
    const staysElsewhere = intervals.filter((interval) => !isCounted(interval));
    const visits = [];
    for (const stay of intervals.filter(isCounted).sort((a, b) => a.startDay - b.startDay || a.endDay - b.endDay)) {
      const visit = visits.at(-1);
      const hasLeft =
        !visit ||
        stay.startDay > visit.endDay + 1 ||
        staysElsewhere.some((other) => other.startDay >= visit.endDay && other.endDay <= stay.startDay);
      if (hasLeft) visits.push({ startDay: stay.startDay, endDay: stay.endDay, stays: [stay] });
      else Object.assign(visit, { endDay: Math.max(visit.endDay, stay.endDay), stays: [...visit.stays, stay] });
    }
    const listRemaining = (day, stay) =>
      visits
        .filter((visit) => !stay || visit.stays.includes(stay))
        .filter((visit) => visit.startDay <= day && day <= visit.endDay)
        .map((visit) => maxDayCount - (day - visit.startDay + 1 - lagDayCount));
    return {
      days: collectDays(visits),
      getRemaining: (day) => listRemaining(day).at(-1) ?? maxDayCount,
      isOver: (day, stay) => listRemaining(day, stay).some((remaining) => remaining < 0),
    };
  };
}

export function createCustomModel(params) {
  const { countryCodes, maxDayCount, period, countingMethod } = params;
  const lagDayCount = countingMethod === 'midnight' ? 1 : 0;
  if (period.kind === 'per_visit') return createVisitModel(params, lagDayCount);

  function getStartDay(day) {
    if (period.kind === 'rolling') return day - period.windowDayCount + 1;
    const getYearStartDay = (year) => Date.UTC(year, period.startMonth - 1, period.startDay) / MS_PER_DAY;
    return getYearStartDay(getYear(day) - (getYearStartDay(getYear(day)) > day ? 1 : 0));
  }
  return createWindowModel(
    (intervals) => intervals.filter((interval) => countryCodes.includes(interval.countryCode)),
    (days, day) => maxDayCount - countRange(days, getStartDay(day), day),
    lagDayCount,
  );
}

export function listOverstayDays(model, intervals) {
  const { days, isOver } = model(intervals);
  return [...days].filter((day) => isOver(day)).sort((first, second) => first - second);
}

export function listRangeDays(ranges) {
  return [...collectDays(ranges.map((range) => ({ startDay: toDay(range.startDate), endDay: toDay(range.endDate) })))];
}

/** Returns the first day of `added` that is over the limit, and the first later day that it turns over. */
export function findViolations(model, intervals, added) {
  const before = model(intervals);
  const after = model([...intervals, added]);
  const laterDays = [...before.days].filter((day) => day > added.endDay).sort((first, second) => first - second);
  return {
    ownDay: [...collectDays([added])].find((day) => after.isOver(day, added)),
    laterDay: laterDays.find((day) => after.isOver(day) && !before.isOver(day)),
  };
}

export function isStayAllowed(model, intervals, added) {
  const { ownDay, laterDay } = findViolations(model, intervals, added);
  return ownDay === undefined && laterDay === undefined;
}

/** Generates journals from `startDate` on whose stays overlap, touch, leave gaps and sometimes have no exit. */
export function arbitraryStays({ startDate, countryCodes, maxGapDayCount, maxNightCount, maxStayCount = 9 }) {
  const arbitraryStep = fc.record({
    countryCode: fc.constantFrom(...countryCodes),
    gapDayCount: fc.oneof(fc.integer({ min: -3, max: 2 }), fc.constant(0), fc.nat(maxGapDayCount)),
    nightCount: fc.oneof(fc.nat(1), { arbitrary: fc.nat(maxNightCount), weight: 3 }),
    isOpen: fc.nat(11).map((value) => value === 5),
    coveredByPermit: fc.nat(9).map((value) => value === 5),
  });
  return fc.array(arbitraryStep, { maxLength: maxStayCount, size: 'max' }).map((steps) => {
    let exitDay = toDay(startDate);
    return steps
      .map(({ countryCode, gapDayCount, nightCount, isOpen, coveredByPermit }) => {
        const entryDay = exitDay + gapDayCount;
        exitDay = entryDay + nightCount;
        return buildStay(countryCode, toDate(entryDay), isOpen ? null : toDate(exitDay), { coveredByPermit });
      })
      .sort((first, second) => first.entryDate.localeCompare(second.entryDate));
  });
}

export function arbitraryDate(startDate, dayCount) {
  return fc.noBias(fc.nat(dayCount)).map((offset) => toDate(toDay(startDate) + offset));
}
