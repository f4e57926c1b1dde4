import type { CalendarDate } from '../dates/calendar-date';
import type { StayFields } from '../stays/stay';

export interface ImportedStay extends StayFields {
  /** The one-based line on which the stay's row starts. */
  lineNumber: number;
}

export interface SourceLine {
  lineNumber: number;
  text: string;
}

/** A border crossing whose counterpart is not in the input. The user supplies the other date. */
export interface UnmatchedCrossing {
  knownField: 'entryDate' | 'exitDate';
  date: CalendarDate;
}

export interface ImportError extends SourceLine {
  /** The cause, in the user's words. */
  message: string;
  unmatchedCrossing?: UnmatchedCrossing;
}

export interface ParsedImport {
  stays: ImportedStay[];
  errors: ImportError[];
  /** Titles, headers and totals. */
  ignoredLines: SourceLine[];
}

/** Thrown when the input as a whole cannot be read. `message` is in the user's words. */
export class ImportRefusalError extends Error {
  constructor(
    message: string,
    readonly lineNumber = 1,
  ) {
    super(message);
  }
}

export function createImportError({ lineNumber, text }: SourceLine, message: string): ImportError {
  return { lineNumber, text, message };
}

export function compareLineNumbers(first: { lineNumber: number }, second: { lineNumber: number }): number {
  return first.lineNumber - second.lineNumber;
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a cell in a message. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
