import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  renderSyntheticFace,
  type SyntheticFaceOptions,
} from '../dev/synthetic-face/render-synthetic-face.js';
import { analyzePhoto, measurePhoto } from '../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../src/skin-model/face/face-networks.js';
import { decodePhoto } from '../src/skin-model/image/decode-photo.js';
import type { RgbImage } from '../src/skin-model/image/rgb-image.js';
import { locateFace } from '../tools/skin-model/alter-photo.js';
import { REJECTED_EFFECTS } from '../tools/skin-model/camera-effects.js';
import { findRetakeReason } from '../src/skin-model/quality/check-quality.js';

const networks = await loadFaceNetworks();
const samplePhoto = await renderSyntheticFace();

async function getOutcome(photo: Uint8Array): Promise<string> {
  const result = await analyzePhoto(networks, photo);
  return 'reason' in result ? result.reason : result.status;
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: 95 }).toBuffer();
}

/** The mean absolute difference between the decoded samples of `photo` and of the sample photo. */
async function measureDecodingError(photo: Uint8Array): Promise<number> {
  const { data: expected } = (await decodePhoto(samplePhoto)) as RgbImage;
  const { data: actual } = (await decodePhoto(photo)) as RgbImage;
  return (
    actual.reduce((sum, sample, index) => sum + Math.abs(sample - expected[index]!), 0) /
    actual.length
  );
}

describe('an ordinary selfie', () => {
  it.each<SyntheticFaceOptions>([
    { tiltDegrees: 15 },
    { zoom: 1.8 },
    { zoom: 0.55 },
    { tone: 6, exposure: -0.5 },
  ])('is measured with %o', async (options) => {
    expect(await getOutcome(await renderSyntheticFace(options))).toBe('measured');
  });

  it('is measured after a webcam crops and compresses it', async () => {
    const frame = await sharp(samplePhoto).resize(640, 480).jpeg({ quality: 60 }).toBuffer();

    expect(await getOutcome(frame)).toBe('measured');
  });
});

describe('a retake', () => {
  it.each<[string, SyntheticFaceOptions]>([
    ['no_face', { faceCount: 0 }],
    ['multiple_faces', { faceCount: 2 }],
    ['poor_light', { exposure: -2 }],
    ['poor_light', { tone: 1, exposure: -2 }],
    ['poor_light', { exposure: -8 }],
    ['overexposed', { exposure: 2 }],
    ['overexposed', { tone: 2, exposure: 1 }],
    ['too_far', { zoom: 0.35 }],
    ['face_covered', { hasMask: true }],
  ])('is requested as %s for %o', async (reason, options) => {
    expect(await getOutcome(await renderSyntheticFace(options))).toBe(reason);
  });

  it('is requested for a blurred photo', async () => {
    expect(await getOutcome(await encodeJpeg(sharp(samplePhoto).blur(4)))).toBe('blurred');
  });

  it.each(['filtered', 'backlit'])('is requested for a %s photo', async (reason) => {
    const face = await locateFace(networks, samplePhoto, 'sample');

    expect(await getOutcome(await REJECTED_EFFECTS[reason](face))).toBe(reason);
  });

  it('is requested as backlit for a dim face before a bright background', async () => {
    const create = { width: 768, height: 200, channels: 3, background: 'white' } as const;
    const dimPhoto = sharp(await renderSyntheticFace({ exposure: -2 }));

    const photo = await encodeJpeg(dimPhoto.composite([{ input: { create }, gravity: 'north' }]));

    expect(await getOutcome(photo)).toBe('backlit');
  });

  it('is requested for a black and white photo', async () => {
    expect(await getOutcome(await encodeJpeg(sharp(samplePhoto).toColourspace('b-w')))).toBe(
      'black_and_white',
    );
  });

  it('is requested when half of the face is in shadow', async () => {
    const background = { r: 0, g: 0, b: 0, alpha: 0.5 };
    const shadow = { create: { width: 384, height: 1024, channels: 4, background } } as const;
    const photo = await encodeJpeg(
      sharp(samplePhoto).composite([{ input: shadow, gravity: 'west' }]),
    );

    expect(await getOutcome(photo)).toBe('uneven_light');
  });

  it.each([{ yawDegrees: -30 }, { yawDegrees: 30 }, { pitchDegrees: 35 }])(
    'is requested for a head turned by %o',
    async (pose) => {
      const result = await measurePhoto(networks, samplePhoto);
      if (result.status !== 'measured')
        throw new Error(`The sample photo returned ${result.reason}.`);
      const frame = { brightestSample: 240, backgroundSample: 220 };

      expect(findRetakeReason({ ...result.raw.conditions, ...pose }, frame)).toBe('head_turned');
    },
  );
});

describe('decoding', () => {
  it('rejects an empty file', async () => {
    expect(await getOutcome(new Uint8Array())).toBe('photo_not_jpeg');
  });

  it('rejects a PNG', async () => {
    expect(await getOutcome(await sharp(samplePhoto).png().toBuffer())).toBe('photo_not_jpeg');
  });

  it('rejects a truncated JPEG', async () => {
    expect(await getOutcome(samplePhoto.subarray(0, samplePhoto.length / 2))).toBe('photo_corrupt');
  });

  it('rejects a JPEG of more than 50 megapixels', async () => {
    const create = { width: 8000, height: 6300, channels: 3, background: 'grey' } as const;

    expect(await getOutcome(await sharp({ create }).jpeg().toBuffer())).toBe(
      'photo_too_many_pixels',
    );
  });

  it('finds no face in a single pixel', async () => {
    const create = { width: 1, height: 1, channels: 3, background: 'white' } as const;

    expect(await getOutcome(await sharp({ create }).jpeg().toBuffer())).toBe('no_face');
  });

  it('reduces a large photo to a longest side of 1024 pixels', async () => {
    const photo = await encodeJpeg(sharp(samplePhoto).resize(1536));

    expect(await decodePhoto(photo)).toMatchObject({ width: 768, height: 1024 });
  });

  it('applies the EXIF orientation', async () => {
    const photo = await encodeJpeg(sharp(samplePhoto).rotate(-90).withMetadata({ orientation: 6 }));

    expect(await measureDecodingError(photo)).toBeLessThan(2);
  });

  it('converts Display P3 to sRGB', async () => {
    const photo = await encodeJpeg(sharp(samplePhoto).withIccProfile('p3'));

    expect(await measureDecodingError(photo)).toBeLessThan(1);
  });

  it('converts a CMYK separation to sRGB', async () => {
    const photo = await encodeJpeg(sharp(samplePhoto).toColourspace('cmyk'));

    expect(await measureDecodingError(photo)).toBeLessThan(10);
  });
});
