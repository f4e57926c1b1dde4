import { pbkdf2Sync } from 'node:crypto';

import {
  createFreshServices,
  createTestServices,
  launchTestApplication,
} from '../../../test/node/create-test-services';
import { TEST_PIN, enableTestLock } from '../../../test/node/enable-test-lock';
import { createApplication } from '../application';
import { getJournal } from '../journal-store';
import { launchApplication } from '../launch';
import { changePin, disableLock, enableLock } from './configure-lock';
import { readPinCredential } from './pin-storage';
import { verifyPin } from './verify-pin';

async function launchWithLock() {
  const services = await createTestServices();
  const application = await launchTestApplication(services);
  await enableLock(application, TEST_PIN);
  return { services, application };
}

test('stores the PIN as a salted PBKDF2-SHA256 hash', async () => {
  const { services } = await launchWithLock();

  const { salt, hash } = await readPinCredential(services);

  expect(hash).toBe(pbkdf2Sync(TEST_PIN, Buffer.from(salt, 'base64'), 200_000, 32, 'sha256').toString('base64'));
});

test('generates a new salt when the same PIN is set again', async () => {
  const { services, application } = await launchWithLock();
  const previousCredential = await readPinCredential(services);

  await changePin(application, TEST_PIN);

  expect((await readPinCredential(services)).salt).not.toBe(previousCredential.salt);
});

test('rejects a PIN of three digits', async () => {
  const { application } = await launchWithLock();

  await expect(changePin(application, '123')).rejects.toThrow('pin must consist of 4 to 8 digits');
});

test('keeps the previous PIN when the new one cannot be stored', async () => {
  const { services, application } = await launchWithLock();
  services.secureStorage.isFailing = true;
  await expect(changePin(application, '9999')).rejects.toThrow();
  services.secureStorage.isFailing = false;

  expect(await verifyPin(application, TEST_PIN)).toBe('correct');
});

test('keeps the PIN when turning the lock off cannot be saved', async () => {
  const { services, application } = await launchWithLock();
  services.databaseDriver.failingSqlPattern = /INTO settings/;

  await expect(disableLock(application)).rejects.toThrow();

  expect(getJournal(application).settings.lockEnabled).toBe(true);
  expect(await verifyPin(application, TEST_PIN)).toBe('correct');
});

test('deletes a PIN that the keychain kept across a reinstall', async () => {
  const { secureStorage } = (await launchWithLock()).services;

  await launchTestApplication({ ...(await createFreshServices()), secureStorage });

  expect(secureStorage.items.size).toBe(0);
});

test('keeps the PIN when the database cannot be opened', async () => {
  const services = await createTestServices();
  await enableTestLock(services);
  services.databaseDriver.failingSqlPattern = /PRAGMA/;

  await launchTestApplication(services);

  expect(await readPinCredential(services)).not.toBeNull();
});

test('launches without a lock while secure storage fails', async () => {
  const services = await createTestServices();
  services.secureStorage.isFailing = true;

  expect(await launchApplication(createApplication(services))).toBe('ready');
});
