import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { type Attachment, MAX_ATTACHMENT_COUNT } from '../../domain/documents/attachment';
import { type DocumentDraft, getDraftAttachments } from '../../domain/documents/document-draft';
import { Field } from '../../shared/components/field';
import { useFeedback } from '../../shared/overlays/feedback';
import { spacing } from '../../shared/theme/metrics';
import { AddAttachmentTile, AttachmentTile } from './attachment-tile';
import { AttachmentViewer } from './attachment-viewer';

interface AttachmentsFieldProps {
  draft: DocumentDraft;
  isAttaching: boolean;
  isDisabled: boolean;
  onAdd: () => void;
  onRemove: (attachment: Attachment) => void;
}

export function AttachmentsField({
  draft,
  isAttaching,
  isDisabled,
  onAdd,
  onRemove,
}: AttachmentsFieldProps): ReactElement {
  const { showDialog } = useFeedback();
  const storedAttachments = useJournal((journal) => journal.attachments);
  const attachments = getDraftAttachments(draft, storedAttachments);
  const [viewedAttachment, setViewedAttachment] = useState<Attachment | null>(null);
  const isFull = attachments.length >= MAX_ATTACHMENT_COUNT;

  async function confirmRemoval(attachment: Attachment): Promise<void> {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Remove this attachment?',
      message: 'Daymark deletes its copy when you save the document.',
      actions: [{ label: 'Remove', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    setViewedAttachment(null);
    onRemove(attachment);
  }

  return (
    <Field
      label={attachments.length > 0 ? `Attachments · ${attachments.length} of ${MAX_ATTACHMENT_COUNT}` : 'Attachments'}
      hint={isFull ? `A document holds up to ${MAX_ATTACHMENT_COUNT} files. Remove one to add another.` : undefined}
    >
      <View style={styles.grid}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            draft={draft}
            attachment={attachment}
            ordinal={index + 1}
            isDisabled={isDisabled}
            onOpen={() => setViewedAttachment(attachment)}
            onRemove={() => confirmRemoval(attachment)}
          />
        ))}
        {!isFull && <AddAttachmentTile isBusy={isAttaching} isDisabled={isDisabled} onPress={onAdd} />}
      </View>
      {viewedAttachment && (
        <AttachmentViewer
          draft={draft}
          attachments={attachments}
          attachment={viewedAttachment}
          onSelect={setViewedAttachment}
          onRemove={() => confirmRemoval(viewedAttachment)}
          onClose={() => setViewedAttachment(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
