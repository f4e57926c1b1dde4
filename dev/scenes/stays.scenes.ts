import { buildStay } from '../../test/fakes/builders';
import { failDatabaseWrites, pickCountry, pickDate, press, typeText } from '../automation/page-actions';
import type { Scene } from './scene';

const TRIP_PATH = '/stay/new?countryCode=IT&entryDate=2027-06-01&exitDate=2027-06-14';

const longStay = buildStay('GS', '2019-12-28', null, {
  id: 'long',
  cities: ['King Edward Point', 'Grytviken', 'The research station at the far end of Bird Island, by the cove'],
  notes: 'A long note that runs over several lines. '.repeat(12),
});
const storedJournal = {
  stays: [
    buildStay('FR', '2026-05-01', '2026-05-10'),
    buildStay('IT', '2026-05-10', '2026-05-20', { id: 'stored', cities: ['Rome', 'Naples'] }),
  ],
};

export const scenes: Scene[] = [
  { name: 'home-empty', journal: {} },
  { name: 'home-import-sheet', journal: {}, prepare: (page) => press(page, /^Bring your history/) },
  { name: 'home-filled', journal: 'sample' },
  { name: 'home-large-journal', journal: 'large' },
  { name: 'home-no-current-stay', journal: storedJournal },
  { name: 'home-long-text', journal: { stays: [longStay] } },
  { name: 'home-reminders-off', journal: 'sample', notificationPermission: 'denied' },
  { name: 'home-end-stay', journal: 'sample', prepare: (page) => press(page, 'End stay') },
  {
    name: 'home-overlap-question',
    journal: { stays: [buildStay('PT', '2026-12-18', null), buildStay('MA', '2027-01-10', '2027-01-20')] },
  },

  { name: 'timeline-empty', journal: {}, path: '/timeline' },
  { name: 'timeline-filled', journal: 'sample', path: '/timeline' },
  {
    name: 'timeline-long-text',
    journal: { stays: [longStay, ...storedJournal.stays, buildStay('AE', '2027-01-03', null)] },
    path: '/timeline',
  },
  {
    name: 'timeline-country-filter',
    journal: 'sample',
    path: '/timeline',
    prepare: (page) => press(page, /^Country filter/),
  },
  {
    name: 'timeline-year-filter',
    journal: 'sample',
    path: '/timeline',
    prepare: (page) => press(page, /^Year filter/),
  },
  {
    name: 'timeline-no-match',
    journal: 'sample',
    path: '/timeline',
    async prepare(page) {
      await press(page, /^Year filter/);
      await press(page, '2027', 'radio');
      await press(page, /^Country filter/);
      await pickCountry(page, 'Japan');
    },
  },

  { name: 'stay-new', journal: {}, path: '/stay/new' },
  { name: 'stay-planned', journal: 'sample', path: TRIP_PATH },
  { name: 'stay-stored', journal: storedJournal, path: '/stay/stored', prepare: (page) => press(page, 'Add city') },
  { name: 'stay-long-text', journal: { stays: [longStay] }, path: '/stay/long' },
  { name: 'stay-country-list', journal: 'sample', path: '/stay/new', prepare: (page) => press(page, /^Country,/) },
  {
    name: 'stay-country-no-match',
    journal: {},
    path: '/stay/new',
    async prepare(page) {
      await press(page, /^Country,/);
      await typeText(page, 'Search countries', 'Atlantis');
    },
  },
  { name: 'stay-date-picker', journal: {}, path: TRIP_PATH, prepare: (page) => press(page, /^Exit,/) },
  {
    name: 'stay-errors',
    journal: {},
    path: '/stay/new',
    async prepare(page) {
      await pickDate(page, 'Exit', '2027-01-05');
      await press(page, 'Save');
    },
  },
  {
    name: 'stay-overlap',
    journal: 'sample',
    path: '/stay/new?countryCode=MA&exitDate=2027-01-14',
    prepare: (page) => press(page, 'Save'),
  },
  { name: 'stay-delete', journal: storedJournal, path: '/stay/stored', prepare: (page) => press(page, 'Delete stay') },
  {
    name: 'stay-discard',
    journal: {},
    path: TRIP_PATH,
    async prepare(page) {
      await typeText(page, 'Notes', 'Train from Milan');
      await press(page, 'Back');
    },
  },
  {
    name: 'stay-save-failed',
    journal: {},
    path: TRIP_PATH,
    async prepare(page) {
      await failDatabaseWrites(page);
      await press(page, 'Save');
    },
  },
  { name: 'stay-saved', journal: {}, path: '/stay/new?countryCode=JP', prepare: (page) => press(page, 'Save') },
];
