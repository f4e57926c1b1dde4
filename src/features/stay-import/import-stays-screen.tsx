import { type ReactElement, useRef, useState } from 'react';

import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useDiscardGuard } from '../../shared/hooks/use-discard-guard';
import { type ScreenScrollView, StackScreen } from '../../shared/layout/stack-screen';
import { DateOrderStep } from './date-order-step';
import { PreviewStep } from './preview-step';
import { ReadingStep } from './reading-step';
import { ResultStep } from './result-step';
import { SourceStep } from './source-step';
import { PASTED_SOURCE_NAME, useStayImport } from './use-stay-import';

const READ_ERROR = {
  title: 'Couldn’t read the file',
  message: 'Nothing was imported. If the file is in cloud storage, download it to your phone and try again.',
};

export function ImportStaysScreen(): ReactElement {
  const stayImport = useStayImport();
  const { state, restart } = stayImport;
  const [pastedText, setPastedText] = useState('');
  const scrollViewRef = useRef<ScreenScrollView>(null);
  // The reason for a refusal is at the top of the screen.
  const scrollToTop = (): void => scrollViewRef.current?.scrollTo({ y: 0 });
  const readFile = useAsyncAction(() => stayImport.readFile().then(scrollToTop), READ_ERROR);
  const readSource = useAsyncAction(
    (...parameters: Parameters<typeof stayImport.readSource>) => stayImport.readSource(...parameters).then(scrollToTop),
    READ_ERROR,
  );

  const isPreviewOpen = state.step === 'preview' && state.preview.plan.additions.length > 0;
  const hasCorrections = isPreviewOpen && state.preview.corrections.size > 0;
  const isTextPending =
    pastedText.trim() !== '' && state.step !== 'result' && (state.step !== 'preview' || isPreviewOpen);
  useDiscardGuard(hasCorrections || isTextPending);

  if (state.step === 'preview') return <PreviewStep state={state} stayImport={stayImport} />;
  return (
    <StackScreen
      key={state.step}
      title="Import stays"
      scrollViewRef={scrollViewRef}
      action={state.step === 'date-order' ? { label: 'Cancel', onPress: restart } : undefined}
    >
      {state.step === 'source' && (
        <SourceStep
          refusal={state.refusal}
          pastedText={pastedText}
          isPicking={readFile.isRunning}
          onChangeText={setPastedText}
          onChooseFile={readFile.run}
          onPreview={() => readSource.run({ name: PASTED_SOURCE_NAME, text: pastedText })}
        />
      )}
      {state.step === 'reading' && (
        <ReadingStep sourceName={state.sourceName} fraction={state.fraction} onCancel={restart} />
      )}
      {state.step === 'date-order' && (
        <DateOrderStep
          example={state.example}
          onChoose={(dateOrder) => readSource.run(state.source, { dateOrder, example: state.example })}
        />
      )}
      {state.step === 'result' && (
        <ResultStep
          importedStays={state.importedStays}
          plan={state.previewState.preview.plan}
          onUndo={() => stayImport.undoImport(state.importedStays, state.previewState)}
        />
      )}
    </StackScreen>
  );
}
