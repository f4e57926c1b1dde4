import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useJournal } from '../../application/journal-store';
import { listRules } from '../../domain/rules/rule-templates';
import { Button } from '../../shared/components/button';
import { Disclaimer } from '../../shared/components/disclaimer';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { StackScreen } from '../../shared/layout/stack-screen';
import { PLANNER_TITLE, Planner } from './planner';

export function PlannerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ruleInstances = useJournal((journal) => journal.ruleInstances);
  const rule = listRules(ruleInstances).find((each) => each.id === id);
  if (rule?.enabled) return <Planner key={rule.id} rule={rule} />;
  return (
    <StackScreen title={PLANNER_TITLE}>
      <EmptyState
        illustration={<IconCircle name="calendar" tone="neutral" size={64} />}
        title={rule ? 'This rule is off' : 'This rule no longer exists'}
        message={rule ? 'Turn it on to plan trips with it.' : 'It was deleted, or replaced by a backup.'}
      >
        <Button label="See your rules" onPress={() => router.dismissTo('/rules')} />
      </EmptyState>
      <Disclaimer />
    </StackScreen>
  );
}
