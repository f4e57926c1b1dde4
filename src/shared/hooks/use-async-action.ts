import { useRef, useState } from 'react';

import { useFeedback } from '../overlays/feedback';

const SAVE_ERROR = {
  title: 'Couldn’t save',
  message: 'Nothing was changed. Check that your phone has free storage, then try again.',
};

interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Runs `action` once at a time, ignoring calls while it is pending, and shows `error` in a dialog if it rejects. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  error = SAVE_ERROR,
): AsyncAction<Arguments> {
  const { showError } = useFeedback();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch {
      showError(error.title, error.message);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
