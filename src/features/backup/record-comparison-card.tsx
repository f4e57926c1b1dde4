import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RecordCounts } from '../../domain/backup/backup-records';
import { formatNumber } from '../../domain/text/format-quantity';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

const ROWS: readonly { name: keyof RecordCounts; label: string }[] = [
  { name: 'stays', label: 'Stays' },
  { name: 'documents', label: 'Documents' },
  { name: 'attachments', label: 'Files' },
  { name: 'ruleInstances', label: 'Rules' },
];

interface RecordComparisonCardProps {
  title: string;
  phoneCounts: RecordCounts;
  backupCounts: RecordCounts;
}

export function RecordComparisonCard({ title, phoneCounts, backupCounts }: RecordComparisonCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isFeatured>
      <Text variant="label" color="primary">
        Decrypted and checked
      </Text>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <View>
        <View aria-hidden style={styles.header}>
          <Text variant="caption" color="textTertiary" style={styles.count}>
            This phone
          </Text>
          <Text variant="captionStrong" color="primary" style={styles.count}>
            Backup
          </Text>
        </View>
        {ROWS.map(({ name, label }) => {
          const phoneCount = formatNumber(phoneCounts[name]);
          const backupCount = formatNumber(backupCounts[name]);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label}: ${phoneCount} on this phone, ${backupCount} in the backup`}
              style={styles.row}
            >
              <Text style={styles.label}>{label}</Text>
              <Text variant="itemTitle" color="textTertiary" style={styles.count}>
                {phoneCount}
              </Text>
              <Text variant="itemTitle" color="primary" style={styles.count}>
                {backupCount}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  header: { paddingBottom: spacing.sm, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: isLargeText ? { width: '100%' } : { flex: 1 },
  count: isLargeText ? { width: '50%' } : { width: '31%', textAlign: 'right' },
}));
