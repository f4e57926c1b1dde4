import { parseLines } from '../../../test/parse-import-lines';

const parseEntry = (text) => parseLines(['Country\tEntry\tExit', `France\t${text}\t`]);
const parseExit = (text) => parseLines(['Country\tEntry\tExit', `France\t2026-01-20\t${text}`]);

test.each([
  ...['2026-03-17', '2026/3/17', '2026.03.17', '20260317', '2026年3月17日', '2026. 03. 17.', '２０２６-０３-１７'],
  ...[
    '17/03/2026',
    '3/17/2026',
    '17.3.26',
    '17-03-26',
    '17. 3. 2026',
    '17 / 03 / 2026',
    "'2026-03-17",
    '="2026-03-17"',
  ],
  ...['17 March 2026', '17-Mar-26', '17MAR2026', '17MAR26', 'Mar. 17, 2026', 'Mar 17 ’26', 'Mar-17-26', '2026-Mar-17'],
  ...['17th March 2026', 'March 17th, 2026', 'the 17th of March 2026', 'Tuesday, March 17, 2026', 'Tue 17/03/2026'],
  ...[
    '17. März 2026',
    'mar. 17 mars 2026',
    '17 de marzo de 2026',
    '17 marca 2026 r.',
    '17 марта 2026 г.',
    '17 mrt 2026',
  ],
  ...['46098', '46098.95', '2026-03-17 (Tue)', '\u200e17/\u200e03/\u200e2026'],
])('reads the date %s', (text) => {
  expect(parseEntry(text).trips).toEqual(['FR 2026-03-17 null']);
});

test.each([
  ...['2026-03-17T23:30:00-08:00', '2026-03-17T00:15:00.000Z', '2026-03-17 00:15:00+1300', '2026-03-17 23:59 UTC'],
  ...['3/17/2026 11:45 PM', '17.03.2026 14.30', '17/03/2026 14h30', '17.03.2026, 14:30 Uhr', 'March 17, 2026 at 9pm'],
  ...['Tue Mar 17 2026 00:30:00 GMT+0100 (Central European Time)', 'Tue Mar 17 23:00:00 PST 2026', '17-Mar-26 08:00'],
])('drops the time of %s without converting its zone', (text) => {
  expect(parseEntry(text).trips).toEqual(['FR 2026-03-17 null']);
});

test('reads a two-digit year far ahead as the last century', () => {
  expect(parseEntry('17-Mar-98').trips).toEqual(['FR 1998-03-17 null']);
});

test.each([
  ...['17 March', 'March 2026', 'Mar-26', '2026', '17/03', '3-17 Mar', 'Mar 3-17', '3 to 17 Mar', '10-12/03'],
  ...['1–7 Mar 2026', 'Mar 3-17, 2026', '2026-03-01 - 2026-03-07', '2026-03-01 10:00 - 2026-03-07', '2026-03-17?'],
  ...['before 17 Mar 2026', '17 listopada 2026', '1773705600', '12345', '#######', '17/03/202', '2026-03-177'],
])('reports %s, which is not one whole date', (text) => {
  expect(parseEntry(text).problems).toEqual([expect.stringContaining(`2: The entry date “${text}” can’t be read.`)]);
});

test.each(['2026-02-30', '2026-13-01', '31/31/2026', '29 Feb 2026', '0000-00-00'])(
  'reports the impossible %s',
  (text) => {
    expect(parseEntry(text).problems).toEqual([`2: “${text}” isn’t a date on the calendar.`]);
  },
);

test.each(['', ' ', '-', '–', '—', 'Present', 'ongoing', 'still here', 'N/A', 'heute'])(
  'reads the exit "%s" as ongoing',
  (text) => {
    expect(parseExit(text).trips).toEqual(['FR 2026-01-20 null']);
  },
);

test.each(['?', 'unknown', '#REF!', 'spring', '0'])(
  'reports the exit "%s" instead of leaving the stay open',
  (text) => {
    expect(parseExit(text).problems).toEqual([expect.stringContaining(`2: The exit date “${text}” can’t be read.`)]);
  },
);

test.each([
  ['1899-12-30', 'from 1900'],
  ['2028-06-01', 'more than a year from today'],
])('applies the limits of the stay editor to %s', (text, message) => {
  expect(parseEntry(text).problems).toEqual([expect.stringContaining(message)]);
});
