import { type ReminderKey, parseReminderId } from '../../domain/reminders/reminder-id';
import type { Application } from '../application';

/** Reports the key of each tapped reminder, including one that launched the app. Returns an unsubscriber. */
export function subscribeToReminderTaps(application: Application, listener: (key: ReminderKey) => void): () => void {
  return application.services.reminderScheduler.subscribeToTaps((id) => {
    const key = parseReminderId(id);
    if (key) listener(key);
  });
}
