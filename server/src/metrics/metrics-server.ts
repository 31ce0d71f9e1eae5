import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { Inject, Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { collectDefaultMetrics } from 'prom-client';
import { CONFIG, type Config } from '../config/config.js';
import { Metrics } from './metrics.js';

/**
 * Serves the metrics on a port of their own. On the API's port, a check of the client's address
 * would admit everyone behind a proxy.
 */
@Injectable()
export class MetricsServer implements BeforeApplicationShutdown {
  private readonly logger = new Logger(MetricsServer.name);
  server?: Server;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly metrics: Metrics,
  ) {}

  async listen(): Promise<void> {
    if (this.config.METRICS_PORT === undefined) return;
    const { registry } = this.metrics;
    collectDefaultMetrics({ register: registry });
    this.server = createServer(async (request, response) => {
      if (request.url !== '/metrics') return void response.writeHead(404).end();
      try {
        const text = await registry.metrics();
        response.writeHead(200, { 'Content-Type': registry.contentType }).end(text);
      } catch (error) {
        this.logger.error({ err: error }, 'metrics collection failed');
        response.writeHead(500).end();
      }
    });
    await once(this.server.listen(this.config.METRICS_PORT, this.config.METRICS_HOST), 'listening');
  }

  beforeApplicationShutdown(): void {
    this.server?.close().closeAllConnections();
  }
}
