import { createStore, useStore } from 'zustand';

import { NewerSchemaError } from '../infrastructure/database/migrate-schema';
import { type Application, defineSingleton, useApplication } from './application';
import { IncompleteEraseError, deleteStoredData } from './erase/delete-stored-data';
import { hasEraseRequest } from './erase/erase-request';
import { getJournal, loadJournal } from './journal-store';
import { discardPin } from './lock/configure-lock';
import { runWithRemindersPaused } from './reminders/reminder-reconciler';
import { removeStaleFiles } from './remove-stale-files';

export type LaunchStatus = 'loading' | 'ready' | 'newer-database' | 'failed' | 'erasing' | 'erase-failed';

export const getLaunchStore = defineSingleton(() => createStore<LaunchStatus>(() => 'loading'));

export function useLaunchStatus(): LaunchStatus {
  return useStore(getLaunchStore(useApplication()));
}

/**
 * Completes a requested erase, opens the database and loads the journal. Without such a request, a failure changes no
 * data. The call can be repeated.
 */
export async function launchApplication(application: Application): Promise<LaunchStatus> {
  const store = getLaunchStore(application);
  try {
    if (await hasEraseRequest(application)) {
      await runWithRemindersPaused(application, () => deleteStoredData(application));
    }
    await application.database.open();
    await loadJournal(application);
    // This is the last step of an erase. It also removes a PIN that the iOS keychain kept across a reinstall.
    if (!getJournal(application).settings.lockEnabled) await discardPin(application);
    // Files that cannot be deleted now are retried at the next launch, and must not block access to the journal.
    await removeStaleFiles(application).catch(() => undefined);
    store.setState('ready', true);
  } catch (error) {
    store.setState(getFailureStatus(error), true);
  }
  return store.getState();
}

function getFailureStatus(error: unknown): LaunchStatus {
  if (error instanceof IncompleteEraseError) return 'erase-failed';
  return error instanceof NewerSchemaError ? 'newer-database' : 'failed';
}
