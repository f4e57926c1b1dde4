import { parseLines } from '../../../test/parse-import-lines';

const DATES = '2026-03-01,2026-03-07';
const TRIP = 'FR 2026-03-01 2026-03-07';

test.each([
  'COUNTRY,ARRIVAL,DEPARTURE',
  'Destination,Departure,Return',
  'countryCode,entryDate,exitDate',
  'country_name,start_date,end_date',
  'Country visited,Date of entry (YYYY-MM-DD),Date of exit (YYYY-MM-DD)',
  'Where,Check-in,Check-out',
  'Country (ISO 3166-1),Date in,Date out',
  'Country,Exit date,Re-entry date',
  'Countries to which you traveled,Date you left the United States,Date you returned to the United States',
  'Country,Date left UK,Date returned',
  'Land,Einreisedatum,Ausreisedatum',
  'Pays,Date d’arrivée,Date de départ',
  'País,Fecha de salida,Fecha de regreso',
  'Maa,Saapuminen,Lähtö',
  'Country,Date 1,Date 2',
])('reads the header %s', (header) => {
  expect(parseLines([header, `France,${DATES}`])).toMatchObject({ trips: [TRIP], problems: [] });
});

test.each([
  ['columns in any order', 'Departure,Days,Country,Arrival', '2026-03-07,7,France,2026-03-01'],
  ['a return column before the departure', 'Return,Departure,Country', '2026-03-07,2026-03-01,France'],
  ['a booking date', 'Booked,Country,Entry,Exit', `2025-12-01,France,${DATES}`],
  ['visa dates', 'Country,Visa start,Visa end,Entry,Exit', `France,2026-01-01,2026-12-31,${DATES}`],
  ['times and ports', 'Country,Port of entry,Entry time,Entry date,Exit date', `France,CDG,09:30,${DATES}`],
  ['an origin', 'Origin,Destination,Start,End', `Spain,France,${DATES}`],
  ['countries under From and To', 'From,To,Arrival,Departure', `Spain,France,${DATES}`],
  ['a departure country', 'Departure country,Arrival country,Start,End', `Spain,France,${DATES}`],
  ['a nationality', 'Nationality,Country,Entry,Exit', `India,France,${DATES}`],
  ['a country as name and code', 'Country code,Country,Entry,Exit', `FR,France,${DATES}`],
  ['a city that is also a country', 'City,Country,Entry,Exit', `Monaco,France,${DATES}`],
  ['a yes or no column', 'Country,Return,Arrival,Departure', `France,no,${DATES}`],
  ['a numbered list', '#,Country,Entry,Exit', `1,France,${DATES}`],
])('reads a table with %s', (_name, header, row) => {
  expect(parseLines([header, row])).toMatchObject({ trips: [TRIP], problems: [] });
});

test.each([
  [
    'two entry columns',
    ['Country,Departure,Arrival,Return', `France,2026-02-28,${DATES}`],
    '“Arrival” and “Departure”',
  ],
  ['no exit column', ['Country,Entry,Days', 'France,2026-03-01,7'], 'no column of exit dates'],
  ['a daily log', ['Date,Country', '2026-03-01,France', '2026-03-02,France'], 'no column of exit dates'],
  ['an unknown exit header', ['Country,Arrival,Flew home', `France,${DATES}`], 'no column of exit dates'],
  ['both dates in one cell', ['Country,Dates', 'France,1–7 Mar 2026'], 'no column of entry dates'],
  ['visa dates only', ['Country,Issued,Expires', `France,${DATES}`], '“Issued” and “Expires”'],
  ['three dates and no header', [`France,2025-12-01,${DATES}`], 'column 2, column 3 and column 4'],
  ['two countries and no header', [`Spain,France,${DATES}`], 'column 1 and column 2'],
  [
    'two different countries',
    ['Country,Destination,Entry,Exit', `Spain,France,${DATES}`],
    'different countries in “Country” and “Destination”',
  ],
  ['only an origin', ['From,To,Start,End', `Spain,Lyon,${DATES}`], 'no column of countries'],
  ['only a nationality', ['Nationality,City,Entry,Exit', `India,Lyon,${DATES}`], 'no column of countries'],
  [
    'several travellers',
    ['Traveller,Country,Entry,Exit', `Me,France,${DATES}`, `Partner,Spain,${DATES}`],
    'several people',
  ],
  [
    'flights',
    ['To,Departure,Arrival', 'Spain,2026-02-01 09:00,2026-02-01 12:00', 'UK,2026-02-09,2026-02-09'],
    'list of flights',
  ],
  ['only a passport country', ['Country (passport),City,Entry,Exit', `India,Lyon,${DATES}`], 'no column of countries'],
  ['airport codes', ['Destination,Start,End', `FRA,${DATES}`, `LHR,${DATES}`], 'airport or state codes'],
])('refuses a table with %s, and names the cause', (_name, lines, cause) => {
  expect(parseLines(lines)).toMatchObject({ trips: [], problems: [expect.stringContaining(cause)] });
});

