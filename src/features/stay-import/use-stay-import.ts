import { useEffect, useRef, useState } from 'react';

import { useApplication } from '../../application/application';
import { importStays, undoStayImport } from '../../application/stay-import/import-stays';
import { type ImportSource, pickImportFile } from '../../application/stay-import/pick-import-file';
import {
  type ImportPreview,
  correctPreview,
  previewStayImport,
} from '../../application/stay-import/preview-stay-import';
import type { DateOrderExample } from '../../domain/stay-import/choose-date-order';
import type { DateOrder } from '../../domain/stay-import/date-cell';
import { TOO_LARGE_MESSAGE } from '../../domain/stay-import/import-limits';
import type { StayCorrection } from '../../domain/stay-import/import-result';
import type { Stay } from '../../domain/stays/stay';
import { playHaptic } from '../../shared/haptics';
import { useFeedback } from '../../shared/overlays/feedback';

export const PASTED_SOURCE_NAME = 'Pasted text';

export interface Refusal {
  sourceName: string;
  message: string;
}

export interface PreviewState {
  step: 'preview';
  source: ImportSource;
  preview: ImportPreview;
  /** Set when the user chose the date order. */
  answer?: { dateOrder: DateOrder; example: DateOrderExample };
}

export type ImportState =
  | { step: 'source'; refusal?: Refusal }
  | { step: 'reading'; sourceName: string; fraction: number }
  | { step: 'date-order'; source: ImportSource; example: DateOrderExample }
  | PreviewState
  | { step: 'result'; importedStays: Stay[]; previewState: PreviewState };

export interface StayImport {
  state: ImportState;
  readSource: (source: ImportSource, answer?: PreviewState['answer']) => Promise<void>;
  readFile: () => Promise<void>;
  askDateOrder: (source: ImportSource, example: DateOrderExample) => void;
  applyCorrections: (previewState: PreviewState, corrections: readonly StayCorrection[]) => Promise<void>;
  commitImport: (previewState: PreviewState) => Promise<void>;
  undoImport: (importedStays: readonly Stay[], previewState: PreviewState) => Promise<void>;
  restart: () => void;
}

/** The progress bar is redrawn only when it has advanced by this much. */
const PROGRESS_INCREMENT = 0.04;

/** Holds the step of the import, and the transitions between steps. */
export function useStayImport(): StayImport {
  const application = useApplication();
  const { showToast } = useFeedback();
  const [state, setState] = useState<ImportState>({ step: 'source' });
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function refuseSource(sourceName: string, message: string): void {
    playHaptic('error');
    setState({ step: 'source', refusal: { sourceName, message } });
  }

  function restart(): void {
    abortControllerRef.current?.abort();
    setState({ step: 'source' });
  }

  async function readSource(source: ImportSource, answer?: PreviewState['answer']): Promise<void> {
    abortControllerRef.current = new AbortController();
    let shownFraction = -1;
    const onProgress = (fraction: number): void => {
      if (fraction < shownFraction + PROGRESS_INCREMENT) return;
      shownFraction = fraction;
      setState({ step: 'reading', sourceName: source.name, fraction });
    };
    const options = { dateOrder: answer?.dateOrder, signal: abortControllerRef.current.signal, onProgress };
    const outcome = await previewStayImport(application, source.text, options);
    if (outcome?.status === 'refused') refuseSource(source.name, outcome.message);
    if (outcome?.status === 'ambiguous') setState({ step: 'date-order', source, example: outcome.example });
    if (outcome?.status === 'ready') setState({ step: 'preview', source, preview: outcome.preview, answer });
  }

  return {
    state,
    readSource,
    restart,

    async readFile() {
      const result = await pickImportFile(application);
      if (result.status === 'too-large') refuseSource(result.name, TOO_LARGE_MESSAGE);
      if (result.status === 'picked') await readSource(result.source);
    },

    askDateOrder(source, example) {
      setState({ step: 'date-order', source, example });
    },

    async applyCorrections(previewState, corrections) {
      const preview = await correctPreview(application, previewState.preview, corrections);
      if (preview) setState((current) => (current === previewState ? { ...previewState, preview } : current));
    },

    async commitImport(previewState) {
      const importedStays = await importStays(application, previewState.preview.plan);
      playHaptic('success');
      setState({ step: 'result', importedStays, previewState });
    },

    async undoImport(importedStays, previewState) {
      await undoStayImport(application, importedStays);
      showToast('Import undone');
      setState(previewState);
    },
  };
}
