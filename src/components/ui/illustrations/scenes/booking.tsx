import { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Arch, Cloud, Cobogo, Hills, SILL_Y, Sparkles, TiledWall } from '../parts/backdrops';
import { Seal, SpeechBubble } from '../parts/objects';
import { createCircle, createGrid, repeatPath } from '../parts/paths';
import { BananaLeaf, IpeBranch, Monstera, Sprig } from '../parts/plants';
import { Group, type Placement, Stroke } from '../parts/primitives';
import { PEOPLE } from '../people/people';
import { Portrait } from '../people/Portrait';

export function ProfessionalsScene() {
  return (
    <>
      <Arch color={palette.clayLight}>
        <Cobogo />
      </Arch>
      <Monstera x={80} y={204} angle={-22} scale={0.82} green="dark" />
      <BananaLeaf x={164} y={202} angle={18} scale={0.84} />
      <Portrait person={PEOPLE.doctor} x={120} y={80} scale={0.95} tilt={3} />
    </>
  );
}

interface HouseProps extends Placement {
  color: string;
  height: number;
}

/** 48 wide, with its origin at the bottom left corner. */
function House({ color, height, ...placement }: HouseProps) {
  const windowY = 28 - height;
  const windows = repeatPath('v-14a4 4 0 0 1 8 0v14z', `6,${windowY} 20,${windowY} 34,${windowY}`);
  return (
    <Group {...placement}>
      <Rect y={-height} width={48} height={height} fill={color} />
      <Path d={`M-3 ${-height}l9-13h36l9 13z`} fill={palette.clayDark} />
      <Stroke d={`M1 ${windowY + 6}h46`} color={palette.white} width={1.5} />
      <Path
        d={`${windows}M7 0v-20a6 6 0 0 1 12 0V0zM27-10v-13h14v13z`}
        fill={palette.blueDark}
        stroke={palette.white}
        strokeWidth={2}
      />
    </Group>
  );
}

export function LocationScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <Hills />
        <Cloud x={66} y={84} scale={0.7} />
      </Arch>
      <BananaLeaf x={48} y={198} angle={-12} scale={0.66} green="dark" />
      <IpeBranch x={176} y={176} angle={-58} scale={0.8} />
      <House x={48} y={SILL_Y} height={66} color={palette.claySoft} />
      <House x={144} y={SILL_Y} height={68} color={palette.leafSoft} />
      <House x={96} y={SILL_Y} height={80} color={palette.yellow} />
      <Path d="M120 94c-12-14-24-26-24-42a24 24 0 0 1 48 0c0 16-12 28-24 42Z" fill={palette.blue} />
      <Circle cx={120} cy={52} r={9} fill={palette.white} />
    </>
  );
}

export function CalendarScene() {
  return (
    <>
      <Arch color={palette.yellowLight} />
      <Monstera x={78} y={200} angle={-20} scale={0.88} green="dark" />
      <IpeBranch x={166} y={150} angle={-40} scale={0.8} />
      <Group x={122} y={SILL_Y}>
        <Path d="M46-104 66 0H0Z" fill={palette.blueDark} />
        <Rect x={-56} y={-110} width={110} height={110} rx={10} fill={palette.white} />
        <Path d="M-56-84v-16q0-10 10-10h90q10 0 10 10v16Z" fill={palette.blue} />
        <Stroke d="M-30-117v15M28-117v15" color={palette.night} width={6} />
        <Group x={-37} y={-65}>
          <Path d={repeatPath(createCircle(6), createGrid(4, 3, 24))} fill={palette.skyLight} />
          <Seal glyph="plus" color={palette.clay} x={48} y={24} scale={0.85} />
        </Group>
      </Group>
    </>
  );
}

export function RequestSentScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <Hills />
        <Cloud x={74} y={70} scale={0.8} />
      </Arch>
      <BananaLeaf x={54} y={198} angle={-14} scale={0.66} green="dark" />
      <Sprig x={192} y={196} angle={14} scale={0.75} green="dark" />
      <Stroke d="M78 160c22-2 38-16 46-40" color={palette.blue} width={2.6} dashes={[0.01, 7]} />
      <Path d="M208 30 130 86l2 28 20-18Z" fill={palette.blueDark} />
      <Path d="M208 30 100 70l30 16Z" fill={palette.blueLight} />
      <Path d="M208 30l-68 61 40 21Z" fill={palette.blue} />
      <Sparkles points="218,70" />
    </>
  );
}

const STAR = 'm0-8 2.5 5 5.5.9-4 3.9 1 5.5-5-2.6-5 2.6 1-5.5-4-3.9 5.5-.9z';

export function ReviewScene() {
  return (
    <>
      <Arch color={palette.leafPale} />
      <BananaLeaf x={62} y={202} angle={-16} scale={0.82} green="dark" />
      <Sprig x={176} y={196} angle={18} scale={0.9} />
      <Portrait person={PEOPLE.womanWithGreyHair} x={100} y={98} scale={0.9} tilt={4} turn={2} />
      <SpeechBubble x={184} y={46} scale={0.92} color={palette.blue}>
        <Group x={-38}>
          <Path d={repeatPath(STAR, createGrid(5, 1, 19))} fill={palette.yellowSoft} />
        </Group>
      </SpeechBubble>
    </>
  );
}

export function AllDoneScene() {
  return (
    <>
      <Arch color={palette.yellowLight}>
        <TiledWall />
      </Arch>
      <BananaLeaf x={68} y={200} angle={-16} scale={0.9} green="dark" />
      <Sprig x={190} y={196} angle={16} scale={0.9} />
      <Group x={118} y={SILL_Y}>
        <Stroke d="M34-60c30-6 28 32-6 32" color={palette.clayDark} width={8} />
        <Path d="M-40-72h80c0 36-6 54-22 64h-36c-16-10-22-28-22-64Z" fill={palette.clay} />
        <Path
          d="M-40-72a40 8 0 0 1 80 0 40 8 0 0 1-80 0Z"
          fill={palette.bark}
          stroke={palette.claySoft}
          strokeWidth={3.5}
        />
        <Path d="M-58-10H58Q52 0 36 0h-72q-16 0-22-10Z" fill={palette.blue} />
        <Stroke
          d="M-12-90c-10-14 10-20 0-36M10-92c-10-16 12-26 0-46"
          color={palette.white}
          width={4.5}
        />
      </Group>
      <Seal glyph="check" color={palette.leaf} x={176} y={62} scale={1.15} />
    </>
  );
}
