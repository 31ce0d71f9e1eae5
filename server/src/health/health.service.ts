import { statfs } from 'node:fs/promises';
import { HttpStatus, Injectable } from '@nestjs/common';
import { MEMORY_PATH } from '../database/database-file.js';
import { Database } from '../database/database.js';
import { ErasureService } from '../database/erasure/erasure.service.js';
import { RetryLaterException } from '../http/retry-later.exception.js';
import { Metrics } from '../metrics/metrics.js';
import { SkinModel } from '../skin-model/skin-model.js';

const MIN_FREE_DISK_BYTES = 16 * 1024 * 1024;

/** A quota or a failing disk shows only in a write's error, which counts for this long. */
const STORAGE_ERROR_DURATION_MS = 60_000;

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly skinModel: SkinModel,
    erasure: ErasureService,
    metrics: Metrics,
  ) {
    metrics.addGauge(
      'vico_last_erasure_timestamp_seconds',
      'Rows deleted before this time have left no trace in the database files.',
      () => erasure.getLastErasureTime() / 1000,
    );
    metrics.addGauge('vico_disk_free_bytes', "Free space on the database's disk.", () =>
      this.getFreeDiskBytes(),
    );
  }

  /** Throws a 503 error that names every problem. */
  async assertHealthy(): Promise<void> {
    this.database.checkConnection();
    const isDiskFull = (await this.getFreeDiskBytes()) < MIN_FREE_DISK_BYTES;
    const hasWriteFailed =
      Date.now() - this.database.lastStorageErrorTime < STORAGE_ERROR_DURATION_MS;
    const problems = [
      isDiskFull && 'The disk is full.',
      hasWriteFailed && 'A recent write to the disk failed.',
      !this.skinModel.getStatus().isResponsive && 'The skin model is not responding.',
    ].filter(Boolean);
    if (problems.length === 0) return;

    throw new RetryLaterException({
      status: HttpStatus.SERVICE_UNAVAILABLE,
      errorCode: 'unhealthy',
      message: problems.join(' '),
      retryAfterSeconds: 10,
    });
  }

  private async getFreeDiskBytes(): Promise<number> {
    const { path } = this.database;
    if (path === MEMORY_PATH) return Infinity;
    const { bavail, bsize } = await statfs(path);
    return bavail * bsize;
  }
}
