import { COUNTRIES } from '../countries/countries';
import type { StayFields } from '../stays/stay';
import type { DatedRow } from './choose-date-order';
import { type ColumnLayout, chooseColumns } from './choose-columns';
import { describeCountryProblem, parseCountryCell } from './country-cell';
import { type DateCell, isOngoingCell, parseDateCell, parseSerialDateCell } from './date-cell';
import { describeColumns } from './describe-columns';
import { HEADER_ADVICE } from './header-cell';
import { MAX_IMPORT_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './import-limits';
import { type ImportError, ImportRefusalError, type SourceLine, createImportError, quoteCell } from './import-result';
import type { TableRow } from './read-table';
import { splitSections } from './split-sections';
import { parseStayTypeCell } from './stay-type-cell';
import { type Steps, forEachInSteps, scaleSteps } from './steps';

/** A stay whose dates await the date order of the file. */
export interface StayRow extends DatedRow {
  fields: Pick<StayFields, 'countryCode' | 'cities' | 'stayType' | 'notes'>;
}

interface StayRows {
  stayRows: StayRow[];
  errors: ImportError[];
  ignoredLines: SourceLine[];
}

/** The app's own travel history report, whose country names are exact and whose city names can hold commas. */
const REPORT_HEADERS = ['country', 'cities', 'entry', 'exit', 'days', 'purpose'];
const CODES_BY_REPORT_NAME = new Map(COUNTRIES.map(({ name, code }) => [name, code]));

const CANCELLED_PATTERN = /^(cancell?ed|storniert|annulé|cancelado|annullato)$/i;

export function* readStayRows(rows: readonly TableRow[]): Steps<StayRows> {
  const { sections, ignoredLines } = yield* scaleSteps(splitSections(rows), 0, 0.2);
  const rowCount = rows.length - ignoredLines.length;
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new ImportRefusalError(TOO_MANY_ROWS_MESSAGE);
  if (rowCount === 0) {
    throw new ImportRefusalError(
      `No stays were found. Each row needs a country and its dates, separated by commas, semicolons or tabs. ${HEADER_ADVICE}`,
    );
  }

  const stayRows: StayRow[] = [];
  const errors: ImportError[] = [];
  const getFraction = (readRowCount: number): number => 0.2 + (0.8 * readRowCount) / rowCount;
  for (const { header, rows: sectionRows } of sections) {
    const readRowCount = stayRows.length + errors.length;
    const startFraction = getFraction(readRowCount);
    const layout = chooseColumns(
      yield* scaleSteps(describeColumns(header?.cells ?? [], sectionRows), startFraction, startFraction),
    );
    const isReport = REPORT_HEADERS.every((name) => header?.cells.some((cell) => cell.toLowerCase() === name));
    const steps = forEachInSteps(sectionRows, (row) => {
      const stayRow = readStayRow(row, layout, isReport);
      if (typeof stayRow === 'string') errors.push(createImportError(row, stayRow));
      else stayRows.push(stayRow);
    });
    yield* scaleSteps(steps, startFraction, getFraction(readRowCount + sectionRows.length));
  }
  return { stayRows, errors, ignoredLines };
}

/** Returns the row, or the reason why it cannot be read. */
function readStayRow(row: TableRow, layout: ColumnLayout, isReport: boolean): StayRow | string {
  if (row.hasUnclosedQuote) return 'A quotation mark opens a cell, but none closes it at the end of the cell.';
  if (row.cells.some((cell) => CANCELLED_PATTERN.test(cell))) return 'This trip is marked as cancelled.';
  const getCell = (index: number | undefined): string => (index === undefined ? '' : (row.cells[index] ?? ''));

  const countryText = getCell(layout.countryIndex);
  const { countryCodes, cities } = parseCountryCell(countryText);
  const countryCode =
    countryCodes.length === 1 ? countryCodes[0] : isReport ? CODES_BY_REPORT_NAME.get(countryText) : undefined;
  if (countryCode === undefined) return describeCountryProblem(countryText, countryCodes);

  const entryText = getCell(layout.entryIndex);
  const exitText = getCell(layout.exitIndex);
  const entry = parseDateColumnCell(entryText);
  const exit = parseDateColumnCell(exitText);
  if (!entry) return entryText === '' ? 'The entry date is missing.' : describeDateProblem(entryText, 'entry');
  if (!exit && !isOngoingCell(exitText)) return describeDateProblem(exitText, 'exit');
  if (hasShiftedDate(row, layout, exit !== null)) return 'A date is in the wrong column. A cell is missing or extra.';

  const cityTexts = layout.cityIndexes.map(getCell);
  const noteTexts = layout.notesIndexes.map(getCell);
  // Cells past the last column come from unquoted delimiters in it, or from a column without a header.
  const overflowText = row.cells.slice(layout.columnCount).filter(Boolean).join(', ');
  const lastTexts = layout.cityIndexes.includes(layout.columnCount - 1) ? cityTexts : noteTexts;
  if (overflowText !== '') lastTexts.push([lastTexts.pop(), overflowText].filter(Boolean).join(', '));

  const typeText = getCell(layout.stayTypeIndex);
  const stayType = typeText === '' ? 'tourism' : parseStayTypeCell(typeText);
  if (stayType === null) noteTexts.unshift(typeText);

  const fields = {
    countryCode,
    cities: [...cities, ...cityTexts.flatMap((text) => splitCities(text, isReport))],
    stayType: stayType ?? 'other',
    notes: noteTexts.filter(Boolean).join('\n'),
  };
  return { lineNumber: row.lineNumber, text: row.text, entry, exit, fields };
}

function parseDateColumnCell(text: string): DateCell | null {
  return parseDateCell(text) ?? parseSerialDateCell(text);
}

function describeDateProblem(text: string, fieldName: string): string {
  return `The ${fieldName} date ${quoteCell(text)} can’t be read. Give one day, month and year, as in 14 Mar 2026.`;
}

/** A missing or extra cell moves the exit date into the entry column, or out of the exit column. */
function hasShiftedDate({ cells }: TableRow, layout: ColumnLayout, hasExit: boolean): boolean {
  const isRagged = cells.length !== layout.columnCount;
  if (hasExit && !isRagged) return false;
  const isExitCellMissing = layout.exitIndex !== undefined && layout.exitIndex >= cells.length;
  return cells.some((cell, index) => {
    if (index === layout.entryIndex || index === layout.exitIndex) return false;
    return (isExitCellMissing || !layout.otherDateIndexes.includes(index)) && parseDateCell(cell) !== null;
  });
}

function splitCities(text: string, isReport: boolean): string[] {
  if (text === '') return [];
  const separator = isReport || text.includes(';') ? ';' : /[,|\n]/;
  return text
    .split(separator)
    .map((city) => city.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}
