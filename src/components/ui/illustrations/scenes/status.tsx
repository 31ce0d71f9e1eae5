import { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Arch, Cloud, Hills, Moon, SILL_Y, Sparkles, TiledWall } from '../parts/backdrops';
import { Seal } from '../parts/objects';
import { BananaLeaf, Flower, Leaf, Monstera, Pot, Sprig } from '../parts/plants';
import { Group, Stroke } from '../parts/primitives';

export function SearchScene() {
  return (
    <>
      <Arch color={palette.yellowLight} />
      <BananaLeaf x={150} y={200} angle={20} scale={0.9} green="light" />
      <Monstera x={100} y={204} angle={-20} scale={1.1} green="dark" />
      <Sprig x={116} y={198} angle={4} scale={0.7} />
      <Stroke d="M160 132l14 16" color={palette.blueDark} width={8} />
      <Stroke d="M174 148l28 33" color={palette.clay} width={15} />
      <Circle
        cx={132}
        cy={100}
        r={40}
        fill={palette.skyLight}
        stroke={palette.blue}
        strokeWidth={9}
      />
      <Stroke d="M105 96a28 28 0 0 1 20-23" color={palette.white} width={5} />
      <Stroke d="M122 94c0-15 22-15 22-1 0 8-11 8-11 17m0 11v.01" color={palette.blue} width={5} />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <Hills />
      </Arch>
      <BananaLeaf x={56} y={198} angle={-14} scale={0.66} green="dark" />
      <BananaLeaf x={60} y={198} angle={14} scale={0.46} />
      <Sprig x={190} y={196} angle={14} scale={0.7} green="dark" />
      <Cloud x={192} y={66} scale={0.8} color={palette.sky} />
      <Cloud x={120} y={120} scale={2} />
      <Stroke
        d="M95 86a34 34 0 0 1 46 0M105 96a19 19 0 0 1 26 0M118 106v.01"
        color={palette.blue}
        width={5.5}
      />
      <Stroke d="M100 70l38 40" color={palette.white} width={11} />
      <Stroke d="M100 70l38 40" color={palette.clay} width={5} />
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <Arch color={palette.clayLight}>
        <TiledWall />
      </Arch>
      <Sprig x={114} y={164} angle={48} scale={1.05} green="dark" />
      <Sprig x={112} y={160} angle={12} scale={0.8} />
      <Path d="M100 193c4-20 14-32 26-22 8 8 22 6 32 22Z" fill={palette.bark} />
      <Stroke d="M168 190h.01M178 191h.01" color={palette.bark} width={5} />
      <Pot x={60} y={168} angle={82} scale={1.5} />
      <Flower x={198} y={184} scale={0.9} />
      <Leaf x={196} y={150} angle={130} scale={0.5} green="light" />
      <Seal glyph="alert" color={palette.clay} x={86} y={74} scale={1.2} />
    </>
  );
}

/** A clay water filter, which fills a glass drop by drop. */
export function WaitingScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <TiledWall />
      </Arch>
      <Monstera x={80} y={200} angle={-22} scale={0.82} green="dark" />
      <Group x={112} y={SILL_Y}>
        <Stroke d="M-26-26-32-2M26-26l6 24M-36-28h72" color={palette.bark} width={5} />
        <Stroke d="M32-48h18q6 0 6 7M47-48v-8m-4 0h8" color={palette.night} width={4} />
        <Path d="M-30-88c-10 12-10 46 4 58h52c14-12 14-46 4-58Z" fill={palette.clay} />
        <Path d="M-26-138c-12 10-12 38-2 50h56c10-12 10-40-2-50Z" fill={palette.clay} />
        <Path
          d="M26-138c12 10 12 38 3 50 11 12 11 46-3 58H14c14-14 14-44 5-58 8-14 8-38-1-50Z"
          fill={palette.clayDark}
          opacity={0.5}
        />
        <Path d="M-26-140q8-12 21-13a6 6 0 1 1 10 0q13 1 21 13Z" fill={palette.clayDark} />
        <Stroke d="M-28-139h56M-31-88h62" color={palette.claySoft} width={5} />
        <Stroke d="M-24-113h49" color={palette.cream} width={3} dashes={[0.01, 8]} />
        <Flower y={-60} color={palette.cream} />
        <Path d="M56-36c5 7 3 9 0 9s-5-2 0-9Z" fill={palette.blue} />
        <Path
          d="M44-23h24L65 0H47Z"
          fill={palette.white}
          stroke={palette.blueLight}
          strokeWidth={1.5}
        />
        <Path d="M46-11h20L65 0H47Z" fill={palette.blueLight} />
      </Group>
      <Seal glyph="clock" color={palette.blue} x={184} y={66} scale={1.1} />
    </>
  );
}

/** A hammock at night. */
export function TimeLimitScene() {
  return (
    <>
      <Arch color={palette.night}>
        <Moon x={132} y={52} scale={1.25} />
        <Sparkles points="84,52 168,80 102,88" color={palette.sky} />
        <Hills color={palette.blueDark} />
      </Arch>
      <Rect x={36} y={76} width={7} height={118} rx={3} fill={palette.bark} />
      <Rect x={197} y={76} width={7} height={118} rx={3} fill={palette.bark} />
      <Stroke
        d="M42 88l22 34m-22-34 30 30M198 88l-22 34m22-34-30 30"
        color={palette.cream}
        width={1.5}
      />
      <Stroke d="M70 138c26 40 74 40 100 0" color={palette.cream} width={7} dashes={[0.01, 8]} />
      <Rect
        x={78}
        y={112}
        width={34}
        height={24}
        rx={9}
        fill={palette.cream}
        transform="rotate(24 95 124)"
      />
      <Path d="M62 120l10-4c28 24 68 24 96 0l10 4c-24 58-92 58-116 0Z" fill={palette.clay} />
      <Stroke d="M68 123c28 34 76 34 104 0" color={palette.yellow} width={4.5} />
      <Sprig x={34} y={196} angle={-12} scale={0.75} />
      <Monstera x={196} y={200} angle={12} scale={0.52} />
    </>
  );
}
