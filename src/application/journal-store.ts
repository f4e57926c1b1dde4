import { createStore, useStore } from 'zustand';

import { EMPTY_JOURNAL, type Journal, type JournalChanges, applyJournalChanges } from '../domain/journal';
import { createTaskQueue } from '../domain/task-queue';
import { readJournal, writeJournalChanges } from '../infrastructure/database/journal-repository';
import { type Application, defineSingleton, useApplication } from './application';

/** Mirrors the database. It changes only after a transaction has committed. */
export const getJournalStore = defineSingleton(() => createStore<Journal>(() => EMPTY_JOURNAL));

const getCommitQueue = defineSingleton(createTaskQueue);

export function getJournal(application: Application): Journal {
  return getJournalStore(application).getState();
}

/** `selector` must return a stable value, such as one collection. Derive anything else with `useMemo`. */
export function useJournal<Value>(selector: (journal: Journal) => Value): Value {
  return useStore(getJournalStore(useApplication()), selector);
}

export function loadJournal(application: Application): Promise<void> {
  return getCommitQueue(application)(async () => {
    getJournalStore(application).setState(await application.database.runTransaction(readJournal), true);
  });
}

/**
 * Writes the changes in one transaction and then updates the store. `buildChanges` runs after all earlier commits,
 * so it receives the current journal. On rejection, neither the database nor the store has changed.
 */
export function commitChanges(
  application: Application,
  buildChanges: (journal: Journal) => JournalChanges,
): Promise<void> {
  return getCommitQueue(application)(async () => {
    const journal = getJournal(application);
    const changes = buildChanges(journal);
    await application.database.runTransaction((connection) => writeJournalChanges(connection, changes));
    getJournalStore(application).setState(applyJournalChanges(journal, changes), true);
  });
}

/** Commits an edit that belongs in the next backup, and records its time in `lastChangedAt`. */
export function commitUserEdit(
  application: Application,
  buildChanges: (journal: Journal) => JournalChanges,
): Promise<void> {
  return commitChanges(application, (journal) => {
    const changes = buildChanges(journal);
    return { ...changes, settings: { ...changes.settings, lastChangedAt: application.services.clock.getTimestamp() } };
  });
}
