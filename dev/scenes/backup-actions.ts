import type { Page } from 'playwright-core';

import { chooseFiles, press, typeText } from '../automation/page-actions';

export const PREVIEW_PASSPHRASE = 'harbour lantern fig';

export async function submitExport(page: Page, confirmation = PREVIEW_PASSPHRASE): Promise<void> {
  await typeText(page, 'Passphrase', PREVIEW_PASSPHRASE);
  await typeText(page, 'Repeat passphrase', confirmation);
  await press(page, 'Create backup');
}

export async function chooseBackup(
  page: Page,
  buffer: Buffer,
  name = 'daymark-backup-2027-01-02-091500.json',
): Promise<void> {
  await chooseFiles(page, 'Choose backup file', [{ name, mimeType: 'application/json', buffer }]);
}

export async function submitImportPassphrase(page: Page, passphrase = PREVIEW_PASSPHRASE): Promise<void> {
  await typeText(page, 'Passphrase', passphrase);
  await press(page, 'Open backup');
}
