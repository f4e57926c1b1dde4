import type { Clock } from '../../src/infrastructure/services/clock';
import type {
  NotificationPermissionStatus,
  ReminderScheduler,
} from '../../src/infrastructure/services/reminder-scheduler';

export interface FakeNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
}

/** Keeps notifications in memory. One fires when the clock reaches its `fireAt`. */
export class FakeReminderScheduler implements ReminderScheduler {
  pausesUnusedApps = false;
  permissionStatus: NotificationPermissionStatus = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermissionStatus = 'granted';
  /** Makes `schedule` reject. */
  isFailing = false;
  private readonly scheduled = new Map<string, FakeNotification>();
  private fired: FakeNotification[] = [];
  private readonly tapListeners = new Set<(id: string) => void>();
  private launchTapId: string | null = null;

  constructor(private readonly clock: Clock) {}

  getScheduled(): FakeNotification[] {
    this.fireDueNotifications();
    return this.sortScheduled();
  }

  getFired(): FakeNotification[] {
    this.fireDueNotifications();
    return this.fired;
  }

  /** Without a subscriber the tap is kept for the next one, like a tap that launches the app. */
  tapNotification(id: string): void {
    if (this.tapListeners.size === 0) this.launchTapId = id;
    for (const listener of this.tapListeners) listener(id);
  }

  async schedule(id: string, fireAt: number, title: string, body: string): Promise<'scheduled' | 'off'> {
    if (this.permissionStatus !== 'granted') return 'off';
    if (this.isFailing) throw new Error(`Failed to schedule notification ${id}`);
    this.fireDueNotifications();
    this.scheduled.set(id, { id, fireAt, title, body });
    return 'scheduled';
  }

  async cancel(id: string): Promise<void> {
    this.fireDueNotifications();
    this.scheduled.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.fireDueNotifications();
    this.scheduled.clear();
  }

  async getScheduledIds(): Promise<string[]> {
    return this.getScheduled().map(({ id }) => id);
  }

  async getPermissionStatus(): Promise<NotificationPermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<NotificationPermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptAnswer;
    return this.permissionStatus;
  }

  subscribeToTaps(listener: (id: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchTapId !== null) listener(this.launchTapId);
    this.launchTapId = null;
    return () => this.tapListeners.delete(listener);
  }

  async dismissDelivered(): Promise<void> {
    this.fireDueNotifications();
    this.fired = [];
  }

  private sortScheduled(): FakeNotification[] {
    return [...this.scheduled.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  private fireDueNotifications(): void {
    for (const notification of this.sortScheduled()) {
      if (notification.fireAt > this.clock.getTimestamp()) break;
      this.scheduled.delete(notification.id);
      if (this.permissionStatus === 'granted') this.fired.push(notification);
    }
  }
}
