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
  constructor(readonly reason: 'unreachable' | 'timeout') {
    super(`The API request failed: ${reason}.`);
  }
}

export function hasErrorCode(error: unknown, errorCode: string): error is ApiError {
  return error instanceof ApiError && error.errorCode === errorCode;
}
