import { createStore, useStore } from 'zustand';

import { NewerSchemaError } from '../infrastructure/database/migrate-schema';
import { type Application, defineSingleton, useApplication } from './application';
import { loadJournal } from './journal-store';
import { removeStaleFiles } from './remove-stale-files';

export type LaunchStatus = 'loading' | 'ready' | 'newer-database' | 'failed';

const getLaunchStore = defineSingleton(() => createStore<LaunchStatus>(() => 'loading'));

export function useLaunchStatus(): LaunchStatus {
  return useStore(getLaunchStore(useApplication()));
}

/** Opens the database and loads the journal. A failure changes no data, and the call can be repeated. */
export async function launchApplication(application: Application): Promise<LaunchStatus> {
  const store = getLaunchStore(application);
  try {
    await application.database.open();
    await loadJournal(application);
    // Files that cannot be deleted now are retried at the next launch, and must not block access to the journal.
    await removeStaleFiles(application).catch(() => undefined);
    store.setState('ready', true);
  } catch (error) {
    store.setState(error instanceof NewerSchemaError ? 'newer-database' : 'failed', true);
  }
  return store.getState();
}
