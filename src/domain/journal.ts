import type { Attachment } from './documents/attachment';
import type { TravelDocument } from './documents/document';
import type { Reminder } from './reminders/reminder';
import type { RuleInstance } from './rules/rule-instance';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { type Stay, compareStays } from './stays/stay';

/** Everything that the database holds. */
export interface Journal {
  /** In `compareStays` order, oldest first. The other collections are in insertion order. */
  stays: readonly Stay[];
  documents: readonly TravelDocument[];
  attachments: readonly Attachment[];
  ruleInstances: readonly RuleInstance[];
  reminders: readonly Reminder[];
  settings: Settings;
}

export const EMPTY_JOURNAL: Journal = {
  stays: [],
  documents: [],
  attachments: [],
  ruleInstances: [],
  reminders: [],
  settings: DEFAULT_SETTINGS,
};

/** Deletions apply before upserts, so an id in both lists is replaced. */
export interface CollectionChanges<Entity> {
  deletedIds?: readonly string[];
  upserted?: readonly Entity[];
}

/** Deleting a document requires deleting its attachments in the same changes; a foreign key enforces it. */
export interface JournalChanges {
  stays?: CollectionChanges<Stay>;
  documents?: CollectionChanges<TravelDocument>;
  attachments?: CollectionChanges<Attachment>;
  ruleInstances?: CollectionChanges<RuleInstance>;
  reminders?: CollectionChanges<Reminder>;
  settings?: Partial<Settings>;
}

/** Returns the changed journal. Unchanged collections keep their identity, so their selectors do not fire. */
export function applyJournalChanges(journal: Journal, changes: JournalChanges): Journal {
  return {
    stays: changes.stays ? applyChanges(journal.stays, changes.stays).sort(compareStays) : journal.stays,
    documents: changes.documents ? applyChanges(journal.documents, changes.documents) : journal.documents,
    attachments: changes.attachments ? applyChanges(journal.attachments, changes.attachments) : journal.attachments,
    ruleInstances: changes.ruleInstances
      ? applyChanges(journal.ruleInstances, changes.ruleInstances)
      : journal.ruleInstances,
    reminders: changes.reminders ? applyChanges(journal.reminders, changes.reminders) : journal.reminders,
    settings: changes.settings ? { ...journal.settings, ...changes.settings } : journal.settings,
  };
}

function applyChanges<Entity extends { id: string }>(
  entities: readonly Entity[],
  { deletedIds = [], upserted = [] }: CollectionChanges<Entity>,
): Entity[] {
  const entitiesById = new Map<string, Entity>();
  for (const entity of entities) entitiesById.set(entity.id, entity);
  for (const id of deletedIds) entitiesById.delete(id);
  for (const entity of upserted) entitiesById.set(entity.id, entity);
  return [...entitiesById.values()];
}
