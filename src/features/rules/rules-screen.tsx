import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useJournal } from '../../application/journal-store';
import { listRules } from '../../domain/rules/rule-templates';
import { ListCard } from '../../shared/components/card';
import { Disclaimer } from '../../shared/components/disclaimer';
import { ListRow } from '../../shared/components/list-row';
import { TabScreen } from '../../shared/layout/tab-screen';
import { RuleListCard } from './rule-list-card';

export function RulesScreen(): ReactElement {
  const rules = listRules(useJournal((journal) => journal.ruleInstances));
  const enabledCount = rules.filter((rule) => rule.enabled).length;
  return (
    <TabScreen label={enabledCount === 0 ? 'All off' : `${enabledCount} on`} title="Rules">
      {rules.map((rule) => (
        <RuleListCard key={rule.id} rule={rule} />
      ))}
      <ListCard>
        <ListRow
          icon="add"
          title="Add your own day limit"
          subtitle="Any country, any period"
          onPress={() => router.push('/day-limit/new')}
        />
      </ListCard>
      <Disclaimer />
    </TabScreen>
  );
}
