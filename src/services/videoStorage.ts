/** The subdirectory of the documents directory that holds downloads. */
export const VIDEO_DIRECTORY = 'videos/';

export type DownloadOptions = { signal: AbortSignal; onProgress: (writtenBytes: number) => void };

/** Every `path` is relative to the documents directory, which iOS moves on each app update. */
export type VideoStorage = {
  /**
   * Writes the response body to `path`, whatever the HTTP status, and resolves to that status.
   * Rejects on a network or write error, and when `signal` aborts.
   */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<number>;
  /** The path of each file in `VIDEO_DIRECTORY`. */
  listFiles(): Promise<string[]>;
  /** Resolves to undefined when the file does not exist. */
  getFileInfo(path: string): Promise<{ uri: string; sizeBytes: number } | undefined>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
};
