import { createContext, use } from 'react';

import { type Database, createDatabase } from '../infrastructure/database/database';
import type { Services } from '../infrastructure/services';

/** One launch of the app. Every use case takes it as its first parameter. */
export interface Application {
  services: Services;
  database: Database;
}

export function createApplication(services: Services): Application {
  return { services, database: createDatabase(services.databaseDriver) };
}

/** Returns a getter that calls `createValue` once per `Application`, so that no state outlives a launch. */
export function defineSingleton<Value extends object>(
  createValue: (application: Application) => Value,
): (application: Application) => Value {
  const values = new WeakMap<Application, Value>();
  return (application) => {
    const value = values.get(application) ?? createValue(application);
    values.set(application, value);
    return value;
  };
}

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider');
  return application;
}
