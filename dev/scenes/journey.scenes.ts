import type { Page } from 'playwright-core';

import { COUNTRIES } from '../../src/domain/countries/countries';
import { addDays } from '../../src/domain/dates/calendar-date';
import { buildStay } from '../../test/fakes/builders';
import { press } from '../automation/page-actions';
import type { Scene } from './scene';

const LONG_CITY_NAMES = ['King Edward Point', 'Grytviken', 'Bird Island Research Station', 'Leith Harbour'];

const HUNDRED_COUNTRY_STAYS = COUNTRIES.filter((_country, index) => index % 5 < 2).map(({ code }, index) => {
  const entryDate = addDays('2018-01-01', index * 30);
  return buildStay(code, entryDate, addDays(entryDate, 1 + ((index * 7) % 30)));
});

const GAP_STAYS = [
  buildStay('GS', '2026-01-10', '2026-02-20', { cities: LONG_CITY_NAMES, stayType: 'work' }),
  buildStay('VC', '2026-03-02', '2026-03-09'),
  buildStay('VC', '2026-03-11', '2026-03-20'),
  buildStay('GS', '2026-12-20', '2027-01-04'),
];

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByRole('img', { name: /^World map/ }).hover();
  await page.mouse.wheel(0, 10_000);
}

export const scenes: Scene[] = [
  { name: 'journey', path: '/journey', journal: 'sample' },
  { name: 'journey-year', path: '/journey', journal: 'sample', prepare: (page) => press(page, '2026', 'radio') },
  { name: 'journey-empty', path: '/journey', journal: { stays: [] } },
  {
    name: 'journey-planned-year',
    path: '/journey',
    journal: { stays: [buildStay('PT', '2026-12-01', '2026-12-20'), buildStay('IT', '2027-04-10', '2027-04-30')] },
    prepare: (page) => press(page, '2027', 'radio'),
  },
  { name: 'journey-one-country', path: '/journey', journal: { stays: [buildStay('SG', '2027-01-11', null)] } },
  { name: 'journey-hundred-countries', path: '/journey', journal: { stays: HUNDRED_COUNTRY_STAYS } },
  { name: 'journey-gaps', path: '/journey', journal: { stays: GAP_STAYS }, prepare: scrollToEnd },
  { name: 'journey-country', path: '/country/IT', journal: 'sample' },
  { name: 'journey-country-long-text', path: '/country/GS?year=2026', journal: { stays: GAP_STAYS } },
  { name: 'journey-country-empty', path: '/country/FR', journal: 'sample' },
];
