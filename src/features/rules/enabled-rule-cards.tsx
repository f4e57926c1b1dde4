import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useJournal } from '../../application/journal-store';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { listEnabledRules } from '../../domain/rules/rule-templates';
import { RuleCard } from './rule-card';
import { useRuleCounter } from './use-rule-counter';

/** One card per enabled rule, each of which opens its detail. The parent sets the gap between them. */
export function EnabledRuleCards(): ReactElement | null {
  const rules = listEnabledRules(useJournal((journal) => journal.ruleInstances));
  if (rules.length === 0) return null;
  return (
    <>
      {rules.map((rule) => (
        <EnabledRuleCard key={rule.id} rule={rule} />
      ))}
    </>
  );
}

function EnabledRuleCard({ rule }: { rule: RuleInstance }): ReactElement {
  return (
    <RuleCard counter={useRuleCounter(rule)} onPress={() => router.push(`/rule/${encodeURIComponent(rule.id)}`)} />
  );
}
