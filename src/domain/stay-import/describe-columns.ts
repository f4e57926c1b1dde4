import { formatList } from '../text/format-quantity';
import { isCountryCell } from './country-cell';
import { isOngoingCell, parseDateCell, parseSerialDateCell } from './date-cell';
import { DATE_HEADER_KINDS, type HeaderKind, parseHeaderCell } from './header-cell';
import { quoteCell } from './import-result';
import type { TableRow } from './read-table';
import type { Steps } from './steps';

export interface Column {
  index: number;
  /** Empty when the table has no header row. */
  header: string;
  kind: HeaderKind | undefined;
  /** One cell for each sampled row. */
  cells: string[];
  /** The sampled cells that are not empty, and not a word for an ongoing stay. */
  values: string[];
  hasDates: boolean;
  isMostlyDates: boolean;
  isMostlyCountries: boolean;
}

const SAMPLE_ROW_COUNT = 40;

export function isMajority(values: readonly string[], predicate: (value: string) => unknown): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

/** Describes each column from its header and from a sample that is spread over `rows`. */
export function* describeColumns(headerCells: readonly string[], rows: readonly TableRow[]): Steps<Column[]> {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sample = rows.filter((_, index) => index % stride === 0);
  const columnCount = headerCells.length || Math.max(...sample.map(({ cells }) => cells.length));
  const columns: Column[] = [];
  for (let index = 0; index < columnCount; index++) {
    const header = headerCells[index] ?? '';
    const kind = parseHeaderCell(header);
    const cells = sample.map((row) => row.cells[index] ?? '');
    // "NA" is both a word for no exit date and the code of Namibia.
    const values = cells.filter((cell) => cell !== '' && (!isOngoingCell(cell) || isCountryCell(cell)));
    const isDateHeader = kind !== undefined && DATE_HEADER_KINDS.includes(kind);
    const dateCount = values.filter(
      (cell) => parseDateCell(cell) ?? (isDateHeader && parseSerialDateCell(cell)),
    ).length;
    columns.push({
      index,
      header,
      kind,
      cells,
      values,
      hasDates: dateCount > 0,
      isMostlyDates: dateCount > 0 && dateCount * 2 >= values.length,
      isMostlyCountries: dateCount === 0 && isMajority(values, isCountryCell),
    });
    yield 0;
  }
  return columns;
}

export function filterByKind(columns: readonly Column[], ...kinds: HeaderKind[]): Column[] {
  return columns.filter(({ kind }) => kind !== undefined && kinds.includes(kind));
}

export function listColumns(columns: readonly Column[]): string {
  return formatList(columns.map(({ header, index }) => (header ? quoteCell(header) : `column ${index + 1}`)));
}
