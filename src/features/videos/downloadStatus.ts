import type { Video } from '@/catalog';
import type { VideoDownload } from '@/database/videoDownloads';

import type { Transfer } from './downloadManager';

const FAILURE_MESSAGES = {
  connection: 'The connection was lost.',
  stalled: 'The download got stuck.',
  unavailable: 'This video isn’t available right now.',
  wrongSize: 'The download didn’t arrive in one piece.',
  diskFull: 'There isn’t enough space on this device.',
  notSaved: 'The video couldn’t be saved.',
};

export type DownloadStatus = { text: string } & (
  | { state: 'absent' | 'failed' }
  | { state: 'running'; fraction: number }
  | { state: 'downloaded'; download: VideoDownload }
);

export const formatMegabytes = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(1)} MB`;

export function getDownloadStatus(
  video: Video,
  download?: VideoDownload,
  transfer?: Transfer
): DownloadStatus {
  if (download) {
    return {
      state: 'downloaded',
      download,
      text: `Downloaded · ${formatMegabytes(download.sizeBytes)}`,
    };
  }
  const size = formatMegabytes(video.sizeBytes);
  if (!transfer) return { state: 'absent', text: size };
  if (transfer.state === 'failed')
    return { state: 'failed', text: FAILURE_MESSAGES[transfer.reason] };
  return { ...transfer, text: `${Math.floor(transfer.fraction * 100)}% of ${size}` };
}
