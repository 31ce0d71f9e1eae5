import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { SchedulerRegistry } from '@nestjs/schedule';
import { listDecoratedMethods } from '../common/decorators/list-decorated-methods.js';
import { Metrics } from '../metrics/metrics.js';
import { Database } from './database.js';
import { Job } from './job.decorator.js';

/** Runs the `@Job` methods. A job waits for the write lock like a request, and never overlaps itself. */
@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly runningJobNames = new Set<string>();
  private isStopped = false;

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

  onModuleDestroy(): void {
    this.isStopped = true;
  }

  private async runJob(name: string, invoke: () => unknown): Promise<void> {
    if (this.isStopped || this.runningJobNames.has(name)) return;
    this.runningJobNames.add(name);
    try {
      await this.database.runWhenWritable(invoke);
    } catch (error) {
      // A shutdown interrupts the running jobs, which repeat after the next start.
      if (this.isStopped) return;
      this.metrics.jobFailures.inc({ name });
      this.logger.error({ err: error, job: name }, 'job failed');
    } finally {
      this.runningJobNames.delete(name);
    }
  }
}
