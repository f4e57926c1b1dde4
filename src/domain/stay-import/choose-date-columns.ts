import { parseDateCell } from './date-cell';
import { type Column, filterByKind, listColumns } from './describe-columns';
import { HEADER_ADVICE, isUnrelatedHeader } from './header-cell';
import { ImportRefusalError } from './import-result';

export function chooseDateColumns(columns: readonly Column[]): [entry: Column, exit: Column | undefined] {
  const named = columns.filter((column) => column.hasDates || !column.isMostlyCountries);
  const returnColumns = filterByKind(named, 'return');
  const hasEntryDates = filterByKind(named, 'entry', 'from').some(({ hasDates }) => hasDates);
  const isDepartureStart = returnColumns.some(({ hasDates }) => hasDates || !hasEntryDates);
  const departureColumns = filterByKind(named, 'departure');

  const startColumns = [...filterByKind(named, 'entry', 'from'), ...(isDepartureStart ? departureColumns : [])];
  const endColumns = [...filterByKind(named, 'end', 'to'), ...(isDepartureStart ? [] : departureColumns)];
  const exit = chooseDateColumn([...endColumns, ...returnColumns], 'exit');
  const entry = chooseDateColumn(
    startColumns.length === 0 && exit ? filterByKind(named, 'date') : startColumns,
    'entry',
  );
  const unnamed = columns.filter((column) => column.isMostlyDates && column !== entry && column !== exit);
  const [first, second] = unnamed;

  if (entry && exit) {
    assertNotFlightList(entry, exit);
    return [entry, exit];
  }
  if (!entry && !exit && first && second) {
    if (unnamed.length === 2 && !unnamed.some(({ header }) => isUnrelatedHeader(header))) return [first, second];
    throw new ImportRefusalError(`It isn’t clear whether ${listColumns(unnamed)} are travel dates. ${HEADER_ADVICE}`);
  }

  // A list of entry dates alone would make every stay run until today. One such row is the current stay.
  const onlyDateColumn = entry ?? (exit ? undefined : first);
  const isSingleEntry =
    onlyDateColumn?.cells.length === 1 && columns.filter(({ values }) => values.length).length === 2;
  if (isSingleEntry) return [onlyDateColumn, undefined];
  const missingField = onlyDateColumn ? 'exit' : 'entry';
  throw new ImportRefusalError(`There’s no column of ${missingField} dates. ${HEADER_ADVICE}`);
}

/** In a list of flights, each departure is followed by an arrival on the same day. Every stay would last one day. */
function assertNotFlightList(entry: Column, exit: Column): void {
  if (exit.kind !== 'departure' || exit.index > entry.index || entry.values.length < 2) return;
  const getDayKey = (text = ''): string => {
    const cell = parseDateCell(text);
    return cell ? `${cell.yearText} ${cell.month} ${cell.day}` : text;
  };
  const sameDayCount = entry.cells.filter((text, index) => getDayKey(text) === getDayKey(exit.cells[index])).length;
  if (sameDayCount * 2 > entry.cells.length) {
    throw new ImportRefusalError(
      'This looks like a list of flights. Give each row the dates on which you entered and left one country.',
    );
  }
}

function chooseDateColumn(candidates: readonly Column[], fieldName: string): Column | undefined {
  const dateColumns = candidates.filter(({ hasDates }) => hasDates);
  const [first] = dateColumns;
  if (dateColumns.some(({ cells }) => cells.join() !== first?.cells.join())) {
    throw new ImportRefusalError(
      `There are different ${fieldName} dates in ${listColumns(dateColumns)}. Keep one, and rename or remove the rest.`,
    );
  }
  return first ?? candidates[0];
}
