import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApplication } from '../../application/application';
import { type ChosenBackupFile, stageBackup } from '../../application/backup/import-backup';
import type { BackupRecords } from '../../domain/backup/backup-records';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { playHaptic } from '../../shared/haptics';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { BackupFileRow } from './backup-file-row';
import { type FailureMessage, describeImportFailure } from './failure-messages';
import { PassphraseField } from './passphrase-field';
import { ProgressCard } from './progress-card';
import { useCancellableTask } from './use-cancellable-task';

interface ImportPassphraseStepProps {
  file: ChosenBackupFile;
  onStaged: (records: BackupRecords) => void;
  onChangeFile: () => void;
}

export function ImportPassphraseStep({ file, onStaged, onChangeFile }: ImportPassphraseStepProps): ReactElement {
  const application = useApplication();
  const task = useCancellableTask();
  const [passphrase, setPassphrase] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [fieldError, setFieldError] = useState<string>();
  const [failureMessage, setFailureMessage] = useState<FailureMessage | null>(null);

  const openBackup = useAsyncAction(async () => {
    setFailureMessage(null);
    if (passphrase === '') return setFieldError('Enter the passphrase.');
    Keyboard.dismiss();
    const result = await task.run((options) => stageBackup(application, { ...options, passphrase }));
    if (!result.failure) onStaged(result.value);
    else if (result.failure !== 'cancelled') {
      playHaptic('error');
      setFailureMessage(describeImportFailure(result.failure));
    }
  });

  function handleChangeText(text: string): void {
    setFieldError(undefined);
    setPassphrase(text);
  }

  return (
    <>
      <BackupFileRow {...file} />
      {task.progress === null ? (
        <>
          {failureMessage && <Notice tone="danger" {...failureMessage} />}
          <PassphraseField
            label="Passphrase"
            hint="The one you chose when you exported this backup."
            value={passphrase}
            error={fieldError}
            isRevealed={isRevealed}
            returnKeyType="go"
            onToggleReveal={() => setIsRevealed(!isRevealed)}
            onChangeText={handleChangeText}
            onSubmitEditing={() => openBackup.run()}
          />
          <Button label="Open backup" icon="key" onPress={openBackup.run} />
          <Button label="Choose another file" variant="link" onPress={onChangeFile} />
        </>
      ) : (
        <ProgressCard label="Decrypting and checking" fraction={task.progress} onCancel={task.cancel} />
      )}
    </>
  );
}
