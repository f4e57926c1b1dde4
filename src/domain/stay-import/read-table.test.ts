import { parseLines } from '../../../test/parse-import-lines';

const HEADER = 'Country,Entry,Exit,Notes';
const FRANCE = 'France,2026-03-01,2026-03-07,';
const ITALY = 'Italy,2026-04-10,2026-04-30,';
const ATLANTIS = 'Atlantis,2026-05-01,2026-05-02,';
const TRIPS = ['FR 2026-03-01 2026-03-07', 'IT 2026-04-10 2026-04-30'];

const replaceCommas = (delimiter) => [HEADER, FRANCE, ITALY].map((line) => line.replaceAll(',', delimiter));

test.each([
  ['semicolons', replaceCommas(';')],
  ['tabs', replaceCommas('\t')],
  ['spaces after commas', replaceCommas(', ')],
  ['a Markdown table', ['```', ...replaceCommas(' | ').toSpliced(1, 0, '---|---|---|---'), '```']],
  ['a separator hint', ['sep=;', ...replaceCommas(';')]],
  ['mixed line endings', [`${HEADER}\r${FRANCE}\r\n${ITALY}\r\n\x1a`]],
  ['a title with other delimiters', ['Trips; by me; for 2026', 'Exported,2026-12-01', '', HEADER, FRANCE, ITALY]],
  ['a title and no header', ['My trips', FRANCE, ITALY]],
  ['empty rows', [...Array(200).fill(',,,'), HEADER, '', FRANCE, ' , ,,', ITALY, '']],
  ['year headings', [HEADER, '2025,,,', FRANCE, '2026', ITALY]],
  ['totals', [HEADER, FRANCE, 'Total 2025,,,7', ITALY, ',,Total days:,28']],
  ['a repeated header', [HEADER, FRANCE, `\uFEFF${HEADER}`, ITALY]],
  ['a header that was sorted among the rows', [FRANCE, HEADER, ITALY]],
  ['a second table with other columns', [HEADER, FRANCE, 'Exit,Entry,Country', '2026-04-30,2026-04-10,Italy']],
  ['missing last cells', [HEADER, FRANCE.slice(0, -1), ITALY]],
  ['a stray control character', [HEADER, `${FRANCE}a\0b`, ITALY]],
  [
    'more commas than semicolons',
    ['France;March 1, 2026;March 7, 2026;a, b', 'Italy;April 10, 2026;April 30, 2026;c, d'],
  ],
])('reads a file with %s', (_name, lines) => {
  expect(parseLines(lines)).toMatchObject({ trips: TRIPS, problems: [] });
});

test('reads a quoted cell that follows a space', () => {
  expect(parseLines(['France, "March 1, 2026", "March 7, 2026"']).trips).toEqual([TRIPS[0]]);
});

test('keeps unquoted commas in the last column', () => {
  expect(parseLines([HEADER, `${FRANCE}Paris, then Lyon`]).stays[0].notes).toBe('Paris, then Lyon');
});

test('reads a stay whose notes mention a total', () => {
  expect(parseLines([HEADER, `${FRANCE}Total eclipse`]).trips).toEqual([TRIPS[0]]);
});

test('reports a row with a country and no dates, even when its notes mention a total', () => {
  expect(parseLines([HEADER, FRANCE, 'Chile,,,Total eclipse']).problems).toEqual(['3: The entry date is missing.']);
});

test.each([
  ['no city cell', 'Country,City,Entry,Exit', 'France,Paris,2026-03-01,2026-03-07', 'Italy,2026-04-10,2026-04-30'],
  ['no booking cell', 'Country,Booked,Entry,Exit', 'France,2026-01-01,2026-03-01,2026-03-07', ITALY.slice(0, -1)],
  ['an extra comma', HEADER, FRANCE, 'Italy,2026-04-10,,2026-04-30'],
])('reports a row with %s instead of reading it as ongoing', (_name, ...lines) => {
  expect(parseLines(lines).problems).toEqual(['3: A date is in the wrong column. A cell is missing or extra.']);
});

describe('quotes', () => {
  test('counts the lines inside a quoted cell', () => {
    const { stays, errors } = parseLines([HEADER, `${FRANCE}"One`, '', 'Two"', ATLANTIS]);

    expect([stays[0].notes, errors[0].lineNumber]).toEqual(['One\n\nTwo', 5]);
  });

  test('reads a quoted cell of several hundred lines', () => {
    expect(parseLines([HEADER, `${FRANCE}"${'a\n'.repeat(600)}"`, ITALY])).toMatchObject({
      trips: TRIPS,
      problems: [],
    });
  });

  test.each([
    ['no later quote', ITALY],
    ['a later quoted cell', `${ITALY}"Rome"`],
    ['a later stray quote', `${ITALY}12"`],
  ])('loses only the line with an unclosed quote, given %s', (_name, lastLine) => {
    expect(parseLines([HEADER, 'Peru,2026-01-01,2026-01-02,"Lima', FRANCE, lastLine])).toMatchObject({
      trips: TRIPS,
      problems: [expect.stringContaining('2: A quotation mark')],
    });
  });
});

describe('limits', () => {
  test('accepts 20,000 rows below a title and a header', () => {
    expect(parseLines(['My trips', HEADER, ...Array(20_000).fill(FRANCE), '']).stays).toHaveLength(20_000);
  });

  test('does not count the lines inside a quoted cell as rows', () => {
    expect(parseLines([HEADER, ...Array(8000).fill(`${FRANCE}"a\n""b""\nc"`)]).stays).toHaveLength(8000);
  });

  test.each([20_001, 100_000])('refuses %d rows', (rowCount) => {
    expect(parseLines([HEADER, ...Array(rowCount).fill(`${FRANCE}"a"`)])).toMatchObject({
      trips: [],
      problems: [expect.stringContaining('up to 20,000 rows')],
    });
  });

  test('refuses text past 5 MB', () => {
    expect(parseLines([FRANCE + 'a'.repeat(5 * 1024 * 1024)]).problems).toEqual([
      expect.stringContaining('up to 5 MB'),
    ]);
  });
});

test.each([
  ['a workbook', 'PK\x03\x04\x14\0\x06\0', 'Save it as CSV, or copy the cells and paste them'],
  ['a PDF', '%PDF-1.7', 'Save it as CSV'],
  ['a web page', '<html><table>', 'Save it as CSV'],
  ['a backup', '{"format":"journal-backup","version":1}', 'Import backup'],
  ['nothing', '', 'No stays were found'],
  ['only a header', HEADER, 'No stays were found'],
  ['sentences', 'I went to France in March.', 'No stays were found'],
])('refuses %s with advice', (_name, text, advice) => {
  expect(parseLines([text]).problems).toEqual([expect.stringContaining(advice)]);
});
