import { buildDocument } from '../../../test/fakes/builders';
import { flushReconciliation, getScheduledTimes, resumeApp, startWatching } from '../../../test/watch-reminders';
import { addDays } from '../../domain/dates/calendar-date';
import { commitUserEdit, getJournal } from '../journal-store';
import { updateSettings } from '../update-settings';

jest.useFakeTimers();

const visa = buildDocument({ title: 'Japan visa', issuingCountry: 'JP', number: 'XX2290', expiryDate: '2027-02-20' });

async function commitDocuments(application, documents) {
  await commitUserEdit(application, () => ({ documents }));
  await flushReconciliation();
}

test('schedules each future offset at 09:00 local time', async () => {
  const { services } = await startWatching({ documents: [visa], timeZoneName: 'Asia/Kathmandu' });

  expect(getScheduledTimes(services)).toEqual(['2027-01-21 09:00', '2027-02-13 09:00']);
});

test('names the document and its expiry date, but not its number', async () => {
  const { scheduler } = await startWatching({ documents: [{ ...visa, reminderOffsetsDays: [30, 1, 0] }] });

  expect(scheduler.getScheduled()).toMatchObject([
    { title: 'Japan visa', body: 'Expires in 30 days, on 20 Feb 2027.' },
    { title: 'Japan visa', body: 'Expires in 1 day, on 20 Feb 2027.' },
    { title: 'Japan visa', body: 'Expires today, on 20 Feb 2027.' },
  ]);
});

test.each([
  [8, ['2027-01-21 09:00', '2027-02-13 09:00']],
  [9, ['2027-02-13 09:00']],
])('on the date of an offset, a save at %i:00 schedules %j', async (hour, expectedTimes) => {
  const { application, services } = await startWatching();
  services.clock.advanceTo('2027-01-21', hour);

  await commitDocuments(application, { upserted: [visa] });

  expect(getScheduledTimes(services)).toEqual(expectedTimes);
});

test('reschedules when the expiry date is edited', async () => {
  const { application, services } = await startWatching({ documents: [visa] });

  await commitDocuments(application, { upserted: [{ ...visa, expiryDate: '2027-03-01' }] });

  expect(getScheduledTimes(services)).toEqual(['2027-01-30 09:00', '2027-02-22 09:00']);
});

test('replaces the text when only the title is edited', async () => {
  const { application, scheduler } = await startWatching({ documents: [visa] });

  await commitDocuments(application, { upserted: [{ ...visa, title: 'Work visa' }] });

  expect(scheduler.getScheduled().map(({ title }) => title)).toEqual(['Work visa', 'Work visa']);
});

test('cancels the requests and deletes the rows of a deleted document', async () => {
  const { application, services, scheduler } = await startWatching({ documents: [visa] });
  await resumeApp(services, '2027-01-22');

  await commitDocuments(application, { deletedIds: [visa.id] });

  expect(scheduler.getScheduled()).toEqual([]);
  expect(getJournal(application).reminders).toEqual([]);
});

test('marks a row fired once its time has passed', async () => {
  const { application, services } = await startWatching({ documents: [visa] });

  await resumeApp(services, '2027-01-22');

  expect(getJournal(application).reminders.map(({ status }) => status)).toEqual(['fired', 'scheduled']);
});

test('schedules a fired reminder again when the clock is set back before it', async () => {
  const { services } = await startWatching({ documents: [visa] });
  await resumeApp(services, '2027-01-22');

  await resumeApp(services, '2027-01-11');

  expect(getScheduledTimes(services)).toEqual(['2027-01-21 09:00', '2027-02-13 09:00']);
});

describe('with 27 documents', () => {
  const documents = Array.from({ length: 27 }, (_, index) =>
    buildDocument({ expiryDate: addDays('2028-01-01', -index * 10) }),
  );
  const allTimes = documents
    .flatMap(({ expiryDate }) => [90, 30, 7].map((offsetDays) => `${addDays(expiryDate, -offsetDays)} 09:00`))
    .sort();

  test('schedules the earliest 60 of 81 reminders', async () => {
    const { services } = await startWatching({ documents });

    expect(getScheduledTimes(services)).toEqual(allTimes.slice(0, 60));
  });

  test('schedules the next reminders after some have fired', async () => {
    const { services, scheduler } = await startWatching({ documents });

    await resumeApp(services, '2027-03-01');

    expect(scheduler.getFired()).toHaveLength(5);
    expect(getScheduledTimes(services)).toEqual(allTimes.slice(5, 65));
  });
});

