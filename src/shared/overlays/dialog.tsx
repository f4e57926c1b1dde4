import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconCircle } from '../components/icon';
import type { IconName } from '../components/icon-symbols';
import { Text } from '../components/text';
import type { Tone } from '../theme/colors';
import { PAGE_GUTTER, TRANSITION_DURATION_MS, radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Overlay } from './overlay';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

interface DialogProps extends DialogContent, PropsWithChildren {
  onClose: () => void;
}

/** A dialog that is visible while mounted. `children` are its fields and stacked buttons. */
export function Dialog({ title, message, icon, tone, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.frame, { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md }]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && <IconCircle name={icon} tone={tone} />}
            <Text role="heading" variant="section">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flex: 1,
    paddingHorizontal: PAGE_GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  content: { padding: 24, gap: spacing.sm },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
}));
