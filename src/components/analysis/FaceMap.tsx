import { useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Schemas } from '@/api/types';
import { Drawing } from '@/components/ui/Drawing';
import { colors, getFacePalette } from '@/theme';
import { FACE_PATHS, FACE_VIEW_BOX, MIRROR_TRANSFORM, ZONE_PATHS } from './facePaths';
import { Stipple } from './Stipple';

/** In a narrower map, the stipple keeps the size that it has at this width. */
const MIN_STIPPLE_WIDTH = 110;

interface FaceMapProps {
  /** The Fitzpatrick class whose colour the face takes. */
  tone: number;
  zones: Schemas['Concern']['zones'];
  width: number;
  /** Omit it where text beside the map already names the zones. */
  accessibilityLabel?: string;
}

function Portrait({ tone }: { tone: number }) {
  const id = useId();
  const { skin, shade, lips, line } = getFacePalette(tone);
  const lineProps = { fill: 'none', stroke: line, strokeLinecap: 'round' } as const;
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="48%" r="58%">
          <Stop offset={0.6} stopColor={skin} />
          <Stop offset={1} stopColor={shade} />
        </RadialGradient>
      </Defs>
      <Path d={FACE_PATHS.neck} fill={skin} />
      <Path d={FACE_PATHS.neckShadow} fill={shade} />
      <Path d={FACE_PATHS.shirt} fill={colors.accent} />
      <Path d={FACE_PATHS.leftEar} fill={shade} />
      <Path d={FACE_PATHS.leftEar} fill={shade} transform={MIRROR_TRANSFORM} />
      <Path d={FACE_PATHS.head} fill={`url(#${id})`} />
      <G stroke={colors.borderStrong} strokeLinecap="round" strokeLinejoin="round">
        <Path d={FACE_PATHS.towelBack} fill={colors.recessed} />
        <Path d={FACE_PATHS.towelFront} fill={colors.card} />
        <Path d={FACE_PATHS.towelFolds} fill="none" />
      </G>
      {[undefined, MIRROR_TRANSFORM].map((transform, index) => (
        <G key={index} transform={transform}>
          <Path d={FACE_PATHS.leftBrow} fill={line} />
          <Path d={FACE_PATHS.leftEye} {...lineProps} strokeWidth={2} />
        </G>
      ))}
      <Path d={FACE_PATHS.lips} fill={lips} />
      <Path
        d={FACE_PATHS.nose + FACE_PATHS.mouth}
        {...lineProps}
        strokeWidth={1.5}
        opacity={0.65}
      />
    </>
  );
}

/** The zone map that is shown instead of the photo: a face in a mirror, in the user's tone. */
export function FaceMap({ tone, zones, width, accessibilityLabel }: FaceMapProps) {
  const id = useId();

  return (
    <Drawing viewBox={FACE_VIEW_BOX} width={width} accessibilityLabel={accessibilityLabel}>
      <Defs>
        <ClipPath id={`${id}frame`}>
          <Path d={FACE_PATHS.frame} />
        </ClipPath>
        <LinearGradient id={`${id}glass`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.onDarkAccent} />
          <Stop offset={1} stopColor={colors.accentSoft} />
        </LinearGradient>
      </Defs>
      <Path d={FACE_PATHS.frame} fill={`url(#${id}glass)`} />
      <G clipPath={`url(#${id}frame)`}>
        <Portrait tone={tone} />
      </G>
      {zones.map(({ zone, intensity }) => (
        <Stipple
          key={zone}
          path={ZONE_PATHS[zone]}
          intensity={intensity}
          color={getFacePalette(tone).stipple}
          scale={Math.max(1, MIN_STIPPLE_WIDTH / width)}
        />
      ))}
    </Drawing>
  );
}
