import { type ArgumentsHost, Catch, HttpStatus, UnauthorizedException } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Database } from '../../database/database.js';
import { ErrorFilter } from '../../http/error.filter.js';
import { IdempotencyKey } from './idempotency-key.js';
import { findRecord } from './idempotency.queries.js';

/** Replays a write that ended its own session, such as a sign-out, in place of the guard's 401. */
@Catch(UnauthorizedException)
export class EndedSessionFilter extends ErrorFilter {
  constructor(private readonly database: Database) {
    super();
  }

  override catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    if (this.isReplay(http.getRequest<Request>())) {
      http.getResponse<Response>().status(HttpStatus.NO_CONTENT).end();
    } else {
      super.catch(error, host);
    }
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
