import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import {
  DOCUMENT_KINDS,
  DOCUMENT_KIND_LABELS,
  type DocumentFields,
  suggestTitle,
} from '../../domain/documents/document';
import type { FieldErrors } from '../../domain/validation/field-schemas';
import { Button } from '../../shared/components/button';
import { ChoiceChips } from '../../shared/components/chip';
import { CountryPickerSheet } from '../../shared/components/country-picker-sheet';
import { DateField } from '../../shared/components/date-field';
import { FieldRow, PickerField } from '../../shared/components/field';
import { Flag } from '../../shared/components/flag';
import { Icon } from '../../shared/components/icon';
import { TextField } from '../../shared/components/text-field';
import { DocumentNumberField } from './document-number-field';

const KIND_OPTIONS = DOCUMENT_KINDS.map((kind) => ({ value: kind, label: DOCUMENT_KIND_LABELS[kind] }));

interface DocumentDetailsFieldsProps {
  fields: DocumentFields;
  errors: FieldErrors<DocumentFields>;
  today: CalendarDate;
  onChange: (changes: Partial<DocumentFields>) => void;
  /** Receives the vertical position of the date fields within the parent. */
  onDatesLayout: (y: number) => void;
}

export function DocumentDetailsFields({
  fields,
  errors,
  today,
  onChange,
  onDatesLayout,
}: DocumentDetailsFieldsProps): ReactElement {
  return (
    <>
      <ChoiceChips label="Type" options={KIND_OPTIONS} value={fields.kind} onChange={(kind) => onChange({ kind })} />
      <IssuingCountryField value={fields.issuingCountry} onChange={(issuingCountry) => onChange({ issuingCountry })} />
      <TextField
        label="Title"
        placeholder={suggestTitle(fields)}
        returnKeyType="done"
        value={fields.title}
        error={errors.title}
        onChangeText={(title) => onChange({ title })}
      />
      <DocumentNumberField value={fields.number} error={errors.number} onChange={(number) => onChange({ number })} />
      <View onLayout={({ nativeEvent }) => onDatesLayout(nativeEvent.layout.y)}>
        <FieldRow>
          <DateField
            label="Issued"
            today={today}
            value={fields.issueDate}
            error={errors.issueDate}
            onChange={(issueDate) => onChange({ issueDate })}
            onClear={() => onChange({ issueDate: null })}
          />
          <DateField
            label="Expires"
            today={today}
            value={fields.expiryDate}
            error={errors.expiryDate}
            onChange={(expiryDate) => onChange({ expiryDate })}
            onClear={() => onChange({ expiryDate: null })}
          />
        </FieldRow>
      </View>
    </>
  );
}

interface IssuingCountryFieldProps {
  value: CountryCode;
  onChange: (countryCode: CountryCode) => void;
}

function IssuingCountryField({ value, onChange }: IssuingCountryFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const documents = useJournal((journal) => journal.documents);
  const recentCodes = useMemo(
    () => [...new Set(documents.map(({ issuingCountry }) => issuingCountry).reverse())].filter(Boolean),
    [documents],
  );

  function selectCountry(countryCode: CountryCode): void {
    onChange(countryCode);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Issued by"
        value={value ? getCountryName(value) : null}
        placeholder="Choose a country"
        trailing={value ? <Flag countryCode={value} /> : <Icon name="chevronDown" color="primary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountryPickerSheet
          title="Issued by"
          selectedCodes={[value]}
          recentCodes={recentCodes}
          footer={value ? <Button label="No country" variant="neutral" onPress={() => selectCountry('')} /> : null}
          onSelect={selectCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
