import { createHash } from 'node:crypto';

/** SHA-256 in hexadecimal, for values that are looked up by hash. Never for a password. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
