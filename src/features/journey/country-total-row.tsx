import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../../domain/countries/countries';
import { formatVisits } from '../../domain/journey/format-journey';
import type { Period } from '../../domain/journey/period';
import type { CountryTotal } from '../../domain/journey/summarize-journey';
import { formatCount } from '../../domain/text/format-quantity';
import { Flag } from '../../shared/components/flag';
import { ProgressBar } from '../../shared/components/progress-bar';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

interface CountryTotalRowProps {
  total: CountryTotal;
  /** The day count that fills the bar. */
  maxDayCount: number;
  period: Period;
}

export function CountryTotalRow({ total, maxDayCount, period }: CountryTotalRowProps): ReactElement {
  const styles = useStyles();
  const params = { code: total.countryCode, ...(period !== null && { year: period }) };
  return (
    <Touchable onPress={() => router.navigate({ pathname: '/country/[code]', params })} style={styles.row}>
      <Flag countryCode={total.countryCode} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="itemTitle" style={styles.name}>
            {getCountryName(total.countryCode)}
          </Text>
          <Text variant="numeric" color="textSecondary">
            {formatCount(total.dayCount, 'day')}
          </Text>
        </View>
        <ProgressBar fraction={total.dayCount / maxDayCount} />
        <Text variant="caption" color="textTertiary">
          {formatVisits(total, period)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: 5 },
  heading: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: isLargeText ? {} : { flex: 1 },
}));
