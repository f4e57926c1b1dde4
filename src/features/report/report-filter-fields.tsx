import { type ReactElement, useMemo, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import type { CountryCode } from '../../domain/countries/countries';
import {
  type ReportFilter,
  formatCountryFilter,
  formatReportRange,
  isRangeReversed,
  listReportRanges,
} from '../../domain/report/report-filter';
import { getRecentCountryCodes } from '../../domain/stays/stay';
import { Button } from '../../shared/components/button';
import { CountryPickerSheet } from '../../shared/components/country-picker-sheet';
import { DateField } from '../../shared/components/date-field';
import { FieldRow, PickerField } from '../../shared/components/field';
import { Icon } from '../../shared/components/icon';
import { OptionSheet } from '../../shared/overlays/option-sheet';
import { ButtonPair } from './button-pair';

interface ReportFilterFieldsProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

export function ReportFilterFields({ filter, onChange }: ReportFilterFieldsProps): ReactElement {
  const { range, countryCodes } = filter;
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'range' | 'countries' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chevron = <Icon name="chevronDown" color="textSecondary" />;
  return (
    <>
      <FieldRow>
        <PickerField
          label="Dates"
          value={formatReportRange(range)}
          placeholder=""
          trailing={chevron}
          onPress={() => setOpenSheet('range')}
        />
        <PickerField
          label="Countries"
          value={formatCountryFilter(countryCodes)}
          placeholder=""
          trailing={chevron}
          onPress={() => setOpenSheet('countries')}
        />
      </FieldRow>
      {range.kind === 'custom' && (
        <FieldRow>
          <DateField
            label="From"
            value={range.startDate}
            today={today}
            onChange={(startDate) => onChange({ ...filter, range: { ...range, startDate } })}
          />
          <DateField
            label="To"
            value={range.endDate}
            today={today}
            error={isRangeReversed(range) ? 'The end date is before the start date.' : undefined}
            onChange={(endDate) => onChange({ ...filter, range: { ...range, endDate } })}
          />
        </FieldRow>
      )}
      {openSheet === 'range' && <RangeSheet filter={filter} onChange={onChange} onClose={closeSheet} />}
      {openSheet === 'countries' && <CountriesSheet filter={filter} onChange={onChange} onClose={closeSheet} />}
    </>
  );
}

interface FilterSheetProps extends ReportFilterFieldsProps {
  onClose: () => void;
}

function RangeSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const stays = useJournal((journal) => journal.stays);
  const today = useToday();
  const options = listReportRanges(stays, filter.range, today).map((range) => ({
    value: range,
    label: formatReportRange(range),
  }));
  const selectedLabel = formatReportRange(filter.range);
  return (
    <OptionSheet
      title="Dates"
      options={options}
      value={options.find(({ label }) => label === selectedLabel)?.value ?? filter.range}
      onChange={(range) => onChange({ ...filter, range })}
      onClose={onClose}
    />
  );
}

function CountriesSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { countryCodes } = filter;
  const stays = useJournal((journal) => journal.stays);
  const availableCodes = useMemo(() => getRecentCountryCodes(stays), [stays]);
  const setCountries = (codes: readonly CountryCode[]): void => onChange({ ...filter, countryCodes: codes });

  function toggleCountry(countryCode: CountryCode): void {
    if (countryCodes.includes(countryCode)) setCountries(countryCodes.filter((code) => code !== countryCode));
    else setCountries([...countryCodes, countryCode]);
  }

  return (
    <CountryPickerSheet
      title="Countries"
      allowsMultiple
      selectedCodes={countryCodes}
      availableCodes={availableCodes}
      onSelect={toggleCountry}
      onClose={onClose}
      footer={
        <ButtonPair>
          {countryCodes.length === 0 ? (
            <Button label="Select all" variant="neutral" onPress={() => setCountries(availableCodes)} />
          ) : (
            <Button label="Clear" variant="neutral" onPress={() => setCountries([])} />
          )}
          <Button label="Done" onPress={onClose} />
        </ButtonPair>
      }
    />
  );
}
