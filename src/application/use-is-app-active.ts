import { useCallback, useSyncExternalStore } from 'react';

import { useApplication } from './application';

export function useIsAppActive(): boolean {
  const { appLifecycle } = useApplication().services;
  const subscribe = useCallback((listener: () => void) => appLifecycle.subscribe(listener), [appLifecycle]);
  return useSyncExternalStore(subscribe, () => appLifecycle.getState() === 'active');
}
