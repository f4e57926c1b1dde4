import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/theme';

interface LockLayerProps extends PropsWithChildren {
  label: string;
  /** Called for the VoiceOver escape gesture. */
  onEscape?: () => void;
}

/** An opaque modal layer over the whole app. It has no transition, which would show the content beneath. */
export function LockLayer({ label, onEscape, children }: LockLayerProps): ReactElement {
  return (
    <View role="dialog" aria-label={label} aria-modal onAccessibilityEscape={onEscape} style={useStyles().layer}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
