import { getVideos } from '@/catalog';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredQuery } from './hooks';
import { IS_KNOWN_ITEM, getKnownItemsJson } from './knownItems';

export type HomeCounts = {
  programCount: number;
  activeMistakeCount: number;
  starCount: number;
  downloadCount: number;
};

export async function getHomeCounts(sql: SqlConnection): Promise<HomeCounts> {
  const [counts] = await sql.getAll<HomeCounts>(
    `SELECT (SELECT count(*) FROM saved_programs) AS programCount,
       (SELECT coalesce(sum(stars), 0) FROM game_progress) AS starCount,
       (SELECT count(*) FILTER (WHERE state = 'active') FROM mistakes
        WHERE ${IS_KNOWN_ITEM}) AS activeMistakeCount,
       (SELECT count(*) FROM video_downloads
        WHERE video_id IN (SELECT value FROM json_each(?))) AS downloadCount`,
    [getKnownItemsJson(), JSON.stringify(getVideos().map(video => video.id))]
  );
  return counts;
}

export function useHomeCounts({ enabled }: { enabled: boolean }) {
  return useStoredQuery({
    key: ['homeCounts'],
    tables: ['saved_programs', 'game_progress', 'mistakes', 'video_downloads'],
    read: getHomeCounts,
    enabled,
  });
}
