import type { Journal, JournalChanges } from '../../domain/journal';
import { compareStays } from '../../domain/stays/stay';
import type { SqlConnection } from '../services/database-driver';
import {
  attachmentRepository,
  documentRepository,
  reminderRepository,
  ruleInstanceRepository,
  stayRepository,
} from './entity-repositories';
import { readSettings, writeSettings } from './settings-repository';

export async function readJournal(connection: SqlConnection): Promise<Journal> {
  return {
    stays: (await stayRepository.readAll(connection)).sort(compareStays),
    documents: await documentRepository.readAll(connection),
    attachments: await attachmentRepository.readAll(connection),
    ruleInstances: await ruleInstanceRepository.readAll(connection),
    reminders: await reminderRepository.readAll(connection),
    settings: await readSettings(connection),
  };
}

export async function writeJournalChanges(connection: SqlConnection, changes: JournalChanges): Promise<void> {
  await stayRepository.writeChanges(connection, changes.stays);
  await documentRepository.writeChanges(connection, changes.documents);
  await attachmentRepository.writeChanges(connection, changes.attachments);
  await ruleInstanceRepository.writeChanges(connection, changes.ruleInstances);
  await reminderRepository.writeChanges(connection, changes.reminders);
  await writeSettings(connection, changes.settings);
}
