import { useMemo } from 'react';

import { useJournal } from '../../application/journal-store';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { listEnabledRules } from '../../domain/rules/rule-templates';

export function useEnabledRules(): RuleInstance[] {
  const ruleInstances = useJournal((journal) => journal.ruleInstances);
  return useMemo(() => listEnabledRules(ruleInstances), [ruleInstances]);
}
