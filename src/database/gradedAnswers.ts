import type { ItemAnswer } from '@/domain/mastery';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredMutation, useStoredQuery } from './hooks';
import { ANSWER_TABLES, recordAnswer } from './mistakes';

export type GradedAnswer = { answer: string; isCorrect: boolean };

/** The answers given in the lesson or note `sourceId`, by item id. */
export async function getGradedAnswers(sql: SqlConnection, sourceId: string) {
  const rows = await sql.getAll<{ itemId: string; answer: string; isCorrect: number }>(
    'SELECT item_id AS itemId, answer, is_correct AS isCorrect FROM graded_answers WHERE source_id = ?',
    [sourceId]
  );
  return new Map<string, GradedAnswer>(
    rows.map(row => [row.itemId, { answer: row.answer, isCorrect: row.isCorrect === 1 }])
  );
}

/** The first answer stands: answering a graded item again changes nothing. */
export async function saveGradedAnswer(sql: SqlConnection, answer: ItemAnswer, now: number) {
  const insertedCount = await sql.run(
    'INSERT OR IGNORE INTO graded_answers (item_id, source_id, answer, is_correct) VALUES (?, ?, ?, ?)',
    [answer.itemId, answer.sourceId, answer.answer, Number(answer.isCorrect)]
  );
  if (insertedCount > 0) await recordAnswer(sql, answer, now);
}

export async function deleteGradedAnswers(sql: SqlConnection, itemIds: string[]): Promise<void> {
  for (const itemId of itemIds) {
    await sql.run('DELETE FROM graded_answers WHERE item_id = ?', [itemId]);
  }
}

export function useGradedAnswers(sourceId: string) {
  return useStoredQuery({
    key: ['gradedAnswers', sourceId],
    tables: ['graded_answers'],
    read: sql => getGradedAnswers(sql, sourceId),
  });
}

export function useSaveGradedAnswer() {
  return useStoredMutation(['graded_answers', ...ANSWER_TABLES], saveGradedAnswer);
}
