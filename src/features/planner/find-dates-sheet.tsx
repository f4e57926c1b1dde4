import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { describeTrip } from '../../domain/planner/stay-wording';
import {
  findEarliestEntryDate,
  findEarliestSeparateEntryDate,
  findOverlappingStay,
  getExitDate,
  getLongestDayCount,
} from '../../domain/planner/trip-forecast';
import { type PlannerContext, formatTravelDate } from '../../domain/planner/trip-option';
import { formatCount } from '../../domain/text/format-quantity';
import { parseWholeNumber } from '../../domain/text/parse-whole-number';
import { Button } from '../../shared/components/button';
import { ChoiceChips, type Option } from '../../shared/components/chip';
import { Notice } from '../../shared/components/notice';
import { TextField } from '../../shared/components/text-field';
import { Sheet } from '../../shared/overlays/sheet';

const DEFAULT_DAY_COUNT = 14;

const LENGTH_OPTIONS: readonly Option<number>[] = [7, 14, 30, 60, 90].map((value) => ({ value, label: String(value) }));

interface SearchProps {
  context: PlannerContext;
  onShowTrip: (entryDate: CalendarDate, tripDayCount: number) => void;
}

interface FindDatesSheetProps extends SearchProps {
  initialDayCount: number | null;
  onClose: () => void;
}

export function FindDatesSheet({ initialDayCount, onClose, ...searchProps }: FindDatesSheetProps): ReactElement {
  const [dayCountText, setDayCountText] = useState(String(initialDayCount ?? DEFAULT_DAY_COUNT));
  const tripDayCount = parseWholeNumber(dayCountText);
  const isValid = tripDayCount >= 1;
  return (
    <Sheet title="Find dates for a trip" onClose={onClose}>
      <TextField
        label="Trip length in days"
        inputMode="numeric"
        selectTextOnFocus
        value={dayCountText}
        hint="Count the day you arrive and the day you leave."
        error={isValid || dayCountText === '' ? undefined : 'Enter a whole number of days, 1 or more.'}
        onChangeText={setDayCountText}
      />
      <ChoiceChips
        label="Common lengths in days"
        options={LENGTH_OPTIONS}
        value={tripDayCount}
        onChange={(dayCount) => setDayCountText(String(dayCount))}
      />
      {isValid && <SearchResult {...searchProps} tripDayCount={tripDayCount} />}
    </Sheet>
  );
}

function SearchResult({ context, tripDayCount, onShowTrip }: SearchProps & { tripDayCount: number }): ReactElement {
  const { forecast, stays, today, assumption } = context;
  const assumptionText = assumption ? ` This assumes ${assumption}.` : '';
  const entryDate = findEarliestEntryDate(forecast, tripDayCount);
  if (entryDate === null) {
    const longestDayCount = getLongestDayCount(forecast);
    const reason =
      longestDayCount > 0
        ? `The longest trip that fits is ${formatCount(longestDayCount, 'day')}.`
        : 'Your stays use every day this rule allows.';
    return <Notice tone="warning" title="No dates in the next 12 months" message={reason + assumptionText} />;
  }

  const overlappingStay = findOverlappingStay(stays, entryDate, tripDayCount, today);
  const separateEntryDate = overlappingStay && findEarliestSeparateEntryDate(forecast, tripDayCount, stays, today);
  return (
    <>
      <Notice
        tone="primary"
        title={`Earliest start: ${entryDate === today ? 'today' : formatTravelDate(entryDate, today)}`}
        message={`Your last day is ${formatTravelDate(getExitDate(entryDate, tripDayCount), today)}.${assumptionText}`}
      />
      {overlappingStay && (
        <Notice
          tone="warning"
          icon="swap"
          title={`It overlaps your ${describeTrip(overlappingStay, today)}`}
          message={
            separateEntryDate
              ? `A separate trip can start on ${formatTravelDate(separateEntryDate, today)}.`
              : 'A separate trip this long doesn’t fit in the next 12 months.'
          }
        />
      )}
      <Button label="Show on calendar" onPress={() => onShowTrip(entryDate, tripDayCount)} />
      {separateEntryDate && (
        <Button
          label="Show the separate trip"
          variant="secondary"
          onPress={() => onShowTrip(separateEntryDate, tripDayCount)}
        />
      )}
    </>
  );
}
