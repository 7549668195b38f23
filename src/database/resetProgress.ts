import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation } from './hooks';
import type { TableName } from './migrations';

const PROGRESS_TABLES: TableName[] = [
  'lesson_progress',
  'graded_answers',
  'program_progress',
  'mistakes',
  'attempt_answers',
  'attempts',
  'game_progress',
  'study_days',
];

/** The drafts that hold answers to programming items. */
const ANSWER_DRAFT_PATTERNS = ['exercise:*', 'attempt:*', 'retry:*'];

/** Keeps saved programs, other drafts, downloads, settings and the entitlement. */
export async function resetProgress(sql: SqlConnection): Promise<void> {
  for (const table of PROGRESS_TABLES) await sql.run(`DELETE FROM ${table}`);
  for (const pattern of ANSWER_DRAFT_PATTERNS) {
    await sql.run('DELETE FROM drafts WHERE key GLOB ?', [pattern]);
  }
  await sql.run('UPDATE settings SET streak_days = 0, last_study_date = NULL');
}

export function useResetProgress() {
  return useStoredMutation([...PROGRESS_TABLES, 'drafts'], resetProgress);
}
