import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PAGE_GUTTER, radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Divider } from './card';

/** One card of rows. */
export interface CardListSection {
  key: string;
  rowCount: number;
  renderRow: (rowIndex: number) => ReactElement;
  /** Shown above the card, also when it has no rows. */
  header?: ReactElement;
}

/** Builds a section with one row for each of `rows`. */
export function buildCardListSection<Row>(
  key: string,
  rows: readonly Row[],
  renderRow: (row: Row) => ReactElement,
  header?: ReactElement,
): CardListSection {
  return { key, header, rowCount: rows.length, renderRow: (rowIndex) => renderRow(rows[rowIndex] as Row) };
}

interface Item {
  section: CardListSection;
  /** Null for the section's header. */
  rowIndex: number | null;
}

interface CardListProps {
  sections: readonly CardListSection[];
  /** The safe area inset below the list, when no tab bar or footer covers it. */
  bottomInset?: number;
}

/** A virtualised `ListCard` for each section. It scrolls and applies the page gutter. */
export function CardList({ sections, bottomInset = 0 }: CardListProps): ReactElement {
  const styles = useStyles();
  const items: Item[] = [];
  for (const section of sections) {
    if (section.header) items.push({ section, rowIndex: null });
    for (let rowIndex = 0; rowIndex < section.rowCount; rowIndex++) items.push({ section, rowIndex });
  }

  function renderItem({ item: { section, rowIndex } }: { item: Item }): ReactElement {
    if (rowIndex === null) return <View style={styles.header}>{section.header}</View>;
    return (
      <View
        style={[styles.row, rowIndex === 0 && styles.firstRow, rowIndex === section.rowCount - 1 && styles.lastRow]}
      >
        {rowIndex > 0 && <Divider />}
        {section.renderRow(rowIndex)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ section, rowIndex }) => `${section.key}-${rowIndex ?? 'header'}`}
      getItemType={({ section, rowIndex }) => (rowIndex === null ? `${section.key}-header` : section.key)}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER, paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingBottom: spacing.md, gap: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
