import {
  FIXTURE_PASSPHRASE,
  PASSPHRASE,
  buildJournal,
  buildPhoto,
  exportText,
  importText,
  launchWithFiles,
  listPaths,
  offerFile,
  readFixture,
  readUserData,
} from '../../../test/backup/backup-helpers';
import { buildDocument, buildSchengenRule } from '../../../test/fakes/builders';
import { buildPlaintext, encryptBackupText } from '../../../test/node/reference-backup-codec';
import { getJournal } from '../journal-store';
import { chooseBackupFile, discardImport, restoreBackup, stageBackup } from './import-backup';

const FIXTURE_PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAMAAADJ2y/JAAAAA1BMVEUeXEWhehTnAAAADElEQVQI12NgIAcAAAA2AAFnV6ZyAAAAAElFTkSuQmCC';

function buildBackup(records, chunks) {
  return encryptBackupText(buildPlaintext(records, chunks), PASSPHRASE);
}

async function launchWithChosenFile(fileText) {
  const application = await launchWithFiles();
  offerFile(application.services, fileText);
  await chooseBackupFile(application);
  return application;
}

test('imports the version 1 fixture', async () => {
  const application = await launchWithFiles();

  await importText(application, readFixture(), FIXTURE_PASSPHRASE);

  expect(readUserData(application)).toMatchObject({
    stays: [
      {
        countryCode: 'DE',
        entryDate: '2025-09-01',
        exitDate: '2026-02-28',
        coveredByPermit: true,
        cities: ['München'],
      },
      { countryCode: 'JP', entryDate: '2026-04-02', exitDate: '2026-04-20', notes: '花見 🌸\n"Quoted" text' },
      { countryCode: 'TH', entryDate: '2026-12-28', exitDate: null },
    ],
    documents: [{ title: 'British passport', number: '000004821', expiryDate: '2031-06-03' }],
    attachments: [{ mimeType: 'image/png', base64: FIXTURE_PHOTO_BASE64 }],
    ruleInstances: [
      { templateKey: 'schengen_90_180' },
      { templateKey: 'us_substantial_presence', enabled: false, params: { taxYear: 2026 } },
      { templateKey: 'custom_day_limit', params: { name: 'Thailand visit', period: { kind: 'per_visit' } } },
    ],
  });
});

test('replaces every record and file, and leaves no temporary file', async () => {
  const source = await launchWithFiles(buildJournal());
  const target = await launchWithFiles(buildJournal({ title: 'Old passport', photoSizes: [10, 20] }));

  await importText(target, await exportText(source));

  expect(readUserData(target)).toEqual(readUserData(source));
  expect(listPaths(target.services)).toEqual([`attachments/${getJournal(target).attachments[0].localUri}`]);
});

test('restores over the journal that the backup was made from', async () => {
  const application = await launchWithFiles(buildJournal());
  const expected = readUserData(application);

  expect(await importText(application, await exportText(application))).toBe('restored');
  expect(readUserData(application)).toEqual(expected);
});

test('accepts the passphrase typed with decomposed accents', async () => {
  const fileText = await exportText(await launchWithFiles(buildJournal()), 'caf\u00e9 cr\u00e8me');

  expect(await importText(await launchWithFiles(), fileText, 'cafe\u0301 cre\u0300me')).toBe('restored');
});

test('keeps the lock and permission settings of this phone', async () => {
  const settings = { disclaimerAccepted: true, lockTimeoutSec: 0, notificationsAsked: false, lockEnabled: false };
  const application = await launchWithFiles({ settings });

  await importText(application, buildBackup({ settings: { lockEnabled: true, notificationsAsked: true } }));

  expect(getJournal(application).settings).toMatchObject({ ...settings, lastExportAt: expect.any(Number) });
});

test('does not record an export time in the future', async () => {
  const application = await launchWithFiles();

  await importText(application, buildBackup({ settings: { lastExportAt: Date.UTC(2040) } }));

  expect(getJournal(application).settings.lastExportAt).toBe(application.services.clock.getTimestamp());
});

test('forgets which rule states the other phone had notified', async () => {
  const application = await launchWithFiles();

  await importText(application, buildBackup({ ruleInstances: [buildSchengenRule({ lastNotifiedState: 'red' })] }));

  expect(getJournal(application).ruleInstances).toEqual([buildSchengenRule()]);
});

test('builds no path from a name in the file', async () => {
  const application = await launchWithFiles();
  const passport = buildDocument();
  const attachments = [buildPhoto(passport.id, '../../journal', 3)];

  await importText(
    application,
    buildBackup({ documents: [passport], attachments }, [{ attachmentId: '../../journal', base64: 'AQID' }]),
  );

  expect(listPaths(application.services)).toEqual([expect.stringMatching(/^attachments\/[\da-f-]{36}\.jpg$/)]);
});

test('deletes staged attachments when cancelled', async () => {
  const fileText = await exportText(await launchWithFiles(buildJournal({ photoSizes: [10, 900_000] })));
  const application = await launchWithChosenFile(fileText);
  const controller = new AbortController();

  const { failure } = await stageBackup(application, {
    passphrase: PASSPHRASE,
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  });

  expect(failure).toBe('cancelled');
  expect(listPaths(application.services)).toEqual(['staging/import-source']);
});

test('discards only its own staging files', async () => {
  const application = await launchWithChosenFile(readFixture());
  application.services.fileStorage.setBytes('staging/erase-requested', new Uint8Array());

  await discardImport(application);

  expect(listPaths(application.services)).toEqual(['staging/erase-requested']);
});

test('finishes a running restore before discarding', async () => {
  const source = await launchWithFiles(buildJournal({ photoSizes: [10, 20] }));
  const application = await launchWithChosenFile(await exportText(source));
  const { value: records } = await stageBackup(application, { passphrase: PASSPHRASE });

  await Promise.all([restoreBackup(application, records), discardImport(application)]);

  expect(readUserData(application)).toEqual(readUserData(source));
});

test('keeps the restored files when the same records are restored twice', async () => {
  const source = await launchWithFiles(buildJournal());
  const application = await launchWithChosenFile(await exportText(source));
  const { value: records } = await stageBackup(application, { passphrase: PASSPHRASE });

  await Promise.all([restoreBackup(application, records), restoreBackup(application, records)]);

  expect(readUserData(application)).toEqual(readUserData(source));
});

test.each([
  ['the copy of the file', 1],
  ['the attachments', 1.2],
])('reports a disk without room for %s, and changes nothing', async (_name, fileSizeMultiple) => {
  const fileText = await exportText(await launchWithFiles(buildJournal({ photoSizes: [900_000] })));
  const application = await launchWithFiles(buildJournal({ title: 'Old passport' }));
  const expected = readUserData(application);
  application.services.fileStorage.availableByteCount = 16 * 2 ** 20 + fileText.length * fileSizeMultiple - 1;

  expect(await importText(application, fileText)).toBe('no-space');
  expect(readUserData(application)).toEqual(expected);
});
