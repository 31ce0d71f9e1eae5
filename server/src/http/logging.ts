import type { Request, Response } from 'express';
import { LoggerModule } from 'nestjs-pino';
import { pino, type Logger as PinoLogger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Config } from '../config/config.js';

/** Nest logs each route and controller under these contexts at every start. */
const ROUTE_MAPPING_CONTEXTS = ['RoutesResolver', 'RouterExplorer'];

/** The process's one log, as JSON lines on standard output. */
export function createLogger(level: Config['LOG_LEVEL']): PinoLogger {
  return pino({
    level,
    base: null,
    hooks: {
      logMethod(parameters, writeLine) {
        const { context = '' } = parameters[0] as { context?: string };
        if (!ROUTE_MAPPING_CONTEXTS.includes(context)) writeLine.apply(this, parameters);
      },
    },
  });
}

/**
 * Sends the output of Nest's `Logger` to `logger`. The module's own middleware is off, because it
 * runs after the body parser and would miss the requests that the parser rejects.
 */
export function createLoggerModule(logger: PinoLogger) {
  return LoggerModule.forRoot({ pinoHttp: { logger }, forRoutes: [] });
}

function describeRequest(request: Request, response: Response, log: { responseTime: number }) {
  return {
    method: request.method,
    route: request.route?.path ?? null,
    statusCode: response.statusCode,
    durationMs: log.responseTime,
  };
}

/**
 * Logs the route pattern and never the URL, headers or client address: those hold coordinates,
 * search terms, record ids and tokens.
 */
export function createRequestLogger(logger: PinoLogger) {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, log) => describeRequest(request, response, log),
  });
}
