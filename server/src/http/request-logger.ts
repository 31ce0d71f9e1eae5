import type { Request, Response } from 'express';
import type { DestinationStream } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Config } from '../config/config.js';

/**
 * Logs the route pattern and never the URL, headers or client address: those hold coordinates,
 * search terms, record ids and tokens.
 */
export function createRequestLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream) {
  const describeRequest = (
    request: Request,
    response: Response,
    log: { responseTime: number },
  ) => ({
    method: request.method,
    route: request.route?.path ?? null,
    statusCode: response.statusCode,
    durationMs: log.responseTime,
  });
  return pinoHttp<Request, Response>(
    {
      level,
      base: null,
      quietReqLogger: true,
      quietResLogger: true,
      customSuccessObject: describeRequest,
      customErrorObject: (request, response, _error, log) =>
        describeRequest(request, response, log),
    },
    destination,
  );
}
