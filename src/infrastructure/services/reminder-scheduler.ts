export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** Replaces any request with the same `id`. Without permission it schedules nothing and resolves to `off`. */
  schedule(id: string, fireAt: number, title: string, body: string): Promise<'scheduled' | 'off'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  /** Reports the `id` of each tapped notification, including one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
  dismissDelivered(): Promise<void>;
}
