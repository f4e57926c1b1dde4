import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chooseFiles, press } from '../../dev/automation/page-actions';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

const FILE_NAME = 'semicolons-title-row.csv';
const FILE_BYTES = readFileSync(path.join(__dirname, '../fixtures/import', FILE_NAME));

const openImport = () => openPage({ path: '/import-stays', journal: { stays: [] } });
const chooseFile = (page, buffer) =>
  chooseFiles(page, 'Choose a CSV file', [{ name: FILE_NAME, mimeType: 'text/csv', buffer }]);
const readText = (page, text) => page.getByText(text).first().textContent();

test('imports a file into the timeline without a network request', async () => {
  const { page, externalRequests, errors } = await openImport();

  await chooseFile(page, FILE_BYTES);
  await press(page, 'Import 3 stays');
  await press(page, 'View timeline');

  expect(await readText(page, /İzmir/)).toContain('20 May – 2 Jun');
  expect([...externalRequests, ...errors]).toEqual([]);
});

test('adds nothing when the same file is imported after a restart', async () => {
  const { page } = await openImport();
  await chooseFile(page, FILE_BYTES);
  await press(page, 'Import 3 stays');
  await page.getByText('3 stays imported').waitFor();
  await page.reload();

  await chooseFile(page, FILE_BYTES);

  expect(await readText(page, /to add$/)).toBe('Nothing to add');
});

test('mounts only the visible rows of 20,000', async () => {
  const { page } = await openImport();
  await chooseFile(page, Buffer.from(`Country,Entry,Exit\n${'Atlantis,2026-03-01,2026-03-07\n'.repeat(20_000)}`));

  await press(page, 'Show all 20,000');
  await page.getByText('Line 7:').waitFor();

  expect(await page.getByText(/^Line [\d,]+:$/).count()).toBeLessThan(50);
});
