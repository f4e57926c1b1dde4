import { MS_PER_DAY } from '../dates/calendar-date';
import type { CollectionChanges, Journal } from '../journal';
import { getWorstStatus, toNotifiedState } from './notified-state';
import type { Reminder } from './reminder';
import { parseReminderId } from './reminder-id';

const FIRED_RETENTION_MS = 30 * MS_PER_DAY;

/** True when the document of a reminder exists, or its rule exists and is enabled. */
export function hasActiveSource(
  { documents, ruleInstances }: Journal,
  { sourceType, sourceId }: Pick<Reminder, 'sourceType' | 'sourceId'>,
): boolean {
  if (sourceType === 'document') return documents.some(({ id }) => id === sourceId);
  return ruleInstances.some(({ id, enabled }) => id === sourceId && enabled);
}

/**
 * Returns `journal` as of `timestamp`. No code runs when a notification fires, so each scheduled row whose time has
 * passed becomes `fired`, and raises the `lastNotifiedState` of its rule. Without `canDeliver` it is dropped instead.
 */
export function applyElapsedReminders(journal: Journal, timestamp: number, canDeliver: boolean): Journal {
  const pastRows = journal.reminders.filter(({ fireAt }) => fireAt <= timestamp);
  const deliveredRows = pastRows.filter(({ status }) => canDeliver && status === 'scheduled');

  const firedRows = [...pastRows.filter(({ status }) => status === 'fired'), ...deliveredRows]
    .filter((row) => timestamp - row.fireAt < FIRED_RETENTION_MS && hasActiveSource(journal, row))
    .map((row): Reminder => ({ ...row, status: 'fired' }));
  const pendingRows = journal.reminders.filter(({ status, fireAt }) => status === 'scheduled' && fireAt > timestamp);

  const ruleInstances = journal.ruleInstances.map((rule) => {
    const deliveredStates = deliveredRows
      .filter(({ sourceType, sourceId }) => sourceType === 'rule' && sourceId === rule.id)
      .map(({ id }) => parseReminderId(id)?.threshold);
    if (deliveredStates.length === 0) return rule;
    const worstStatus = getWorstStatus([rule.lastNotifiedState, ...deliveredStates]);
    return { ...rule, lastNotifiedState: toNotifiedState(worstStatus) };
  });
  return { ...journal, ruleInstances, reminders: [...firedRows, ...pendingRows] };
}

export function areRowsEqual(first: Reminder | undefined, second: Reminder): boolean {
  return (
    first?.status === second.status &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Returns the changes that turn `storedRows` into `expectedRows`, or undefined when they are equal. */
export function diffRows(
  storedRows: readonly Reminder[],
  expectedRows: readonly Reminder[],
): CollectionChanges<Reminder> | undefined {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const expectedIds = new Set(expectedRows.map(({ id }) => id));
  const deletedIds = [...storedRowsById.keys()].filter((id) => !expectedIds.has(id));
  const upserted = expectedRows.filter((row) => !areRowsEqual(storedRowsById.get(row.id), row));
  return deletedIds.length + upserted.length > 0 ? { deletedIds, upserted } : undefined;
}