test('reports a cancelled trip instead of counting it', () => {
  const { problems } = parseLines(['Country,Entry,Exit,Status', `France,${DATES},Cancelled`]);

  expect(problems).toEqual(['2: This trip is marked as cancelled.']);
});

describe('without a header', () => {
  test('finds the columns by their content', () => {
    const { stays } = parseLines([`1,${DATES},Business,FR,Trade fair`]);

    expect(stays).toMatchObject([{ countryCode: 'FR', exitDate: '2026-03-07', stayType: 'work', notes: 'Trade fair' }]);
  });

  test('reports an unreadable first row instead of taking it for a title', () => {
    const { problems } = parseLines([`Atlantis,${DATES}`, `France,${DATES}`]);

    expect(problems).toEqual(['1: “Atlantis” isn’t a country name or code.']);
  });

  test('reads a single ongoing stay', () => {
    expect(parseLines(['Portugal,2026-12-18,']).trips).toEqual(['PT 2026-12-18 null']);
  });
});

describe('details', () => {
  const parseDetails = (header, cells) =>
    parseLines([`Country,Entry,Exit,${header}`, `France,${DATES},${cells}`]).stays[0];

  test.each([
    ['"Paris, Lyon"', ['Paris', 'Lyon']],
    ['Paris, Lyon', ['Paris', 'Lyon']],
    ['"Paris, 5e; Lyon"', ['Paris, 5e', 'Lyon']],
    ['La\u00a0Rochelle', ['La Rochelle']],
  ])('reads the cities %s', (cell, cities) => {
    expect(parseDetails('City', cell).cities).toEqual(cities);
  });

  test('reads a destination beside a country as the city', () => {
    expect(parseDetails('Destination', 'Lyon').cities).toEqual(['Lyon']);
  });

  test('keeps a comma inside a city of the travel history report', () => {
    expect(parseDetails('Cities,Days,Purpose', '"Paris, 5e",7,Work').cities).toEqual(['Paris, 5e']);
  });

  test('keeps an unknown purpose in the notes', () => {
    expect(parseDetails('Purpose,Notes', 'Wedding,Rain')).toMatchObject({ stayType: 'other', notes: 'Wedding\nRain' });
  });

  test('never marks a residence stay as covered by a permit', () => {
    expect(parseDetails('Type', 'Residence')).toMatchObject({ stayType: 'residence', coveredByPermit: false });
  });

  test.each([
    ["'=SUM(A1)", '=SUM(A1)'],
    ["''+1", "'+1"],
    ["'s-Hertogenbosch", "'s-Hertogenbosch"],
  ])('removes only the apostrophe that escapes a formula from %s', (cell, notes) => {
    expect(parseDetails('Notes', cell).notes).toBe(notes);
  });

  test('reports notes past the limit instead of cutting them', () => {
    const { problems } = parseLines(['Country,Entry,Exit,Notes', `France,${DATES},${'a'.repeat(10_001)}`]);

    expect(problems).toEqual(['2: Notes can be up to 10,000 characters.']);
  });
});
