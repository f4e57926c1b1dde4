import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkCircle',
  warning: 'warning',
  danger: 'error',
  neutral: 'info',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

/** A tinted inline message. Its actions wrap below the text when they do not fit beside it. */
export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actions = [],
}: NoticeProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.icon, { height: 22 * fontScale }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'caption' : 'body'} color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={() => onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={foreground}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, flexDirection: 'row', gap: 10, borderRadius: radius.control },
  icon: { marginTop: spacing.md, justifyContent: 'center' },
  content: {
    flex: 1,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -11,
    paddingVertical: 11,
    justifyContent: 'center',
  },
});
