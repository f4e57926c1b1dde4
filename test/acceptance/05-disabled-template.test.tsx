import { screen } from 'expo-router/testing-library';

import { buildSchengenRule, buildStay } from '../fakes/builders';
import { createTestServices } from '../node/create-test-services';
import { launchApp } from '../render-app';

async function openHomeNearLimit(enabled) {
  const services = await createTestServices({
    stays: [buildStay('PT', '2026-10-20', null)],
    ruleInstances: [buildSchengenRule({ enabled })],
  });
  services.reminderScheduler.permissionStatus = 'granted';
  await launchApp(services);
  return [...services.reminderScheduler.getScheduled(), ...services.reminderScheduler.getFired()];
}

test('shows no rule card and schedules no reminder while the template is disabled', async () => {
  const notifications = await openHomeNearLimit(false);

  expect(screen.getByText('Portugal')).toBeOnTheScreen();
  expect(screen.queryByText(/days left/)).toBeNull();
  expect(screen.queryByRole('button', { name: /^Schengen 90\/180 ·/ })).toBeNull();
  expect(notifications).toEqual([]);
});

test('shows the card and schedules reminders for the same stays once it is enabled', async () => {
  const notifications = await openHomeNearLimit(true);

  expect(screen.getByRole('button', { name: 'Schengen 90/180 · Near limit' })).toBeOnTheScreen();
  expect(notifications).not.toEqual([]);
});
