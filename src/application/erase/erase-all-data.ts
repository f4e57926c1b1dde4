import type { Application } from '../application';
import { type LaunchStatus, getLaunchStore, launchApplication } from '../launch';
import { recordEraseRequest } from './erase-request';

/**
 * Records the request and launches again, so that an erase and an interrupted erase take the same path. Resolves to
 * `ready` on an empty journal, or to `erase-failed`, after which the call can be repeated.
 */
export async function eraseAllData(application: Application): Promise<LaunchStatus> {
  getLaunchStore(application).setState('erasing', true);
  await recordEraseRequest(application);
  return launchApplication(application);
}
