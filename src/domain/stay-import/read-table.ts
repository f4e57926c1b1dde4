import Papa from 'papaparse';

import { isCountryCell } from './country-cell';
import { parseDateCell } from './date-cell';
import { parseHeaderCell } from './header-cell';
import { MAX_IMPORT_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './import-limits';
import { ImportRefusalError, type SourceLine } from './import-result';
import type { Steps } from './steps';

export interface TableRow extends SourceLine {
  /** Trimmed. Empty when `hasUnclosedQuote` is true. */
  cells: string[];
  hasUnclosedQuote: boolean;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 30;
const MAX_SAMPLE_LENGTH = 20_000;
const MAX_COLUMN_COUNT = 100;
const BATCH_LINE_COUNT = 128;
/** The exact row limit applies once titles and headers are known. This one stops a much longer input early. */
const MAX_TABLE_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 100;

const CONTENT_PATTERN = /[^\s,;|"'`\-_=:]/;
const LINE_ENDING_PATTERN = /\r\n?|\n/;
const QUOTED_CELL_PATTERN = /(^|[,;\t|])(?:"[^"]+")+/gm;
const ROW_START_PATTERN = /^[ \t,;|"]*[^\s,;|"]/gm;
const INVISIBLE_PATTERN = /[\0-\x08\x1a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Returns the rows that have content, each with the line on which it starts. */
export function* readTable(text: string): Steps<TableRow[]> {
  const lines = text.replace(INVISIBLE_PATTERN, '').split(LINE_ENDING_PATTERN);
  if (lines.length > MAX_TABLE_ROW_COUNT) assertRowCount(text);
  const delimiter = chooseDelimiter(lines);
  const rows: TableRow[] = [];
  let lineIndex = 0;
  let batchLineCount = BATCH_LINE_COUNT;

  while (lineIndex < lines.length) {
    const isLastBatch = lineIndex + batchLineCount >= lines.length;
    const { data, errors } = parseCsv(lines.slice(lineIndex, lineIndex + batchLineCount).join('\n'), delimiter);
    const [error] = errors;
    const validRows = data.slice(0, error?.row);
    const runOnIndex = validRows.findIndex((cells) => cells.some((cell) => hasEmbeddedRow(cell, delimiter)));
    if (runOnIndex >= 0) validRows.length = runOnIndex;

    for (const cells of validRows) {
      const rowText = cells.join(delimiter);
      if (hasContent(rowText)) rows.push(createRow(lines, lineIndex, cells, false));
      lineIndex += rowText.includes('\n') ? rowText.split('\n').length : 1;
    }

    if (validRows.length > 0 || (error?.code === 'MissingQuotes' && !isLastBatch)) {
      // A quoted cell can continue past the batch, which then grows until it holds the closing quote.
      batchLineCount = validRows.length > 0 ? Math.min(batchLineCount * 2, BATCH_LINE_COUNT) : batchLineCount * 2;
    } else {
      // An unclosed quote costs only its own line. The small batch keeps a run of such lines linear in time.
      if (data.length > 0) rows.push(createRow(lines, lineIndex, [], true));
      lineIndex += 1;
      batchLineCount = 2;
    }
    yield lineIndex / lines.length;
  }
  return rows;
}

function hasContent(text: string): boolean {
  return CONTENT_PATTERN.test(text);
}

/** Counts the rows without parsing them. A line break inside a quoted cell does not start a row. */
function assertRowCount(text: string): void {
  const rowStarts = text.replace(QUOTED_CELL_PATTERN, '$1x').match(ROW_START_PATTERN) ?? [];
  if (rowStarts.length > MAX_TABLE_ROW_COUNT) throw new ImportRefusalError(TOO_MANY_ROWS_MESSAGE);
}

function createRow(lines: readonly string[], lineIndex: number, cells: string[], hasUnclosedQuote: boolean): TableRow {
  return { lineNumber: lineIndex + 1, text: lines[lineIndex] ?? '', cells: cleanCells(cells), hasUnclosedQuote };
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // papaparse does not see an opening quote that follows a space.
  const unpaddedText = text.includes(' "') ? text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"') : text;
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
}

function cleanCells(cells: readonly string[]): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
}

/** Removes the two escapes that keep a cell as text in a spreadsheet: ="…" and a leading apostrophe. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text[0] === "'" || text[0] === '=' ? text.replace(/^'(?='*[=+\-@])|^="(.*)"$/, '$1') : text;
}

/** An unclosed quote that a later stray quote happens to close is valid CSV, and hides the rows in between. */
function hasEmbeddedRow(cell: string, delimiter: string): boolean {
  if (!cell.includes('\n')) return false;
  const [, ...continuationLines] = cell.split('\n');
  return continuationLines.some((line) => isStayLike(cleanCells(line.split(delimiter))));
}

export function isStayLike(cells: readonly string[]): boolean {
  return cells.some(parseDateCell) && cells.some(isCountryCell);
}

/** Chooses the delimiter that yields the most dates, countries and headers. Column counts mislead with title rows. */
function chooseDelimiter(lines: readonly string[]): string {
  const firstIndex = lines.findIndex(hasContent);
  const sample = lines
    .slice(firstIndex, firstIndex + SAMPLE_LINE_COUNT)
    .join('\n')
    .slice(0, MAX_SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (candidates.length < 2) return candidates[0] ?? ',';
  const scores = candidates.map(
    (delimiter) =>
      parseCsv(sample.replaceAll('"', ''), delimiter)
        .data.filter((cells) => cells.length > 1)
        .flat()
        .map(cleanCell)
        .filter((cell) => parseDateCell(cell) ?? (isCountryCell(cell) || parseHeaderCell(cell))).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}
