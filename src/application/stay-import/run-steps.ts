import type { Steps } from '../../domain/stay-import/steps';
import { yieldToEventLoop } from '../../infrastructure/yield-to-event-loop';

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

const SLICE_DURATION_MS = 10;

/** Runs `steps` in slices shorter than a frame. Resolves to null once `signal` is aborted. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: ProgressOptions,
): Promise<Result | null> {
  let sliceStartMs = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    onProgress?.(step.value);
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  return null;
}
