import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApplication } from '../../application/application';
import { type AttachmentSource, pickAttachments } from '../../application/documents/attachments';
import { deleteDocument } from '../../application/documents/delete-document';
import { createDraft, watchDraft } from '../../application/documents/drafts';
import { saveDocument } from '../../application/documents/save-document';
import { getJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { type DocumentFields, type TravelDocument, normalizeDocumentFields } from '../../domain/documents/document';
import {
  type DocumentDraft,
  addDraftAttachments,
  hasDraftChanges,
  removeDraftAttachment,
} from '../../domain/documents/document-draft';
import { validateDocument } from '../../domain/documents/document-schema';
import { formatCount } from '../../domain/text/format-quantity';
import type { FieldErrors } from '../../domain/validation/field-schemas';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { TextField } from '../../shared/components/text-field';
import { playHaptic } from '../../shared/haptics';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useDiscardGuard } from '../../shared/hooks/use-discard-guard';
import { type ScreenScrollView, StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { spacing } from '../../shared/theme/metrics';
import { AttachmentSourceSheet } from './attachment-source-sheet';
import { AttachmentsField } from './attachments-field';
import { DocumentDetailsFields } from './document-details-fields';
import { formatRejectedFiles } from './format-rejected-files';
import { ReminderOffsetsField } from './reminder-offsets-field';

const PICKER_ERROR = { title: 'Couldn’t attach', message: 'Try again, or add the file another way.' };
const DELETE_ERROR = { title: 'Couldn’t delete', message: 'The document is still here. Try again.' };

interface DocumentEditorProps {
  /** Undefined for a new document. */
  storedDocument: TravelDocument | undefined;
  restoredDraft: DocumentDraft | undefined;
}

export function DocumentEditor({ storedDocument, restoredDraft }: DocumentEditorProps): ReactElement {
  const application = useApplication();
  const today = useToday();
  const { showDialog, showError, showToast } = useFeedback();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const datesYRef = useRef(0);
  const [draft, setDraft] = useState(() => restoredDraft ?? createDraft(application, storedDocument));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [sourceSheet, setSourceSheet] = useState<{ deniedSource?: AttachmentSource } | null>(null);

  const { fields } = draft;
  const getErrors = (): FieldErrors<DocumentFields> => validateDocument(normalizeDocumentFields(fields), today);
  const errors = hasSubmitted ? getErrors() : {};

  const attachAction = useAsyncAction(async (source: AttachmentSource) => {
    setSourceSheet(null);
    const result = await pickAttachments(application, draft, source);
    if (result === 'denied') return setSourceSheet({ deniedSource: source });
    setDraft((current) => addDraftAttachments(current, result.attachments));
    if (result.rejectedFiles.length > 0) {
      const { title, message } = formatRejectedFiles(result.rejectedFiles);
      showError(title, message);
    }
  }, PICKER_ERROR);

  const hasUnsavedChanges = attachAction.isRunning || hasDraftChanges(draft, storedDocument);
  const { closeScreen, isClosing } = useDiscardGuard(hasUnsavedChanges);
  const getUnsavedDraft = useEffectEvent(() => (hasUnsavedChanges && !isClosing ? draft : null));
  useEffect(() => watchDraft(application, draft.id, getUnsavedDraft), [application, draft.id]);

  function scrollToFirstError({ title, number, issueDate, expiryDate }: FieldErrors<DocumentFields>): void {
    const scrollView = scrollViewRef.current;
    if (title || number) scrollView?.scrollTo({ y: 0 });
    else if (issueDate || expiryDate) scrollView?.scrollTo({ y: datesYRef.current - spacing.lg });
    else scrollView?.scrollToEnd();
  }

  const saveAction = useAsyncAction(async () => {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const currentErrors = getErrors();
    if (Object.keys(currentErrors).length > 0) {
      playHaptic('error');
      return scrollToFirstError(currentErrors);
    }
    await saveDocument(application, draft);
    showToast('Document saved');
    closeScreen();
  });

  const deleteAction = useAsyncAction(async ({ id, title }: TravelDocument) => {
    const attachmentCount = getJournal(application).attachments.filter(({ documentId }) => documentId === id).length;
    const lostParts =
      attachmentCount > 0 ? `Its reminders and ${formatCount(attachmentCount, 'attachment')}` : 'Its reminders';
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: `Delete “${title}”?`,
      message: `${lostParts} will be deleted too. This can’t be undone.`,
      actions: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await deleteDocument(application, id);
    showToast('Document deleted');
    closeScreen();
  }, DELETE_ERROR);

  function updateFields(changes: Partial<DocumentFields>): void {
    setDraft((current) => ({ ...current, fields: { ...current.fields, ...changes } }));
  }

  const isBusy = attachAction.isRunning || saveAction.isRunning || isClosing;
  return (
    <StackScreen
      title={storedDocument?.title ?? 'New document'}
      action={{ label: 'Save', onPress: () => void saveAction.run(), isDisabled: isBusy }}
      scrollViewRef={scrollViewRef}
    >
      {restoredDraft && <Notice icon="history" message="Your unsaved changes were restored." />}
      <DocumentDetailsFields
        fields={fields}
        errors={errors}
        today={today}
        onChange={updateFields}
        onDatesLayout={(y) => {
          datesYRef.current = y;
        }}
      />
      <ReminderOffsetsField
        expiryDate={fields.expiryDate}
        offsetsDays={fields.reminderOffsetsDays}
        error={errors.reminderOffsetsDays}
        onChange={(reminderOffsetsDays) => updateFields({ reminderOffsetsDays })}
      />
      <AttachmentsField
        draft={draft}
        isAttaching={attachAction.isRunning}
        isDisabled={isBusy}
        onAdd={() => setSourceSheet({})}
        onRemove={({ id }) => setDraft((current) => removeDraftAttachment(current, id))}
      />
      <TextField
        label="Notes"
        multiline
        value={fields.notes}
        error={errors.notes}
        onChangeText={(notes) => updateFields({ notes })}
      />
      {storedDocument && (
        <Button
          label="Delete document"
          variant="dangerSecondary"
          icon="trash"
          isDisabled={isBusy}
          onPress={() => deleteAction.run(storedDocument)}
        />
      )}
      {sourceSheet && (
        <AttachmentSourceSheet
          deniedSource={sourceSheet.deniedSource}
          onSelect={attachAction.run}
          onClose={() => setSourceSheet(null)}
        />
      )}
    </StackScreen>
  );
}