describe('after a time zone change', () => {
  test('keeps 09:00 local time', async () => {
    const { services } = await startWatching({ documents: [visa], timeZoneName: 'Asia/Tokyo' });

    services.clock.timeZoneName = 'America/New_York';
    await resumeApp(services);

    expect(getScheduledTimes(services)).toEqual(['2027-01-21 09:00', '2027-02-13 09:00']);
  });

  test('keeps 09:00 when only the daylight saving rules differ', async () => {
    const documents = [{ ...visa, expiryDate: '2027-07-31', reminderOffsetsDays: [7] }];
    const { services } = await startWatching({ documents, timeZoneName: 'Africa/Accra' });

    services.clock.timeZoneName = 'Europe/London';
    await resumeApp(services);

    expect(getScheduledTimes(services)).toEqual(['2027-07-24 09:00']);
  });

  test('does not repeat a reminder whose 09:00 comes again further west', async () => {
    const { services } = await startWatching({ documents: [visa], timeZoneName: 'Europe/London' });
    await resumeApp(services, '2027-01-21', 10);

    services.clock.timeZoneName = 'America/New_York';
    await resumeApp(services);

    expect(getScheduledTimes(services)).toEqual(['2027-02-13 09:00']);
  });

  test('does not drop a reminder whose 09:00 has already passed further east', async () => {
    const { services } = await startWatching({ documents: [visa], timeZoneName: 'America/New_York' });
    services.clock.advanceTo('2027-01-21', 6);

    services.clock.timeZoneName = 'Europe/London';
    await resumeApp(services);

    expect(getScheduledTimes(services)).toEqual(['2027-01-21 14:00', '2027-02-13 09:00']);
  });
});

describe('when the lock is turned on', () => {
  test('replaces the scheduled text with text that names no document', async () => {
    const { application, scheduler } = await startWatching({ documents: [visa] });

    await updateSettings(application, { lockEnabled: true });
    await flushReconciliation();

    expect(scheduler.getScheduled()).toMatchObject([
      { title: 'A document expires in 30 days', body: 'Open Daymark to see which one.' },
      { title: 'A document expires in 7 days', body: 'Open Daymark to see which one.' },
    ]);
  });

  test('dismisses the notifications that were already delivered', async () => {
    const { application, services, scheduler } = await startWatching({ documents: [visa] });
    await resumeApp(services, '2027-01-22');

    await updateSettings(application, { lockEnabled: true });
    await flushReconciliation();

    expect(scheduler.getFired()).toEqual([]);
  });

  test('dismisses them on the next foreground when the first attempt fails', async () => {
    const { application, services, scheduler } = await startWatching({ documents: [visa] });
    await resumeApp(services, '2027-01-22');
    jest.spyOn(scheduler, 'dismissDelivered').mockRejectedValueOnce(new Error('Native failure'));
    await updateSettings(application, { lockEnabled: true });
    await flushReconciliation();

    await resumeApp(services);

    expect(scheduler.getFired()).toEqual([]);
  });

  test('keeps notifications that are delivered later', async () => {
    const { application, services, scheduler } = await startWatching({ documents: [visa] });
    await updateSettings(application, { lockEnabled: true });
    await flushReconciliation();

    await resumeApp(services, '2027-01-22');

    expect(scheduler.getFired()).toMatchObject([{ title: 'A document expires in 30 days' }]);
  });

  test('cancels a request whose text cannot be replaced', async () => {
    const { application, scheduler } = await startWatching({ documents: [visa] });
    scheduler.isFailing = true;

    await updateSettings(application, { lockEnabled: true });
    await flushReconciliation();

    expect(scheduler.getScheduled()).toEqual([]);
  });
});
