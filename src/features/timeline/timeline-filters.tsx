import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import { Button } from '../../shared/components/button';
import { Chip, ChipRow } from '../../shared/components/chip';
import { CountryPickerSheet } from '../../shared/components/country-picker-sheet';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';

export interface TimelineFilter {
  countryCode: CountryCode | null;
  year: number | null;
}

export const NO_FILTER: TimelineFilter = { countryCode: null, year: null };

interface TimelineFiltersProps {
  filter: TimelineFilter;
  countryCodes: readonly CountryCode[];
  years: readonly number[];
  onChange: (filter: TimelineFilter) => void;
}

export function TimelineFilters({ filter, countryCodes, years, onChange }: TimelineFiltersProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'country' | 'year' | null>(null);
  const countryLabel = filter.countryCode ? getCountryName(filter.countryCode) : 'All countries';
  const yearLabel = String(filter.year ?? 'All years');

  function selectCountry(countryCode: CountryCode | null): void {
    onChange({ ...filter, countryCode });
    setOpenSheet(null);
  }

  return (
    <View style={styles.filters}>
      <ChipRow>
        <Chip
          label={countryLabel}
          accessibilityLabel={`Country filter, ${countryLabel}`}
          isSelected={filter.countryCode !== null}
          trailingIcon="chevronDown"
          onPress={() => setOpenSheet('country')}
        />
        <Chip
          label={yearLabel}
          accessibilityLabel={`Year filter, ${yearLabel}`}
          isSelected={filter.year !== null}
          trailingIcon="chevronDown"
          onPress={() => setOpenSheet('year')}
        />
      </ChipRow>
      {openSheet === 'country' && (
        <CountryPickerSheet
          selectedCodes={filter.countryCode ? [filter.countryCode] : []}
          availableCodes={countryCodes}
          footer={
            filter.countryCode && (
              <Button label="Show all countries" variant="secondary" onPress={() => selectCountry(null)} />
            )
          }
          onSelect={selectCountry}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'year' && (
        <OptionSheet
          title="Year"
          options={[
            { value: null, label: 'All years' },
            ...years.map((year) => ({ value: year, label: String(year) })),
          ]}
          value={filter.year}
          onChange={(year) => onChange({ ...filter, year })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
