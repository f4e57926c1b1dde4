import { parse } from 'papaparse';

import { buildStay } from '../../../test/fakes/builders';
import { formatReportCsv, formatReportText } from './format-report';

const TODAY = '2027-01-11';

const STAYS = [
  buildStay('PT', '2026-12-18', null, { cities: ['Lisbon', 'Porto'], notes: 'Private note' }),
  buildStay('CI', '2026-03-01', '2026-03-10', { stayType: 'work' }),
];

test('formats CSV with a byte order mark, ISO dates and an empty exit for an ongoing stay', () => {
  expect(formatReportCsv(STAYS, TODAY).split('\r\n')).toEqual([
    '\uFEFFCountry,Cities,Entry,Exit,Days,Purpose',
    'Portugal,Lisbon; Porto,2026-12-18,,25,Tourism',
    'Côte d’Ivoire,,2026-03-01,2026-03-10,10,Work',
  ]);
});

test('formats text as tab-separated cells', () => {
  expect(formatReportText(STAYS.slice(0, 1), TODAY).split('\r\n')).toEqual([
    'Country\tCities\tEntry\tExit\tDays\tPurpose',
    'Portugal\tLisbon; Porto\t2026-12-18\t\t25\tTourism',
  ]);
});

describe.each([
  ['CSV', formatReportCsv, ','],
  ['text', formatReportText, '\t'],
])('%s', (_formatName, formatReport, delimiter) => {
  test.each(['=1+1', '+44', '-Nord', '@home', '=A1\nB'])('escapes the formula-like cell %j', (city) => {
    const stays = [buildStay('FR', '2026-03-01', '2026-03-02', { cities: [city] })];

    const { data } = parse(formatReport(stays, TODAY), { delimiter, header: true });

    expect(data[0].Cities).toBe(`'${city}`);
  });
});
