import { type ReactElement, useMemo, useRef, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { type CalendarDate, getLaterDate } from '../../domain/dates/calendar-date';
import { getMonthRange } from '../../domain/planner/month-grid';
import { createPlannerContext, getTripOption } from '../../domain/planner/trip-option';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { getEffectiveExitDate } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { ListCard } from '../../shared/components/card';
import { Disclaimer } from '../../shared/components/disclaimer';
import { ListRow } from '../../shared/components/list-row';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { type ScreenScrollView, StackScreen } from '../../shared/layout/stack-screen';
import { FindDatesSheet } from './find-dates-sheet';
import { ForecastCalendar } from './forecast-calendar';
import { MonthStays } from './month-stays';
import { MonthStepper } from './month-stepper';
import { TripOptionCard } from './trip-option-card';

export const PLANNER_TITLE = 'Plan a trip';

export function Planner({ rule }: { rule: RuleInstance }): ReactElement {
  const stays = useJournal((journal) => journal.stays);
  const today = useToday();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const [chosenEntryDate, setChosenEntryDate] = useState(today);
  const [chosenMonthDate, setChosenMonthDate] = useState(today);
  const [tripDayCount, setTripDayCount] = useState<number | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Midnight can pass while the screen is open.
  const entryDate = getLaterDate(chosenEntryDate, today);
  const month = getMonthRange(getLaterDate(chosenMonthDate, today));

  const context = useMemo(() => createPlannerContext(rule, stays, today), [rule, stays, today]);
  const { forecast, assumption } = context;
  const option = useMemo(() => getTripOption(context, entryDate, tripDayCount), [context, entryDate, tripDayCount]);
  const monthStays = useMemo(
    () =>
      stays.filter((stay) => stay.entryDate <= month.endDate && getEffectiveExitDate(stay, today) >= month.startDate),
    [stays, today, month.startDate, month.endDate],
  );

  function showEntryDate(date: CalendarDate): void {
    setChosenEntryDate(date);
    setChosenMonthDate(date);
  }

  function showTrip(date: CalendarDate, dayCount: number): void {
    showEntryDate(date);
    setTripDayCount(dayCount);
    setIsSheetOpen(false);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <StackScreen title={PLANNER_TITLE} scrollViewRef={scrollViewRef}>
      <TripOptionCard rule={rule} option={option} today={today} onShowDate={showEntryDate} />
      <MonthStepper forecast={forecast} value={month.startDate} onChange={setChosenMonthDate} />
      <ForecastCalendar
        monthStartDate={month.startDate}
        monthStays={monthStays}
        forecast={forecast}
        today={today}
        option={option}
        tripDayCount={tripDayCount}
        onSelect={setChosenEntryDate}
      />
      <Text variant="caption" color="textTertiary">
        Each date shows the longest stay that can start on it{assumption && `, if ${assumption}`}.
        {monthStays.length > 0 && ' Bars mark your stays.'}
      </Text>
      {tripDayCount !== null && (
        <Notice
          icon="search"
          message={`Green dates allow ${formatCount(tripDayCount, 'day')}.`}
          actions={[{ label: 'Clear', onPress: () => setTripDayCount(null) }]}
        />
      )}
      <ListCard>
        <ListRow
          icon="search"
          title="Find dates for a trip"
          subtitle="Earliest start for a given length"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <MonthStays monthStartDate={month.startDate} stays={monthStays} today={today} />
      <Disclaimer />
      {isSheetOpen && (
        <FindDatesSheet
          context={context}
          initialDayCount={tripDayCount}
          onShowTrip={showTrip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
