import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** A string `name` must match the whole accessible name. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

/** Opens the date field whose label starts with `label`, and confirms `date` in the picker. */
export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await press(page, new RegExp(`^${label},`));
  await typeText(page, 'Date', date);
  await press(page, 'Done');
}

/** Chooses `name` in the country list, which must be open. */
export async function pickCountry(page: Page, name: string, role: Role = 'radio'): Promise<void> {
  await typeText(page, 'Search countries', name);
  await press(page, name, role);
}

/** Presses the button `name` and answers the file chooser that it opens. */
export async function chooseFiles(
  page: Page,
  name: string | RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await fileChooser.setFiles(files);
}

/** Makes every later write to the database fail, as it does on a full disk. */
export async function failDatabaseWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.databaseDriver.isFailing = true;
  });
}
