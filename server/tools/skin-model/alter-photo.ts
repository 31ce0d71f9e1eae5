import sharp, { type Sharp } from 'sharp';
import { SkinCanvas } from '../../dev/synthetic-face/skin-canvas.js';
import { paintSkinFeatures, type SkinFeatures } from '../../dev/synthetic-face/skin-features.js';
import { getFaceTransform } from '../../src/skin-model/face/align-face.js';
import { EYE_MIDPOINT } from '../../src/skin-model/face/face-grid.js';
import type { FaceNetworks } from '../../src/skin-model/face/face-networks.js';
import { locateLandmarks } from '../../src/skin-model/face/locate-landmarks.js';
import { decodePhoto } from '../../src/skin-model/image/decode-photo.js';
import {
  type RgbImage,
  type Similarity,
  transformPoint,
} from '../../src/skin-model/image/rgb-image.js';

export interface LocatedFace {
  subjectId: string;
  image: RgbImage;
  /** Maps millimetres, with the origin midway between the eyes, to photo pixels. */
  toPhoto: Similarity;
}

const JPEG_QUALITY = 92;

export function openImage({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function encodeJpeg(image: Sharp, quality = JPEG_QUALITY): Promise<Buffer> {
  return image.jpeg({ quality }).toBuffer();
}

export async function locateFace(
  networks: FaceNetworks,
  photo: Uint8Array,
  subjectId: string,
): Promise<LocatedFace> {
  const image = await decodePhoto(photo);
  if (typeof image === 'string')
    throw new Error(`Cannot decode a photo of ${subjectId}: ${image}.`);
  const landmarks = locateLandmarks(networks, image);
  if (typeof landmarks === 'string')
    throw new Error(`Cannot align a photo of ${subjectId}: ${landmarks}.`);
  const toPhoto = getFaceTransform(landmarks);
  return {
    subjectId,
    image,
    toPhoto: { ...toPhoto, origin: transformPoint(toPhoto, EYE_MIDPOINT) },
  };
}

/** Paints the same marks on every photo of a subject. */
export function paintFace(face: LocatedFace, features: SkinFeatures): Promise<Buffer> {
  const canvas = new SkinCanvas(face.image, face.toPhoto);
  paintSkinFeatures(canvas, features, face.subjectId);
  return encodeJpeg(openImage(canvas.toImage()));
}
