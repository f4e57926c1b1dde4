import { type ReactElement, useMemo, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import { getRecentCountryCodes } from '../../domain/stays/stay';
import { Button } from '../../shared/components/button';
import { Chip, ChipRow } from '../../shared/components/chip';
import { CountryPickerSheet } from '../../shared/components/country-picker-sheet';
import { Field } from '../../shared/components/field';

interface CountriesFieldProps {
  countryCodes: CountryCode[];
  error?: string;
  onChange: (countryCodes: CountryCode[]) => void;
}

export function CountriesField({ countryCodes, error, onChange }: CountriesFieldProps): ReactElement {
  const stays = useJournal((journal) => journal.stays);
  const recentCodes = useMemo(() => getRecentCountryCodes(stays), [stays]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleCountry(countryCode: CountryCode): void {
    const isSelected = countryCodes.includes(countryCode);
    onChange(isSelected ? countryCodes.filter((code) => code !== countryCode) : [...countryCodes, countryCode]);
  }

  return (
    <Field label="Countries" hint={countryCodes.length > 1 ? 'They share one count.' : undefined} error={error}>
      <ChipRow>
        {countryCodes.map((countryCode) => (
          <Chip
            key={countryCode}
            label={getCountryName(countryCode)}
            accessibilityLabel={`Remove ${getCountryName(countryCode)}`}
            trailingIcon="close"
            onPress={() => toggleCountry(countryCode)}
          />
        ))}
        <Chip label="Add country" icon="add" onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      {isPickerOpen && (
        <CountryPickerSheet
          title="Countries"
          allowsMultiple
          selectedCodes={countryCodes}
          recentCodes={recentCodes}
          footer={
            <Button
              label={countryCodes.length > 0 ? `Done · ${countryCodes.length} chosen` : 'Done'}
              onPress={() => setIsPickerOpen(false)}
            />
          }
          onSelect={toggleCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
