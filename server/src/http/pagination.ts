import { BadRequestException } from '@nestjs/common';
import { z } from 'zod';

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(500).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/**
 * Builds a keyset page from a query that fetched up to `limit + 1` rows.
 * `getSortKey` returns the values that `decodeCursor` yields for the next request.
 */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url');
  return { items, nextCursor };
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestException('cursor: expected the nextCursor of a previous page.');
  }
}
