import { press } from '../automation/page-actions';
import { createLockOptions, enrollBiometrics, enterPin, failSecureStorage, typePin } from './lock-options';
import type { Scene } from './scene';

const LOCKED = createLockOptions();
const WRONG_PIN = '1111';

export const scenes: Scene[] = [
  { name: 'lock', ...LOCKED },
  {
    name: 'lock-biometrics',
    ...createLockOptions({ settings: { biometricEnabled: true } }),
    async prepare(page) {
      await enrollBiometrics(page);
      await typePin(page, '12345');
    },
  },
  { name: 'lock-wrong-pin', ...LOCKED, prepare: (page) => enterPin(page, WRONG_PIN) },
  {
    name: 'lock-lockout',
    ...LOCKED,
    async prepare(page) {
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(page, WRONG_PIN);
    },
  },
  { name: 'lock-forgot-pin', ...LOCKED, prepare: (page) => press(page, 'Forgot your PIN?') },
  {
    name: 'lock-erase',
    ...LOCKED,
    async prepare(page) {
      await press(page, 'Forgot your PIN?');
      await press(page, 'Erase all data');
    },
  },
  {
    name: 'lock-storage-error',
    ...LOCKED,
    async prepare(page) {
      await failSecureStorage(page);
      await enterPin(page);
    },
  },
  { name: 'lock-pin-missing', ...LOCKED, secureItems: {} },
  {
    name: 'lock-privacy-cover',
    ...LOCKED,
    async prepare(page) {
      await enterPin(page);
      await page.evaluate(() => window.previewServices.appLifecycle.setState('inactive'));
    },
  },
];
