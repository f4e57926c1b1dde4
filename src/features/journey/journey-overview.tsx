import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { JourneySummary } from '../../domain/journey/summarize-journey';
import { formatCount, pluralize } from '../../domain/text/format-quantity';
import { Card } from '../../shared/components/card';
import { StatisticsRow } from '../../shared/components/statistics-row';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/theme';
import { WorldMapView } from './world-map-view';

export function JourneyOverview({ summary }: { summary: JourneySummary }): ReactElement {
  const { countryTotals, visitCount, loggedDayCount, countryDayCount } = summary;
  const { isLargeText } = useTheme();
  return (
    <Card isFeatured style={styles.card}>
      <WorldMapView countryTotals={countryTotals} />
      <StatisticsRow
        statistics={[
          { value: countryTotals.length, label: pluralize(countryTotals.length, 'country', 'countries') },
          { value: visitCount, label: pluralize(visitCount, 'visit') },
          { value: loggedDayCount, label: `${pluralize(loggedDayCount, 'day')} logged` },
        ]}
      />
      {countryDayCount > loggedDayCount && (
        <Text variant="caption" color="textTertiary" align={isLargeText ? undefined : 'center'}>
          Countries add up to {formatCount(countryDayCount, 'day')}, as a day in two countries counts for both.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
});
