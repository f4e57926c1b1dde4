import { chooseFiles, pickCountry, pickDate, press, typeText } from '../../dev/automation/page-actions';
import { chooseBackup, submitExport, submitImportPassphrase } from '../../dev/scenes/backup-actions';
import { PREVIEW_PIN, enterPin } from '../../dev/scenes/lock-options';
import { generateStays } from '../fakes/generate-stays';
import { addStay, advanceClockTo, enableRule, enterStay, readButtonText, readText } from './journal-actions';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

async function openEmptyJournal(today = '2027-01-11') {
  const { page } = await openPage({ journal: 'empty', today });
  await press(page, 'I understand');
  return page;
}

test('warns a second-home owner when extending one of four trips breaks the next', async () => {
  const page = await openEmptyJournal('2027-01-09');
  await enableRule(page, 'Schengen 90/180');
  await addStay(page, 'Spain', '2027-01-10', '2027-02-23');
  await addStay(page, 'Spain', '2027-04-10', '2027-05-24');
  await addStay(page, 'Spain', '2027-07-09', '2027-08-22');
  await addStay(page, 'Spain', '2027-10-07', '2027-11-20');
  await readButtonText(page, /^Spain 7 Oct/);
  expect(await page.getByText('Fits', { exact: true }).count()).toBe(4);

  await press(page, /^Spain 10 Jan/);
  await pickDate(page, 'Exit', '2027-02-26');

  expect(await readText(page, /goes over/)).toContain('your Spain trip in April goes over the limit from 22 May');
});

test('counts only the weekends of a German permit holder, and lists them in a report', async () => {
  const page = await openEmptyJournal();
  await enableRule(page, 'Schengen 90/180');
  await enterStay(page, 'Germany', '2016-09-01', null);
  await press(page, 'Residence', 'radio');
  await press(page, /residence permit/, 'switch');
  await press(page, 'Save');
  await addStay(page, 'France', '2026-11-06', '2026-11-08');
  await press(page, 'Split Germany around the trip');
  await addStay(page, 'Türkiye', '2019-05-03', '2019-05-05');
  await press(page, 'Split Germany around the trip');
  expect(await readButtonText(page, /^Schengen 90\/180/)).toContain('87 days left');

  await press(page, 'Journey', 'tab');
  await press(page, /report/i);
  await press(page, 'Copy text');
  await readText(page, /copied/i);

  const report = await page.evaluate(() => window.previewServices.systemActions.clipboardText);
  expect(report.split(/\r?\n/).map((line) => line.split('\t').slice(0, 4).join())).toEqual([
    'Country,Cities,Entry,Exit',
    'Germany,,2026-11-08,',
    'France,,2026-11-06,2026-11-08',
    'Germany,,2019-05-05,2026-11-06',
    'Türkiye,,2019-05-03,2019-05-05',
    'Germany,,2016-09-01,2019-05-03',
  ]);
});

test('reweights the days of a Canadian in Florida at New Year', async () => {
  const page = await openEmptyJournal('2026-12-31');
  await enableRule(page, 'U.S. substantial presence');
  await addStay(page, 'United States', '2025-11-01', '2026-03-31');
  await addStay(page, 'United States', '2026-11-01', null);
  // 151 days in 2026 and 61 in 2025.
  expect(await readButtonText(page, /^U\.S\. presence 2026/)).toContain('171.33');

  await advanceClockTo(page, '2027-01-01');

  // 1 + 151 / 3 + 61 / 6
  expect(await readButtonText(page, /^U\.S\. presence 2027/)).toContain('61.50');
});

test('moves the 300 stays and 25 visas of a nomad to a new phone', async () => {
  const page = await openEmptyJournal();
  const rows = generateStays(300, '2026-12-01').map((stay) => [stay.countryCode, stay.entryDate, stay.exitDate].join());
  await press(page, /^Bring your history/);
  await press(page, /^Import stays/);
  await chooseFiles(page, 'Choose a CSV file', [
    { name: 'trips.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) },
  ]);
  await press(page, 'Import 300 stays');
  await press(page, 'View timeline');
  await addStay(page, 'Thailand', '2026-12-01', null);
  await addStay(page, 'Vietnam', '2027-01-05', null);
  await press(page, 'End Thailand on 5 Jan');
  await press(page, 'Documents', 'tab');
  for (let visaNumber = 1; visaNumber <= 25; visaNumber++) {
    await page
      .getByRole('button', { name: /^Add (a )?document/ })
      .first()
      .click();
    await press(page, 'Visa', 'radio');
    await typeText(page, 'Title', `Visa ${visaNumber}`);
    await press(page, /^Issued by,/);
    await pickCountry(page, 'Thailand');
    await pickDate(page, 'Expires', `${2027 + visaNumber}-06-01`);
    await press(page, 'Save');
  }
  await press(page, 'Home', 'tab');
  await press(page, 'Settings');
  await press(page, 'Lock with a PIN', 'switch');
  await enterPin(page, PREVIEW_PIN);
  await enterPin(page, PREVIEW_PIN);
  await press(page, /^Export backup/);
  const download = page.waitForEvent('download');
  await submitExport(page);
  await enterPin(page, PREVIEW_PIN);
  const backup = Buffer.concat(await (await (await download).createReadStream()).toArray());

  const newPhone = await openEmptyJournal();
  await press(newPhone, /^Bring your history/);
  await press(newPhone, /^Import backup/);
  await chooseBackup(newPhone, backup);
  await submitImportPassphrase(newPhone);
  await press(newPhone, 'Restore backup');
  await press(newPhone, 'Go to Home');

  expect(await readButtonText(newPhone, /^Current stay/)).toContain('Vietnam');
  await press(newPhone, 'Timeline', 'tab');
  expect(await readText(newPhone, /stays · /)).toMatch(/^302 stays/);
  await press(newPhone, 'Documents', 'tab');
  expect(await readText(newPhone, /^\d+ documents/)).toMatch(/^25 documents/);
});
