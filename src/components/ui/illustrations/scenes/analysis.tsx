import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { greyscaleColors, illustrationColors as palette } from '@/theme';
import { Arch, Moon, SILL_Y, Sparkles, Sun, TiledWall } from '../parts/backdrops';
import { CalendarPage, Phone, Seal } from '../parts/objects';
import { BananaLeaf, Blossom, Leaf, Monstera, Pot, Sprig } from '../parts/plants';
import { Group, Stroke } from '../parts/primitives';
import { PEOPLE } from '../people/people';
import { type Person, Portrait } from '../people/Portrait';

const SCREEN_BOUNDS = { x: -48, y: -76, width: 96, height: 152 };
const FACE_PLACEMENT = { y: -8, scale: 0.72 };

interface ViewfinderProps {
  archColor?: string;
  screenColor?: string;
  children: ReactNode;
}

/** A phone that shows a selfie. The origin of `children` is the centre of its screen. */
function Viewfinder({
  archColor = palette.skyLight,
  screenColor = palette.yellowLight,
  children,
}: ViewfinderProps) {
  return (
    <>
      <Arch color={archColor} />
      <Monstera x={80} y={204} angle={-22} scale={0.82} green="dark" />
      <BananaLeaf x={166} y={200} angle={18} scale={0.84} />
      <Phone x={120} y={109} scale={1.05} screenColor={screenColor}>
        {children}
      </Phone>
    </>
  );
}

function FaceGuide() {
  return (
    <Ellipse
      cy={-8}
      rx={34}
      ry={45}
      fill="none"
      stroke={palette.blue}
      strokeWidth={2.2}
      strokeDasharray={[5, 5]}
    />
  );
}

export function SelfieScene() {
  return (
    <>
      <Viewfinder>
        <Portrait person={PEOPLE.womanWithAfro} y={0} scale={0.68} tilt={-4} />
      </Viewfinder>
      <Sparkles points="198,30 214,48" />
    </>
  );
}

export function NoFaceScene() {
  return (
    <Viewfinder>
      <FaceGuide />
      <Stroke d="M-10-18c0-14 21-14 21-1 0 8-11 8-11 16m0 10v.01" color={palette.blue} width={4} />
    </Viewfinder>
  );
}

export function TwoFacesScene() {
  return (
    <Viewfinder>
      <Portrait person={PEOPLE.manWithBeard} x={20} y={-10} scale={0.58} tilt={-5} turn={-2} />
      <Portrait person={PEOPLE.womanWithCurls} x={-22} y={26} scale={0.5} tilt={5} turn={2} />
    </Viewfinder>
  );
}

export function DarkPhotoScene() {
  return (
    <Viewfinder screenColor={palette.blueLight}>
      <Portrait person={PEOPLE.manWithRedHair} {...FACE_PLACEMENT} />
      <Rect {...SCREEN_BOUNDS} fill={palette.night} opacity={0.45} />
      <Moon x={30} y={-54} scale={0.6} />
    </Viewfinder>
  );
}

export function DistantFaceScene() {
  return (
    <Viewfinder>
      <Portrait person={PEOPLE.teenager} y={4} scale={0.27} />
      <Rect x={-48} y={44} width={96} height={32} fill={palette.claySoft} />
      <FaceGuide />
    </Viewfinder>
  );
}

export function BlurredPhotoScene() {
  return (
    <>
      <Viewfinder>
        <G opacity={0.3}>
          <Portrait person={PEOPLE.womanWithStraightHair} {...FACE_PLACEMENT} x={-9} />
          <Portrait person={PEOPLE.womanWithStraightHair} {...FACE_PLACEMENT} x={9} />
        </G>
        <Portrait person={PEOPLE.womanWithStraightHair} {...FACE_PLACEMENT} />
      </Viewfinder>
      <Stroke
        d="M56 28q-8 10-6 24M46 24q-9 11-8 24M184 28q8 10 6 24M194 24q9 11 8 24"
        color={palette.blue}
        width={2.5}
      />
    </>
  );
}

export function TurnedHeadScene() {
  return (
    <Viewfinder>
      <Portrait person={PEOPLE.manWithCurls} {...FACE_PLACEMENT} x={6} tilt={14} turn={7} />
      <Stroke d="M22-58q-20-8-44 2m7-9-7 9 11 3" color={palette.blue} width={2.6} />
    </Viewfinder>
  );
}

export function BrightPhotoScene() {
  return (
    <>
      <Viewfinder screenColor={palette.yellowSoft}>
        <Portrait person={PEOPLE.womanWithCurls} {...FACE_PLACEMENT} />
        <Rect {...SCREEN_BOUNDS} fill={palette.cream} opacity={0.25} />
        <Path d="M48-76v50L-30 76h-18V20L20-76Z" fill={palette.yellowLight} opacity={0.5} />
      </Viewfinder>
      <Sun x={182} y={32} />
    </>
  );
}

export function SideLightScene() {
  return (
    <>
      <Viewfinder archColor={palette.yellowLight} screenColor={palette.skyLight}>
        <Portrait person={PEOPLE.womanWithGreyHair} {...FACE_PLACEMENT} />
        <Rect {...SCREEN_BOUNDS} width={48} fill={palette.blueDark} opacity={0.45} />
      </Viewfinder>
      <Sun x={204} y={40} scale={0.8} />
    </>
  );
}

