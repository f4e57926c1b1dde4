import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { type TripForecast, findEarliestEntryDate, getExitDate } from '../../domain/planner/trip-forecast';
import { formatTravelDate } from '../../domain/planner/trip-option';
import { formatCount } from '../../domain/text/format-quantity';
import { parseWholeNumber } from '../../domain/text/parse-whole-number';
import { Button } from '../../shared/components/button';
import { ChoiceChips, type Option } from '../../shared/components/chip';
import { Notice } from '../../shared/components/notice';
import { TextField } from '../../shared/components/text-field';
import { Sheet } from '../../shared/overlays/sheet';

const DEFAULT_DAY_COUNT = 14;

const LENGTH_OPTIONS: readonly Option<number>[] = [7, 14, 30, 60, 90].map((value) => ({ value, label: String(value) }));

interface FindDatesSheetProps {
  forecast: TripForecast;
  today: CalendarDate;
  /** A clause such as "you leave Portugal today". */
  assumption: string | null;
  initialDayCount: number | null;
  onShowTrip: (entryDate: CalendarDate, tripDayCount: number) => void;
  onClose: () => void;
}

export function FindDatesSheet({
  forecast,
  today,
  assumption,
  initialDayCount,
  onShowTrip,
  onClose,
}: FindDatesSheetProps): ReactElement {
  const [dayCountText, setDayCountText] = useState(String(initialDayCount ?? DEFAULT_DAY_COUNT));
  const tripDayCount = parseWholeNumber(dayCountText);
  const isValid = tripDayCount >= 1;
  const entryDate = isValid ? findEarliestEntryDate(forecast, tripDayCount) : null;
  const condition = assumption ? `, if ${assumption}` : '';
  const longestDayCount = Math.max(...forecast.maxStayDayCounts);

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
      {entryDate && (
        <Notice
          tone="primary"
          title={`Earliest start: ${entryDate === today ? 'today' : formatTravelDate(entryDate, today)}`}
          message={`Your last day is ${formatTravelDate(getExitDate(entryDate, tripDayCount), today)}.${assumption ? ` This assumes ${assumption}.` : ''}`}
        />
      )}
      {isValid && !entryDate && (
        <Notice
          tone="warning"
          title="No dates in the next 12 months"
          message={
            longestDayCount > 0
              ? `The longest trip that fits is ${formatCount(longestDayCount, 'day')}${condition}.`
              : 'Your recorded stays use every day this rule allows.'
          }
        />
      )}
      <Button
        label="Show on calendar"
        isDisabled={!entryDate}
        onPress={() => entryDate && onShowTrip(entryDate, tripDayCount)}
      />
    </Sheet>
  );
}
