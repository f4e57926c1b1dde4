import { act, screen } from 'expo-router/testing-library';

import { buildDocument, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { deleteAllData, enterPin, renderLockedApp, setLifecycleState } from '../../../test/lock-actions';
import { createTestServices } from '../../../test/node/create-test-services';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { advanceTimers, launchApp, renderApp } from '../../../test/render-app';
import { buildReminderId } from '../../domain/reminders/reminder-id';

const visa = buildDocument({ title: 'Japan visa', expiryDate: '2027-02-20' });
const visaReminderId = buildReminderId({
  sourceType: 'document',
  sourceId: visa.id,
  date: '2027-01-21',
  threshold: '30',
});

/** The first step plans and shows the prompt, and the second schedules. */
async function waitForPromptAndScheduling() {
  await advanceTimers();
  await advanceTimers();
}

async function tapNotification(services, id) {
  act(() => services.reminderScheduler.tapNotification(id));
  await advanceTimers();
}

describe('the permission prompt', () => {
  test('is not shown while no reminder is set', async () => {
    const { reminderScheduler } = await renderApp({
      documents: [buildDocument()],
      ruleInstances: [buildSchengenRule()],
    });

    await waitForPromptAndScheduling();

    expect(reminderScheduler.permissionStatus).toBe('undetermined');
  });

  test('is shown for the first reminder, which is then scheduled', async () => {
    const services = await renderApp({ documents: [visa] });

    await waitForPromptAndScheduling();

    expect(services.reminderScheduler.getScheduled()).toHaveLength(2);
    expect((await readStoredJournal(services)).settings.notificationsAsked).toBe(true);
  });

  test('is not shown again after a restart, although Android would allow it', async () => {
    const services = await createTestServices({ documents: [visa] });
    const requestPermission = jest.spyOn(services.reminderScheduler, 'requestPermission');
    services.reminderScheduler.promptAnswer = 'undetermined';
    await launchApp(services);
    await waitForPromptAndScheduling();

    await launchApp(services);
    await waitForPromptAndScheduling();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('waits until the app is unlocked', async () => {
    const { reminderScheduler } = await renderLockedApp({ documents: [visa] });
    await waitForPromptAndScheduling();
    expect(reminderScheduler.permissionStatus).toBe('undetermined');

    await enterPin();
    await waitForPromptAndScheduling();

    expect(reminderScheduler.permissionStatus).toBe('granted');
  });

  test('does not trigger the immediate lock, although it pauses the app on Android', async () => {
    const services = await renderLockedApp({ documents: [visa], settings: { lockTimeoutSec: 0 } });
    services.appLifecycle.systemUiCausesBackground = true;
    const requestPermission = jest.spyOn(services.reminderScheduler, 'requestPermission');
    requestPermission.mockReturnValue(new Promise(() => undefined));
    await enterPin();
    await waitForPromptAndScheduling();

    await setLifecycleState(services, 'background');
    await setLifecycleState(services, 'active');

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });
});

describe('a tap on a notification', () => {
  test('opens its document', async () => {
    const services = await renderApp({ documents: [visa] });

    await tapNotification(services, visaReminderId);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Japan visa');
  });

  test('opens its rule', async () => {
    const stays = [buildStay('PT', '2027-01-01', null)];
    const services = await renderApp({ stays, ruleInstances: [buildSchengenRule()] });
    await waitForPromptAndScheduling();

    await tapNotification(services, services.reminderScheduler.getScheduled()[0].id);

    expect(screen).toHavePathname('/rule/schengen_90_180');
  });

  test('opens its document when it launches the app', async () => {
    const services = await createTestServices({ documents: [visa] });
    services.reminderScheduler.tapNotification(visaReminderId);

    await launchApp(services);
    await advanceTimers();

    expect(screen).toHavePathname(`/document/${visa.id}`);
  });

  test('does not open a second editor for the document that is open', async () => {
    const services = await renderApp({ url: `/document/${visa.id}`, documents: [visa] });

    await tapNotification(services, visaReminderId);

    expect(screen.getAllByDisplayValue('Japan visa', { includeHiddenElements: true })).toHaveLength(1);
  });

  test.each([visaReminderId, 'unknown'])('stays on Home when no record has the reminder %s', async (id) => {
    const services = await renderApp();

    await tapNotification(services, id);

    expect(screen).toHavePathname('/');
  });

  test('is followed only after unlock', async () => {
    const services = await renderLockedApp({ documents: [visa] });
    await tapNotification(services, visaReminderId);
    expect(screen).toHavePathname('/');

    await enterPin();

    expect(screen).toHavePathname(`/document/${visa.id}`);
  });

  test('is not followed when it arrives just before the app locks on foreground', async () => {
    const services = await renderLockedApp({ documents: [visa] });
    await enterPin();
    await setLifecycleState(services, 'background');
    services.clock.advanceTo('2027-01-21');

    await tapNotification(services, visaReminderId);
    await setLifecycleState(services, 'active');

    expect(screen).toHavePathname('/');
  });
});

test('schedules and writes nothing after an erase', async () => {
  const services = await renderApp({ url: '/settings', documents: [visa] });
  await waitForPromptAndScheduling();

  await deleteAllData();
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');

  expect(services.reminderScheduler.getScheduled()).toEqual([]);
  expect((await readStoredJournal(services)).reminders).toEqual([]);
});
