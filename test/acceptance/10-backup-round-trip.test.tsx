import { screen } from 'expo-router/testing-library';

import { chooseBackup, submitExport, submitImportPassphrase } from '../backup/backup-actions';
import { buildPhoto, createServicesWithFiles, generateBytes, listPaths, readText } from '../backup/backup-helpers';
import { buildDocument, buildStay } from '../fakes/builders';
import { deleteAllData } from '../lock-actions';
import { readStoredJournal } from '../read-stored-journal';
import { launchApp } from '../render-app';
import { press } from '../user-actions';

const PHOTO_SIZE_BYTES = 500_000;
const passport = buildDocument();
const photo = buildPhoto(passport.id, 'photo', PHOTO_SIZE_BYTES);
const stays = [
  buildStay('FR', '2026-03-01', '2026-03-10', { cities: ['Besançon'] }),
  buildStay('JP', '2026-06-01', '2026-06-20', { notes: '東京\nKyoto' }),
  buildStay('PT', '2026-12-18', null),
];

async function exportEraseAndChooseBackup() {
  const services = await createServicesWithFiles({ stays, documents: [passport], attachments: [photo] });
  await launchApp(services, '/settings');
  await press(/^Export backup/);
  await submitExport();
  const fileText = readText(services, services.sharing.sharedFiles[0].uri);
  await press('Done');
  await deleteAllData();
  await press('I understand');
  await launchApp(services, '/settings');
  await press('Import backup');
  await chooseBackup(services, fileText);
  return services;
}

test('shows the error and stays empty after an import with a wrong passphrase', async () => {
  const services = await exportEraseAndChooseBackup();

  await submitImportPassphrase('not the passphrase');

  expect(screen.getByText('Could not decrypt backup')).toBeOnTheScreen();
  expect(listPaths(services, 'attachments')).toEqual([]);
  expect(await readStoredJournal(services)).toMatchObject({
    stays: [],
    documents: [],
    attachments: [],
  });
});

test('restores all records and the photo with the correct passphrase', async () => {
  const services = await exportEraseAndChooseBackup();
  await submitImportPassphrase('not the passphrase');

  await submitImportPassphrase();
  await press('Restore backup');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  const journal = await readStoredJournal(services);
  expect(journal).toMatchObject({
    stays,
    documents: [passport],
    attachments: [{ ...photo, localUri: expect.any(String) }],
  });
  const photoBytes = services.fileStorage.getBytes(`attachments/${journal.attachments[0].localUri}`);
  expect(Buffer.from(photoBytes).equals(generateBytes(PHOTO_SIZE_BYTES))).toBe(true);
});
