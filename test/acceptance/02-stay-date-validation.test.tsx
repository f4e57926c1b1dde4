import { screen } from 'expo-router/testing-library';

import { readStoredJournal } from '../read-stored-journal';
import { renderApp } from '../render-app';
import { pickCountry, pickDate, press } from '../user-actions';

test('blocks saving a stay whose exit is before its entry', async () => {
  const services = await renderApp();
  await press('Add your first stay');
  await press(/^Country,/);
  await pickCountry('France');
  await pickDate('Entry', '2027-03-10');
  await pickDate('Exit', '2027-03-05');

  await press('Save');

  expect(screen.getByText('The exit date is before the entry date.')).toBeOnTheScreen();
  expect((await readStoredJournal(services)).stays).toEqual([]);
});
