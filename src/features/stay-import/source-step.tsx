import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { TextField } from '../../shared/components/text-field';
import { radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { PASTED_SOURCE_NAME, type Refusal } from './use-stay-import';

const EXAMPLE_COLUMNS = [
  ['Country', 'Italy', 'Japan'],
  ['Entry', '3 Apr 25', '1 Aug 25'],
  ['Exit', '9 Apr 25', '8 Sep 25'],
];

interface SourceStepProps {
  refusal: Refusal | undefined;
  pastedText: string;
  isPicking: boolean;
  onChangeText: (text: string) => void;
  onChooseFile: () => void;
  onPreview: () => void;
}

export function SourceStep({
  refusal,
  pastedText,
  isPicking,
  onChangeText,
  onChooseFile,
  onPreview,
}: SourceStepProps): ReactElement {
  const styles = useStyles();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = pastedText.trim() === '';
  const isPasteRefused = refusal?.sourceName === PASTED_SOURCE_NAME;

  function submitText(): void {
    setHasSubmitted(true);
    if (!isEmpty) onPreview();
  }

  return (
    <>
      {refusal && (
        <Notice
          tone="danger"
          title={`Couldn’t import ${isPasteRefused ? 'the pasted text' : refusal.sourceName}`}
          message={refusal.message}
        />
      )}
      <Card isFeatured style={styles.card}>
        <Text role="heading" variant="headline">
          Bring your history in
        </Text>
        <Text color="textSecondary">
          One row per stay, with its country and dates. You’ll see a preview before anything is added.
        </Text>
        <View aria-hidden style={styles.example}>
          {EXAMPLE_COLUMNS.map((cells) => (
            <View key={cells[0]} style={styles.exampleColumn}>
              {cells.map((cell, rowIndex) => (
                <Text
                  key={cell}
                  variant="numeric"
                  color={rowIndex === 0 ? 'primary' : 'textSecondary'}
                  maxFontScale={1}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Button label="Choose a CSV file" icon="folder" isBusy={isPicking} onPress={onChooseFile} />
      </Card>
      <TextField
        label="Or paste your stays"
        placeholder="Spreadsheet cells, or a U.S. I-94 travel history"
        error={hasSubmitted && isEmpty ? 'Paste your stays here first.' : undefined}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={pastedText}
        onChangeText={onChangeText}
      />
      <Button label="Preview pasted stays" icon="clipboard" variant="secondary" onPress={submitText} />
      <Text variant="caption" color="textTertiary" align="center">
        Read on this phone. Nothing is uploaded.
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.md },
  example: {
    padding: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceMuted,
  },
  exampleColumn: { paddingVertical: spacing.xs, gap: spacing.xs },
}));
