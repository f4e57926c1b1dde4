import { screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { readStoredJournal } from '../../../test/read-stored-journal';
import { renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

const TEXT = 'Country,Entry,Exit\nFrance,2026-03-01,2026-03-07\nItaly,2026-04-10,2026-04-30';
const AMBIGUOUS_TEXT = 'Spain,01/02/2026,03/04/2026';
const OPEN_ENDED_TEXT = 'France,2026-03-01,\nItaly,2026-04-10,2026-04-30';
const UNMATCHED_TEXT = '1\t2026-11-20\tArrival\tSEA\n2\t2025-12-27\tArrival\tPHY';

async function previewText(text, options) {
  const services = await renderApp({ url: '/import-stays', ...options });
  await typeText('Or paste your stays', text);
  await press('Preview pasted stays');
  return services;
}

async function chooseFile(name, bytes, overrides) {
  const services = await renderApp({ url: '/import-stays' });
  const file = { ...services.fileStorage.createPickedFile(name, bytes), ...overrides };
  services.pickers.chooseFiles = async () => [file];
  await press('Choose a CSV file');
  return services;
}

async function chooseDate(buttonName, date) {
  await press(buttonName);
  await typeText('Date', date);
  await press('Done');
}

async function readStoredTrips(services) {
  const { stays } = await readStoredJournal(services);
  return stays.map(({ countryCode, entryDate, exitDate }) => `${countryCode} ${entryDate} ${exitDate}`);
}

test('adds nothing before the user confirms', async () => {
  const services = await previewText(TEXT);

  expect(screen.getByText('2 stays to add')).toBeOnTheScreen();
  expect(await readStoredTrips(services)).toEqual([]);
});

test('imports a file', async () => {
  const services = await chooseFile('trips.csv', Buffer.from(TEXT));

  await press('Import 2 stays');

  expect(screen.getByText('2 stays imported')).toBeOnTheScreen();
  expect(await readStoredTrips(services)).toEqual(['FR 2026-03-01 2026-03-07', 'IT 2026-04-10 2026-04-30']);
});

test('opens the timeline from the result', async () => {
  await previewText(TEXT);
  await press('Import 2 stays');

  await press('View timeline');

  expect(screen).toHavePathname('/timeline');
});

test('undoes the import from its result', async () => {
  const services = await previewText(TEXT, { stays: [buildStay('JP', '2025-08-15', '2025-09-14')] });
  await press('Import 2 stays');

  await press('Undo import');

  expect(await readStoredTrips(services)).toEqual(['JP 2025-08-15 2025-09-14']);
});

test('offers no import when the journal has every stay', async () => {
  await previewText('France,2026-03-01,2026-03-07', { stays: [buildStay('FR', '2026-03-01', '2026-03-07')] });

  expect(screen.getByText('This stay is already in your journal.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('shows an unreadable line with its number and cause', async () => {
  await previewText(`${TEXT}\nAtlantis,2026-05-01,2026-05-02`);

  expect(screen.getByText('Line 4: “Atlantis” isn’t a country name or code.')).toBeOnTheScreen();
});

test('names the stay that an imported one overlaps', async () => {
  await previewText(TEXT, { stays: [buildStay('JP', '2026-03-05', '2026-03-20')] });

  expect(screen.getByText('Overlaps Japan, 5 – 20 Mar 2026.')).toBeOnTheScreen();
});

test('shows the rest of a long section on request', async () => {
  await previewText(Array.from({ length: 7 }, (_, index) => `Peru,201${index}-01-01,201${index}-01-02`).join('\n'));

  await press('Show all 7');

  expect(screen.getByText('1 – 2 Jan 2016')).toBeOnTheScreen();
});

describe('when both date orders fit', () => {
  test('shows a row both ways', async () => {
    await previewText(AMBIGUOUS_TEXT);

    expect(screen.getByRole('button', { name: /1 Feb – 3 Apr 2026/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /2 Jan – 4 Mar 2026/ })).toBeOnTheScreen();
  });

  test('imports with the last answer', async () => {
    const services = await previewText(AMBIGUOUS_TEXT);
    await press(/Day first/);
    await press('Change');
    await press(/Month first/);

    await press('Import 1 stay');

    expect(await readStoredTrips(services)).toEqual(['ES 2026-01-02 2026-03-04']);
  });
});

describe('a row without an exit before a later stay', () => {
  test('is shown as running until today', async () => {
    await previewText(OPEN_ENDED_TEXT);

    expect(screen.getByText('1 stay would run until today')).toBeOnTheScreen();
    expect(
      screen.getByText('Counts every day until today, though you entered Italy on 10 Apr 2026.'),
    ).toBeOnTheScreen();
  });

  test('can be ended when the next stay begins', async () => {
    const services = await previewText(OPEN_ENDED_TEXT);

    await press('End it when the next stay begins');
    await press('Import 2 stays');

    expect(await readStoredTrips(services)).toContain('FR 2026-03-01 2026-04-10');
  });
});

describe('an unmatched I-94 row', () => {
  test('is imported with the date that the user adds', async () => {
    const services = await previewText(UNMATCHED_TEXT);

    await chooseDate('Add exit date, line 2', '2026-01-05');
    await press('Import 2 stays');

    expect(await readStoredTrips(services)).toEqual(['US 2025-12-27 2026-01-05', 'US 2026-11-20 null']);
  });

  test('does not accept an exit before its arrival', async () => {
    await previewText(UNMATCHED_TEXT);

    await chooseDate('Add exit date, line 2', '2025-12-01');

    expect(screen.getByText('The exit date is before the entry date.')).toBeOnTheScreen();
  });
});

test('says to save a workbook as CSV', async () => {
  await chooseFile('trips.xlsx', Buffer.from('PK\x03\x04\x14\0\x06\0'));

  expect(screen.getByText(/Save it as CSV, or copy the cells/)).toBeOnTheScreen();
});

test('refuses a file past the size limit', async () => {
  await chooseFile('trips.csv', Buffer.from(TEXT), { sizeBytes: 6 * 1024 * 1024 });

  expect(screen.getByText(/An import can be up to 5 MB/)).toBeOnTheScreen();
});

test('reports a file that cannot be opened', async () => {
  await chooseFile('trips.csv', Buffer.from(TEXT), { uri: 'missing' });

  expect(screen.getByText('Couldn’t read the file')).toBeOnTheScreen();
});

test('keeps refused text for the user to correct', async () => {
  await previewText('France, last spring');

  expect(screen.getByText(/There’s no column of entry dates/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Or paste your stays')).toHaveDisplayValue('France, last spring');
});

test('asks before discarding pasted text', async () => {
  await previewText(TEXT);

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the preview and adds nothing when the save fails', async () => {
  const services = await previewText(TEXT);
  services.databaseDriver.failingSqlPattern = /INTO settings/;

  await press('Import 2 stays');
  await press('OK');

  expect(screen.getByRole('button', { name: 'Import 2 stays' })).toBeEnabled();
  expect(await readStoredTrips(services)).toEqual([]);
});
