import type { SqlConnection } from '@/services/sqlConnection';

export type TableName =
  | 'settings'
  | 'study_days'
  | 'lesson_progress'
  | 'graded_answers'
  | 'program_progress'
  | 'mistakes'
  | 'attempts'
  | 'attempt_answers'
  | 'drafts'
  | 'saved_programs'
  | 'game_progress'
  | 'video_downloads'
  | 'entitlement';

/**
 * Entry `n` takes a database from `user_version` n to n + 1. Entries are only ever appended.
 * Times are milliseconds since the Unix epoch; dates are local `yyyy-MM-dd` text.
 */
const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    font_size INTEGER NOT NULL DEFAULT 16 CHECK (font_size BETWEEN 12 AND 24),
    editor_theme TEXT NOT NULL DEFAULT 'dark' CHECK (editor_theme IN ('light', 'dark')),
    streak_days INTEGER NOT NULL DEFAULT 0,
    last_study_date TEXT CHECK (last_study_date IS date(last_study_date))
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE study_days (date TEXT PRIMARY KEY) STRICT;

  CREATE TABLE lesson_progress (
    lesson_id TEXT PRIMARY KEY,
    state TEXT NOT NULL DEFAULT 'available' CHECK (state IN ('available', 'completed')),
    best_score INTEGER NOT NULL DEFAULT 0 CHECK (best_score BETWEEN 0 AND 100),
    last_page INTEGER NOT NULL DEFAULT 0 CHECK (last_page >= 0),
    retake_count INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;

  -- Answers to the exercises and quizzes of lessons and revision notes.
  CREATE TABLE graded_answers (
    item_id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL,
    answer TEXT NOT NULL,
    is_correct INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX graded_answers_by_source ON graded_answers (source_id);

  CREATE TABLE program_progress (
    item_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('failed', 'skipped', 'solved'))
  ) STRICT;

  CREATE TABLE mistakes (
    item_id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('quiz', 'exercise', 'paper')),
    source_id TEXT NOT NULL,
    last_answer TEXT NOT NULL,
    wrong_count INTEGER NOT NULL,
    consecutive_correct_count INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'mastered')),
    added_at INTEGER NOT NULL,
    last_reviewed_at INTEGER
  ) STRICT;
  CREATE INDEX mistakes_by_state ON mistakes (state, added_at);

  -- submitted_at is set before grading, while state is still inProgress.
  -- last_seen_at is the latest clock reading taken while a mock was open.
  CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    paper_id TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('practice', 'mock')),
    state TEXT NOT NULL CHECK (state IN ('inProgress', 'submitted', 'abandoned')),
    item_index INTEGER NOT NULL DEFAULT 0 CHECK (item_index >= 0),
    started_at INTEGER NOT NULL,
    last_seen_at INTEGER,
    submitted_at INTEGER,
    score INTEGER CHECK (score BETWEEN 0 AND 100)
  ) STRICT;
  CREATE INDEX attempts_by_paper ON attempts (paper_id, started_at);
  CREATE UNIQUE INDEX one_running_mock ON attempts (mode)
    WHERE mode = 'mock' AND state = 'inProgress';

  -- is_correct is null until the answer is graded. verdicts is a JSON array, one entry per test.
  CREATE TABLE attempt_answers (
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    answer TEXT NOT NULL DEFAULT '',
    is_flagged INTEGER NOT NULL DEFAULT 0,
    is_revealed INTEGER NOT NULL DEFAULT 0,
    is_correct INTEGER,
    verdicts TEXT,
    PRIMARY KEY (attempt_id, item_id)
  ) STRICT;

  -- original_code and original_stdin are the listing that a "Try it" draft started from.
  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    stdin TEXT NOT NULL,
    title TEXT,
    original_code TEXT,
    original_stdin TEXT,
    updated_at INTEGER NOT NULL
  ) STRICT;

  -- is_open marks the program that the Editor tab shows; without one it shows the scratch draft.
  CREATE TABLE saved_programs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    code TEXT NOT NULL,
    stdin TEXT NOT NULL,
    is_open INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE game_progress (
    game_id TEXT NOT NULL,
    level INTEGER NOT NULL,
    stars INTEGER NOT NULL CHECK (stars BETWEEN 0 AND 3),
    best_time_sec INTEGER NOT NULL,
    PRIMARY KEY (game_id, level)
  ) STRICT;

  -- downloaded_path is relative to the documents directory.
  CREATE TABLE video_downloads (
    video_id TEXT PRIMARY KEY,
    downloaded_path TEXT NOT NULL
  ) STRICT;

  -- latest_seen_at is the highest clock reading since checked_at.
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL,
    product_id TEXT,
    expires_at INTEGER,
    in_trial INTEGER NOT NULL,
    will_renew INTEGER NOT NULL,
    has_billing_issue INTEGER NOT NULL DEFAULT 0,
    checked_at INTEGER NOT NULL,
    latest_seen_at INTEGER NOT NULL
  ) STRICT;
  `,
];

export class NewerDatabaseError extends Error {}

/** Applies the pending migrations. The caller provides the transaction. */
export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await sql.getAll<{ user_version: number }>(
    'PRAGMA user_version'
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${version} is newer than the supported version ${MIGRATIONS.length}`
    );
  }
  for (let index = version; index < MIGRATIONS.length; index++) {
    await sql.execute(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
  }
}
