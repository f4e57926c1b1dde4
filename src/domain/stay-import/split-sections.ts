import { isCountryCell } from './country-cell';
import { parseDateCell } from './date-cell';
import { DATE_HEADER_KINDS, parseHeaderCell } from './header-cell';
import type { SourceLine } from './import-result';
import { type TableRow, isStayLike } from './read-table';
import { type Steps, forEachInSteps } from './steps';

/** The data rows under one header, including those under its repetitions. */
export interface TableSection {
  header: TableRow | undefined;
  rows: TableRow[];
}

const DATE_DIGITS_PATTERN = /\d\D+\d|\d{5}/;
const TOTAL_PATTERN = /^(grand |sub-? ?)?(totals?|totale|totaal|sum|summe|gesamt)\b/i;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const COMMENT_PATTERN = /^(# |```)/;

/** Separates the data rows from titles, headers, totals and year headings. */
export function* splitSections(
  rows: readonly TableRow[],
): Steps<{ sections: TableSection[]; ignoredLines: SourceLine[] }> {
  const headerRows = new Set<TableRow>();
  yield* forEachInSteps(rows, (row) => {
    if (isHeaderRow(row)) headerRows.add(row);
  });
  const [firstHeader = findUnknownHeader(rows)] = headerRows;
  const startLineNumber = firstHeader?.lineNumber ?? rows.find(hasStayCell)?.lineNumber ?? Infinity;

  let section: TableSection = { header: firstHeader, rows: [] };
  const sectionsByHeader = new Map([[firstHeader?.cells.join(), section]]);
  const ignoredLines: SourceLine[] = [];
  for (const row of rows) {
    if (headerRows.has(row)) {
      section = sectionsByHeader.get(row.cells.join()) ?? { header: row, rows: [] };
      sectionsByHeader.set(row.cells.join(), section);
    }
    // Sorting a sheet together with its header leaves stays above the header.
    const isTitle = row.lineNumber < startLineNumber && !isStayLike(row.cells) && !hasUnreadDates(row);
    if (isTitle || row === firstHeader || headerRows.has(row) || isSummaryRow(row)) ignoredLines.push(row);
    else section.rows.push(row);
  }
  return { sections: [...sectionsByHeader.values()].filter(({ rows }) => rows.length > 0), ignoredLines };
}

function isHeaderRow({ cells }: TableRow): boolean {
  if (cells.some((cell) => DATE_DIGITS_PATTERN.test(cell) && !/iso|alpha/i.test(cell))) return false;
  const kinds = new Set(cells.map(parseHeaderCell).filter((kind) => kind !== undefined));
  const dateKindCount = DATE_HEADER_KINDS.filter((kind) => kinds.has(kind)).length;
  return dateKindCount >= 2 || (dateKindCount === 1 && (kinds.has('country') || kinds.has('destination')));
}

/** Returns the row above the first stay when it has several cells, whatever they say. */
function findUnknownHeader(rows: readonly TableRow[]): TableRow | undefined {
  const row = rows[rows.findIndex(hasStayCell) - 1];
  return row && row.cells.filter(Boolean).length > 1 ? row : undefined;
}

function hasStayCell({ cells }: TableRow): boolean {
  const dateCount = cells.filter(parseDateCell).length;
  // Short headers such as "ID" and "No" are also country codes.
  return dateCount > 1 || cells.some((cell) => (dateCount > 0 || cell.length > 2) && isCountryCell(cell));
}

function hasUnreadDates({ hasUnclosedQuote, text }: TableRow): boolean {
  return hasUnclosedQuote && DATE_DIGITS_PATTERN.test(text);
}

function isSummaryRow({ cells }: TableRow): boolean {
  const firstValue = cells.find(Boolean) ?? '';
  if (YEAR_PATTERN.test(firstValue) && cells.filter(Boolean).length === 1) return true;
  if (COMMENT_PATTERN.test(firstValue)) return !isStayLike(cells);
  return cells.some((cell) => TOTAL_PATTERN.test(cell)) && !cells.some(parseDateCell) && !cells.some(isCountryCell);
}
