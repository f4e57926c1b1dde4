import { type CalendarDate, getDayDifference } from '../dates/calendar-date';
import type { StayDates } from '../stays/stay';
import { type DateCell, type DateOrder, resolveDate } from './date-cell';
import { ImportRefusalError, type SourceLine, quoteCell } from './import-result';
import { type Steps, forEachInSteps } from './steps';

export interface DatedRow extends SourceLine {
  entry: DateCell;
  exit: DateCell | null;
}

/** A row that reads differently in the two orders. */
export interface DateOrderExample {
  row: DatedRow;
  readings: Record<DateOrder, StayDates>;
}

export interface DateOrderDecision {
  dateOrder: DateOrder;
  /** Set when the file has dates in both orders, so that a date which fits both cannot be trusted. */
  conflictingLineNumbers?: Record<DateOrder, number>;
}

interface OrderEvidence {
  /** Rows whose dates exist only in this order. */
  exclusiveRows: DatedRow[];
  /** Rows whose exit precedes the entry in this order. */
  reversedRowCount: number;
  /** The total length of the stays that are valid in both orders. */
  dayCount: number;
}

export const DATE_ORDER_LABELS: Record<DateOrder, string> = { 'day-first': 'day first', 'month-first': 'month first' };

function getOtherOrder(dateOrder: DateOrder): DateOrder {
  return dateOrder === 'day-first' ? 'month-first' : 'day-first';
}

function isOrderDependent({ entry, exit }: DatedRow): boolean {
  return !entry.isOrderKnown || exit?.isOrderKnown === false;
}

function resolveDates({ entry, exit }: DatedRow, dateOrder: DateOrder, today: CalendarDate): StayDates | null {
  const entryDate = resolveDate(entry, dateOrder, today);
  const exitDate = exit && resolveDate(exit, dateOrder, today);
  return entryDate === null || (exit && exitDate === null) ? null : { entryDate, exitDate };
}

function areDatesEqual(first: StayDates, second: StayDates): boolean {
  return first.entryDate === second.entryDate && first.exitDate === second.exitDate;
}

function countNights({ entryDate, exitDate }: StayDates): number {
  return exitDate === null ? 0 : getDayDifference(entryDate, exitDate);
}

/** Returns the order of the whole file, or an example to ask the user about when both orders fit. */
export function* chooseDateOrder(
  rows: readonly DatedRow[],
  today: CalendarDate,
): Steps<DateOrderDecision | DateOrderExample> {
  const dayFirst: OrderEvidence = { exclusiveRows: [], reversedRowCount: 0, dayCount: 0 };
  const monthFirst: OrderEvidence = { exclusiveRows: [], reversedRowCount: 0, dayCount: 0 };
  const examples: DateOrderExample[] = [];

  yield* forEachInSteps(rows.filter(isOrderDependent), (row) => {
    const dayFirstDates = resolveDates(row, 'day-first', today);
    const monthFirstDates = resolveDates(row, 'month-first', today);
    if (!dayFirstDates || !monthFirstDates) {
      if (dayFirstDates) dayFirst.exclusiveRows.push(row);
      if (monthFirstDates) monthFirst.exclusiveRows.push(row);
      return;
    }
    const dayFirstNightCount = countNights(dayFirstDates);
    const monthFirstNightCount = countNights(monthFirstDates);
    if (dayFirstNightCount < 0) dayFirst.reversedRowCount += 1;
    if (monthFirstNightCount < 0) monthFirst.reversedRowCount += 1;
    if (dayFirstNightCount < 0 && monthFirstNightCount < 0) return;
    if (dayFirstNightCount >= 0 && monthFirstNightCount >= 0) {
      dayFirst.dayCount += dayFirstNightCount;
      monthFirst.dayCount += monthFirstNightCount;
    }
    if (!areDatesEqual(dayFirstDates, monthFirstDates)) {
      examples.push({ row, readings: { 'day-first': dayFirstDates, 'month-first': monthFirstDates } });
    }
  });

  const [dayFirstRow] = dayFirst.exclusiveRows;
  const [monthFirstRow] = monthFirst.exclusiveRows;
  const dateOrder = monthFirst.exclusiveRows.length > dayFirst.exclusiveRows.length ? 'month-first' : 'day-first';
  if (dayFirstRow && monthFirstRow) {
    const conflictingLineNumbers = { 'day-first': dayFirstRow.lineNumber, 'month-first': monthFirstRow.lineNumber };
    return { dateOrder, conflictingLineNumbers };
  }
  const example = examples.find(({ readings }) => Object.values(readings).every((dates) => countNights(dates) >= 0));
  if (dayFirstRow || monthFirstRow || !examples[0]) return { dateOrder };
  if (isRuledOut(monthFirst, dayFirst)) return { dateOrder: 'day-first' };
  if (isRuledOut(dayFirst, monthFirst)) return { dateOrder: 'month-first' };
  return example ?? examples[0];
}

