import * as fs from 'node:fs';
import path from 'node:path';

import type { GeneratedFiles } from './createGeneratedFiles';

export const MAX_CATALOG_BYTES = 8_000_000;

export function countBytes(files: GeneratedFiles): number {
  return [...files.values()].reduce((sum, contents) => sum + contents.length, 0);
}

/**
 * Makes `directory` hold exactly `files`, and returns the number of files written. A bundler may
 * be watching, so unchanged files are not touched, each write is atomic and deletions come last.
 */
export function writeGeneratedFiles(files: GeneratedFiles, directory: string): number {
  const byteCount = countBytes(files);
  if (byteCount >= MAX_CATALOG_BYTES) {
    throw new Error(`the catalogue has ${byteCount} bytes (limit ${MAX_CATALOG_BYTES})`);
  }

  let writtenCount = 0;
  for (const [file, contents] of files) {
    const filePath = path.join(directory, file);
    if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(contents)) continue;
    const temporaryPath = `${filePath}.${process.pid}.tmp`;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(temporaryPath, contents);
    fs.renameSync(temporaryPath, filePath);
    writtenCount++;
  }

  for (const file of fs.globSync('**/*.{json,png,jpg}', { cwd: directory })) {
    if (!files.has(file.replaceAll(path.sep, '/'))) fs.rmSync(path.join(directory, file));
  }
  return writtenCount;
}
