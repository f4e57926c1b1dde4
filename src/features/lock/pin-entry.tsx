import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, isValidPin } from '../../domain/lock/pin';
import { formatCount } from '../../domain/text/format-quantity';
import { Text } from '../../shared/components/text';
import { PAGE_GUTTER, radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { LockEmblem } from './lock-emblem';
import { PinKeypad } from './pin-keypad';

/** Below this height, the emblem is omitted and the keys are smaller. */
const FULL_LAYOUT_HEIGHT = 700;

interface PinEntryProps extends PropsWithChildren {
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isDisabled?: boolean;
  /** The entered digits are cleared when it resolves. */
  onSubmit: (pin: string) => Promise<void>;
}

/** A full screen that collects one PIN. `children` are the links below the keypad. */
export function PinEntry({ title, hint, error, isDisabled = false, onSubmit, children }: PinEntryProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const [height, setHeight] = useState(Infinity);
  const [pin, setPin] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isCompact = height - insets.top - insets.bottom < FULL_LAYOUT_HEIGHT;

  async function submitPin(): Promise<void> {
    setIsSubmitting(true);
    await onSubmit(pin);
    setPin('');
    setIsSubmitting(false);
  }

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!isCompact && !isLargeText && <LockEmblem />}
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        <PinDots digitCount={pin.length} />
        <View style={styles.message}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            align="center"
          >
            {error ?? hint}
          </Text>
        </View>
        <PinKeypad
          isCompact={isCompact}
          isDisabled={isDisabled}
          canSubmit={isValidPin(pin) && !isSubmitting}
          onDigit={(digit) => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
          onBackspace={() => setPin((current) => current.slice(0, -1))}
          onSubmit={submitPin}
        />
        <View style={styles.links}>{children}</View>
      </ScrollView>
    </View>
  );
}

/** It never shows more empty dots than the shortest PIN has, so that it does not disclose the PIN's length. */
function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const styles = useStyles();
  const label = `${formatCount(digitCount, 'digit')} entered`;
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.dots}>
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, alignItems: 'center', justifyContent: 'center' },
  title: { marginVertical: spacing.md },
  dots: { paddingTop: spacing.xs, flexDirection: 'row', gap: spacing.md },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1.5, borderColor: colors.controlBorder },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Two lines are reserved, so that the keys do not move when a message appears.
  message: { minHeight: 36 * fontScale + spacing.lg, justifyContent: 'center' },
  links: { marginTop: spacing.lg, alignSelf: 'stretch', alignItems: 'center' },
}));
