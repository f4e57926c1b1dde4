import { act, screen } from 'expo-router/testing-library';

import { buildStay } from '../../../test/fakes/builders';
import { advanceTimers, launchApp, renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

const portugal = buildStay('PT', '2026-12-18', null);

test('shows the current stay with its day number', async () => {
  await renderApp({ stays: [portugal] });

  expect(screen.getByText('Portugal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 25')).toBeOnTheScreen();
});

test('advances the day number at midnight', async () => {
  const services = await renderApp({ stays: [portugal] });

  services.clock.advanceTo('2027-01-12', 0);
  await advanceTimers(60_000);

  expect(screen.getByLabelText('Day 26')).toBeOnTheScreen();
});

test('follows a time zone change on foreground', async () => {
  const services = await renderApp({ stays: [portugal] });

  services.clock.timeZoneName = 'Pacific/Auckland';
  act(() => services.appLifecycle.setState('active'));
  await advanceTimers();

  expect(screen.getByText('Tue 12 Jan 2027')).toBeOnTheScreen();
});

test('ends the current stay today', async () => {
  await renderApp({ stays: [portugal] });

  await press('End stay');
  await press('End today');

  expect(screen.getByText('Last day today')).toBeOnTheScreen();
});

test('ends the current stay on an earlier date', async () => {
  await renderApp({ stays: [portugal] });
  await press('End stay');
  await press('Choose another date');

  await typeText('Date', '2027-01-05');
  await press('Done');

  expect(screen.getByText('You left Portugal on 5 Jan.')).toBeOnTheScreen();
});

test('refuses to end a stay before it began', async () => {
  await renderApp({ stays: [portugal] });
  await press('End stay');
  await press('Choose another date');

  await typeText('Date', '2026-12-01');
  await press('Done');

  expect(screen.getByText('The exit date is before the entry date')).toBeOnTheScreen();
});

describe('when a planned stay begins during an ongoing stay', () => {
  const stays = [portugal, buildStay('MA', '2027-01-10', '2027-01-20', { updatedAt: Date.parse('2027-01-09T23:00Z') })];

  test('ends the ongoing stay on request', async () => {
    await renderApp({ stays });

    await press('End Portugal on 10 Jan');
    await press('Timeline', 'tab');

    expect(screen.getByText('10 of 24 days')).toBeOnTheScreen();
  });

  test('does not ask again after the user keeps both', async () => {
    const services = await renderApp({ stays });
    await press('Keep both as they are');

    await launchApp(services);

    expect(screen.queryByText('Have you left Portugal?')).toBeNull();
  });

  test('does not ask when the stay was saved on its local entry date', async () => {
    await renderApp({ stays, timeZoneName: 'Asia/Tokyo' });

    expect(screen.queryByText('Have you left Portugal?')).toBeNull();
  });
});
