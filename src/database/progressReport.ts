import { getPaper } from '@/catalog';
import type { Paper } from '@/catalog/types';
import { countTopics, type TopicCount } from '@/domain/topics';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredQuery } from './hooks';
import { IS_KNOWN_ITEM, getKnownItemsJson } from './knownItems';
import { getTrackStatuses, type TrackStatuses } from './lessonProgress';

const WEAK_TOPIC_COUNT = 5;

export type MockScore = { paper: Paper; score: number; submittedAt: number };

export type ProgressReport = {
  tracks: TrackStatuses;
  solvedProgramCount: number;
  skippedProgramCount: number;
  /** The first submitted mock of each paper, oldest first. */
  firstMockScores: MockScore[];
  /** The topics with the most active mistakes. */
  weakTopics: TopicCount[];
};

async function listItemIds(
  sql: SqlConnection,
  table: 'program_progress' | 'mistakes',
  state: string
) {
  const rows = await sql.getAll<{ itemId: string }>(
    `SELECT item_id AS itemId FROM ${table} WHERE state = ? AND ${IS_KNOWN_ITEM}`,
    [state, getKnownItemsJson()]
  );
  return rows.map(row => row.itemId);
}

async function getFirstMockScores(sql: SqlConnection): Promise<MockScore[]> {
  // With min(), SQLite takes the other columns from the row that has the minimum.
  const rows = await sql.getAll<{ paperId: string; score: number; submittedAt: number }>(
    `SELECT paper_id AS paperId, score, min(submitted_at) AS submittedAt
     FROM attempts WHERE mode = 'mock' AND state = 'submitted'
     GROUP BY paper_id ORDER BY submittedAt`
  );
  return rows.flatMap(({ paperId, ...result }) => {
    const paper = getPaper(paperId);
    return paper ? { paper, ...result } : [];
  });
}

export async function getProgressReport(sql: SqlConnection): Promise<ProgressReport> {
  return {
    tracks: await getTrackStatuses(sql),
    solvedProgramCount: (await listItemIds(sql, 'program_progress', 'solved')).length,
    skippedProgramCount: (await listItemIds(sql, 'program_progress', 'skipped')).length,
    firstMockScores: await getFirstMockScores(sql),
    weakTopics: countTopics(await listItemIds(sql, 'mistakes', 'active')).slice(
      0,
      WEAK_TOPIC_COUNT
    ),
  };
}

export function useProgressReport({ enabled }: { enabled: boolean }) {
  return useStoredQuery({
    key: ['progressReport'],
    tables: ['lesson_progress', 'program_progress', 'attempts', 'mistakes'],
    read: getProgressReport,
    enabled,
  });
}
