import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../application/application';
import { copyDocumentNumber } from '../../application/documents/editor-actions';
import { maskDocumentNumber } from '../../domain/documents/document';
import { IconButton } from '../../shared/components/button';
import { Field, useFieldBoxStyles } from '../../shared/components/field';
import { Text } from '../../shared/components/text';
import { TextField } from '../../shared/components/text-field';
import { Touchable } from '../../shared/components/touchable';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useFeedback } from '../../shared/overlays/feedback';

const COPY_ERROR = { title: 'Couldn’t copy', message: 'Show the number to read it, or try again.' };

interface DocumentNumberFieldProps {
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** A masked number is text, not a `secureTextEntry` input, which a password manager would offer to store. */
export function DocumentNumberField({ value, error, onChange }: DocumentNumberFieldProps): ReactElement {
  const application = useApplication();
  const { showToast } = useFeedback();
  const boxStyles = useFieldBoxStyles();
  const [mode, setMode] = useState<'masked' | 'revealed' | 'focused'>(value === '' ? 'revealed' : 'masked');
  const isMasked = mode === 'masked';

  const copyAction = useAsyncAction(async () => {
    await copyDocumentNumber(application, value);
    showToast('Number copied');
  }, COPY_ERROR);

  const buttons = (
    <>
      <IconButton
        icon={isMasked ? 'eye' : 'eyeOff'}
        label={isMasked ? 'Show number' : 'Hide number'}
        variant="plain"
        color="primary"
        onPress={() => setMode(isMasked ? 'revealed' : 'masked')}
      />
      <IconButton icon="copy" label="Copy number" variant="plain" color="primary" onPress={copyAction.run} />
    </>
  );

  if (isMasked) {
    return (
      <Field label="Number" error={error}>
        <View style={[boxStyles.box, error ? boxStyles.invalid : null]}>
          <Touchable
            aria-label={`Edit number, ${maskDocumentNumber(value)}`}
            onPress={() => setMode('focused')}
            style={styles.maskedValue}
          >
            <Text>{maskDocumentNumber(value)}</Text>
          </Touchable>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </Field>
    );
  }
  return (
    <TextField
      label="Number"
      autoFocus={mode === 'focused'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      textContentType="none"
      // Android keyboards learn from a plain text input even with suggestions off, but not from this input type.
      keyboardType="visible-password"
      returnKeyType="done"
      value={value}
      error={error}
      trailing={value === '' ? null : buttons}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  maskedValue: { flex: 1, minHeight: 50, justifyContent: 'center' },
  buttons: { flexDirection: 'row', marginRight: -10 },
});
