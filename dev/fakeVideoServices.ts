import type { VideoHost } from '@/services/videoHost';
import type { VideoStorage } from '@/services/videoStorage';

type PendingDownload = {
  reportProgress(writtenBytes: number): void;
  complete(status: number, sizeBytes: number): void;
};

export function createFakeVideoHost(): VideoHost & { isReachable: boolean } {
  const host = {
    isReachable: true,
    resolveUrl: (relativeUrl: string) => `https://videos.invalid/${relativeUrl}`,
    checkReachability: async (): Promise<boolean> => host.isReachable,
  };
  return host;
}

/** Keeps only file sizes. A download waits in `pendingDownloads` until a test completes it. */
export function createFakeVideoStorage() {
  const fileSizes = new Map<string, number>();
  const pendingDownloads: PendingDownload[] = [];
  const storage: VideoStorage = {
    downloadFile: (url, path, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`${url} was aborted`)));
        pendingDownloads.push({
          reportProgress: onProgress,
          complete(status, sizeBytes) {
            fileSizes.set(path, sizeBytes);
            resolve(status);
          },
        });
      }),
    listFiles: async () => [...fileSizes.keys()],
    async getFileInfo(path) {
      const sizeBytes = fileSizes.get(path);
      return sizeBytes === undefined ? undefined : { uri: `file:///documents/${path}`, sizeBytes };
    },
    async moveFile(sourcePath, destinationPath) {
      fileSizes.set(destinationPath, fileSizes.get(sourcePath) ?? 0);
      fileSizes.delete(sourcePath);
    },
    deleteFile: async path => void fileSizes.delete(path),
    getFreeBytes: async () => Infinity,
  };
  return { ...storage, fileSizes, pendingDownloads };
}
