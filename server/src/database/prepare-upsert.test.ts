import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { expect, it } from 'vitest';
import { Database } from './database.js';
import { prepareUpsert } from './prepare-upsert.js';

const items = sqliteTable('items', { id: text().primaryKey(), name: text() });

it('updates a row without assigning its key', () => {
  const database = new Database(':memory:');
  database.connection.exec(`
    create table items (id text primary key, name text);
    insert into items values ('a', 'old');
    create trigger key_assigned before update of id on items begin select raise(abort, 'key'); end`);

  prepareUpsert(database, items, [items.id])({ id: 'a', name: 'new' });

  expect(database.orm.select().from(items).all()).toEqual([{ id: 'a', name: 'new' }]);
});
