import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Puts fields side by side, or stacks them when the screen is narrow or the text is large. */
export function FieldRow({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </View>
  );
}

interface PickerFieldProps {
  label: string;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder: string;
  trailing: ReactNode;
  error?: string;
  onPress: () => void;
}

/** A box with a label and a value that opens a picker. Its accessibility label is "<label>, <value>". */
export function PickerField({ label, value, placeholder, trailing, error, onPress }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  return (
    <Field error={error}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[boxStyles.box, styles.picker, error ? boxStyles.invalid : null]}
      >
        <View style={styles.pickerText}>
          <Text variant="label" color="textTertiary">
            {label}
          </Text>
          <Text color={value === null ? 'textTertiary' : 'text'}>{value ?? placeholder}</Text>
        </View>
        {trailing}
      </Touchable>
    </Field>
  );
}

/** The frame shared by text inputs and picker fields. */
export const useFieldBoxStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale },
  picker: { minHeight: 62, paddingVertical: spacing.sm },
  pickerText: { flex: 1, gap: 2 },
}));
