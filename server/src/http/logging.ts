import { LoggerModule } from 'nestjs-pino';
import { pino, type Logger as PinoLogger } from 'pino';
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
 * Sends the output of Nest's `Logger` to `logger`. `createRequestMonitor` replaces the module's own
 * middleware, which runs after the body parser and would miss the requests that the parser rejects.
 */
export function createLoggerModule(logger: PinoLogger) {
  return LoggerModule.forRoot({ pinoHttp: { logger }, forRoutes: [] });
}
