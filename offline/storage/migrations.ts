const MIGRATION_001 = `
CREATE TABLE device_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  settings TEXT NOT NULL
);

CREATE TABLE accounts (
  ownerUserId TEXT PRIMARY KEY,
  -- The user and their school. Null while the account is signed out.
  profile TEXT,
  settings TEXT NOT NULL DEFAULT '{}',
  sessionIds TEXT,
  lastSyncedAt INTEGER
);

CREATE TABLE sessions (
  ownerUserId TEXT NOT NULL,
  id TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (ownerUserId, id)
);

CREATE TABLE shots (
  ownerUserId TEXT NOT NULL,
  id TEXT NOT NULL,
  sessionId TEXT NOT NULL,
  photo TEXT NOT NULL,
  geometry TEXT NOT NULL,
  facts TEXT NOT NULL,
  answers TEXT NOT NULL,
  verdict TEXT NOT NULL,
  studentName TEXT NOT NULL,
  className TEXT NOT NULL,
  capturedAt INTEGER NOT NULL,
  PRIMARY KEY (ownerUserId, id)
);

CREATE TABLE captures (
  ownerUserId TEXT NOT NULL,
  id TEXT NOT NULL,
  sessionId TEXT NOT NULL,
  studentId TEXT NOT NULL,
  pageNo INTEGER NOT NULL,
  paperCodeRead TEXT,
  bookletId TEXT,
  flags TEXT NOT NULL,
  supersedes TEXT NOT NULL,
  superseded INTEGER NOT NULL DEFAULT 0,
  localUri TEXT,
  thumbnailUri TEXT,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  byteCount INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  photo TEXT,
  photoSha256 TEXT,
  isUncropped INTEGER NOT NULL,
  capturedAt INTEGER NOT NULL,
  PRIMARY KEY (ownerUserId, id)
);
-- An index on the owner alone is in rowid order, so opening an account needs no sort.
CREATE INDEX captures_by_owner ON captures (ownerUserId);
CREATE INDEX captures_with_photo ON captures (ownerUserId) WHERE photo IS NOT NULL;
CREATE INDEX captures_that_supersede ON captures (ownerUserId) WHERE supersedes <> '[]';

CREATE TABLE jobs (
  ownerUserId TEXT NOT NULL,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  sessionId TEXT NOT NULL,
  studentId TEXT NOT NULL,
  studentName TEXT NOT NULL,
  className TEXT NOT NULL,
  captureId TEXT,
  pageNo INTEGER,
  absence TEXT,
  state TEXT NOT NULL CHECK (state IN ('waiting', 'uploading', 'failed', 'done')),
  hasStarted INTEGER NOT NULL,
  attempts INTEGER NOT NULL,
  lastError TEXT,
  refusalCode TEXT,
  sessionUpdatedAt TEXT,
  nextTryAt INTEGER,
  remoteKey TEXT,
  doneAt INTEGER,
  PRIMARY KEY (ownerUserId, id)
);
CREATE INDEX jobs_by_owner ON jobs (ownerUserId);
CREATE INDEX jobs_in_claim_order ON jobs (ownerUserId, state, kind = 'page');

-- Cache files that were written in full. The id is the file's path.
CREATE TABLE downloads (
  ownerUserId TEXT NOT NULL,
  id TEXT NOT NULL,
  byteCount INTEGER NOT NULL,
  downloadedAt INTEGER NOT NULL,
  PRIMARY KEY (ownerUserId, id)
);

-- Copies of the files that the system may not have flushed yet.
CREATE TABLE file_backups (
  path TEXT PRIMARY KEY,
  ownerUserId TEXT NOT NULL,
  sha256 TEXT NOT NULL,
  bytes BLOB NOT NULL
);
-- A photo is far larger than its page, so its backup goes as soon as the page is stored.
CREATE TRIGGER delete_photo_backup AFTER DELETE ON shots BEGIN
  DELETE FROM file_backups WHERE path = OLD.photo ->> 'path';
END;
`;

/** `PRAGMA user_version` counts the applied scripts. Append new ones; never edit a released one. */
export const MIGRATIONS: readonly string[] = [MIGRATION_001];
