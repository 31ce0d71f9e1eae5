import { type PropsWithChildren, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** The position of a part's origin, and its transform about that origin. */
export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** In degrees, clockwise. */
  angle?: number;
  isFlipped?: boolean;
}

export function Group({
  x = 0,
  y = 0,
  scale = 1,
  angle = 0,
  isFlipped,
  children,
}: PropsWithChildren<Placement>) {
  const scaleX = isFlipped ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}

/** Draws `children`, and their reflection about x = 0. */
export function Mirrored({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <Group isFlipped>{children}</Group>
    </>
  );
}

export function Clipped({ d, children }: PropsWithChildren<{ d: string }>) {
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
  dashes?: number[];
}

export function Stroke({ d, color, width = 2, opacity, dashes }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
