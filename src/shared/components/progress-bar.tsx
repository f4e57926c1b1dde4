import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative, as in a chart whose values are also given as text. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percentage,
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width: `${percentage}%` }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
