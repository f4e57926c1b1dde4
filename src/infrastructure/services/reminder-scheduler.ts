/** `undetermined` means that the system will show its permission prompt on request. */
export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** True on Android, which cancels the alarms of an app that has been unused for a few months. */
  pausesUnusedApps: boolean;
  /**
   * Replaces any request with the same `id`, and delivers at once when `fireAt` is not in the future. Without
   * permission it schedules nothing and resolves to `off`.
   */
  schedule(id: string, fireAt: number, title: string, body: string): Promise<'scheduled' | 'off'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the ids of the requests that have not been delivered. Android also lists those whose alarm it cancelled. */
  getScheduledIds(): Promise<string[]>;
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  /** Reports the `id` of each tapped notification, including one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
  dismissDelivered(): Promise<void>;
}
