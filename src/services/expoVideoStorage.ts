import * as FileSystem from 'expo-file-system/legacy';

import { VIDEO_DIRECTORY, type VideoStorage } from './videoStorage';

const getUri = (path: string) => `${FileSystem.documentDirectory}${path}`;

const createVideoDirectory = () =>
  FileSystem.makeDirectoryAsync(getUri(VIDEO_DIRECTORY), { intermediates: true });

export const expoVideoStorage: VideoStorage = {
  async downloadFile(url, path, { signal, onProgress }) {
    await createVideoDirectory();
    const abortError = new Error(`the download of ${url} was aborted`);
    if (signal.aborted) throw abortError;

    const task = FileSystem.createDownloadResumable(url, getUri(path), {}, progress =>
      onProgress(progress.totalBytesWritten)
    );
    // The promise of a cancelled task is not guaranteed to settle, so cancellation settles this one.
    const result = await new Promise<{ status: number } | undefined>((resolve, reject) => {
      signal.addEventListener('abort', () =>
        task.cancelAsync().then(() => resolve(undefined), reject)
      );
      task.downloadAsync().then(resolve, reject);
    });
    if (!result) throw abortError;
    return result.status;
  },

  async listFiles() {
    await createVideoDirectory();
    const names = await FileSystem.readDirectoryAsync(getUri(VIDEO_DIRECTORY));
    return names.map(name => VIDEO_DIRECTORY + name);
  },

  async getFileInfo(path) {
    const info = await FileSystem.getInfoAsync(getUri(path));
    return info.exists ? { uri: info.uri, sizeBytes: info.size } : undefined;
  },

  moveFile: (sourcePath, destinationPath) =>
    FileSystem.moveAsync({ from: getUri(sourcePath), to: getUri(destinationPath) }),

  deleteFile: path => FileSystem.deleteAsync(getUri(path), { idempotent: true }),

  getFreeBytes: () => FileSystem.getFreeDiskStorageAsync(),
};
