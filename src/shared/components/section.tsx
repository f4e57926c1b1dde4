import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** `label` is the compact heading of grouped settings rows. */
  variant?: 'section' | 'label';
}

export function Section({ title, variant = 'section', children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant={variant} color={variant === 'label' ? 'primary' : 'text'}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs, gap: 10 },
});
