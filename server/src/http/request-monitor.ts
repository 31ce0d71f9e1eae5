import type { NextFunction, Request, Response } from 'express';
import type { Logger } from 'pino';
import type { Metrics } from '../metrics/metrics.js';

/** The status of a request whose client left before the response, as nginx logs it. */
const CLIENT_CLOSED_STATUS = 499;

/**
 * Logs and measures every request by its route pattern, and never by its URL, headers or client
 * address: those hold coordinates, search terms, record ids and tokens.
 */
export function createRequestMonitor(logger: Logger, metrics: Metrics) {
  return (request: Request, response: Response, next: NextFunction) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const { method } = request;
      const route: string | null = request.route?.path ?? null;
      const statusCode = response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS;
      // `ErrorFilter` sets it.
      const errorCode: string | undefined = response.locals.errorCode;

      const labels = { method, route: route ?? '', status: statusCode };
      metrics.requestDuration.observe(labels, durationMs / 1000);
      if (errorCode) metrics.requestErrors.inc({ error_code: errorCode });

      const line = { method, route, statusCode, errorCode, durationMs: Math.round(durationMs) };
      if (statusCode >= 500) logger.error(line, 'request failed');
      else logger.info(line, 'request completed');
    });
    next();
  };
}
