import { router } from 'expo-router';
import { type ReactElement, memo } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../../domain/countries/countries';
import { type CalendarDate, countDays, getYearRange } from '../../domain/dates/calendar-date';
import { formatDayMonth } from '../../domain/dates/format-date';
import { formatStayDates } from '../../domain/stays/format-stay';
import { type Stay, countStayDays, isPlannedStay } from '../../domain/stays/stay';
import { countStayDaysInYear } from '../../domain/stays/timeline';
import { formatCount, formatNumber } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { Flag } from '../../shared/components/flag';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { getStayRoute } from '../../shared/layout/stay-route';
import type { Tone } from '../../shared/theme/colors';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';

const DOT_SIZE = 12;

interface TimelineRowProps {
  stay: Stay;
  /** The year under which this row is listed. */
  year: number;
  today: CalendarDate;
  isCurrent: boolean;
  isLast: boolean;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactElement {
  const { stay, year, today, isCurrent, isLast } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const countryName = getCountryName(stay.countryCode);
  const { startDate } = getYearRange(year);
  const details = [formatStayDates(stay, today, startDate), stay.cities.join(', ')].filter(Boolean).join(' · ');
  const duration = describeDuration(props);
  return (
    <Touchable onPress={() => router.push(getStayRoute(stay.id))} style={styles.row}>
      {!isLargeText && (
        <Text aria-hidden variant="numeric" color="textTertiary" align="right" numberOfLines={1} style={styles.date}>
          {formatDayMonth(stay.entryDate < startDate ? startDate : stay.entryDate)}
        </Text>
      )}
      <View style={styles.rail}>
        <View style={[styles.dot, isCurrent && styles.currentDot, isPlannedStay(stay, today) && styles.plannedDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.country}>
            <Flag countryCode={stay.countryCode} width={21} />
            <Text variant="itemTitle" style={styles.countryName}>
              {countryName}
            </Text>
          </View>
          {duration.tone ? (
            <Badge label={duration.text} tone={duration.tone} />
          ) : (
            <Text variant="numeric" color="textSecondary">
              {duration.text}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={isLargeText ? 3 : 2}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
});

/** A duration with a `tone` is shown as a badge. */
function describeDuration({ stay, year, today, isCurrent }: TimelineRowProps): { text: string; tone?: Tone } {
  const totalDayCount = countStayDays(stay, today);
  const yearDayCount = countStayDaysInYear(stay, year, today);
  const text = `${yearDayCount < totalDayCount ? `${yearDayCount} of ` : ''}${formatCount(totalDayCount, 'day')}`;
  if (isPlannedStay(stay, today)) return { text: stay.exitDate ? `Planned · ${text}` : 'Planned', tone: 'neutral' };
  if (!today.startsWith(String(year))) return { text };
  if (isCurrent) return { text: `Now · day ${formatNumber(countDays(stay.entryDate, today))}`, tone: 'primary' };
  return stay.exitDate === null ? { text: `No exit · ${text}`, tone: 'warning' } : { text };
}

const useStyles = createStyleHook(({ colors, fontScale }) => {
  const titleHeight = 24 * Math.min(fontScale, 1.7);
  const dotOffset = (titleHeight - DOT_SIZE) / 2;
  return {
    row: { flexDirection: 'row', gap: 10 },
    date: { width: 48 * fontScale, marginTop: 3 },
    rail: { width: DOT_SIZE, alignItems: 'center' },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginTop: dotOffset,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    currentDot: { backgroundColor: colors.primary },
    plannedDot: { borderColor: colors.controlBorder },
    line: { flex: 1, width: 1, marginBottom: -dotOffset, backgroundColor: colors.chartTrack },
    content: { flex: 1, paddingBottom: spacing.xl, gap: 2 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    country: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    countryName: { flexShrink: 1 },
  };
});
