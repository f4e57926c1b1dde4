import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/theme';
import { Icon, IconCircle } from './icon';
import type { IconName } from './icon-symbols';
import { SwitchTrack } from './switch';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of `icon`, such as a flag. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps {
  /** A value or badge. It moves below the text at large font scales. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...content
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const children = (
    <>
      <RowContent {...content} trailing={trailing} />
      {hasChevron && <Icon name="chevronRight" size={18} color="textTertiary" />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {children}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {children}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive,
  trailing,
}: RowContentProps & Pick<ListRowProps, 'trailing'>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const trailingNode = typeof trailing === 'string' ? <Text color="textSecondary">{trailing}</Text> : trailing;
  return (
    <>
      {leading}
      {icon && !isLargeText && <IconCircle name={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailingNode ? <View style={styles.stackedTrailing}>{trailingNode}</View> : null}
      </View>
      {!isLargeText && trailingNode}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  row: { minHeight: 60, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  stackedTrailing: { marginTop: spacing.xs, alignItems: 'flex-start' },
}));
