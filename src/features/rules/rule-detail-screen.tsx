import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useJournal } from '../../application/journal-store';
import { getRuleTitle, listRules } from '../../domain/rules/rule-templates';
import { Button } from '../../shared/components/button';
import { Disclaimer } from '../../shared/components/disclaimer';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { navigateBack } from '../../shared/layout/navigate-back';
import { StackScreen } from '../../shared/layout/stack-screen';
import { EnabledRuleDetail } from './enabled-rule-detail';
import { useSaveRule } from './use-save-rule';

export function RuleDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rule = listRules(useJournal((journal) => journal.ruleInstances)).find((candidate) => candidate.id === id);
  const saveRule = useSaveRule();
  if (rule?.enabled) return <EnabledRuleDetail rule={rule} />;

  const illustration = <IconCircle name="hourglass" tone="neutral" size={64} />;
  return (
    <StackScreen title={rule ? getRuleTitle(rule) : 'Rule'}>
      {rule ? (
        <EmptyState
          illustration={illustration}
          title="This rule is off"
          message="Nothing is counted and no reminders are set until you turn it on."
        >
          <Button label="Turn on" onPress={() => saveRule({ ...rule, enabled: true })} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={illustration}
          title="This rule no longer exists"
          message="Your stays haven’t changed."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
      <Disclaimer />
    </StackScreen>
  );
}
