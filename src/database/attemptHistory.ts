import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getNoteSummaries, getPaper } from '@/catalog';
import type { Attempt } from '@/domain/attempts';
import type { SqlConnection } from '@/services/sqlConnection';

import { useDatabase, useStoredQuery } from './hooks';
import { getTrackStatuses, type TrackStatuses } from './lessonProgress';

export type PaperRecord = {
  /** Submitted and abandoned attempts. */
  attemptCount: number;
  bestScore: number | null;
  /** The id of the practice that is in progress. */
  practiceId: string | null;
};

export type ExamOverview = {
  /** By paper id. A paper that was never started has no entry. */
  records: Partial<Record<string, PaperRecord>>;
  /** The level of the paper that was started last. */
  latestLevel: number | undefined;
};

export async function getExamOverview(sql: SqlConnection): Promise<ExamOverview> {
  const rows = await sql.getAll<PaperRecord & { paperId: string }>(
    `SELECT paper_id AS paperId, sum(state != 'inProgress') AS attemptCount,
       max(score) AS bestScore,
       max(iif(mode = 'practice' AND state = 'inProgress', id, NULL)) AS practiceId
     FROM attempts GROUP BY paper_id ORDER BY max(started_at) DESC`
  );
  return {
    records: Object.fromEntries(rows.map(({ paperId, ...record }) => [paperId, record])),
    latestLevel: rows.map(row => getPaper(row.paperId)?.level).find(level => level !== undefined),
  };
}

export type PastAttempt = Pick<Attempt, 'id' | 'paperId' | 'state' | 'startedAt' | 'score'> & {
  /** `firstMock` and `repeatMock` are submitted mocks; `mock` is an abandoned one. */
  kind: 'practice' | 'mock' | 'firstMock' | 'repeatMock';
};

/** The latest `limit` submitted or abandoned attempts at `paperIds`, newest first. */
export function listPastAttempts(sql: SqlConnection, paperIds: string[], limit: number) {
  return sql.getAll<PastAttempt>(
    `SELECT id, paper_id AS paperId, state, started_at AS startedAt, score,
       CASE
         WHEN mode = 'practice' OR state = 'abandoned' THEN mode
         WHEN EXISTS (
           SELECT 1 FROM attempts
           WHERE paper_id = latest.paper_id AND started_at < latest.started_at
             AND mode = 'mock' AND state = 'submitted'
         ) THEN 'repeatMock'
         ELSE 'firstMock'
       END AS kind
     FROM (
       SELECT * FROM attempts
       WHERE paper_id IN (SELECT value FROM json_each(?)) AND state != 'inProgress'
       ORDER BY started_at DESC LIMIT ?
     ) AS latest
     ORDER BY started_at DESC`,
    [JSON.stringify(paperIds), limit]
  );
}

export type StudyProgress = { tracks: TrackStatuses; answeredNoteItemIds: string[] };

export async function getStudyProgress(sql: SqlConnection): Promise<StudyProgress> {
  const rows = await sql.getAll<{ itemId: string }>(
    `SELECT item_id AS itemId FROM graded_answers
     WHERE source_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(getNoteSummaries().map(note => note.id))]
  );
  return { tracks: await getTrackStatuses(sql), answeredNoteItemIds: rows.map(row => row.itemId) };
}

export function useExamOverview({ enabled }: { enabled?: boolean } = {}) {
  return useStoredQuery({
    key: ['examOverview'],
    tables: ['attempts'],
    read: getExamOverview,
    enabled,
  });
}

/** Keeps the current rows on screen while a larger `limit` loads. */
export function usePastAttempts(paperIds: string[], limit: number) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['pastAttempts', paperIds, limit],
    queryFn: () => database.read(sql => listPastAttempts(sql, paperIds, limit)),
    meta: { tables: ['attempts'] },
    placeholderData: keepPreviousData,
  });
}

export function useStudyProgress({ enabled }: { enabled: boolean }) {
  return useStoredQuery({
    key: ['studyProgress'],
    tables: ['lesson_progress', 'graded_answers'],
    read: getStudyProgress,
    enabled,
  });
}
