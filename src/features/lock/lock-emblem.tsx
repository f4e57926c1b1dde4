import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { radius } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

export function LockEmblem(): ReactElement {
  return (
    <View style={useStyles().circle}>
      <Icon name="lock" size={32} color="primary" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
