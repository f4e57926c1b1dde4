import type { Page } from 'playwright-core';

import { press, typeText } from '../automation/page-actions';
import { PREVIEW_PIN, createLockOptions, enrollBiometrics, enterPin, failSecureStorage } from './lock-options';
import type { Scene } from './scene';

const LOCK_OFF = { path: '/settings', journal: 'sample' } as const;
const LOCK_ON = { path: '/settings', ...createLockOptions() };

async function choosePin(page: Page, pins: string[]): Promise<void> {
  await press(page, 'Lock with a PIN', 'switch');
  for (const pin of pins) await enterPin(page, pin);
}

async function unlockAndPress(page: Page, name: string | RegExp): Promise<void> {
  await enterPin(page);
  await press(page, name);
}

async function typeDeletePhrase(page: Page): Promise<void> {
  await press(page, 'Delete all data');
  await typeText(page, 'Type DELETE to confirm', 'DELETE');
}

async function deleteWithFault(page: Page, fault: 'pending' | 'rejected'): Promise<void> {
  const body = fault === 'pending' ? 'new Promise(() => {})' : 'Promise.reject()';
  await page.evaluate(`void (window.previewServices.fileStorage.clearCaches = () => ${body})`);
  await typeDeletePhrase(page);
  await press(page, 'Delete everything');
}

export const scenes: Scene[] = [
  { name: 'settings', ...LOCK_OFF },
  { name: 'settings-notifications-denied', ...LOCK_OFF, notificationPermission: 'denied' },
  {
    name: 'settings-lock-on',
    ...LOCK_ON,
    async prepare(page) {
      await enterPin(page);
      await enrollBiometrics(page);
    },
  },
  { name: 'settings-timeout', ...LOCK_ON, prepare: (page) => unlockAndPress(page, /^Lock after/) },
  { name: 'settings-pin-confirmation', ...LOCK_ON, prepare: (page) => unlockAndPress(page, 'Change PIN') },
  { name: 'settings-pin-choose', ...LOCK_OFF, prepare: (page) => choosePin(page, []) },
  { name: 'settings-pin-repeat', ...LOCK_OFF, prepare: (page) => choosePin(page, [PREVIEW_PIN]) },
  { name: 'settings-pin-mismatch', ...LOCK_OFF, prepare: (page) => choosePin(page, [PREVIEW_PIN, '1111']) },
  {
    name: 'settings-pin-error',
    ...LOCK_OFF,
    async prepare(page) {
      await failSecureStorage(page);
      await choosePin(page, [PREVIEW_PIN, PREVIEW_PIN]);
    },
  },
  { name: 'settings-delete', ...LOCK_OFF, prepare: typeDeletePhrase },
  { name: 'settings-delete-busy', ...LOCK_OFF, prepare: (page) => deleteWithFault(page, 'pending') },
  { name: 'settings-delete-error', ...LOCK_OFF, prepare: (page) => deleteWithFault(page, 'rejected') },
  { name: 'settings-privacy', ...LOCK_OFF, path: '/settings/privacy' },
  { name: 'settings-licenses', ...LOCK_OFF, path: '/settings/licenses' },
  {
    name: 'settings-license-text',
    ...LOCK_OFF,
    path: '/settings/licenses',
    prepare: (page) => press(page, /^Flags/),
  },
];
