import { screen } from 'expo-router/testing-library';

import { submitExport } from '../../../test/backup/backup-actions';
import {
  PASSPHRASE,
  buildJournal,
  createServicesWithFiles,
  listPaths,
  pauseFileReads,
  readText,
} from '../../../test/backup/backup-helpers';
import { enableTestLock, enterPin, setLifecycleState } from '../../../test/lock-actions';
import { decryptBackupText } from '../../../test/node/reference-backup-codec';
import { advanceTimers, launchApp, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

async function openExportScreen(journal = buildJournal(), configure = () => undefined) {
  const services = await createServicesWithFiles(journal);
  await configure(services);
  await launchApp(services, '/backup/export');
  return services;
}

test('shows the size and the warning before exporting', async () => {
  await openExportScreen(buildJournal({ photoSizes: [900 * 1024] }));

  expect(screen.getByText('About 1.6 MB')).toBeOnTheScreen();
  expect(screen.getByText('It can’t be recovered')).toBeOnTheScreen();
});

test('offers no export of an empty journal', async () => {
  await renderApp({ url: '/backup/export' });

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test.each([
  ['short', 'short', 'Use at least 8 characters.'],
  [PASSPHRASE, 'another passphrase', 'The passphrases don’t match.'],
])('refuses "%s" repeated as "%s"', async (passphrase, confirmation, expectedError) => {
  const services = await openExportScreen();

  await submitExport(passphrase, confirmation);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listPaths(services, 'exports')).toEqual([]);
});

test('reveals both passphrase fields', async () => {
  await openExportScreen();
  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);

  await press('Show passphrase');

  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  expect(screen.getByLabelText('Repeat passphrase')).toHaveProp('secureTextEntry', false);
});

test('opens the share sheet once with the finished file', async () => {
  const services = await openExportScreen();

  await submitExport();
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');

  const name = 'daymark-backup-2027-01-11-120000.json';
  expect(services.sharing.sharedFiles).toEqual([{ name, uri: `exports/${name}`, mimeType: 'application/json' }]);
});

test('opens the share sheet only after unlock when the export finishes under the lock', async () => {
  const services = await openExportScreen(buildJournal(), enableTestLock);
  await enterPin();
  const resume = pauseFileReads(services);
  await submitExport();
  await enterPin();
  await setLifecycleState(services, 'background');
  services.clock.advanceBy(600_000);
  await setLifecycleState(services, 'active');

  resume();
  await advanceTimers();
  const sharedCountWhileLocked = services.sharing.sharedFiles.length;
  await enterPin();

  expect([sharedCountWhileLocked, services.sharing.sharedFiles.length]).toEqual([0, 1]);
});

test('shows the export in Settings', async () => {
  const services = await openExportScreen();
  await submitExport();

  await launchApp(services, '/settings');

  expect(screen.getByText('Last exported today')).toBeOnTheScreen();
});

test('records no export when the share sheet fails', async () => {
  const services = await openExportScreen();
  services.sharing.shareFile = () => Promise.reject(new Error('no activity'));

  await submitExport();

  expect(screen.getByText('Couldn’t share the backup')).toBeOnTheScreen();
  await launchApp(services, '/settings');
  expect(screen.getByText('Never exported')).toBeOnTheScreen();
});

test('confirms a copy saved to the device', async () => {
  const services = await openExportScreen();
  await submitExport();

  await press('Save to device');

  expect(services.sharing.savedFiles).toEqual(services.sharing.sharedFiles);
  expect(screen.getByText('Saved to the folder you chose.')).toBeOnTheScreen();
});

test('omits "Save to device" where the share sheet provides it', async () => {
  await openExportScreen(buildJournal(), (services) => (services.sharing.saveToDevice = null));

  await submitExport();

  expect(screen.getByText('Backup ready')).toBeOnTheScreen();
  expect(screen.queryByText('Save to device')).toBeNull();
});

test.each(['Cancel', 'Back'])('stops a running export on %s', async (buttonName) => {
  const services = await openExportScreen();
  const resume = pauseFileReads(services);
  await submitExport();
  expect(screen.getByRole('progressbar', { name: 'Encrypting your journal' })).toBeOnTheScreen();

  await press(buttonName);
  resume();
  await advanceTimers();

  expect(screen.queryByText('Keep Daymark open until it finishes.')).toBeNull();
  expect([...listPaths(services, 'exports'), ...listPaths(services, 'staging')]).toEqual([]);
});

test('names a missing attachment, and exports the rest after consent', async () => {
  const journal = buildJournal({ photoSizes: [10, 20] });
  const services = await openExportScreen(journal);
  services.fileStorage.deletePath(`attachments/${journal.attachments[1].localUri}`);
  await submitExport();
  expect(screen.getByText(/Japan visa: photo 2/)).toBeOnTheScreen();

  await press('Export without it');

  const plaintext = decryptBackupText(readText(services, services.sharing.sharedFiles[0].uri), PASSPHRASE);
  expect(JSON.parse(plaintext).attachments).toEqual([journal.attachments[0]]);
});

test('reports a full disk and keeps the passphrase', async () => {
  const services = await openExportScreen();
  services.fileStorage.availableByteCount = 0;

  await submitExport();

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
});

test('exports only after the PIN while the lock is on', async () => {
  const services = await openExportScreen(buildJournal(), enableTestLock);
  await enterPin();

  await submitExport();
  const pathsBeforePin = listPaths(services, 'exports');
  await enterPin();

  expect(pathsBeforePin).toEqual([]);
  expect(services.sharing.sharedFiles).toHaveLength(1);
});
