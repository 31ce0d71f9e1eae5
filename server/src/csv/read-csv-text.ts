import { readFileSync, statSync } from 'node:fs';
import { detect } from 'jschardet';
import { createFileError } from './import-problems.js';

export const MAX_CSV_FILE_MB = 50;

/** What spreadsheets in Brazil save. With more candidates, a short file is often misjudged. */
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

export function decodeCsvBytes(bytes: Buffer): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  // Without `stream`, Node 20 decodes Windows-1252 bullets and dashes as control characters.
  return new TextDecoder(encoding ?? undefined).decode(bytes, { stream: true });
}

export function readImportFile(path: string): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (stats.size > MAX_CSV_FILE_MB * 1024 * 1024) {
    throw createFileError({
      code: 'file_too_large',
      message: `${path} exceeds the limit of ${MAX_CSV_FILE_MB} MB. Split it into smaller files.`,
      parameters: { maxMegabytes: MAX_CSV_FILE_MB },
    });
  }
  return readFileSync(path);
}
