import type { Page } from 'playwright-core';

import { buildCustomRule } from '../../test/fakes/builders';
import { failDatabaseWrites, pickCountry, press, typeText } from '../automation/page-actions';
import type { Scene } from './scene';

const newLimit = { path: '/day-limit/new', journal: 'sample' } as const;

const storedLimit = {
  path: '/day-limit/limit',
  journal: {
    ruleInstances: [
      buildCustomRule(
        {
          name: 'Central America Four Border Control Agreement, visitor permit issued on arrival',
          countryCodes: ['GT', 'SV', 'HN', 'NI', 'VC'],
          maxDayCount: 90,
          period: { kind: 'rolling', windowDayCount: 180 },
        },
        { id: 'limit' },
      ),
    ],
  },
};

async function chooseCountry(page: Page): Promise<void> {
  await press(page, 'Add country');
  await pickCountry(page, 'United Kingdom', 'checkbox');
}

async function fillTaxYear(page: Page): Promise<void> {
  await press(page, /^UK tax year/, 'radio');
  await chooseCountry(page);
  await press(page, /^Done/);
}

export const scenes: Scene[] = [
  { name: 'day-limit-new', ...newLimit },
  { name: 'day-limit-tax-year', ...newLimit, prepare: fillTaxYear },
  { name: 'day-limit-countries', ...newLimit, prepare: chooseCountry },
  {
    name: 'day-limit-month',
    ...newLimit,
    async prepare(page) {
      await fillTaxYear(page);
      await press(page, /^Year starts in/);
    },
  },
  { name: 'day-limit-errors', ...newLimit, prepare: (page) => press(page, 'Save') },
  {
    name: 'day-limit-discard',
    ...newLimit,
    async prepare(page) {
      await typeText(page, 'Name', 'Thailand visa');
      await press(page, 'Back');
    },
  },
  { name: 'day-limit-edit-long-text', ...storedLimit },
  { name: 'day-limit-delete', ...storedLimit, prepare: (page) => press(page, 'Delete limit') },
  {
    name: 'day-limit-save-error',
    ...storedLimit,
    async prepare(page) {
      await failDatabaseWrites(page);
      await press(page, 'Save');
    },
  },
  { name: 'day-limit-missing', path: '/day-limit/deleted', journal: 'sample' },
];
