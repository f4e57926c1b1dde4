import type { Services } from '../services';
import { deviceAppLifecycle } from './device-app-lifecycle';
import { deviceBiometrics } from './device-biometrics';
import { deviceClock } from './device-clock';
import { deviceCryptography } from './device-cryptography';
import { deviceDatabaseDriver } from './device-database-driver';
import { deviceFileStorage } from './device-file-storage';
import { deviceLocationProvider } from './device-location-provider';
import { devicePickers } from './device-pickers';
import { deviceReminderScheduler } from './device-reminder-scheduler';
import { deviceScreenProtection } from './device-screen-protection';
import { deviceSecureStorage } from './device-secure-storage';
import { deviceSharing } from './device-sharing';
import { deviceSystemActions } from './device-system-actions';

export const deviceServices: Services = {
  appLifecycle: deviceAppLifecycle,
  biometrics: deviceBiometrics,
  clock: deviceClock,
  cryptography: deviceCryptography,
  databaseDriver: deviceDatabaseDriver,
  fileStorage: deviceFileStorage,
  locationProvider: deviceLocationProvider,
  pickers: devicePickers,
  reminderScheduler: deviceReminderScheduler,
  screenProtection: deviceScreenProtection,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  systemActions: deviceSystemActions,
};
