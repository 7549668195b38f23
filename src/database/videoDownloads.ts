import { getVideo } from '@/catalog';
import { useServices } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';
import type { VideoStorage } from '@/services/videoStorage';

import { useStoredQuery } from './hooks';

export type VideoDownload = {
  videoId: string;
  downloadedPath: string;
  uri: string;
  sizeBytes: number;
};

/** Skips a row whose file is missing, or whose video has left the catalogue. */
export async function listVideoDownloads(
  sql: SqlConnection,
  storage: VideoStorage
): Promise<VideoDownload[]> {
  const rows = await sql.getAll<{ videoId: string; downloadedPath: string }>(
    'SELECT video_id AS videoId, downloaded_path AS downloadedPath FROM video_downloads'
  );
  const downloads = await Promise.all(
    rows.map(async row => {
      const file = getVideo(row.videoId) && (await storage.getFileInfo(row.downloadedPath));
      return file ? [{ ...row, ...file }] : [];
    })
  );
  return downloads.flat();
}

export async function saveVideoDownload(
  sql: SqlConnection,
  videoId: string,
  downloadedPath: string
) {
  await sql.run(
    'INSERT OR REPLACE INTO video_downloads (video_id, downloaded_path) VALUES (?, ?)',
    [videoId, downloadedPath]
  );
}

export async function deleteVideoDownload(sql: SqlConnection, videoId: string) {
  await sql.run('DELETE FROM video_downloads WHERE video_id = ?', [videoId]);
}

/** Deletes the rows whose path is not in `paths`, and resolves to their count. */
export function retainVideoDownloads(sql: SqlConnection, paths: string[]): Promise<number> {
  return sql.run(
    'DELETE FROM video_downloads WHERE downloaded_path NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)]
  );
}

export function useVideoDownloads() {
  const { videoStorage } = useServices();
  return useStoredQuery({
    key: ['videoDownloads'],
    tables: ['video_downloads'],
    read: sql => listVideoDownloads(sql, videoStorage),
  });
}
