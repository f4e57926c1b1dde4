import type { ReactElement } from 'react';

import { useMissingPermission } from '../../application/reminders/notification-permission';
import { useReminderState } from '../../application/reminders/reminder-store';
import { Notice } from '../../shared/components/notice';
import { usePermissionAction } from './use-permission-action';

/** Renders nothing unless a reminder is expected and notifications are not allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const missingPermission = useMissingPermission();
  const canPrompt = useReminderState((state) => state.permissionStatus === 'undetermined');
  const changePermission = usePermissionAction();
  if (missingPermission !== 'off') return null;
  return (
    <Notice
      tone="warning"
      icon="bellOff"
      message="Reminders are off"
      actions={[{ label: canPrompt ? 'Allow' : 'Open settings', onPress: changePermission }]}
    />
  );
}
