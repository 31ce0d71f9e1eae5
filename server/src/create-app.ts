import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import { Logger } from 'nestjs-pino';
import type { Adapters } from './adapters.module.js';
import { CONTENT_SECURITY_POLICY, mountAdmin } from './admin/mount-admin.js';
import { AppModule } from './app.module.js';
import type { Config } from './config/config.js';
import { Database } from './database/database.js';
import { JobRunner } from './database/job-runner.js';
import { RevocationsService } from './database/revocations/revocations.service.js';
import { HttpAdapter } from './http/http-adapter.js';
import { JSON_BODY_LIMIT_BYTES } from './http/limits.js';
import { createLogger } from './http/logging.js';
import { createRequestMonitor } from './http/request-monitor.js';
import { MetricsServer } from './metrics/metrics-server.js';
import { Metrics } from './metrics/metrics.js';

/** Keeps personal data out of proxies and the phone's HTTP cache. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Builds the application that the production entry, the dev entry and the tests all run. */
export async function createApp(
  config: Config,
  adapters: Adapters,
): Promise<NestExpressApplication> {
  const logger = createLogger(config.LOG_LEVEL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config, adapters, logger),
    new HttpAdapter(),
    { bodyParser: false, abortOnError: false, logger: false },
  );
  app.useLogger(app.get(Logger));
  app.get(Database).disableBlockingWaits();
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(createRequestMonitor(logger, app.get(Metrics)), disableCaching, compression());
  app.useSecurityHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  mountAdmin(app);
  app.useBodyParser('json', { limit: JSON_BODY_LIMIT_BYTES });
  return app;
}

/** Starts the jobs and serves requests. */
export async function startServer(app: NestExpressApplication, port: number, host?: string) {
  await app.init();
  // The database may be a backup that was copied into place without the restore command.
  app.get(RevocationsService).reapplyLostRevocations();
  app.get(JobRunner).scheduleJobs();
  await app.get(MetricsServer).listen();
  return host ? app.listen(port, host) : app.listen(port);
}
