import { type ReactElement, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ContentCoveredContext } from '../overlays/content-covered-context';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. Its role defaults to button. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  // A hardware keyboard could otherwise reach a control beneath the lock screen.
  const isCovered = use(ContentCoveredContext);
  return (
    <Pressable
      {...props}
      {...(isCovered && { focusable: false, onPress: undefined })}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.45 },
});
