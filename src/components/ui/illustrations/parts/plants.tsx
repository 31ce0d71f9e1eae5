import { Path } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { createCircle, createRing, createScallops, repeatPath } from './paths';
import { Group, type Placement, Stroke } from './primitives';

const GREENS = {
  dark: { left: palette.leaf, right: palette.leafDark, vein: palette.leafSoft },
  medium: { left: palette.leafSoft, right: palette.leaf, vein: palette.leafLight },
  light: { left: palette.leafLight, right: palette.leafSoft, vein: palette.leafPale },
};

interface PlantProps extends Placement {
  green?: keyof typeof GREENS;
}

interface LeafProps extends PlantProps {
  rightHalf: string;
  leftHalf?: string;
  stem: string;
  midrib: string;
}

function TwoToneLeaf({
  rightHalf,
  leftHalf = rightHalf,
  stem,
  midrib,
  green = 'medium',
  ...placement
}: LeafProps) {
  const { left, right, vein } = GREENS[green];
  return (
    <Group {...placement}>
      <Stroke d={stem} color={right} width={3} />
      <Path d={rightHalf} fill={right} fillRule="evenodd" />
      <Group isFlipped>
        <Path d={leftHalf} fill={left} fillRule="evenodd" />
      </Group>
      <Stroke d={midrib} color={vein} width={1.2} />
    </Group>
  );
}

const MONSTERA_HALF =
  'M0-150c8 5 18 9 25 17-8 4-15 11-17 18 0 3 3 3 5 1 5-6 11-11 18-13 6 7 10 14 12 22-11 0-23 5-30 11-1 3 2 4 4 3 9-4 19-7 29-6 2 8 3 16 2 23-10-4-22-4-31-1-2 2 0 4 3 4 9 0 18 2 26 6-2 8-7 16-13 21-3-7-9-13-16-15-3 0-3 3-1 4 5 4 9 9 10 15C14-36 3-42 0-56ZM6-84c1-3 7-5 9-3s-7 7-9 3ZM5-103c0-3 4-6 6-5s-4 8-6 5Z';

/** A costela-de-adão leaf, 150 high, with its origin at the foot of the stem. */
export function Monstera(props: PlantProps) {
  return <TwoToneLeaf {...props} rightHalf={MONSTERA_HALF} stem="M0 0v-140" midrib="M0-60v-80" />;
}

/** 170 high, with its origin at the foot of the stem. */
export function BananaLeaf(props: PlantProps) {
  return (
    <TwoToneLeaf
      {...props}
      rightHalf="M0-170c11 6 18 19 21 34L7-122l15-7c1 9 2 18 1 27L9-91l14-5c0 8-1 15-2 22L8-66l12-2C17-52 11-40 0-34Z"
      leftHalf="M0-170c8 4 13 11 16 20L6-139l12-5c3 9 4 19 5 29L7-102l16-6c0 10 0 19-1 27L9-73l12-2C18-55 12-41 0-34Z"
      stem="M0 0v-162"
      midrib="M0-40v-122"
    />
  );
}

/** A plain leaf, 40 high, with its origin at its base. */
export function Leaf(props: PlantProps) {
  return (
    <TwoToneLeaf {...props} rightHalf="M0-40C12-31 16-10 0 0Z" stem="M0 2v-32" midrib="M0-4v-26" />
  );
}

const SPRIG_LEAVES =
  repeatPath('c2-11 10-17 21-17-1 11-9 18-21 17z', '0,-18 0,-40 0,-62') +
  repeatPath('c-2-11-10-17-21-17 1 11 9 18 21 17z', '0,-28 0,-50 0,-71') +
  'M0-78c-7-9-6-17 1-24 6 8 6 16-1 24z';

/** 100 high, with its origin at the foot of the stem. */
export function Sprig({ green = 'medium', ...placement }: PlantProps) {
  return (
    <Group {...placement}>
      <Path d={SPRIG_LEAVES} fill={GREENS[green].left} />
      <Stroke d="M0 0v-80" color={GREENS[green].right} />
    </Group>
  );
}

const PETALS = createScallops(createRing(5, 6.5), 0.5);

/** An ipê flower, about 20 wide. */
export function Flower({ color = palette.yellow, ...placement }: Placement & { color?: string }) {
  return (
    <Group {...placement}>
      <Path d={PETALS} fill={color} />
      <Path d={`M0 0${createCircle(2.6)}`} fill={palette.yellowDark} />
    </Group>
  );
}

/** A ball of ipê flowers, about 44 wide. */
export function Blossom(placement: Placement) {
  return (
    <Group {...placement}>
      <Path d={`M0 0${createCircle(14)}`} fill={palette.yellowDark} />
      <Flower x={-12} y={-6} angle={10} />
      <Flower x={3} y={-13} angle={40} color={palette.yellowSoft} />
      <Flower x={14} y={-1} />
      <Flower x={-8} y={10} angle={25} color={palette.yellowSoft} />
      <Flower x={8} y={12} angle={50} scale={0.9} />
      <Flower angle={15} scale={0.9} color={palette.yellowLight} />
    </Group>
  );
}

/** An ipê branch that extends 100 to the right of its origin. */
export function IpeBranch(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke
        d="M0 0C22-2 48-10 80-28M34-7c6-10 8-20 7-30M52-14c12 2 22 7 30 14"
        color={palette.bark}
        width={3}
      />
      <Blossom x={82} y={-30} scale={0.9} />
      <Blossom x={40} y={-40} scale={0.7} angle={70} />
      <Flower x={84} y={2} scale={0.85} />
      <Flower x={73} y={5} scale={0.6} color={palette.yellowSoft} />
    </Group>
  );
}

/** A clay pot, 44 wide and 36 high, with its origin at the centre of its base. */
export function Pot(placement: Placement) {
  return (
    <Group {...placement}>
      <Path d="M-19-28h38L15-3q-.5 3-4 3h-22q-3.5 0-4-3Z" fill={palette.clay} />
      <Path
        d="M-19-28h38L15-3q-.5 3-4 3H6c3-7 4-15 4-23h-28Z"
        fill={palette.clayDark}
        opacity={0.55}
      />
      <Path d="M-20-36h40q2 0 2 2v6q0 2-2 2h-40q-2 0-2-2v-6q0-2 2-2Z" fill={palette.claySoft} />
    </Group>
  );
}
