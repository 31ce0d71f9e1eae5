import { alignFace } from './face/align-face.js';
import type { FaceNetworks } from './face/face-networks.js';
import { locateLandmarks } from './face/locate-landmarks.js';
import { segmentSkin } from './face/segment-skin.js';
import { decodePhoto } from './image/decode-photo.js';
import type { RgbImage } from './image/rgb-image.js';
import { withScratchMemory } from './image/scratch-memory.js';
import { measureSkin, type RawMeasurements } from './metrics/measure-skin.js';
import { findRetakeReason, isFrameDark } from './quality/check-quality.js';
import { measureFrame } from './quality/measure-frame.js';
import { measurePhotoConditions } from './quality/photo-conditions.js';
import { MODEL_PARAMETERS } from './scoring/parameters.js';
import { scoreMeasurements } from './scoring/score-measurements.js';
import type { SkinModelResult } from './skin-model.js';

export type PhotoMeasurement =
  | { status: 'measured'; raw: RawMeasurements }
  | Extract<SkinModelResult, { status: 'retake' | 'undecodable' }>;

function measureImage(networks: FaceNetworks, image: RgbImage): PhotoMeasurement {
  const frame = measureFrame(image);
  if (isFrameDark(frame)) return { status: 'retake', reason: 'poor_light' };

  const landmarks = locateLandmarks(networks, image);
  if (typeof landmarks === 'string') return { status: 'retake', reason: landmarks };

  const skin = segmentSkin(alignFace(image, landmarks));
  const conditions = measurePhotoConditions(skin);
  const reason = findRetakeReason(conditions, frame);
  if (reason) return { status: 'retake', reason };

  if (!skin.zones.left_cheek && !skin.zones.right_cheek)
    return { status: 'retake', reason: 'face_covered' };
  return { status: 'measured', raw: measureSkin(skin, conditions) };
}

/** Every step that reads pixels. None of them depends on the calibration. */
export async function measurePhoto(
  networks: FaceNetworks,
  photo: Uint8Array,
): Promise<PhotoMeasurement> {
  const image = await decodePhoto(photo);
  if (typeof image === 'string') return { status: 'undecodable', reason: image };
  return withScratchMemory(() => measureImage(networks, image));
}

export async function analyzePhoto(
  networks: FaceNetworks,
  photo: Uint8Array,
): Promise<SkinModelResult> {
  const result = await measurePhoto(networks, photo);
  if (result.status !== 'measured') return result;
  return { status: 'measured', reading: scoreMeasurements(result.raw, MODEL_PARAMETERS) };
}
