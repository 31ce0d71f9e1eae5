import Sqlite from 'better-sqlite3';

/**
 * SQLite compiles a statement again on every run if its LIMIT is a bare parameter, which is how
 * Drizzle writes every limit. A unary plus prevents that, and makes a small query four times faster.
 */
export class Connection extends Sqlite {
  override prepare<Parameters extends unknown[] | object, Result>(source: string) {
    return super.prepare<Parameters, Result>(source.replaceAll(/\blimit (?=[?@])/g, 'limit +'));
  }
}
