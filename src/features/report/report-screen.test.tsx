import { screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { enterPin, renderUnlockedApp } from '../../../test/lock-actions';
import { createTestServices } from '../../../test/node/create-test-services';
import { launchApp, renderApp } from '../../../test/render-app';
import { pickCountry, pickDate, press } from '../../../test/user-actions';

const STAYS = [
  buildStay('TH', '2015-02-01', '2015-02-10'),
  buildStay('FR', '2020-06-01', '2020-06-10'),
  buildStay('ES', '2026-06-10', '2026-06-14', { cities: ['Málaga'], notes: 'Private note' }),
  buildStay('IT', '2027-04-10', '2027-04-30'),
];
const OPTIONS = { url: '/report', today: '2027-01-11', stays: STAYS };

function getListedCountries() {
  return screen.queryAllByText(/^(Thailand|France|Spain|Italy)$/).map((element) => element.props.children);
}

async function chooseRange(label) {
  await press(/^Dates,/);
  await press(label, 'radio');
}

test('opens from Journey with the selected year', async () => {
  await renderApp({ ...OPTIONS, url: '/journey' });
  await press('2026', 'radio');

  await press('Travel history report');

  expect(screen.getByRole('button', { name: 'Dates, 2026' })).toBeOnTheScreen();
});

test('lists the last 10 years without planned stays by default', async () => {
  await renderApp(OPTIONS);

  expect(getListedCountries()).toEqual(['Spain', 'France']);
});

test('says that the report is not encrypted', async () => {
  await renderApp(OPTIONS);

  expect(screen.getByText('Not encrypted, and not a backup')).toBeOnTheScreen();
});

test.each([
  ['Last 5 years', ['Spain']],
  ['All time', ['Spain', 'France', 'Thailand']],
  ['2020', ['France']],
])('lists the stays of the range "%s"', async (label, expectedCountries) => {
  await renderApp(OPTIONS);

  await chooseRange(label);

  expect(getListedCountries()).toEqual(expectedCountries);
});

test('lists the stays of a custom range', async () => {
  await renderApp(OPTIONS);
  await chooseRange('Custom');

  await pickDate('From', '2015-02-10');
  await pickDate('To', '2020-06-01');

  expect(getListedCountries()).toEqual(['France', 'Thailand']);
});

test('shows an error and no export for a reversed custom range', async () => {
  await renderApp(OPTIONS);
  await chooseRange('Custom');

  await pickDate('To', '2010-01-01');

  expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share CSV' })).toBeNull();
});

test('copies the stays of the selected countries', async () => {
  const { systemActions } = await renderApp(OPTIONS);
  await press(/^Countries,/);
  await pickCountry('France', 'checkbox');
  await press('Done');

  await press('Copy text');

  expect(systemActions.clipboardText.split('\r\n').slice(1)).toEqual(['France\t\t2020-06-01\t2020-06-10\t10\tTourism']);
});

test('shares a UTF-8 CSV file without notes', async () => {
  const { fileStorage, sharing } = await renderApp({ ...OPTIONS, url: '/report?year=2026' });

  await press('Share CSV');

  const name = 'travel-history-2027-01-11-120000.csv';
  expect(sharing.sharedFiles).toEqual([{ uri: `exports/${name}`, name, mimeType: 'text/csv' }]);
  expect(Buffer.from(fileStorage.getBytes(`exports/${name}`)).toString()).toBe(
    '\uFEFFCountry,Cities,Entry,Exit,Days,Purpose\r\nSpain,Málaga,2026-06-10,2026-06-14,5,Tourism',
  );
});

test('saves the CSV file to the device', async () => {
  const { sharing } = await renderApp(OPTIONS);

  await press('Save CSV to this phone');

  expect(sharing.savedFiles).toHaveLength(1);
  expect(screen.getByText('Report saved')).toBeOnTheScreen();
});

test('leaves no private copy of a saved file', async () => {
  const { fileStorage } = await renderApp(OPTIONS);

  await press('Save CSV to this phone');

  expect(await fileStorage.listFiles('exports')).toEqual([]);
});

test('gives two reports of one day different file names', async () => {
  const { clock, sharing } = await renderApp(OPTIONS);
  await press('Save CSV to this phone');
  clock.advanceBy(5000);

  await press('Save CSV to this phone');

  expect(new Set(sharing.savedFiles.map((file) => file.name)).size).toBe(2);
});

test('hides the save button on a platform without saveToDevice', async () => {
  const services = await createTestServices(OPTIONS);
  services.sharing.saveToDevice = null;

  await launchApp(services, '/report');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save CSV to this phone' })).toBeNull();
});

test('shows an error and shares nothing when the storage is full', async () => {
  const { fileStorage, sharing } = await renderApp(OPTIONS);
  fileStorage.availableByteCount = 0;

  await press('Share CSV');

  expect(screen.getByText('Couldn’t export the report')).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([]);
});

describe.each([
  ['Copy text', (services) => services.systemActions.clipboardText !== ''],
  ['Share CSV', (services) => services.sharing.sharedFiles.length > 0],
  ['Save CSV to this phone', (services) => services.sharing.savedFiles.length > 0],
])('"%s" with the lock on', (label, isExported) => {
  test('exports after the PIN is entered', async () => {
    const services = await renderUnlockedApp(OPTIONS);
    await press(label);

    await enterPin();

    expect(isExported(services)).toBe(true);
  });

  test('exports nothing when the PIN prompt is cancelled', async () => {
    const services = await renderUnlockedApp(OPTIONS);
    await press(label);

    await press('Cancel');

    expect(isExported(services)).toBe(false);
    expect(await services.fileStorage.listFiles('exports')).toEqual([]);
  });
});
