import type { Application } from '../application';

/** Opens a rule's official source in the system browser. */
export function openReference(application: Application, url: string): Promise<void> {
  return application.services.systemActions.openUrl(url);
}
