import { MS_PER_DAY } from '../dates/calendar-date';
import type { Journal } from '../journal';

const PROMPT_INTERVAL_MS = 30 * MS_PER_DAY;

/** True when the journal has unexported changes, and was neither exported nor the prompt dismissed in 30 days. */
export function isBackupDue({ stays, documents, settings }: Journal, timestamp: number): boolean {
  const { lastChangedAt, lastExportAt, backupPromptDismissedAt } = settings;
  if (lastChangedAt === null || stays.length + documents.length === 0) return false;
  if (lastExportAt !== null && lastChangedAt <= lastExportAt) return false;
  return [lastExportAt, backupPromptDismissedAt].every(
    (eventTimestamp) => eventTimestamp === null || timestamp - eventTimestamp >= PROMPT_INTERVAL_MS,
  );
}
