import fc from 'fast-check';

import { IMPORT_TODAY as today } from '../../../test/parse-import-lines';
import { COUNTRIES } from '../countries/countries';
import { addDays } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { validateStay } from '../stays/stay-schema';
import { parseStayImport, parseStayImportInSteps } from './parse-stay-import';
import { completeSteps } from './steps';

const PARAMETERS = { seed: 8, numRuns: 500 };
const HEADER = ['Country', 'Entry', 'Exit', 'Notes'];

const delimiterArbitrary = fc.constantFrom(',', ';', '\t');
const lineEndingArbitrary = fc.constantFrom('\n', '\r\n', '\r');
const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...HEADER, 'Arrival', 'Departure', 'France', 'NA', '1', 'SEA', 'Total', '', '"', '""', '\uFEFF'),
  fc.constantFrom('2026-03-01', '2026-02-30', '01/02/26', '13/02/2026', '02/13/2026', '5 Jan 2026', '46098'),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const messyTextArbitrary = fc
  .tuple(fc.array(fc.array(fragmentArbitrary, { maxLength: 5 })), delimiterArbitrary, lineEndingArbitrary)
  .map(([rows, delimiter, lineEnding]) => rows.map((cells) => cells.join(delimiter)).join(lineEnding));

const tripArbitrary = fc.record({
  country: fc.constantFrom(...COUNTRIES.filter(({ name }) => name !== 'Congo')),
  entryDate: fc.integer({ min: 0, max: 9000 }).map((dayCount) => addDays('2000-01-01', dayCount)),
  nightCount: fc.integer({ min: 0, max: 120 }),
  notes: fc.string({ unit: fc.constantFrom('a', 'é', ' ', ',', ';', '\t', '"', '\n') }),
  defect: fc.constantFrom(null, null, 'country', 'date'),
});

test('never throws, and returns only valid stays, whatever the text', () => {
  fc.assert(
    fc.property(fc.oneof(messyTextArbitrary, fc.string({ unit: 'binary' })), (text) => {
      const { stays } = parseStayImport(text, { today });

      expect(stays.flatMap((stay) => Object.values(validateStay(stay, { today })))).toEqual([]);
    }),
    { ...PARAMETERS, numRuns: 3000 },
  );
});

test('lists each line below a header once, as a stay, an error or a heading', () => {
  const rowsArbitrary = fc.array(
    fc.array(
      fragmentArbitrary.filter((cell) => !/["\r\n]/.test(cell)),
      { maxLength: 5 },
    ),
  );
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const lines = [HEADER, ['Peru', '2026-01-01', '2026-01-02'], ...rows].map((cells) => cells.join(','));
      const outcome = completeSteps(parseStayImportInSteps(lines.join('\n'), { today, dateOrder: 'day-first' }));
      fc.pre(outcome.status === 'parsed');

      const listedNumbers = Object.values(outcome.parsedImport).flatMap((items) =>
        items.map((item) => item.lineNumber),
      );
      const dataLineNumbers = lines.flatMap((line, index) => (/[\p{L}\p{N}]/u.test(line) ? [index + 1] : []));
      expect(listedNumbers).toEqual(expect.arrayContaining(dataLineNumbers));
      expect(new Set(listedNumbers).size).toBe(listedNumbers.length);
    }),
    PARAMETERS,
  );
});

test('reads each valid row exactly, and reports each defective row at its line', () => {
  const formatArbitrary = fc.constantFrom(String, formatDate, (date) => `${date}T23:30:00Z`);
  const tripsArbitrary = fc.array(tripArbitrary, { minLength: 1 });
  fc.assert(
    fc.property(
      tripsArbitrary,
      delimiterArbitrary,
      lineEndingArbitrary,
      formatArbitrary,
      (trips, delimiter, lineEnding, format) => {
        const expected = { stays: [], errors: [] };
        let text = HEADER.join(delimiter);
        for (const { country, entryDate, nightCount, notes, defect } of trips) {
          const lineNumber = text.split('\n').length + 1;
          const exitDate = addDays(entryDate, nightCount);
          const name = defect === 'country' ? 'Atlantis' : country.name;
          const cells = [name, format(entryDate), defect === 'date' ? 'soon' : format(exitDate), notes];
          text += `\n${cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter)}`;
          if (defect) expected.errors.push({ lineNumber });
          else expected.stays.push({ lineNumber, countryCode: country.code, entryDate, exitDate, notes: notes.trim() });
        }

        expect(parseStayImport(text.replaceAll('\n', lineEnding), { today })).toMatchObject(expected);
      },
    ),
    PARAMETERS,
  );
});
