import { type ReactElement, useState } from 'react';

import { useApplication } from '../../application/application';
import { eraseAllData } from '../../application/erase/erase-all-data';
import { Button } from '../../shared/components/button';
import { TextField } from '../../shared/components/text-field';
import { Dialog } from '../../shared/overlays/dialog';

const CONFIRMATION_PHRASE = 'DELETE';

interface EraseDialogProps {
  title: string;
  confirmLabel: string;
  onClose: () => void;
}

export function EraseDialog({ title, confirmLabel, onClose }: EraseDialogProps): ReactElement {
  return (
    <Dialog
      icon="trash"
      tone="danger"
      title={title}
      message="Every stay, document, attachment, rule and reminder in Daymark goes for good, along with your PIN. Backups you saved elsewhere stay."
      onClose={onClose}
    >
      <EraseForm confirmLabel={confirmLabel} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

function EraseForm({ confirmLabel }: Pick<EraseDialogProps, 'confirmLabel'>): ReactElement {
  const application = useApplication();
  const [phrase, setPhrase] = useState('');
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_PHRASE} to confirm`}
        value={phrase}
        onChangeText={setPhrase}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={confirmLabel}
        variant="danger"
        isDisabled={phrase.trim() !== CONFIRMATION_PHRASE}
        onPress={() => eraseAllData(application)}
      />
    </>
  );
}
