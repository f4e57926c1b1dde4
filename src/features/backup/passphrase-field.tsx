import type { ReactElement } from 'react';

import { IconButton } from '../../shared/components/button';
import { TextField, type TextFieldProps } from '../../shared/components/text-field';

interface PassphraseFieldProps extends TextFieldProps {
  isRevealed: boolean;
  /** Adds the button that shows and hides the text. */
  onToggleReveal?: () => void;
}

export function PassphraseField({ isRevealed, onToggleReveal, ...fieldProps }: PassphraseFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      // The keyboard must not alter revealed text, because the key is derived from the exact characters.
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      autoComplete="current-password"
      trailing={
        onToggleReveal && (
          <IconButton
            icon={isRevealed ? 'eyeOff' : 'eye'}
            label={isRevealed ? 'Hide passphrase' : 'Show passphrase'}
            variant="plain"
            color="primary"
            onPress={onToggleReveal}
          />
        )
      }
    />
  );
}
