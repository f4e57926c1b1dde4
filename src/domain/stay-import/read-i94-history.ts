import type { DatedRow } from './choose-date-order';
import { isCountryCell } from './country-cell';
import { parseDateCell } from './date-cell';
import { isMajority } from './describe-columns';
import { parseHeaderCell } from './header-cell';
import { MAX_IMPORT_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './import-limits';
import { type ImportError, ImportRefusalError, type SourceLine, createImportError } from './import-result';
import type { TableRow } from './read-table';
import { type Steps, forEachInSteps } from './steps';

/** One row of an I-94 travel history. `entry` is the date of the crossing, in either direction. */
export interface Crossing extends DatedRow {
  isArrival: boolean;
  rowNumber: number | null;
  /** The port, and any further cells. */
  details: string[];
}

interface I94History {
  crossings: Crossing[];
  errors: ImportError[];
  ignoredLines: SourceLine[];
}

const MAX_LINE_LENGTH = 200;
const DETECTION_ROW_COUNT = 100;
const DIRECTION_PATTERN = /^(arrival|departure)$/i;
const ROW_NUMBER_PATTERN = /^\d{1,5}\.?$/;
const PORT_CODE_PATTERN = /^([A-Z\d]{3,4}|Unavailable)$/;

/** Returns null when `rows` are not a U.S. I-94 travel history. */
export function* readI94History(rows: readonly TableRow[]): Steps<I94History | null> {
  if (!isI94History(joinCellLines(rows.slice(0, DETECTION_ROW_COUNT)))) return null;

  const history: I94History = { crossings: [], errors: [], ignoredLines: [] };
  yield* forEachInSteps(joinCellLines(rows), (row) => {
    const crossing = readCrossing(row);
    if (crossing) history.crossings.push(crossing);
    else if (isPageText(row, history.crossings.length > 0)) history.ignoredLines.push(row);
    else history.errors.push(createImportError(row, 'An I-94 row needs one date, and the word Arrival or Departure.'));
  });
  if (history.crossings.length + history.errors.length > MAX_IMPORT_ROW_COUNT) {
    throw new ImportRefusalError(TOO_MANY_ROWS_MESSAGE);
  }
  return history;
}

/** A log of crossings into other countries has the same shape, and must not become stays in the United States. */
function isI94History(rows: readonly TableRow[]): boolean {
  const crossings = rows.map(readCrossing).filter((crossing) => crossing !== null);
  const details = crossings.flatMap((crossing) => crossing.details);
  const hasI94Layout =
    crossings.some(({ rowNumber }) => rowNumber !== null) ||
    isMajority(details, (text) => PORT_CODE_PATTERN.test(text));
  const hasCountryHeader = rows.some(({ cells }) => cells.length > 2 && cells.map(parseHeaderCell).includes('country'));
  return hasI94Layout && !hasCountries(crossings) && !hasCountryHeader;
}

/** A few port codes are also alpha-3 country codes, and a few ports are in a territory such as Guam. */
function hasCountries(crossings: readonly Crossing[]): boolean {
  const countries = crossings.flatMap(({ details }) => details.find(isCountryCell) ?? []);
  const nameCount = countries.filter((text) => text.length !== 3).length;
  const hasOnlyCountries = crossings.every(({ details }) => details.length === 0 || details.some(isCountryCell));
  return nameCount * 4 > crossings.length || (hasOnlyCountries && countries.length * 2 >= crossings.length);
}

function getValues({ cells }: TableRow): string[] {
  return cells.filter(Boolean);
}

/** Some browsers copy a table with one cell on each line. Joins each run of row number, date, direction and port. */
function joinCellLines(rows: readonly TableRow[]): TableRow[] {
  const getText = (index: number): string => rows[index]?.text.trim() ?? '';
  const startsAtDate = (index: number): boolean => isDirection(getText(index + 1));
  const startsAtRowNumber = (index: number): boolean =>
    ROW_NUMBER_PATTERN.test(getText(index)) && startsAtDate(index + 1);
  const hasRowNumbers = startsAtRowNumber(rows.findIndex((_, index) => startsAtDate(index)) - 1);
  const startsCrossing = hasRowNumbers ? startsAtRowNumber : startsAtDate;

  const joinedRows: TableRow[] = [];
  let nextIndex = 0;
  rows.forEach((row, index) => {
    if (index < nextIndex) return;
    if (!startsCrossing(index)) {
      joinedRows.push(row);
      return;
    }
    const portIndex = index + (hasRowNumbers ? 3 : 2);
    nextIndex = startsCrossing(portIndex) ? portIndex : portIndex + 1;
    const cells = rows.slice(index, nextIndex).map(({ text }) => text.trim());
    joinedRows.push({ ...row, text: cells.join(' '), cells });
  });
  return joinedRows;
}

function readCrossing(row: TableRow): Crossing | null {
  if (row.text.length > MAX_LINE_LENGTH) return null;
  const rowValues = getValues(row);
  const values = rowValues.some(isDirection) ? rowValues : splitAtSpaces(rowValues.join(' '));
  const [direction, otherDirection] = values.filter(isDirection);
  const [entry, otherDate] = values.map(parseDateCell).filter((cell) => cell !== null);
  if (!direction || !entry || otherDirection || otherDate) return null;

  const hasRowNumber = ROW_NUMBER_PATTERN.test(values[0] ?? '');
  return {
    lineNumber: row.lineNumber,
    text: row.text,
    entry,
    exit: null,
    isArrival: direction.toLowerCase() === 'arrival',
    rowNumber: hasRowNumber ? Number(values[0]) : null,
    details: values.filter((text) => text !== direction && text !== entry.text && !ROW_NUMBER_PATTERN.test(text)),
  };
}

function isDirection(text: string): boolean {
  return DIRECTION_PATTERN.test(text);
}

/** Splits a row that was copied with spaces between its cells. */
function splitAtSpaces(text: string): string[] {
  const [, start = '', direction = '', port = ''] = /^(.+?)\s+(arrival|departure)(?:\s+(.*))?$/i.exec(text) ?? [];
  const [, rowNumber = '', date = ''] = /^(\d+\.?)\s+(.*)$/.exec(start) ?? [];
  return [...(parseDateCell(date) ? [rowNumber, date] : [start]), direction, port].filter(Boolean);
}

/** The page around the table holds the traveller's details and legal notices. */
function isPageText(row: TableRow, isAfterFirstCrossing: boolean): boolean {
  const words = getValues(row).join(' ').split(/\s+/, 10);
  if (words.length === 10) return !ROW_NUMBER_PATTERN.test(words[0] ?? '');
  const hasDirection = words.some(isDirection);
  const startsWithNumber = /^\d/.test(words[0] ?? '') && (words.length > 2 || isAfterFirstCrossing);
  return !startsWithNumber && !(hasDirection && isAfterFirstCrossing);
}
