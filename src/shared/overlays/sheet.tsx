import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/button';
import { Text } from '../components/text';
import { PAGE_GUTTER, TRANSITION_DURATION_MS, radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Overlay } from './overlay';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/** A bottom sheet that is visible while mounted. */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bodyStyle = [styles.body, { paddingBottom: Math.max(insets.bottom, spacing.lg) }];
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.frame, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
          style={[styles.sheet, isFullHeight && styles.fill]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="plain" color="textSecondary" onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[bodyStyle, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={bodyStyle}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  fill: { flex: 1 },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: PAGE_GUTTER,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  body: { paddingHorizontal: PAGE_GUTTER, gap: spacing.sm },
}));
