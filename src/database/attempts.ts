import { getItem, getPaper } from '@/catalog';
import {
  getAttemptAnswer,
  isAnswerLocked,
  type Attempt,
  type AttemptAnswer,
  type AttemptMode,
} from '@/domain/attempts';
import { isAttemptOpen } from '@/domain/examTiming';
import { gradeAnswer } from '@/domain/grading';
import { areAllTestsPassed, type Verdict } from '@/domain/judging';
import type { SqlConnection } from '@/services/sqlConnection';

import { getAttemptAnswers, updateAttemptAnswer } from './attemptAnswers';
import { useStoredMutation, useStoredQuery } from './hooks';
import type { TableName } from './migrations';
import { ANSWER_TABLES, recordAnswer } from './mistakes';
import { recordProgramSubmission } from './programProgress';

/** The tables that grading an answer of an attempt writes. */
export const GRADING_TABLES: TableName[] = [
  'attempt_answers',
  'program_progress',
  ...ANSWER_TABLES,
];

export type ItemReference = { attemptId: string; itemId: string };

/** Null when `attemptId` is unknown or its paper is no longer in the catalogue. */
export async function getAttempt(sql: SqlConnection, attemptId: string): Promise<Attempt | null> {
  const [row] = await sql.getAll<Omit<Attempt, 'paper' | 'answers'>>(
    `SELECT id, paper_id AS paperId, mode, state, item_index AS itemIndex, started_at AS startedAt,
       submitted_at AS submittedAt, score
     FROM attempts WHERE id = ?`,
    [attemptId]
  );
  const paper = row && getPaper(row.paperId);
  return paper ? { ...row, paper, answers: await getAttemptAnswers(sql, attemptId) } : null;
}

async function getOpenAttempt(sql: SqlConnection, attemptId: string, now: number) {
  const attempt = await getAttempt(sql, attemptId);
  return attempt && isAttemptOpen(attempt, now) ? attempt : null;
}

export async function abandonAttempt(sql: SqlConnection, attemptId: string): Promise<void> {
  await sql.run(
    `UPDATE attempts SET state = 'abandoned', submitted_at = NULL
     WHERE id = ? AND state = 'inProgress'`,
    [attemptId]
  );
}

type NewAttempt = { id: string; paperId: string; mode: AttemptMode };

/**
 * Resolves to the id of the attempt to open. That is not `id` when one is already in progress:
 * there is one mock at a time, and one practice per paper.
 */
export async function startAttempt(
  sql: SqlConnection,
  { id, paperId, mode }: NewAttempt,
  now: number
): Promise<string> {
  const [current] = await sql.getAll<{ id: string; paperId: string }>(
    `SELECT id, paper_id AS paperId FROM attempts
     WHERE state = 'inProgress' AND mode = ? AND (mode = 'mock' OR paper_id = ?)`,
    [mode, paperId]
  );
  if (current && getPaper(current.paperId)) return current.id;
  if (current) await abandonAttempt(sql, current.id);

  await sql.run(
    `INSERT INTO attempts (id, paper_id, mode, state, started_at, last_seen_at)
     VALUES (?, ?, ?, 'inProgress', ?, ?)`,
    [id, paperId, mode, now, now]
  );
  return id;
}

export async function saveItemIndex(
  sql: SqlConnection,
  { attemptId, itemIndex }: { attemptId: string; itemIndex: number }
): Promise<void> {
  await sql.run('UPDATE attempts SET item_index = ? WHERE id = ?', [itemIndex, attemptId]);
}

/** Ignored once the answer is locked or the attempt is no longer open. */
export async function saveAttemptAnswer(
  sql: SqlConnection,
  { attemptId, itemId, answer }: ItemReference & { answer: string },
  now: number
): Promise<void> {
  const attempt = await getOpenAttempt(sql, attemptId, now);
  if (!attempt || isAnswerLocked(getAttemptAnswer(attempt, itemId))) return;
  await updateAttemptAnswer(sql, attempt, itemId, { answer });
}

