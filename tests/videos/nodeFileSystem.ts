// A stand-in for `expo-file-system/legacy` on real files and real HTTP, written from its types.
import { appendFileSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export let documentDirectory = '';
let capacityBytes = Infinity;

export const getDocumentPath = (relativePath = '') =>
  fileURLToPath(documentDirectory + relativePath);

export function createDisk() {
  documentDirectory = `${pathToFileURL(mkdtempSync(path.join(tmpdir(), 'loopling-videos-')))}/`;
  capacityBytes = Infinity;
}

export const deleteDisk = () => rmSync(getDocumentPath(), { recursive: true });

export function setCapacityBytes(byteCount) {
  capacityBytes = byteCount;
}

export async function moveDocumentDirectory() {
  const previousPath = getDocumentPath();
  createDisk();
  await fs.rename(previousPath, getDocumentPath());
}

export async function getFreeDiskStorageAsync() {
  const sizes = readdirSync(getDocumentPath('videos')).map(
    name => statSync(getDocumentPath(`videos/${name}`)).size
  );
  return sizes.reduce((freeBytes, size) => freeBytes - size, capacityBytes);
}

export const makeDirectoryAsync = (uri, { intermediates }) =>
  fs.mkdir(fileURLToPath(uri), { recursive: intermediates });
export const readDirectoryAsync = uri => fs.readdir(fileURLToPath(uri));
export const deleteAsync = (uri, { idempotent }) =>
  fs.rm(fileURLToPath(uri), { force: idempotent });
export const moveAsync = ({ from, to }) => fs.rename(fileURLToPath(from), fileURLToPath(to));

export async function getInfoAsync(uri) {
  const stats = statSync(fileURLToPath(uri), { throwIfNoEntry: false });
  return stats ? { exists: true, uri, size: stats.size } : { exists: false, uri };
}

/** As on a phone, an HTTP error is a result, and its body is written to the file. */
export function createDownloadResumable(url, fileUri, _options, onProgress) {
  const controller = new AbortController();

  async function downloadAsync() {
    const response = await new Promise((resolve, reject) =>
      get(url, { signal: controller.signal, agent: false }, resolve).on('error', reject)
    );
    writeFileSync(fileURLToPath(fileUri), '');
    let totalBytesWritten = 0;
    for await (const chunk of response) {
      const freeBytes = await getFreeDiskStorageAsync();
      appendFileSync(fileURLToPath(fileUri), chunk.subarray(0, Math.min(chunk.length, freeBytes)));
      if (chunk.length > freeBytes) throw new Error('ENOSPC: no space left on device');
      totalBytesWritten += chunk.length;
      onProgress({ totalBytesWritten });
    }
    return { uri: fileUri, status: response.statusCode };
  }

  return {
    // The worst case: the promise of a cancelled download never settles.
    downloadAsync: () =>
      downloadAsync().catch(error =>
        controller.signal.aborted ? new Promise(() => {}) : Promise.reject(error)
      ),
    cancelAsync: async () => controller.abort(),
  };
}
