import type { PropsWithChildren } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { createCircle, createGrid, repeatPath } from './paths';
import { Clipped, Group, type Placement, Stroke } from './primitives';

export const SCENE_VIEW_BOX = { x: 0, y: 0, width: 240, height: 200 };

/** The top of the sill, on which a scene's objects stand. */
export const SILL_Y = 193;

export const TILE_SIZE = 26;

const ARCH = 'M42 193V84a78 78 0 0 1 156 0v109Z';

/** Four petals on the diagonals of a tile, from its centre. */
const TILE_PETALS =
  'q1-10 11-11-1 10-11 11q10 1 11 11-10-1-11-11q-1 10-11 11 1-10 11-11q-10-1-11-11 10 1 11 11z';
const TILE_DIAMOND = 'm13-4 4 4-4 4-4-4z';

interface AzulejosProps extends Placement {
  columnCount: number;
  rowCount: number;
  /** Pale tiles keep an object in front of them legible. */
  isPale?: boolean;
}

/** Painted tiles, with the origin at the top left corner. */
export function Azulejos({ columnCount, rowCount, isPale, ...placement }: AzulejosProps) {
  const grid = createGrid(columnCount, rowCount, TILE_SIZE);
  return (
    <Group {...placement}>
      <Rect width={columnCount * TILE_SIZE} height={rowCount * TILE_SIZE} fill={palette.white} />
      <Stroke
        d={repeatPath(`h${TILE_SIZE}v${TILE_SIZE}h-${TILE_SIZE}z`, grid)}
        color={palette.skyLight}
        width={1}
      />
      <Group x={TILE_SIZE / 2} y={TILE_SIZE / 2}>
        <Path d={repeatPath(TILE_PETALS, grid)} fill={isPale ? palette.skyLight : palette.sky} />
        <Path d={repeatPath(createCircle(2.6), grid)} fill={isPale ? palette.sky : palette.blue} />
      </Group>
    </Group>
  );
}

/** The openings of a wall of pierced bricks that covers the arch. */
export function Cobogo() {
  const openings = repeatPath(TILE_PETALS + TILE_DIAMOND, createGrid(7, 8, TILE_SIZE));
  return (
    <Group x={29} y={-2}>
      <Path d={openings} fill={palette.white} opacity={0.45} />
    </Group>
  );
}

/** The tiled lower part of the arch. */
export function TiledWall() {
  return <Azulejos x={42} y={SILL_Y - 2 * TILE_SIZE} columnCount={6} rowCount={2} isPale />;
}

export function Hills({ color = palette.leafLight }: { color?: string }) {
  return (
    <>
      <Path
        d="M42 160c14-22 26-30 40-14 14 14 26 6 40-8 12-12 20-34 34-30 16 4 14 40 42 46v40H42Z"
        fill={color}
        opacity={0.45}
      />
      <Path d="M42 172c30-14 52-6 78 2s52 0 78-8v28H42Z" fill={color} />
    </>
  );
}

export function Sun(placement: Placement) {
  return (
    <Group {...placement}>
      <Circle r={28} fill={palette.yellowSoft} opacity={0.4} />
      <Circle r={19} fill={palette.yellow} />
    </Group>
  );
}

export function Moon(placement: Placement) {
  return (
    <Group {...placement}>
      <Path d="M2-16A16 16 0 1 0 15 7 14.5 14.5 0 0 1 2-16Z" fill={palette.yellowLight} />
    </Group>
  );
}

/** 64 wide, with its origin at the centre of its base. */
export function Cloud({ color = palette.white, ...placement }: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Path
        d="M-22 0a11 11 0 0 1-1-22 17 17 0 0 1 32-6 12 12 0 0 1 15 8A10 10 0 0 1 22 0Z"
        fill={color}
      />
    </Group>
  );
}

export function Sparkles({ points, color = palette.yellow }: { points: string; color?: string }) {
  return <Path d={repeatPath('m0-6q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6z', points)} fill={color} />;
}

/** The arched window behind every scene. `children` are clipped to it. */
export function Arch({ color, children }: PropsWithChildren<{ color: string }>) {
  return (
    <>
      <Path d={ARCH} fill={color} />
      {children && <Clipped d={ARCH}>{children}</Clipped>}
    </>
  );
}

/** The ledge under every scene. It hides the lower part of `children`. */
export function Sill({ children }: PropsWithChildren) {
  return (
    <>
      <Clipped d={`M0 0h${SCENE_VIEW_BOX.width}V${SILL_Y + 1}H0Z`}>{children}</Clipped>
      <Rect x={20} y={SILL_Y} width={200} height={7} rx={3.5} fill={palette.claySoft} />
    </>
  );
}
