import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { ProgressBar } from '../../shared/components/progress-bar';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressCard({ label, fraction, onCancel }: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        <Text variant="numeric" color="textSecondary">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="textTertiary">
        Keep Daymark open until it finishes.
      </Text>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
