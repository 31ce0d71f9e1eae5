import { randomUUID } from 'node:crypto';
import { text } from 'drizzle-orm/sqlite-core';

export const createIdColumn = () =>
  text()
    .primaryKey()
    .$defaultFn(() => randomUUID());

/** An ISO 8601 instant in UTC that defaults to the time of the insert. It sorts as text. */
export const createTimestampColumn = () =>
  text()
    .notNull()
    .$defaultFn(() => new Date().toISOString());