export async function saveAttemptFlag(
  sql: SqlConnection,
  { attemptId, itemId, isFlagged }: ItemReference & { isFlagged: boolean },
  now: number
): Promise<void> {
  const attempt = await getOpenAttempt(sql, attemptId, now);
  if (attempt) await updateAttemptAnswer(sql, attempt, itemId, { isFlagged });
}

/** Stores a grade, and counts it in the streak, the Mistake Book and the solved programs. */
export async function saveGrade(
  sql: SqlConnection,
  attempt: Attempt,
  itemId: string,
  grade: Pick<AttemptAnswer, 'answer' | 'verdicts'> & { isCorrect: boolean },
  now: number
): Promise<void> {
  // A solved program keeps its points when the learner goes on experimenting with it.
  if (grade.isCorrect || !getAttemptAnswer(attempt, itemId).isCorrect) {
    await updateAttemptAnswer(sql, attempt, itemId, grade);
  }
  const record = getItem(itemId)?.type === 'program' ? recordProgramSubmission : recordAnswer;
  await record(sql, { ...grade, itemId, source: 'paper', sourceId: attempt.paperId }, now);
}

/**
 * Shows an item's key in practice. A question that has an answer is graded; any other item is
 * marked as revealed, and earns no more than it already has.
 */
export async function revealAttemptItem(
  sql: SqlConnection,
  { attemptId, itemId }: ItemReference,
  now: number
): Promise<void> {
  const attempt = await getOpenAttempt(sql, attemptId, now);
  const item = getItem(itemId);
  if (attempt?.mode !== 'practice' || !item) return;

  const { answer, isCorrect } = getAttemptAnswer(attempt, itemId);
  if (item.type === 'program' || answer === '') {
    await updateAttemptAnswer(sql, attempt, itemId, { isRevealed: true });
  } else if (isCorrect === null) {
    const grade = { answer, verdicts: null, isCorrect: gradeAnswer(item, answer) };
    await saveGrade(sql, attempt, itemId, grade, now);
  }
}

export type AttemptProgram = ItemReference & { code: string; verdicts: Verdict[] };

/**
 * Practice grades the program at once; a mock only stores it. Ignored once the reference program
 * is revealed or the attempt is no longer open.
 */
export async function saveAttemptProgram(
  sql: SqlConnection,
  { attemptId, itemId, code, verdicts }: AttemptProgram,
  now: number
): Promise<void> {
  const attempt = await getOpenAttempt(sql, attemptId, now);
  if (!attempt?.paper.itemIds.includes(itemId)) return;
  if (getAttemptAnswer(attempt, itemId).isRevealed) return;

  const program = { answer: code, verdicts };
  if (attempt.mode === 'mock') return updateAttemptAnswer(sql, attempt, itemId, program);
  const isCorrect = areAllTestsPassed(verdicts);
  await saveGrade(sql, attempt, itemId, { ...program, isCorrect }, now);
}

/** The data is null when `attemptId` is undefined or unknown. */
export function useAttempt(attemptId: string | undefined) {
  return useStoredQuery({
    key: ['attempt', attemptId],
    tables: ['attempts', 'attempt_answers'],
    read: async sql => (attemptId === undefined ? null : getAttempt(sql, attemptId)),
  });
}

export function useStartAttempt() {
  return useStoredMutation(['attempts'], startAttempt);
}

export function useAbandonAttempt() {
  return useStoredMutation(['attempts'], abandonAttempt);
}

/** No query is refreshed: the index is only read when the Paper Player opens. */
export function useSaveItemIndex() {
  return useStoredMutation([], saveItemIndex);
}

export function useSaveAttemptAnswer() {
  return useStoredMutation(['attempt_answers'], saveAttemptAnswer);
}

export function useSaveAttemptFlag() {
  return useStoredMutation(['attempt_answers'], saveAttemptFlag);
}

export function useRevealAttemptItem() {
  return useStoredMutation(GRADING_TABLES, revealAttemptItem);
}

export function useSaveAttemptProgram() {
  return useStoredMutation(GRADING_TABLES, saveAttemptProgram);
}
