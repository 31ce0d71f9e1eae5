import type { BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import type { Database } from './database.js';

/**
 * Returns a getter that prepares the query on its first use with each database. Drizzle takes
 * longer to build a statement than SQLite takes to run it, so every hot read uses this.
 */
export function definePreparedQuery<Query>(prepareQuery: (orm: BetterSQLite3Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (database: Database): Query => {
    const cachedQuery = queries.get(database);
    if (cachedQuery) return cachedQuery;
    const query = prepareQuery(database.orm);
    queries.set(database, query);
    return query;
  };
}
