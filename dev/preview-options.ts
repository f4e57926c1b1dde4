import { type CalendarDate, isCalendarDate } from '../src/domain/dates/calendar-date';
import type { NotificationPermissionStatus } from '../src/infrastructure/services/reminder-scheduler';
import type { JournalSeed } from '../test/fakes/seed-journal';

export const JOURNAL_PRESETS = ['empty', 'sample', 'large'] as const;

export interface PreviewOptions {
  /** Replaces all stored data at launch. Without it, the preview opens the data of the previous visit. */
  journal?: (typeof JOURNAL_PRESETS)[number] | JournalSeed;
  /** Files stored with `journal`, as base64 by "<directory>/<name>". */
  files?: Record<string, string>;
  /** Secure storage items stored with `journal`. */
  secureItems?: Record<string, string>;
  /** Makes the database fail to open, or report a schema version from a later release. */
  databaseFault?: 'unreadable' | 'newer';
  notificationPermission?: NotificationPermissionStatus;
  today?: CalendarDate;
  fontScale?: number;
}

declare global {
  interface Window {
    /** Set by browser automation before the page loads. */
    previewOptions?: PreviewOptions;
  }
}

/**
 * Reads `journal`, `today` and `fontScale` from the query string and removes them from it, so that a reload is a
 * restart of the app. `today` and `fontScale` last until the tab closes.
 */
export function consumePreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const journal = JOURNAL_PRESETS.find((preset) => preset === url.searchParams.get('journal'));
  for (const name of ['journal', 'today', 'fontScale']) {
    const value = url.searchParams.get(name);
    if (value !== null) sessionStorage.setItem(name, value);
    url.searchParams.delete(name);
  }
  history.replaceState(null, '', url);

  const today = sessionStorage.getItem('today') ?? '';
  return {
    journal,
    today: isCalendarDate(today) ? today : undefined,
    fontScale: Number(sessionStorage.getItem('fontScale') ?? 1),
    ...window.previewOptions,
  };
}
