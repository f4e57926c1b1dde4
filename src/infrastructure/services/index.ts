import type { AppLifecycle } from './app-lifecycle';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DatabaseDriver } from './database-driver';
import type { FileStorage } from './file-storage';
import type { LocationProvider } from './location-provider';
import type { Pickers } from './pickers';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ScreenProtection } from './screen-protection';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { SystemActions } from './system-actions';

/** Every capability of the device that the app uses. The entry point supplies the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  fileStorage: FileStorage;
  locationProvider: LocationProvider;
  pickers: Pickers;
  reminderScheduler: ReminderScheduler;
  screenProtection: ScreenProtection;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemActions: SystemActions;
}
