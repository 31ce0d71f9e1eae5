import { promisify } from 'node:util';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';
import { createFileError } from './import-problems.js';

/** About four times a workbook of 12,000 products. */
const MAX_EXPANDED_MB = 80;
const MAX_ENTRY_COUNT = 2000;

const openZip = promisify<Buffer, Options, ZipFile>(fromBuffer);

function listEntries(zip: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  return new Promise((resolve, reject) => {
    zip.on('entry', (entry: Entry) => entries.push(entry));
    zip.on('end', () => resolve(entries)).on('error', reject);
  });
}

function createWorkbookTooLargeError() {
  return createFileError({
    code: 'workbook_too_large',
    message: `The workbook expands to over ${MAX_EXPANDED_MB} MB. Save only the sheet to import, or split it.`,
  });
}

/**
 * The workbook reader expands a whole archive in memory, so this rejects a zip bomb first. Reading
 * each entry to its end makes yauzl fail as soon as one exceeds its declared size.
 */
export async function checkWorkbookSize(bytes: Buffer): Promise<void> {
  const zip = await openZip(bytes, { autoClose: false, validateEntrySizes: true });
  if (zip.entryCount > MAX_ENTRY_COUNT) throw createWorkbookTooLargeError();
  const entries = await listEntries(zip);
  const expandedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (expandedBytes > MAX_EXPANDED_MB * 1024 * 1024) throw createWorkbookTooLargeError();
  if (!entries.some(({ fileName }) => fileName.startsWith('xl/'))) {
    throw new Error('The archive has no xl/ directory.');
  }

  const openEntry = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  for (const entry of entries) {
    await pipeline(
      await openEntry(entry),
      new Writable({ write: (_chunk, _encoding, next) => next() }),
    );
  }
}
