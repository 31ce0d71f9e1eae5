import { useId } from 'react';
import { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { featureColors, illustrationColors as palette } from '@/theme';
import { Group, Mirrored, Stroke } from '../parts/primitives';

export interface FaceColors {
  skin: string;
  shade: string;
  lips: string;
  line: string;
  /** Replaces the warm blush and glow, in a portrait that has no skin colour. */
  tint?: string;
}

export interface FaceTraits {
  /** An angular face has a square jaw, heavier brows and no lashes. */
  shape: keyof typeof SHAPES;
  smile: 'open' | 'closed';
  /** Relative to the default of 1. */
  noseWidth?: number;
  hasBeard?: boolean;
  hasFreckles?: boolean;
  hasGlasses?: boolean;
  hasAgeLines?: boolean;
  hasClosedEyes?: boolean;
}

const OVAL_SHAPE = {
  outline:
    'M-31-12c0-22 13-32 31-32s31 10 31 32c0 12 .5 22-3 31C23 32 11 41 0 41s-23-9-28-22c-3.5-9-3-19-3-31Z',
  brow: 'M7-12.6c5.5-2.4 12.5-2.6 16.5 3-5-3-10.5-2.7-16-1-1.2.1-1.5-1.5-.5-2Z',
  lid: 'M7.4 1C8.3-3.2 11-5.4 14.2-5.4c3.8 0 5.3 3.6 8.6 4.2-.5 1.2-1.5 2-2.6 2.2C19-2 17-3.7 14-3.7S9-2 7.4 1Z',
};

const SHAPES = {
  oval: OVAL_SHAPE,
  round: {
    ...OVAL_SHAPE,
    outline:
      'M-31-12c0-22 13-32 31-32s31 10 31 32c0 10 2 19-1 29C26 31 13 40 0 40s-26-9-30-23c-3-10-1-19-1-29Z',
  },
  angular: {
    outline:
      'M-31-12c0-22 13-32 31-32s31 10 31 32c0 13 0 25-2.5 33C25 32 13 43 0 43s-25-11-28.5-22C-31 13-31 1-31-12Z',
    brow: 'M7-12.8c6-1.8 13-1.8 16.5 3.6-5-1.9-10.5-1.9-16-.5-1.6.1-1.9-2.5-.5-3.1Z',
    lid: 'M7.4 1C8.3-3 11-5 14-5s6 2 7 6C19-2 17-3.6 14-3.6S9-2 7.4 1Z',
  },
};

function Eye({ lid }: { lid: string }) {
  return (
    <>
      <Path
        d="M7.8.8C9-2.6 11-4.2 14-4.2s5 1.8 6.2 5c-3.5 1.7-9 1.7-12.4 0Z"
        fill={featureColors.sclera}
      />
      <Path d="M12 2a3.6 3.6 0 1 1 3.4 0Z" fill={featureColors.iris} />
      <Path d={lid} fill={featureColors.iris} />
    </>
  );
}

function Mouth({ smile, colors }: { smile: FaceTraits['smile']; colors: FaceColors }) {
  return smile === 'open' ? (
    <>
      <Path
        d="M-12.3 20.2c4.5.8 7.3-.8 10-.6l2.3.7 2.3-.7c2.7-.2 5.5 1.4 10 .6C10.3 27.3 6 31.2 0 31.2s-10.3-3.9-12.3-11Z"
        fill={colors.lips}
      />
      <Path
        d="M-12.2 20.3Q0 24.2 12.2 20.3C9.5 25.5 5.5 27.6 0 27.6s-9.5-2.1-12.2-7.3Z"
        fill={featureColors.mouth}
      />
      <Path
        d="M-10 21.4Q0 23.8 10 21.4C8.6 24.6 5 26 0 26s-8.6-1.4-10-4.6Z"
        fill={featureColors.sclera}
      />
      <Stroke d="M-2.5 29.2q2.5.4 5 0" color={featureColors.glow} width={1} opacity={0.25} />
    </>
  ) : (
    <>
      <Path
        d="M-12 20.5c4.5 1 7-.9 9.8-.7l2.2.7 2.2-.7c2.8-.2 5.3 1.7 9.8.7C9.5 26.5 5.5 29 0 29s-9.5-2.5-12-8.5Z"
        fill={colors.lips}
      />
      <Stroke d="M-12.5 20.2Q0 28.2 12.5 20.2" color={colors.line} width={1.1} opacity={0.85} />
      <Stroke d="M-2.5 26.6h5" color={featureColors.glow} width={1} opacity={0.25} />
    </>
  );
}

function SoftFill({ id, color }: { id: string; color: string }) {
  return (
    <RadialGradient id={id}>
      <Stop offset={0} stopColor={color} stopOpacity={0.24} />
      <Stop offset={1} stopColor={color} stopOpacity={0} />
    </RadialGradient>
  );
}

interface FaceProps extends FaceTraits {
  colors: FaceColors;
  hairColor: string;
  /** The features' horizontal offset, which turns the head. */
  turn: number;
}

/** The origin is between the eyes. */
export function Face({
  colors,
  hairColor,
  turn,
  shape,
  smile,
  noseWidth = 1,
  ...traits
}: FaceProps) {
  const id = useId();
  const { outline, brow, lid } = SHAPES[shape];
  const nostrilX = 6 * noseWidth;
  return (
    <>
      <Defs>
        <SoftFill id={`${id}blush`} color={colors.tint ?? featureColors.blush} />
        <SoftFill id={`${id}glow`} color={colors.tint ?? featureColors.glow} />
      </Defs>
      <Mirrored>
        <Path d="M29-3c7-5 9.5 1 8 7s-4 10-9 10Z" fill={colors.shade} />
      </Mirrored>
      <Path d={outline} fill={colors.skin} />
      <Ellipse cx={turn + 2} cy={-2} rx={28} ry={36} fill={`url(#${id}glow)`} />
      {traits.hasBeard && (
        <Path
          d="M-31 0c2 9 5 17 11 19 5 1 8-3.5 14-3.5l6 .8 6-.8c6 0 9 4.5 14 3.5 6-2 9-10 11-19 1 14-1 24-7 33C18 42 9 47 0 47s-18-5-24-14c-6-9-8-19-7-33Z"
          fill={hairColor}
        />
      )}
      <Group x={turn}>
        <Mirrored>
          <Ellipse cx={18} cy={11} rx={11} ry={9} fill={`url(#${id}blush)`} />
          <Path d={brow} fill={traits.hasAgeLines ? colors.line : hairColor} />
          {traits.hasClosedEyes ? (
            <Stroke d="M7.5-1c3.5 4 10 4 14-.5" color={featureColors.iris} width={1.7} />
          ) : (
            <Eye lid={lid} />
          )}
          {traits.hasAgeLines && (
            <Stroke d="M10 13c3 2 5 5 5.5 8.5" color={colors.shade} width={1} />
          )}
          {traits.hasFreckles && (
            <Stroke
              d="M11 7h.01M15 9.5h.01M18 6.5h.01M21 10h.01M7 5h.01"
              color={colors.lips}
              width={1.3}
            />
          )}
          {traits.hasGlasses && (
            <Stroke
              d="M0-3q2 0 4 1a10.5 9.5 0 1 0 21 0 10.5 8 0 0 0-21 0M25-3l4-1"
              color={palette.clayDark}
              width={1.5}
            />
          )}
        </Mirrored>
        {!traits.hasClosedEyes && (
          <Stroke d="M-12.5-2.1h.01M14.9-2.1h.01" color={palette.white} width={1.5} />
        )}
        <Path
          d={`M${-nostrilX} 12.5Q0 13 ${nostrilX} 12.5 0 19 ${-nostrilX} 12.5Z`}
          fill={colors.shade}
        />
        <Stroke
          d={`M-3 0q0 6 ${3.5 - nostrilX} 10`}
          color={colors.shade}
          width={1.2}
          opacity={0.5}
        />
        <Stroke
          d={`M${-nostrilX} 11.5q0 2.4 3 2.3Q0 16 ${nostrilX - 3} 13.8q3 .1 3-2.3`}
          color={colors.line}
          width={1.1}
          opacity={0.5}
        />
        <Mouth smile={smile} colors={colors} />
      </Group>
    </>
  );
}
