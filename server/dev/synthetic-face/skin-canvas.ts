import { decodeSrgb } from '../../src/skin-model/image/color.js';
import {
  invertSimilarity,
  type Point,
  type RgbImage,
  type Similarity,
  transformPoint,
} from '../../src/skin-model/image/rgb-image.js';
import { encodeSrgb, type Rgb } from './encode-srgb.js';

/** An elliptical patch in millimetres, with the origin midway between the eyes. */
export interface Patch extends Point {
  radiusX: number;
  radiusY: number;
  /** Radians, clockwise on screen. */
  angle?: number;
}

/** Paints on a copy of a photo, in linear light. */
export class SkinCanvas {
  private readonly light: Float32Array;

  /** `toPhoto` maps millimetres, with the origin midway between the eyes, to photo pixels. */
  constructor(
    private readonly photo: RgbImage,
    private readonly toPhoto: Similarity,
  ) {
    this.light = new Float32Array(photo.data.length);
    for (let index = 0; index < this.light.length; index++) {
      this.light[index] = decodeSrgb(photo.data[index]!);
    }
  }

  /** Adds a pigment or a shadow with an optical density of `amount * absorbance` at the centre. */
  absorbLight(patch: Patch, absorbance: Rgb, amount: number): void {
    this.visitPatch(patch, (index, channel, weight) => {
      this.light[index]! *= Math.exp(-amount * absorbance[channel]! * weight);
    });
  }

  /** Adds a white surface reflection of `amount` (linear light) at the centre. */
  reflectLight(patch: Patch, amount: number): void {
    this.visitPatch(patch, (index, _channel, weight) => {
      this.light[index]! += amount * weight;
    });
  }

  /** Encodes the canvas, brightened by `exposure` stops. */
  toImage(exposure = 0): RgbImage {
    const gain = 2 ** exposure;
    const data = new Uint8Array(this.light.length);
    for (let index = 0; index < data.length; index++) {
      data[index] = encodeSrgb(this.light[index]! * gain);
    }
    return { width: this.photo.width, height: this.photo.height, data };
  }

  /** The weight falls smoothly from 1 at the centre to 0 at the patch's edge. */
  private visitPatch(
    patch: Patch,
    visit: (index: number, channel: number, weight: number) => void,
  ): void {
    const { width, height } = this.photo;
    const center = transformPoint(this.toPhoto, patch);
    const { scale, angle } = invertSimilarity({
      ...this.toPhoto,
      angle: this.toPhoto.angle + (patch.angle ?? 0),
    });
    const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
    const reach = Math.max(patch.radiusX, patch.radiusY) / scale;
    const endRow = Math.min(height, center.y + reach);
    const endColumn = Math.min(width, center.x + reach);
    for (let row = Math.max(0, Math.floor(center.y - reach)); row < endRow; row++) {
      for (let column = Math.max(0, Math.floor(center.x - reach)); column < endColumn; column++) {
        const offsetX = column + 0.5 - center.x;
        const offsetY = row + 0.5 - center.y;
        const squaredDistance =
          ((cosine * offsetX - sine * offsetY) / patch.radiusX) ** 2 +
          ((sine * offsetX + cosine * offsetY) / patch.radiusY) ** 2;
        if (squaredDistance >= 1) continue;
        for (let channel = 0; channel < 3; channel++) {
          visit((row * width + column) * 3 + channel, channel, (1 - squaredDistance) ** 2);
        }
      }
    }
  }
}
