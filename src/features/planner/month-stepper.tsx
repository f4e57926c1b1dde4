import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatMonthYear } from '../../domain/dates/format-date';
import { getMonthRange, listMonthStartDates } from '../../domain/planner/month-grid';
import { type TripForecast, getLongestDayCount } from '../../domain/planner/trip-forecast';
import { formatCount } from '../../domain/text/format-quantity';
import { IconButton } from '../../shared/components/button';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { MIN_TARGET_SIZE, spacing } from '../../shared/theme/metrics';

interface MonthStepperProps {
  forecast: TripForecast;
  /** The first date of the visible month. */
  value: CalendarDate;
  onChange: (monthStartDate: CalendarDate) => void;
}

export function MonthStepper({ forecast, value, onChange }: MonthStepperProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthStartDates = listMonthStartDates(forecast);
  const monthIndex = monthStartDates.indexOf(value);
  const previousMonth = monthStartDates[monthIndex - 1];
  const nextMonth = monthStartDates[monthIndex + 1];
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevronLeft"
        label="Previous month"
        isDisabled={!previousMonth}
        onPress={() => previousMonth && onChange(previousMonth)}
      />
      <Touchable
        aria-label={`Month, ${formatMonthYear(value)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.month}
      >
        <Text aria-live="polite" variant="section" align="center" maxFontScale={1.3} style={styles.title}>
          {formatMonthYear(value)}
        </Text>
        <Icon name="chevronDown" size={16} color="textTertiary" />
      </Touchable>
      <IconButton
        icon="chevronRight"
        label="Next month"
        isDisabled={!nextMonth}
        onPress={() => nextMonth && onChange(nextMonth)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Month"
          options={monthStartDates.map((date) => ({ value: date, label: describeMonth(forecast, date) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

function describeMonth(forecast: TripForecast, monthStartDate: CalendarDate): string {
  const dayCount = getLongestDayCount(forecast, getMonthRange(monthStartDate));
  return `${formatMonthYear(monthStartDate)} · ${dayCount === 0 ? 'no days' : `up to ${formatCount(dayCount, 'day')}`}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
