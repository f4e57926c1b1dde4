import type { Page } from 'playwright-core';

import { buildStay } from '../../test/fakes/builders';
import { chooseFiles, failDatabaseWrites, press, typeText } from '../automation/page-actions';
import type { Scene } from './scene';

const CLEAN_TEXT = `Country,City,Arrival,Departure,Purpose
Italy,"Rome, Naples",10 Apr 2025,30 Apr 2025,Holiday
Japan,Tokyo,15 Aug 2025,14 Sep 2025,Business
Spain,Valencia,14 Sep 2025,12 Oct 2025,Study
United States,New York,12 Oct 2025,20 Nov 2025,
Mexico,Oaxaca,20 Dec 2025,8 Jan 2026,Holiday
Brazil,São Paulo,2 Feb 2026,16 Feb 2026,Business
Norway,Tromsø,1 Mar 2026,6 Mar 2026,Holiday
Portugal,Lisbon,18 Dec 2026,,Residence`;

const MESSY_TEXT = `My trips
Country,City,Entry,Exit
France,Paris,2025-03-01,
Italy,Rome,2025-04-10,2025-04-30
Korea,Seoul,2025-05-02,2025-05-09
Poland,Kraków,2025-02-30,2025-03-02
South Georgia and South Sandwich Islands,"Grytviken, King Edward Point, Leith Harbour, Stromness, Husvik",2024-12-20,2025-01-04
Chile,Punta Arenas,2025-01-02,2025-01-10
Japan,Tokyo,2024-08-15,2024-09-14
Total,,,58`;

const AMBIGUOUS_TEXT = 'Country,Arrival,Departure\nSpain,01/02/2026,03/04/2026\nGreece,05/06/2026,07/08/2026';

const I94_TEXT = `Row\tDATE\tTYPE\tLOCATION
1\t2026-11-20\tArrival\tSEA
2\t2026-08-14\tDeparture\tUnavailable
3\t2026-08-02\tArrival\tVCV
4\t2025-12-27\tArrival\tPHY`;

/** Drops the timer that would resume the import once its progress bar is past 30%. */
const PAUSE_READING_SCRIPT = `{
  const setBrowserTimeout = window.setTimeout;
  window.setTimeout = (task, delay) => {
    const percentage = document.querySelector('[role=progressbar][aria-valuenow]')?.ariaValueNow;
    if (delay !== 0 || !(percentage > 30)) return setBrowserTimeout(task, delay);
    window.setTimeout = setBrowserTimeout;
    window.isReadingPaused = true;
  };
}`;

async function chooseFile(page: Page, text: string, name = 'trips.csv'): Promise<void> {
  await chooseFiles(page, 'Choose a CSV file', [{ name, mimeType: 'text/csv', buffer: Buffer.from(text) }]);
}

async function previewFile(page: Page, text: string, name?: string): Promise<void> {
  await chooseFile(page, text, name);
  await page.getByRole('heading', { name: 'Preview' }).waitFor();
}

async function pasteText(page: Page, text: string): Promise<void> {
  await typeText(page, 'Or paste your stays', text);
  await press(page, 'Preview pasted stays');
}

async function scrollPreview(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

const PREPARATIONS: Record<string, Scene['prepare']> = {
  source: undefined,
  'paste-refused': (page) => pasteText(page, 'Country,Entry\nItaly,2025-04-10\nJapan,2025-08-15'),
  'file-refused': (page) => chooseFile(page, 'PK\x03\x04\0\0\0\0', 'Travel history for the residence application.xlsx'),
  async reading(page) {
    await page.evaluate(PAUSE_READING_SCRIPT);
    await chooseFile(page, 'Italy,10 Apr 2025,30 Apr 2025\n'.repeat(20_000));
    await page.waitForFunction('window.isReadingPaused');
  },
  'date-order': (page) => chooseFile(page, AMBIGUOUS_TEXT),
  async 'date-order-chosen'(page) {
    await chooseFile(page, AMBIGUOUS_TEXT);
    await press(page, /Day first/);
  },
  preview: (page) => previewFile(page, CLEAN_TEXT),
  'preview-problems': (page) => previewFile(page, MESSY_TEXT, 'Travel history for the residence application.csv'),
  async 'preview-problems-list'(page) {
    await previewFile(page, MESSY_TEXT);
    await scrollPreview(page, 600);
  },
  async 'preview-problems-end'(page) {
    await previewFile(page, MESSY_TEXT);
    await scrollPreview(page, 5000);
  },
  'preview-nothing-new': (page) => previewFile(page, 'Japan,2024-08-15,2024-09-14'),
  i94: (page) => pasteText(page, I94_TEXT),
  async result(page) {
    await previewFile(page, MESSY_TEXT);
    await press(page, /^Import \d/);
    await page.getByRole('button', { name: 'Undo import' }).waitFor();
  },
  async 'save-failed'(page) {
    await previewFile(page, CLEAN_TEXT);
    await failDatabaseWrites(page);
    await press(page, /^Import \d/);
  },
};

export const scenes: Scene[] = Object.entries(PREPARATIONS).map(([name, prepare]) => ({
  name: `stay-import-${name}`,
  path: '/import-stays',
  journal: { stays: [buildStay('JP', '2024-08-15', '2024-09-14')] },
  prepare,
}));
