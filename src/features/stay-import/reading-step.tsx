import type { ReactElement } from 'react';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { ProgressBar } from '../../shared/components/progress-bar';

interface ReadingStepProps {
  sourceName: string;
  fraction: number;
  onCancel: () => void;
}

export function ReadingStep({ sourceName, fraction, onCancel }: ReadingStepProps): ReactElement {
  return (
    <EmptyState illustration={<IconCircle name="table" size={56} />} title="Reading your stays" message={sourceName}>
      <ProgressBar label="Reading your stays" fraction={fraction} />
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </EmptyState>
  );
}
