import type { CalendarDate } from '../dates/calendar-date';
import { validateStay } from '../stays/stay-schema';
import { assertReadableText } from './assert-readable-text';
import {
  type DateOrderDecision,
  type DateOrderExample,
  type DatedRow,
  assertYearIsLast,
  chooseDateOrder,
  readRowDates,
} from './choose-date-order';
import type { DateOrder } from './date-cell';
import {
  type ImportError,
  ImportRefusalError,
  type ImportedStay,
  type ParsedImport,
  type SourceLine,
  compareLineNumbers,
  createImportError,
} from './import-result';
import { type DatedCrossing, createUsStay, pairCrossings } from './pair-crossings';
import { type Crossing, readI94History } from './read-i94-history';
import { type StayRow, readStayRows } from './read-stay-rows';
import { readTable } from './read-table';
import { type Steps, completeSteps, forEachInSteps, scaleSteps } from './steps';

export interface ParseOptions {
  today: CalendarDate;
  /** The user's answer, when both orders fit. */
  dateOrder?: DateOrder;
}

export interface StayImportResult {
  stays: ImportedStay[];
  errors: ImportError[];
  /** While true, `stays` and `errors` are empty. */
  requiresDateOrder: boolean;
}

export type ParseOutcome =
  | { status: 'parsed'; parsedImport: ParsedImport }
  | { status: 'ambiguous'; example: DateOrderExample }
  | { status: 'refused'; message: string; lineNumber: number };

type ResolvedRows = Pick<ParsedImport, 'stays' | 'errors'>;

/** Reads a table of stays or a U.S. I-94 travel history. Input that is refused as a whole gives a single error. */
export function parseStayImport(text: string, options: ParseOptions): StayImportResult {
  const outcome = completeSteps(parseStayImportInSteps(text, options));
  if (outcome.status === 'ambiguous') return { stays: [], errors: [], requiresDateOrder: true };
  if (outcome.status === 'refused') {
    const { lineNumber, message } = outcome;
    return { stays: [], errors: [{ lineNumber, text: '', message }], requiresDateOrder: false };
  }
  const { stays, errors } = outcome.parsedImport;
  return { stays, errors, requiresDateOrder: false };
}

export function* parseStayImportInSteps(text: string, options: ParseOptions): Steps<ParseOutcome> {
  try {
    return yield* parseText(text, options);
  } catch (error) {
    if (!(error instanceof ImportRefusalError)) throw error;
    return { status: 'refused', message: error.message, lineNumber: error.lineNumber };
  }
}

function* parseText(text: string, { today, dateOrder }: ParseOptions): Steps<ParseOutcome> {
  assertReadableText(text);
  const tableRows = yield* scaleSteps(readTable(text), 0, 0.2);
  const source =
    (yield* scaleSteps(readI94History(tableRows), 0.2, 0.55)) ??
    (yield* scaleSteps(readStayRows(tableRows), 0.2, 0.55));

  const datedRows: readonly DatedRow[] = 'crossings' in source ? source.crossings : source.stayRows;
  assertYearIsLast(datedRows, today);
  const decision = dateOrder ? { dateOrder } : yield* scaleSteps(chooseDateOrder(datedRows, today), 0.55, 0.65);
  if ('readings' in decision) return { status: 'ambiguous', example: decision };

  const steps =
    'crossings' in source
      ? resolveCrossings(source.crossings, source.errors, decision, today)
      : resolveStayRows(source.stayRows, decision, today);
  const { stays, errors } = yield* scaleSteps(steps, 0.65, 1);
  const allErrors = [...source.errors, ...errors].sort(compareLineNumbers);
  return { status: 'parsed', parsedImport: { stays, errors: allErrors, ignoredLines: source.ignoredLines } };
}

export function findStayProblem(stay: ImportedStay, today: CalendarDate): string | undefined {
  return Object.values(validateStay(stay, { today }))[0];
}

function* resolveStayRows(
  rows: readonly StayRow[],
  decision: DateOrderDecision,
  today: CalendarDate,
): Steps<ResolvedRows> {
  const result: ResolvedRows = { stays: [], errors: [] };
  yield* forEachInSteps(rows, (row) => {
    const dates = readRowDates(row, decision, today);
    if (typeof dates === 'string') {
      result.errors.push(createImportError(row, dates));
      return;
    }
    const stay = { lineNumber: row.lineNumber, coveredByPermit: false, ...row.fields, ...dates };
    const problem = findStayProblem(stay, today);
    if (problem) result.errors.push(createImportError(row, problem));
    else result.stays.push(stay);
  });
  return result;
}

function* resolveCrossings(
  crossings: readonly Crossing[],
  unreadableLines: readonly SourceLine[],
  decision: DateOrderDecision,
  today: CalendarDate,
): Steps<ResolvedRows> {
  const datedCrossings: DatedCrossing[] = [];
  const dateErrors: ImportError[] = [];
  yield* forEachInSteps(crossings, (crossing) => {
    const dates = readRowDates(crossing, decision, today);
    const problem =
      typeof dates === 'string' ? dates : findStayProblem(createUsStay(crossing.lineNumber, dates), today);
    if (problem) dateErrors.push(createImportError(crossing, problem));
    else if (typeof dates !== 'string') datedCrossings.push({ ...crossing, date: dates.entryDate });
  });
  const errorLineNumbers = [...unreadableLines, ...dateErrors].map(({ lineNumber }) => lineNumber);
  const { stays, errors } = pairCrossings(datedCrossings, errorLineNumbers);
  return { stays, errors: [...dateErrors, ...errors] };
}
