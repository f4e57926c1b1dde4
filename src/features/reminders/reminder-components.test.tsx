import { screen } from 'expo-router/testing-library';

import { buildDocument, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { setLifecycleState } from '../../../test/lock-actions';
import { createTestServices } from '../../../test/node/create-test-services';
import { advanceTimers, launchApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const visa = buildDocument({ title: 'Japan visa', expiryDate: '2027-02-20' });

/** Opens `url` after the permission prompt has been answered, and waits for the first reconciliation. */
async function renderWithScheduler(url, schedulerState, options) {
  const services = await createTestServices({ ...options, settings: { notificationsAsked: true } });
  Object.assign(services.reminderScheduler, { permissionStatus: 'granted', ...schedulerState });
  await launchApp(services, url);
  await advanceTimers();
  return services;
}

describe('RemindersOffBanner', () => {
  test('is absent when permission is denied but no reminder is expected', async () => {
    await renderWithScheduler('/', { permissionStatus: 'denied' }, { documents: [buildDocument()] });

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('opens the system settings', async () => {
    const services = await renderWithScheduler('/', { permissionStatus: 'denied' }, { documents: [visa] });

    await press('Open settings');

    expect(services.systemActions.appSettingsOpenCount).toBe(1);
  });

  test('disappears when permission has been granted in the system settings', async () => {
    const services = await renderWithScheduler('/', { permissionStatus: 'denied' }, { documents: [visa] });

    await setLifecycleState(services, 'background');
    services.reminderScheduler.permissionStatus = 'granted';
    await setLifecycleState(services, 'active');

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('appears when permission has been revoked in the system settings', async () => {
    const services = await renderWithScheduler('/', {}, { documents: [visa] });

    await setLifecycleState(services, 'background');
    services.reminderScheduler.permissionStatus = 'denied';
    await setLifecycleState(services, 'active');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  test('shows the prompt again while the system allows it', async () => {
    const services = await renderWithScheduler('/', { permissionStatus: 'undetermined' }, { documents: [visa] });

    await press('Allow');

    expect(services.reminderScheduler.getScheduled()).toHaveLength(2);
  });
});

describe('NotificationSettingsCard', () => {
  const manyDocuments = Array.from({ length: 27 }, () => buildDocument({ expiryDate: '2028-01-01' }));

  test.each([
    ['No reminders scheduled', {}, []],
    ['2 reminders scheduled', {}, [visa]],
    ['Next 60 reminders scheduled', {}, manyDocuments],
    ['Couldn’t set 2 reminders. Reopen Daymark to try again.', { isFailing: true }, [visa]],
    ['Allow in phone settings', { permissionStatus: 'denied' }, [visa]],
  ])('shows "%s"', async (expectedText, schedulerState, documents) => {
    await renderWithScheduler('/settings', schedulerState, { documents });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the system settings', async () => {
    const services = await renderWithScheduler('/settings');

    await press(/^Notifications/);

    expect(services.systemActions.appSettingsOpenCount).toBe(1);
  });

  test.each([true, false])(
    'shows the advice about unused apps only where the system pauses them (%s)',
    async (pausesUnusedApps) => {
      await renderWithScheduler('/settings', { pausesUnusedApps });

      expect(screen.queryAllByText('Keep reminders working')).toHaveLength(Number(pausesUnusedApps));
    },
  );
});

describe('UpcomingRuleReminders', () => {
  const ruleInstances = [buildSchengenRule()];

  test('lists the amber and red dates of the current stay', async () => {
    const stays = [buildStay('PT', '2027-01-01', null)];

    await renderWithScheduler('/rule/schengen_90_180', {}, { stays, ruleInstances, documents: [visa] });

    expect(screen.getAllByText('If you’re in Portugal')).toHaveLength(2);
    expect(screen.getByText('Sun 21 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Wed 31 Mar')).toBeOnTheScreen();
  });

  test('does not promise delivery without permission', async () => {
    const stays = [buildStay('PT', '2027-01-01', null)];

    await renderWithScheduler('/rule/schengen_90_180', { permissionStatus: 'denied' }, { stays, ruleInstances });

    expect(screen.getByText('They arrive only if you allow notifications.')).toBeOnTheScreen();
  });

  test('explains when a reminder is set while there is none', async () => {
    await renderWithScheduler('/rule/schengen_90_180', {}, { ruleInstances });

    expect(screen.getByText(/^None for now/)).toBeOnTheScreen();
  });
});
