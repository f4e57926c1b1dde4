import { createStore } from 'zustand';

import { type Application, defineSingleton } from './application';

/** Counts the pickers, share sheets and permission prompts that the app has opened and that have not returned. */
export const getSystemUiStore = defineSingleton(() => createStore(() => ({ openCount: 0 })));

/** Wraps a call that shows system UI, so that the lock does not treat it as the user leaving the app. */
export async function runWithSystemUi<Result>(application: Application, task: () => Promise<Result>): Promise<Result> {
  const store = getSystemUiStore(application);
  store.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  try {
    return await task();
  } finally {
    store.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }
}
