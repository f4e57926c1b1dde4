import { getCountryNameInSentence } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';
import { formatShortDate } from '../dates/format-date';
import type { Stay } from '../stays/stay';
import { formatList } from '../text/format-quantity';
import type { RuleInstance } from './rule-instance';
import type { EvaluationDates } from './rule-template';
import { isStayCounted } from './rule-templates';

/** Returns the countries of the counted stays that have begun by `date` and have no exit: "Portugal", or "". */
export function formatOpenStayCountries(rule: RuleInstance, stays: readonly Stay[], date: CalendarDate): string {
  const openStays = stays.filter(
    (stay) => stay.exitDate === null && stay.entryDate <= date && isStayCounted(rule, stay),
  );
  return formatList([...new Set(openStays.map((stay) => getCountryNameInSentence(stay.countryCode)))]);
}

/** States what the counter on a what-if date assumes. */
export function describeWhatIfAssumption(
  rule: RuleInstance,
  stays: readonly Stay[],
  { today, referenceDate }: Required<EvaluationDates>,
): string {
  const dateText = formatShortDate(referenceDate, today);
  if (referenceDate <= today) return `As it stood on ${dateText}. Later days aren’t counted.`;
  const countries = formatOpenStayCountries(rule, stays, referenceDate);
  return countries
    ? `If you are still in ${countries} on ${dateText}.`
    : `If your stays go as planned until ${dateText}.`;
}
