import { readFileSync, statSync } from 'node:fs';
import chardet from 'chardet';

export const MAX_CSV_FILE_MB = 50;

export function readCsvText(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (stats.size > MAX_CSV_FILE_MB * 1024 * 1024) {
    throw new Error(
      `${path} exceeds the limit of ${MAX_CSV_FILE_MB} MB. Split it into smaller files.`,
    );
  }
  const bytes = readFileSync(path);
  // Without `stream`, Node 20 decodes Windows-1252 bullets and dashes as control characters.
  return new TextDecoder(chardet.detect(bytes) ?? undefined).decode(bytes, { stream: true });
}
