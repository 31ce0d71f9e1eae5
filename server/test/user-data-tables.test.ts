import { DiscoveryService } from '@nestjs/core';
import type { Database as Connection } from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { ProvidesUserData, type UserDataSource } from '../src/accounts/users/user-data-source.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

/** A new table goes either on this list or into the `tableNames` of a `@ProvidesUserData` provider. */
const NON_PERSONAL_TABLES = [
  '__drizzle_migrations',
  'audit_entries',
  'backup_directories',
  'catalog_revisions',
  'clinics',
  'form_submissions',
  'offers',
  'price_changes',
  'product_documents',
  'product_filters',
  'product_images',
  'product_search',
  'products',
  'retired_offers',
  'revocations',
  'search_words',
  'sms_counts',
  'staff',
  'staff_sessions',
  'stores',
  'trace_erasures',
];

function listTables(connection: Connection): string[] {
  return connection
    .prepare<[], string>(
      `select name from pragma_table_list
       where type in ('table', 'virtual') and name not glob 'sqlite_*'`,
    )
    .pluck()
    .all();
}

/** `users` and every table with a path of foreign keys to it whose ON DELETE matches `action`. */
function listTablesUnderUsers(connection: Connection, action = '*'): string[] {
  return connection
    .prepare<[string], string>(
      `with recursive descendants(name) as (
         select 'users'
         union
         select child.name
         from descendants, pragma_table_list child, pragma_foreign_key_list(child.name) reference
         where reference."table" = descendants.name and reference.on_delete glob ?
       )
       select name from descendants`,
    )
    .pluck()
    .all(action);
}

function listPersonalTables(connection: Connection): string[] {
  const tablesWithPhone = connection
    .prepare<[], string>(
      `select owner.name from pragma_table_list owner, pragma_table_info(owner.name) field
       where field.name like '%phone%'`,
    )
    .pluck()
    .all();
  return [...new Set([...listTablesUnderUsers(connection), ...tablesWithPhone])];
}

function listSources({ app }: TestServer) {
  const discovery = app.get(DiscoveryService);
  return discovery.getProviders({ metadataKey: ProvidesUserData.KEY }).map((provider) => ({
    instance: provider.instance as UserDataSource,
    ...discovery.getMetadataByDecorator(ProvidesUserData, provider),
  }));
}

function listTablesOfSources(sources: ReturnType<typeof listSources>): string[] {
  return sources.flatMap((source) => source.tableNames);
}

function excludeNames(names: string[], excludedNames: string[]): string[] {
  return names.filter((name) => !excludedNames.includes(name));
}

describe('tables with personal data', () => {
  it('include a new table with an indirect foreign key to users', async () => {
    const { connection } = (await startTestServer()).database;

    connection.exec('create table notes (analysis_id text references analyses (id))');

    expect(listPersonalTables(connection)).toContain('notes');
  });

  it('include a new table with a phone column', async () => {
    const { connection } = (await startTestServer()).database;

    connection.exec('create table waiting_list (contact_phone text)');

    expect(listPersonalTables(connection)).toContain('waiting_list');
  });

  it('each belong to a registered UserDataSource', async () => {
    const server = await startTestServer();

    const personalTables = listPersonalTables(server.database.connection);

    expect(excludeNames(personalTables, listTablesOfSources(listSources(server)))).toEqual([]);
  });

  it('are each deleted by the cascade from users or by deleteRecords', async () => {
    const server = await startTestServer();
    const sources = listSources(server).filter(
      (source) => source.instance.deleteRecords === undefined,
    );

    const cascadedTables = listTablesUnderUsers(server.database.connection, 'CASCADE');

    expect(excludeNames(listTablesOfSources(sources), cascadedTables)).toEqual([]);
  });

  it('are exported under keys that no two sources share', async () => {
    const server = await startTestServer();
    const user = createUser(server);

    const keys = listSources(server).flatMap((source) =>
      Object.keys(source.instance.exportRecords(user)),
    );

    expect(keys).toEqual([...new Set(keys)]);
  });

  it('are all tables except those listed as non-personal', async () => {
    const server = await startTestServer();

    const otherTables = excludeNames(
      listTables(server.database.connection),
      listTablesOfSources(listSources(server)),
    );

    expect(otherTables.toSorted()).toEqual(NON_PERSONAL_TABLES.toSorted());
  });
});
