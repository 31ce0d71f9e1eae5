import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { FACE_VIEW_BOX } from './facePaths';

const DOT_SIZE = 1.7;

/** The distance between dots at the intensities 0 and 100, in units of the face's view box. */
const SPARSE_SPACING = 11;
const DENSE_SPACING = 3;

interface StippleProps {
  /** The outline, within the face's view box. */
  path: string;
  /** From 0 to 100. */
  intensity: number;
  color: string;
  /** Enlarges the dots and the outline, for a small drawing. */
  scale?: number;
}

/**
 * A thin outline around dots whose density shows `intensity`. A zone is never filled with colour,
 * which would look like face paint.
 */
export function Stipple({ path, intensity, color, scale = 1 }: StippleProps) {
  const id = useId();
  const spacing = scale * SPARSE_SPACING * (DENSE_SPACING / SPARSE_SPACING) ** (intensity / 100);
  const rows = Array.from(
    { length: Math.ceil(FACE_VIEW_BOX.height / spacing) },
    (_, index) => `M${((index % 2) * spacing) / 2} ${index * spacing}H${FACE_VIEW_BOX.width}`,
  );
  return (
    <G fill="none" stroke={color}>
      <Defs>
        <ClipPath id={id}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path
        d={rows.join('')}
        clipPath={`url(#${id})`}
        strokeWidth={DOT_SIZE * scale}
        strokeLinecap="round"
        // A dash of almost no length draws only its round caps.
        strokeDasharray={[0.01, spacing]}
      />
      <Path d={path} strokeWidth={0.7 * scale} opacity={0.7} />
    </G>
  );
}
