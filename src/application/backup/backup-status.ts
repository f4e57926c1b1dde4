import { useMemo } from 'react';

import { isBackupDue } from '../../domain/backup/backup-due';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { type Application, useApplication } from '../application';
import { useJournal } from '../journal-store';
import { toLocalDate } from '../local-date';
import { useToday } from '../today-store';
import { updateSettings } from '../update-settings';

export function useLastExportDate(): CalendarDate | null {
  const application = useApplication();
  const lastExportAt = useJournal((journal) => journal.settings.lastExportAt);
  return useMemo(
    () => (lastExportAt === null ? null : toLocalDate(application, lastExportAt)),
    [application, lastExportAt],
  );
}

export function useIsBackupDue(): boolean {
  const { clock } = useApplication().services;
  // The subscription re-evaluates the selector when the date changes.
  useToday();
  return useJournal((journal) => isBackupDue(journal, clock.getTimestamp()));
}

export function dismissBackupPrompt(application: Application): Promise<void> {
  return updateSettings(application, { backupPromptDismissedAt: application.services.clock.getTimestamp() });
}
