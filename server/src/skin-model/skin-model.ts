import type { ConcernKey, Confidence, SkinType, Zone } from '../common/skin-options.js';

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
] as const;
export type RetakeReason = (typeof RETAKE_REASONS)[number];

/** Reasons why the bytes are not a usable JPEG. */
export type DecodeFailure = 'photo_not_jpeg' | 'photo_corrupt' | 'photo_too_many_pixels';

export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

export interface ConcernMeasurement {
  /** An integer from 0 (none) to 100. */
  severity: number;
  confidence: Confidence;
  /** Intensity from 0 to 100 in each zone where the concern was measured. */
  zones: Partial<Record<Zone, number>>;
}

export interface SkinMeasurements {
  modelVersion: string;
  skinType: SkinType;
  /** Fitzpatrick class, from 1 to 6. */
  tone: number;
  /** An integer from 0 to 100; 100 is the smoothest skin. */
  texture: number;
  /** An integer from 0 (no shine) to 100. */
  oiliness: number;
  /** `null` when every zone of the concern was covered, or too bright to show it. */
  concerns: Record<ConcernKey, ConcernMeasurement | null>;
  /** Zones hidden by hair, a beard or glasses, and therefore not scored. */
  coveredZones: Zone[];
}

export type SkinModelResult =
  | { status: 'measured'; measurements: SkinMeasurements }
  | { status: 'retake'; reason: RetakeReason }
  | { status: 'undecodable'; reason: DecodeFailure }
  | { status: 'queue_full' };

export abstract class SkinModel {
  /** Resolves once the model can answer without a start-up delay. */
  abstract start(): Promise<void>;

  /** Rejects when `signal` aborts. Neither `photo` nor anything derived from it is retained. */
  abstract analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult>;

  abstract stop(): Promise<void>;
}
