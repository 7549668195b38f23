import { createStore } from 'zustand/vanilla';

import type { Video } from '@/catalog';
import type { Database } from '@/database/database';
import {
  deleteVideoDownload,
  listVideoDownloads,
  retainVideoDownloads,
  saveVideoDownload,
  type VideoDownload,
} from '@/database/videoDownloads';
import type { VideoHost } from '@/services/videoHost';
import { VIDEO_DIRECTORY, type VideoStorage } from '@/services/videoStorage';

import { transferFile, type FailureReason } from './transferFile';

/** A download that has not completed. Completed downloads are rows of `video_downloads`. */
export type Transfer =
  { state: 'running'; fraction: number } | { state: 'failed'; reason: FailureReason | 'notSaved' };

type Dependencies = {
  database: Database;
  storage: VideoStorage;
  host: VideoHost;
  /** Awaited after each change to `video_downloads`. */
  onDownloadsChange: () => Promise<void>;
};

export type DownloadManager = ReturnType<typeof createDownloadManager>;

export function createDownloadManager({
  database,
  storage,
  host,
  onDownloadsChange,
}: Dependencies) {
  /** Keyed by video id. */
  const transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  let attemptCount = 0;
  let pendingCleanup: Promise<unknown> = Promise.resolve();

  /**
   * Deletes each file without a row, such as the partial file of a killed app, and each row without
   * a file. Call at launch.
   */
  async function deleteOrphans(): Promise<void> {
    const cleanup = database.write(async sql => {
      const paths = (await listVideoDownloads(sql, storage)).map(row => row.downloadedPath);
      for (const path of await storage.listFiles()) {
        if (!paths.includes(path)) await storage.deleteFile(path);
      }
      return retainVideoDownloads(sql, paths);
    });
    pendingCleanup = cleanup.catch(() => {});
    const deletedRowCount = await cleanup;
    if (deletedRowCount > 0) await onDownloadsChange();
  }

  async function commitDownload(videoId: string, temporaryPath: string) {
    const downloadedPath = `${VIDEO_DIRECTORY}${videoId}.mp4`;
    // The move is last, so that the row is rolled back if it fails.
    await database.write(async sql => {
      await saveVideoDownload(sql, videoId, downloadedPath);
      await storage.moveFile(temporaryPath, downloadedPath);
    });
    await onDownloadsChange();
  }

  async function runDownload(video: Video, signal: AbortSignal) {
    // A cancelled attempt may still be deleting its file when the next attempt starts.
    const temporaryPath = `${VIDEO_DIRECTORY}${video.id}.${++attemptCount}.part`;
    await pendingCleanup;
    try {
      const failureReason = await transferFile(storage, {
        url: host.resolveUrl(video.url),
        path: temporaryPath,
        expectedBytes: video.sizeBytes,
        signal,
        onProgress(writtenBytes) {
          const fraction = writtenBytes / video.sizeBytes;
          if (!signal.aborted) transfers.setState({ [video.id]: { state: 'running', fraction } });
        },
      });
      if (!failureReason && !signal.aborted) await commitDownload(video.id, temporaryPath);
      return failureReason;
    } finally {
      await storage.deleteFile(temporaryPath);
    }
  }

  /** Never rejects: a failure is published to `transfers`. Ignored while `video` is downloading. */
  async function startDownload(video: Video): Promise<void> {
    if (controllers.has(video.id)) return;
    const controller = new AbortController();
    controllers.set(video.id, controller);
    transfers.setState({ [video.id]: { state: 'running', fraction: 0 } });

    const reason = await runDownload(video, controller.signal).catch(() => 'notSaved' as const);
    if (controller.signal.aborted) return;
    controllers.delete(video.id);
    transfers.setState({ [video.id]: reason && { state: 'failed', reason } });
  }

  function cancelDownload(videoId: string) {
    controllers.get(videoId)?.abort();
    controllers.delete(videoId);
    transfers.setState({ [videoId]: undefined });
  }

  async function removeDownload({ videoId, downloadedPath }: VideoDownload) {
    // The file is deleted first, because on a full disk SQLite cannot write until space is freed.
    await storage.deleteFile(downloadedPath);
    await database.write(sql => deleteVideoDownload(sql, videoId)).finally(onDownloadsChange);
  }

  return { transfers, deleteOrphans, startDownload, cancelDownload, removeDownload };
}