export function BacklightScene() {
  return (
    <Viewfinder>
      <Sun x={16} y={-34} scale={1.6} />
      <Path
        d="M0-38c16 0 25 12 25 28 0 14-6 24-14 30v9c12 6 35 4 37 47h-96c2-43 25-41 37-47v-9c-8-6-14-16-14-30 0-16 9-28 25-28Z"
        fill={palette.blueDark}
      />
    </Viewfinder>
  );
}

const GREYSCALE_PERSON: Person = {
  ...PEOPLE.womanWithStraightHair,
  colors: greyscaleColors.face,
  outfit: { cut: 'tee', color: greyscaleColors.clothes, trim: greyscaleColors.face.line },
};

export function GreyscalePhotoScene() {
  return (
    <Viewfinder screenColor={greyscaleColors.backdrop}>
      <Portrait person={GREYSCALE_PERSON} {...FACE_PLACEMENT} />
    </Viewfinder>
  );
}

export function CoveredFaceScene() {
  return (
    <Viewfinder>
      <Portrait person={PEOPLE.manWithCurls} {...FACE_PLACEMENT}>
        <Stroke
          d="M-32 0l8 10M32 0l-8 10M-29 20l6 8M29 20l-6 8"
          color={palette.white}
          width={1.5}
        />
        <Path d="M-25 10Q-8 8 0 4q8 4 25 6 2 30-25 34-27-4-25-34Z" fill={palette.sky} />
        <Stroke d="M-15 20q15 3 30 0M-12 29q12 3 24 0" color={palette.white} width={1.5} />
      </Portrait>
    </Viewfinder>
  );
}

export function FilteredPhotoScene() {
  return (
    <Viewfinder screenColor={palette.clayLight}>
      <Portrait person={PEOPLE.womanWithStraightHair} {...FACE_PLACEMENT} tilt={5} />
      <Sparkles points="-36,-24 36,-38 -24,-54 38,8 -37,14" color={palette.clay} />
      <Stroke d="M-28 62h56" color={palette.white} width={3} />
      <Circle cx={24} cy={62} r={6} fill={palette.white} />
    </Viewfinder>
  );
}

export function NoCameraScene() {
  return (
    <>
      <Arch color={palette.yellowLight}>
        <TiledWall />
      </Arch>
      <BananaLeaf x={76} y={200} angle={-16} scale={0.95} green="dark" />
      <Sprig x={186} y={196} angle={18} />
      <Group x={120} y={SILL_Y}>
        <Rect x={-48} y={-91} width={18} height={12} rx={3} fill={palette.clay} />
        <Path
          d="M-46-84h22l7-14h34l7 14h22q14 0 14 14v56Q60 0 46 0h-92q-14 0-14-14v-56q0-14 14-14Z"
          fill={palette.blue}
        />
        <Rect x={-60} y={-62} width={120} height={42} fill={palette.blueDark} />
        <Circle cy={-42} r={27} fill={palette.night} stroke={palette.cream} strokeWidth={7} />
        <Stroke d="M-14-44a14 14 0 0 1 12-12" color={palette.sky} width={3.5} />
      </Group>
      <Seal glyph="cross" color={palette.clay} x={176} y={108} />
    </>
  );
}

export function ProgressScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <TiledWall />
      </Arch>
      <Stroke d="M60 170v-14" color={palette.leaf} />
      <Leaf x={60} y={158} angle={-50} scale={0.42} />
      <Leaf x={60} y={156} angle={40} scale={0.5} />
      <Pot x={60} y={SILL_Y} scale={0.72} />
      <Sprig x={111} y={166} scale={0.72} />
      <Pot x={111} y={SILL_Y} scale={0.88} />
      <Stroke d="M172 160V70m0 54q-16-8-20-26m20 14q16-6 20-22" color={palette.bark} width={4} />
      <Blossom x={150} y={90} scale={0.85} angle={30} />
      <Blossom x={195} y={84} scale={0.85} angle={80} />
      <Blossom x={171} y={58} scale={1.1} />
      <Pot x={172} y={SILL_Y} scale={1.05} />
      <Stroke d="M56 122c12-34 40-56 78-68" color={palette.blue} width={3} dashes={[0.01, 8]} />
      <Sparkles points="208,30" />
    </>
  );
}

export function CompareScene() {
  return (
    <>
      <Arch color={palette.clayLight} />
      <Sprig x={54} y={196} angle={-18} scale={0.8} green="dark" />
      <Sprig x={190} y={196} angle={20} scale={0.7} />
      <CalendarPage x={162} y={132} angle={7} scale={1.1} color={palette.blue}>
        <Seal glyph="plus" color={palette.blue} x={4} y={10} scale={0.9} />
      </CalendarPage>
      <CalendarPage x={84} y={108} angle={-7} scale={1.1} color={palette.clay}>
        <Stroke d="M0 18V6" color={palette.leaf} />
        <Leaf y={8} angle={-50} scale={0.5} />
        <Leaf y={6} angle={40} scale={0.6} />
        <Pot y={40} scale={0.72} />
      </CalendarPage>
    </>
  );
}
