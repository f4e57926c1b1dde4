import type { RuleInstance } from '../../domain/rules/rule-instance';
import { ruleInstanceSchema } from '../../domain/rules/rule-schema';
import type { Application } from '../application';
import { commitUserEdit } from '../journal-store';

/**
 * Creates or replaces a rule, and rejects an invalid one. The caller's `enabledAt` and `lastNotifiedState` are ignored:
 * turning a rule on sets the first and clears the second, and any other save keeps their stored values.
 */
export function saveRuleInstance(application: Application, rule: RuleInstance): Promise<void> {
  return commitUserEdit(application, ({ ruleInstances }) => {
    const storedRule = ruleInstances.find(({ id }) => id === rule.id);
    const isTurnedOn = rule.enabled && !storedRule?.enabled;
    const savedRule = ruleInstanceSchema.parse({
      ...rule,
      enabledAt: isTurnedOn ? application.services.clock.getTimestamp() : (storedRule?.enabledAt ?? 0),
      lastNotifiedState: isTurnedOn ? null : (storedRule?.lastNotifiedState ?? null),
    });
    return { ruleInstances: { upserted: [savedRule] } };
  });
}
