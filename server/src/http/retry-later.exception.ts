import { HttpException, type HttpStatus } from '@nestjs/common';

/** An error response that carries a `Retry-After` header. */
export class RetryLaterException extends HttpException {
  readonly retryAfterSeconds: number;

  constructor(options: {
    status: HttpStatus.TOO_MANY_REQUESTS | HttpStatus.SERVICE_UNAVAILABLE;
    errorCode: string;
    message: string;
    retryAfterSeconds: number;
  }) {
    super(options.message, options.status, { errorCode: options.errorCode });
    this.retryAfterSeconds = Math.max(1, Math.ceil(options.retryAfterSeconds));
  }
}
