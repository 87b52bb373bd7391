import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Decodes a UTF-8 file, dropping its byte-order mark. */
export function readTextFile(filePath: string): string {
  return new TextDecoder().decode(readFileSync(filePath));
}

/** Writes `filePath`, creating its parent directories. */
export function outputFile(filePath: string, data: string | Uint8Array): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

/** Returns the files under `directory` that match `pattern`, as POSIX paths relative to `rootDirectory`. */
export function listFiles(rootDirectory: string, directory: string, pattern: RegExp): string[] {
  const directoryPath = path.join(rootDirectory, directory);
  if (!existsSync(directoryPath)) return [];

  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .map((file) => path.posix.join(directory, ...file.split(path.sep)))
    .filter((file) => pattern.test(file))
    .sort();
}
