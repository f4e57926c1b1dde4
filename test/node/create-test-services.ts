import { type Application, createApplication } from '../../src/application/application';
import { launchApplication } from '../../src/application/launch';
import type { CalendarDate } from '../../src/domain/dates/calendar-date';
import type { Services } from '../../src/infrastructure/services';
import { type FakeServices, createFakeServices } from '../fakes/create-fake-services';
import { FakeClock } from '../fakes/fake-clock';
import { type JournalSeed, seedJournal } from '../fakes/seed-journal';
import { loadSqlJs } from './load-sql-js';
import { nodeCryptography } from './node-cryptography';
import { SqlJsDatabaseDriver } from './sql-js-database-driver';

export interface TestServices extends FakeServices, Pick<Services, 'cryptography'> {
  databaseDriver: SqlJsDatabaseDriver;
}

export interface TestOptions extends JournalSeed {
  today?: CalendarDate;
  timeZoneName?: string;
}

const sqlJsPromise = loadSqlJs();

/** Returns the services of a phone on which the app has never been opened. */
export async function createFreshServices({
  today = '2027-01-11',
  timeZoneName,
}: TestOptions = {}): Promise<TestServices> {
  return {
    ...createFakeServices(new FakeClock(today, timeZoneName)),
    cryptography: { ...nodeCryptography },
    databaseDriver: new SqlJsDatabaseDriver(await sqlJsPromise),
  };
}

/** Returns the services of a phone whose database holds the records in `options`. */
export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const services = await createFreshServices(options);
  await seedJournal(services.databaseDriver, options);
  return services;
}

/** Launches the application layer without screens. Calling it again with the same `services` is a relaunch. */
export async function launchTestApplication(services: TestServices): Promise<Application> {
  const application = createApplication(services);
  await launchApplication(application);
  return application;
}
