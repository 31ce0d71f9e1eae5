import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { chartBandColor, colors, motion } from '@/theme';
import { getItemAt } from '../getItemAt';
import { CHART_HEIGHT, type ChartLayout, PLOT_INSET } from './chartLayout';

/** With less width than this for each point, markers would hide the line. */
const MIN_MARKER_SPACING = 12;

const BAND_OVERHANG = 8;

interface MarkerProps {
  marker: ChartLayout['markers'][number];
  radius: number;
  color: string;
}

/** A circle, or a square for a clinic's analysis. */
function MarkerShape({ marker: { x, y, isFromClinic }, radius, color }: MarkerProps) {
  if (!isFromClinic) return <Circle cx={x} cy={y} r={radius} color={color} />;
  return (
    <Rect x={x - radius} y={y - radius} width={2 * radius} height={2 * radius} color={color} />
  );
}

function Marker({ marker, isSelected }: Pick<MarkerProps, 'marker'> & { isSelected?: boolean }) {
  return isSelected ? (
    <>
      <MarkerShape marker={marker} radius={8} color={colors.card} />
      <MarkerShape marker={marker} radius={5.5} color={colors.accent} />
    </>
  ) : (
    <>
      <MarkerShape marker={marker} radius={4.5} color={colors.accentGraphic} />
      <MarkerShape marker={marker} radius={2.5} color={colors.card} />
    </>
  );
}

/** A line with its band. The band extends past both ends, so that a single point has one too. */
function Segment({ markers, isDense }: { markers: ChartLayout['markers']; isDense: boolean }) {
  const first = getItemAt(markers, 0);
  const last = getItemAt(markers, -1);
  const outline = [
    { ...first, x: first.x - BAND_OVERHANG },
    ...markers,
    { ...last, x: last.x + BAND_OVERHANG },
  ];
  const bandPoints = [
    ...outline.map(({ x, highY }) => `${x} ${highY}`),
    ...outline.map(({ x, lowY }) => `${x} ${lowY}`).reverse(),
  ];
  return (
    <>
      <Path path={`M${bandPoints.join('L')}Z`} color={chartBandColor} />
      <Path
        path={`M${markers.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        color={colors.accentGraphic}
        style="stroke"
        strokeWidth={isDense ? 1.5 : 2.5}
        strokeJoin="round"
        strokeCap="round"
      />
    </>
  );
}

/** Uncovers `children` from left to right when it mounts. */
function Reveal({ width, children }: PropsWithChildren<{ width: number }>) {
  const progress = useAnimatedProgress(true, {
    kind: 'movement',
    durationMs: motion.durationMs.explanatory,
    isAnimatedOnMount: true,
  });
  const clip = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: width * progress.get(),
    height: CHART_HEIGHT,
  }));
  return <Group clip={clip}>{children}</Group>;
}

interface ChartCanvasProps {
  /** A new key draws the series again. */
  seriesKey: string;
  layout: ChartLayout;
  width: number;
  selectedIndex: number;
}

export function ChartCanvas({
  seriesKey,
  layout: { markers, segments, ticks, flagXs },
  width,
  selectedIndex,
}: ChartCanvasProps) {
  const baselineY = CHART_HEIGHT - PLOT_INSET;
  const modelChangeXs = segments
    .slice(1)
    .map(
      (segment, index) =>
        (getItemAt(segment, 0).x + getItemAt(getItemAt(segments, index), -1).x) / 2,
    );
  const isDense = width / markers.length < MIN_MARKER_SPACING;
  const selectedMarker = getItemAt(markers, selectedIndex);

  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {ticks.map(({ value, y }) => (
        <Line
          key={value}
          p1={{ x: 0, y }}
          p2={{ x: width, y }}
          color={colors.border}
          strokeWidth={1}
        />
      ))}
      {flagXs.map((x, index) => (
        <Line
          key={index}
          p1={{ x, y: 0 }}
          p2={{ x, y: baselineY }}
          color={colors.star}
          strokeWidth={1}
        >
          <DashPathEffect intervals={[2, 3]} />
        </Line>
      ))}
      {modelChangeXs.map((x, index) => (
        <Line
          key={index}
          p1={{ x, y: PLOT_INSET }}
          p2={{ x, y: baselineY }}
          color={colors.outline}
          strokeWidth={1.5}
        />
      ))}
      <Reveal key={seriesKey} width={width}>
        <Line
          p1={{ x: selectedMarker.x, y: selectedMarker.y }}
          p2={{ x: selectedMarker.x, y: baselineY }}
          color={colors.accentGraphic}
          strokeWidth={1}
        >
          <DashPathEffect intervals={[3, 4]} />
        </Line>
        {segments.map((segment, index) => (
          <Segment key={index} markers={segment} isDense={isDense} />
        ))}
        {markers
          .filter(({ isFromClinic }) => isFromClinic || !isDense)
          .map((marker, index) => (
            <Marker key={index} marker={marker} />
          ))}
        <Marker marker={selectedMarker} isSelected />
      </Reveal>
    </Canvas>
  );
}
