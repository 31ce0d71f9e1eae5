import { alignFace } from './face/align-face.js';
import type { FaceNetworks } from './face/face-networks.js';
import { locateLandmarks } from './face/locate-landmarks.js';
import { segmentSkin } from './face/segment-skin.js';
import { decodePhoto } from './image/decode-photo.js';
import { measureSkin } from './metrics/measure-skin.js';
import { MODEL_PARAMETERS } from './parameters.js';
import { scoreMeasurements } from './score-measurements.js';
import type { SkinModelResult } from './skin-model.js';
import { computeQuantile } from './statistics.js';

export async function analyzePhoto(
  networks: FaceNetworks,
  photo: Uint8Array,
): Promise<SkinModelResult> {
  const image = await decodePhoto(photo);
  if (typeof image === 'string') return { status: 'undecodable', reason: image };
  const samples = image.data.filter((_, index) => index % 101 === 0);
  if (computeQuantile(samples, 0.99) < 110) return { status: 'retake', reason: 'poor_light' };
  const landmarks = locateLandmarks(networks, image);
  if (typeof landmarks === 'string') return { status: 'retake', reason: landmarks };
  const skin = segmentSkin(alignFace(image, landmarks));
  if (!skin.zones.left_cheek && !skin.zones.right_cheek)
    return { status: 'retake', reason: 'face_covered' };
  return {
    status: 'measured',
    measurements: scoreMeasurements(measureSkin(skin), MODEL_PARAMETERS),
  };
}
