import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { createCircle, repeatPath } from '../parts/paths';
import { Group, type Placement, Stroke } from '../parts/primitives';
import { Clothes, type Outfit } from './Clothes';
import { Face, type FaceColors, type FaceTraits } from './Face';
import type { Hairstyle } from './hairstyles';

export interface Person {
  colors: FaceColors;
  face: FaceTraits;
  hairstyle: Hairstyle;
  hair: { base: string; strand: string };
  outfit: Outfit;
  hasEarrings?: boolean;
}

interface PortraitProps extends Placement {
  person: Person;
  /** The head's angle in degrees, clockwise. */
  tilt?: number;
  /** The features' horizontal offset, which turns the head. */
  turn?: number;
}

const NECK = 'M-13.5 20v21c0 7-5 9-14.5 12v36h56V53c-9.5-3-14.5-5-14.5-12V20Z';
const NECK_SHADOW = 'M-13.5 20v19c6 9 18 12 27 4V20Z';
const EARRINGS = repeatPath(createCircle(5.5), '-33,18 33,18');
const PIVOT_Y = 34;

/** Rotates `children` about the top of the neck. */
function Tilted({ angle, children }: PropsWithChildren<{ angle: number }>) {
  return (
    <Group y={PIVOT_Y} angle={angle}>
      <Group y={-PIVOT_Y}>{children}</Group>
    </Group>
  );
}

/** A bust that ends at y = 149, with its origin between the eyes. `children` move with the head. */
export function Portrait({
  person: { colors, face, hairstyle, hair, outfit, hasEarrings },
  tilt = 0,
  turn = 0,
  children,
  ...placement
}: PropsWithChildren<PortraitProps>) {
  return (
    <Group {...placement}>
      {hairstyle.back && (
        <Tilted angle={tilt}>
          <Path d={hairstyle.back} fill={hair.base} />
        </Tilted>
      )}
      <Path d={NECK} fill={colors.skin} />
      <Path d={NECK_SHADOW} fill={colors.shade} />
      <Group y={-3}>
        <Clothes {...outfit} />
      </Group>
      <Tilted angle={tilt}>
        <Face {...face} colors={colors} hairColor={hair.base} turn={turn} />
        <Path d={hairstyle.front} fill={hair.base} />
        {hairstyle.strands && <Stroke d={hairstyle.strands} color={hair.strand} width={1.4} />}
        {hairstyle.braids && (
          <>
            <Stroke d={hairstyle.braids} color={hair.base} width={6.5} />
            <Stroke d={hairstyle.braids} color={hair.strand} width={3} dashes={[1.5, 4.5]} />
          </>
        )}
        {hasEarrings && <Stroke d={EARRINGS} color={palette.yellow} width={1.8} />}
        {children}
      </Tilted>
    </Group>
  );
}
