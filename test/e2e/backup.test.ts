import { readFileSync } from 'node:fs';

import { press, typeText } from '../../dev/automation/page-actions';
import {
  PREVIEW_PASSPHRASE,
  chooseBackup,
  submitExport,
  submitImportPassphrase,
} from '../../dev/scenes/backup-actions';
import { FIXTURE_PASSPHRASE, buildPhoto, generateBytes, readFixture } from '../backup/backup-helpers';
import { buildDocument, buildStay } from '../fakes/builders';
import { decryptBackupText } from '../node/reference-backup-codec';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

const photoBase64 = Buffer.from(generateBytes(500_000)).toString('base64');
const passport = buildDocument();
const journal = {
  stays: [
    buildStay('FR', '2026-03-01', '2026-03-10', { cities: ['Besançon'] }),
    buildStay('JP', '2026-06-01', '2026-06-20', { notes: '東京' }),
    buildStay('PT', '2026-12-18', null),
  ],
  documents: [passport],
  attachments: [buildPhoto(passport.id, 'photo', 500_000)],
};

async function downloadBackup(page) {
  await press(page, 'Settings');
  await press(page, /^Export backup/);
  const [download] = await Promise.all([page.waitForEvent('download'), submitExport(page)]);
  await press(page, 'Done');
  return readFileSync(await download.path());
}

function readAttachmentFiles(page) {
  return page.evaluate(() =>
    Array.from(window.previewServices.fileStorage.files)
      .filter((entry) => entry[0].startsWith('attachments/'))
      .map((entry) => entry[1].bytes.toBase64()),
  );
}

test('exports, erases, refuses a wrong passphrase, and restores the records and the photo', async () => {
  const { page, errors, externalRequests } = await openPage({
    journal,
    files: { 'attachments/photo.jpg': photoBase64 },
  });
  const backup = await downloadBackup(page);
  await press(page, /^Delete all data/);
  await typeText(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete everything');
  await press(page, 'I understand');
  await press(page, 'Settings');
  await press(page, 'Import backup');
  await chooseBackup(page, backup);

  await submitImportPassphrase(page, 'not the passphrase');
  await page.getByText('Could not decrypt backup').waitFor();
  expect(await readAttachmentFiles(page)).toEqual([]);

  await submitImportPassphrase(page);
  await page.getByLabel('Stays: 0 on this phone, 3 in the backup').waitFor();
  await press(page, 'Restore backup');
  await press(page, 'Go to Home');
  expect(await readAttachmentFiles(page)).toEqual([photoBase64]);

  await page.reload();
  const restored = JSON.parse(decryptBackupText(String(await downloadBackup(page)), PREVIEW_PASSPHRASE));
  expect(restored).toMatchObject({ stays: journal.stays, documents: journal.documents });
  expect([...errors, ...externalRequests]).toEqual([]);
});

test('imports the version 1 fixture from the empty Home', async () => {
  const { page } = await openPage({ journal: {} });
  await press(page, /^Bring your history/);
  await press(page, /^Import backup/);
  await chooseBackup(page, Buffer.from(readFixture()));
  await submitImportPassphrase(page, FIXTURE_PASSPHRASE);
  await press(page, 'Restore backup');

  await press(page, 'Go to Home');

  await page.getByText('Thailand visit').first().waitFor();
  expect(await readAttachmentFiles(page)).toHaveLength(1);
});
