import { applyRetry, applyWrongAnswer, type ItemAnswer, type Mistake } from '@/domain/mastery';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation, useStoredQuery } from './hooks';
import { IS_KNOWN_ITEM, getKnownItemsJson } from './knownItems';
import type { TableName } from './migrations';
import { recordStudy } from './studyDays';

/** The tables that `recordAnswer` writes. */
export const ANSWER_TABLES: TableName[] = ['mistakes', 'study_days'];

const SELECT_MISTAKES = `
  SELECT item_id AS itemId, source, source_id AS sourceId, last_answer AS lastAnswer,
    wrong_count AS wrongCount, consecutive_correct_count AS consecutiveCorrectCount, state,
    added_at AS addedAt, last_reviewed_at AS lastReviewedAt
  FROM mistakes`;

export async function getMistake(sql: SqlConnection, itemId: string): Promise<Mistake | undefined> {
  const [mistake] = await sql.getAll<Mistake>(`${SELECT_MISTAKES} WHERE item_id = ?`, [itemId]);
  return mistake;
}

/** Newest first, without the mistakes whose item is no longer in the catalogue. */
export function listMistakes(sql: SqlConnection): Promise<Mistake[]> {
  return sql.getAll(`${SELECT_MISTAKES} WHERE ${IS_KNOWN_ITEM} ORDER BY added_at DESC, item_id`, [
    getKnownItemsJson(),
  ]);
}

export async function saveMistake(sql: SqlConnection, mistake: Mistake): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO mistakes (item_id, source, source_id, last_answer, wrong_count,
       consecutive_correct_count, state, added_at, last_reviewed_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      mistake.itemId,
      mistake.source,
      mistake.sourceId,
      mistake.lastAnswer,
      mistake.wrongCount,
      mistake.consecutiveCorrectCount,
      mistake.state,
      mistake.addedAt,
      mistake.lastReviewedAt,
    ]
  );
}

/** What every graded answer does: it counts as study and, when wrong, as a mistake. */
export async function recordAnswer(sql: SqlConnection, answer: ItemAnswer, now: number) {
  await recordStudy(sql, now);
  if (answer.isCorrect) return;
  await saveMistake(sql, applyWrongAnswer(await getMistake(sql, answer.itemId), answer, now));
}

type Retry = Pick<ItemAnswer, 'itemId' | 'answer' | 'isCorrect'>;

export async function recordRetry(sql: SqlConnection, retry: Retry, now: number): Promise<void> {
  await recordStudy(sql, now);
  const mistake = await getMistake(sql, retry.itemId);
  if (mistake) await saveMistake(sql, applyRetry(mistake, retry, now));
}

export function useMistakes({ enabled }: { enabled?: boolean } = {}) {
  return useStoredQuery({ key: ['mistakes'], tables: ['mistakes'], read: listMistakes, enabled });
}

export function useMistake(itemId: string) {
  return useStoredQuery({
    key: ['mistake', itemId],
    tables: ['mistakes'],
    read: async sql => (await getMistake(sql, itemId)) ?? null,
  });
}

export function useRecordRetry() {
  return useStoredMutation(ANSWER_TABLES, recordRetry);
}

export function useSaveMistake() {
  return useStoredMutation(['mistakes'], saveMistake);
}

export function useDeleteMistake() {
  return useStoredMutation(['mistakes'], (sql, itemId: string) =>
    sql.run('DELETE FROM mistakes WHERE item_id = ?', [itemId])
  );
}
