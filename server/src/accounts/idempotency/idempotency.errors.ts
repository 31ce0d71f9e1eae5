import { ConflictException, GoneException, UnprocessableEntityException } from '@nestjs/common';
import type { IdempotencyRecord } from './idempotency.tables.js';

/** Throws unless `record` holds the response to a request with `fingerprint`. */
export function assertReplayable(record: IdempotencyRecord, fingerprint: string): void {
  if (record.state === 'cancelled') {
    throw new ConflictException('The Idempotency-Key was resolved as not_applied.', {
      errorCode: 'idempotency_key_cancelled',
    });
  }
  if (record.fingerprint !== fingerprint) {
    throw new UnprocessableEntityException('The Idempotency-Key was used with other values.', {
      errorCode: 'idempotency_key_reused',
    });
  }
  if (record.state === 'committed') {
    throw new ConflictException('The server failed after the first request committed.', {
      errorCode: 'write_outcome_unknown',
    });
  }
  if (record.state === 'erased') {
    throw new GoneException('The write was applied, and a later deletion erased its response.', {
      errorCode: 'write_response_erased',
    });
  }
}
