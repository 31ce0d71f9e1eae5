import type { PropsWithChildren } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Clipped, Group, type Placement, Stroke } from './primitives';

// An object that stands has its origin at the centre of its base; any other, at its centre.

export function DropperBottle(placement: Placement) {
  return (
    <Group {...placement}>
      <Rect x={-5} y={-72} width={10} height={22} rx={5} fill={palette.claySoft} />
      <Rect x={-8} y={-55} width={16} height={13} rx={2} fill={palette.yellowSoft} />
      <Path d="M-8-43H8q8 1 8 10v28q0 5-5 5h-22q-5 0-5-5v-28q0-9 8-10Z" fill={palette.clayDark} />
      <Rect x={-16} y={-29} width={32} height={20} fill={palette.cream} />
      <Stroke d="M-7-22H7M-4-16h8" color={palette.clay} />
    </Group>
  );
}

export function PumpBottle(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M0-76v-11M6-88h-19l-3 3" color={palette.night} width={5} />
      <Rect x={-8} y={-78} width={16} height={12} rx={2} fill={palette.night} />
      <Rect x={-19} y={-68} width={38} height={68} rx={9} fill={palette.blue} />
      <Stroke d="M-13-58v44" color={palette.blueLight} width={2.5} />
      <Path d="M1-49c5 7 8 11 8 15a8 8 0 0 1-16 0c0-4 3-8 8-15Z" fill={palette.white} />
    </Group>
  );
}

export function Tube(placement: Placement) {
  return (
    <Group {...placement}>
      <Rect x={-11} y={-14} width={22} height={14} rx={3} fill={palette.clay} />
      <Path d="M-19-70h38L12-13h-24Z" fill={palette.yellow} />
      <Rect x={-19.5} y={-74} width={39} height={6} rx={1.5} fill={palette.yellowDark} />
      <Circle cy={-46} r={5.5} fill={palette.white} />
      <Stroke d="M0-56a10 10 0 1 0 .01 0" color={palette.white} width={2.4} dashes={[0.01, 7.84]} />
    </Group>
  );
}

export function Jar(placement: Placement) {
  return (
    <Group {...placement}>
      <Rect x={-20} y={-24} width={40} height={24} rx={6} fill={palette.leafLight} />
      <Rect x={-21} y={-33} width={42} height={12} rx={3} fill={palette.leafDark} />
      <Stroke d="M-8-11H8" color={palette.white} width={2.5} />
    </Group>
  );
}

const PHONE_SCREEN = 'M-37-76h74q11 0 11 11V65q0 11-11 11h-74q-11 0-11-11V-65q0-11 11-11Z';

/** 104 by 160. `children` are clipped to its screen. */
export function Phone({
  screenColor,
  children,
  ...placement
}: PropsWithChildren<Placement & { screenColor: string }>) {
  return (
    <Group {...placement}>
      <Rect x={-52} y={-80} width={104} height={160} rx={15} fill={palette.night} />
      <Path d={PHONE_SCREEN} fill={screenColor} />
      <Clipped d={PHONE_SCREEN}>{children}</Clipped>
      <Stroke d="M-7-69H7" color={palette.night} width={5} />
    </Group>
  );
}

/** A page of a tear-off calendar, 80 by 96, with a heading in `color`. */
export function CalendarPage({
  color,
  children,
  ...placement
}: PropsWithChildren<Placement & { color: string }>) {
  return (
    <Group {...placement}>
      <Rect
        x={-40}
        y={-48}
        width={80}
        height={96}
        rx={8}
        fill={palette.white}
        stroke={palette.mist}
      />
      <Path d="M-40-28v-12q0-8 8-8h64q8 0 8 8v12Z" fill={color} />
      <Stroke d="M-20-53v11M20-53v11" color={palette.night} width={5} />
      {children}
    </Group>
  );
}

export function Padlock(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-16-44v-13a16 16 0 0 1 32 0v13" color={palette.night} width={7} />
      <Rect x={-28} y={-46} width={56} height={46} rx={10} fill={palette.yellow} />
      <Path
        d="M18-46q10 0 10 10v26q0 10-10 10h-6q8 0 8-10v-26q0-10-8-10Z"
        fill={palette.yellowDark}
      />
      <Path d="M-3-23a6 6 0 1 1 6 0l2 11H-5Z" fill={palette.night} />
    </Group>
  );
}

const GLYPHS = {
  check: 'M-7 0l5 5 9-10',
  plus: 'M-7 0H7M0-7V7',
  cross: 'M-5.5-5.5l11 11M5.5-5.5l-11 11',
  clock: 'M0-8v8l6 4',
  alert: 'M0-8V1M0 7.5v.01',
};

interface SealProps extends Placement {
  glyph: keyof typeof GLYPHS;
  color: string;
}

/** A round badge, 38 wide. */
export function Seal({ glyph, color, ...placement }: SealProps) {
  return (
    <Group {...placement}>
      <Circle r={17.5} fill={color} stroke={palette.white} strokeWidth={3} />
      <Stroke d={GLYPHS[glyph]} color={palette.white} width={3.4} />
    </Group>
  );
}

/** 112 by 40, with its tail at the bottom left. */
export function SpeechBubble({
  color,
  children,
  ...placement
}: PropsWithChildren<Placement & { color: string }>) {
  return (
    <Group {...placement}>
      <Path
        d="M-38-20h76q18 0 18 18v4q0 18-18 18h-68l-16 11 2-12q-12-3-12-17v-4q0-18 18-18Z"
        fill={color}
      />
      {children}
    </Group>
  );
}
