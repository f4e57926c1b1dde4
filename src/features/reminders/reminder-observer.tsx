export function ReminderObserver(): null {
  return null;
}
