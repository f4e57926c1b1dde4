import type { CollectionChanges, Journal, JournalChanges } from '../journal';
import type { BackupRecords } from './backup-records';

/** Returns the changes that replace all records of `journal`. The lock and permission settings are kept. */
export function buildReplacementChanges(journal: Journal, records: BackupRecords, timestamp: number): JournalChanges {
  const ruleInstances = records.ruleInstances.map((rule) => ({ ...rule, lastNotifiedState: null }));
  return {
    stays: replaceCollection(journal.stays, records.stays),
    documents: replaceCollection(journal.documents, records.documents),
    attachments: replaceCollection(journal.attachments, records.attachments),
    ruleInstances: replaceCollection(journal.ruleInstances, ruleInstances),
    reminders: replaceCollection(journal.reminders, []),
    settings: {
      // A time from a clock that ran ahead would make later edits appear to be exported already.
      lastExportAt: Math.min(records.settings.lastExportAt ?? timestamp, timestamp),
      lastChangedAt: null,
      backupPromptDismissedAt: null,
    },
  };
}

function replaceCollection<Entity extends { id: string }>(
  oldEntities: readonly Entity[],
  newEntities: readonly Entity[],
): CollectionChanges<Entity> {
  return { deletedIds: oldEntities.map(({ id }) => id), upserted: newEntities };
}
