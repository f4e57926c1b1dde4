import type { Application } from '../application';
import { useJournal } from '../journal-store';
import { runWithSystemUi } from '../system-ui';
import { updateSettings } from '../update-settings';
import { requestReconciliation } from './reminder-reconciler';
import { getReminderStore, useReminderState } from './reminder-store';

/** `ask` until the prompt has been shown once, then `off`. `none` when permission is granted or nothing needs it. */
export function useMissingPermission(): 'none' | 'ask' | 'off' {
  const wasAsked = useJournal((journal) => journal.settings.notificationsAsked);
  return useReminderState(({ permissionStatus, plan }) => {
    if (permissionStatus === 'granted' || !plan || plan.upcoming.length + plan.alerts.length === 0) return 'none';
    return permissionStatus === 'undetermined' && !wasAsked ? 'ask' : 'off';
  });
}

/** Shows the system prompt. It counts as shown even when it rejects, so that the banner takes over. */
export async function requestNotificationPermission(application: Application): Promise<void> {
  const { reminderScheduler } = application.services;
  try {
    const permissionStatus = await runWithSystemUi(application, () => reminderScheduler.requestPermission());
    getReminderStore(application).setState({ permissionStatus });
    requestReconciliation(application);
  } finally {
    await updateSettings(application, { notificationsAsked: true });
  }
}

/** Shows the prompt while the system allows it: iOS lists no notification settings for an app that has never asked. */
export function changeNotificationPermission(application: Application): Promise<void> {
  const { permissionStatus } = getReminderStore(application).getState();
  return permissionStatus === 'undetermined'
    ? requestNotificationPermission(application)
    : openSystemSettings(application);
}

export function openSystemSettings(application: Application): Promise<void> {
  return application.services.systemActions.openAppSettings();
}

export function doesSystemPauseUnusedApps(application: Application): boolean {
  return application.services.reminderScheduler.pausesUnusedApps;
}
