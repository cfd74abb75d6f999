/** Tables and columns carry the names of the types in `src/types`. */
export const INITIAL_SCHEMA = `
  CREATE TABLE Subject (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    isLocked INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE Source (
    id TEXT PRIMARY KEY,
    subjectId TEXT REFERENCES Subject (id) ON DELETE CASCADE ON UPDATE CASCADE,
    title TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'screenshot', 'scan', 'pdf', 'paste')),
    pageCount INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('extracting', 'ready', 'failed')),
    errorCode TEXT,
    createdAt INTEGER NOT NULL,
    isSaved INTEGER GENERATED ALWAYS AS (subjectId IS NOT NULL),
    isLocked INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX Source_subjectId ON Source (subjectId);

  CREATE TABLE SourcePage (
    id TEXT PRIMARY KEY,
    sourceId TEXT NOT NULL REFERENCES Source (id) ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    text TEXT NOT NULL,
    imageUri TEXT,
    ocrConfidence REAL NOT NULL,
    UNIQUE (sourceId, pageIndex)
  );

  CREATE TABLE PendingPdf (
    sourceId TEXT PRIMARY KEY REFERENCES Source (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    firstPageIndex INTEGER NOT NULL,
    lastPageIndex INTEGER NOT NULL
  );

  -- The files that each source owns in the image store.
  CREATE VIEW SourceFile AS
    SELECT sourceId, imageUri AS path FROM SourcePage WHERE imageUri IS NOT NULL
    UNION ALL SELECT sourceId, path FROM PendingPdf;

  -- An edit to a page that has questions, until the learner applies it.
  CREATE TABLE PageDraft (
    pageId TEXT PRIMARY KEY REFERENCES SourcePage (id) ON DELETE CASCADE,
    text TEXT NOT NULL
  );

  -- The text on the paste screen, until it becomes a source.
  CREATE TABLE PasteDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    text TEXT NOT NULL
  );

  CREATE TABLE Question (
    id TEXT PRIMARY KEY,
    sourceId TEXT NOT NULL,
    hash TEXT NOT NULL,
    flagged INTEGER NOT NULL DEFAULT 0,
    type TEXT NOT NULL CHECK (type IN ('mcq', 'tf', 'short')),
    topic TEXT,
    prompt TEXT NOT NULL,
    options TEXT NOT NULL,
    answer TEXT NOT NULL,
    acceptedAnswers TEXT NOT NULL,
    explanation TEXT NOT NULL,
    optionExplanations TEXT NOT NULL,
    pageIndex INTEGER NOT NULL,
    spanStart INTEGER NOT NULL,
    spanEnd INTEGER NOT NULL,
    generator TEXT NOT NULL CHECK (generator IN ('onDeviceModel', 'ruleBased')),
    editedByUser INTEGER NOT NULL DEFAULT 0,
    UNIQUE (hash, sourceId),
    FOREIGN KEY (sourceId, pageIndex) REFERENCES SourcePage (sourceId, pageIndex) ON DELETE CASCADE
  );
  CREATE INDEX Question_page ON Question (sourceId, pageIndex, flagged, id);
  CREATE INDEX Question_flagged ON Question (id) WHERE flagged;

  CREATE TABLE QuizSession (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('quick', 'practice', 'review', 'exam')),
    subjectIds TEXT NOT NULL,
    sourceIds TEXT NOT NULL,
    questionIds TEXT NOT NULL,
    questionCount INTEGER NOT NULL,
    score INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    timeLimitSec INTEGER
  );
  CREATE INDEX QuizSession_unfinished ON QuizSession (startedAt) WHERE endedAt IS NULL;

  CREATE TABLE ExamPlan (
    sessionId TEXT PRIMARY KEY REFERENCES QuizSession (id) ON DELETE CASCADE,
    planJson TEXT NOT NULL
  );

  -- An exam that expired away from the quiz screen, until the learner opens its results.
  CREATE TABLE UnseenExamResult (
    sessionId TEXT PRIMARY KEY REFERENCES QuizSession (id) ON DELETE CASCADE
  );

  CREATE TABLE Attempt (
    id TEXT PRIMARY KEY,
    sessionId TEXT REFERENCES QuizSession (id) ON DELETE SET NULL,
    questionId TEXT NOT NULL REFERENCES Question (id) ON DELETE CASCADE,
    response TEXT NOT NULL,
    correct INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    UNIQUE (sessionId, questionId)
  );
  CREATE INDEX Attempt_history ON Attempt (questionId, answeredAt, id, correct);
  CREATE INDEX Attempt_answeredAt ON Attempt (answeredAt);

  CREATE TABLE ReviewItem (
    id TEXT PRIMARY KEY,
    questionId TEXT NOT NULL UNIQUE REFERENCES Question (id) ON DELETE CASCADE,
    ease REAL NOT NULL,
    intervalDays REAL NOT NULL,
    dueAt INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    repetitions INTEGER NOT NULL,
    isSuspended INTEGER NOT NULL DEFAULT 0,
    state TEXT GENERATED ALWAYS AS (
      CASE WHEN isSuspended THEN 'suspended' WHEN repetitions = 0 THEN 'learning' ELSE 'review' END
    )
  );
  CREATE INDEX ReviewItem_dueAt ON ReviewItem (isSuspended, dueAt, questionId, lapses);

  CREATE TABLE Entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    tier TEXT NOT NULL CHECK (tier IN ('free', 'pro')),
    product TEXT CHECK (product IN ('monthly', 'yearly', 'lifetime')),
    expiresAt INTEGER,
    lastVerifiedAt INTEGER NOT NULL
  );
  INSERT INTO Entitlement VALUES (1, 'free', NULL, NULL, 0);

  -- The review items that can fall due: not suspended, and on an unflagged question.
  CREATE VIEW ActiveReviewItem AS
    SELECT * FROM ReviewItem
    WHERE isSuspended = 0 AND questionId NOT IN (SELECT id FROM Question WHERE flagged);

  -- Each unflagged question with the grade and time of its latest attempt (null if it has none).
  CREATE VIEW QuestionProgress AS
    SELECT Question.id AS questionId, Question.sourceId, Source.subjectId, Source.isLocked,
      (SELECT correct FROM Attempt WHERE questionId = Question.id
        ORDER BY answeredAt DESC, id DESC LIMIT 1) AS lastCorrect,
      (SELECT MAX(answeredAt) FROM Attempt WHERE questionId = Question.id) AS lastAnsweredAt
    FROM Question
    JOIN Source ON Source.id = Question.sourceId
    WHERE NOT Question.flagged;
`;
