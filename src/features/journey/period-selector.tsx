import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatPeriod } from '../../domain/journey/format-journey';
import type { Period } from '../../domain/journey/period';
import { Chip } from '../../shared/components/chip';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';

interface PeriodSelectorProps {
  years: readonly number[];
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodSelector({ years, period, onChange }: PeriodSelectorProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Period">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...years].map((option) => (
          <Chip
            key={formatPeriod(option)}
            role="radio"
            label={formatPeriod(option)}
            isSelected={option === period}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.sm },
});
