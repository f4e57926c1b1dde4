import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { MIN_PASSPHRASE_LENGTH, type PassphraseFields, validatePassphrase } from '../../domain/backup/passphrase';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { playHaptic } from '../../shared/haptics';
import { PassphraseField } from './passphrase-field';

interface ExportPassphraseFormProps {
  fields: PassphraseFields;
  onChange: (fields: PassphraseFields) => void;
  /** Called only when `fields` are valid. */
  onSubmit: () => void;
}

export function ExportPassphraseForm({ fields, onChange, onSubmit }: ExportPassphraseFormProps): ReactElement {
  const confirmationRef = useRef<TextInput>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const [errors, setErrors] = useState<ReturnType<typeof validatePassphrase>>({});

  function handleChange(changedFields: Partial<PassphraseFields>): void {
    setErrors({});
    onChange({ ...fields, ...changedFields });
  }

  function handleSubmit(): void {
    const newErrors = validatePassphrase(fields);
    setErrors(newErrors);
    if (Object.keys(newErrors).length > 0) playHaptic('error');
    else onSubmit();
  }

  return (
    <>
      <PassphraseField
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`}
        value={fields.passphrase}
        error={errors.passphrase}
        isRevealed={isRevealed}
        returnKeyType="next"
        submitBehavior="submit"
        onToggleReveal={() => setIsRevealed(!isRevealed)}
        onChangeText={(passphrase) => handleChange({ passphrase })}
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PassphraseField
        ref={confirmationRef}
        label="Repeat passphrase"
        value={fields.confirmation}
        error={errors.confirmation}
        isRevealed={isRevealed}
        returnKeyType="done"
        onChangeText={(confirmation) => handleChange({ confirmation })}
        onSubmitEditing={handleSubmit}
      />
      <Notice
        tone="warning"
        icon="key"
        title="It can’t be recovered"
        message="Without this passphrase, nobody can open the backup. Keep it somewhere safe."
      />
      <Button label="Create backup" icon="shield" onPress={handleSubmit} />
    </>
  );
}
