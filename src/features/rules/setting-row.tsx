import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { spacing } from '../../shared/theme/metrics';

interface SettingRowProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** A label and its current value, which opens a picker. */
export function SettingRow({ label, value, icon, onPress }: SettingRowProps): ReactElement {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={styles.row}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text color="primary">{value}</Text>
        <Icon name={icon} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    paddingVertical: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
