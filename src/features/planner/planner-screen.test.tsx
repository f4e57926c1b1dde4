import { screen } from 'expo-router/testing-library';

import { buildCustomRule, buildSchengenRule, buildStay } from '../../../test/fakes/builders';
import { advanceTimers, renderApp } from '../../../test/render-app';
import { press, typeText } from '../../../test/user-actions';

const stays = [
  buildStay('IT', '2026-08-02', '2026-08-15'),
  buildStay('ES', '2026-09-14', '2026-10-12'),
  buildStay('PT', '2026-12-18', null),
  buildStay('IT', '2027-04-10', '2027-04-30'),
];
const fullStay = buildStay('FR', '2026-10-05', '2027-01-02');

function openPlanner(options, rule = buildSchengenRule()) {
  return renderApp({ url: `/planner/${rule.id}`, today: '2027-01-11', ruleInstances: [rule], ...options });
}

async function showMonth(name) {
  await press(/^Month,/);
  await press(new RegExp(`^${name}`), 'radio');
}

async function findDates(dayCountText) {
  await press(/^Find dates for a trip/);
  await typeText('Trip length in days', dayCountText);
}

test('opens from the rule detail, with the disclaimer', async () => {
  await openPlanner({ url: '/rule/schengen_90_180' });

  await press('Plan');

  expect(screen.getByText('Stay up to 90 days')).toBeOnTheScreen();
  expect(screen.getByText(/^A planning aid/)).toBeOnTheScreen();
});

test('shows the longest stay on each date', async () => {
  await openPlanner({ stays });

  await press('Next month');

  expect(screen.getByRole('radio', { name: 'Mon 1 Feb 2027, up to 36 days' })).toHaveTextContent(/36d/);
  expect(screen.getByRole('radio', { name: 'Thu 25 Feb 2027, up to 65 days' })).toHaveTextContent(/65d/);
});

test('gives the last day of the selected date and the planned stay that it protects', async () => {
  await openPlanner({ stays });
  await press('Next month');

  await press(/^Mon 8 Feb/, 'radio');

  expect(screen.getByText('Stay up to 44 days')).toBeOnTheScreen();
  expect(screen.getByText('Until Tue 23 Mar. Your Italy trip in April still fits.')).toBeOnTheScreen();
});

test('does not claim that a protected trip fits when it already goes over', async () => {
  await openPlanner({
    stays: [buildStay('ES', '2027-01-10', '2027-02-26'), buildStay('GR', '2027-04-10', '2027-05-24')],
  });

  expect(screen.getByText(/Your Greece trip in April already goes over the limit\.$/)).toBeOnTheScreen();
});

test('names the assumption about an ongoing stay', async () => {
  await openPlanner({ stays });

  expect(screen.getByText(/if you leave Portugal today\./)).toBeOnTheScreen();
});

test('names the assumption about a planned stay without an exit date', async () => {
  await openPlanner({ stays: [buildStay('IT', '2027-04-10', null)] });

  expect(screen.getByText(/if your Italy trip in April \(no exit date\) lasts one day\./)).toBeOnTheScreen();
});

test('marks exactly the dates of a recorded stay', async () => {
  await openPlanner({ stays });

  await showMonth('April 2027');

  expect(screen.getAllByRole('radio', { name: /stay recorded: Italy$/ })).toHaveLength(21);
});

test('offers the dates from today to a year ahead', async () => {
  await openPlanner();
  expect(screen.getAllByRole('radio').at(0)).toHaveAccessibleName(/^Mon 11 Jan 2027/);

  await showMonth('January 2028');

  expect(screen.getAllByRole('radio').at(-1)).toHaveAccessibleName(/^Tue 11 Jan 2028/);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('lists each month with its longest stay', async () => {
  await openPlanner({ stays: [fullStay] });

  await press(/^Month,/);

  expect(screen.getByRole('radio', { name: 'March 2027 · no days' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'April 2027 · up to 90 days' })).toBeOnTheScreen();
});

test('moves to the next possible start when no day is available', async () => {
  await openPlanner({ stays: [fullStay] });

  await press('Next possible start: 3 Apr');

  expect(screen.getByRole('radio', { name: 'Sat 3 Apr 2027, up to 90 days', checked: true })).toBeOnTheScreen();
});

test('names the planned stay that leaves no day available', async () => {
  await openPlanner({ stays: [buildStay('GR', '2027-03-01', '2027-05-29')] });

  expect(screen.getByText('Your Greece trip in March needs the days that are left.')).toBeOnTheScreen();
});

test('opens a new stay with the dates, and no country for a rule with several', async () => {
  await openPlanner();

  await press('Add as a planned stay');

  expect(screen).toHavePathnameWithParams('/stay/new?entryDate=2027-01-11&exitDate=2027-04-10');
});

test('marks a stay that was added for the only country of a rule', async () => {
  await openPlanner({}, buildCustomRule());
  await press(/^Wed 20 Jan/, 'radio');
  await press('Add as a planned stay');

  await press('Save');

  expect(screen.getByRole('button', { name: /Thailand/ })).toHaveTextContent(/20 Jan – 18 Feb · 30 days/);
});

test('moves the selection to the new day when midnight passes', async () => {
  const { clock } = await openPlanner();

  clock.advanceTo('2027-01-12');
  await advanceTimers(60_000);

  expect(screen.getByText('From today, Tue 12 Jan')).toBeOnTheScreen();
});

describe('Find dates for a trip', () => {
  test('gives the earliest start for the length', async () => {
    await openPlanner({ stays });

    await findDates('40');

    expect(screen.getByText('Earliest start: Fri 5 Feb')).toBeOnTheScreen();
  });

  test('adds a stay of the requested length, not of the longest', async () => {
    await openPlanner({ stays: [fullStay] });
    await findDates('14');
    await press('Show on calendar');

    await press('Add as a planned stay');

    expect(screen).toHavePathnameWithParams('/stay/new?entryDate=2027-04-03&exitDate=2027-04-16');
  });

  test('offers a separate start when the earliest one overlaps a recorded stay', async () => {
    await openPlanner({ stays: [buildStay('ES', '2027-01-15', '2027-01-31')] });

    await findDates('14');

    expect(screen.getByText('It overlaps your Spain trip in January')).toBeOnTheScreen();
    expect(screen.getByText('A separate trip can start on Sun 31 Jan.')).toBeOnTheScreen();
  });

  test('returns to the longest stay when the length is cleared', async () => {
    await openPlanner();
    await findDates('14');
    await press('Show on calendar');

    await press('Clear');

    expect(screen.getByText('Stay up to 90 days')).toBeOnTheScreen();
  });

  test('gives the longest possible trip when the length never fits', async () => {
    await openPlanner();

    await findDates('91');

    expect(screen.getByText('The longest trip that fits is 90 days.')).toBeOnTheScreen();
  });

  test.each(['0', '1.5', '1e1', 'ten'])('rejects the length %s', async (dayCountText) => {
    await openPlanner();

    await findDates(dayCountText);

    expect(screen.getByText('Enter a whole number of days, 1 or more.')).toBeOnTheScreen();
  });
});

test('shows no forecast for a disabled rule', async () => {
  await openPlanner({ stays }, buildSchengenRule({ enabled: false }));

  expect(screen.getByText('This rule is off')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('explains that a deleted rule no longer exists', async () => {
  await openPlanner({ url: '/planner/deleted' });

  expect(screen.getByText('This rule no longer exists')).toBeOnTheScreen();
});
