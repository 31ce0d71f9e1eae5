import { createHmac, randomUUID } from 'node:crypto';
import { DiscoveryService } from '@nestjs/core';
import { decryptBytes, encryptBytes } from '../../common/encryption.js';
import type { Database } from '../database.js';
import { type RevocationRow, revocations } from './revocations.tables.js';

/** A kind of deletion or withdrawal that a restore must not undo. */
export interface Revocation {
  /** It is stored, so it must not change. */
  kind: string;
  /** The table whose random `id` identifies the person, such as `users`. */
  subjectTableName: string;
}

/**
 * Marks the provider method that makes the change. After a restore it is called with the
 * `subjectId` and `details` of each later `recordRevocation`, if the subject exists. It must be
 * synchronous, and accept that the records in `details` are missing.
 */
export const Reapplies = DiscoveryService.createDecorator<Revocation>();

function deriveKey(subjectId: string, purpose: 'subject' | 'details'): Buffer {
  return createHmac('sha256', subjectId).update(purpose).digest();
}

export function hashSubjectId(subjectId: string): string {
  return deriveKey(subjectId, 'subject').toString('hex');
}

/** Call it in the transaction of the change. `details` must survive JSON. */
export function recordRevocation(
  { orm }: Database,
  { kind }: Revocation,
  subjectId: string,
  details?: unknown,
): void {
  const plaintext = Buffer.from(JSON.stringify({ details }));
  const encryptedDetails = encryptBytes(deriveKey(subjectId, 'details'), plaintext);
  const subjectHash = hashSubjectId(subjectId);
  orm.insert(revocations).values({ id: randomUUID(), kind, subjectHash, encryptedDetails }).run();
}

export function decryptDetails({ encryptedDetails }: RevocationRow, subjectId: string): unknown {
  const plaintext = decryptBytes(deriveKey(subjectId, 'details'), encryptedDetails);
  return JSON.parse(plaintext.toString()).details;
}
