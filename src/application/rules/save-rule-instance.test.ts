import { buildCustomRule, buildSchengenRule } from '../../../test/fakes/builders';
import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { getJournal } from '../journal-store';
import { saveRuleInstance } from './save-rule-instance';

test('records the time and clears the notified state when a rule is turned on', async () => {
  const storedRule = buildSchengenRule({ enabled: false, lastNotifiedState: 'red' });
  const services = await createTestServices({ ruleInstances: [storedRule] });
  const application = await launchTestApplication(services);

  await saveRuleInstance(application, { ...storedRule, enabled: true });

  const [savedRule] = getJournal(application).ruleInstances;
  expect(savedRule.lastNotifiedState).toBeNull();
  expect(savedRule.enabledAt).toBeGreaterThan(0);
});

test('keeps the stored notified state when the saved copy is stale', async () => {
  const services = await createTestServices({ ruleInstances: [buildSchengenRule({ lastNotifiedState: 'amber' })] });
  const application = await launchTestApplication(services);

  await saveRuleInstance(application, buildSchengenRule({ warnAtDays: 14 }));

  expect(getJournal(application).ruleInstances).toMatchObject([{ warnAtDays: 14, lastNotifiedState: 'amber' }]);
});

test('rejects an invalid rule and stores nothing', async () => {
  const application = await launchTestApplication(await createTestServices());

  await expect(saveRuleInstance(application, buildCustomRule({ maxDayCount: 0 }))).rejects.toThrow('maxDayCount');

  expect(getJournal(application).ruleInstances).toEqual([]);
});
