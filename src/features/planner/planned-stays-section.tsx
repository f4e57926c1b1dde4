import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { listPlannedStays } from '../../domain/planner/planned-stays';
import { formatCount, formatNumber, pluralize } from '../../domain/text/format-quantity';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { PlannedStayRow } from './planned-stay-row';
import { useEnabledRules } from './use-enabled-rules';

const MAX_ROW_COUNT = 8;

export function PlannedStaysSection(): ReactElement | null {
  const stays = useJournal((journal) => journal.stays);
  const enabledRules = useEnabledRules();
  const today = useToday();
  const plannedStays = useMemo(() => listPlannedStays(enabledRules, stays, today), [enabledRules, stays, today]);
  if (plannedStays.length === 0) return null;

  const hiddenStays = plannedStays.slice(MAX_ROW_COUNT);
  const hiddenOverCount = hiddenStays.filter(({ status }) => status === 'goes_over').length;
  return (
    <Section title="Coming up">
      <ListCard>
        {plannedStays.slice(0, MAX_ROW_COUNT).map((plannedStay) => (
          <PlannedStayRow key={plannedStay.stay.id} plannedStay={plannedStay} />
        ))}
        {hiddenStays.length > 0 && (
          <ListRow
            icon="timeline"
            title={formatCount(hiddenStays.length, 'more planned stay')}
            subtitle={
              hiddenOverCount > 0
                ? `${formatNumber(hiddenOverCount)} ${pluralize(hiddenOverCount, 'goes', 'go')} over a limit`
                : 'See them in the timeline'
            }
            isDestructive={hiddenOverCount > 0}
            onPress={() => router.navigate('/timeline')}
          />
        )}
      </ListCard>
    </Section>
  );
}
