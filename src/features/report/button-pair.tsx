import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

/** Puts two buttons side by side, or stacks them when the text is large. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  pair: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  column: isLargeText ? {} : { flex: 1 },
}));
