import sharp from 'sharp';
import { transformPoint } from '../../src/skin-model/image/rgb-image.js';
import { drawFace, type DrawingOptions, FACE_DEFINITIONS } from './draw-face.js';
import { SkinCanvas } from './skin-canvas.js';
import { paintSkinFeatures, type SkinFeatures } from './skin-features.js';

export interface SyntheticFaceOptions extends Partial<Omit<DrawingOptions, 'skinColor'>> {
  /** Fitzpatrick class, from 1 to 6. */
  tone?: number;
  /** Replaces the default few concerns; `{}` is clear skin. */
  features?: SkinFeatures;
  /** In stops; -4 is poor light. */
  exposure?: number;
  /** Faces side by side; 0 leaves only the background. */
  faceCount?: number;
  /** Size of the face relative to a selfie at arm's length. */
  zoom?: number;
  tiltDegrees?: number;
  width?: number;
  height?: number;
  /** Selects the positions of the marks. */
  seed?: string;
}

const SKIN_COLORS = ['#e2bfae', '#d6ad96', '#c9a087', '#b98f76', '#96715d', '#60463c'];
const DEFAULT_FEATURES: SkinFeatures = {
  acne: 0.45,
  pores: 0.5,
  dark_circles: 0.5,
  oiliness: 0.55,
  texture: 0.33,
};
/** Even clear skin has relief, redder cheeks and darker eye sockets. Dark skin has more contrast. */
const BASE_FEATURES: Record<'light' | 'dark', SkinFeatures> = {
  light: { texture: 0.19, redness: 0.2, dark_circles: 0.35 },
  dark: { texture: 0.32, redness: 0.2, dark_circles: 0.55 },
};
const FIRST_DARK_TONE = 5;
const FRAME_WIDTH_MILLIMETERS = 256;
const FRAME_HEIGHT_MILLIMETERS = 340;
const FACE_SPACING_MILLIMETERS = 220;
/** The eyes lie this far above the centre of the frame. */
const EYE_HEIGHT_MILLIMETERS = 26;

/** Renders a drawn portrait as a JPEG. The same options always yield the same bytes. */
export async function renderSyntheticFace(options: SyntheticFaceOptions = {}): Promise<Buffer> {
  const { tone = 4, features = DEFAULT_FEATURES, exposure = 0, faceCount = 1, zoom = 1 } = options;
  const { tiltDegrees = 0, width = 768, height = 1024, seed = 'sample' } = options;
  const { hasGlasses = false, hasFringe = false, hasBeard = false, hasMask = false } = options;
  const skinColor = SKIN_COLORS[tone - 1];
  if (!skinColor) throw new RangeError(`tone must be an integer from 1 to 6, but is ${tone}.`);

  const sceneWidth = Math.max(FRAME_WIDTH_MILLIMETERS, faceCount * FACE_SPACING_MILLIMETERS);
  const scale = zoom * Math.min(width / sceneWidth, height / FRAME_HEIGHT_MILLIMETERS);
  const angle = (tiltDegrees * Math.PI) / 180;
  const getEyeMidpoint = (faceIndex: number) =>
    transformPoint(
      { origin: { x: width / 2, y: height / 2 }, scale, angle },
      {
        x: (faceIndex - (faceCount - 1) / 2) * FACE_SPACING_MILLIMETERS,
        y: -EYE_HEIGHT_MILLIMETERS,
      },
    );
  const face = drawFace({ skinColor, hasGlasses, hasFringe, hasBeard, hasMask });
  const faces = Array.from({ length: faceCount }, (_, faceIndex) => {
    const { x, y } = getEyeMidpoint(faceIndex);
    return `<g transform="translate(${x} ${y}) rotate(${tiltDegrees}) scale(${scale})">${face}</g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>${FACE_DEFINITIONS}</defs>
    <rect width="100%" height="100%" fill="#d8dccf"/>${faces.join('')}</svg>`;
  const data = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();

  const canvas = new SkinCanvas(
    { width, height, data },
    { origin: getEyeMidpoint(0), scale, angle },
  );
  if (faceCount > 0) {
    paintSkinFeatures(
      canvas,
      BASE_FEATURES[tone < FIRST_DARK_TONE ? 'light' : 'dark'],
      `${seed}:base`,
    );
    paintSkinFeatures(canvas, features, seed);
  }
  return sharp(canvas.toImage(exposure).data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
}
