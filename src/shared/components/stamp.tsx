import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { TRANSITION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';

interface StampProps {
  topText: string;
  centerText: string;
  bottomText: string;
  size?: number;
  /** Without a label the stamp is decorative. */
  accessibilityLabel?: string;
}

export function Stamp({ topText, centerText, bottomText, size = 108, accessibilityLabel }: StampProps): ReactElement {
  const { colors } = useTheme();
  const centerFontSize = Math.min(38, 112 / centerText.length);
  const captionProps = {
    x: 50,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 11,
    letterSpacing: 1,
    textAnchor: 'middle',
  } as const;
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };
  return (
    <Animated.View {...accessibilityProps} entering={ZoomIn.duration(TRANSITION_DURATION_MS)}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={48} fill="none" stroke={colors.primary} strokeWidth={2} />
        <Circle cx={50} cy={50} r={42.5} fill="none" stroke={colors.primary} strokeWidth={1} strokeDasharray="1 2.5" />
        <G transform="rotate(-9 50 50)" fill={colors.primary}>
          <SvgText {...captionProps} y={29}>
            {topText}
          </SvgText>
          <SvgText
            x={50}
            y={50 + centerFontSize * 0.33}
            fontFamily={FONT_FAMILIES.serif}
            fontSize={centerFontSize}
            textAnchor="middle"
          >
            {centerText}
          </SvgText>
          <SvgText {...captionProps} y={79}>
            {bottomText}
          </SvgText>
        </G>
      </Svg>
    </Animated.View>
  );
}
