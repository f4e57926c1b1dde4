import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { ContentCoveredContext } from '../overlays/content-covered-context';
import { spacing } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/theme';
import { getTextStyle } from '../theme/typography';
import { Field, useFieldBoxStyles } from './field';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors } = useTheme();
  const isCovered = use(ContentCoveredContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error ? boxStyles.invalid : null]}>
        {leading}
        <TextInput
          {...inputProps}
          {...(isCovered && { editable: false })}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => {
  const { fontFamily, fontSize, lineHeight } = getTextStyle('body', fontScale);
  return {
    // A line height on a single-line input shifts its text off centre on iOS.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 96, maxHeight: 220, lineHeight, textAlignVertical: 'top' },
    trailing: { flexDirection: 'row', marginRight: -10 },
  };
});
