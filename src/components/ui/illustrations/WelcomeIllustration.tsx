import { Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Drawing } from '../Drawing';
import { Azulejos, TILE_SIZE } from './parts/backdrops';
import { BananaLeaf, Flower, IpeBranch, Monstera } from './parts/plants';
import { Group } from './parts/primitives';
import { PEOPLE } from './people/people';
import { Portrait } from './people/Portrait';

const SCENE_SIZE = { width: 390, height: 310 };

const WALL_Y = SCENE_SIZE.height - TILE_SIZE;

interface WelcomeIllustrationProps {
  width: number;
  maxHeight: number;
}

/** Three people behind a tiled wall. The wall spans `width`; the people shrink to fit `maxHeight`. */
export function WelcomeIllustration({ width, maxHeight }: WelcomeIllustrationProps) {
  const wallWidth = Math.max(SCENE_SIZE.width, (SCENE_SIZE.height * width) / maxHeight);
  return (
    <Drawing viewBox={{ x: 0, y: 0, width: wallWidth, height: SCENE_SIZE.height }} width={width}>
      <Group x={wallWidth - SCENE_SIZE.width}>
        <Path d="M82 290V126a122 122 0 0 1 244 0v164Z" fill={palette.yellowLight} />
        <BananaLeaf x={100} y={280} angle={-13} scale={1.25} green="light" />
        <Monstera x={66} y={310} angle={-16} scale={1.05} green="dark" />
        <BananaLeaf x={344} y={300} angle={10} scale={1.15} green="dark" />
        <IpeBranch x={396} y={52} angle={-20} scale={1.05} isFlipped />
        <Portrait
          person={PEOPLE.womanWithGreyHair}
          x={100}
          y={176}
          scale={0.92}
          tilt={5}
          turn={2}
        />
        <Portrait person={PEOPLE.manWithCurls} x={310} y={172} scale={0.92} tilt={3} turn={-2} />
        <Portrait person={PEOPLE.womanWithAfro} x={204} y={132} scale={1.2} tilt={-4}>
          <Flower x={31} y={-40} scale={1.05} />
          <Flower x={42} y={-27} scale={0.8} angle={30} color={palette.yellowSoft} />
        </Portrait>
      </Group>
      <Azulejos y={WALL_Y} columnCount={Math.ceil(wallWidth / TILE_SIZE)} rowCount={1} />
      <Rect y={WALL_Y - 6} width={wallWidth} height={6} fill={palette.claySoft} />
    </Drawing>
  );
}
