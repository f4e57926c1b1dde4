import { z } from 'zod/v3';

import { MAX_ATTACHMENT_COUNT } from '../documents/attachment';
import { attachmentSchema, documentSchema } from '../documents/document-schema';
import { ruleInstanceSchema } from '../rules/rule-schema';
import { staySchema } from '../stays/stay-schema';
import { timestampSchema } from '../validation/field-schemas';
import { BackupError } from './backup-error';
import type { BackupCollections, BackupRecords } from './backup-records';

const RECORDS_PER_CHECKPOINT = 50;

// Elements are validated one at a time, so that the work can be interrupted.
const collectionSchema = z.custom<unknown[]>(Array.isArray);

const outlineSchema = z.object({
  stays: collectionSchema,
  documents: collectionSchema,
  attachments: collectionSchema,
  ruleInstances: collectionSchema,
  settings: z.object({ lastExportAt: timestampSchema.nullable().default(null) }),
});

/** Checks each record and the references between them. `checkpoint` is awaited between batches of records. */
export async function validateBackupRecords(json: unknown, checkpoint: () => Promise<void>): Promise<BackupRecords> {
  const outline = parseValue(outlineSchema, json, 'records');

  async function parseCollection<Entity extends { id: string }>(
    name: keyof BackupCollections,
    schema: z.ZodType<Entity>,
  ): Promise<Entity[]> {
    const entitiesById = new Map<string, Entity>();
    for (const [index, value] of outline[name].entries()) {
      if (index % RECORDS_PER_CHECKPOINT === 0) await checkpoint();
      const entity = parseValue(schema, value, `${name}[${index}]`);
      if (entitiesById.has(entity.id)) throw new BackupError('invalid-records', `${name}[${index}].id is a duplicate`);
      entitiesById.set(entity.id, entity);
    }
    return [...entitiesById.values()];
  }

  const records = {
    stays: await parseCollection('stays', staySchema),
    documents: await parseCollection('documents', documentSchema),
    attachments: await parseCollection('attachments', attachmentSchema),
    ruleInstances: await parseCollection('ruleInstances', ruleInstanceSchema),
    settings: outline.settings,
  };
  assertAttachmentReferences(records);
  return records;
}

function parseValue<Value>(schema: z.ZodType<Value, z.ZodTypeDef, unknown>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('invalid-records', `${path} is invalid`, { cause: result.error });
  return result.data;
}

function assertAttachmentReferences({ documents, attachments }: BackupCollections): void {
  const countsByDocumentId = new Map(documents.map(({ id }) => [id, 0]));
  for (const { documentId } of attachments) {
    const attachmentCount = countsByDocumentId.get(documentId);
    if (attachmentCount === undefined) {
      throw new BackupError('invalid-records', `documentId ${documentId} references no document`);
    }
    if (attachmentCount === MAX_ATTACHMENT_COUNT) {
      throw new BackupError('invalid-records', `document ${documentId} has over ${MAX_ATTACHMENT_COUNT} attachments`);
    }
    countsByDocumentId.set(documentId, attachmentCount + 1);
  }
}
