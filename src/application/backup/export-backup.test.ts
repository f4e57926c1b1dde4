import {
  PASSPHRASE,
  buildJournal,
  exportText,
  generateBytes,
  launchWithFiles,
  listPaths,
} from '../../../test/backup/backup-helpers';
import { buildStay } from '../../../test/fakes/builders';
import { generateStays } from '../../../test/fakes/generate-stays';
import { decryptBackupText } from '../../../test/node/reference-backup-codec';
import { estimateBackupSizeBytes } from '../../domain/backup/backup-records';
import { getJournalStore } from '../journal-store';
import { exportBackup, findMissingAttachments } from './export-backup';

const CHUNK_BYTE_COUNT = 192 * 1024;

function listOutputPaths({ services }) {
  return [...listPaths(services, 'exports'), ...listPaths(services, 'staging')];
}

test('writes the five fields in order, with a 16-byte salt and a 12-byte IV', async () => {
  const envelope = JSON.parse(await exportText(await launchWithFiles(buildJournal())));

  expect(Object.keys(envelope)).toEqual(['format', 'version', 'salt', 'iv', 'ciphertext']);
  expect(envelope).toMatchObject({ format: 'journal-backup', version: 1 });
  expect([envelope.salt, envelope.iv].map((text) => Buffer.from(text, 'base64').length)).toEqual([16, 12]);
});

test('uses a new salt and IV for each export', async () => {
  const application = await launchWithFiles(buildJournal());

  const first = JSON.parse(await exportText(application));
  const second = JSON.parse(await exportText(application));

  expect(second.salt).not.toBe(first.salt);
  expect(second.iv).not.toBe(first.iv);
});

test('opens with only JSON.parse, node:crypto and node:zlib', async () => {
  const journal = { ...buildJournal({ photoSizes: [500_000] }), stays: generateStays(2000, '2027-01-11') };
  const fileText = await exportText(await launchWithFiles(journal));

  const plaintext = JSON.parse(decryptBackupText(fileText, PASSPHRASE));

  expect(plaintext).toMatchObject(journal);
  const photoBytes = Buffer.concat(plaintext.attachmentChunks.map(({ base64 }) => Buffer.from(base64, 'base64')));
  expect(photoBytes.equals(generateBytes(500_000))).toBe(true);
});

test('puts the records on the first line and each 192 KiB chunk on its own', async () => {
  const fileText = await exportText(await launchWithFiles(buildJournal({ photoSizes: [CHUNK_BYTE_COUNT + 1, 5] })));

  const lines = decryptBackupText(fileText, PASSPHRASE).split('\n');

  const keys = Object.keys(JSON.parse(lines[0] + lines.at(-1)));
  expect(keys.join()).toBe('stays,documents,attachments,ruleInstances,reminders,settings,attachmentChunks');
  const chunks = lines.slice(1, -1).map((line) => JSON.parse(line.replace(/,$/, '')));
  expect(chunks.map(({ base64 }) => Buffer.from(base64, 'base64').length)).toEqual([CHUNK_BYTE_COUNT, 1, 5]);
});

test('exports no lock or permission setting', async () => {
  const application = await launchWithFiles({ settings: { biometricEnabled: true, notificationsAsked: true } });

  const { settings } = JSON.parse(decryptBackupText(await exportText(application), PASSPHRASE));

  expect(settings).toEqual({ lastExportAt: application.services.clock.getTimestamp() });
});

test.each([
  ['attachments', buildJournal({ photoSizes: [900_000, 300_000] }), 0.01],
  [
    'records alone',
    { stays: generateStays(500, '2027-01-11').map((stay) => ({ ...stay, id: crypto.randomUUID() })) },
    0.25,
  ],
])('estimates the size of a backup of %s', async (_name, journal, tolerance) => {
  const { length } = await exportText(await launchWithFiles(journal));

  const estimate = estimateBackupSizeBytes({ documents: [], attachments: [], ...journal });

  expect(Math.abs(estimate / length - 1)).toBeLessThan(tolerance);
});

test('reports progress that never decreases and ends at 1', async () => {
  const application = await launchWithFiles(buildJournal({ photoSizes: [900_000] }));
  const fractions = [];

  await exportBackup(application, { passphrase: PASSPHRASE, onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test.each([0.2, 0.7])('leaves no file when cancelled at progress %d', async (cancelFraction) => {
  const application = await launchWithFiles(buildJournal({ photoSizes: [900_000] }));
  const controller = new AbortController();

  const { failure } = await exportBackup(application, {
    passphrase: PASSPHRASE,
    signal: controller.signal,
    onProgress: (fraction) => fraction > cancelFraction && controller.abort(),
  });

  expect(failure).toBe('cancelled');
  expect(listOutputPaths(application)).toEqual([]);
});

test('refuses to start without room for the file', async () => {
  const application = await launchWithFiles(buildJournal());
  application.services.fileStorage.availableByteCount = 1000;

  expect(await exportBackup(application, { passphrase: PASSPHRASE })).toEqual({ failure: 'no-space' });
});

test('reports a disk that fills up while writing, and leaves no file', async () => {
  const application = await launchWithFiles(buildJournal({ photoSizes: [900_000] }));

  const { failure } = await exportBackup(application, {
    passphrase: PASSPHRASE,
    onProgress: () => (application.services.fileStorage.availableByteCount = 0),
  });

  expect(failure).toBe('no-space');
  expect(listOutputPaths(application)).toEqual([]);
});

test('finds attachments whose file is absent or truncated', async () => {
  const journal = buildJournal({ photoSizes: [10, 20, 30] });
  const application = await launchWithFiles(journal);
  const [absent, , truncated] = journal.attachments;
  application.services.fileStorage.deletePath(`attachments/${absent.localUri}`);
  application.services.fileStorage.setBytes(`attachments/${truncated.localUri}`, generateBytes(29));

  expect(await findMissingAttachments(application)).toEqual([absent, truncated]);
});

test('fails instead of dropping an attachment that the user did not agree to omit', async () => {
  const journal = buildJournal();
  const application = await launchWithFiles(journal);
  application.services.fileStorage.deletePath(`attachments/${journal.attachments[0].localUri}`);

  await expect(exportText(application)).rejects.toThrow('unexpected');
});

test('discards a file that storage corrupted', async () => {
  const application = await launchWithFiles(buildJournal());
  const { fileStorage } = application.services;
  const setBytes = fileStorage.setBytes.bind(fileStorage);
  fileStorage.setBytes = (path, bytes) => setBytes(path, bytes.fill(65, 500, 510));

  await expect(exportText(application)).rejects.toThrow('unverified');
  expect(listOutputPaths(application)).toEqual([]);
});

test('never produces a file with a record that import would refuse', async () => {
  const application = await launchWithFiles({ stays: [buildStay('ZZ', '2026-01-01', null)] });

  await expect(exportText(application)).rejects.toThrow('unverified');
});

test('refuses records over 64 MB', async () => {
  const application = await launchWithFiles();
  const stay = buildStay('FR', '2026-01-01', null, { notes: '\u0001'.repeat(10_000) });
  getJournalStore(application).setState({ stays: Array(1200).fill(stay) });

  await expect(exportText(application)).rejects.toThrow('too-large');
});

test('refuses to export with a key derivation that is self-consistent but not standard', async () => {
  const application = await launchWithFiles(buildJournal());
  application.services.cryptography.deriveKey = async () => new Uint8Array(32);

  await expect(exportText(application)).rejects.toThrow('unexpected');
});
