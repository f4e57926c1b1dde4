import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { advanceTimers, renderApp } from '../../../test/render-app';
import { pickCountry, pickDate, press, typeText } from '../../../test/user-actions';

const ITALY_URL = '/stay/new?countryCode=IT';

async function readStays(services) {
  return (await readStoredJournal(services)).stays;
}

async function renderStoredStay(overrides) {
  const stay = buildStay('IT', '2026-08-02', '2026-08-15', overrides);
  return renderApp({ stays: [stay], url: `/stay/${stay.id}` });
}

test('stores every field of a new stay', async () => {
  const services = await renderApp({ url: '/stay/new' });
  await press(/^Country,/);
  await pickCountry('Italy');
  await pickDate('Entry', '2026-08-02');
  await pickDate('Exit', '2026-08-15');
  await press('Add city');
  await typeText('City', ' Bologna ');
  await press('Done adding cities');
  await press('Study', 'radio');
  await press(/residence permit or long-stay visa from Italy/, 'switch');
  await typeText('Notes', 'Summer school');

  await press('Save');

  expect(await readStays(services)).toMatchObject([
    {
      countryCode: 'IT',
      entryDate: '2026-08-02',
      exitDate: '2026-08-15',
      cities: ['Bologna'],
      stayType: 'study',
      coveredByPermit: true,
      notes: 'Summer school',
    },
  ]);
});

test('requires a country', async () => {
  await renderApp({ url: '/stay/new' });

  await press('Save');

  expect(screen.getByText('Choose a country.')).toBeOnTheScreen();
});

test('ignores invalid route parameters', async () => {
  await renderApp({ url: '/stay/new?countryCode=ZZ&entryDate=2027-02-30' });

  expect(screen.getByRole('button', { name: 'Country, Choose a country' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Entry, 11 Jan 2027' })).toBeOnTheScreen();
});

test('lists recent countries first', async () => {
  await renderApp({
    url: '/stay/new',
    stays: [buildStay('JP', '2026-01-01', '2026-01-05'), buildStay('MX', '2026-02-01', '2026-02-05')],
  });

  await press(/^Country,/);

  const names = screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
  expect(names.slice(0, 3)).toEqual(['Mexico', 'Japan', 'Afghanistan']);
});

test('saves a city that was typed but not confirmed', async () => {
  const services = await renderApp({ url: ITALY_URL });
  await press('Add city');
  await typeText('City', 'Rome');

  await press('Save');

  expect((await readStays(services))[0].cities).toEqual(['Rome']);
});

test('splits typed cities at semicolons and skips those already listed', async () => {
  const services = await renderStoredStay({ cities: ['Forlì'] });
  await press('Add city');
  await typeText('City', 'forli; Rome;');

  await press('Save');

  expect((await readStays(services))[0].cities).toEqual(['Forlì', 'Rome']);
});

test('removes a city when its chip is pressed', async () => {
  const services = await renderStoredStay({ cities: ['Rome', 'Naples'] });
  await press('Remove Rome');

  await press('Save');

  expect((await readStays(services))[0].cities).toEqual(['Naples']);
});

test('keeps notes over the limit in the field and refuses to save them', async () => {
  const services = await renderApp({ url: ITALY_URL });
  await typeText('Notes', 'x'.repeat(10_001));

  await press('Save');

  expect(screen.getByText('Notes can be up to 10,000 characters.')).toBeOnTheScreen();
  expect(await readStays(services)).toEqual([]);
});

test('makes a stay ongoing when its exit date is cleared', async () => {
  const services = await renderStoredStay();
  await press(/^Exit,/);
  await press('No exit date');

  await press('Save');

  expect((await readStays(services))[0].exitDate).toBeNull();
});

test('clears the permit when the country changes', async () => {
  await renderStoredStay({ coveredByPermit: true });

  await press(/^Country,/);
  await pickCountry('France');

  expect(screen.getByRole('switch', { name: /from France/ })).not.toBeChecked();
});

test('hides the permit switch outside the Schengen area', async () => {
  await renderApp({ url: '/stay/new?countryCode=JP' });

  expect(screen.queryByRole('switch')).toBeNull();
});

test('stores one record after a double tap on Save', async () => {
  const services = await renderApp({ url: ITALY_URL });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTimers();

  expect(await readStays(services)).toHaveLength(1);
});

test('keeps the form and reports the error when the save fails', async () => {
  const services = await renderApp({ url: ITALY_URL });
  await typeText('Notes', 'Kept');
  services.databaseDriver.failingSqlPattern = /INTO stays/;

  await press('Save');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Kept');
});

test('keeps the form when the user declines to discard changes', async () => {
  await renderApp({ url: ITALY_URL });
  await typeText('Notes', 'Kept');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Kept');
});

test('leaves without saving when the user discards changes', async () => {
  await renderApp({ url: ITALY_URL });
  await typeText('Notes', 'Discarded');

  await press('Back');
  await press('Discard');

  expect(screen.getByText('Add your first stay')).toBeOnTheScreen();
});

test('deletes a stay after confirmation', async () => {
  const services = await renderStoredStay();

  await press('Delete stay');
  await press('Delete');

  expect(await readStays(services)).toEqual([]);
});

test('keeps a stay when its deletion is cancelled', async () => {
  const services = await renderStoredStay();

  await press('Delete stay');
  await press('Cancel');

  expect(await readStays(services)).toHaveLength(1);
});

test('opens Timeline for a stay that does not exist', async () => {
  await renderApp({ url: '/stay/missing' });

  expect(screen.getByRole('tab', { name: 'Timeline', selected: true })).toBeOnTheScreen();
});
