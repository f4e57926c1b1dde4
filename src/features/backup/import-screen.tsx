import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useApplication } from '../../application/application';
import type { BackupFailure } from '../../application/backup/backup-result';
import { type ChosenBackupFile, chooseBackupFile, discardImport } from '../../application/backup/import-backup';
import { type BackupRecords, countRecords } from '../../domain/backup/backup-records';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { Stamp } from '../../shared/components/stamp';
import { playHaptic } from '../../shared/haptics';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { usePinConfirmation } from '../lock/use-pin-confirmation';
import { RemindersOffBanner } from '../reminders/reminders-off-banner';
import { describeImportFailure } from './failure-messages';
import { ImportPassphraseStep } from './import-passphrase-step';
import { ImportReviewStep } from './import-review-step';
import { RecordStatistics } from './record-statistics';

type ImportStep =
  | { name: 'choose' }
  | { name: 'passphrase'; file: ChosenBackupFile }
  | { name: 'review' | 'restored'; records: BackupRecords };

export function ImportScreen(): ReactElement {
  const application = useApplication();
  const confirmPin = usePinConfirmation();
  const { showError } = useFeedback();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  useEffect(() => () => void discardImport(application), [application]);

  function restartImport(failure: BackupFailure): void {
    setStep({ name: 'choose' });
    const { title, message } = describeImportFailure(failure);
    showError(title, message);
  }

  const chooseFile = useAsyncAction(async () => {
    setStep({ name: 'choose' });
    if (!(await confirmPin())) return;
    const result = await chooseBackupFile(application);
    if (result.failure) restartImport(result.failure);
    else if (result.value) setStep({ name: 'passphrase', file: result.value });
  });

  return (
    // The key resets the scroll position at each step.
    <StackScreen key={step.name} title="Import backup">
      {step.name === 'choose' && (
        <EmptyState
          illustration={<IconCircle name="download" size={64} />}
          title="Restore your journal"
          message="Choose a file exported from Daymark. You’ll see what’s in it before anything on this phone changes."
        >
          <Button label="Choose backup file" icon="folder" isBusy={chooseFile.isRunning} onPress={chooseFile.run} />
        </EmptyState>
      )}
      {step.name === 'passphrase' && (
        <ImportPassphraseStep
          file={step.file}
          onStaged={(records) => setStep({ name: 'review', records })}
          onChangeFile={chooseFile.run}
        />
      )}
      {step.name === 'review' && (
        <ImportReviewStep
          records={step.records}
          onFinish={({ failure }) => {
            if (failure) return restartImport(failure);
            playHaptic('success');
            setStep({ ...step, name: 'restored' });
          }}
        />
      )}
      {step.name === 'restored' && (
        <>
          <EmptyState
            illustration={<Stamp topText="WELCOME" centerText="OK" bottomText="BACK" />}
            title="Backup restored"
            message="Your journal is on this phone."
          >
            <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
          </EmptyState>
          <Card>
            <RecordStatistics counts={countRecords(step.records)} />
          </Card>
          <RemindersOffBanner />
        </>
      )}
    </StackScreen>
  );
}
