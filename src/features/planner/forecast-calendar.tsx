import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { WEEKDAY_NAMES } from '../../domain/dates/format-date';
import { buildMonthWeeks } from '../../domain/planner/month-grid';
import { type TripForecast, getMaxStayDayCount } from '../../domain/planner/trip-forecast';
import type { TripOption } from '../../domain/planner/trip-option';
import { type Stay, getEffectiveExitDate } from '../../domain/stays/stay';
import { Text } from '../../shared/components/text';
import { MIN_TARGET_SIZE, spacing } from '../../shared/theme/metrics';
import { CELL_MAX_FONT_SCALE, ForecastCell } from './forecast-cell';

interface ForecastCalendarProps {
  monthStartDate: CalendarDate;
  /** The stays that touch the month, in entry order. */
  monthStays: readonly Stay[];
  forecast: TripForecast;
  today: CalendarDate;
  option: TripOption;
  /** Dates that allow fewer days are dimmed. */
  tripDayCount: number | null;
  onSelect: (date: CalendarDate) => void;
}

export function ForecastCalendar({
  monthStartDate,
  monthStays,
  forecast,
  today,
  option,
  tripDayCount,
  onSelect,
}: ForecastCalendarProps): ReactElement {
  const weeks = useMemo(() => buildMonthWeeks(monthStartDate), [monthStartDate]);

  function renderCell(date: CalendarDate): ReactElement {
    const stay = monthStays.findLast((each) => each.entryDate <= date && date <= getEffectiveExitDate(each, today));
    return (
      <ForecastCell
        date={date}
        maxStayDayCount={getMaxStayDayCount(forecast, date)}
        requiredDayCount={tripDayCount ?? 1}
        stayCountryCode={stay?.countryCode}
        isSelected={date === option.entryDate}
        isLastDay={option.isAllowed && date === option.exitDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="label"
            color="textTertiary"
            align="center"
            maxFontScale={CELL_MAX_FONT_SCALE}
            style={styles.column}
          >
            {name.charAt(0)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.column}>
              {date && renderCell(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the page gutter, so that each date remains a full-size target.
  calendar: { alignSelf: 'center', width: '100%', minWidth: WEEKDAY_NAMES.length * MIN_TARGET_SIZE },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1 },
});
