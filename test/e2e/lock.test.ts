import { press, typeText } from '../../dev/automation/page-actions';
import { createLockOptions, enterPin } from '../../dev/scenes/lock-options';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

test('unlocks after a restart with a PIN chosen in Settings', async () => {
  const { page, errors } = await openPage({ journal: 'sample', path: '/settings' });
  await press(page, 'Lock with a PIN', 'switch');
  await enterPin(page, '731904');
  await enterPin(page, '731904');

  await page.reload();
  await page.getByRole('heading', { name: 'Enter your PIN' }).waitFor();
  await enterPin(page, '731904');

  expect(await page.getByRole('switch', { name: 'Lock with a PIN' }).isChecked()).toBe(true);
  expect(errors).toEqual([]);
});

test('returns to Home without a lock after an erase from the lock screen', async () => {
  const { page, errors } = await openPage({ ...createLockOptions(), path: '/settings' });

  await press(page, 'Forgot your PIN?');
  await press(page, 'Erase all data');
  await typeText(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Erase everything');
  await press(page, 'I understand');

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  expect(await page.evaluate(() => window.previewServices.secureStorage.items.size)).toBe(0);
  expect(errors).toEqual([]);
});
