import type { Settings } from '../domain/settings';
import type { Application } from './application';
import { commitChanges } from './journal-store';

export function updateSettings(application: Application, settings: Partial<Settings>): Promise<void> {
  return commitChanges(application, () => ({ settings }));
}
