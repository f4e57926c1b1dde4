import { buildCustomRule, buildSchengenRule, buildStay, buildUsPresenceRule } from '../../../test/fakes/builders';
import {
  flushReconciliation,
  formatFireTimes,
  getScheduledTimes,
  launchAndWatch,
  resumeApp,
  startWatching,
} from '../../../test/watch-reminders';
import { commitUserEdit, getJournal } from '../journal-store';
import { deleteRuleInstance } from '../rules/delete-rule-instance';
import { saveRuleInstance } from '../rules/save-rule-instance';

jest.useFakeTimers();

// Today is 11 January 2027.
const rule = buildSchengenRule();
const ongoingStay = buildStay('PT', '2027-01-01', null);
const stayWith5DaysLeft = buildStay('FR', '2026-10-08', '2026-12-31');
const AMBER_DATE = '2027-03-21';
const RED_DATE = '2027-03-31';

function startWithStays(stays, options) {
  return startWatching({ stays, ruleInstances: [rule], ...options });
}

async function saveStay(application, stay) {
  await commitUserEdit(application, () => ({ stays: { upserted: [stay] } }));
  await flushReconciliation();
}

function getFiredBodies(scheduler) {
  return scheduler.getFired().map(({ body }) => body);
}

function getLastNotifiedState(application) {
  return getJournal(application).ruleInstances[0].lastNotifiedState;
}

describe('ahead of time', () => {
  test('delivers amber and red for an ongoing stay although the app is never opened again', async () => {
    const { services, scheduler, stopWatching } = await startWithStays([ongoingStay]);
    stopWatching();

    services.clock.advanceTo('2027-06-01');

    expect(formatFireTimes(services, scheduler.getFired())).toEqual([`${AMBER_DATE} 09:00`, `${RED_DATE} 09:00`]);
    expect(scheduler.getFired()).toMatchObject([
      { title: 'Schengen 90/180', body: '10 days left if you’re in Portugal today.' },
      { title: 'Schengen 90/180', body: 'No days left if you’re in Portugal today.' },
    ]);
  });

  test.each([
    [AMBER_DATE, 1, 'amber'],
    [RED_DATE, 2, 'red'],
    ['2027-09-01', 2, 'red'],
  ])('does not repeat a delivered reminder at a launch on %s', async (date, expectedCount, expectedState) => {
    const { services, scheduler, stopWatching } = await startWithStays([ongoingStay]);
    stopWatching();
    services.clock.advanceTo(date);

    const { application } = await launchAndWatch(services);

    expect(scheduler.getFired()).toHaveLength(expectedCount);
    expect(getLastNotifiedState(application)).toBe(expectedState);
  });

  test('notifies once, at 09:00, when the app is opened earlier on the day of the change', async () => {
    const { services, scheduler } = await startWithStays([ongoingStay]);

    await resumeApp(services, AMBER_DATE, 7);
    await resumeApp(services, AMBER_DATE, 10);

    expect(formatFireTimes(services, scheduler.getFired())).toEqual([`${AMBER_DATE} 09:00`]);
  });

  test('gives each of four planned trips that reach the limit its own reminder', async () => {
    const { services, scheduler } = await startWithStays([
      buildStay('FR', '2026-10-29', '2026-12-12'),
      buildStay('ES', '2027-02-01', '2027-03-17'),
      buildStay('IT', '2027-05-07', '2027-06-20'),
      buildStay('GR', '2027-08-10', '2027-09-23'),
      buildStay('PT', '2027-11-13', '2027-12-27'),
    ]);

    const redReminders = scheduler.getScheduled().filter(({ body }) => body.startsWith('No days left'));

    expect(formatFireTimes(services, redReminders)).toEqual([
      '2027-03-17 09:00',
      '2027-06-20 09:00',
      '2027-09-23 09:00',
      '2027-12-27 09:00',
    ]);
  });

  test('reminds on the first day of a planned trip that begins with no days left', async () => {
    const { services } = await startWithStays([
      buildStay('FR', '2026-10-03', '2026-12-31'),
      buildStay('ES', '2027-01-20', '2027-01-25'),
    ]);

    expect(getScheduledTimes(services)).toEqual(['2027-01-20 09:00']);
  });

  test('notifies each threshold once on a trip through several countries', async () => {
    const { services } = await startWithStays([
      buildStay('PT', '2027-01-01', '2027-03-25'),
      buildStay('ES', '2027-03-25', '2027-03-28'),
      buildStay('FR', '2027-03-29', '2027-04-02'),
    ]);

    expect(getScheduledTimes(services)).toEqual([`${AMBER_DATE} 09:00`, `${RED_DATE} 09:00`]);
  });

  test('cancels both reminders when the stay is ended in time', async () => {
    const { application, scheduler } = await startWithStays([ongoingStay]);

    await saveStay(application, { ...ongoingStay, exitDate: '2027-01-11' });

    expect(scheduler.getScheduled()).toEqual([]);
  });

  test('moves the amber reminder when warnAtDays changes', async () => {
    const { application, services } = await startWithStays([ongoingStay]);

    await saveRuleInstance(application, { ...rule, warnAtDays: 20 });
    await flushReconciliation();

    expect(getScheduledTimes(services)).toEqual(['2027-03-11 09:00', `${RED_DATE} 09:00`]);
  });

  test('cancels the reminders of a deleted rule', async () => {
    const customRule = buildCustomRule();
    const { application, scheduler } = await startWatching({
      stays: [buildStay('TH', '2027-01-10', null)],
      ruleInstances: [customRule],
    });
    expect(scheduler.getScheduled()).toHaveLength(2);

    await deleteRuleInstance(application, customRule.id);
    await flushReconciliation();

    expect(scheduler.getScheduled()).toEqual([]);
  });
});

