import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { encodeSrgb, type Rgb } from '../../dev/synthetic-face/encode-srgb.js';
import { SkinCanvas } from '../../dev/synthetic-face/skin-canvas.js';
import type { AlignedFace } from '../../src/skin-model/face/align-face.js';
import { EYE_MIDPOINT } from '../../src/skin-model/face/face-grid.js';
import { decodeSrgb, getLuminance } from '../../src/skin-model/image/color.js';
import { decodePhoto } from '../../src/skin-model/image/decode-photo.js';
import { type RgbImage, transformPoint } from '../../src/skin-model/image/rgb-image.js';

const JPEG_QUALITY = 92;
const DAYLIGHT_KELVIN = 6500;
/** Dominant wavelengths of the sRGB primaries, in metres. */
const PRIMARY_WAVELENGTHS = [611e-9, 549e-9, 464e-9] as const;
/** Planck's second radiation constant, in metre kelvins. */
const RADIATION_CONSTANT = 1.4388e-2;

export function openImage({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function encodeJpeg(image: Sharp, quality = JPEG_QUALITY): Promise<Buffer> {
  return image.jpeg({ quality }).toBuffer();
}

function applyGains(image: RgbImage, gains: Rgb): Promise<Buffer> {
  const tables = gains.map((gain) =>
    Uint8Array.from({ length: 256 }, (_, sample) => encodeSrgb(decodeSrgb(sample) * gain)),
  );
  const data = image.data.map((sample, index) => tables[index % 3]![sample]!);
  return encodeJpeg(openImage({ ...image, data }));
}

function changeExposure(image: RgbImage, stops: number): Promise<Buffer> {
  return applyGains(image, [2 ** stops, 2 ** stops, 2 ** stops]);
}

/** Relights `image` by Wien's approximation of a black body, at constant luminance. */
function changeColorTemperature(image: RgbImage, kelvin: number): Promise<Buffer> {
  const reciprocalShift = 1 / DAYLIGHT_KELVIN - 1 / (DAYLIGHT_KELVIN + kelvin);
  const [red, green, blue] = PRIMARY_WAVELENGTHS.map((wavelength) =>
    Math.exp((RADIATION_CONSTANT / wavelength) * reciprocalShift),
  ) as [number, number, number];
  const luminance = getLuminance(red, green, blue);
  return applyGains(image, [red / luminance, green / luminance, blue / luminance]);
}

/** Changes to a photo that must not change its scores. */
export const PERTURBATIONS: Record<string, (image: RgbImage) => Promise<Buffer>> = {
  '+0.5 EV': (image) => changeExposure(image, 0.5),
  '-0.5 EV': (image) => changeExposure(image, -0.5),
  '+800 K': (image) => changeColorTemperature(image, 800),
  '-800 K': (image) => changeColorTemperature(image, -800),
  'JPEG 60': (image) => encodeJpeg(openImage(image), 60),
  '5 degrees': (image) => encodeJpeg(openImage(image).rotate(5, { background: '#808080' })),
  mirror: (image) => encodeJpeg(openImage(image).flop()),
  '0.8x': (image) => encodeJpeg(openImage(image).resize(Math.round(image.width * 0.8))),
};

/** A canvas on which synthetic features land on `face`, which was found in `image`. */
export function createFaceCanvas(image: RgbImage, { toPhoto }: AlignedFace): SkinCanvas {
  return new SkinCanvas(image, { ...toPhoto, origin: transformPoint(toPhoto, EYE_MIDPOINT) });
}

export async function readImage(path: string): Promise<RgbImage> {
  const image = await decodePhoto(await readFile(path));
  if (typeof image === 'string') throw new Error(`Cannot decode ${path}: ${image}.`);
  return image;
}
