import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useApplication } from '../../application/application';
import { getJournal } from '../../application/journal-store';
import { Button } from '../../shared/components/button';
import { Disclaimer } from '../../shared/components/disclaimer';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { StackScreen } from '../../shared/layout/stack-screen';
import { DayLimitEditor } from './day-limit-editor';

export function DayLimitEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const application = useApplication();
  // Not a subscription, so that the screen does not change while it closes after a save or delete.
  const rule = useMemo(() => getJournal(application).ruleInstances.find((each) => each.id === id), [application, id]);

  if (id === undefined) return <DayLimitEditor />;
  if (rule?.templateKey === 'custom_day_limit') return <DayLimitEditor key={id} storedRule={rule} />;
  return (
    <StackScreen title="Day limit">
      <EmptyState
        illustration={<IconCircle name="hourglass" tone="neutral" size={64} />}
        title="This limit no longer exists"
        message="It was deleted, or replaced by a backup."
      >
        <Button label="See your rules" onPress={() => router.dismissTo('/rules')} />
      </EmptyState>
      <Disclaimer />
    </StackScreen>
  );
}
