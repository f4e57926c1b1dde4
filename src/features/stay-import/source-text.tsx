import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../shared/components/text';
import { radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

const MAX_LENGTH = 120;

/** A line of the user's file, as it was written. */
export function SourceText({ text }: { text: string }): ReactElement {
  const shortText = text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH)}…` : text;
  return (
    <View style={useStyles().box}>
      <Text variant="numeric" color="textSecondary">
        {shortText.trim().replace(/\s*\t\s*/g, '  ')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: { padding: spacing.sm, borderRadius: radius.badge, backgroundColor: colors.surfaceMuted },
}));
