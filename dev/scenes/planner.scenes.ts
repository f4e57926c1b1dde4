import type { Page } from 'playwright-core';

import { addDays } from '../../src/domain/dates/calendar-date';
import {
  buildCustomRule,
  buildDocument,
  buildSchengenRule,
  buildStay,
  buildUsPresenceRule,
} from '../../test/fakes/builders';
import { press, typeText } from '../automation/page-actions';
import type { Scene } from './scene';

const path = '/planner/schengen_90_180';
const ruleInstances = [buildSchengenRule()];

const overLimitJournal = {
  ruleInstances,
  documents: [buildDocument({ expiryDate: '2027-09-01' })],
  stays: [
    buildStay('ES', '2027-01-10', '2027-02-26', { id: 'january' }),
    buildStay('ES', '2027-04-10', '2027-05-24', { id: 'april' }),
    buildStay('GR', '2027-09-09', '2027-09-22', { id: 'september' }),
    buildStay('JP', '2027-10-07', null),
  ],
};

const longNameRule = buildCustomRule(
  {
    name: 'Days of tax residence in the United Kingdom, counted at midnight',
    countryCodes: ['GB'],
    maxDayCount: 182,
    period: { kind: 'annual', startMonth: 4, startDay: 6 },
    countingMethod: 'midnight',
  },
  { id: 'limit' },
);

const weeklyStays = Array.from({ length: 20 }, (_, index) =>
  buildStay('FR', addDays('2027-01-18', index * 7), addDays('2027-01-22', index * 7)),
);

async function findDates(page: Page, dayCountText: string): Promise<void> {
  await press(page, /^Find dates for a trip/);
  await typeText(page, 'Trip length in days', dayCountText);
}

async function scrollToPlannedStays(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Coming up' }).evaluate((heading) => heading.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'planner-today', path, journal: 'sample' },
  { name: 'planner-no-stays', path, journal: { ruleInstances } },
  {
    name: 'planner-selected',
    path,
    journal: 'sample',
    async prepare(page) {
      await press(page, 'Next month');
      await press(page, /^Mon 8 Feb/, 'radio');
    },
  },
  { name: 'planner-no-days', path, journal: { ruleInstances, stays: [buildStay('FR', '2026-10-05', '2027-01-02')] } },
  { name: 'planner-long-text', path: '/planner/limit', journal: { ruleInstances: [longNameRule] } },
  { name: 'planner-months', path, journal: 'sample', prepare: (page) => press(page, /^Month,/) },
  { name: 'planner-find-dates', path, journal: 'sample', prepare: (page) => findDates(page, '60') },
  { name: 'planner-find-dates-none', path, journal: 'sample', prepare: (page) => findDates(page, '120') },
  {
    name: 'planner-trip-length',
    path,
    journal: 'sample',
    async prepare(page) {
      await findDates(page, '60');
      await press(page, 'Show on calendar');
    },
  },
  { name: 'planner-rule-off', path, journal: {} },
  { name: 'planner-missing', path: '/planner/deleted', journal: {} },
  {
    name: 'planner-verdict-fits',
    path: '/stay/new?countryCode=FR&entryDate=2027-03-01&exitDate=2027-03-14',
    journal: 'sample',
  },
  { name: 'planner-verdict-breaks-trip', path: '/stay/january', journal: overLimitJournal },
  { name: 'planner-verdict-goes-over', path: '/stay/april', journal: overLimitJournal },
  { name: 'planner-verdict-passport', path: '/stay/september', journal: overLimitJournal },
  {
    name: 'planner-verdict-us',
    path: '/stay/new?countryCode=US&entryDate=2027-02-01&exitDate=2027-08-31',
    journal: { ruleInstances: [buildUsPresenceRule()] },
  },
  { name: 'planner-home-fits', journal: 'sample', prepare: scrollToPlannedStays },
  { name: 'planner-home-goes-over', journal: overLimitJournal, prepare: scrollToPlannedStays },
  { name: 'planner-home-many', journal: { ruleInstances, stays: weeklyStays }, prepare: scrollToPlannedStays },
];
