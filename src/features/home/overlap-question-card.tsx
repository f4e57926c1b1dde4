import { type ReactElement, useMemo } from 'react';

import { useApplication } from '../../application/application';
import { useJournal } from '../../application/journal-store';
import { findPendingOverlap, saveStay } from '../../application/stays/stay-use-cases';
import { useToday } from '../../application/today-store';
import type { Overlap, OverlapFix } from '../../domain/stays/overlap-fixes';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { IconCircle } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { describeOverlap } from '../stays/describe-overlap';

/** Asks what became of an ongoing stay once a planned stay has begun. */
export function OverlapQuestionCard(): ReactElement | null {
  const application = useApplication();
  const today = useToday();
  const stays = useJournal((journal) => journal.stays);
  const overlap = useMemo(() => findPendingOverlap(application, stays, today), [application, stays, today]);
  // Saving the later stay, with or without a fix, marks the overlap as reviewed.
  const answer = useAsyncAction(({ earlierStay, laterStays }: Overlap, fix?: OverlapFix) =>
    saveStay(application, laterStays[0], fix && { earlierStay, fix }),
  );

  if (!overlap) return null;
  const { title, message, fixActions } = describeOverlap(overlap, today);
  return (
    <Card>
      <IconCircle name="swap" tone="warning" />
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      {fixActions.map(({ label, variant, value }) => (
        <Button key={label} label={label} variant={variant} onPress={() => answer.run(overlap, value)} />
      ))}
      <Button label="Keep both as they are" variant="neutral" onPress={() => answer.run(overlap)} />
    </Card>
  );
}
