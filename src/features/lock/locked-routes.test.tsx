import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { act, isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { buildCustomRule, buildDocument, buildStay } from '../../../test/fakes/builders';
import { enterPin, leaveApp, renderLockedApp, renderUnlockedApp } from '../../../test/lock-actions';
import { advanceTimers } from '../../../test/render-app';

// One id for all records, so that every dynamic route opens an existing one.
const RECORD_ID = 'record';
const JOURNAL = {
  stays: [buildStay('TH', '2027-01-02', null, { id: RECORD_ID, cities: ['Chiang Mai'] })],
  documents: [buildDocument({ id: RECORD_ID, title: 'Thai visa', expiryDate: '2027-03-01' })],
  ruleInstances: [buildCustomRule({}, { id: RECORD_ID })],
};

const LOCK_SCREEN_CONTENT = [
  'Daymark is locked',
  'Enter your PIN',
  '0 digits entered',
  ...'123456789',
  'Delete digit',
  '0',
  'Submit PIN',
  'Forgot your PIN?',
];

const ROUTE_URLS = readdirSync('app', { recursive: true })
  .map((filePath) => `/${filePath.replaceAll('\\', '/')}`)
  .filter((filePath) => filePath.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(filePath))
  .map((filePath) => filePath.replace(/\/\([^)]+\)|(index)?\.tsx$/g, '').replace(/\[[^\]]+\]|\+not-found/g, RECORD_ID));

/** Returns every text, label and field value that is not hidden from screen readers. */
function listExposedContent() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && !isHiddenFromAccessibility(node))
    .flatMap(({ props, children }) => [props['aria-label'] ?? props.accessibilityLabel, props.value, ...children])
    .filter((content) => typeof content === 'string' && content !== '');
}

async function tapReminder(services) {
  act(() => services.reminderScheduler.tapNotification(`document:2027-01-30:30:${RECORD_ID}`));
  await advanceTimers();
}

test('discovers static, grouped and dynamic routes', () => {
  expect(ROUTE_URLS).toEqual(expect.arrayContaining(['/', '/timeline', '/settings/privacy', '/document/record']));
});

test('detects the content of a record once unlocked', async () => {
  await renderUnlockedApp({ ...JOURNAL, url: `/document/${RECORD_ID}` });

  expect(listExposedContent()).toContain('Thai visa');
});

test.each(ROUTE_URLS)('exposes only the lock screen when a link to %s launches the app', async (url) => {
  await renderLockedApp({ ...JOURNAL, url });

  expect(listExposedContent()).toEqual(LOCK_SCREEN_CONTENT);
});

test.each(ROUTE_URLS)('exposes only the lock screen when a link to %s arrives after a relock', async (url) => {
  const services = await renderUnlockedApp(JOURNAL);
  await leaveApp(services, 600_000);

  act(() => router.navigate(url));
  await advanceTimers();

  expect(listExposedContent()).toEqual(LOCK_SCREEN_CONTENT);
});

test('exposes only the lock screen after a notification tap', async () => {
  const services = await renderLockedApp(JOURNAL);

  await tapReminder(services);

  expect(listExposedContent()).toEqual(LOCK_SCREEN_CONTENT);
});

test('opens the record of a tapped notification after the unlock', async () => {
  const services = await renderLockedApp(JOURNAL);
  await tapReminder(services);

  await enterPin();

  expect(screen.getByDisplayValue('Thai visa')).toBeOnTheScreen();
});
