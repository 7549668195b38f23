import { useStore } from 'zustand';

import type { Video } from '@/catalog';
import type { VideoDownload } from '@/database/videoDownloads';

import { getDownloadStatus } from '../downloadStatus';
import { useDownloadManager } from '../VideoDownloadsProvider';

export function useDownloadStatus(video: Video, download: VideoDownload | undefined) {
  const transfer = useStore(useDownloadManager().transfers, transfers => transfers[video.id]);
  return getDownloadStatus(video, download, transfer);
}
