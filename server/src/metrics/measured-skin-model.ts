import { SkinModel, type SkinModelResult, type SkinModelStatus } from '../skin-model/skin-model.js';
import type { Metrics } from './metrics.js';

/** Reports the queue and the results of `model`. */
export class MeasuredSkinModel extends SkinModel {
  constructor(
    private readonly model: SkinModel,
    private readonly metrics: Metrics,
  ) {
    super();
    metrics.addGauge(
      'vico_skin_model_pending_photos',
      'Photos that a worker is analysing or that wait for one.',
      () => model.getStatus().pendingCount,
    );
    metrics.addGauge(
      'vico_skin_model_replaced_workers',
      'Hung workers that were replaced since the start.',
      () => model.getStatus().replacedWorkerCount,
    );
  }

  start(): Promise<void> {
    return this.model.start();
  }

  async analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult> {
    const result = await this.model.analyze(photo, signal);
    const reason = 'reason' in result ? result.reason : '';
    this.metrics.modelResults.inc({ status: result.status, reason });
    return result;
  }

  getStatus(): SkinModelStatus {
    return this.model.getStatus();
  }

  stop(): Promise<void> {
    return this.model.stop();
  }
}
