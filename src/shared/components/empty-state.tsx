import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Card } from './card';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  /** A `Stamp` or an `IconCircle`. */
  illustration: ReactNode;
  title: string;
  message: string;
}

/** A card that explains why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card isFeatured>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: spacing.sm },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
});
