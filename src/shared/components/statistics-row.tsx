import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/text/format-quantity';
import { spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Text } from './text';

interface StatisticsRowProps {
  statistics: readonly { value: number; label: string }[];
}

export function StatisticsRow({ statistics }: StatisticsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${formatNumber(value)} ${label}`}
          style={[styles.statistic, index > 0 && styles.separator]}
        >
          <Text variant="headline">{formatNumber(value)}</Text>
          <Text variant="caption" color="textTertiary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row' },
  statistic: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
    : { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  separator: { borderLeftWidth: isLargeText ? 0 : 1, borderLeftColor: colors.border },
}));
