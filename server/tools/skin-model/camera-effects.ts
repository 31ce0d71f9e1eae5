import { encodeSrgb, type Rgb } from '../../dev/synthetic-face/encode-srgb.js';
import { decodeSrgb } from '../../src/skin-model/image/color.js';
import {
  invertSimilarity,
  type Point,
  type RgbImage,
  transformPoint,
} from '../../src/skin-model/image/rgb-image.js';
import { computeRamp } from '../../src/skin-model/statistics.js';
import { encodeJpeg, type LocatedFace, openImage } from './alter-photo.js';

export type Effect = (face: LocatedFace) => Promise<Buffer>;

/** `curve` maps encoded samples from 0 to 1, as a camera's rendering does. */
function applyToneCurve(image: RgbImage, curve: (sample: number) => number): Promise<Buffer> {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, sample) => 255 * curve(sample / 255));
  return encodeJpeg(openImage({ ...image, data: image.data.map((sample) => table[sample]!) }));
}

/** Multiplies linear light by `getGains` of each position, in millimetres from between the eyes. */
function relight({ image, toPhoto }: LocatedFace, getGains: (position: Point) => Rgb) {
  const toFace = invertSimilarity(toPhoto);
  const data = new Uint8Array(image.data.length);
  for (let pixel = 0; pixel < image.width * image.height; pixel++) {
    const position = { x: pixel % image.width, y: Math.floor(pixel / image.width) };
    const gains = getGains(transformPoint(toFace, position));
    for (let channel = 0; channel < 3; channel++) {
      const index = 3 * pixel + channel;
      data[index] = encodeSrgb(decodeSrgb(image.data[index]!) * gains[channel]!);
    }
  }
  return encodeJpeg(openImage({ ...image, data }));
}

function getGaussian(offsetX: number, offsetY: number): number {
  return Math.exp(-(offsetX ** 2 + offsetY ** 2) / 2);
}

/** Light that reaches a shadow has bounced off skin, so red loses less. */
function getShadowGains(stops: number, shadowStops: number): Rgb {
  return [0.9, 1, 1.03].map((share) => 2 ** (stops - share * shadowStops)) as [...Rgb];
}

/** A ceiling lamp: shadows in the eye sockets and below the nose and lip, and a darker jaw. */
function getOverheadGains({ x, y }: Point): Rgb {
  const sockets = getGaussian((Math.abs(x) - 29) / 16, (y + 1) / 11);
  const belowNose = getGaussian(x / 13, (y - 55) / 7);
  const belowLip = getGaussian(x / 16, (y - 86) / 5);
  const jaw = computeRamp(y, 25, 110);
  return getShadowGains(0.2, 0.9 * sockets + belowNose + 0.6 * belowLip + 0.8 * jaw);
}

/** A window at one side: the far half of the face is darker, with the shadow of the nose on it. */
function getSideGains({ x, y }: Point): Rgb {
  const besideNose = getGaussian((x - 15) / 7, (y - 22) / 20);
  return getShadowGains(0.25, 0.9 * computeRamp(x, -45, 55) + 0.5 * besideNose);
}

/** A warm lamp on one side of the face and daylight on the other. */
function getMixedGains({ x, y }: Point): Rgb {
  const warmth = 2 * computeRamp(x - y / 3, -70, 70) - 1;
  return [Math.exp(0.1 * warmth), 1, Math.exp(-0.18 * warmth)];
}

/** Replaces each sample with a blurred one, the more so the smaller their difference is. */
async function smoothFlatAreas(image: RgbImage, sigma: number, edge: number, strength: number) {
  const blurred = await openImage(image).blur(sigma).raw().toBuffer();
  const data = image.data.map((sample, index) => {
    const difference = blurred[index]! - sample;
    return Math.round(sample + strength * difference * Math.exp(-((difference / edge) ** 2)));
  });
  return encodeJpeg(openImage({ ...image, data }));
}

/**
 * What phones and rooms do to a photo. Tone curves, filters and saturation act on encoded samples,
 * and shadows are drawn by position, so none of them shares the model's assumptions.
 */
export const CAMERA_EFFECTS: Record<string, Effect> = {
  'S-curve': ({ image }) =>
    applyToneCurve(image, (sample) => sample - 0.05 * Math.sin(2 * Math.PI * sample)),
  'lifted shadows': ({ image }) => applyToneCurve(image, (sample) => 0.03 + 0.97 * sample ** 0.8),
  sharpening: ({ image }) => encodeJpeg(openImage(image).sharpen({ sigma: 1, m1: 0.7, m2: 1.5 })),
  denoising: ({ image }) => encodeJpeg(openImage(image).median(3)),
  'saturation +25%': ({ image }) => encodeJpeg(openImage(image).modulate({ saturation: 1.25 })),
  'saturation -20%': ({ image }) => encodeJpeg(openImage(image).modulate({ saturation: 0.8 })),
  'mixed white balance': (face) => relight(face, getMixedGains),
  'top light': (face) => relight(face, getOverheadGains),
  'side light': (face) => relight(face, getSideGains),
};

/** Changes of exposure, white balance, framing and encoding. */
export const CAPTURE_EFFECTS: Record<string, Effect> = {
  '+0.5 EV': (face) => relight(face, () => getShadowGains(0.5, 0)),
  '-0.5 EV': (face) => relight(face, () => getShadowGains(-0.5, 0)),
  'warm cast': (face) => relight(face, () => [1.08, 0.99, 0.86]),
  'cool cast': (face) => relight(face, () => [0.94, 1.01, 1.13]),
  'JPEG 60': ({ image }) => encodeJpeg(openImage(image), 60),
  '5 degrees': ({ image }) => encodeJpeg(openImage(image).rotate(5, { background: '#808080' })),
  mirror: ({ image }) => encodeJpeg(openImage(image).flop()),
  '0.7x': ({ image }) => encodeJpeg(openImage(image).resize(Math.round(image.width * 0.7))),
};

/** Each should be rejected with the retake reason that is its key. The last is -2 EV. */
export const REJECTED_EFFECTS: Record<string, Effect> = {
  filtered: ({ image, toPhoto }) => smoothFlatAreas(image, 1.5 * toPhoto.scale, 30, 0.9),
  backlit: (face) => {
    const data = face.image.data.map((sample) => encodeSrgb(0.12 + 0.4 * decodeSrgb(sample)));
    return relight({ ...face, image: { ...face.image, data } }, ({ x, y }) =>
      getShadowGains(Math.hypot(x / 85, (y - 20) / 125) > 1 ? 1.5 : 0, 0),
    );
  },
  poor_light: (face) => relight(face, () => getShadowGains(-2, 0)),
};
