import type { Page } from 'playwright-core';

import { pickDate, press } from '../automation/page-actions';
import { createLockOptions, enterPin } from './lock-options';
import type { Scene } from './scene';

function buildReportScene(name: string, prepare?: Scene['prepare']): Scene {
  return { name, path: '/report', journal: 'sample', prepare };
}

async function chooseCustomDates(page: Page, startDate: string, endDate: string): Promise<void> {
  await press(page, /^Dates,/);
  await press(page, 'Custom', 'radio');
  await pickDate(page, 'From', startDate);
  await pickDate(page, 'To', endDate);
}

export const scenes: Scene[] = [
  buildReportScene('report'),
  buildReportScene('report-dates', (page) => press(page, /^Dates,/)),
  buildReportScene('report-countries', async (page) => {
    await press(page, /^Countries,/);
    await press(page, 'Italy', 'checkbox');
    await press(page, 'Japan', 'checkbox');
  }),
  buildReportScene('report-custom', (page) => chooseCustomDates(page, '2026-08-01', '2026-09-30')),
  buildReportScene('report-reversed-dates', (page) => chooseCustomDates(page, '2026-08-01', '2026-07-01')),
  buildReportScene('report-empty', (page) => chooseCustomDates(page, '2020-01-01', '2020-12-31')),
  buildReportScene('report-copied', (page) => press(page, 'Copy text')),
  {
    name: 'report-pin',
    path: '/report',
    ...createLockOptions(),
    async prepare(page) {
      await enterPin(page);
      await press(page, 'Share CSV');
    },
  },
  buildReportScene('report-busy', async (page) => {
    await page.evaluate('previewServices.sharing.shareFile = () => new Promise(() => {}); undefined');
    await press(page, 'Share CSV');
  }),
  buildReportScene('report-error', async (page) => {
    await page.evaluate(() => {
      window.previewServices.fileStorage.availableByteCount = 0;
    });
    await press(page, 'Share CSV');
  }),
];
