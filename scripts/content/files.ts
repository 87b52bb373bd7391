import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Decodes a UTF-8 file, dropping its byte-order mark. */
export function readTextFile(filePath: string): string {
  return new TextDecoder().decode(readFileSync(filePath));
}

/** Returns the files under `directory` that match `pattern`, as POSIX paths relative to `root`. */
export function listFiles(root: string, directory: string, pattern: RegExp): string[] {
  const directoryPath = path.join(root, directory);
  if (!existsSync(directoryPath)) return [];

  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .map((file) => path.posix.join(directory, ...file.split(path.sep)))
    .filter((file) => pattern.test(file))
    .sort();
}
