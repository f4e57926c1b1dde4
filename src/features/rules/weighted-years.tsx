import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightedYearsChart } from '../../domain/rules/rule-breakdown';
import { formatCount } from '../../domain/text/format-quantity';
import { Divider } from '../../shared/components/card';
import { ProgressBar } from '../../shared/components/progress-bar';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';

export function WeightedYears({ years, weightedTotal }: WeightedYearsChart): ReactElement {
  return (
    <View style={styles.chart}>
      {years.map(({ year, dayCount, divisor }) => {
        const weightedDays = (dayCount / divisor).toFixed(2);
        const days = formatCount(dayCount, 'day');
        return (
          <View
            key={year}
            accessible
            role="group"
            aria-label={`${year}: ${days}, counted as ${weightedDays}`}
            style={styles.year}
          >
            <View style={styles.line}>
              <Text style={styles.label}>
                <Text variant="bodyStrong">{year}</Text>
                <Text color="textSecondary">{`  ${days}${divisor > 1 ? ` ÷ ${divisor}` : ''}`}</Text>
              </Text>
              <Text variant="numeric" color="textSecondary">
                {weightedDays}
              </Text>
            </View>
            <ProgressBar fraction={weightedTotal > 0 ? dayCount / divisor / weightedTotal : 0} />
          </View>
        );
      })}
      <Divider />
      <View accessible style={styles.line}>
        <Text variant="bodyStrong" style={styles.label}>
          Weighted total
        </Text>
        <Text variant="numeric">{weightedTotal.toFixed(2)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs, gap: spacing.md },
  year: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
