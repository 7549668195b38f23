import { getLessonSummaries } from '@/catalog';
import type { LessonSummary, TrackId } from '@/catalog/types';
import { PASS_SCORE } from '@/domain/grading';
import { getLessonStatuses, type LessonProgress, type LessonStatus } from '@/domain/unlocking';
import type { SqlConnection } from '@/services/sqlConnection';

import { deleteGradedAnswers } from './gradedAnswers';
import { useStoredMutation, useStoredQuery } from './hooks';
import { recordStudy } from './studyDays';

export type TrackStatuses = Record<TrackId, LessonStatus[]>;

export async function getTrackStatuses(sql: SqlConnection): Promise<TrackStatuses> {
  const records = await sql.getAll<LessonProgress>(
    `SELECT lesson_id AS lessonId, state, best_score AS bestScore, last_page AS lastPage,
       retake_count AS retakeCount, updated_at AS updatedAt
     FROM lesson_progress`
  );
  return {
    basics: getLessonStatuses(getLessonSummaries('basics'), records),
    algorithms: getLessonStatuses(getLessonSummaries('algorithms'), records),
  };
}

export async function saveLastPage(
  sql: SqlConnection,
  { lessonId, lastPage }: Pick<LessonProgress, 'lessonId' | 'lastPage'>,
  now: number
): Promise<void> {
  await sql.run(
    `INSERT INTO lesson_progress (lesson_id, last_page, updated_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET last_page = excluded.last_page, updated_at = excluded.updated_at`,
    [lessonId, lastPage, now]
  );
}

/** Clears the quiz answers, so that the next visit to the quiz is a retake. */
async function resetQuiz(sql: SqlConnection, lesson: LessonSummary): Promise<void> {
  await deleteGradedAnswers(sql, lesson.quizItemIds);
  await sql.run('UPDATE lesson_progress SET retake_count = retake_count + 1 WHERE lesson_id = ?', [
    lesson.id,
  ]);
}

/** Records a quiz score. The best score never falls and a completed lesson stays completed. */
export async function finishQuiz(
  sql: SqlConnection,
  { lesson, score }: { lesson: LessonSummary; score: number },
  now: number
): Promise<void> {
  await saveLastPage(sql, { lessonId: lesson.id, lastPage: 0 }, now);
  await sql.run(
    `UPDATE lesson_progress
     SET best_score = max(best_score, ?), state = iif(?, 'completed', state)
     WHERE lesson_id = ?`,
    [score, Number(score >= PASS_SCORE), lesson.id]
  );
  await resetQuiz(sql, lesson);
  await recordStudy(sql, now);
}

export function useTrackStatuses() {
  return useStoredQuery({
    key: ['trackStatuses'],
    tables: ['lesson_progress'],
    read: getTrackStatuses,
  });
}

export function useSaveLastPage() {
  return useStoredMutation(['lesson_progress'], saveLastPage);
}

export function useFinishQuiz() {
  return useStoredMutation(['lesson_progress', 'graded_answers', 'study_days'], finishQuiz);
}
