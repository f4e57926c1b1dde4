import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackButton } from '../hooks/use-back-button';
import { TRANSITION_DURATION_MS } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Portal } from './portal';

interface OverlayProps extends PropsWithChildren {
  /** Called for a tap on the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
}

/** The modal layer beneath a dialog or sheet. It keeps `children` above the keyboard. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  useBackButton(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
