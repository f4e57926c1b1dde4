import type { ReactElement } from 'react';

import { useApplication } from '../../application/application';
import { useJournal } from '../../application/journal-store';
import { doesSystemPauseUnusedApps, openSystemSettings } from '../../application/reminders/notification-permission';
import { useReminderState } from '../../application/reminders/reminder-store';
import type { Reminder } from '../../domain/reminders/reminder';
import { formatCount } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { SYSTEM_SETTINGS_ERROR, usePermissionAction } from './use-permission-action';

const OFF_SUBTITLES = {
  denied: 'Allow in phone settings',
  undetermined: 'Allow to get reminders',
};

export function NotificationSettingsCard(): ReactElement {
  const application = useApplication();
  const permissionStatus = useReminderState((state) => state.permissionStatus);
  const upcomingCount = useReminderState((state) => state.plan?.upcoming.length ?? 0);
  const rows = useJournal((journal) => journal.reminders);
  const changePermission = usePermissionAction();
  const openSettings = useAsyncAction(() => openSystemSettings(application), SYSTEM_SETTINGS_ERROR);
  const isOn = permissionStatus === 'granted';

  return (
    <ListCard>
      <ListRow
        icon={permissionStatus && !isOn ? 'bellOff' : 'bell'}
        title="Notifications"
        subtitle={isOn ? formatScheduledCount(rows, upcomingCount) : OFF_SUBTITLES[permissionStatus ?? 'undetermined']}
        trailing={permissionStatus && <Badge label={isOn ? 'On' : 'Off'} tone={isOn ? 'primary' : 'warning'} />}
        onPress={changePermission}
      />
      {doesSystemPauseUnusedApps(application) && (
        <ListRow
          icon="hourglass"
          title="Keep reminders working"
          subtitle="Turn off “Pause app activity if unused”, or Android may stop them after a few months"
          onPress={openSettings.run}
        />
      )}
    </ListCard>
  );
}

function formatScheduledCount(rows: readonly Reminder[], upcomingCount: number): string {
  const failedCount = rows.filter(({ status }) => status === 'cancelled').length;
  if (failedCount > 0) return `Couldn’t set ${formatCount(failedCount, 'reminder')}. Reopen Daymark to try again.`;
  const scheduledCount = rows.filter(({ status }) => status === 'scheduled').length;
  if (scheduledCount === 0) return 'No reminders scheduled';
  const scheduledText = `${formatCount(scheduledCount, 'reminder')} scheduled`;
  return upcomingCount > scheduledCount ? `Next ${scheduledText}` : scheduledText;
}
