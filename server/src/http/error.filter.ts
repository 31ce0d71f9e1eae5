import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { isBusyError } from '../database/sqlite-errors.js';
import { JSON_BODY_LIMIT_BYTES } from './limits.js';
import { RetryLaterException } from './retry-later.exception.js';

export const errorResponseSchema = z
  .object({ statusCode: z.int(), errorCode: z.string(), message: z.string() })
  .meta({ id: 'ErrorResponse' });

type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An operator's import can hold the write lock for longer than a request waits. */
function mapDatabaseBusy(error: unknown): unknown {
  if (!isBusyError(error)) return error;
  return new RetryLaterException({
    status: HttpStatus.SERVICE_UNAVAILABLE,
    errorCode: 'database_busy',
    message: 'Another process holds the database write lock.',
    retryAfterSeconds: 10,
  });
}

function toErrorResponse(exception: unknown): ErrorResponse {
  if (!(exception instanceof HttpException)) {
    return { statusCode: 500, errorCode: 'internal_error', message: 'Internal server error.' };
  }
  const statusCode = exception.getStatus();
  const { errorCode, message } = exception;
  if (errorCode) return { statusCode, errorCode, message };

  // The exceptions that Nest and Express throw carry no error code.
  switch (statusCode) {
    case HttpStatus.NOT_FOUND:
      return { statusCode, errorCode: 'not_found', message };
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return {
        statusCode,
        errorCode: 'payload_too_large',
        message: `The JSON body exceeds the limit of ${JSON_BODY_LIMIT_BYTES} bytes.`,
      };
    default:
      return { statusCode, errorCode: 'invalid_request', message };
  }
}

/** Returns every error in the format `{ statusCode, errorCode, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    response.json(this.reportError(error, response));
  }

  /** Logs `error`, sets the status and the headers of `response`, and returns its body. */
  protected reportError(error: unknown, response: Response): ErrorResponse {
    const exception = mapDatabaseBusy(error);
    const body = toErrorResponse(exception);

    response.locals.errorCode = body.errorCode;
    if (body.errorCode === 'internal_error') this.logger.error({ err: error }, 'unexpected error');
    if (exception instanceof RetryLaterException) {
      response.setHeader('Retry-After', exception.retryAfterSeconds);
    }
    response.status(body.statusCode);
    return body;
  }
}
