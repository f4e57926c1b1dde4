import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFreshServices } from '../../../test/node/create-test-services';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { MIGRATIONS } from './migrations';

function readFixture(name) {
  return readFileSync(path.join(__dirname, '../../../test/fixtures', name));
}

test.each(MIGRATIONS.map((_, index) => index + 1))('opens a database of schema version %i whole', async (version) => {
  const services = await createFreshServices();
  services.databaseDriver.setFileBytes(readFixture(`database-v${version}.sqlite`));

  const journal = await readStoredJournal(services);

  expect(journal).toMatchObject(JSON.parse(readFixture(`database-v${version}.expected.json`)));
});
