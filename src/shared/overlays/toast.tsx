import { type ReactElement, use, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components/text';
import { PAGE_GUTTER, TRANSITION_DURATION_MS, radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { ContentCoveredContext } from './content-covered-context';

const TOAST_DURATION_MS = 2400;
/** Keeps the toast above the tab bar and a footer of two buttons. */
const BOTTOM_OFFSET = 136;

interface ToastProps {
  message: string;
  onExpire: () => void;
}

export function Toast({ message, onExpire }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = use(ContentCoveredContext);

  useEffect(() => {
    if (isCovered) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onExpire, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered, message, onExpire]);

  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)} style={styles.pill}>
        <Text color="background" align="center">
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { position: 'absolute', left: PAGE_GUTTER, right: PAGE_GUTTER, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
