import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '../components/chip';
import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { spacing } from '../theme/metrics';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. It closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  label: string;
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, role = 'radio', leading, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      {leading}
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
