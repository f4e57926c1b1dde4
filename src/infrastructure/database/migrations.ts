/**
 * The entry at index N upgrades schema version N to N + 1. A released entry is never edited: append a new one, and
 * add a fixture database for its version to test/fixtures/.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE stays (
    id TEXT PRIMARY KEY,
    country_code TEXT NOT NULL,
    cities TEXT NOT NULL,
    entry_date TEXT NOT NULL,
    exit_date TEXT CHECK (exit_date >= entry_date),
    stay_type TEXT NOT NULL,
    covered_by_permit INTEGER NOT NULL,
    notes TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    issuing_country TEXT NOT NULL,
    number TEXT NOT NULL,
    issue_date TEXT,
    expiry_date TEXT,
    reminder_offsets_days TEXT NOT NULL,
    notes TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL REFERENCES documents (id) DEFERRABLE INITIALLY DEFERRED,
    local_uri TEXT NOT NULL UNIQUE,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX attachments_by_document ON attachments (document_id);

  CREATE TABLE rule_instances (
    id TEXT PRIMARY KEY,
    template_key TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    params TEXT NOT NULL,
    warn_at_days INTEGER NOT NULL,
    last_notified_state TEXT,
    enabled_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    source_type TEXT NOT NULL,
    source_id TEXT NOT NULL,
    fire_at INTEGER NOT NULL,
    notification_id TEXT NOT NULL,
    status TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT
  `,
];
