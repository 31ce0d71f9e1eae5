import { AsyncLocalStorage } from 'node:async_hooks';
import { once } from 'node:events';
import type { NextFunction, Request, Response } from 'express';
import {
  RETAKE_REASONS,
  type SkinMeasurements,
  SkinModel,
  type SkinModelResult,
} from '../src/skin-model/skin-model.js';

export function createFakeMeasurements(acneSeverity = 46): SkinMeasurements {
  return {
    modelVersion: 'fake',
    skinType: 'combination',
    tone: 4,
    texture: 72,
    oiliness: 58,
    concerns: {
      acne: {
        severity: acneSeverity,
        confidence: 'medium',
        zones: { left_cheek: acneSeverity + 12, right_cheek: acneSeverity, chin: acneSeverity },
      },
      spots: { severity: 12, confidence: 'medium', zones: { left_cheek: 14, right_cheek: 10 } },
      redness: { severity: 9, confidence: 'medium', zones: { nose: 12 } },
      wrinkles: { severity: 6, confidence: 'high', zones: { forehead: 6 } },
      pores: { severity: 31, confidence: 'medium', zones: { forehead: 30, nose: 44 } },
      dehydration: { severity: 10, confidence: 'low', zones: { left_cheek: 10, right_cheek: 10 } },
      dark_circles: { severity: 27, confidence: 'high', zones: { under_eye: 27 } },
    },
    coveredZones: [],
  };
}

const requestedResultName = new AsyncLocalStorage<string | undefined>();

/** Express middleware that exposes `x-fake-skin-result` to {@link FakeSkinModel}. */
export function readFakeResultHeader(request: Request, _response: Response, next: NextFunction) {
  requestedResultName.run(request.header('x-fake-skin-result'), next);
}

/** Answers requests that carry `x-fake-skin-result`, and passes all others to `realModel`. */
export class FakeSkinModel extends SkinModel {
  constructor(private readonly realModel?: SkinModel) {
    super();
  }

  async start(): Promise<void> {
    await this.realModel?.start();
  }

  async analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult> {
    const name = requestedResultName.getStore();
    if (name === undefined && this.realModel) return this.realModel.analyze(photo, signal);

    const reason = RETAKE_REASONS.find((retakeReason) => retakeReason === name);
    if (reason) return { status: 'retake', reason };
    switch (name) {
      case 'combination':
        return { status: 'measured', measurements: createFakeMeasurements() };
      case 'acne_increased':
        return { status: 'measured', measurements: createFakeMeasurements(66) };
      case 'timeout':
        if (!signal.aborted) await once(signal, 'abort');
        throw signal.reason;
      default:
        throw new Error(`Unknown x-fake-skin-result value: ${name}`);
    }
  }

  async stop(): Promise<void> {
    await this.realModel?.stop();
  }
}
