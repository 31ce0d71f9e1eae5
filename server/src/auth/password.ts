import { hash } from '@node-rs/argon2';

/** Uses the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}
