import type { Attachment } from '../../domain/documents/attachment';
import type { TravelDocument } from '../../domain/documents/document';
import type { Reminder } from '../../domain/reminders/reminder';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import type { Stay } from '../../domain/stays/stay';
import { createRepository } from './create-repository';

export const stayRepository = createRepository<Stay>('stays', {
  id: 'scalar',
  countryCode: 'scalar',
  cities: 'json',
  entryDate: 'scalar',
  exitDate: 'scalar',
  stayType: 'scalar',
  coveredByPermit: 'boolean',
  notes: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
});

export const documentRepository = createRepository<TravelDocument>('documents', {
  id: 'scalar',
  kind: 'scalar',
  title: 'scalar',
  issuingCountry: 'scalar',
  number: 'scalar',
  issueDate: 'scalar',
  expiryDate: 'scalar',
  reminderOffsetsDays: 'json',
  notes: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
});

export const attachmentRepository = createRepository<Attachment>('attachments', {
  id: 'scalar',
  documentId: 'scalar',
  localUri: 'scalar',
  mimeType: 'scalar',
  sizeBytes: 'scalar',
  createdAt: 'scalar',
});

export const ruleInstanceRepository = createRepository<RuleInstance>('rule_instances', {
  id: 'scalar',
  templateKey: 'scalar',
  enabled: 'boolean',
  params: 'json',
  warnAtDays: 'scalar',
  lastNotifiedState: 'scalar',
  enabledAt: 'scalar',
});

export const reminderRepository = createRepository<Reminder>('reminders', {
  id: 'scalar',
  sourceType: 'scalar',
  sourceId: 'scalar',
  fireAt: 'scalar',
  notificationId: 'scalar',
  status: 'scalar',
  title: 'scalar',
  body: 'scalar',
});
