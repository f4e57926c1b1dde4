import type { StayDates, StayFields } from '../stays/stay';

export interface ImportedStay extends StayFields {
  /** The one-based line on which the stay's row starts. */
  lineNumber: number;
}

export interface SourceLine {
  lineNumber: number;
  text: string;
}

/** A stay with one date that the user supplies in the preview. */
export interface StayCorrection {
  stay: ImportedStay;
  field: keyof StayDates;
}

export interface ImportError extends SourceLine {
  /** The cause, in the user's words. */
  message: string;
  /** Set for an I-94 crossing without a counterpart. Both dates of its stay are the date of the crossing. */
  correction?: StayCorrection;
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
