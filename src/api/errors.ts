import type { ConnectionFailure } from '@/store/connection';

/** The API returned an error. `errorCode` selects the text that the user sees. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** No response came from the API. */
export class ConnectionError extends Error {
  constructor(readonly reason: ConnectionFailure) {
    super(`The API request failed: ${reason}.`);
  }
}

/** A write was sent, and the API cannot be reached to learn whether it was applied. */
export class UnconfirmedWriteError extends ConnectionError {}

type WriteFailure =
  /** The user cancelled it before it committed. */
  | 'cancelled'
  /** It was not sent, because another call is pending. */
  | 'in_progress'
  /** It was not sent, because an unconfirmed write turned out to be applied. */
  | 'earlier_write_applied'
  /** It was applied, and the server no longer has the response. */
  | 'response_erased'
  /** The server cannot determine the outcome. */
  | 'unknown';

/** A write ended without a response of its own. */
export class WriteError extends Error {
  constructor(readonly reason: WriteFailure) {
    super(`The write has no response: ${reason}.`);
  }
}

export function isWriteError(error: unknown, ...reasons: WriteFailure[]): boolean {
  return error instanceof WriteError && reasons.includes(error.reason);
}

export function hasErrorCode(error: unknown, errorCode: string): error is ApiError {
  return error instanceof ApiError && error.errorCode === errorCode;
}