describe('when a save changes the status', () => {
  test('alerts at once and records the state', async () => {
    const { application, scheduler } = await startWithStays([]);

    await saveStay(application, stayWith5DaysLeft);

    expect(scheduler.getFired()).toMatchObject([{ title: 'Schengen 90/180', body: '5 days left.' }]);
    expect(getLastNotifiedState(application)).toBe('amber');
  });

  test('does not alert again while the status stays the same', async () => {
    const { application, services, scheduler } = await startWithStays([stayWith5DaysLeft]);

    await saveStay(application, { ...stayWith5DaysLeft, exitDate: '2027-01-01' });
    await resumeApp(services, '2027-01-12');

    expect(getFiredBodies(scheduler)).toEqual(['5 days left.']);
  });

  test('alerts again when amber becomes red', async () => {
    const { application, scheduler } = await startWithStays([stayWith5DaysLeft]);

    await saveStay(application, { ...stayWith5DaysLeft, exitDate: '2027-01-08' });

    expect(getFiredBodies(scheduler)).toEqual(['5 days left.', 'Over by 3 days, since 6 Jan.']);
  });

  test('lowers the state without an alert when red becomes amber', async () => {
    const { application, scheduler } = await startWithStays([{ ...stayWith5DaysLeft, exitDate: '2027-01-05' }]);

    await saveStay(application, stayWith5DaysLeft);

    expect(getFiredBodies(scheduler)).toEqual(['No days left.']);
    expect(getLastNotifiedState(application)).toBe('amber');
  });

  test('alerts again after the status has been green in between', async () => {
    const { application, scheduler } = await startWithStays([stayWith5DaysLeft]);

    await saveStay(application, { ...stayWith5DaysLeft, exitDate: '2026-10-31' });
    await saveStay(application, stayWith5DaysLeft);

    expect(getFiredBodies(scheduler)).toEqual(['5 days left.', '5 days left.']);
  });

  test('does not repeat a red alert for planned U.S. days after the amber reminder of that stay', async () => {
    const { services, scheduler } = await startWatching({
      stays: [buildStay('US', '2027-02-01', '2027-08-31')],
      ruleInstances: [buildUsPresenceRule()],
    });

    await resumeApp(services, '2027-07-25');

    expect(getFiredBodies(scheduler)).toEqual([
      expect.stringMatching(/^Met for 2027/),
      '10 days left if you’re in the United States today.',
    ]);
  });

  test('keeps an edit of the rule that is committed while its alert is being delivered', async () => {
    const { application, scheduler } = await startWithStays([]);
    jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async () => {
      await saveRuleInstance(application, { ...rule, warnAtDays: 20 });
      return 'scheduled';
    });

    await saveStay(application, stayWith5DaysLeft);

    expect(getJournal(application).ruleInstances).toMatchObject([{ warnAtDays: 20, lastNotifiedState: 'amber' }]);
  });
});

describe('a reminder that was not delivered', () => {
  test('is not recorded while permission is off, and arrives once it is granted', async () => {
    const { application, services, scheduler } = await startWithStays([stayWith5DaysLeft], {
      permissionStatus: 'denied',
    });
    expect(getLastNotifiedState(application)).toBeNull();

    scheduler.permissionStatus = 'granted';
    await resumeApp(services);

    expect(getFiredBodies(scheduler)).toEqual(['5 days left.']);
  });

  test('is not recorded when permission was revoked before its time', async () => {
    const { services, scheduler } = await startWithStays([ongoingStay]);
    scheduler.permissionStatus = 'denied';
    await resumeApp(services, '2027-03-22');

    scheduler.permissionStatus = 'granted';
    await resumeApp(services);

    expect(getFiredBodies(scheduler)).toEqual(['9 days left.']);
  });

  test('is tried again after the scheduler has thrown', async () => {
    const { application, services, scheduler } = await startWithStays([]);
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Native failure'));
    await saveStay(application, stayWith5DaysLeft);

    await resumeApp(services);

    expect(getFiredBodies(scheduler)).toEqual(['5 days left.']);
  });
});

test('names no rule or country while the lock is on', async () => {
  const { scheduler } = await startWatching({
    stays: [buildStay('TH', '2026-12-20', null)],
    ruleInstances: [buildCustomRule({ name: 'Thailand visit' })],
    settings: { lockEnabled: true },
  });

  expect([...scheduler.getFired(), ...scheduler.getScheduled()]).toMatchObject([
    { title: 'You’re close to a day limit', body: 'Open Daymark to see your count.' },
    { title: 'You’ve reached a day limit', body: 'Open Daymark to see your count.' },
  ]);
});
