import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import {
  deleteAllData,
  enableTestLock,
  leaveApp,
  renderLockedApp,
  renderUnlockedApp,
} from '../../../test/lock-actions';
import { createTestServices } from '../../../test/node/create-test-services';
import { advanceTimers, launchApp, renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

const PHRASE_LABEL = 'Type DELETE to confirm';

async function eraseFromLockScreen() {
  await press('Erase all data');
  await typeText(PHRASE_LABEL, 'DELETE');
  await press('Erase everything');
}

test.each(['', 'DELET', 'delete'])('keeps the delete button disabled for the phrase "%s"', async (phrase) => {
  await renderApp({ url: '/settings' });
  await press('Delete all data');

  await typeText(PHRASE_LABEL, phrase);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('leads from the disclaimer to Home, without history, when Settings was pushed', async () => {
  await renderApp({ url: '/timeline', stays: [buildStay('FR', '2026-03-01', '2026-03-10')] });
  act(() => router.push('/settings'));
  await advanceTimers();

  await deleteAllData();
  await press('I understand');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('leads from the disclaimer to Home when Settings was the launch URL', async () => {
  await renderApp({ url: '/settings' });

  await deleteAllData();
  await press('I understand');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('erases from the lock screen and removes the lock', async () => {
  const services = await renderLockedApp();

  await press('Forgot your PIN?');
  await eraseFromLockScreen();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.screenProtection.isEnabled).toBe(false);
});

test('erases from the lock screen when secure storage has lost the PIN', async () => {
  const services = await createTestServices();
  await enableTestLock(services);
  services.secureStorage.items.clear();
  await launchApp(services);

  await eraseFromLockScreen();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('discards an unsaved form that was open beneath the lock', async () => {
  const services = await renderUnlockedApp({ url: '/document/new' });
  await typeText('Title', 'Work visa');
  await leaveApp(services, 600_000);
  expect(services.fileStorage.files.size).toBe(1);

  await press('Forgot your PIN?');
  await eraseFromLockScreen();
  await press('I understand');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(services.fileStorage.files.size).toBe(0);
});

test('shows no screen of the journal after a failed erase', async () => {
  const services = await renderUnlockedApp({ url: '/settings' });
  jest.spyOn(services.databaseDriver, 'deleteDatabase').mockRejectedValue(new Error('I/O error'));

  await deleteAllData();

  expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
  expect(screen.queryByText('Settings', { includeHiddenElements: true })).toBeNull();
});

test('completes a failed erase at the next launch when the import screen was open', async () => {
  const services = await renderLockedApp({ url: '/backup/import' });
  jest.spyOn(services.databaseDriver, 'deleteDatabase').mockRejectedValueOnce(new Error('I/O error'));
  await press('Forgot your PIN?');
  await eraseFromLockScreen();

  await launchApp(services);

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('completes a failed erase on retry', async () => {
  const services = await renderApp({ url: '/settings' });
  jest.spyOn(services.databaseDriver, 'deleteDatabase').mockRejectedValueOnce(new Error('I/O error'));
  await deleteAllData();

  await press('Try again');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
