import { parseLines } from '../../../test/parse-import-lines';

const AMBIGUOUS_ROW = 'Spain,01/02/2026,03/04/2026';

test('returns neither stays nor errors while both orders fit', () => {
  const result = parseLines([AMBIGUOUS_ROW, 'Italy,2026-05-01,2026-05-02', 'Atlantis,01/02/2026,03/04/2026']);

  expect(result).toMatchObject({ stays: [], errors: [], requiresDateOrder: true });
});

test.each([
  ['day-first', 'ES 2026-02-01 2026-04-03'],
  ['month-first', 'ES 2026-01-02 2026-03-04'],
])('applies the answer %s', (dateOrder, trip) => {
  expect(parseLines([AMBIGUOUS_ROW], { dateOrder }).trips).toEqual([trip]);
});

test('applies the order of the last row to the rows before it', () => {
  const { trips } = parseLines([...Array(500).fill(AMBIGUOUS_ROW), 'Italy,07/14/2026,07/28/2026']);

  expect(trips[0]).toBe('ES 2026-01-02 2026-03-04');
});

test('asks about dates with dots too', () => {
  expect(parseLines(['Spain;01.02.2026;03.04.2026']).requiresDateOrder).toBe(true);
});

test('does not ask when both orders give the same dates', () => {
  expect(parseLines(['Spain,02/02/2026,03/03/2026']).trips).toEqual(['ES 2026-02-02 2026-03-03']);
});

test('rules out an order in which the exit precedes the entry', () => {
  expect(parseLines(['Spain,10/02/2026,01/03/2026']).trips).toEqual(['ES 2026-02-10 2026-03-01']);
});

test('asks when a mistyped row would turn short trips into long ones', () => {
  const result = parseLines([
    'Spain,03/01/2026,03/07/2026',
    'Italy,05/02/2026,05/09/2026',
    'Peru,08/01/2026,07/09/2026',
  ]);

  expect(result.requiresDateOrder).toBe(true);
});

test('asks when another row is reversed in both orders, as in swapped columns', () => {
  expect(parseLines(['Spain,01/03/2026,10/02/2026', 'Italy,09/05/2026,02/05/2026']).requiresDateOrder).toBe(true);
});

describe('a file with dates in both orders', () => {
  const LINES = [
    'Italy,14/07/2026,28/07/2026',
    'Peru,20/08/2026,25/08/2026',
    'Chile,09/14/2026,09/20/2026',
    AMBIGUOUS_ROW,
  ];

  test('reads only the rows that can have only the prevailing order', () => {
    expect(parseLines(LINES).trips).toEqual(['IT 2026-07-14 2026-07-28', 'PE 2026-08-20 2026-08-25']);
  });

  test('names the conflict on the other rows', () => {
    expect(parseLines(LINES).problems).toEqual([
      '3: “09/14/2026” is written month first, but other dates are day first.',
      '4: These dates read two ways, because line 1 is written day first and line 3 month first.',
    ]);
  });
});

test('refuses two-digit years that could come first', () => {
  expect(parseLines(['Spain,26/03/01,26/03/07', 'Italy,26/04/10,26/04/15']).problems).toEqual([
    '1: “26/03/01” on line 1 could start or end with the year. Write the years with four digits.',
  ]);
});

test('reads two-digit years that come last', () => {
  expect(parseLines(['Spain,14/04/26,20/04/26']).trips).toEqual(['ES 2026-04-14 2026-04-20']);
});
