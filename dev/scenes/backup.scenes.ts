import type { Page } from 'playwright-core';

import type { Attachment } from '../../src/domain/documents/attachment';
import { buildDocument } from '../../test/fakes/builders';
import { buildPlaintext, encryptBackupText } from '../../test/node/reference-backup-codec';
import { press } from '../automation/page-actions';
import { PREVIEW_TODAY } from '../automation/preview-session';
import { createLargeJournal, createSampleJournal } from '../sample-journal';
import { PREVIEW_PASSPHRASE, chooseBackup, submitExport, submitImportPassphrase } from './backup-actions';
import type { Scene } from './scene';

const PHOTO_SIZE_BYTES = 700_000;
const LAST_EXPORT_AT = Date.UTC(2027, 0, 2, 9, 15);

const sampleJournal = createSampleJournal(PREVIEW_TODAY);
const permit = buildDocument({ title: 'Temporary residence permit for highly qualified employment' });
const attachments = (['image/jpeg', 'application/pdf'] as const).map((mimeType, index): Attachment => ({
  id: `attachment-${index}`,
  documentId: permit.id,
  localUri: `attachment-${index}`,
  mimeType,
  sizeBytes: PHOTO_SIZE_BYTES,
  createdAt: 0,
}));
const photoBase64 = Buffer.alloc(PHOTO_SIZE_BYTES).toString('base64');

const exportScreen = {
  path: '/backup/export',
  journal: {
    ...sampleJournal,
    documents: [...(sampleJournal.documents ?? []), permit],
    attachments,
    settings: { ...sampleJournal.settings, lastExportAt: LAST_EXPORT_AT },
  },
  files: Object.fromEntries(attachments.map(({ localUri }) => [`attachments/${localUri}`, photoBase64])),
};
const importScreen = { path: '/backup/import', journal: sampleJournal };

function buildBackupFile(): Buffer {
  const records = { ...createLargeJournal(PREVIEW_TODAY, 1240), settings: { lastExportAt: LAST_EXPORT_AT } };
  return Buffer.from(encryptBackupText(buildPlaintext(records), PREVIEW_PASSPHRASE));
}

/** Makes every read from a file after the first `readCount` stay pending. */
function stallFileReads(page: Page, readCount: number): Promise<void> {
  return page.evaluate((remainingCount) => {
    const { fileStorage } = window.previewServices;
    const openReader = fileStorage.openReader.bind(fileStorage);
    fileStorage.openReader = async (file) => {
      const reader = await openReader(file);
      const read = reader.read;
      reader.read = (byteCount) => (remainingCount-- > 0 ? read(byteCount) : new Promise(() => undefined));
      return reader;
    };
  }, readCount);
}

function fillDisk(page: Page): Promise<unknown> {
  return page.evaluate(() => (window.previewServices.fileStorage.availableByteCount = 0));
}

async function openReview(page: Page): Promise<void> {
  await chooseBackup(page, buildBackupFile());
  await submitImportPassphrase(page);
  await page.getByText('Decrypted and checked').waitFor();
}

export const scenes: Scene[] = [
  { name: 'backup-prompt', journal: { ...sampleJournal, ruleInstances: [], settings: { lastChangedAt: 1 } } },
  { name: 'backup-export', ...exportScreen },
  { name: 'backup-export-empty', path: '/backup/export', journal: {} },
  {
    name: 'backup-export-mismatch',
    ...exportScreen,
    async prepare(page) {
      await press(page, 'Show passphrase');
      await submitExport(page, 'harbor lantern fig');
    },
  },
  { name: 'backup-export-missing-files', ...exportScreen, files: {}, prepare: submitExport },
  {
    name: 'backup-export-progress',
    ...exportScreen,
    async prepare(page) {
      await stallFileReads(page, 16);
      await submitExport(page);
      await page.getByText('Checking the file').waitFor();
    },
  },
  {
    name: 'backup-export-no-space',
    ...exportScreen,
    async prepare(page) {
      await fillDisk(page);
      await submitExport(page);
    },
  },
  {
    name: 'backup-export-saved',
    ...exportScreen,
    async prepare(page) {
      await submitExport(page);
      await press(page, 'Save to device');
    },
  },
  { name: 'backup-import', ...importScreen },
  {
    name: 'backup-import-newer-version',
    ...importScreen,
    prepare: (page) => chooseBackup(page, Buffer.from('{"format":"journal-backup","version":2}')),
  },
  { name: 'backup-import-passphrase', ...importScreen, prepare: (page) => chooseBackup(page, buildBackupFile()) },
  {
    name: 'backup-import-wrong-passphrase',
    ...importScreen,
    async prepare(page) {
      await chooseBackup(page, buildBackupFile(), 'Copy of daymark-backup-2027-01-02-091500 (from my old phone).json');
      await submitImportPassphrase(page, 'not the passphrase');
      await page.getByText('Could not decrypt backup').waitFor();
    },
  },
  {
    name: 'backup-import-progress',
    ...importScreen,
    async prepare(page) {
      await chooseBackup(page, buildBackupFile());
      await page.getByText('Open backup').waitFor();
      await stallFileReads(page, 0);
      await submitImportPassphrase(page);
    },
  },
  { name: 'backup-import-review', ...importScreen, prepare: openReview },
  { name: 'backup-import-review-empty-phone', ...importScreen, journal: {}, prepare: openReview },
  {
    name: 'backup-import-confirm',
    ...importScreen,
    async prepare(page) {
      await openReview(page);
      await press(page, 'Replace all data');
    },
  },
  {
    name: 'backup-import-restored',
    ...importScreen,
    journal: { settings: { notificationsAsked: true } },
    notificationPermission: 'denied',
    async prepare(page) {
      await openReview(page);
      await press(page, 'Restore backup');
      await page.getByText('Reminders are off').last().waitFor();
    },
  },
];
