import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportPlan } from '../../domain/stay-import/plan-stay-import';
import type { Stay } from '../../domain/stays/stay';
import { formatCount, formatList, formatNumber, pluralize } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Notice } from '../../shared/components/notice';
import { Stamp } from '../../shared/components/stamp';
import { useAsyncAction } from '../../shared/hooks/use-async-action';

interface ResultStepProps {
  importedStays: readonly Stay[];
  plan: ImportPlan;
  onUndo: () => Promise<void>;
}

export function ResultStep({ importedStays, plan, onUndo }: ResultStepProps): ReactElement {
  const undo = useAsyncAction(onUndo);
  const stayCount = importedStays.length;
  const countryCount = new Set(importedStays.map(({ countryCode }) => countryCode)).size;
  const skippedItems = [
    ...(plan.duplicates.length > 0 ? [formatCount(plan.duplicates.length, 'duplicate')] : []),
    ...(plan.errors.length > 0 ? [formatCount(plan.errors.length, 'unreadable line')] : []),
  ];
  const stamp = (
    <Stamp topText="ADDED" centerText={formatNumber(stayCount)} bottomText={pluralize(stayCount, 'STAY', 'STAYS')} />
  );
  return (
    <>
      <EmptyState
        illustration={stamp}
        title={`${formatCount(stayCount, 'stay')} imported`}
        message={`In ${formatCount(countryCount, 'country', 'countries')}. You can undo this until you leave this screen.`}
      >
        <Button label="View timeline" onPress={() => router.dismissTo('/timeline')} />
        <Button label="Undo import" icon="undo" variant="neutral" isBusy={undo.isRunning} onPress={undo.run} />
      </EmptyState>
      {skippedItems.length > 0 && (
        <Notice
          tone={plan.errors.length > 0 ? 'warning' : 'neutral'}
          title={`Skipped ${formatList(skippedItems)}`}
          message={plan.errors.length > 0 ? 'Correct the file and import it again. No stay is added twice.' : undefined}
        />
      )}
    </>
  );
}
