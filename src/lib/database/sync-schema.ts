const TABLES = `
  CREATE TABLE SyncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    enabled INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER,
    errorCode TEXT,
    status TEXT GENERATED ALWAYS AS (
      CASE WHEN errorCode IS NULL THEN 'idle'
        WHEN errorCode = 'SIGNED_OUT' THEN 'unavailable' ELSE 'error' END
    ),
    -- Null until sync is first switched on.
    installationId TEXT,
    cursor TEXT NOT NULL DEFAULT '{}',
    -- Set only inside a merge's transaction, so that pulled changes are not queued again.
    isMerging INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO SyncState (id) VALUES (1);

  -- This installation's changes as JSON, in the order made.
  CREATE TABLE SyncQueue (sequence INTEGER PRIMARY KEY AUTOINCREMENT, change TEXT NOT NULL);

  -- The subjects of every device. Those with the same name share one local subject.
  CREATE TABLE SyncSubject (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    localSubjectId TEXT
  );

  -- Pulled attempts that wait for a saved question with their hash.
  CREATE TABLE SyncUnmatchedAttempt (
    id TEXT PRIMARY KEY,
    questionHash TEXT NOT NULL,
    subjectId TEXT NOT NULL,
    correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    revision INTEGER NOT NULL
  );
  CREATE INDEX SyncUnmatchedAttempt_questionHash ON SyncUnmatchedAttempt (questionHash);

  CREATE TABLE SyncTombstone (
    target TEXT NOT NULL CHECK (target IN ('subject', 'attempt', 'miss')),
    id TEXT NOT NULL,
    PRIMARY KEY (target, id)
  ) WITHOUT ROWID;

  -- Caches the hashes of all questions that the rules can make from a source, as a JSON array.
  CREATE TABLE SyncSourceScan (
    sourceId TEXT PRIMARY KEY REFERENCES Source (id) ON DELETE CASCADE,
    hashes TEXT NOT NULL
  );
`;

// The three …Change views define everything that can leave the device.
const VIEWS = `
  CREATE VIEW SubjectChange AS
    SELECT id, json_object('type', 'subject', 'id', id, 'name', name, 'color', color,
      'createdAt', createdAt, 'updatedAt', updatedAt, 'revision', revision) AS change
    FROM SyncSubject;

  CREATE VIEW AttemptChange AS
    SELECT Attempt.id, questionId, sourceId, json_object('type', 'attempt', 'id', Attempt.id,
      'questionHash', hash, 'subjectId', subjectId, 'correct', json(IIF(correct, 'true', 'false')),
      'answeredAt', answeredAt, 'durationMs', durationMs, 'revision', revision) AS change
    FROM Attempt JOIN SavedQuestion ON SavedQuestion.id = questionId;

  CREATE VIEW TombstoneChange AS
    SELECT target, id, json_object('type', 'tombstone', 'target', target, 'id', id) AS change
    FROM SyncTombstone;

  -- An unsaved quick quiz takes no part in sync, so discarding it deletes nothing elsewhere.
  CREATE VIEW SavedQuestion AS
    SELECT Question.id, hash, sourceId, subjectId, Source.createdAt AS importedAt
    FROM Question JOIN Source ON Source.id = sourceId
    WHERE isSaved;

  -- The id includes the revision, so that a later "Count as missed" is a new miss.
  CREATE VIEW Miss AS
    SELECT id || ':' || revision AS id, questionId FROM Attempt WHERE NOT correct;
`;

// Recording continues while sync is off again, so that switching it back on misses no deletion.
const IS_RECORDING = '(SELECT installationId IS NOT NULL AND NOT isMerging FROM SyncState)';

// These queue each change in the transaction that makes it. Cascading deletes fire them too.
const RECORDING_TRIGGERS = `
  CREATE TRIGGER Subject_recordInsert AFTER INSERT ON Subject WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncSubject (id, name, color, createdAt, updatedAt, localSubjectId)
    VALUES (NEW.id, NEW.name, NEW.color, NEW.createdAt, NEW.updatedAt, NEW.id);
  END;

  CREATE TRIGGER Subject_recordUpdate AFTER UPDATE OF name, color ON Subject
  WHEN ${IS_RECORDING} BEGIN
    UPDATE SyncSubject
    SET name = NEW.name, color = NEW.color, updatedAt = NEW.updatedAt, revision = revision + 1
    WHERE localSubjectId = NEW.id;
  END;

  CREATE TRIGGER Subject_recordDelete AFTER DELETE ON Subject WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncTombstone SELECT 'attempt', id FROM SyncUnmatchedAttempt
    WHERE subjectId IN (SELECT id FROM SyncSubject WHERE localSubjectId = OLD.id)
    ON CONFLICT DO NOTHING;
    INSERT INTO SyncTombstone SELECT 'subject', id FROM SyncSubject WHERE localSubjectId = OLD.id
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER Source_recordSave AFTER UPDATE OF subjectId ON Source
  WHEN OLD.subjectId IS NULL AND ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change) SELECT change FROM AttemptChange WHERE sourceId = NEW.id;
  END;

  CREATE TRIGGER Attempt_recordInsert AFTER INSERT ON Attempt WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change) SELECT change FROM AttemptChange WHERE id = NEW.id;
  END;

  CREATE TRIGGER Attempt_recordOverride AFTER UPDATE OF revision ON Attempt
  WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change) SELECT change FROM AttemptChange WHERE id = NEW.id;
  END;

  CREATE TRIGGER Attempt_recordDelete AFTER DELETE ON Attempt WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncTombstone VALUES ('attempt', OLD.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER ReviewItem_recordDelete AFTER DELETE ON ReviewItem WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncTombstone SELECT 'miss', id FROM Miss WHERE questionId = OLD.questionId
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER SyncSubject_recordInsert AFTER INSERT ON SyncSubject WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change) SELECT change FROM SubjectChange WHERE id = NEW.id;
  END;

  CREATE TRIGGER SyncSubject_recordUpdate AFTER UPDATE ON SyncSubject WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change) SELECT change FROM SubjectChange WHERE id = NEW.id;
  END;

  CREATE TRIGGER SyncTombstone_recordInsert AFTER INSERT ON SyncTombstone
  WHEN ${IS_RECORDING} BEGIN
    INSERT INTO SyncQueue (change)
    SELECT change FROM TombstoneChange WHERE target = NEW.target AND id = NEW.id;
  END;
`;

const CLEANUP_TRIGGERS = `
  CREATE TRIGGER SyncTombstone_deleteTarget AFTER INSERT ON SyncTombstone BEGIN
    DELETE FROM SyncSubject WHERE NEW.target = 'subject' AND id = NEW.id;
    DELETE FROM SyncUnmatchedAttempt WHERE NEW.target = 'attempt' AND id = NEW.id;
  END;

  CREATE TRIGGER SourcePage_deleteScanOnInsert AFTER INSERT ON SourcePage BEGIN
    DELETE FROM SyncSourceScan WHERE sourceId = NEW.sourceId;
  END;

  CREATE TRIGGER SourcePage_deleteScanOnUpdate AFTER UPDATE OF text ON SourcePage BEGIN
    DELETE FROM SyncSourceScan WHERE sourceId = NEW.sourceId;
  END;
`;

/** The part of the initial migration that sync needs. docs/privacy-and-sync.md gives the design. */
export const SYNC_SCHEMA = TABLES + VIEWS + RECORDING_TRIGGERS + CLEANUP_TRIGGERS;
