import type { DownloadOptions, VideoStorage } from '@/services/videoStorage';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * The timeout is counted in interval ticks, because a single timer would expire while the app is
 * suspended and then abort a transfer that the system had continued.
 */
const STALL_TICK_COUNT = 30;

export type FailureReason = 'connection' | 'stalled' | 'unavailable' | 'wrongSize' | 'diskFull';

type TransferOptions = DownloadOptions & {
  url: string;
  path: string;
  expectedBytes: number;
};

/** Downloads `url` to `path` and verifies it. Resolves to undefined on success. */
export async function transferFile(
  storage: VideoStorage,
  { url, path, expectedBytes, signal, onProgress }: TransferOptions
): Promise<FailureReason | undefined> {
  const controller = new AbortController();
  let abortReason: FailureReason | undefined;
  function abortTransfer(reason: FailureReason) {
    abortReason = reason;
    controller.abort();
  }
  signal.addEventListener('abort', () => controller.abort());
  if (signal.aborted) controller.abort();

  let receivedBytes = 0;
  let idleTickCount = 0;
  const stallTimer = setInterval(() => {
    if (++idleTickCount === STALL_TICK_COUNT) abortTransfer('stalled');
  }, STALL_TIMEOUT_MS / STALL_TICK_COUNT);

  function handleProgress(writtenBytes: number) {
    if (writtenBytes <= receivedBytes) return;
    receivedBytes = writtenBytes;
    idleTickCount = 0;
    if (writtenBytes > expectedBytes) abortTransfer('wrongSize');
    else onProgress(writtenBytes);
  }

  try {
    const status = await storage.downloadFile(url, path, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
    if (status !== 200) return 'unavailable';
    const file = await storage.getFileInfo(path);
    return file?.sizeBytes === expectedBytes ? undefined : 'wrongSize';
  } catch {
    // The platforms report a write error and a network error alike, so free space tells them apart.
    return (
      abortReason ?? ((await storage.getFreeBytes()) < expectedBytes ? 'diskFull' : 'connection')
    );
  } finally {
    clearInterval(stallTimer);
  }
}
