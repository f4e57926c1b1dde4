import { createStore, useStore } from 'zustand';

import type { ReminderPlan } from '../../domain/reminders/planned-reminder';
import type { NotificationPermissionStatus } from '../../infrastructure/services/reminder-scheduler';
import { defineSingleton, useApplication } from '../application';

export interface ReminderState {
  permissionStatus: NotificationPermissionStatus | null;
  plan: ReminderPlan | null;
}

/** Holds what the latest reconciliation found. Both fields are null before the first one. */
export const getReminderStore = defineSingleton(() =>
  createStore<ReminderState>(() => ({ permissionStatus: null, plan: null })),
);

export function useReminderState<Value>(selector: (state: ReminderState) => Value): Value {
  return useStore(getReminderStore(useApplication()), selector);
}
