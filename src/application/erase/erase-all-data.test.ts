import { buildDocument, buildStay } from '../../../test/fakes/builders';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { enableTestLock } from '../../../test/node/enable-test-lock';
import { EMPTY_JOURNAL } from '../../domain/journal';
import { STORAGE_DIRECTORIES } from '../../infrastructure/services/file-storage';
import { createApplication } from '../application';
import { getJournal } from '../journal-store';
import { launchApplication } from '../launch';
import { eraseAllData } from './erase-all-data';

const MARKER = 'zanzibar-7731';
const NOTHING_LEFT = { hasMarkerInDatabase: false, filePaths: [], secureKeys: [], notificationIds: [] };

const ERASE_STEPS = [
  ['fileStorage', 'openWriter'],
  ['databaseDriver', 'deleteDatabase'],
  ['fileStorage', 'listFiles'],
  ['fileStorage', 'deleteFile'],
  ['fileStorage', 'clearCaches'],
  ['reminderScheduler', 'cancelAll'],
  ['reminderScheduler', 'dismissDelivered'],
  ['secureStorage', 'deleteItem'],
];

async function launchWithDataEverywhere() {
  const services = await createTestServices({
    stays: [buildStay('TZ', '2026-03-01', '2026-03-10', { notes: MARKER })],
    documents: [buildDocument({ title: MARKER })],
  });
  await enableTestLock(services);
  const application = await launchTestApplication(services);

  const { clock, fileStorage, reminderScheduler } = services;
  const markerBytes = new TextEncoder().encode(MARKER);
  for (const directory of STORAGE_DIRECTORIES) fileStorage.setBytes(`${directory}/file`, markerBytes);
  fileStorage.createPickedFile('photo.jpg', markerBytes);
  reminderScheduler.permissionStatus = 'granted';
  await reminderScheduler.schedule('delivered', clock.getTimestamp(), MARKER, MARKER);
  await reminderScheduler.schedule('scheduled', clock.getTimestamp() + 60_000, MARKER, MARKER);
  return { services, application };
}

function listStoredData({ databaseDriver, fileStorage, reminderScheduler, secureStorage }) {
  return {
    hasMarkerInDatabase: Buffer.from(databaseDriver.getFileBytes() ?? []).includes(MARKER),
    filePaths: [...fileStorage.files.keys()],
    secureKeys: [...secureStorage.items.keys()],
    notificationIds: [...reminderScheduler.getFired(), ...reminderScheduler.getScheduled()].map(({ id }) => id),
  };
}

test('finds the marker in every store before an erase', async () => {
  const { services } = await launchWithDataEverywhere();

  expect(listStoredData(services)).toEqual({
    hasMarkerInDatabase: true,
    filePaths: expect.arrayContaining(['attachments/file', 'picker-cache/1-photo.jpg']),
    secureKeys: ['lock.credential'],
    notificationIds: ['delivered', 'scheduled'],
  });
});

test('leaves no file, secure storage item, notification or record in memory', async () => {
  const { services, application } = await launchWithDataEverywhere();

  await eraseAllData(application);

  expect(listStoredData(services)).toEqual(NOTHING_LEFT);
  expect(getJournal(application)).toEqual(EMPTY_JOURNAL);
});

test.each(ERASE_STEPS)('leaves nothing after a relaunch when %s.%s rejects', async (serviceName, methodName) => {
  const { services, application } = await launchWithDataEverywhere();
  const method = jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('I/O error'));
  await eraseAllData(application);
  expect(method).toHaveBeenCalled();
  method.mockRestore();

  await launchTestApplication(services);

  expect(listStoredData(services)).toEqual(NOTHING_LEFT);
});

test.each(ERASE_STEPS.slice(1))(
  'leaves nothing after a relaunch when the process ends in %s.%s',
  async (serviceName, methodName) => {
    const { services, application } = await launchWithDataEverywhere();
    await new Promise((resolve) => {
      jest.spyOn(services[serviceName], methodName).mockImplementationOnce(() => new Promise(() => resolve()));
      void eraseAllData(application);
    });

    await launchTestApplication(services);

    expect(listStoredData(services)).toEqual(NOTHING_LEFT);
  },
);

test('ignores a second request during an erase', async () => {
  const { services, application } = await launchWithDataEverywhere();
  const deleteDatabase = jest.spyOn(services.databaseDriver, 'deleteDatabase');

  await Promise.all([eraseAllData(application), eraseAllData(application)]);

  expect(deleteDatabase).toHaveBeenCalledTimes(1);
});

test('keeps the PIN and does not open the journal while the database cannot be deleted', async () => {
  const { services, application } = await launchWithDataEverywhere();
  jest.spyOn(services.databaseDriver, 'deleteDatabase').mockRejectedValue(new Error('I/O error'));
  await eraseAllData(application);

  const status = await launchApplication(createApplication(services));

  expect(status).toBe('erase-failed');
  expect(services.secureStorage.items.size).toBe(1);
});

test('does not erase a later installation after an incomplete erase and a reinstall', async () => {
  const { services, application } = await launchWithDataEverywhere();
  jest.spyOn(services.fileStorage, 'clearCaches').mockRejectedValue(new Error('I/O error'));
  await eraseAllData(application);
  const laterServices = await createTestServices({ stays: [buildStay('FR', '2026-05-01', '2026-05-02')] });

  const laterApplication = await launchTestApplication({ ...laterServices, secureStorage: services.secureStorage });

  expect(getJournal(laterApplication).stays).toHaveLength(1);
});

test('does not delete a database that cannot be opened', async () => {
  const { services } = await launchWithDataEverywhere();
  services.databaseDriver.failingSqlPattern = /PRAGMA/;

  const status = await launchApplication(createApplication(services));

  expect(status).toBe('failed');
  expect(listStoredData(services).hasMarkerInDatabase).toBe(true);
});
