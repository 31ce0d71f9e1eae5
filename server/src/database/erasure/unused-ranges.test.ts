import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listUnusedRanges } from './unused-ranges.js';

const PAGE_BYTES = 512;

/** A `length` of 0 deletes the key. Long values spill into overflow pages. */
const operationsArbitrary = fc.array(
  fc.record({
    key: fc.integer({ min: 100, max: 400 }),
    length: fc.oneof(fc.constant(0), fc.nat(80), fc.nat(2000)),
  }),
  { minLength: 500, maxLength: 1500 },
);

/** Returns the database's bytes with every unused range filled with `byte`, and its rows. */
function runOperations(operations: { key: number; length: number }[], byte: number) {
  const connection = new Sqlite(':memory:').exec(`
    pragma page_size = ${PAGE_BYTES}; pragma secure_delete = on;
    create table records (key text unique, value text); create index by_value on records (value)`);
  for (const { key, length } of operations) {
    connection.prepare('delete from records where key = ?').run(`<${key}>`);
    if (length === 0) continue;
    connection
      .prepare('insert into records values (?, ?)')
      .run(`<${key}>`, `<${key}>`.padEnd(length, '\r'));
  }
  const bytes = connection.serialize();
  for (let offset = 0; offset < bytes.length; offset += PAGE_BYTES) {
    const page = bytes.subarray(offset, offset + PAGE_BYTES);
    for (const { start, end } of listUnusedRanges(page)) page.fill(byte, start, end);
  }
  return { bytes, rows: connection.prepare('select * from records').all() };
}

describe('listUnusedRanges', () => {
  it('covers no byte that SQLite reads', () => {
    const property = fc.property(operationsArbitrary, (operations) => {
      const { bytes, rows } = runOperations(operations, 0xff);

      const connection = new Sqlite(bytes);
      expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
      expect(connection.prepare('select * from records').all()).toEqual(rows);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('covers every copy of a deleted key', () => {
    const property = fc.property(operationsArbitrary, (operations) => {
      const { bytes, rows } = runOperations(operations, 0);

      const storedKeys = new Set(bytes.toString('latin1').match(/<\d+>/g));
      expect(storedKeys).toEqual(new Set(rows.map(({ key }) => key)));
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('stays inside any page, however malformed', () => {
    const pageArbitrary = fc.uint8Array({ minLength: PAGE_BYTES, maxLength: PAGE_BYTES, max: 2 });
    const property = fc.property(pageArbitrary, (page) =>
      listUnusedRanges(Buffer.from(page)).every(
        ({ start, end }) => start <= end && end <= PAGE_BYTES,
      ),
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
