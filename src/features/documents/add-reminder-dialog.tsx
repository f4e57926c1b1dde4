import { type ReactElement, useState } from 'react';

import { MAX_REMINDER_OFFSET_DAYS } from '../../domain/documents/document';
import { parseOffsetDays } from '../../domain/documents/reminder-dates';
import { formatNumber } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { Chip, ChipRow } from '../../shared/components/chip';
import { TextField } from '../../shared/components/text-field';
import { Dialog } from '../../shared/overlays/dialog';
import { formatOffset } from './format-document';

const SUGGESTED_OFFSETS_DAYS = [365, 180, 60, 14, 1, 0];

interface AddReminderDialogProps {
  selectedOffsets: readonly number[];
  onAdd: (offsetDays: number) => void;
  onClose: () => void;
}

export function AddReminderDialog({ selectedOffsets, onAdd, onClose }: AddReminderDialogProps): ReactElement {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const typedOffset = parseOffsetDays(text);
  const isInvalid = hasSubmitted && typedOffset === null;

  function addOffset(offsetDays: number): void {
    onAdd(offsetDays);
    onClose();
  }

  function submitText(): void {
    if (typedOffset === null) setHasSubmitted(true);
    else addOffset(typedOffset);
  }

  return (
    <Dialog icon="bell" title="Add a reminder" message="How long before it expires?" onClose={onClose}>
      <ChipRow>
        {SUGGESTED_OFFSETS_DAYS.filter((offsetDays) => !selectedOffsets.includes(offsetDays)).map((offsetDays) => (
          <Chip key={offsetDays} label={formatOffset(offsetDays)} onPress={() => addOffset(offsetDays)} />
        ))}
      </ChipRow>
      <TextField
        label="Days before expiry"
        inputMode="numeric"
        value={text}
        error={isInvalid ? `Enter a whole number from 0 to ${formatNumber(MAX_REMINDER_OFFSET_DAYS)}.` : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label="Add" onPress={submitText} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}
