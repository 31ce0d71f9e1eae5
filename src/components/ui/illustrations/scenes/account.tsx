import { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '@/theme';
import { Arch, Cobogo, Hills, SILL_Y, Sparkles, TiledWall } from '../parts/backdrops';
import { Padlock, Phone, Seal, SpeechBubble } from '../parts/objects';
import { createCircle, createGrid, repeatPath } from '../parts/paths';
import { BananaLeaf, Flower, Leaf, Monstera, Pot, Sprig } from '../parts/plants';
import { Group, type Placement, Stroke } from '../parts/primitives';
import { PEOPLE } from '../people/people';
import { Portrait } from '../people/Portrait';

export function SignUpScene() {
  return (
    <>
      <Arch color={palette.yellowLight} />
      <BananaLeaf x={84} y={200} angle={-22} scale={0.92} green="dark" />
      <Monstera x={160} y={204} angle={20} scale={0.82} />
      <Portrait person={PEOPLE.womanWithCurls} x={120} y={88} scale={0.95} tilt={-5} turn={-2} />
      <Sparkles points="204,44" />
    </>
  );
}

export function SignInScene() {
  return (
    <>
      <Arch color={palette.clayLight}>
        <Cobogo />
      </Arch>
      <Monstera x={82} y={204} angle={-22} scale={0.8} green="dark" />
      <Sprig x={180} y={196} angle={16} scale={1.05} />
      <Portrait person={PEOPLE.manWithCurls} x={120} y={88} scale={0.95} tilt={4} turn={-2} />
    </>
  );
}

/** Its origin is at its feet. */
function BemTeVi(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-3-12v12M5-12v12" color={palette.ink} />
      <Path d="M-14-24-42-2l7 6 29-18Z" fill={palette.bark} />
      <Path d="M0-58c-12 10-20 22-20 36 6 9 14 12 22 12 16 0 24-14 22-36Z" fill={palette.yellow} />
      <Circle cx={11} cy={-56} r={14} fill={palette.white} />
      <Path d="M-1-54C-14-44-24-30-27-13-6-15 8-30 6-44Z" fill={palette.bark} />
      <Path
        d="M-1-63a14 14 0 0 1 24-1q-12-4-24 1ZM-3-58q14-5 27-3l14 4-14 4q-14-1-25 5Z"
        fill={palette.ink}
      />
      <Circle cx={17} cy={-57.5} r={1.2} fill={palette.white} />
    </Group>
  );
}

export function SmsCodeScene() {
  return (
    <>
      <Arch color={palette.skyLight} />
      <Monstera x={84} y={204} angle={-26} scale={0.76} green="dark" />
      <Sprig x={184} y={196} angle={18} scale={0.8} />
      <Phone x={120} y={156} screenColor={palette.cream}>
        <Stroke d="M-28 12h56M-28 26H8" color={palette.clayLight} width={6} />
      </Phone>
      <SpeechBubble x={140} y={122} scale={1.08} color={palette.blue}>
        <Group x={-37.5}>
          <Path d={repeatPath(createCircle(4.5), createGrid(6, 1, 15))} fill={palette.white} />
        </Group>
      </SpeechBubble>
      <BemTeVi x={108} y={76} scale={0.88} />
      <Sparkles points="166,48" />
    </>
  );
}

export function PasswordScene() {
  return (
    <>
      <Arch color={palette.yellowLight}>
        <TiledWall />
      </Arch>
      <Path d="M78 193V82a42 42 0 0 1 84 0v111Z" fill={palette.yellow} />
      <Path d="M85 193V82a35 35 0 0 1 70 0v111Z" fill={palette.blue} />
      <Path d="M92 80a28 28 0 0 1 56 0Z" fill={palette.skyLight} />
      <Stroke d="M120 80V50m0 30-20-20m20 20 20-20" color={palette.blue} width={2.5} />
      <Path d={repeatPath('h21v42h-21z', '93,90 126,90 93,141 126,141')} fill={palette.blueDark} />
      <Sprig x={46} y={164} angle={-22} scale={0.75} green="dark" />
      <Sprig x={50} y={164} angle={6} scale={0.9} />
      <Pot x={48} y={SILL_Y} scale={0.9} />
      <Group x={186} y={104} angle={38}>
        <Stroke d="M0 16v56m0-4h14M0 55h10" color={palette.clay} width={8} />
        <Path d={repeatPath(createCircle(11), '0,-10 -11,4 11,4 0,8')} fill={palette.clay} />
        <Circle cy={-2} r={5} fill={palette.cream} />
      </Group>
      <Sparkles points="214,66" />
    </>
  );
}

