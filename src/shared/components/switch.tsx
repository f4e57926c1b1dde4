import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, radius } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** The drawing of a switch, for a parent that handles the press. */
export function SwitchTrack({ isOn }: Pick<SwitchProps, 'isOn'>): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 48, height: 28, padding: 3, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
