import { useApplication } from '../../application/application';
import { changeNotificationPermission } from '../../application/reminders/notification-permission';
import { useAsyncAction } from '../../shared/hooks/use-async-action';

export const SYSTEM_SETTINGS_ERROR = {
  title: 'Couldn’t open Settings',
  message: 'Open your phone’s Settings app and choose Daymark.',
};

/** Returns a press handler that shows the permission prompt while the system allows it, and its settings otherwise. */
export function usePermissionAction(): () => void {
  const application = useApplication();
  const { run } = useAsyncAction(() => changeNotificationPermission(application), SYSTEM_SETTINGS_ERROR);
  return () => void run();
}
