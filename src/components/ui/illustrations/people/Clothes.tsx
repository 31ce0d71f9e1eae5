import { Circle, Path } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Mirrored, Stroke } from '../parts/primitives';

export interface Outfit {
  cut: 'tee' | 'blouse' | 'shirt' | 'labCoat';
  color: string;
  /** The colour of the collar and the seams. */
  trim: string;
}

const SHOULDERS = 'c12 6 29 7 37 17 9 11 12 40 14 84H-67c2-44 5-73 14-84 8-10 25-11 37-17Z';
const ROUND_NECK = `M-16 51c3 17 29 17 32 0${SHOULDERS}`;
const V_NECK = `M-16 51 0 80l16-29${SHOULDERS}`;
const SCOOP_NECK =
  'M-25 55c2 30 48 30 50 0 11 4 22 5 28 13 9 11 12 40 14 84H-67c2-44 5-73 14-84 6-8 17-9 28-13Z';

function Collar({ cut, trim }: Outfit) {
  switch (cut) {
    case 'tee':
      return <Stroke d="M-17 53c4 17 30 17 34 0" color={trim} width={4} />;
    case 'blouse':
      return <Stroke d="M-30 62c5 29 55 29 60 0" color={trim} width={2.6} dashes={[0.01, 5.5]} />;
    case 'shirt':
      return (
        <>
          <Mirrored>
            <Path d="M15 47 26 56 19 79 9 72 0 81Z" fill={trim} />
          </Mirrored>
          <Stroke d="M0 90v60" color={trim} width={3.2} dashes={[0.01, 14]} />
        </>
      );
    case 'labCoat':
      return (
        <>
          <Path d="M-13 58 0 72l13-14L0 112Z" fill={trim} />
          <Mirrored>
            <Path d="M15 48 30 59l-3 15-7 2 5 7L0 120Z" fill={palette.mist} />
          </Mirrored>
          <Stroke
            d="M-18 53c-9 10-9 26-6 42M18 53c8 8 9 18 7 30m-7 24c-4-14 0-24 7-24s11 10 7 24"
            color={palette.night}
            width={2.4}
          />
          <Circle
            cx={-23}
            cy={100}
            r={5}
            fill={palette.steel}
            stroke={palette.night}
            strokeWidth={2.4}
          />
        </>
      );
  }
}

const OUTLINES = { tee: ROUND_NECK, blouse: SCOOP_NECK, shirt: V_NECK, labCoat: V_NECK };

export function Clothes(outfit: Outfit) {
  return (
    <>
      <Path d={OUTLINES[outfit.cut]} fill={outfit.color} />
      <Stroke
        d="M-44 96q4 26 2 56M44 96q-4 26-2 56"
        color={palette.ink}
        width={1.5}
        opacity={0.14}
      />
      <Collar {...outfit} />
    </>
  );
}
