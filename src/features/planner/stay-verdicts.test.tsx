import { screen } from 'expo-router/testing-library';

import {
  buildCustomRule,
  buildDocument,
  buildSchengenRule,
  buildStay,
  buildUsPresenceRule,
} from '../../../test/fakes/builders';
import { renderApp } from '../../../test/render-app';
import { pickDate, press } from '../../../test/user-actions';

const spainTrips = [
  buildStay('ES', '2027-01-10', '2027-02-23', { id: 'january' }),
  buildStay('ES', '2027-04-10', '2027-05-24', { id: 'april' }),
  buildStay('ES', '2027-07-09', '2027-08-22', { id: 'july' }),
  buildStay('ES', '2027-10-07', '2027-11-20', { id: 'october' }),
];

function openStay(id, options) {
  return renderApp({ url: `/stay/${id}`, today: '2027-01-05', ruleInstances: [buildSchengenRule()], ...options });
}

function openNewStay(countryCode, entryDate, exitDate, options) {
  return openStay(`new?countryCode=${countryCode}&entryDate=${entryDate}&exitDate=${exitDate ?? ''}`, options);
}

describe('four 45-day trips to Spain', () => {
  test.each(spainTrips.map(({ id }) => id))('reports that the %s trip fits', async (id) => {
    await openStay(id, { stays: spainTrips });

    expect(screen.getByText('45 days. Fits Schengen 90/180.')).toBeOnTheScreen();
  });

  test('warns that the April trip goes over from 22 May when the first ends on 26 February', async () => {
    await openStay('january', { stays: spainTrips });

    await pickDate('Exit', '2027-02-26');

    expect(
      screen.getByText('Schengen 90/180: your Spain trip in April goes over the limit from 22 May.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('To fit, leave by 23 Feb.')).toBeOnTheScreen();
  });

  test('saves the extension despite the warning, and marks the April trip on Home', async () => {
    await openStay('january', { stays: spainTrips });
    await pickDate('Exit', '2027-02-26');

    await press('Save');

    expect(screen.getByRole('button', { name: /10 Apr – 24 May · 45 days/ })).toHaveTextContent(/Goes over/);
  });
});

test('gives the last allowed date of a stay that fits, with the disclaimer', async () => {
  await openNewStay('IT', '2027-04-10', '2027-04-30');

  expect(screen.getByText('21 days. Fits Schengen 90/180.')).toBeOnTheScreen();
  expect(screen.getByText('You could stay until 8 Jul.')).toBeOnTheScreen();
  expect(screen.getByText(/^A planning aid/)).toBeOnTheScreen();
});

test('gives the first date over the limit, an earlier exit and a later start', async () => {
  await openNewStay('IT', '2027-02-01', '2027-03-02', { stays: [buildStay('FR', '2026-10-13', '2026-12-31')] });

  expect(screen.getByText('Schengen 90/180: this stay goes over the limit from 11 Feb.')).toBeOnTheScreen();
  expect(screen.getByText('To fit, leave by 10 Feb or start on 1 Apr.')).toBeOnTheScreen();
});

test('names the assumption about an ongoing stay, and the date by which it must end', async () => {
  await openNewStay('IT', '2027-04-10', '2027-04-30', { stays: [buildStay('PT', '2026-12-18', null)] });

  expect(
    screen.getByText(
      'Leave Portugal by 24 Feb for this trip to fit. If you leave Portugal today, you could stay until 8 Jul.',
    ),
  ).toBeOnTheScreen();
});

test('makes the verdict of a planned stay without an exit date conditional', async () => {
  await openNewStay('IT', '2027-04-10', null);

  expect(screen.getByText('Fits Schengen 90/180, if you leave in time.')).toBeOnTheScreen();
});

test('counts an ongoing stay up to today', async () => {
  await openNewStay('PT', '2026-12-18', null);

  expect(screen.getByText('19 days so far. Fits Schengen 90/180.')).toBeOnTheScreen();
  expect(screen.getByText('You could stay until 17 Mar.')).toBeOnTheScreen();
});

test('suggests no other dates for a past stay that went over', async () => {
  await openNewStay('FR', '2026-01-01', '2026-04-05');

  expect(screen.getByText('Schengen 90/180: this stay goes over the limit from 1 Apr 2026.')).toBeOnTheScreen();
  expect(screen.queryByText(/To fit|would fit/)).toBeNull();
});

test('gives a separate verdict for each rule that counts the stay', async () => {
  const spainRule = buildCustomRule({ name: 'Spain visit', countryCodes: ['ES'], maxDayCount: 10 });

  await openNewStay('ES', '2027-03-01', '2027-03-14', { ruleInstances: [buildSchengenRule(), spainRule] });

  expect(screen.getByText('14 days. Fits Schengen 90/180.')).toBeOnTheScreen();
  expect(screen.getByText('Spain visit: this stay goes over the limit from 11 Mar.')).toBeOnTheScreen();
});

test.each([
  ['2027-07-01', '182 days. Stays below the U.S. presence test.'],
  ['2027-07-02', 'U.S. substantial presence: this stay meets the presence test from 2 Jul.'],
])('words the U.S. verdict for a stay from 1 January to %s', async (exitDate, expectedTitle) => {
  await openNewStay('US', '2027-01-01', exitDate, { ruleInstances: [buildUsPresenceRule()] });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('removes the verdict when the stay is marked as covered by a permit', async () => {
  await openNewStay('IT', '2027-04-10', '2027-12-31');

  await press(/^I have a residence permit/, 'switch');

  expect(screen.queryByText(/Schengen 90\/180/)).toBeNull();
});

test('shows no verdict or passport hint for a disabled rule', async () => {
  await openNewStay('IT', '2027-04-10', '2027-12-31', {
    ruleInstances: [buildSchengenRule({ enabled: false })],
    documents: [buildDocument({ expiryDate: '2027-05-01' })],
  });

  expect(screen.queryByText(/Schengen|passport/)).toBeNull();
});

describe('passport hint', () => {
  const documents = [buildDocument({ expiryDate: '2027-06-01' })];

  test('gives the validity that the trip needs', async () => {
    await openNewStay('IT', '2027-04-10', '2027-04-30', { documents });

    expect(
      screen.getByText(/“British passport” is valid until 1 Jun 2027.* 30 Jul 2027 for this trip/),
    ).toBeOnTheScreen();
  });

  test('names a passport that is over ten years old on entry', async () => {
    await openNewStay('IT', '2027-04-10', '2027-04-30', { documents: [buildDocument({ issueDate: '2017-03-01' })] });

    expect(screen.getByText(/“British passport” was issued on 1 Mar 2017/)).toBeOnTheScreen();
  });

  test('is absent for a stay that has already begun', async () => {
    await openNewStay('IT', '2027-01-01', '2027-03-20', { documents });

    expect(screen.queryByText('Check your passport')).toBeNull();
  });

  test('is absent for a trip outside the Schengen area', async () => {
    await openNewStay('TH', '2027-04-10', '2027-04-30', {
      documents,
      ruleInstances: [buildSchengenRule(), buildCustomRule()],
    });

    expect(screen.queryByText('Check your passport')).toBeNull();
  });
});
