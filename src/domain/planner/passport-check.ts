import { type CalendarDate, addMonths, addYears } from '../dates/calendar-date';
import type { TravelDocument } from '../documents/document';
import type { RuleInstance } from '../rules/rule-instance';
import { isStayCounted } from '../rules/rule-templates';
import { type Stay, type StayDates, isPlannedStay } from '../stays/stay';

// Schengen Borders Code, Article 6(1)(a).
const MAX_PASSPORT_AGE_YEAR_COUNT = 10;
const MIN_VALIDITY_MONTH_COUNT = 3;

export type PassportProblem =
  | { kind: 'expires_too_early'; passport: TravelDocument; expiryDate: CalendarDate; requiredExpiryDate: CalendarDate }
  | { kind: 'issued_too_early'; passport: TravelDocument; issueDate: CalendarDate };

/** True for a planned short stay in the Schengen area while the Schengen rule is among `enabledRules`. */
export function needsPassportCheck(enabledRules: readonly RuleInstance[], stay: Stay, today: CalendarDate): boolean {
  return (
    isPlannedStay(stay, today) &&
    enabledRules.some((rule) => rule.templateKey === 'schengen_90_180' && isStayCounted(rule, stay))
  );
}

/**
 * Returns null when `documents` has no passport, or has one that meets the Schengen entry conditions for `stay`.
 * Otherwise returns the problem of the newest passport. A missing date on a passport meets its condition.
 */
export function findPassportProblem(documents: readonly TravelDocument[], stay: StayDates): PassportProblem | null {
  const problems = documents
    .filter((document) => document.kind === 'passport')
    .sort(compareByRecency)
    .map((passport) => checkPassport(passport, stay));
  return problems.includes(null) ? null : (problems.at(-1) ?? null);
}

function checkPassport(passport: TravelDocument, { entryDate, exitDate }: StayDates): PassportProblem | null {
  const { issueDate, expiryDate } = passport;
  // Without an exit date, only a passport that fails for the earliest possible exit is reported.
  const requiredExpiryDate = addMonths(exitDate ?? entryDate, MIN_VALIDITY_MONTH_COUNT);
  if (expiryDate !== null && expiryDate < requiredExpiryDate) {
    return { kind: 'expires_too_early', passport, expiryDate, requiredExpiryDate };
  }
  if (issueDate !== null && addYears(issueDate, MAX_PASSPORT_AGE_YEAR_COUNT) <= entryDate) {
    return { kind: 'issued_too_early', passport, issueDate };
  }
  return null;
}

function compareByRecency(first: TravelDocument, second: TravelDocument): number {
  const getSortKey = (passport: TravelDocument): string => passport.expiryDate ?? passport.issueDate ?? '';
  return getSortKey(first).localeCompare(getSortKey(second));
}
