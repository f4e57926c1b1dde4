import { buildDocument, buildStay } from '../../../test/fakes/builders';
import {
  flushReconciliation,
  getScheduledTimes,
  launchAndWatch,
  resumeApp,
  startWatching,
} from '../../../test/watch-reminders';
import { commitChanges, commitUserEdit, getJournal } from '../journal-store';
import { runWithRemindersPaused } from './reminder-reconciler';
import { getReminderStore } from './reminder-store';

jest.useFakeTimers();

const visa = buildDocument({ title: 'Japan visa', expiryDate: '2027-02-20' });
const VISA_TIMES = ['2027-01-21 09:00', '2027-02-13 09:00'];

function saveDocument(application, travelDocument) {
  return commitUserEdit(application, () => ({ documents: { upserted: [travelDocument] } }));
}

/** Makes the next `schedule` call wait until the returned function is called. */
function blockNextSchedule(scheduler) {
  const schedule = scheduler.schedule.bind(scheduler);
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce((...request) => unblocked.then(() => schedule(...request)));
  return unblock;
}

test('makes no scheduling call and no write for a save that changes no reminder', async () => {
  const { application, scheduler } = await startWatching({ documents: [visa] });
  const { reminders } = getJournal(application);
  const spies = ['schedule', 'cancel', 'cancelAll'].map((methodName) => jest.spyOn(scheduler, methodName));

  await saveDocument(application, { ...visa, notes: 'Multiple entry' });
  await commitUserEdit(application, () => ({ stays: { upserted: [buildStay('JP', '2027-01-01', null)] } }));
  await flushReconciliation();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(getJournal(application).reminders).toBe(reminders);
});

test('calls the scheduler only after the frame of a save', async () => {
  const { application, scheduler } = await startWatching();
  jest.spyOn(scheduler, 'getPermissionStatus');

  await saveDocument(application, visa);
  await jest.advanceTimersByTimeAsync(17);

  expect(scheduler.getPermissionStatus).not.toHaveBeenCalled();
});

test('reconciles at once when the app is left right after a save', async () => {
  const { application, services } = await startWatching();
  await saveDocument(application, visa);

  services.appLifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(getScheduledTimes(services)).toEqual(VISA_TIMES);
});

test('does not record its own writes as a user edit', async () => {
  const { application } = await startWatching({ documents: [visa] });

  expect(getJournal(application).reminders).toHaveLength(2);
  expect(getJournal(application).settings.lastChangedAt).toBeNull();
});

test('makes every request again at launch, because Android may have cancelled the alarms', async () => {
  const { services, scheduler, stopWatching } = await startWatching({ documents: [visa] });
  stopWatching();
  jest.spyOn(scheduler, 'schedule');

  await launchAndWatch(services);

  expect(scheduler.schedule).toHaveBeenCalledTimes(2);
});

test('cancels a request that has no row', async () => {
  const { services, scheduler } = await startWatching({ documents: [visa] });
  await scheduler.schedule('orphan', Date.parse('2027-06-01'), 'Title', 'Body');

  await resumeApp(services);

  expect(getScheduledTimes(services)).toEqual(VISA_TIMES);
});

test('does not cancel a due request that the system has yet to deliver', async () => {
  const { services, scheduler } = await startWatching({ documents: [visa] });
  jest.spyOn(scheduler, 'getScheduledIds').mockResolvedValue(await scheduler.getScheduledIds());
  jest.spyOn(scheduler, 'cancel');

  await resumeApp(services, '2027-01-21', 9);

  expect(scheduler.cancel).not.toHaveBeenCalled();
});

test('replaces the requests when one commit replaces the records and deletes the rows', async () => {
  const { application, services } = await startWatching({ documents: [visa] });

  await commitChanges(application, ({ reminders }) => ({
    documents: { deletedIds: [visa.id], upserted: [buildDocument({ expiryDate: '2027-01-31' })] },
    reminders: { deletedIds: reminders.map(({ id }) => id) },
  }));
  await flushReconciliation();

  expect(getScheduledTimes(services)).toEqual(['2027-01-24 09:00']);
});

