import { screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { createFreshServices, createTestServices } from '../../../test/node/create-test-services';
import { launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

test('asks for an update and leaves a database from a newer version untouched', async () => {
  const services = await createTestServices({ stays: [buildStay('PT', '2026-12-18', null)] });
  await (await services.databaseDriver.openConnection()).execAsync('PRAGMA user_version = 999');
  const expectedBytes = services.databaseDriver.getFileBytes().slice();

  await launchApp(services);

  expect(screen.getByText('Update Daymark')).toBeOnTheScreen();
  expect(services.databaseDriver.getFileBytes()).toEqual(expectedBytes);
});

test('reports a corrupt database and leaves it and the attachments untouched', async () => {
  const services = await createFreshServices();
  const corruptBytes = new Uint8Array(4096).fill(7);
  services.databaseDriver.setFileBytes(corruptBytes);
  services.fileStorage.setBytes('attachments/scan.jpg', new Uint8Array(3));

  await launchApp(services);

  expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();
  expect(services.databaseDriver.getFileBytes()).toEqual(corruptBytes);
  expect([...services.fileStorage.files.keys()]).toEqual(['attachments/scan.jpg']);
});

test('opens the journal on retry after a transient failure', async () => {
  const services = await createTestServices({ stays: [buildStay('PT', '2026-12-18', null)] });
  services.databaseDriver.failingSqlPattern = /SELECT/;
  await launchApp(services);
  services.databaseDriver.failingSqlPattern = null;

  await press('Try again');

  expect(screen.getByText('Portugal')).toBeOnTheScreen();
});
