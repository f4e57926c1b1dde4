import { parseStayImport } from '../src/domain/stay-import/parse-stay-import';

export const IMPORT_TODAY = '2027-01-11';

/** Parses `lines`, and adds each stay as "FR 2026-03-01 2026-03-07" and each error as "3: message". */
export function parseLines(lines, options = {}) {
  const result = parseStayImport(lines.join('\n'), { today: IMPORT_TODAY, ...options });
  return {
    ...result,
    trips: result.stays.map(({ countryCode, entryDate, exitDate }) => `${countryCode} ${entryDate} ${exitDate}`),
    problems: result.errors.map(({ lineNumber, message }) => `${lineNumber}: ${message}`),
  };
}
