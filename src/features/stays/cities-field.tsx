import { type ReactElement, useState } from 'react';

import { MAX_CITY_COUNT } from '../../domain/stays/stay';
import { IconButton } from '../../shared/components/button';
import { Chip, ChipRow } from '../../shared/components/chip';
import { Field } from '../../shared/components/field';
import { TextField } from '../../shared/components/text-field';
import type { StayForm } from './use-stay-form';

export function CitiesField({ form }: { form: StayForm }): ReactElement {
  const { draft, cityText, errors, updateDraft, setCityText, commitCityText } = form;
  const [isAdding, setIsAdding] = useState(false);
  const isFull = draft.cities.length >= MAX_CITY_COUNT;

  /** Invalid text stays in the input, beside its error. */
  function addCity(shouldContinue: boolean): void {
    if (errors.cities) return;
    commitCityText();
    setIsAdding(shouldContinue && cityText.trim() !== '');
  }

  return (
    <Field
      label="Cities"
      error={errors.cities}
      hint={isFull ? `A stay can have up to ${MAX_CITY_COUNT} cities.` : undefined}
    >
      <ChipRow>
        {draft.cities.map((city, index) => (
          <Chip
            key={`${index}-${city}`}
            label={city}
            accessibilityLabel={`Remove ${city}`}
            trailingIcon="close"
            onPress={() => updateDraft({ cities: draft.cities.toSpliced(index, 1) })}
          />
        ))}
        {!isAdding && !isFull && <Chip label="Add city" icon="add" onPress={() => setIsAdding(true)} />}
      </ChipRow>
      {isAdding && (
        <TextField
          label="City"
          isLabelHidden
          placeholder="City name"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={cityText}
          onChangeText={setCityText}
          onSubmitEditing={() => addCity(true)}
          trailing={
            <IconButton
              icon="check"
              label="Done adding cities"
              variant="plain"
              color="primary"
              onPress={() => addCity(false)}
            />
          }
        />
      )}
    </Field>
  );
}