/** A reversed row could be a typing error, so it rules an order out only if the other stays agree by being shorter. */
function isRuledOut(evidence: OrderEvidence, otherEvidence: OrderEvidence): boolean {
  return (
    evidence.reversedRowCount > 0 && otherEvidence.reversedRowCount === 0 && otherEvidence.dayCount <= evidence.dayCount
  );
}

/** Throws when dates such as 26/03/01 give shorter stays with the year first than with the year last. */
export function assertYearIsLast(rows: readonly DatedRow[], today: CalendarDate): void {
  const isShort = (cell: DateCell | null): boolean => cell !== null && !cell.isOrderKnown && cell.yearText.length === 2;
  const shortRows = rows.filter(({ entry, exit }) => isShort(entry) && isShort(exit)).slice(0, 50);
  const yearFirstRows = shortRows.filter((row) => {
    const yearFirstRow = { ...row, entry: swapDayAndYear(row.entry), exit: row.exit && swapDayAndYear(row.exit) };
    const [yearFirstLength = Infinity, ...yearLastLengths] = [
      resolveDates(yearFirstRow, 'day-first', today),
      resolveDates(row, 'day-first', today),
      resolveDates(row, 'month-first', today),
    ].map((dates) => (dates && countNights(dates) >= 0 ? countNights(dates) : Infinity));
    return yearFirstLength < Math.min(366, ...yearLastLengths);
  });
  const [row] = yearFirstRows;
  if (row && yearFirstRows.length * 2 >= shortRows.length) {
    const message = `${quoteCell(row.entry.text)} on line ${row.lineNumber} could start or end with the year. Write the years with four digits.`;
    throw new ImportRefusalError(message, row.lineNumber);
  }
}

function swapDayAndYear(cell: DateCell): DateCell {
  return { ...cell, yearText: String(cell.day).padStart(2, '0'), day: Number(cell.yearText) };
}

/** Returns the dates of `row`, or the reason why they cannot be read. */
export function readRowDates(row: DatedRow, decision: DateOrderDecision, today: CalendarDate): StayDates | string {
  const { dateOrder, conflictingLineNumbers } = decision;
  const otherOrder = getOtherOrder(dateOrder);
  const dates = resolveDates(row, dateOrder, today);
  if (!dates) {
    const cell = row.exit && resolveDate(row.entry, dateOrder, today) ? row.exit : row.entry;
    return resolveDate(cell, otherOrder, today)
      ? `${quoteCell(cell.text)} is written ${DATE_ORDER_LABELS[otherOrder]}, but other dates are ${DATE_ORDER_LABELS[dateOrder]}.`
      : `${quoteCell(cell.text)} isn’t a date on the calendar.`;
  }
  const otherDates = conflictingLineNumbers && resolveDates(row, otherOrder, today);
  if (otherDates && !areDatesEqual(dates, otherDates)) {
    return `These dates read two ways, because line ${conflictingLineNumbers['day-first']} is written day first and line ${conflictingLineNumbers['month-first']} month first.`;
  }
  return dates;
}
