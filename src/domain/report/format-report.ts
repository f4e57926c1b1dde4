import { unparse } from 'papaparse';

import { getCountryName } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';
import { STAY_TYPE_LABELS, type Stay, countStayDays } from '../stays/stay';

const COLUMN_NAMES = ['Country', 'Cities', 'Entry', 'Exit', 'Days', 'Purpose'];
/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/**
 * Cells that get a leading apostrophe. Unlike the default of papaparse, it matches a cell with a line break, and one
 * that already looks escaped, from which an import would otherwise remove the user's own apostrophe.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function formatReportCsv(stays: readonly Stay[], today: CalendarDate): string {
  return BYTE_ORDER_MARK + formatTable(stays, today, ',');
}

/** Returns tab-separated cells, which paste into a spreadsheet as columns and into a message as lines. */
export function formatReportText(stays: readonly Stay[], today: CalendarDate): string {
  return formatTable(stays, today, '\t');
}

function formatTable(stays: readonly Stay[], today: CalendarDate, delimiter: string): string {
  const rows = stays.map((stay) => [
    getCountryName(stay.countryCode),
    stay.cities.join('; '),
    stay.entryDate,
    stay.exitDate,
    countStayDays(stay, today),
    STAY_TYPE_LABELS[stay.stayType],
  ]);
  return unparse({ fields: COLUMN_NAMES, data: rows }, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
