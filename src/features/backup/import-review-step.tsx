import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication } from '../../application/application';
import type { BackupResult } from '../../application/backup/backup-result';
import { restoreBackup } from '../../application/backup/import-backup';
import { useJournal } from '../../application/journal-store';
import { toLocalDate } from '../../application/local-date';
import { type BackupRecords, countRecords, hasRecords } from '../../domain/backup/backup-records';
import { formatDate } from '../../domain/dates/format-date';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { navigateBack } from '../../shared/layout/navigate-back';
import { useFeedback } from '../../shared/overlays/feedback';
import { RecordComparisonCard } from './record-comparison-card';

interface ImportReviewStepProps {
  records: BackupRecords;
  onFinish: (result: BackupResult<void>) => void;
}

export function ImportReviewStep({ records, onFinish }: ImportReviewStepProps): ReactElement {
  const application = useApplication();
  const { showDialog } = useFeedback();
  const phoneCounts = countRecords(useJournal((journal) => journal));
  const isReplacing = hasRecords(phoneCounts);
  const { lastExportAt } = records.settings;

  function confirmReplacement(): Promise<boolean | null> {
    return showDialog({
      icon: 'warning',
      tone: 'danger',
      title: 'Replace your whole journal?',
      message: 'Anything that isn’t in the backup will be lost. This can’t be undone.',
      actions: [{ label: 'Replace', value: true, variant: 'danger' }],
      cancelLabel: 'Keep my data',
    });
  }

  const restore = useAsyncAction(async () => {
    if (isReplacing && !(await confirmReplacement())) return;
    onFinish(await restoreBackup(application, records));
  });

  return (
    <>
      <RecordComparisonCard
        title={
          lastExportAt === null ? 'Your backup' : `Backup of ${formatDate(toLocalDate(application, lastExportAt))}`
        }
        phoneCounts={phoneCounts}
        backupCounts={countRecords(records)}
      />
      {isReplacing && (
        <Notice
          tone="warning"
          title="This replaces all your data"
          message="Nothing is merged. Your app lock stays as it is."
          actions={[{ label: 'Export this phone’s data first', onPress: () => router.navigate('/backup/export') }]}
        />
      )}
      <Button
        label={isReplacing ? 'Replace all data' : 'Restore backup'}
        variant={isReplacing ? 'danger' : 'primary'}
        isBusy={restore.isRunning}
        onPress={restore.run}
      />
      <Button label="Cancel" variant="neutral" isDisabled={restore.isRunning} onPress={navigateBack} />
    </>
  );
}
