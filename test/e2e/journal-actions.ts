import { pickCountry, pickDate, press } from '../../dev/automation/page-actions';

/** Opens the stay editor from Home and fills it, without saving. */
export async function enterStay(page, countryName, entryDate, exitDate) {
  await press(page, 'Home', 'tab');
  await press(page, /^Add (your first )?stay$/);
  await press(page, /^Country,/);
  await pickCountry(page, countryName);
  await pickDate(page, 'Entry', entryDate);
  if (exitDate) await pickDate(page, 'Exit', exitDate);
}

export async function addStay(page, countryName, entryDate, exitDate) {
  await enterStay(page, countryName, entryDate, exitDate);
  await press(page, 'Save');
}

export async function enableRule(page, title) {
  await press(page, 'Rules', 'tab');
  await press(page, title, 'switch');
  await press(page, 'Home', 'tab');
}

/** Waits for the button whose name matches `name`, and returns its text on one line. */
export async function readButtonText(page, name) {
  return (await page.getByRole('button', { name }).first().innerText()).replace(/\s+/g, ' ');
}

/** Waits for the text that matches `pattern` on the current screen, and returns all of it. */
export function readText(page, pattern) {
  return page.getByText(pattern).and(page.locator(':not([aria-hidden=true] *)')).first().textContent();
}

export async function advanceClockTo(page, date) {
  await page.evaluate((targetDate) => {
    window.previewServices.appLifecycle.setState('background');
    window.previewServices.clock.advanceTo(targetDate);
    window.previewServices.appLifecycle.setState('active');
  }, date);
}
