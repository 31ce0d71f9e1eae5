import { type ArgumentsHost, Catch, HttpStatus, UnauthorizedException } from '@nestjs/common';
import type { Request, Response } from 'express';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { ErrorFilter } from '../../http/error.filter.js';
import { readBearerToken } from '../auth/bearer-token.js';
import { isDeletedAccountToken } from '../auth/sessions.queries.js';
import { IdempotencyKey } from './idempotency-key.js';
import { findRecord } from './idempotency.queries.js';

const ACCOUNT_DELETED_CHALLENGE =
  'Bearer error="invalid_token", error_description="account_deleted"';

/**
 * Replays a write that ended its own session, such as a sign-out, in place of the guard's 401. Any
 * other 401 states whether the account was deleted, for a client that missed that response.
 */
@Catch(UnauthorizedException)
export class EndedSessionFilter extends ErrorFilter {
  constructor(private readonly database: Database) {
    super();
  }

  override catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    if (this.isReplay(request)) {
      response.status(HttpStatus.NO_CONTENT).end();
      return;
    }
    const token = readBearerToken(request);
    if (token && isDeletedAccountToken(this.database, hashText(token))) {
      response.setHeader('WWW-Authenticate', ACCOUNT_DELETED_CHALLENGE);
    }
    super.catch(error, host);
  }

  private isReplay(request: Request): boolean {
    const key = IdempotencyKey.findInRequest(request);
    const record = key && findRecord(this.database, key.recordId);
    return (
      record?.state === 'completed' &&
      record.encryptedResponse === null &&
      record.fingerprint === key?.computeFingerprint(request)
    );
  }
}
