import { createTestServices, launchTestApplication } from '../../../test/node/create-test-services';
import { enableLock } from './configure-lock';
import { getLockStore } from './lock-store';
import { watchAppLifecycle } from './watch-app-lifecycle';

test('locks when it stops watching, because the timeout is no longer measured', async () => {
  const application = await launchTestApplication(await createTestServices());
  await enableLock(application, '2580');
  const stopWatching = watchAppLifecycle(application);

  stopWatching();

  expect(getLockStore(application).getState().isAuthenticated).toBe(false);
});
