import { type CountryCode, getCountryName } from '../../countries/countries';
import { type CalendarDate, type DateRange, addDays } from '../../dates/calendar-date';
import { formatDate } from '../../dates/format-date';
import { type Stay, type StayType, getEffectiveExitDate } from '../../stays/stay';
import { getCountedEntryDate } from '../counting/day-limit';
import type { RuleInstance } from '../rule-instance';
import type { RuleTemplate } from '../rule-template';
import { SCHENGEN_LIMIT, SCHENGEN_WINDOW_DAY_COUNT } from '../schengen';
import { SCHENGEN_LIST_DATE, SCHENGEN_START_DATES } from '../schengen-area';
import { getDaysLeftBreakdown } from './days-left-breakdown';
import { type DaysLeftRule, GOES_OVER_PHRASE, evaluateDaysLeftCounter } from './days-left-counter';

const TITLE = 'Schengen 90/180';
const PERMIT_STAY_TYPES: readonly StayType[] = ['residence', 'work', 'study'];
const LIST_NOTE = `Uses the list of Schengen countries of ${formatDate(SCHENGEN_LIST_DATE)}.`;

const COUNTRY_NOTES: Partial<Record<CountryCode, string>> = {
  AD: 'Andorra isn’t counted. Sources differ on this.',
  CY: 'Cyprus isn’t counted. It may join in 2027.',
  GI: 'The date from which Gibraltar counts rests on one secondary source.',
  IE: 'Ireland isn’t counted. It’s outside the Schengen area.',
  MC: 'Monaco is counted, because no exit is recorded there. Sources differ on this.',
  SM: 'San Marino is counted, because no exit is recorded there. Sources differ on this.',
  VA: 'The Vatican is counted, because no exit is recorded there. Sources differ on this.',
};

function toDaysLeftRule({ warnAtDays }: RuleInstance<'schengen_90_180'>): DaysLeftRule {
  const period = { kind: 'rolling', windowDayCount: SCHENGEN_WINDOW_DAY_COUNT } as const;
  return { title: TITLE, limit: SCHENGEN_LIMIT, period, warnAtDays };
}

function getWindowStartDate(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - SCHENGEN_WINDOW_DAY_COUNT);
}

/** Explains each country in the window whose treatment is disputed, surprising, or began during the stay. */
function listCountryNotes(stays: readonly Stay[], referenceDate: CalendarDate): string[] {
  const windowStartDate = getWindowStartDate(referenceDate);
  const notes = new Set<string>();
  for (const { countryCode, entryDate, exitDate } of stays) {
    if (entryDate > referenceDate || (exitDate !== null && exitDate < windowStartDate)) continue;
    const startDate = SCHENGEN_START_DATES.get(countryCode);
    if (startDate && entryDate < startDate && windowStartDate < startDate) {
      notes.add(`${getCountryName(countryCode)} counts from ${formatDate(startDate)}.`);
    }
    const note = COUNTRY_NOTES[countryCode];
    if (note) notes.add(note);
  }
  return [...notes];
}

/** Returns the latest counted residence, work or study stay that has days in the window of an overstay. */
function findPermitCandidate(
  stays: readonly Stay[],
  overstays: readonly DateRange[],
  today: CalendarDate,
): Stay | null {
  const windows = overstays.map(({ startDate, endDate }) => ({ startDate: getWindowStartDate(startDate), endDate }));
  const candidate = stays.findLast((stay) => {
    const entryDate = PERMIT_STAY_TYPES.includes(stay.stayType) ? getCountedEntryDate(SCHENGEN_LIMIT, stay) : null;
    if (entryDate === null) return false;
    const exitDate = getEffectiveExitDate(stay, today);
    return windows.some(({ startDate, endDate }) => entryDate <= endDate && exitDate >= startDate);
  });
  return candidate ?? null;
}

export const schengenTemplate: RuleTemplate<'schengen_90_180'> = {
  builtInParams: {},
  reference: {
    label: 'European Commission calculator',
    url: 'https://home-affairs.ec.europa.eu/policies/schengen/border-crossing/short-stay-calculator_en',
  },
  overLimitPhrase: GOES_OVER_PHRASE,
  getTitle: () => TITLE,
  getDescription: () => 'Up to 90 days in any 180, across the Schengen area.',
  getLimit: () => SCHENGEN_LIMIT,
  evaluateCounter: (rule, stays, dates) => evaluateDaysLeftCounter(toDaysLeftRule(rule), stays, dates),
  getBreakdown(rule, stays, dates) {
    const { today, referenceDate = today } = dates;
    const breakdown = getDaysLeftBreakdown(toDaysLeftRule(rule), stays, dates);
    return {
      ...breakdown,
      permitQuestionStay: findPermitCandidate(stays, breakdown.overstays, today),
      notes: [...breakdown.notes, ...listCountryNotes(stays, referenceDate), LIST_NOTE],
    };
  },
};
