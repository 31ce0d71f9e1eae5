import type { Request } from 'express';

/** No such request writes, so it needs no write lock, idempotency key or preloaded catalogue. */
export function isReadRequest({ method }: Request): boolean {
  return method === 'GET' || method === 'HEAD';
}
