import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/button';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MIN_TARGET_SIZE, PAGE_GUTTER, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { navigateBack } from './navigate-back';

const HEADER_MAX_FONT_SCALE = 1.25;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface StackScreenProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  /** False when `children` scroll by themselves. They then apply the page gutter and the bottom inset. */
  isScrollable?: boolean;
  /** Pinned below the scrolling content. The keyboard covers it, so a form puts its buttons in `children`. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScreenScrollView>;
}

/** A pushed screen: a header with Back and one action, above content that stays clear of the keyboard. */
export function StackScreen({
  title,
  action,
  isScrollable = true,
  footer,
  scrollViewRef,
  children,
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <IconButton icon="chevronLeft" label="Back" variant="plain" onPress={navigateBack} />
        </View>
        <Text
          role="heading"
          variant="itemTitle"
          align="center"
          numberOfLines={1}
          maxFontScale={HEADER_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.headerSide}>
          {action && (
            <Touchable disabled={action.isDisabled} onPress={() => action.onPress()} style={styles.action}>
              <Text variant="bodyStrong" color="primary" maxFontScale={HEADER_MAX_FONT_SCALE}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : insets.bottom) + spacing.xxl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    height: 56,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headerSide: { minWidth: 68 },
  title: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE, paddingRight: spacing.lg, alignItems: 'flex-end', justifyContent: 'center' },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.lg, gap: 14 },
  footer: {
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
