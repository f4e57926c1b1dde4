import { type ComponentRef, type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJournal } from '../../application/journal-store';
import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import { getRecentCountryCodes } from '../../domain/stays/stay';
import { CountryPickerSheet } from '../../shared/components/country-picker-sheet';
import { Field, useFieldBoxStyles } from '../../shared/components/field';
import { Flag } from '../../shared/components/flag';
import { Icon } from '../../shared/components/icon';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { spacing } from '../../shared/theme/metrics';
import { CurrentLocationButton, LOCATION_FAILURE_MESSAGE } from '../location/current-location-button';

interface CountryFieldProps {
  /** Empty until a country is chosen. */
  value: CountryCode;
  error?: string;
  onChange: (countryCode: CountryCode) => void;
}

export function CountryField({ value, error, onChange }: CountryFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const stays = useJournal((journal) => journal.stays);
  const locationButtonRef = useRef<ComponentRef<typeof CurrentLocationButton>>(null);
  const [pickerState, setPickerState] = useState<'closed' | 'open' | 'location-failed'>('closed');
  const isPickerOpen = pickerState !== 'closed';
  const recentCodes = useMemo(() => (isPickerOpen ? getRecentCountryCodes(stays) : []), [isPickerOpen, stays]);
  const name = value ? getCountryName(value) : 'Choose a country';

  function openPicker(): void {
    locationButtonRef.current?.cancel();
    setPickerState('open');
  }

  return (
    <View style={styles.container}>
      <Field error={error}>
        <Touchable
          aria-label={`Country, ${name}`}
          onPress={openPicker}
          style={[boxStyles.box, styles.box, error ? boxStyles.invalid : null]}
        >
          <Flag countryCode={value} />
          <Text variant="itemTitle" color={value ? 'text' : 'textTertiary'} style={styles.name}>
            {name}
          </Text>
          <Icon name="chevronDown" color="textTertiary" />
        </Touchable>
      </Field>
      <CurrentLocationButton
        ref={locationButtonRef}
        onFound={onChange}
        onFailure={() => setPickerState('location-failed')}
      />
      {isPickerOpen && (
        <CountryPickerSheet
          selectedCodes={[value]}
          recentCodes={recentCodes}
          header={
            pickerState === 'location-failed' && (
              <Notice tone="warning" icon="location" message={LOCATION_FAILURE_MESSAGE} />
            )
          }
          onSelect={(countryCode) => {
            onChange(countryCode);
            setPickerState('closed');
          }}
          onClose={() => setPickerState('closed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: -10 },
  box: { minHeight: 60, paddingVertical: spacing.sm, gap: spacing.md },
  name: { flex: 1 },
});
