import type { Journal } from '../../domain/journal';
import { createTaskQueue } from '../../domain/task-queue';
import { type Application, defineSingleton } from '../application';
import { getJournalStore } from '../journal-store';
import { getTodayStore } from '../today-store';
import { type ReconcilerState, reconcileReminders } from './reconcile-reminders';
import { getReminderStore } from './reminder-store';

// Two frames, so that the render caused by a save is on screen first.
const RECONCILIATION_DELAY_MS = 32;

interface Watcher {
  state: ReconcilerState;
  timer?: ReturnType<typeof setTimeout>;
}

const getReconciliationQueue = defineSingleton(createTaskQueue);
const getWatcherSlot = defineSingleton((): { watcher?: Watcher } => ({}));

/**
 * Reconciles now, on foreground, and after each change to the date, the time zone or the records that reminders
 * derive from. Returns a function that stops it.
 */
export function watchReminders(application: Application): () => void {
  const slot = getWatcherSlot(application);
  const watcher: Watcher = { state: { areRequestsTrusted: false, isDismissalPending: false, reminderClock: null } };
  slot.watcher = watcher;

  function handleTimeChange(): void {
    watcher.state.reminderClock = null;
    requestReconciliation(application);
  }

  const unsubscribers = [
    getJournalStore(application).subscribe((journal, previous) => {
      if (journal.settings.lockEnabled && !previous.settings.lockEnabled) watcher.state.isDismissalPending = true;
      if (haveSourcesChanged(journal, previous)) requestReconciliation(application);
    }),
    getTodayStore(application).subscribe(handleTimeChange),
    application.services.appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active') handleTimeChange();
      // Timers stop in the background, so a deferred reconciliation would wait until the app is opened again.
      else if (watcher.timer !== undefined) startReconciliation(application, watcher);
    }),
  ];
  requestReconciliation(application);

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearTimeout(watcher.timer);
    slot.watcher = undefined;
    // The plan contains document titles, which must not outlive an erase.
    getReminderStore(application).setState({ permissionStatus: null, plan: null });
  };
}

/** Reconciles after a short delay. Requests within the delay share one run. Does nothing unless watching. */
export function requestReconciliation(application: Application): void {
  const { watcher } = getWatcherSlot(application);
  if (watcher) watcher.timer ??= setTimeout(() => startReconciliation(application, watcher), RECONCILIATION_DELAY_MS);
}

/** Runs `task` after any running reconciliation and before the next, which then schedules every reminder again. */
export function runWithRemindersPaused<Result>(application: Application, task: () => Promise<Result>): Promise<Result> {
  return getReconciliationQueue(application)(() => {
    const { watcher } = getWatcherSlot(application);
    if (watcher) watcher.state.areRequestsTrusted = false;
    return task();
  });
}

function startReconciliation(application: Application, watcher: Watcher): void {
  clearTimeout(watcher.timer);
  watcher.timer = undefined;
  getReconciliationQueue(application)(async () => {
    if (getWatcherSlot(application).watcher === watcher) await reconcileReminders(application, watcher.state);
  }).catch(() => {
    // The rows may not describe the requests now. The next run, on foreground at the latest, replaces them all.
    watcher.state.areRequestsTrusted = false;
  });
}

/** Ignores the reminder rows, which are the reconciler's own output. */
function haveSourcesChanged(journal: Journal, previous: Journal): boolean {
  return (
    journal.stays !== previous.stays ||
    journal.documents !== previous.documents ||
    journal.ruleInstances !== previous.ruleInstances ||
    journal.settings.lockEnabled !== previous.settings.lockEnabled
  );
}
