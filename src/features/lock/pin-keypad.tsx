import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  isCompact: boolean;
  isDisabled: boolean;
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  onSubmit: () => void;
}

/** Drawn by the app, so that no third-party keyboard receives the PIN. */
export function PinKeypad({
  isCompact,
  isDisabled,
  canSubmit,
  onDigit,
  onBackspace,
  onSubmit,
}: PinKeypadProps): ReactElement {
  const styles = useStyles();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={[keyStyle, styles.digitKey]}>
        <Text variant="title" maxFontScale={1}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: isCompact ? spacing.sm : spacing.lg }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable aria-label="Delete digit" disabled={isDisabled} onPress={() => onBackspace()} style={keyStyle}>
          <Icon name="backspace" size={26} />
        </Touchable>
        {renderDigit('0')}
        <Touchable
          aria-label="Submit PIN"
          disabled={isDisabled || !canSubmit}
          onPress={() => onSubmit()}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon name="arrowRight" size={26} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 24 },
  key: { width: 72, height: 72, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  compactKey: { width: 60, height: 60 },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  submitKey: { backgroundColor: colors.primary },
}));
