import { getItemOwner, getVideo } from '@/catalog';
import type { SqlConnection } from '@/services/sqlConnection';

import { useStoredQuery } from './hooks';

export type HomeCounts = {
  programCount: number;
  activeMistakeCount: number;
  starCount: number;
  downloadCount: number;
};

export async function getHomeCounts(sql: SqlConnection): Promise<HomeCounts> {
  // The ids arrive as one string each: a row per mistake would slow the launch of a large profile.
  const [row] = await sql.getAll<{
    programCount: number;
    starCount: number;
    itemIds: string | null;
    videoIds: string | null;
  }>(
    `SELECT (SELECT count(*) FROM saved_programs) AS programCount,
       (SELECT coalesce(sum(stars), 0) FROM game_progress) AS starCount,
       (SELECT group_concat(item_id) FROM mistakes WHERE state = 'active') AS itemIds,
       (SELECT group_concat(video_id) FROM video_downloads) AS videoIds`
  );
  return {
    programCount: row.programCount,
    starCount: row.starCount,
    activeMistakeCount: row.itemIds?.split(',').filter(id => getItemOwner(id)).length ?? 0,
    downloadCount: row.videoIds?.split(',').filter(id => getVideo(id)).length ?? 0,
  };
}

export function useHomeCounts({ enabled }: { enabled: boolean }) {
  return useStoredQuery({
    key: ['homeCounts'],
    tables: ['saved_programs', 'game_progress', 'mistakes', 'video_downloads'],
    read: getHomeCounts,
    enabled,
  });
}