test('leaves nothing for a document that is deleted during a reconciliation', async () => {
  const { application, scheduler } = await startWatching();
  const unblock = blockNextSchedule(scheduler);
  await saveDocument(application, visa);
  await flushReconciliation();

  await commitUserEdit(application, () => ({ documents: { deletedIds: [visa.id] } }));
  await flushReconciliation();
  unblock();
  await flushReconciliation();

  expect(scheduler.getScheduled()).toEqual([]);
  expect(getJournal(application).reminders).toEqual([]);
});

test('schedules the backlog when permission is granted later', async () => {
  const { services, scheduler } = await startWatching({ documents: [visa], permissionStatus: 'denied' });

  scheduler.permissionStatus = 'granted';
  await resumeApp(services);

  expect(getScheduledTimes(services)).toEqual(VISA_TIMES);
});

describe('when the scheduler throws', () => {
  test('keeps the document and marks its rows cancelled', async () => {
    const { application, scheduler } = await startWatching();
    scheduler.isFailing = true;

    await saveDocument(application, visa);
    await flushReconciliation();

    expect(getJournal(application).documents).toEqual([visa]);
    expect(getJournal(application).reminders.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
  });

  test('does not retry in a loop', async () => {
    const { application, scheduler } = await startWatching();
    jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('Native failure'));

    await saveDocument(application, visa);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(scheduler.schedule).toHaveBeenCalledTimes(2);
  });

  test.each(['schedule', 'getPermissionStatus', 'getScheduledIds'])(
    'recovers from a failure of %s on the next foreground',
    async (methodName) => {
      const { application, services, scheduler } = await startWatching();
      jest.spyOn(scheduler, methodName).mockRejectedValueOnce(new Error('Native failure'));
      await saveDocument(application, visa);
      await flushReconciliation();

      await resumeApp(services);

      expect(getScheduledTimes(services)).toEqual(VISA_TIMES);
    },
  );

  test('repeats a failed cancellation on the next foreground', async () => {
    const { application, services, scheduler } = await startWatching({ documents: [visa] });
    jest.spyOn(scheduler, 'cancel').mockRejectedValueOnce(new Error('Native failure'));
    await saveDocument(application, { ...visa, expiryDate: null });
    await flushReconciliation();

    await resumeApp(services);

    expect(scheduler.getScheduled()).toEqual([]);
  });
});

test('schedules the reminders although their rows cannot be written', async () => {
  const { application, services } = await startWatching();
  services.databaseDriver.failingSqlPattern = /INTO reminders/;

  await saveDocument(application, visa);
  await flushReconciliation();

  expect(getScheduledTimes(services)).toEqual(VISA_TIMES);
});

describe('runWithRemindersPaused', () => {
  test('starts the task only after the running reconciliation', async () => {
    const { application, scheduler } = await startWatching();
    const unblock = blockNextSchedule(scheduler);
    await saveDocument(application, visa);
    await flushReconciliation();

    const countPromise = runWithRemindersPaused(application, async () => scheduler.getScheduled().length);
    await flushReconciliation();
    unblock();

    expect(await countPromise).toBe(2);
  });

  test('schedules nothing when watching stops during the task', async () => {
    const { application, scheduler, stopWatching } = await startWatching();
    await saveDocument(application, visa);

    await runWithRemindersPaused(application, async () => {
      await flushReconciliation();
      stopWatching();
    });
    await flushReconciliation();

    expect(scheduler.getScheduled()).toEqual([]);
  });
});

test('retains no document title after watching stops', async () => {
  const { application, stopWatching } = await startWatching({ documents: [visa] });

  stopWatching();

  expect(getReminderStore(application).getState().plan).toBeNull();
});
