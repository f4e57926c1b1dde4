import { pbkdf2Sync } from 'node:crypto';

import type { Page } from 'playwright-core';

import { PIN_CREDENTIAL_KEY, type PinCredential } from '../../src/application/lock/pin-storage';
import type { JournalSeed } from '../../test/fakes/seed-journal';
import { press } from '../automation/page-actions';
import { PREVIEW_TODAY } from '../automation/preview-session';
import type { PreviewOptions } from '../preview-options';
import { createSampleJournal } from '../sample-journal';

export const PREVIEW_PIN = '2580';

const SALT = Buffer.from('preview-salt');
const ITERATION_COUNT = 1000;
const CREDENTIAL: PinCredential = {
  salt: SALT.toString('base64'),
  hash: pbkdf2Sync(PREVIEW_PIN, SALT, ITERATION_COUNT, 32, 'sha256').toString('base64'),
  iterationCount: ITERATION_COUNT,
};

/** Returns the options that open `journal` with the lock enabled. The page starts at the lock screen. */
export function createLockOptions(
  journal: JournalSeed = createSampleJournal(PREVIEW_TODAY),
): Required<Pick<PreviewOptions, 'journal' | 'secureItems'>> {
  return {
    journal: { ...journal, settings: { ...journal.settings, lockEnabled: true } },
    secureItems: { [PIN_CREDENTIAL_KEY]: JSON.stringify(CREDENTIAL) },
  };
}

export async function typePin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await press(page, digit);
}

/** Types `pin`, submits it, and waits for the verdict. */
export async function enterPin(page: Page, pin = PREVIEW_PIN): Promise<void> {
  await typePin(page, pin);
  await press(page, 'Submit PIN');
  await page.getByRole('img', { name: `${pin.length} digits entered` }).waitFor({ state: 'detached' });
}

/** Enrols a biometric that never matches, and returns to the app so that it notices. */
export async function enrollBiometrics(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.biometrics.outcome = 'no-match';
    window.previewServices.appLifecycle.setState('inactive');
  });
  await page.evaluate(() => window.previewServices.appLifecycle.setState('active'));
}

export async function failSecureStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.secureStorage.isFailing = true;
  });
}
