import type { CalendarDate } from '../dates/calendar-date';
import type { StayDates } from '../stays/stay';
import { type ImportError, type ImportedStay, createImportError } from './import-result';
import type { Crossing } from './read-i94-history';

export interface DatedCrossing extends Crossing {
  date: CalendarDate;
}

export function createUsStay(lineNumber: number, { entryDate, exitDate }: StayDates): ImportedStay {
  const details = { cities: [], stayType: 'tourism' as const, coveredByPermit: false, notes: '' };
  return { lineNumber, countryCode: 'US', entryDate, exitDate, ...details };
}

/**
 * Pairs each arrival with the departure in the adjacent row, and returns the stays oldest first. Rows keep the order
 * of the input, because only that orders two crossings on one date. No pair spans a line in `errorLineNumbers`.
 */
export function pairCrossings(
  crossings: readonly DatedCrossing[],
  errorLineNumbers: readonly number[],
): { stays: ImportedStay[]; errors: ImportError[] } {
  const isNewestFirst = (crossings[0]?.date ?? '') >= (crossings.at(-1)?.date ?? '');
  const crossingsByLineNumber = new Map(crossings.map((crossing) => [crossing.lineNumber, crossing]));
  const oldestFirstRows = [...crossingsByLineNumber.keys(), ...errorLineNumbers]
    .sort((first, second) => (isNewestFirst ? second - first : first - second))
    .map((lineNumber) => crossingsByLineNumber.get(lineNumber) ?? null);
  const stays: ImportedStay[] = [];
  const errors: ImportError[] = [];

  oldestFirstRows.forEach((crossing, index) => {
    if (!crossing || isPair(oldestFirstRows[index - 1], crossing)) return;
    const next = oldestFirstRows[index + 1];
    // A list that starts after row 1 lacks the newest crossings.
    const isNewest = next === undefined && (!isNewestFirst || (crossing.rowNumber ?? 1) === 1);
    if (next && isPair(crossing, next)) {
      stays.push(createUsStay(crossing.lineNumber, { entryDate: crossing.date, exitDate: next.date }));
    } else if (crossing.isArrival && isNewest && crossings.every(({ date }) => date <= crossing.date)) {
      stays.push(createUsStay(crossing.lineNumber, { entryDate: crossing.date, exitDate: null }));
    } else {
      errors.push(createUnmatchedError(crossing));
    }
  });
  return { stays, errors };
}

function isPair(arrival: DatedCrossing | null | undefined, departure: DatedCrossing): boolean {
  if (!arrival?.isArrival || departure.isArrival || departure.date < arrival.date) return false;
  return (
    arrival.rowNumber === null ||
    departure.rowNumber === null ||
    Math.abs(arrival.rowNumber - departure.rowNumber) === 1
  );
}

function createUnmatchedError(crossing: DatedCrossing): ImportError {
  const { lineNumber, date, isArrival } = crossing;
  return {
    ...createImportError(crossing, isArrival ? 'This arrival has no departure.' : 'This departure has no arrival.'),
    correction: {
      stay: createUsStay(lineNumber, { entryDate: date, exitDate: date }),
      field: isArrival ? 'exitDate' : 'entryDate',
    },
  };
}
