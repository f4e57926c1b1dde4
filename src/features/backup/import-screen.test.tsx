import { screen } from 'expo-router/testing-library';

import { chooseBackup, submitExport, submitImportPassphrase } from '../../../test/backup/backup-actions';
import {
  PASSPHRASE,
  buildJournal,
  createServicesWithFiles,
  exportText,
  launchWithFiles,
  listPaths,
  pauseFileReads,
} from '../../../test/backup/backup-helpers';
import { buildDocument } from '../../../test/fakes/builders';
import { enterPin, renderUnlockedApp } from '../../../test/lock-actions';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { advanceTimers, launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const OLD_JOURNAL = { documents: [buildDocument({ title: 'Old passport', expiryDate: '2027-06-01' })] };
let fileText;

beforeAll(async () => {
  fileText = await exportText(await launchWithFiles({ ...buildJournal(), today: '2027-01-02' }));
});

async function openImportScreen() {
  const services = await createServicesWithFiles(OLD_JOURNAL);
  await launchApp(services, '/backup/import');
  return services;
}

async function openReview() {
  const services = await openImportScreen();
  await chooseBackup(services, fileText);
  await submitImportPassphrase();
  return services;
}

async function readStoredTitles(services) {
  return (await readStoredJournal(services)).documents.map(({ title }) => title);
}

test('shows the date and counts of the backup beside what it replaces', async () => {
  await openReview();

  expect(screen.getByText('Backup of 2 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stays: 0 on this phone, 2 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Documents: 1 on this phone, 1 in the backup')).toBeOnTheScreen();
});

test.each([
  ['Replace', 'Japan visa'],
  ['Keep my data', 'Old passport'],
])('after "%s" the journal holds %s', async (answer, expectedTitle) => {
  const services = await openReview();
  await press('Replace all data');

  await press(answer);

  expect(await readStoredTitles(services)).toEqual([expectedTitle]);
});

test('replaces the scheduled reminders with those of the backup', async () => {
  const services = await openReview();
  const listTitles = () => services.reminderScheduler.getScheduled().map(({ title }) => title);
  expect(listTitles()).toEqual(Array(3).fill(expect.stringContaining('Old passport')));

  await press('Replace all data');
  await press('Replace');
  await advanceTimers();

  expect(listTitles()).toEqual(Array(2).fill(expect.stringContaining('Japan visa')));
});

test('dismisses the delivered notifications of the old journal', async () => {
  const services = await openReview();
  services.clock.advanceTo('2027-03-04');
  expect(services.reminderScheduler.getFired()).toHaveLength(1);

  await press('Replace all data');
  await press('Replace');

  expect(services.reminderScheduler.getFired()).toEqual([]);
});

test('can still restore after exporting the current data first', async () => {
  const services = await openReview();
  await press('Export this phone’s data first');
  await submitExport();
  await press('Done');

  await press('Replace all data');
  await press('Replace');

  expect(await readStoredTitles(services)).toEqual(['Japan visa']);
});

test('deletes the decrypted files when the user leaves the review', async () => {
  const services = await openReview();

  await press('Cancel');

  expect(listPaths(services)).toEqual([]);
});

test('returns to the passphrase when decryption is cancelled', async () => {
  const services = await openImportScreen();
  await chooseBackup(services, fileText);
  const resume = pauseFileReads(services);
  await submitImportPassphrase();

  await press('Cancel');
  resume();
  await advanceTimers();

  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['a newer version', () => fileText.replace('"version":1', '"version":2'), 'Update the app to import'],
  ['another kind of file', () => 'Country,Entry,Exit', 'Could not decrypt backup'],
])('refuses %s before asking for a passphrase', async (_name, buildText, expectedTitle) => {
  const services = await openImportScreen();

  await chooseBackup(services, buildText());

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Passphrase', { includeHiddenElements: true })).toBeNull();
});

test('asks for the passphrase when the field is empty', async () => {
  await chooseBackup(await openImportScreen(), fileText);

  await press('Open backup');

  expect(screen.getByText('Enter the passphrase.')).toBeOnTheScreen();
});

test('reports a disk that is full at the commit, and keeps the old data', async () => {
  const services = await openReview();
  services.fileStorage.availableByteCount = 0;
  services.databaseDriver.failingSqlPattern = /INTO attachments/;

  await press('Replace all data');
  await press('Replace');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(listPaths(services)).toEqual([]);
  expect(await readStoredTitles(services)).toEqual(['Old passport']);
});

test('opens the file picker only after the PIN while the lock is on', async () => {
  const services = await renderUnlockedApp({ url: '/backup/import' });

  await chooseBackup(services, fileText);
  const pathsBeforePin = listPaths(services);
  await enterPin();

  expect(pathsBeforePin).toEqual([]);
  expect(screen.getByLabelText('Passphrase')).toBeOnTheScreen();
});
