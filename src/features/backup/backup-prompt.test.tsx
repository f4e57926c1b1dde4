import { screen } from 'expo-router/testing-library';

import { submitExport } from '../../../test/backup/backup-actions';
import { buildStay } from '../../../test/fakes/builders';
import { launchApp, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user-actions';

const PROMPT_TITLE = 'Back up your journal';

function renderHomeWithChanges() {
  return renderApp({ stays: [buildStay('FR', '2026-03-01', '2026-03-10')], settings: { lastChangedAt: 1 } });
}

test('leads to an export, and is gone afterwards', async () => {
  await renderHomeWithChanges();

  await press('Export backup');
  await submitExport();
  await press('Done');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test.each([
  ['2027-02-09', 0],
  ['2027-02-10', 1],
])('after "Not now" on 2027-01-11, a launch on %s shows %d prompts', async (date, expectedCount) => {
  const services = await renderHomeWithChanges();
  await press('Not now');

  services.clock.advanceTo(date);
  await launchApp(services);

  expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedCount);
});
