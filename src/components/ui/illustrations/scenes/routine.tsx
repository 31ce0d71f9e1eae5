import { Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Arch, Cobogo, Hills, Moon, SILL_Y, Sparkles, Sun, TiledWall } from '../parts/backdrops';
import { DropperBottle, Jar, PumpBottle, Tube } from '../parts/objects';
import { BananaLeaf, IpeBranch, Monstera, Pot, Sprig } from '../parts/plants';
import { Group, type Placement, Stroke } from '../parts/primitives';
import { PEOPLE } from '../people/people';
import { type Person, Portrait } from '../people/Portrait';

export function RoutineScene() {
  return (
    <>
      <Arch color={palette.yellowLight}>
        <Rect x={120} width={80} height={SILL_Y} fill={palette.night} />
        <Sun x={88} y={62} scale={0.85} />
        <Moon x={156} y={60} />
        <Sparkles points="180,92 136,32" color={palette.sky} />
        <TiledWall />
      </Arch>
      <Sprig x={46} y={196} angle={-14} green="dark" />
      <Sprig x={198} y={196} angle={16} scale={0.8} />
      <Tube x={70} y={SILL_Y} />
      <PumpBottle x={110} y={SILL_Y} />
      <DropperBottle x={148} y={SILL_Y} />
      <Jar x={185} y={SILL_Y} scale={0.85} />
    </>
  );
}

export function MorningScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <Sun x={166} y={58} scale={0.8} />
        <Hills />
      </Arch>
      <BananaLeaf x={76} y={204} angle={-22} scale={0.8} green="dark" />
      <IpeBranch x={174} y={196} angle={-48} scale={0.85} />
      <Portrait person={PEOPLE.manWithBeard} x={112} y={88} scale={0.95} tilt={-4} turn={-1} />
    </>
  );
}

const RESTING_PERSON: Person = {
  ...PEOPLE.womanWithCurls,
  face: { ...PEOPLE.womanWithCurls.face, smile: 'closed', hasClosedEyes: true },
};

export function NightScene() {
  return (
    <>
      <Arch color={palette.blueLight}>
        <Moon x={162} y={42} scale={0.9} />
        <Sparkles points="74,50 102,22 186,80" color={palette.yellowLight} />
      </Arch>
      <Monstera x={80} y={204} angle={-22} scale={0.78} />
      <Sprig x={184} y={196} angle={18} green="light" />
      <Portrait person={RESTING_PERSON} x={118} y={98} scale={0.88} tilt={7} />
    </>
  );
}

export function ShelfScene() {
  return (
    <>
      <Arch color={palette.leafPale}>
        <TiledWall />
      </Arch>
      <Rect x={62} y={100} width={100} height={6} rx={3} fill={palette.claySoft} />
      <DropperBottle x={90} y={100} scale={0.85} />
      <Jar x={130} y={100} scale={0.9} />
      <Monstera x={182} y={166} angle={12} scale={0.6} green="dark" />
      <Pot x={184} y={SILL_Y} scale={0.9} />
      <PumpBottle x={74} y={SILL_Y} scale={0.88} />
      <Tube x={116} y={SILL_Y} scale={0.88} />
    </>
  );
}

export function ShoppingScene() {
  return (
    <>
      <Arch color={palette.skyLight} />
      <BananaLeaf x={134} y={190} angle={24} scale={1} green="dark" />
      <Sprig x={92} y={136} angle={-32} scale={0.95} />
      <Tube x={106} y={140} angle={-12} />
      <PumpBottle x={134} y={146} angle={8} isFlipped />
      <Group x={120} y={SILL_Y}>
        <Path d="M-60-80H60L50-8q-1 8-9 8h-82q-8 0-9-8Z" fill={palette.cream} />
        <Path d="M-60-80H60l-2 14H-58ZM-54.2-38H54.2l-1.4 10H-52.8Z" fill={palette.clay} />
        <Path d="M-56.7-56H56.7l-1.2 8H-55.5Z" fill={palette.yellow} />
        <Path d="M-51.4-18H51.4L50-8q-1 8-9 8h-82q-8 0-9-8Z" fill={palette.leaf} />
        <Stroke d="M-24-73c0 50 48 50 48 0" color={palette.night} width={4.5} />
      </Group>
      <Sparkles points="34,120 206,132" />
    </>
  );
}

/** Its origin is at the notch of the heart. */
function Anthurium(placement: Placement) {
  return (
    <Group {...placement}>
      <Path
        d="M0 0C8-14 28-10 28 8 28 24 10 34 0 44-10 34-28 24-28 8-28-10-8-14 0 0Z"
        fill={palette.clay}
      />
      <Path d="M0 0C8-14 28-10 28 8 28 24 10 34 0 44Z" fill={palette.clayDark} opacity={0.5} />
      <Stroke d="M-20 8q0-8 8-9" color={palette.clayLight} width={2.5} />
      <Stroke d="M0 10q1-12 7-20" color={palette.yellowSoft} width={4.5} />
    </Group>
  );
}

export function FavoritesScene() {
  return (
    <>
      <Arch color={palette.clayLight}>
        <Cobogo />
      </Arch>
      <Stroke
        d="M116 146q2-40 8-70M112 146q-10-30-34-42M120 146q14-24 44-32"
        color={palette.leaf}
        width={3}
      />
      <Anthurium x={126} y={38} angle={8} scale={1.15} />
      <Anthurium x={68} y={82} angle={-24} scale={0.8} />
      <Anthurium x={176} y={94} angle={26} scale={0.65} />
      <Path
        d="M103 136h26q-4 10 4 18c12 12 10 30 0 39H99c-10-9-12-27 0-39q8-8 4-18Z"
        fill={palette.blue}
      />
      <Stroke d="M96 172h41" color={palette.white} width={4} dashes={[0.01, 8]} />
      <DropperBottle x={166} y={SILL_Y} scale={0.8} />
      <Jar x={64} y={SILL_Y} scale={0.85} />
    </>
  );
}
