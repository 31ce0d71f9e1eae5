import type { Database } from '../database/database.js';
import { getCatalogRevision } from './catalog.queries.js';

/**
 * Returns a getter of the cache that `createCache` builds. Any change of the catalogue, also by another
 * process, replaces the cache, so it may hold whatever follows from the catalogue alone.
 */
export function defineCatalogCache<Cache>(createCache: () => Cache) {
  const entries = new WeakMap<Database, { revision: number; cache: Cache }>();
  return (database: Database): Cache => {
    const revision = getCatalogRevision(database);
    const entry = entries.get(database);
    if (entry?.revision === revision) return entry.cache;
    const cache = createCache();
    entries.set(database, { revision, cache });
    return cache;
  };
}

/** Caches the results of `read` by its arguments, which must be JSON values. Callers share a result. */
export function memoizeCatalogRead<Arguments extends unknown[], Result>(
  read: (database: Database, ...readArguments: Arguments) => Result,
  maxEntryCount: number,
) {
  const getResults = defineCatalogCache(() => new Map<string, Result>());
  return (database: Database, ...readArguments: Arguments): Result => {
    const results = getResults(database);
    const key = JSON.stringify(readArguments);
    if (!results.has(key)) {
      if (results.size >= maxEntryCount) results.clear();
      results.set(key, read(database, ...readArguments));
    }
    return results.get(key) as Result;
  };
}
