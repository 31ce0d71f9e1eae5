import { createHmac } from 'node:crypto';
import type { VNode } from 'preact';
import { decryptBytes, encryptBytes } from '../../common/encryption.js';
import { hashText } from '../../common/text/hash-text.js';
import type { Database } from '../../database/database.js';
import type { Redirect } from '../http/page-result.js';
import { addQuery } from '../http/paths.js';
import { findSubmission, insertSubmission } from './submissions.queries.js';

export interface Submission {
  key: string;
  sessionToken: string;
}

/** The database holds only the token's hash, so only the session's browser can read an outcome. */
function deriveKey({ key, sessionToken }: Submission): Buffer {
  return createHmac('sha256', sessionToken).update(key).digest();
}

export function findOutcome(database: Database, submission: Submission): Redirect | undefined {
  const row = findSubmission(database, submission.key);
  if (row?.sessionTokenHash !== hashText(submission.sessionToken)) return undefined;
  return JSON.parse(decryptBytes(deriveKey(submission), row.encryptedOutcome).toString());
}

/** The `secret` of the outcome that redirected to a page with `?submission=<key>`. */
export function findSecret(
  database: Database,
  sessionToken: string,
  key: unknown,
): string | undefined {
  return typeof key === 'string' ? findOutcome(database, { key, sessionToken })?.secret : undefined;
}

/**
 * Runs `apply` in one transaction, and at most once for a submission: a double click or a reload
 * receives the first redirect. A page from `apply` means that it rejected the form and wrote nothing.
 */
export function applyOnce<Page extends VNode = never>(
  database: Database,
  submission: Submission,
  apply: () => Redirect | Page,
): Redirect | Page {
  const { key, sessionToken } = submission;
  return database.runTransaction(() => {
    const storedOutcome = findOutcome(database, submission);
    if (storedOutcome) return { result: storedOutcome };
    const result = apply();
    if (!('location' in result)) return { result };

    const location = addQuery(result.location, { submission: result.secret && key });
    const outcome = { ...result, location };
    const encryptedOutcome = encryptBytes(
      deriveKey(submission),
      Buffer.from(JSON.stringify(outcome)),
    );
    insertSubmission(database, { key, sessionTokenHash: hashText(sessionToken), encryptedOutcome });
    return { result: outcome };
  }).result;
}
