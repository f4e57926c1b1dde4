import { formatList } from '../text/format-quantity';
import { isCountryCell, parseCountryCell } from './country-cell';
import { type Column, isMajority } from './describe-columns';
import { type HeaderKind, isUnrelatedHeader } from './header-cell';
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

export const HEADER_ADVICE = 'Name the columns Country, Entry and Exit in the first row.';

/** Assigns the columns by header where there is one, and by content otherwise. Throws rather than guess. */
export function chooseColumns(columns: readonly Column[]): ColumnLayout {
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

function chooseDateColumns(columns: readonly Column[]): [entry: Column, exit: Column | undefined] {
  const named = columns.filter((column) => column.hasDates || !column.isMostlyCountries);
  const returnColumns = filterByKind(named, 'return');
  const hasEntryDates = filterByKind(named, 'entry', 'from').some(({ hasDates }) => hasDates);
  const isDepartureStart = returnColumns.some(({ hasDates }) => hasDates || !hasEntryDates);
  const departureColumns = filterByKind(named, 'departure');

  const startColumns = [...filterByKind(named, 'entry', 'from'), ...(isDepartureStart ? departureColumns : [])];
  const endColumns = [...filterByKind(named, 'end', 'to'), ...(isDepartureStart ? [] : departureColumns)];
  const exit = chooseDateColumn([...endColumns, ...returnColumns], 'exit');
  const entry = chooseDateColumn(
    startColumns.length === 0 && exit ? filterByKind(named, 'date') : startColumns,
    'entry',
  );
  const unnamed = columns.filter((column) => column.isMostlyDates && column !== entry && column !== exit);
  const [first, second] = unnamed;

  if (entry && exit) return [entry, exit];
  if (!entry && !exit && first && second) {
    if (unnamed.length === 2 && !unnamed.some(({ header }) => isUnrelatedHeader(header))) return [first, second];
    throw new ImportRefusalError(`It isn’t clear whether ${listColumns(unnamed)} are travel dates. ${HEADER_ADVICE}`);
  }

  // A list of entry dates alone would make every stay run until today. One such row is the current stay.
  const onlyDateColumn = entry ?? (exit ? undefined : first);
  const isSingleEntry =
    onlyDateColumn?.cells.length === 1 && columns.filter(({ values }) => values.length).length === 2;
  if (isSingleEntry) return [onlyDateColumn, undefined];
  const missingField = onlyDateColumn ? 'exit' : 'entry';
  throw new ImportRefusalError(`There’s no column of ${missingField} dates. ${HEADER_ADVICE}`);
}

function chooseDateColumn(candidates: readonly Column[], fieldName: string): Column | undefined {
  const dateColumns = candidates.filter(({ hasDates }) => hasDates);
  const [first] = dateColumns;
  if (dateColumns.some(({ cells }) => cells.join() !== first?.cells.join())) {
    throw new ImportRefusalError(
      `${capitalize(listColumns(dateColumns))} could each be the ${fieldName} date. Keep one, and rename or remove the rest.`,
    );
  }
  return first ?? candidates[0];
}

function chooseCountryColumn(columns: readonly Column[]): Column {
  const namedColumns = [...filterByKind(columns, 'country'), ...filterByKind(columns, 'destination')];
  const arrivalColumns = filterByKind(columns, 'to', 'entry');
  const unnamedColumns = columns.filter(({ kind, header }) => kind === undefined && !isUnrelatedHeader(header));
  const candidates = (
    namedColumns.length > 0 ? [...namedColumns, ...arrivalColumns] : [...arrivalColumns, ...unnamedColumns]
  )
    .filter((column) => column.isMostlyCountries && !hasOtherCodes(column))
    .sort((first, second) => countCountries(second) - countCountries(first));

  const [namedColumn] = namedColumns;
  // A column that is headed "Country" is the country column even when its names are unreadable.
  if (namedColumn?.kind === 'country' && !candidates.some(({ kind }) => kind === 'country')) {
    if (namedColumn.values.length > 0) candidates.unshift(namedColumn);
  }
  const country = candidates[0] ?? namedColumn;
  if (!country) throw new ImportRefusalError(`There’s no column of countries. ${HEADER_ADVICE}`);
  if (hasOtherCodes(country)) {
    throw new ImportRefusalError(
      `${capitalize(listColumns([country]))} seems to hold airport or state codes. Add a Country column.`,
    );
  }
  if (candidates.some((column) => hasDifferentCountries(column, country))) {
    throw new ImportRefusalError(
      `${capitalize(listColumns(candidates))} could each be the country you stayed in. Keep one, and remove the rest.`,
    );
  }
  return country;
}

/** Airport and state codes include some country codes, such as FRA for Frankfurt and CA for California. */
function hasOtherCodes({ kind, values }: Column): boolean {
  if (kind === 'country') return false;
  const codes = [...new Set(values)].filter((cell) => /^[A-Z]{2,3}$/.test(cell));
  return codes.filter((code) => !isCountryCell(code)).length * 4 > codes.length;
}

function hasDifferentCountries(first: Column, second: Column): boolean {
  return first.cells.some((cell, rowIndex) => {
    const [firstCode] = parseCountryCell(cell).countryCodes;
    const secondCodes = parseCountryCell(second.cells[rowIndex] ?? '').countryCodes;
    return firstCode !== undefined && secondCodes.length > 0 && !secondCodes.includes(firstCode);
  });
}

function countCountries(column: Column): number {
  return column.values.filter(isCountryCell).length;
}

function isTextColumn({ kind }: Column): boolean {
  return kind === 'city' || kind === 'destination' || kind === 'type' || kind === 'notes';
}

function filterByKind(columns: readonly Column[], ...kinds: HeaderKind[]): Column[] {
  return columns.filter(({ kind }) => kind !== undefined && kinds.includes(kind));
}

function getIndexes(columns: readonly Column[]): number[] {
  return columns.map(({ index }) => index);
}

function listColumns(columns: readonly Column[]): string {
  return formatList(columns.map(({ header, index }) => (header ? quoteCell(header) : `column ${index + 1}`)));
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
