import { writePinCredential } from '../../src/application/lock/pin-storage';
import type { Settings } from '../../src/domain/settings';
import type { Services } from '../../src/infrastructure/services';
import { seedJournal } from '../fakes/seed-journal';

export const TEST_PIN = '2580';
export const WRONG_PIN = '1111';

/** Stores `TEST_PIN` and turns the lock on. Call it before the launch. */
export async function enableTestLock(services: Services, settings?: Partial<Settings>): Promise<void> {
  await writePinCredential(services, TEST_PIN);
  await seedJournal(services.databaseDriver, { settings: { ...settings, lockEnabled: true } });
}
