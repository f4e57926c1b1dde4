import type { Page } from 'playwright-core';

import { addDays } from '../../src/domain/dates/calendar-date';
import { buildDocument, buildSchengenRule, buildStay } from '../../test/fakes/builders';
import type { FakeReminderScheduler } from '../../test/fakes/fake-reminder-scheduler';
import { press } from '../automation/page-actions';
import { PREVIEW_TODAY } from '../automation/preview-session';
import type { Scene } from './scene';

const RULE_PATH = '/rule/schengen_90_180';

/** Changes the fake scheduler and brings the app to the foreground, which reconciles. */
async function updateScheduler(page: Page, fields: Partial<FakeReminderScheduler>): Promise<void> {
  await page.evaluate((changedFields) => {
    Object.assign(window.previewServices.reminderScheduler, changedFields);
    window.previewServices.appLifecycle.setState('active');
  }, fields);
}

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  {
    name: 'reminders-banner-denied',
    journal: 'sample',
    notificationPermission: 'denied',
    prepare: (page) => scrollToText(page, 'Reminders are off'),
  },
  {
    name: 'reminders-banner-can-prompt',
    path: '/documents',
    journal: 'sample',
    notificationPermission: 'undetermined',
    prepare: (page) => scrollToText(page, 'Reminders are off'),
  },
  {
    name: 'reminders-settings-denied',
    path: '/settings',
    journal: 'sample',
    notificationPermission: 'denied',
    prepare: (page) => scrollToText(page, 'Allow in phone settings'),
  },
  {
    name: 'reminders-settings-android-backlog',
    journal: {
      documents: Array.from({ length: 27 }, () => buildDocument({ expiryDate: addDays(PREVIEW_TODAY, 400) })),
    },
    async prepare(page) {
      await updateScheduler(page, { pausesUnusedApps: true });
      await press(page, 'Settings');
      await scrollToText(page, 'Next 60 reminders scheduled');
    },
  },
  {
    name: 'reminders-settings-failed',
    path: '/settings',
    journal: 'sample',
    notificationPermission: 'denied',
    async prepare(page) {
      await updateScheduler(page, { permissionStatus: 'granted', isFailing: true });
      await scrollToText(page, /^Couldn’t set/);
    },
  },
  {
    name: 'reminders-rule-upcoming',
    path: RULE_PATH,
    journal: {
      stays: [
        buildStay('NL', addDays(PREVIEW_TODAY, -60), addDays(PREVIEW_TODAY, 29)),
        buildStay('LI', addDays(PREVIEW_TODAY, 270), addDays(PREVIEW_TODAY, 359)),
      ],
      ruleInstances: [buildSchengenRule()],
    },
    prepare: (page) => scrollToText(page, /^They arrive around/),
  },
  {
    name: 'reminders-rule-denied',
    path: RULE_PATH,
    journal: 'sample',
    notificationPermission: 'denied',
    prepare: (page) => scrollToText(page, /^They arrive only/),
  },
  {
    name: 'reminders-rule-empty',
    path: RULE_PATH,
    journal: { ruleInstances: [buildSchengenRule()] },
    prepare: (page) => scrollToText(page, /^None for now/),
  },
];
