import { buildSchengenRule, buildStay } from '../fakes/builders';
import { advanceTimers, renderApp } from '../render-app';
import { press } from '../user-actions';

// With the rule enabled, this stay is amber today and turns red on 17 January.
const stays = [buildStay('PT', '2026-10-20', null)];

test('schedules and delivers no reminder for a disabled template', async () => {
  const { reminderScheduler } = await renderApp({ stays, ruleInstances: [buildSchengenRule({ enabled: false })] });

  await advanceTimers();

  expect(reminderScheduler.getScheduled()).toEqual([]);
  expect(reminderScheduler.getFired()).toEqual([]);
});

test('cancels the reminders of a template when it is turned off', async () => {
  const { reminderScheduler } = await renderApp({ url: '/rules', stays, ruleInstances: [buildSchengenRule()] });
  await advanceTimers();
  expect(reminderScheduler.getScheduled()).toHaveLength(1);

  await press('Schengen 90/180', 'switch');

  expect(reminderScheduler.getScheduled()).toEqual([]);
});
