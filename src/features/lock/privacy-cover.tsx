import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsAppActive } from '../../application/use-is-app-active';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { LockEmblem } from './lock-emblem';

/** Covers the app while it is not active, because the task switcher takes its snapshot before the app locks. */
export function PrivacyCover(): ReactNode {
  const styles = useStyles();
  const isAppActive = useIsAppActive();
  if (isAppActive) return null;
  return (
    <View testID="privacy-cover" aria-modal role="dialog" aria-label="Daymark" style={styles.cover}>
      <LockEmblem />
      <Text variant="headline">Daymark</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.background,
  },
}));
