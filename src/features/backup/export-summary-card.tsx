import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BackupCollections, countRecords, estimateBackupSizeBytes } from '../../domain/backup/backup-records';
import { formatByteCount } from '../../domain/text/format-quantity';
import { Card, Divider } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { RecordStatistics } from './record-statistics';
import { useLastExportText } from './use-last-export-text';

export function ExportSummaryCard({ collections }: { collections: BackupCollections }): ReactElement {
  const lastExportText = useLastExportText();
  const sizeBytes = useMemo(() => estimateBackupSizeBytes(collections), [collections]);
  return (
    <Card isFeatured style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="primary">
          {lastExportText}
        </Text>
        <Text variant="headline">About {formatByteCount(sizeBytes)}</Text>
        <Text variant="caption" color="textSecondary">
          Your whole journal in one encrypted file.
        </Text>
      </View>
      <Divider />
      <RecordStatistics counts={countRecords(collections)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.xs },
});
