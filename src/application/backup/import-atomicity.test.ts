import { isDeepStrictEqual } from 'node:util';

import {
  buildJournal,
  cacheDerivedKeys,
  createServicesWithFiles,
  exportText,
  importText,
  launchWithFiles,
  listPaths,
  readUserData,
} from '../../../test/backup/backup-helpers';
import { launchTestApplication } from '../../../test/node/create-test-services';

const INTERCEPTED_METHODS = {
  fileStorage:
    'getFileInfo listFiles openReader openWriter moveFile deleteFile copyPickedFile releasePickedFile clearCaches',
  databaseDriver: 'openConnection',
  reminderScheduler: 'dismissDelivered',
};
const HANDLE_METHODS = { openReader: 'read', openWriter: 'write', openConnection: 'execAsync runAsync' };

/** Returns a copy of `services` that awaits `beforeCall` before each file, database and notification call. */
function interceptCalls(services, beforeCall) {
  function intercept(target, methodNames) {
    const proxy = Object.create(target);
    for (const name of methodNames.split(' ')) {
      proxy[name] = async (...parameters) => {
        await beforeCall();
        const result = await target[name](...parameters);
        return HANDLE_METHODS[name] ? intercept(result, HANDLE_METHODS[name]) : result;
      };
    }
    return proxy;
  }
  const entries = Object.entries(INTERCEPTED_METHODS).map(([name, methods]) => [
    name,
    intercept(services[name], methods),
  ]);
  return { ...services, ...Object.fromEntries(entries) };
}

/** Imports with a fault at call `faultIndex`. A kill never returns from that call, and a failure rejects it. */
async function importWithFault(services, fileText, faultKind, faultIndex) {
  let remainingCallCount = Infinity;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = () => resolve('killed')));
  const application = await launchTestApplication(
    interceptCalls(services, async () => {
      remainingCallCount -= 1;
      if (faultKind === 'failure' && remainingCallCount === -1) throw new Error('injected failure');
      if (faultKind === 'kill' && remainingCallCount < 0) await new Promise(reportKill);
    }),
  );
  remainingCallCount = faultIndex;
  const outcome = await Promise.race([importText(application, fileText), killed]);
  return { outcome, wasFaultInjected: remainingCallCount < 0 };
}

test.each(['failure', 'kill'])(
  'a %s at each step leaves all old or all new data after a relaunch',
  async (faultKind) => {
    const oldJournal = buildJournal({ title: 'Old passport', photoSizes: [10, 20] });
    const oldData = readUserData(await launchWithFiles(oldJournal));
    const source = await launchWithFiles(buildJournal({ photoSizes: [200_000, 30] }));
    const newData = readUserData(source);
    cacheDerivedKeys(source.services);
    const fileText = await exportText(source);
    const observedStates = new Set();

    for (let faultIndex = 0; ; faultIndex++) {
      const services = { ...(await createServicesWithFiles(oldJournal)), cryptography: source.services.cryptography };
      const { outcome, wasFaultInjected } = await importWithFault(services, fileText, faultKind, faultIndex);
      if (!wasFaultInjected) break;

      const data = readUserData(await launchTestApplication(services));
      const hasNewData = outcome === 'killed' ? isDeepStrictEqual(data, newData) : outcome === 'restored';
      expect(data).toEqual(hasNewData ? newData : oldData);
      expect(listPaths(services, 'staging')).toEqual([]);
      expect(listPaths(services, 'attachments')).toHaveLength(2);
      observedStates.add(hasNewData ? 'new' : 'old');
    }

    expect([...observedStates]).toEqual(['old', 'new']);
  },
);
