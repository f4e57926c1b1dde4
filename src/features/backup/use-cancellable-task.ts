import { useEffect, useRef, useState } from 'react';

import type { OperationOptions } from '../../application/backup/backup-result';

interface CancellableTask {
  /** From 0 to 1 in steps of 0.01, or null while no task runs. */
  progress: number | null;
  run: <Result>(task: (options: OperationOptions) => Promise<Result>) => Promise<Result>;
  cancel: () => void;
}

/** Tracks the progress of one task at a time, and aborts it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run<Result>(task: (options: OperationOptions) => Promise<Result>): Promise<Result> {
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      return await task({
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, run, cancel: () => controllerRef.current?.abort() };
}
