import { AsyncLocalStorage } from 'node:async_hooks';
import { once } from 'node:events';
import type { NextFunction, Request, Response } from 'express';
import { estimateSkin, type SkinEstimate } from '../src/analysis/estimate/estimate-skin.js';
import type { Confidence } from '../src/common/skin-options.js';
import {
  type Reading,
  RETAKE_REASONS,
  type ScoreReading,
  SkinModel,
  type SkinModelResult,
  type SkinModelStatus,
} from '../src/skin-model/skin-model.js';

/** With the default `uncertainty` of 0, the estimate passes every score through unchanged. */
export function createFakeReading({ acne = 46, uncertainty = 0 } = {}): Reading {
  const createScore = (value: number, confidence: Confidence, zones: ScoreReading['zones']) => ({
    value,
    uncertainty,
    confidence,
    zones,
  });
  return {
    modelVersion: 'fake',
    skinType: 'combination',
    tone: 4,
    scores: {
      acne: createScore(acne, 'medium', { left_cheek: acne + 12, right_cheek: acne, chin: acne }),
      spots: createScore(12, 'medium', { left_cheek: 14, right_cheek: 10 }),
      redness: createScore(9, 'medium', { nose: 12 }),
      wrinkles: createScore(6, 'high', { forehead: 6 }),
      pores: createScore(31, 'medium', { forehead: 30, nose: 44 }),
      dehydration: createScore(10, 'low', { left_cheek: 10, right_cheek: 10 }),
      dark_circles: createScore(27, 'high', { under_eye: 27 }),
      texture: createScore(72, 'medium', { forehead: 72 }),
      oiliness: createScore(58, 'low', { forehead: 58 }),
    },
    hiddenScores: {},
    coveredZones: [],
  };
}

/** The estimate of a first analysis of the fake reading. */
export function createFakeMeasurements(): SkinEstimate {
  const createdAt = new Date().toISOString();
  return estimateSkin({ createdAt, readings: [createFakeReading()], history: [], answers: null });
}

const uncertainReading = createFakeReading({ uncertainty: 6 });

/** The reading for each value of `x-fake-skin-result`. */
const READINGS: Partial<Record<string, Reading>> = {
  combination: createFakeReading(),
  acne_increased: createFakeReading({ acne: 66 }),
  uncertain: uncertainReading,
  uncertain_acne_increased: createFakeReading({ acne: 74, uncertainty: 6 }),
  overhead_light: {
    ...uncertainReading,
    scores: { ...uncertainReading.scores, dark_circles: null },
    hiddenScores: { dark_circles: 'overhead_light' },
  },
};

let photoCount = 0;

/** Two uncertain readings that are equal count as one photo, so each differs imperceptibly. */
function makeDistinct(reading: Reading): Reading {
  const { oiliness } = reading.scores;
  if (!oiliness?.uncertainty) return reading;
  photoCount += 1;
  const uncertainty = oiliness.uncertainty + photoCount * 1e-9;
  return { ...reading, scores: { ...reading.scores, oiliness: { ...oiliness, uncertainty } } };
}

const requestedResultName = new AsyncLocalStorage<string | undefined>();

/** Express middleware that exposes `x-fake-skin-result` to {@link FakeSkinModel}. */
export function readFakeResultHeader(request: Request, _response: Response, next: NextFunction) {
  requestedResultName.run(request.header('x-fake-skin-result'), next);
}

/** Handles requests that carry `x-fake-skin-result`, and passes all others to `realModel`. */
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
    const reading = name && READINGS[name];
    if (reading) return { status: 'measured', reading: makeDistinct(reading) };
    if (name !== 'timeout') throw new Error(`Unknown x-fake-skin-result value: ${name}`);
    if (!signal.aborted) await once(signal, 'abort');
    throw signal.reason;
  }

  getStatus(): SkinModelStatus {
    return (
      this.realModel?.getStatus() ?? { pendingCount: 0, isResponsive: true, replacedWorkerCount: 0 }
    );
  }

  async stop(): Promise<void> {
    await this.realModel?.stop();
  }
}
