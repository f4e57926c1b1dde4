import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { exportBackup } from '../../src/application/backup/export-backup';
import { chooseBackupFile, restoreBackup, stageBackup } from '../../src/application/backup/import-backup';
import { getJournal } from '../../src/application/journal-store';
import { buildCustomRule, buildDocument, buildSchengenRule, buildStay } from '../fakes/builders';
import { getPath } from '../fakes/fake-file-storage';
import { createRandomIntegerGenerator } from '../fakes/generate-stays';
import { createTestServices, launchTestApplication } from '../node/create-test-services';

export const PASSPHRASE = 'harbour lantern fig';
const FIXTURE_PATH = 'test/fixtures/backup-v1.json';
export const FIXTURE_PASSPHRASE = 'backup-v1-fixture';

export function readFixture() {
  return readFileSync(FIXTURE_PATH, 'utf8');
}

export function generateBytes(byteCount, seed = byteCount) {
  const generateInteger = createRandomIntegerGenerator(seed);
  return new Uint8Array(byteCount).map(() => generateInteger(256));
}

export function buildPhoto(documentId, id, sizeBytes) {
  return { id, documentId, localUri: `${id}.jpg`, mimeType: 'image/jpeg', sizeBytes, createdAt: 1 };
}

/** Returns a journal with one photo for each of `photoSizes`. Journals with different titles share no record. */
export function buildJournal({ title = 'Japan visa', photoSizes = [1000] } = {}) {
  const travelDocument = buildDocument({ title, expiryDate: '2027-02-20' });
  return {
    stays: [buildStay('FR', '2026-03-01', '2026-03-10', { notes: title }), buildStay('JP', '2026-12-20', null)],
    documents: [travelDocument],
    attachments: photoSizes.map((size, index) => buildPhoto(travelDocument.id, `${travelDocument.id}-${index}`, size)),
    ruleInstances: [buildSchengenRule(), buildCustomRule()],
  };
}

/** Returns services whose database holds `journal`, with a file of pseudo-random bytes for each attachment. */
export async function createServicesWithFiles(journal = {}) {
  const services = await createTestServices(journal);
  for (const { localUri, sizeBytes } of journal.attachments ?? []) {
    services.fileStorage.setBytes(`attachments/${localUri}`, generateBytes(sizeBytes));
  }
  return services;
}

export async function launchWithFiles(journal) {
  return launchTestApplication(await createServicesWithFiles(journal));
}

export function readText(services, path) {
  return Buffer.from(services.fileStorage.getBytes(path)).toString();
}

export function listPaths(services, directory = '') {
  return [...services.fileStorage.files.keys()].filter((path) => path.startsWith(directory));
}

/** Makes the file picker return a file with `content`, which is text or bytes. */
export function offerFile(services, content) {
  services.pickers.chooseFiles = async () => [
    services.fileStorage.createPickedFile('backup.json', Buffer.from(content)),
  ];
}

export async function exportText(application, passphrase = PASSPHRASE) {
  const { failure, value } = await exportBackup(application, { passphrase });
  if (failure) throw new Error(`exportBackup failed with ${failure}`);
  return readText(application.services, getPath(value.file));
}

/** Runs all steps of an import. Resolves to the first failure, or to "restored". */
export async function importText(application, content, passphrase = PASSPHRASE) {
  offerFile(application.services, content);
  const chosen = await chooseBackupFile(application);
  const staged = chosen.failure ? chosen : await stageBackup(application, { passphrase });
  const restored = staged.failure ? staged : await restoreBackup(application, staged.value);
  return restored.failure ?? 'restored';
}

/** Returns the user's data, with each attachment's generated file name replaced by its content. */
export function readUserData(application) {
  const { stays, documents, attachments, ruleInstances } = getJournal(application);
  return {
    stays,
    documents,
    ruleInstances,
    attachments: attachments.map(({ localUri, ...attachment }) => ({
      ...attachment,
      base64: Buffer.from(application.services.fileStorage.getBytes(`attachments/${localUri}`)).toString('base64'),
    })),
  };
}

/** Keeps an export or import pending at its next file until the returned function is called. */
export function pauseFileReads({ fileStorage }) {
  const openReader = fileStorage.openReader.bind(fileStorage);
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  fileStorage.openReader = (file) => resumed.then(() => openReader(file));
  return resume;
}

/** Derives each key once, for tests that import one file many times. */
export function cacheDerivedKeys(services) {
  const { deriveKey } = services.cryptography;
  const keys = new Map();
  services.cryptography.deriveKey = (...parameters) => {
    const cacheKey = parameters.join(';');
    if (!keys.has(cacheKey)) keys.set(cacheKey, deriveKey(...parameters));
    return keys.get(cacheKey);
  };
}
