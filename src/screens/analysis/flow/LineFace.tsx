import { Path } from 'react-native-svg';
import { Drawing } from '@/components/ui/Drawing';
import { Clipped, Stroke } from '@/components/ui/illustrations/parts/primitives';
import { colors } from '@/theme';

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

/** A face without a skin tone, for the time before the analysis has found one. */
export function LineFace({ width }: { width: number }) {
  const color = colors.accentSoft;
  return (
    <Drawing viewBox={VIEW_BOX} width={width}>
      <Path d={OUTLINE} fill={color} opacity={0.06} />
      <Clipped d={OUTLINE}>
        <Stroke d={CONTOUR_LINES} color={color} width={0.35} opacity={0.4} />
      </Clipped>
      <Stroke d={EARS_AND_NECK} color={color} width={1.3} opacity={0.55} />
      <Stroke d={OUTLINE + FEATURES} color={color} width={1.3} />
    </Drawing>
  );
}
