import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApplication } from '../../application/application';
import {
  type ExportedBackup,
  WRITE_PROGRESS_FRACTION,
  exportBackup,
  findMissingAttachments,
} from '../../application/backup/export-backup';
import { getJournal, useJournal } from '../../application/journal-store';
import { countRecords, hasRecords } from '../../domain/backup/backup-records';
import { formatAttachmentNames } from '../../domain/backup/format-attachment-names';
import type { Attachment } from '../../domain/documents/attachment';
import { formatCount, pluralize } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { usePinConfirmation } from '../lock/use-pin-confirmation';
import { ExportPassphraseForm } from './export-passphrase-form';
import { ExportResult } from './export-result';
import { ExportSummaryCard } from './export-summary-card';
import { describeExportFailure } from './failure-messages';
import { ProgressCard } from './progress-card';
import { useCancellableTask } from './use-cancellable-task';

const TITLE = 'Export backup';

export function ExportScreen(): ReactElement {
  const application = useApplication();
  const journal = useJournal((state) => state);
  const confirmPin = usePinConfirmation();
  const { showDialog, showError } = useFeedback();
  const task = useCancellableTask();
  const [fields, setFields] = useState({ passphrase: '', confirmation: '' });
  const [backup, setBackup] = useState<ExportedBackup | null>(null);

  function confirmOmission(attachments: readonly Attachment[]): Promise<boolean | null> {
    const { length } = attachments;
    return showDialog({
      icon: 'warning',
      tone: 'warning',
      title: `${formatCount(length, 'file is', 'files are')} missing or damaged`,
      message: `${formatAttachmentNames(attachments, getJournal(application))}\n\nEverything else can be backed up.`,
      actions: [{ label: `Export without ${pluralize(length, 'it', 'them')}`, value: true }],
    });
  }

  const createBackup = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (!(await confirmPin())) return;
    const omittedAttachments = await findMissingAttachments(application);
    if (omittedAttachments.length > 0 && !(await confirmOmission(omittedAttachments))) return;
    const result = await task.run((options) =>
      exportBackup(application, { ...options, passphrase: fields.passphrase, omittedAttachments }),
    );
    if (!result.failure) setBackup(result.value);
    else if (result.failure !== 'cancelled') {
      const { title, message } = describeExportFailure(result.failure);
      showError(title, message);
    }
  }, describeExportFailure('unexpected'));

  if (backup) {
    return (
      <StackScreen key="result" title={TITLE}>
        <ExportResult backup={backup} />
      </StackScreen>
    );
  }

  if (!hasRecords(countRecords(journal))) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          illustration={<IconCircle name="shield" size={64} />}
          title="Nothing to back up yet"
          message="Once you’ve added a stay or a document, you can export them as one encrypted file."
        >
          <Button label="Add a stay" icon="add" onPress={() => router.navigate('/stay/new')} />
        </EmptyState>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={TITLE}>
      <ExportSummaryCard collections={journal} />
      {task.progress === null ? (
        <ExportPassphraseForm fields={fields} onChange={setFields} onSubmit={createBackup.run} />
      ) : (
        <ProgressCard
          label={task.progress < WRITE_PROGRESS_FRACTION ? 'Encrypting your journal' : 'Checking the file'}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      )}
    </StackScreen>
  );
}
