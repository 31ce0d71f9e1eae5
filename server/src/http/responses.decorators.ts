import { applyDecorators, HttpCode, HttpStatus, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { errorResponseSchema } from './error.filter.js';

/** Documents the success response, and strips every field that `schema` does not declare. */
export function Responds(schema: z.ZodType, status = HttpStatus.OK) {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    SerializeOptions({ schema: z.compile(schema) }),
  );
}

export function RespondsWithNoContent() {
  const status = HttpStatus.NO_CONTENT;
  return applyDecorators(HttpCode(status), ApiResponse({ status }));
}

/** Documents a route's own error codes by status, as in `{ 409: ['slot_unavailable'] }`. */
export function FailsWith(errorCodesByStatus: Record<number, readonly string[]>) {
  return applyDecorators(
    ...Object.entries(errorCodesByStatus).map(([status, errorCodes]) =>
      ApiResponse({
        status: Number(status),
        description: errorCodes.join(', '),
        standardSchema: errorResponseSchema,
      }),
    ),
  );
}
