import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function playHaptic(outcome: 'success' | 'error'): void {
  const type = outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // A device without a haptic engine rejects, which must not affect the action that succeeded or failed.
  notificationAsync(type).catch(() => undefined);
}