export function FamilyScene() {
  return (
    <>
      <Arch color={palette.yellowLight} />
      <BananaLeaf x={56} y={204} angle={-14} scale={0.8} green="light" />
      <Sprig x={198} y={196} angle={14} scale={1} green="dark" />
      <Portrait person={PEOPLE.manWithBeard} x={86} y={70} scale={0.86} tilt={3} turn={2} />
      <Portrait person={PEOPLE.teenager} x={158} y={122} scale={0.74} tilt={-3} turn={-2} />
    </>
  );
}

export function ClinicScene() {
  return (
    <>
      <Arch color={palette.leafPale}>
        <Cobogo />
      </Arch>
      <Monstera x={76} y={200} angle={-20} scale={0.85} green="dark" />
      <Sprig x={186} y={196} angle={16} scale={0.9} />
      <Group x={124} y={124} angle={3}>
        <Rect x={-50} y={-62} width={100} height={132} rx={10} fill={palette.clay} />
        <Rect x={-43} y={-54} width={86} height={117} rx={5} fill={palette.white} />
        <Rect x={-18} y={-68} width={36} height={19} rx={6} fill={palette.night} />
        <Seal glyph="plus" color={palette.blue} y={-21} scale={1.15} />
        <Path d={repeatPath('h14v20h-14z', '-34,12 -16,12 2,12 20,12')} fill={palette.skyLight} />
        <Path d={repeatPath(createCircle(3), '-27,22 -9,22 9,22 27,22')} fill={palette.blue} />
        <Stroke d="M-22 47h44" color={palette.mist} width={5} />
      </Group>
    </>
  );
}

export function PrivacyScene() {
  return (
    <>
      <Arch color={palette.skyLight}>
        <Cobogo />
      </Arch>
      <Monstera x={86} y={202} angle={-24} scale={0.9} green="dark" />
      <BananaLeaf x={154} y={200} angle={20} scale={0.88} />
      <Padlock x={120} y={SILL_Y} scale={1.75} />
    </>
  );
}

export function DeletionScene() {
  return (
    <>
      <Arch color={palette.clayLight} />
      <Monstera x={82} y={202} angle={-24} scale={0.78} green="dark" />
      <Group x={116} y={SILL_Y} scale={1.1}>
        <Path
          d="M-36-116h26c2 16 14 14 16 28s18 12 20 26 12 12 16 18v36q0 8-8 8h-70q-8 0-8-8v-100q0-8 8-8Z"
          fill={palette.blue}
        />
        <Circle cx={-22} cy={-84} r={11} fill={palette.yellowSoft} />
        <Stroke d="M-30-54h40M-30-38h54M-30-22H4" color={palette.sky} width={6} />
      </Group>
      <Leaf x={124} y={82} angle={24} scale={0.6} green="light" />
      <Leaf x={160} y={126} angle={62} scale={0.65} />
      <Leaf x={178} y={72} angle={44} scale={0.7} green="dark" />
      <Flower x={152} y={92} scale={1.15} />
      <Flower x={160} y={46} scale={0.95} />
      <Flower x={200} y={94} scale={0.85} />
      <Flower x={204} y={26} scale={0.65} color={palette.yellowSoft} />
    </>
  );
}

export function SeedlingScene() {
  return (
    <>
      <Arch color={palette.yellowLight}>
        <Hills />
      </Arch>
      <Stroke d="M92 156v-26" color={palette.leaf} width={3} />
      <Leaf x={92} y={136} angle={-54} scale={0.75} green="dark" />
      <Leaf x={92} y={130} angle={36} scale={0.85} green="dark" />
      <Pot x={92} y={SILL_Y} scale={1.15} />
      <Group x={176} y={68} angle={-28}>
        <Stroke d="M20-14c26-8 26 30 2 28" color={palette.blueDark} width={5} />
        <Path d="M-22 16-54-16l4-5 28 20Z" fill={palette.blueDark} />
        <Stroke d="M-60-12l12-14" color={palette.yellow} width={6} />
        <Path d="M-20-24h40l5 44q0 5-5 5h-40q-5 0-5-5Z" fill={palette.blue} />
        <Flower y={1} color={palette.cream} />
      </Group>
      <Stroke
        d="M110 78l-4 5M104 68l-6 3M115 88l-2 6M98 82l-4 5M104 94l-2 6"
        color={palette.blueLight}
        width={2.6}
      />
    </>
  );
}
