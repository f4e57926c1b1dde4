import { getCountryName, getCountryNameInSentence } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDateRange, formatShortDate } from '../../domain/dates/format-date';
import type { Overlap, OverlapFix } from '../../domain/stays/overlap-fixes';
import type { Stay } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import type { DialogAction } from '../../shared/overlays/feedback';

export interface OverlapDescription {
  title: string;
  message: string;
  fixActions: DialogAction<OverlapFix>[];
}

/** Describes the overlap question, which the stay editor and Home both ask. */
export function describeOverlap(overlap: Overlap, today: CalendarDate): OverlapDescription {
  const { earlierStay, laterStays, fixes, unresolvedStayCount } = overlap;
  const [nextStay] = laterStays;
  const isOngoing = earlierStay.exitDate === null;
  const countryName = getCountryName(earlierStay.countryCode);
  const laterText =
    laterStays.length === 1 ? describeStay(nextStay, today) : formatCount(laterStays.length, 'later stay');

  const sentences = [
    isOngoing
      ? `Your stay there has no exit date, so it overlaps ${laterText}.`
      : `Your stay in ${describeStay(earlierStay, today)} overlaps ${laterText}.`,
    unresolvedStayCount > 0 && `This stay also overlaps ${formatCount(unresolvedStayCount, 'other')}.`,
    !isOngoing &&
      fixes[0]?.kind === 'split' &&
      `Splitting keeps your days in ${getCountryNameInSentence(earlierStay.countryCode)} before and after.`,
  ];
  const labels = {
    end: `End ${countryName} on ${formatShortDate(nextStay.entryDate, today)}`,
    split: `Split ${countryName} around ${laterStays.length === 1 ? 'the trip' : 'the trips'}`,
  };
  return {
    title: isOngoing ? `Have you left ${getCountryNameInSentence(earlierStay.countryCode)}?` : 'These stays overlap',
    message: sentences.filter(Boolean).join(' '),
    fixActions: fixes.map((fix, index) => ({
      label: labels[fix.kind],
      value: fix,
      variant: index === 0 ? 'primary' : 'secondary',
    })),
  };
}

function describeStay({ countryCode, entryDate, exitDate }: Stay, today: CalendarDate): string {
  const dates =
    exitDate === null ? `from ${formatShortDate(entryDate, today)}` : formatDateRange(entryDate, exitDate, today);
  return `${getCountryNameInSentence(countryCode)} (${dates})`;
}
