import { screen } from 'expo-router/testing-library';

import { readStoredJournal } from '../read-stored-journal';
import { advanceTimers, renderApp } from '../render-app';
import { pickDate, press, typeText } from '../user-actions';

async function saveExpiringPassport() {
  await press('Add document');
  await typeText('Title', 'My passport');
  await pickDate('Expires', '2027-02-20');
  await press('Save');
  await advanceTimers();
}

test.each([
  ['was denied earlier', { permissionStatus: 'denied' }],
  ['is denied at the prompt', { promptAnswer: 'denied' }],
])('saves the document and shows the banner when permission %s', async (_, schedulerState) => {
  const services = await renderApp({ url: '/documents' });
  Object.assign(services.reminderScheduler, schedulerState);

  await saveExpiringPassport();

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(services.reminderScheduler.getScheduled()).toEqual([]);
  expect((await readStoredJournal(services)).documents).toMatchObject([{ title: 'My passport' }]);
});
