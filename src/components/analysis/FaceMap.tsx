import { LineFace, type LineFaceProps } from '@/components/ui/LineFace';
import { skinLineColors, skinShadeColors, skinToneColors } from '@/theme';

/** Drawn as in a mirror: the person's left cheek is on the left. */
const ZONE_ELLIPSES = {
  forehead: [{ cx: 100, cy: 54, rx: 54, ry: 26 }],
  nose: [{ cx: 100, cy: 122, rx: 16, ry: 28 }],
  left_cheek: [{ cx: 62, cy: 138, rx: 29, ry: 28 }],
  right_cheek: [{ cx: 138, cy: 138, rx: 29, ry: 28 }],
  chin: [{ cx: 100, cy: 188, rx: 29, ry: 17 }],
  under_eye: [
    { cx: 70, cy: 115, rx: 22, ry: 10 },
    { cx: 130, cy: 115, rx: 22, ry: 10 },
  ],
};

export interface ZoneHighlight {
  zone: keyof typeof ZONE_ELLIPSES;
  color: string;
  /** From 0 to 1. */
  opacity: number;
}

interface FaceMapProps extends Omit<LineFaceProps, 'tints' | 'fill'> {
  /** A Fitzpatrick class, whose colour fills the face. */
  tone?: number;
  highlights: ZoneHighlight[];
}

function getFill(tone: number): LineFaceProps['fill'] {
  const [color, shadeColor, lineColor] = [skinToneColors, skinShadeColors, skinLineColors].map(
    (palette) => palette[tone - 1],
  );
  return color && shadeColor && lineColor ? { color, shadeColor, lineColor } : undefined;
}

/** The zone map that is shown instead of the photo. */
export function FaceMap({ tone, highlights, ...props }: FaceMapProps) {
  const tints = highlights.map(({ zone, ...tint }) => ({ ...tint, ellipses: ZONE_ELLIPSES[zone] }));
  return (
    <LineFace tints={tints} fill={tone === undefined ? undefined : getFill(tone)} {...props} />
  );
}
