import { createHmac, randomUUID } from 'node:crypto';
import { DiscoveryService } from '@nestjs/core';
import { sql } from 'drizzle-orm';
import { decryptBytes, encryptBytes } from '../../common/encryption.js';
import type { Database } from '../database.js';
import { definePreparedQuery } from '../prepared-query.js';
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

// Prepared, because blocking days ends the sharing of hundreds of appointments at once.
const getRevocationInsert = definePreparedQuery((orm) =>
  orm
    .insert(revocations)
    .values({
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      subjectHash: sql.placeholder('subjectHash'),
      encryptedDetails: sql.placeholder('encryptedDetails'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare(),
);

/** Call it in the transaction of the change. `details` must survive JSON. */
export function recordRevocation(
  database: Database,
  { kind }: Revocation,
  subjectId: string,
  details?: unknown,
): void {
  const plaintext = Buffer.from(JSON.stringify({ details }));
  const encryptedDetails = encryptBytes(deriveKey(subjectId, 'details'), plaintext);
  getRevocationInsert(database).run({
    id: randomUUID(),
    kind,
    subjectHash: hashSubjectId(subjectId),
    encryptedDetails,
    createdAt: new Date().toISOString(),
  });
}

export function decryptDetails({ encryptedDetails }: RevocationRow, subjectId: string): unknown {
  const plaintext = decryptBytes(deriveKey(subjectId, 'details'), encryptedDetails);
  return JSON.parse(plaintext.toString()).details;
}
