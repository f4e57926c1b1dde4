import { advanceTimers, renderApp } from '../render-app';
import { pickDate, press, typeText } from '../user-actions';
import { getScheduledTimes } from '../watch-reminders';

test('schedules only the 30-day and 7-day reminders for a passport that expires in 40 days', async () => {
  const services = await renderApp({ url: '/document/new', today: '2027-01-11' });
  await typeText('Title', 'My passport');
  await pickDate('Expires', '2027-02-20');

  await press('Save');
  await advanceTimers();

  expect(getScheduledTimes(services)).toEqual(['2027-01-21 09:00', '2027-02-13 09:00']);
  expect(services.reminderScheduler.getScheduled()).toMatchObject([
    { title: 'My passport', body: 'Expires in 30 days, on 20 Feb 2027.' },
    { title: 'My passport', body: 'Expires in 7 days, on 20 Feb 2027.' },
  ]);
});
