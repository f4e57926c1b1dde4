import { useLastExportDate } from '../../application/backup/backup-status';
import { useToday } from '../../application/today-store';
import { formatShortDate } from '../../domain/dates/format-date';

/** "Never exported", "Last exported today" or "Last exported 2 Jan" */
export function useLastExportText(): string {
  const today = useToday();
  const lastExportDate = useLastExportDate();
  if (lastExportDate === null) return 'Never exported';
  return `Last exported ${lastExportDate === today ? 'today' : formatShortDate(lastExportDate, today)}`;
}
