import { expect, it } from 'vitest';
import { Database } from '../src/database/database.js';

// Without the index, deleting one account would scan the whole table on the request thread.
it('indexes every foreign key that a deletion follows', () => {
  const unindexedKeys = new Database(':memory:').connection
    .prepare(
      `select child.name || '.' || reference."from"
       from pragma_table_list child, pragma_foreign_key_list(child.name) reference
       where reference.on_delete != 'NO ACTION' and not exists (
         select 1 from pragma_index_list(child.name) list, pragma_index_info(list.name) field
         where not list.partial and field.seqno = 0 and field.name = reference."from")`,
    )
    .pluck()
    .all();

  expect(unindexedKeys).toEqual([]);
});
