import type { CalendarDate } from '../dates/calendar-date';
import { areStaysOverlapping } from '../stays/overlaps';
import { type StayFields, getEffectiveExitDate } from '../stays/stay';
import type { ImportError, ImportedStay, ParsedImport, SourceLine, StayCorrection } from './import-result';
import { type Steps, forEachInSteps, scaleSteps } from './steps';

export interface StayAddition {
  stay: ImportedStay;
  /** The date that the user has supplied, if any. */
  correctedField?: StayCorrection['field'];
  /** One of the stays that this one overlaps, from the journal or from the import. */
  overlappingStay?: StayFields;
  /** Set when the stay has no exit, and so would run across this later stay until today. */
  nextStay?: StayFields;
}

export interface ImportPlan {
  additions: StayAddition[];
  duplicates: ImportedStay[];
  errors: ImportError[];
  ignoredLines: SourceLine[];
}

export interface PlanOptions {
  journalStays: readonly StayFields[];
  /** By line number. */
  corrections: ReadonlyMap<number, StayCorrection>;
  today: CalendarDate;
}

/** Two stays with the same key are the same trip. */
export function getTripKey({ countryCode, entryDate, exitDate }: StayFields): string {
  return countryCode + entryDate + exitDate;
}

function getDateKey(stay: StayFields, field: StayCorrection['field']): string {
  return stay.countryCode + field + stay[field];
}

/** Decides which stays an import adds and skips, and which of the added ones overlap another stay. */
export function* planStayImport(parsedImport: ParsedImport, options: PlanOptions): Steps<ImportPlan> {
  const plan = yield* scaleSteps(separateDuplicates(parsedImport, options), 0, 0.5);
  yield* scaleSteps(markOverlaps(plan.additions, options), 0.5, 1);
  return plan;
}

function* separateDuplicates(
  { stays, errors, ignoredLines }: ParsedImport,
  { journalStays, corrections }: PlanOptions,
): Steps<ImportPlan> {
  const importKeys = new Set<string>();
  yield* scaleSteps(
    forEachInSteps(stays, (stay) => importKeys.add(getTripKey(stay))),
    0,
    0.2,
  );

  // A row that lacks a date is already in the journal when the user supplied that date during an earlier import.
  const journalKeys = new Set<string>();
  const completedStaysByDate = new Map<string, StayFields>();
  const indexJournalStay = (stay: StayFields): void => {
    journalKeys.add(getTripKey(stay));
    if (stay.exitDate === null || importKeys.has(getTripKey(stay))) return;
    completedStaysByDate.set(getDateKey(stay, 'entryDate'), stay).set(getDateKey(stay, 'exitDate'), stay);
  };
  yield* scaleSteps(forEachInSteps(journalStays, indexJournalStay), 0.2, 0.5);

  const plan: ImportPlan = { additions: [], duplicates: [], errors: [], ignoredLines };
  const addedKeys = new Set<string>();
  const addStay = (parsedStay: ImportedStay): void => {
    const { stay = parsedStay, field } = corrections.get(parsedStay.lineNumber) ?? {};
    const tripKey = getTripKey(stay);
    // Rows of one import that differ in their details are both kept, and show as an overlap.
    const rowKey = tripKey + stay.stayType + stay.cities.join() + stay.notes;
    const isCompleted = stay.exitDate === null && completedStaysByDate.has(getDateKey(stay, 'entryDate'));
    if (isCompleted || journalKeys.has(tripKey) || addedKeys.has(rowKey)) plan.duplicates.push(stay);
    else plan.additions.push({ stay, correctedField: field });
    addedKeys.add(rowKey);
  };
  yield* scaleSteps(forEachInSteps(stays, addStay), 0.5, 1);

  for (const error of errors) {
    const { correction, lineNumber } = error;
    const knownField = correction?.field === 'exitDate' ? 'entryDate' : 'exitDate';
    const completedStay = correction && completedStaysByDate.get(getDateKey(correction.stay, knownField));
    if (completedStay) plan.duplicates.push({ ...completedStay, lineNumber });
    else if (correction && corrections.has(lineNumber)) addStay(correction.stay);
    else plan.errors.push(error);
  }
  return plan;
}

/** Of two stays that end on one date, one without an exit ends later, because it shares no travel day. */
function isEndingLater(stay: StayFields, otherStay: StayFields, today: CalendarDate): boolean {
  const exitDate = getEffectiveExitDate(stay, today);
  const otherExitDate = getEffectiveExitDate(otherStay, today);
  return exitDate > otherExitDate || (exitDate === otherExitDate && stay.exitDate === null);
}

/** Sweeps all stays by entry date, and compares each with the earlier stay that ends last. */
function* markOverlaps(additions: readonly StayAddition[], { journalStays, today }: PlanOptions): Steps<void> {
  type SweepItem = Omit<StayAddition, 'stay'> & { stay: StayFields };
  const itemsByDates = new Map<string, SweepItem[]>();
  const groupItem = (item: SweepItem): void => {
    const dates = item.stay.entryDate + item.stay.exitDate;
    const items = itemsByDates.get(dates);
    if (items) items.push(item);
    else itemsByDates.set(dates, [item]);
  };
  yield* scaleSteps(
    forEachInSteps(journalStays, (stay) => groupItem({ stay })),
    0,
    0.2,
  );
  yield* scaleSteps(forEachInSteps(additions, groupItem), 0.2, 0.4);
  // Sorting the keys needs no comparison callback, which is slow without a JIT compiler.
  const sortedDates = [...itemsByDates.keys()].sort();

  let longest: SweepItem | undefined;
  let openEndedItems: SweepItem[] = [];
  const visitItem = (item: SweepItem): void => {
    const { stay } = item;
    if (longest && areStaysOverlapping(longest.stay, stay, today)) {
      item.overlappingStay = longest.stay;
      longest.overlappingStay ??= stay;
    }
    if (!longest || isEndingLater(stay, longest.stay, today)) longest = item;

    if (openEndedItems[0] && openEndedItems[0].stay.entryDate < stay.entryDate && stay.entryDate <= today) {
      for (const openEndedItem of openEndedItems) openEndedItem.nextStay = stay;
      openEndedItems = [];
    }
    if (stay.exitDate === null) openEndedItems.push(item);
  };
  yield* scaleSteps(
    forEachInSteps(sortedDates, (dates) => itemsByDates.get(dates)?.forEach(visitItem)),
    0.4,
    1,
  );
}
