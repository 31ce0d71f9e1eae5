import type { Confidence, ScoreKey, SkinType, Zone } from '../common/skin-options.js';

/** Reasons for asking the user to take another photo. */
export const RETAKE_REASONS = [
  'no_face',
  'multiple_faces',
  'poor_light',
  'too_far',
  'blurred',
  'head_turned',
  'overexposed',
  'uneven_light',
  'black_and_white',
  'face_covered',
  'backlit',
  'filtered',
] as const;
export type RetakeReason = (typeof RETAKE_REASONS)[number];

/** Reasons why the bytes are not a usable JPEG. */
export type DecodeFailure = 'photo_not_jpeg' | 'photo_corrupt' | 'photo_too_many_pixels';

export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

/** Reasons why an accepted photo does not show a score. */
export const HIDDEN_REASONS = [
  'covered',
  'overhead_light',
  'side_light',
  'bright_light',
  'colored_light',
  'low_detail',
] as const;
export type HiddenReason = (typeof HIDDEN_REASONS)[number];

export interface ScoreReading {
  /** An integer from 0 (none) to 100. For texture, 100 is the smoothest skin. */
  value: number;
  /** The standard deviation of `value` under this photo's conditions, in points; 0 is exact. */
  uncertainty: number;
  /** How directly a photo shows this score on this skin. */
  confidence: Confidence;
  /** The value in each zone where the score was measured. */
  zones: Partial<Record<Zone, number>>;
}

/** What one photo shows. It holds no pixels or landmarks. */
export interface Reading {
  modelVersion: string;
  /** Both are guesses, which follow the light as much as the skin. */
  skinType: SkinType;
  /** Fitzpatrick class, from 1 to 6. */
  tone: number;
  scores: Record<ScoreKey, ScoreReading | null>;
  /** The reason for each score that is `null`. */
  hiddenScores: Partial<Record<ScoreKey, HiddenReason>>;
  /** Zones hidden by hair, a beard or glasses, and therefore not scored. */
  coveredZones: Zone[];
}

export type SkinModelResult =
  | { status: 'measured'; reading: Reading }
  | { status: 'retake'; reason: RetakeReason }
  | { status: 'undecodable'; reason: DecodeFailure }
  | { status: 'queue_full' };

export interface SkinModelStatus {
  /** Photos that are being analysed or wait for a worker. */
  pendingCount: number;
  /** False from the replacement of a hung worker until a worker completes a task. */
  isResponsive: boolean;
  replacedWorkerCount: number;
}

export abstract class SkinModel {
  /** Resolves once the model can analyse a photo without a start-up delay. */
  abstract start(): Promise<void>;

  /** Rejects when `signal` aborts. Neither `photo` nor anything derived from it is retained. */
  abstract analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult>;

  abstract getStatus(): SkinModelStatus;

  abstract stop(): Promise<void>;
}
