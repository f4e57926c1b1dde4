import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { type ColorRole, TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SYMBOLS, type IconName } from './icon-symbols';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative symbol. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const [ios, android] = ICON_SYMBOLS[name];
  // On Android the symbol is a text glyph, which the system multiplies by the font scale.
  const symbolSize = Platform.OS === 'android' ? size / fontScale : size;
  const frame = { width: size, height: size };
  return (
    <View aria-hidden style={frame}>
      <SymbolView name={{ ios, android, web: android }} size={symbolSize} tintColor={colors[color]} style={frame} />
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 38 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
