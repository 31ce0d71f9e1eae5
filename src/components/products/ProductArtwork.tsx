import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Schemas } from '@/api/types';
import { colors, type PackagePalette } from '@/theme';

interface ShapeProps {
  palette: PackagePalette;
  bodyFill: string;
}

function LabelLines({ y, color }: { y: number; color: string }) {
  return (
    <>
      <Rect x={41.5} y={y} width={17} height={3} rx={1.5} fill={color} />
      <Rect x={45} y={y + 6} width={10} height={1.6} rx={0.8} fill={color} opacity={0.45} />
    </>
  );
}

function DropperBottle({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Rect x={45} y={12} width={10} height={20} rx={5} fill={palette.cap} />
      <Rect
        x={42}
        y={29}
        width={16}
        height={11}
        rx={2}
        fill={colors.card}
        stroke={palette.body}
        strokeWidth={0.5}
      />
      <Rect x={34} y={39} width={32} height={49} rx={9} fill={bodyFill} />
      <Rect x={38} y={54} width={24} height={22} rx={2} fill={colors.card} opacity={0.9} />
      <LabelLines y={61} color={palette.cap} />
    </>
  );
}

function PumpBottle({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Path d="M44 12h20v4H53v8h-6v-8h-3z" fill={palette.cap} />
      <Rect x={42} y={23} width={16} height={8} rx={2} fill={palette.cap} />
      <Rect x={34} y={30} width={32} height={58} rx={8} fill={bodyFill} />
      <Rect x={34} y={50} width={32} height={24} fill={colors.card} opacity={0.7} />
      <LabelLines y={57} color={palette.cap} />
    </>
  );
}

function CappedBottle({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Rect x={41} y={12} width={18} height={17} rx={3} fill={palette.cap} />
      <Rect x={36} y={28} width={28} height={60} rx={7} fill={bodyFill} />
      <Circle cx={50} cy={46} r={5} fill={colors.card} />
      <LabelLines y={60} color={palette.cap} />
    </>
  );
}

function Jar({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Rect x={25} y={40} width={50} height={15} rx={3} fill={palette.cap} />
      <Rect x={23} y={55} width={54} height={33} rx={8} fill={bodyFill} />
      <LabelLines y={67} color={palette.cap} />
    </>
  );
}

function Tube({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Path d="M32 14h36l-7 60H39z" fill={bodyFill} />
      <Rect x={32} y={12} width={36} height={4} rx={1} fill={palette.body} />
      <Rect x={39} y={74} width={22} height={14} rx={3} fill={palette.cap} />
      <Circle cx={50} cy={34} r={6} fill={colors.card} />
      <LabelLines y={48} color={palette.cap} />
    </>
  );
}

function NozzleTube({ palette, bodyFill }: ShapeProps) {
  return (
    <>
      <Path d="M36 18h28l-7 52H43z" fill={bodyFill} />
      <Rect x={36} y={16} width={28} height={4} rx={1} fill={palette.body} />
      <Path d="M43 70h14l-2 18H45z" fill={palette.cap} />
      <LabelLines y={36} color={palette.cap} />
    </>
  );
}

const SHAPES: Record<Schemas['ProductCategory'], (props: ShapeProps) => ReactNode> = {
  cleanser: PumpBottle,
  toner: CappedBottle,
  serum: DropperBottle,
  treatment: NozzleTube,
  eye: NozzleTube,
  moisturizer: Jar,
  sunscreen: Tube,
};

interface ProductArtworkProps {
  category: Schemas['ProductCategory'];
  palette: PackagePalette;
  size: number;
}

/** The usual package of a category. */
export function ProductArtwork({ category, palette, size }: ProductArtworkProps) {
  const gradientId = useId();
  const Shape = SHAPES[category];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={palette.body} />
          <Stop offset={0.28} stopColor={colors.card} />
          <Stop offset={0.55} stopColor={palette.body} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={50} cy={89} rx={26} ry={2.6} fill={palette.cap} opacity={0.14} />
      <Shape palette={palette} bodyFill={`url(#${gradientId})`} />
    </Svg>
  );
}
