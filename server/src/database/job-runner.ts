import { Injectable, Logger } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { SchedulerRegistry } from '@nestjs/schedule';
import { listDecoratedMethods } from '../common/decorators/list-decorated-methods.js';
import { Metrics } from '../metrics/metrics.js';
import { Database } from './database.js';
import { Job } from './job.decorator.js';

/** Runs the `@Job` methods. A job waits for the write lock like a request, and never overlaps itself. */
@Injectable()
export class JobRunner {
  private readonly logger = new Logger(JobRunner.name);
  private readonly runningJobNames = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
    private readonly metrics: Metrics,
    private readonly scheduler: SchedulerRegistry,
  ) {}

  listJobs() {
    return listDecoratedMethods(this.discovery, Job);
  }

  scheduleJobs(): void {
    for (const { name, metadata, invoke } of this.listJobs()) {
      const interval = setInterval(() => void this.runJob(name, invoke), metadata.intervalMs);
      this.scheduler.addInterval(name, interval);
    }
  }

  private async runJob(name: string, invoke: () => unknown): Promise<void> {
    if (this.runningJobNames.has(name)) return;
    this.runningJobNames.add(name);
    try {
      await this.database.runWhenWritable(invoke);
    } catch (error) {
      this.metrics.jobFailures.inc({ name });
      this.logger.error({ err: error, job: name }, 'job failed');
    } finally {
      this.runningJobNames.delete(name);
    }
  }
}
