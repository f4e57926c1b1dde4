import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CountryCode, getCountryName } from '../../domain/countries/countries';
import { searchCountries } from '../../domain/countries/search-countries';
import { OptionRow } from '../overlays/option-sheet';
import { Sheet } from '../overlays/sheet';
import { spacing } from '../theme/metrics';
import { Flag } from './flag';
import { Icon } from './icon';
import { Text } from './text';
import { TextField } from './text-field';

const MAX_RECENT_COUNTRY_COUNT = 5;

type Item = { type: 'heading'; key: string } | { type: 'country'; key: string; countryCode: CountryCode };

interface CountryPickerSheetProps {
  title?: string;
  selectedCodes: readonly CountryCode[];
  /** Most recent first. */
  recentCodes?: readonly CountryCode[];
  /** Restricts the list to these countries. */
  availableCodes?: readonly CountryCode[];
  allowsMultiple?: boolean;
  /** Shown above the search field. */
  header?: ReactNode;
  /** Shown below the list. */
  footer?: ReactNode;
  /** The sheet stays open; the caller closes it after a single choice. */
  onSelect: (countryCode: CountryCode) => void;
  onClose: () => void;
}

export function CountryPickerSheet({
  title = 'Country',
  selectedCodes,
  recentCodes,
  availableCodes,
  allowsMultiple,
  header,
  footer,
  onSelect,
  onClose,
}: CountryPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => buildItems(query, recentCodes ?? [], availableCodes),
    [query, recentCodes, availableCodes],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text role="heading" variant="label" color="primary" style={styles.heading}>
          {item.key}
        </Text>
      );
    }
    return (
      <OptionRow
        role={allowsMultiple ? 'checkbox' : 'radio'}
        label={getCountryName(item.countryCode)}
        leading={<Flag countryCode={item.countryCode} />}
        isSelected={selectedCodes.includes(item.countryCode)}
        onPress={() => onSelect(item.countryCode)}
      />
    );
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {header}
      <TextField
        label="Search countries"
        isLabelHidden
        placeholder="Search"
        autoCorrect={false}
        returnKeyType="search"
        leading={<Icon name="search" color="textTertiary" />}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        <FlashList
          // A new query starts at the top of its results.
          key={query}
          data={items}
          extraData={selectedCodes}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.heading}>
              No country matches “{query.trim()}”. Try its English name.
            </Text>
          }
        />
      </View>
      {footer}
    </Sheet>
  );
}

function buildItems(
  query: string,
  recentCodes: readonly CountryCode[],
  availableCodes?: readonly CountryCode[],
): Item[] {
  const matches = searchCountries(query)
    .filter(({ code }) => availableCodes?.includes(code) ?? true)
    .map<Item>(({ code }) => ({ type: 'country', key: code, countryCode: code }));
  if (query.trim() !== '' || recentCodes.length === 0) return matches;
  const recentItems = recentCodes
    .slice(0, MAX_RECENT_COUNTRY_COUNT)
    .map<Item>((countryCode) => ({ type: 'country', key: `recent-${countryCode}`, countryCode }));
  return [{ type: 'heading', key: 'Recent' }, ...recentItems, { type: 'heading', key: 'All countries' }, ...matches];
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
