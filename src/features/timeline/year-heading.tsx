import { type ReactElement, memo } from 'react';
import { View } from 'react-native';

import { type CalendarDate, getYear } from '../../domain/dates/calendar-date';
import { type TimelineYear, countYearDays } from '../../domain/stays/timeline';
import { formatCount } from '../../domain/text/format-quantity';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

interface YearHeadingProps {
  group: TimelineYear;
  today: CalendarDate;
}

export const YearHeading = memo(function YearHeading({ group, today }: YearHeadingProps): ReactElement {
  const styles = useStyles();
  const { elapsedDayCount, plannedDayCount } = countYearDays(group, today);
  const elapsedText = `${formatCount(elapsedDayCount, 'day')}${group.year === getYear(today) ? ' so far' : ''}`;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {group.year}
      </Text>
      <Text variant="caption" color="textTertiary" style={styles.total}>
        {elapsedDayCount > 0 ? elapsedText : `${formatCount(plannedDayCount, 'day')} planned`}
      </Text>
      <View style={styles.rule} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  heading: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  total: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
