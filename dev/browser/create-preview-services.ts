import type { Services } from '../../src/infrastructure/services';
import type { SharedFile } from '../../src/infrastructure/services/sharing';
import { type FakeServices, createFakeServices } from '../../test/fakes/create-fake-services';
import { FakeSecureStorage } from '../../test/fakes/fake-secure-storage';
import { FakeSharing } from '../../test/fakes/fake-sharing';
import { seedJournal } from '../../test/fakes/seed-journal';
import type { PreviewOptions } from '../preview-options';
import { createLargeJournal, createSampleJournal } from '../sample-journal';
import { BrowserClock } from './browser-clock';
import { browserCryptography } from './browser-cryptography';
import { browserDatabaseDriver } from './browser-database-driver';
import { BrowserFileStorage, chooseLocalFiles } from './browser-file-storage';

export type PreviewServices = FakeServices & Services & { databaseDriver: typeof browserDatabaseDriver };

declare global {
  interface Window {
    /** Lets browser automation control the fakes. */
    previewServices: PreviewServices;
  }
}

const SECURE_ITEMS_KEY = 'secureItems';
const NOTIFICATION_PERMISSION_KEY = 'notificationPermission';

export async function createPreviewServices(options: PreviewOptions): Promise<PreviewServices> {
  const clock = new BrowserClock(options.today);
  const fileStorage = await BrowserFileStorage.load(clock);
  if (options.journal) await replaceStoredData(options, fileStorage, clock);

  if (options.databaseFault) await injectDatabaseFault(options.databaseFault);

  const secureItems = JSON.parse(localStorage.getItem(SECURE_ITEMS_KEY) ?? '{}') as Record<string, string>;
  const services: PreviewServices = {
    ...createFakeServices(clock),
    cryptography: browserCryptography,
    databaseDriver: browserDatabaseDriver,
    fileStorage,
    secureStorage: new FakeSecureStorage(new Map(Object.entries(secureItems)), (items) =>
      localStorage.setItem(SECURE_ITEMS_KEY, JSON.stringify(Object.fromEntries(items))),
    ),
    sharing: new FakeSharing(downloadFile),
  };
  services.pickers.chooseFiles = (mimeTypes, allowsMultiple) =>
    chooseLocalFiles(fileStorage, mimeTypes, allowsMultiple);

  const { reminderScheduler } = services;
  const storedPermission = localStorage.getItem(NOTIFICATION_PERMISSION_KEY);
  if (storedPermission === 'granted' || storedPermission === 'denied')
    reminderScheduler.permissionStatus = storedPermission;
  addEventListener('pagehide', () =>
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, reminderScheduler.permissionStatus),
  );

  window.previewServices = services;
  return services;
}

async function replaceStoredData(
  { journal = 'empty', files = {}, secureItems = {}, notificationPermission }: PreviewOptions,
  fileStorage: BrowserFileStorage,
  clock: BrowserClock,
): Promise<void> {
  await browserDatabaseDriver.deleteDatabase();
  for (const path of [...fileStorage.files.keys()]) fileStorage.deletePath(path);
  for (const [path, base64] of Object.entries(files))
    fileStorage.setBytes(path, new Uint8Array(browserCryptography.decodeBase64(base64)));
  localStorage.setItem(SECURE_ITEMS_KEY, JSON.stringify(secureItems));
  localStorage.setItem(
    NOTIFICATION_PERMISSION_KEY,
    notificationPermission ?? (journal === 'empty' ? 'undetermined' : 'granted'),
  );

  const today = clock.getTimeZone().toWallClockTime(clock.getTimestamp()).date;
  if (journal === 'sample') await seedJournal(browserDatabaseDriver, createSampleJournal(today));
  else if (journal === 'large') await seedJournal(browserDatabaseDriver, createLargeJournal(today));
  else if (journal !== 'empty') await seedJournal(browserDatabaseDriver, journal);
}

async function injectDatabaseFault(fault: NonNullable<PreviewOptions['databaseFault']>): Promise<void> {
  const connection = await browserDatabaseDriver.openConnection();
  await connection.execAsync(fault === 'newer' ? 'PRAGMA user_version = 999' : 'DROP TABLE stays');
  await connection.closeAsync();
}

function downloadFile({ uri, name }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
