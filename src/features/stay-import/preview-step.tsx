import { type ReactElement, useState } from 'react';

import { useToday } from '../../application/today-store';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { StayCorrection } from '../../domain/stay-import/import-result';
import { findStayProblem } from '../../domain/stay-import/parse-stay-import';
import { formatCount } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { DatePicker } from '../../shared/components/date-picker';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { StackScreen } from '../../shared/layout/stack-screen';
import { useFeedback } from '../../shared/overlays/feedback';
import { PreviewList } from './preview-list';
import { DATE_FIELD_LABELS } from './preview-rows';
import { PreviewSummary } from './preview-summary';
import type { PreviewState, StayImport } from './use-stay-import';

interface PreviewStepProps {
  state: PreviewState;
  stayImport: StayImport;
}

export function PreviewStep({ state, stayImport }: PreviewStepProps): ReactElement {
  const { source, answer, preview } = state;
  const { plan } = preview;
  const today = useToday();
  const { showError } = useFeedback();
  const [pendingCorrection, setPendingCorrection] = useState<StayCorrection | null>(null);
  const commit = useAsyncAction(() => stayImport.commitImport(state));
  const correct = useAsyncAction((corrections: StayCorrection[]) => stayImport.applyCorrections(state, corrections));

  function confirmDate({ stay, field }: StayCorrection, date: CalendarDate): void {
    const correctedStay = { ...stay, [field]: date };
    const problem = findStayProblem(correctedStay, today);
    if (problem) showError('That date doesn’t fit', problem);
    else void correct.run([{ stay: correctedStay, field }]);
  }

  const footer =
    plan.additions.length > 0 ? (
      <Button
        label={`Import ${formatCount(plan.additions.length, 'stay')}`}
        isBusy={commit.isRunning}
        isDisabled={correct.isRunning}
        onPress={commit.run}
      />
    ) : (
      <Button label="Start again" variant="secondary" onPress={stayImport.restart} />
    );

  return (
    <StackScreen
      title="Preview"
      action={{ label: 'Cancel', isDisabled: commit.isRunning, onPress: stayImport.restart }}
      isScrollable={false}
      footer={footer}
    >
      <PreviewList
        plan={plan}
        onCorrect={setPendingCorrection}
        summary={
          <PreviewSummary
            sourceName={source.name}
            plan={plan}
            chosenDateOrder={answer?.dateOrder}
            onChangeDateOrder={() => answer && stayImport.askDateOrder(source, answer.example)}
            onCorrect={correct.run}
          />
        }
      />
      {pendingCorrection && (
        <DatePicker
          title={DATE_FIELD_LABELS[pendingCorrection.field]}
          today={today}
          initialDate={pendingCorrection.stay[pendingCorrection.field] ?? today}
          onConfirm={(date) => confirmDate(pendingCorrection, date)}
          onClose={() => setPendingCorrection(null)}
        />
      )}
    </StackScreen>
  );
}
