import { isCountryCell, parseCountryCell } from './country-cell';
import { type Column, filterByKind, listColumns } from './describe-columns';
import { HEADER_ADVICE, isUnrelatedHeader } from './header-cell';
import { ImportRefusalError } from './import-result';

export function chooseCountryColumn(columns: readonly Column[]): Column {
  const namedColumns = [...filterByKind(columns, 'country'), ...filterByKind(columns, 'destination')];
  const arrivalColumns = filterByKind(columns, 'to', 'entry');
  const unnamedColumns = columns.filter(({ kind, header }) => kind === undefined && !isUnrelatedHeader(header));
  const candidates = (
    namedColumns.length > 0 ? [...namedColumns, ...arrivalColumns] : [...arrivalColumns, ...unnamedColumns]
  )
    .filter((column) => column.isMostlyCountries && !hasOtherCodes(column))
    .sort((first, second) => countCountries(second) - countCountries(first));

  const [namedColumn] = namedColumns;
  // A column that is headed "Country" is the country column even when its names are unreadable.
  if (namedColumn?.kind === 'country' && !candidates.some(({ kind }) => kind === 'country')) {
    if (namedColumn.values.length > 0) candidates.unshift(namedColumn);
  }
  const country = candidates[0] ?? namedColumn;
  if (!country) throw new ImportRefusalError(`There’s no column of countries. ${HEADER_ADVICE}`);
  if (hasOtherCodes(country)) {
    throw new ImportRefusalError(
      `There seem to be airport or state codes in ${listColumns([country])}. Add a Country column.`,
    );
  }
  if (candidates.some((column) => hasDifferentCountries(column, country))) {
    throw new ImportRefusalError(
      `There are different countries in ${listColumns(candidates)}. Keep only the one that you stayed in.`,
    );
  }
  return country;
}

/** Airport and state codes include some country codes, such as FRA for Frankfurt and CA for California. */
function hasOtherCodes({ kind, values }: Column): boolean {
  if (kind === 'country') return false;
  const codes = [...new Set(values)].filter((cell) => /^[A-Z]{2,3}$/.test(cell));
  return codes.filter((code) => !isCountryCell(code)).length * 4 > codes.length;
}

function hasDifferentCountries(first: Column, second: Column): boolean {
  return first.cells.some((cell, rowIndex) => {
    const [firstCode] = parseCountryCell(cell).countryCodes;
    const secondCodes = parseCountryCell(second.cells[rowIndex] ?? '').countryCodes;
    return firstCode !== undefined && secondCodes.length > 0 && !secondCodes.includes(firstCode);
  });
}

function countCountries(column: Column): number {
  return column.values.filter(isCountryCell).length;
}
