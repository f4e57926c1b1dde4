import { parseLines } from '../../../test/parse-import-lines';

const HEADER = ['Row', 'DATE', 'TYPE', 'LOCATION'];
const ROWS = [
  ['1', '2026-11-20', 'Arrival', 'SEA'],
  ['2', '2026-08-14', 'Departure', '840'],
  ['3', '2026-08-02', 'Arrival', 'AND'],
];
const TRIPS = ['US 2026-08-02 2026-08-14', 'US 2026-11-20 null'];

const joinCells = (rows, separator) => rows.map((cells) => cells.join(separator));
const parseRows = (rows) => parseLines(joinCells(rows, '\t'));

test.each([
  ['tabs', joinCells([HEADER, ...ROWS], '\t')],
  ['commas', joinCells([HEADER, ...ROWS], ',')],
  ['spaces', joinCells([HEADER, ...ROWS], ' ')],
  ['one cell on each line', [HEADER, ...ROWS].flat()],
  ['blank lines between cells', [HEADER, ...ROWS].flat().flatMap((cell) => [cell, ''])],
  ['one cell on each line and a missing port', ROWS.flat().filter((cell) => cell !== 'SEA')],
  ['no row numbers', ROWS.map((cells) => cells.slice(1).join('\t'))],
  [
    'reordered columns',
    [HEADER, ...ROWS].map((cells) => cells.toReversed().join('\t')).map((line) => line.replace('840', 'LOS')),
  ],
  ['the oldest row first', joinCells(ROWS.toReversed(), '\t')],
  ['dates rewritten by a spreadsheet', ['1,11/20/26,Arrival,SEA', '2,8/14/26,Departure,840', '3,8/2/26,Arrival,AND']],
  ['month names', ['1 Nov 20, 2026 Arrival SEA', '2 Aug 14, 2026 Departure 840', '3 Aug 2, 2026 Arrival AND']],
  [
    'the text of the page',
    ['Travel History', 'Country of Issuance:\tIndia', ...joinCells([HEADER, ...ROWS], '\t'), 'OMB No. 1651-0111'],
  ],
])('reads a history with %s', (_name, lines) => {
  expect(parseLines(lines)).toMatchObject({ trips: TRIPS, problems: [] });
});

test('reads a departure and a return on one date as two stays', () => {
  const rows = [
    ['1', '2026-08-20', 'Departure', 'SEA'],
    ['2', '2026-08-14', 'Arrival', 'BLA'],
    ['3', '2026-08-14', 'Departure', 'BLA'],
    ['4', '2026-08-02', 'Arrival', 'SEA'],
  ];

  expect(parseRows(rows).trips).toEqual(['US 2026-08-02 2026-08-14', 'US 2026-08-14 2026-08-20']);
});

test('asks for the entry date of a departure without an arrival', () => {
  expect(parseRows(ROWS.slice(0, 2)).errors).toMatchObject([
    { lineNumber: 2, correction: { field: 'entryDate', stay: { countryCode: 'US', exitDate: '2026-08-14' } } },
  ]);
});

test('does not leave the first arrival of a later page ongoing', () => {
  expect(parseRows([['11', '2024-01-05', 'Arrival', 'SEA']]).problems).toEqual(['1: This arrival has no departure.']);
});

test('does not pair rows across a gap in the row numbers', () => {
  expect(parseRows([ROWS[0], ROWS[1], ['5', '2025-01-05', 'Arrival', 'SEA']]).trips).toEqual(['US 2026-11-20 null']);
});

test.each([
  ['date', ['2026-13-45', 'Departure', 'SEA']],
  ['direction', ['2026-12-01', 'Depature', 'SEA']],
])('does not leave an arrival ongoing below a row with an unreadable %s', (_name, cells) => {
  const { trips, errors } = parseRows([cells, ROWS[0].slice(1)]);

  expect([trips, errors.map((error) => error.lineNumber)]).toEqual([[], [1, 2]]);
});

test.each([
  ['country names', ['1,2026-08-14,Departure,France', '2,2026-08-02,Arrival,France']],
  ['country codes', ['1,2026-08-14,Departure,FRA', '2,2026-08-02,Arrival,FRA']],
  ['a country on arrivals only', ['1,2026-08-14,Departure,CDG', '2,2026-08-02,Arrival,France']],
  ['other airports', ['Date,Type,Location', '2026-08-14,Departure,Heathrow', '2026-08-02,Arrival,Heathrow']],
])('does not read a log of crossings with %s as stays in the United States', (_name, lines) => {
  expect(parseLines(lines).trips).toEqual([]);
});
