import type { Services } from '../../src/infrastructure/services';
import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeBiometrics } from './fake-biometrics';
import type { FakeClock } from './fake-clock';
import { FakeFileStorage } from './fake-file-storage';
import { FakeLocationProvider } from './fake-location-provider';
import { FakePickers } from './fake-pickers';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { FakeScreenProtection } from './fake-screen-protection';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeSharing } from './fake-sharing';
import { FakeSystemActions } from './fake-system-actions';

/** The services that are the same in tests and in the preview. SQLite and cryptography are real in both. */
export interface FakeServices extends Omit<Services, 'cryptography' | 'databaseDriver'> {
  appLifecycle: FakeAppLifecycle;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  fileStorage: FakeFileStorage;
  locationProvider: FakeLocationProvider;
  pickers: FakePickers;
  reminderScheduler: FakeReminderScheduler;
  screenProtection: FakeScreenProtection;
  secureStorage: FakeSecureStorage;
  sharing: FakeSharing;
  systemActions: FakeSystemActions;
}

export function createFakeServices(clock: FakeClock): FakeServices {
  return {
    appLifecycle: new FakeAppLifecycle(),
    biometrics: new FakeBiometrics(),
    clock,
    fileStorage: new FakeFileStorage(clock),
    locationProvider: new FakeLocationProvider(),
    pickers: new FakePickers(),
    reminderScheduler: new FakeReminderScheduler(clock),
    screenProtection: new FakeScreenProtection(),
    secureStorage: new FakeSecureStorage(),
    sharing: new FakeSharing(),
    systemActions: new FakeSystemActions(),
  };
}
