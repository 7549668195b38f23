import type { ItemAnswer } from '@/domain/mastery';
import type { SqlConnection } from '@/services/sqlConnection';

import { deleteDraft, getRetryDraftKey } from './drafts';
import { useStoredMutation, useStoredQuery } from './hooks';
import { ANSWER_TABLES, getMistake, recordAnswer, recordRetry } from './mistakes';
import { recordStudy } from './studyDays';

export type ProgramState = 'failed' | 'skipped' | 'solved';

/** A solved program stays solved. */
export async function saveProgramState(sql: SqlConnection, itemId: string, state: ProgramState) {
  await sql.run(
    `INSERT INTO program_progress (item_id, state) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET state = excluded.state WHERE state != 'solved'`,
    [itemId, state]
  );
}

type Submission = Pick<ItemAnswer, 'itemId' | 'answer' | 'isCorrect'>;

/** True for a wrong program that an active mistake already counts. */
async function isRepeatedMistake(sql: SqlConnection, { itemId, answer, isCorrect }: Submission) {
  const mistake = await getMistake(sql, itemId);
  return !isCorrect && mistake?.state === 'active' && mistake.lastAnswer === answer;
}

/** Records a judged program; `submission.answer` is its source. */
export async function recordProgramSubmission(
  sql: SqlConnection,
  submission: ItemAnswer,
  now: number
): Promise<void> {
  await saveProgramState(sql, submission.itemId, submission.isCorrect ? 'solved' : 'failed');
  if (await isRepeatedMistake(sql, submission)) await recordStudy(sql, now);
  else await recordAnswer(sql, submission, now);
}

/** A correct retry deletes its draft, so that the next retry is solved afresh. */
export async function recordProgramRetry(sql: SqlConnection, retry: Submission, now: number) {
  await saveProgramState(sql, retry.itemId, retry.isCorrect ? 'solved' : 'failed');
  if (await isRepeatedMistake(sql, retry)) await recordStudy(sql, now);
  else await recordRetry(sql, retry, now);
  if (retry.isCorrect) await deleteDraft(sql, getRetryDraftKey(retry.itemId));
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

export function useRecordProgramRetry() {
  return useStoredMutation(['program_progress', 'drafts', ...ANSWER_TABLES], recordProgramRetry);
}
