import { press } from '../../dev/automation/page-actions';
import { addStay, enableRule, readButtonText } from './journal-actions';
import { setUpPreviewSession } from './set-up-preview-session';

const openPage = setUpPreviewSession();

test('logs stays, counts them, and keeps both after a restart, with no request leaving the origin', async () => {
  const { page, externalRequests, errors } = await openPage({ journal: 'empty' });
  await press(page, 'I understand');
  await addStay(page, 'Spain', '2026-09-14', '2026-10-12');
  await addStay(page, 'Portugal', '2026-12-18', null);
  await enableRule(page, 'Schengen 90/180');
  expect(await readButtonText(page, /^Schengen 90\/180/)).toMatch(/36 days left 54\/90 .* 16 Feb 2027/);

  await page.reload();

  expect(await readButtonText(page, /^Schengen 90\/180/)).toMatch(/36 days left 54\/90 .* 16 Feb 2027/);
  expect(await readButtonText(page, /^Current stay/)).toContain('Portugal');
  expect(externalRequests).toEqual([]);
  expect(errors).toEqual([]);
});

test.each(['Timeline', 'Journey', 'Documents', 'Rules'])('reaches %s from Home in one tap', async (name) => {
  const { page, errors } = await openPage({ journal: 'sample' });

  await press(page, name, 'tab');

  expect(await page.getByRole('heading').first().textContent()).toBe(name);
  expect(errors).toEqual([]);
});

test('mounts only the visible Timeline rows while another screen covers it', async () => {
  const { page } = await openPage({ journal: 'large', path: '/timeline' });

  await press(page, 'Add stay');
  await press(page, /^Country,/);

  expect(await page.getByText(/^\d+ days$/).count()).toBeLessThan(50);
});
