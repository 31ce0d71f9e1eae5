import { z } from 'zod';
import type { RowRange } from '../../operations/search.queries.js';

export const PAGE_SIZE = 50;

// A mistyped address shows the first page of the unfiltered list, and not an error.

export const pageNumberSchema = z.coerce.number().int().min(1).max(100_000).catch(1);

export const searchTextSchema = z.string().trim().max(200).catch('');

export const optionalIdSchema = z.uuid().optional().catch(undefined);

export function toRowRange(pageNumber: number): RowRange {
  return { offset: (pageNumber - 1) * PAGE_SIZE, limit: PAGE_SIZE };
}
