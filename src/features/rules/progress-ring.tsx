import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../shared/components/text';
import type { ColorRole } from '../../shared/theme/colors';
import { TRANSITION_DURATION_MS } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/theme';

const SIZE = 68;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_ONE_LINE_LENGTH = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  usedDayCount: number;
  maxDayCount: number;
  /** Read by screen readers as part of the card. */
  label: string;
  color: ColorRole;
}

export function ProgressRing({ usedDayCount, maxDayCount, label, color }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const targetOffset = CIRCUMFERENCE * (1 - Math.min(1, usedDayCount / maxDayCount));
  const dashOffset = useSharedValue(targetOffset);
  useEffect(() => {
    dashOffset.set(withTiming(targetOffset, { duration: TRANSITION_DURATION_MS }));
  }, [dashOffset, targetOffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', stroke: colors[color] };
  const ratio = `${usedDayCount}/${maxDayCount}`;
  return (
    <View role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...circle} strokeWidth={STROKE_WIDTH} strokeOpacity={0.22} />
        {usedDayCount > 0 && (
          <AnimatedCircle
            {...circle}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <Text aria-hidden variant="numeric" color={color} align="center" maxFontScale={1} style={styles.ratio}>
        {ratio.length > MAX_ONE_LINE_LENGTH ? ratio.replace('/', '\n/') : ratio}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  ratio: { lineHeight: 15 },
});
