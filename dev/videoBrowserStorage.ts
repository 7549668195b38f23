import type { VideoStorage } from '@/services/videoStorage';

const CACHE_NAME = 'video-downloads';

/** The browser preview's stand-in for the documents directory, on the Cache API. */
export function createBrowserVideoStorage(): VideoStorage {
  const objectUrls = new Map<string, string>();
  const openCache = () => caches.open(CACHE_NAME);
  const readFile = async (path: string) => (await openCache()).match(`/${path}`);

  async function deleteFile(path: string) {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
    await (await openCache()).delete(`/${path}`);
  }

  return {
    deleteFile,

    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      let writtenBytes = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          writtenBytes += chunk.length;
          onProgress(writtenBytes);
          controller.enqueue(chunk);
        },
      });
      const body = response.body?.pipeThrough(progressStream);
      await (await openCache()).put(`/${path}`, new Response(body));
      return response.status;
    },

    async listFiles() {
      const requests = await (await openCache()).keys();
      return requests.map(request => new URL(request.url).pathname.slice(1));
    },

    async getFileInfo(path) {
      const blob = await (await readFile(path))?.blob();
      if (!blob) return undefined;
      const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, uri);
      return { uri, sizeBytes: blob.size };
    },

    async moveFile(sourcePath, destinationPath) {
      const file = await readFile(sourcePath);
      if (!file) throw new Error(`sourcePath ${sourcePath} does not exist`);
      await (await openCache()).put(`/${destinationPath}`, file);
      await deleteFile(sourcePath);
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
