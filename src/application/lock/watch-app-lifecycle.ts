import { hasBackgroundTimeoutExpired } from '../../domain/lock/background-timeout';
import type { LifecycleState } from '../../infrastructure/services/app-lifecycle';
import type { Application } from '../application';
import { getJournal } from '../journal-store';
import { getSystemUiStore } from '../system-ui';
import { getLockStore } from './lock-store';
import { cancelPinConfirmation } from './pin-confirmation';

interface BackgroundStart {
  timestamp: number;
  monotonicMs: number;
  isCausedBySystemUi: boolean;
}

function lockApp(application: Application): void {
  getLockStore(application).setState({ isAuthenticated: false, isBiometricPromptDue: true });
  cancelPinConfirmation(application);
}

/** Locks the app once it has been in the background for the timeout. Returns a function that stops and locks. */
export function watchAppLifecycle(application: Application): () => void {
  const { appLifecycle, clock } = application.services;
  let backgroundStart: BackgroundStart | null = null;

  function lockIfExpired({ timestamp, monotonicMs, isCausedBySystemUi }: BackgroundStart): void {
    const interval = {
      wallClockMs: clock.getTimestamp() - timestamp,
      monotonicMs: clock.getMonotonicMs() - monotonicMs,
      isCausedBySystemUi,
    };
    if (hasBackgroundTimeoutExpired(interval, getJournal(application).settings.lockTimeoutSec)) {
      lockApp(application);
    }
  }

  function handleStateChange(state: LifecycleState): void {
    if (state === 'background') {
      // The cause is sampled on leaving, because a picker's promise can settle before or after `active`.
      backgroundStart ??= {
        timestamp: clock.getTimestamp(),
        monotonicMs: clock.getMonotonicMs(),
        isCausedBySystemUi:
          appLifecycle.systemUiCausesBackground && getSystemUiStore(application).getState().openCount > 0,
      };
    }
    if (backgroundStart) lockIfExpired(backgroundStart);
    if (state === 'active') backgroundStart = null;
  }

  handleStateChange(appLifecycle.getState());
  const unsubscribe = appLifecycle.subscribe(handleStateChange);
  return () => {
    unsubscribe();
    // No timeout is measured from here on, for example while the error boundary replaces the app.
    lockApp(application);
  };
}
