import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { type TextVariant, getTextStyle } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Caps the system font scale, for text inside a control of fixed size. */
  maxFontScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const variantStyle = getTextStyle(variant, Math.min(fontScale, maxFontScale));
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
