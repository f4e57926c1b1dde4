import { type ReactElement, memo } from 'react';
import { View } from 'react-native';

import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import { type CalendarDate, getDayOfMonth } from '../../domain/dates/calendar-date';
import { formatDate, formatWeekday } from '../../domain/dates/format-date';
import { formatCount } from '../../domain/text/format-quantity';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { TONE_COLORS, type Tone } from '../../shared/theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';

/** The largest scale at which "182d" fits a cell on the narrowest phone. */
export const CELL_MAX_FONT_SCALE = 1.2;

interface ForecastCellProps {
  date: CalendarDate;
  /** Undefined for a date outside the forecast, which cannot be selected. */
  maxStayDayCount: number | undefined;
  requiredDayCount: number;
  /** The country of the stay that is recorded on `date`. */
  stayCountryCode: CountryCode | undefined;
  isSelected: boolean;
  /** True for the exit date of the selected trip. */
  isLastDay: boolean;
  onSelect: (date: CalendarDate) => void;
}

export const ForecastCell = memo(function ForecastCell(props: ForecastCellProps): ReactElement {
  const { date, maxStayDayCount, requiredDayCount, stayCountryCode, isSelected, isLastDay, onSelect } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const label = describeDate(props);
  const dayOfMonth = getDayOfMonth(date);
  const stayBar = stayCountryCode && <View style={[styles.stayBar, isSelected && styles.selectedStayBar]} />;

  if (maxStayDayCount === undefined) {
    return (
      <View accessible role="group" aria-label={label} style={styles.cell}>
        <View style={[styles.face, styles.unavailable, isLastDay && styles.lastDay]}>
          <Text color="textTertiary" maxFontScale={CELL_MAX_FONT_SCALE}>
            {dayOfMonth}
          </Text>
          {stayBar}
        </View>
      </View>
    );
  }

  const { foreground, background } = TONE_COLORS[getTone(maxStayDayCount, requiredDayCount)];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.face,
          { backgroundColor: colors[isSelected ? foreground : background] },
          isLastDay && styles.lastDay,
        ]}
      >
        <Text color={isSelected ? 'onPrimary' : 'text'} maxFontScale={CELL_MAX_FONT_SCALE}>
          {dayOfMonth}
        </Text>
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="smallStrong"
          color={isSelected ? 'onPrimary' : foreground}
          maxFontScale={CELL_MAX_FONT_SCALE}
        >
          {maxStayDayCount}d
        </Text>
        {stayBar}
      </View>
    </Touchable>
  );
});

function getTone(maxStayDayCount: number, requiredDayCount: number): Tone {
  if (maxStayDayCount === 0) return 'danger';
  return maxStayDayCount < requiredDayCount ? 'neutral' : 'primary';
}

function describeDate({ date, maxStayDayCount, stayCountryCode, isLastDay }: ForecastCellProps): string {
  const parts = [`${formatWeekday(date)} ${formatDate(date)}`];
  if (maxStayDayCount === 0) parts.push('no days available');
  else if (maxStayDayCount !== undefined) parts.push(`up to ${formatCount(maxStayDayCount, 'day')}`);
  if (isLastDay) parts.push('last day of the selected trip');
  if (stayCountryCode) parts.push(`stay recorded: ${getCountryName(stayCountryCode)}`);
  return parts.join(', ');
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { flexGrow: 1, padding: 2 },
  face: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    paddingTop: 3,
    paddingBottom: 7,
    alignItems: 'center',
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  unavailable: { borderColor: colors.border },
  lastDay: { borderColor: colors.primary },
  stayBar: { position: 'absolute', bottom: 3, width: 22, height: 3, borderRadius: 2, backgroundColor: colors.text },
  selectedStayBar: { backgroundColor: colors.onPrimary },
}));
