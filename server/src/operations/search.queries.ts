import { and, type SQL, sql } from 'drizzle-orm';
import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';

const MAX_WORD_COUNT = 8;

export interface RowRange {
  offset: number;
  limit: number;
}

export const ALL_ROWS: RowRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

const connectionsWithFunction = new WeakSet<object>();

/** `normalizeText` of `text`. It calls JavaScript for each row, so a scan belongs in a worker. */
export function normalizeInSql({ connection }: Database, text: SQL): SQL {
  if (!connectionsWithFunction.has(connection)) {
    connection.function('normalize_text', { deterministic: true }, normalizeText);
    connectionsWithFunction.add(connection);
  }
  return sql`normalize_text(${text})`;
}

/** A phone is stored without punctuation, so "99123-4567" is also tried as "991234567". */
function containsWord(text: SQL, word: string): SQL {
  const digits = /^[\d()+-]+$/.test(word) ? word.replace(/\D/g, '') : '';
  const contains = (part: string) => sql`instr(${text}, ${part}) > 0`;
  return digits && digits !== word
    ? sql`(${contains(word)} or ${contains(digits)})`
    : contains(word);
}

/** Whether `columns` hold every word of `query`, ignoring case and accents. */
export function matchWords(database: Database, columns: unknown[], query: string): SQL | undefined {
  const text = normalizeInSql(
    database,
    sql`concat_ws(' ', ${sql.join(
      columns.map((column) => sql`${column}`),
      sql`, `,
    )})`,
  );
  const words = normalizeText(query).split(' ').filter(Boolean).slice(0, MAX_WORD_COUNT);
  return and(...words.map((word) => containsWord(text, word)));
}

export const countWhere = (condition: SQL | undefined) =>
  sql<number>`count(*) filter (where ${condition})`;
