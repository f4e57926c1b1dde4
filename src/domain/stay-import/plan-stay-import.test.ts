import fc from 'fast-check';

import { buildStay } from '../../../test/fakes/builders';
import { IMPORT_TODAY as today, parseLines } from '../../../test/parse-import-lines';
import { addDays } from '../dates/calendar-date';
import { areStaysOverlapping } from '../stays/overlaps';
import { planStayImport } from './plan-stay-import';
import { completeSteps } from './steps';

function planImport({ stays, errors = [] }, journalStays = []) {
  const options = { journalStays, corrections: new Map(), today };
  return completeSteps(planStayImport({ stays, errors, ignoredLines: [] }, options));
}

const planLines = (lines, journalStays) => planImport(parseLines(['Country,Entry,Exit,City', ...lines]), journalStays);

describe('duplicates', () => {
  test('skips a trip that the journal has, whatever its details', () => {
    const plan = planLines(['France,2026-03-01,2026-03-07,Lyon'], [buildStay('FR', '2026-03-01', '2026-03-07')]);

    expect(plan).toMatchObject({ additions: [], duplicates: [{ lineNumber: 2 }] });
  });

  test('skips a repeated row', () => {
    const plan = planLines(['France,2026-03-01,2026-03-07,Lyon', 'FR,1 Mar 2026,7 Mar 2026,Lyon']);

    expect(plan.duplicates).toMatchObject([{ lineNumber: 3 }]);
  });

  test('keeps two rows that differ only in their city', () => {
    const plan = planLines(['France,2026-03-01,2026-03-07,Lyon', 'France,2026-03-01,2026-03-07,Nice']);

    expect(plan.additions).toHaveLength(2);
  });

  test('skips an ongoing row whose stay has since been ended', () => {
    const plan = planLines(['France,2026-03-01,,'], [buildStay('FR', '2026-03-01', '2026-03-07')]);

    expect(plan.additions).toEqual([]);
  });

  test('adds an ongoing row that starts on the date of a day trip in the same file', () => {
    const lines = ['France,2026-03-01,2026-03-01,', 'France,2026-03-01,,'];

    const plan = planLines(lines, [buildStay('FR', '2026-03-01', '2026-03-01')]);

    expect(plan.additions).toMatchObject([{ stay: { exitDate: null } }]);
  });

  test('does not ask again about an I-94 row that the user has completed', () => {
    const plan = planImport(parseLines(['1\t2026-08-14\tDeparture\tSEA']), [
      buildStay('US', '2026-08-02', '2026-08-14'),
    ]);

    expect(plan).toMatchObject({ errors: [], duplicates: [{ entryDate: '2026-08-02' }] });
  });
});

describe('a row without an exit', () => {
  test('names the next stay that it would run across', () => {
    const plan = planLines(['France,2025-03-01,,', 'Italy,2025-04-10,,', 'Spain,2025-06-01,,']);

    expect(plan.additions.map(({ nextStay }) => nextStay?.countryCode)).toEqual(['IT', 'ES', undefined]);
  });

  test('names a later stay of the journal', () => {
    const plan = planLines(['France,2025-03-01,,'], [buildStay('IT', '2026-04-10', '2026-04-30')]);

    expect(plan.additions[0].nextStay.countryCode).toBe('IT');
  });

  test('is not in conflict with a planned stay', () => {
    const plan = planLines(['France,2026-12-01,,', 'Italy,2027-04-10,2027-04-30,']);

    expect(plan.additions.map(({ nextStay }) => nextStay)).toEqual([undefined, undefined]);
  });
});

test('marks exactly the additions that overlap another stay', () => {
  const staysArbitrary = fc.array(
    fc.tuple(fc.integer({ min: -12, max: 3 }), fc.option(fc.integer({ min: 0, max: 4 }))),
    {
      maxLength: 6,
    },
  );
  const buildStays = (countryCode, spans) =>
    spans.map(([offset, nightCount], index) => {
      const exitDate = nightCount === null ? null : addDays(today, offset + nightCount);
      return buildStay(countryCode, addDays(today, offset), exitDate, { lineNumber: index, notes: String(index) });
    });

  fc.assert(
    fc.property(staysArbitrary, staysArbitrary, (importedSpans, journalSpans) => {
      const stays = buildStays('FR', importedSpans);
      const journalStays = buildStays('IT', journalSpans);

      const { additions } = planImport({ stays }, journalStays);

      const hasOverlap = (stay) =>
        [...stays, ...journalStays].some((other) => other !== stay && areStaysOverlapping(stay, other, today));
      expect(additions.map(({ overlappingStay }) => overlappingStay !== undefined)).toEqual(stays.map(hasOverlap));
    }),
    { seed: 8, numRuns: 3000 },
  );
});
