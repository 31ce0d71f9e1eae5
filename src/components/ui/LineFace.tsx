import { useId } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import { Drawing } from './Drawing';

const VIEW_BOX = { x: 10, y: 4, width: 180, height: 236 };

const OUTLINE =
  'M100 14C58 14 34 44 34 92c0 16 1 30 5 46 8 34 36 66 61 66s53-32 61-66c4-16 5-30 5-46 0-48-24-78-66-78Z';
const EARS_AND_NECK =
  'M34 98c-9-6-12 2-10 12s7 22 14 22M166 98c9-6 12 2 10 12s-7 22-14 22M68 188c1 16-1 30-12 44M132 188c-1 16 1 30 12 44';
const FEATURES =
  'M52 86c9-7 22-8 33-3M148 86c-9-7-22-8-33-3M56 103c8 7 20 7 28 0M144 103c-8 7-20 7-28 0M95 108c0 12-2 20-6 27-1 4 3 6 6 6 3 2 7 2 10 0 3 0 7-2 6-6M80 164c7-3 12-7 16-6l4 1 4-1c4-1 9 3 16 6-7 1-13 2-20 2s-13-1-20-2c5 7 12 11 20 11s15-4 20-11';
const CONTOUR_LINES = Array.from(
  { length: 21 },
  (_, index) => `M28 ${18 + 9 * index}Q100 ${-6.6 + 11.7 * index} 172 ${18 + 9 * index}`,
).join('');

interface FaceTint {
  /** In the coordinates of `VIEW_BOX`. */
  ellipses: { cx: number; cy: number; rx: number; ry: number }[];
  color: string;
  /** From 0 to 1. */
  opacity: number;
}

interface LineFaceProps {
  width: number;
  tints?: FaceTint[];
  isOnDark?: boolean;
  hasContourLines?: boolean;
  /** Omit it where the drawing is decoration. */
  accessibilityLabel?: string;
}

/** The line-drawn face: the app's motif. */
export function LineFace({
  width,
  tints = [],
  isOnDark,
  hasContourLines,
  accessibilityLabel,
}: LineFaceProps) {
  const id = useId();
  const stroke = isOnDark ? colors.accentSoft : colors.accentDeep;

  return (
    <Drawing viewBox={VIEW_BOX} width={width} accessibilityLabel={accessibilityLabel}>
      <Defs>
        <ClipPath id={`${id}face`}>
          <Path d={OUTLINE} />
        </ClipPath>
        {tints.map(({ color, opacity }, index) => (
          <RadialGradient key={index} id={`${id}${index}`}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.65} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <G clipPath={`url(#${id}face)`}>
        <Path d={OUTLINE} fill={stroke} opacity={0.06} />
        {tints.flatMap(({ ellipses }, index) =>
          ellipses.map((ellipse) => (
            <Ellipse key={`${index}-${ellipse.cx}`} {...ellipse} fill={`url(#${id}${index})`} />
          )),
        )}
        {hasContourLines && (
          <Path d={CONTOUR_LINES} fill="none" stroke={stroke} strokeWidth={0.35} opacity={0.4} />
        )}
      </G>
      <G
        fill="none"
        stroke={stroke}
        strokeWidth={Math.max(1.3, 120 / width)}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={OUTLINE} />
        <Path d={EARS_AND_NECK} opacity={0.55} />
        <Path d={FEATURES} />
      </G>
    </Drawing>
  );
}
