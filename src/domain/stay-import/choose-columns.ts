import { chooseCountryColumn } from './choose-country-column';
import { chooseDateColumns } from './choose-date-columns';
import { type Column, filterByKind, isMajority } from './describe-columns';
import { ImportRefusalError, quoteCell } from './import-result';
import { parseStayTypeCell } from './stay-type-cell';

/** The zero-based indexes of the columns that hold each field. */
export interface ColumnLayout {
  countryIndex: number;
  entryIndex: number;
  exitIndex: number | undefined;
  stayTypeIndex: number | undefined;
  cityIndexes: number[];
  notesIndexes: number[];
  /** Columns with dates that are not part of the stay, such as a booking date. */
  otherDateIndexes: number[];
  columnCount: number;
}

/** Assigns the columns by header where there is one, and by content otherwise. Throws rather than guess. */
export function chooseColumns(columns: readonly Column[]): ColumnLayout {
  assertOneTraveller(columns);
  const [entry, exit] = chooseDateColumns(columns);
  const nonDateColumns = columns.filter((column) => column !== entry && column !== exit);
  const country = chooseCountryColumn(nonDateColumns);
  const otherColumns = nonDateColumns.filter((column) => column !== country);

  const hasHeader = columns.some(({ kind }) => kind !== undefined);
  const typeColumns = hasHeader ? filterByKind(otherColumns, 'type') : [];
  const stayType =
    (hasHeader ? typeColumns : otherColumns).find(({ values }) => isMajority(values, parseStayTypeCell)) ??
    typeColumns[0];
  const cityColumns = filterByKind(otherColumns, 'city');
  const placeColumns = filterByKind(otherColumns, 'destination').filter((column) => !column.isMostlyCountries);
  // Without a header a city cannot be told from a remark, so all other text is kept as notes.
  const notesColumns = hasHeader
    ? filterByKind(otherColumns, 'notes', 'type')
    : otherColumns.filter((column) => !column.isMostlyCountries && !isMajority(column.values, (cell) => Number(cell)));

  return {
    countryIndex: country.index,
    entryIndex: entry.index,
    exitIndex: exit?.index,
    stayTypeIndex: stayType?.index,
    cityIndexes: getIndexes(cityColumns.length > 0 ? cityColumns : placeColumns),
    notesIndexes: getIndexes(notesColumns.filter((column) => column !== stayType)),
    otherDateIndexes: getIndexes(otherColumns.filter((column) => column.isMostlyDates && !isTextColumn(column))),
    columnCount: columns.length,
  };
}

function assertOneTraveller(columns: readonly Column[]): void {
  const column = filterByKind(columns, 'traveller').find(({ values }) => new Set(values).size > 1);
  if (column) {
    throw new ImportRefusalError(
      `${quoteCell(column.header)} names several people. Keep only your own rows, and remove that column.`,
    );
  }
}

function isTextColumn({ kind }: Column): boolean {
  return kind === 'city' || kind === 'destination' || kind === 'type' || kind === 'notes';
}

function getIndexes(columns: readonly Column[]): number[] {
  return columns.map(({ index }) => index);
}
