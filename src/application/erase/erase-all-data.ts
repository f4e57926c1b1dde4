import type { Application } from '../application';
import { getLaunchStore, launchApplication } from '../launch';
import { recordEraseRequest } from './erase-request';

/**
 * Records the request and launches again, so that an erase and an interrupted erase take the same path. The launch
 * status ends as `ready` with an empty journal, or as `erase-failed`, after which the call can be repeated.
 */
export async function eraseAllData(application: Application): Promise<void> {
  const store = getLaunchStore(application);
  if (store.getState() === 'erasing') return;
  store.setState('erasing', true);
  await recordEraseRequest(application);
  await launchApplication(application);
}
