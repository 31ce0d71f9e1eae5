import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/support/temporary-directory.js';
import { decodeCsvBytes, MAX_CSV_FILE_MB, readImportFile } from './read-csv-text.js';

const TEXT = 'sku;name\nA;Loção hidratante para pele sensível • água e ácido hialurônico\n';

function writeFile(bytes: Buffer) {
  const path = join(createTemporaryDirectory(), 'products.csv');
  writeFileSync(path, bytes);
  return path;
}

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT.replace('•', '\x95'), 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeCsvBytes(bytes)).toBe(TEXT);
});

it('decodes a Windows-1252 file of one short row', () => {
  const text = 'sku;name\r\nA;Loção';

  expect(decodeCsvBytes(Buffer.from(text, 'latin1'))).toBe(text);
});

it('rejects a file past the size limit', () => {
  const path = writeFile(Buffer.from(TEXT));
  truncateSync(path, MAX_CSV_FILE_MB * 1024 * 1024 + 1);

  expect(() => readImportFile(path)).toThrow('exceeds the limit of 50 MB');
});

it('names a path that is not a file', () => {
  const directory = createTemporaryDirectory();

  expect(() => readImportFile(directory)).toThrow(`There is no file at ${directory}.`);
});
