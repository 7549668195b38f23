import type { ItemAnswer } from '@/domain/mastery';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation, useStoredQuery } from './hooks';
import { ANSWER_TABLES, recordAnswer } from './mistakes';

export type ProgramState = 'failed' | 'skipped' | 'solved';

/** A solved program stays solved. */
export async function saveProgramState(sql: SqlConnection, itemId: string, state: ProgramState) {
  await sql.run(
    `INSERT INTO program_progress (item_id, state) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET state = excluded.state WHERE state != 'solved'`,
    [itemId, state]
  );
}

/** Records a judged program; `submission.answer` is its source. */
export async function recordProgramSubmission(
  sql: SqlConnection,
  submission: ItemAnswer,
  now: number
): Promise<void> {
  await saveProgramState(sql, submission.itemId, submission.isCorrect ? 'solved' : 'failed');
  await recordAnswer(sql, submission, now);
}

/** The state of each programming item that was tried or skipped, by item id. */
export function useProgramStates() {
  return useStoredQuery({
    key: ['programStates'],
    tables: ['program_progress'],
    read: async sql => {
      const rows = await sql.getAll<{ itemId: string; state: ProgramState }>(
        'SELECT item_id AS itemId, state FROM program_progress'
      );
      return new Map(rows.map(row => [row.itemId, row.state]));
    },
  });
}

export function useSkipProgram() {
  return useStoredMutation(['program_progress'], (sql, itemId: string) =>
    saveProgramState(sql, itemId, 'skipped')
  );
}

export function useRecordProgramSubmission() {
  return useStoredMutation(['program_progress', ...ANSWER_TABLES], recordProgramSubmission);
}
