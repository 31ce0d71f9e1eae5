import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import { chartAreaGradient, colors } from '@/theme';
import { getItemAt } from '../getItemAt';
import { CHART_HEIGHT, type ChartLayout, PLOT_INSET } from './chartLayout';

/** With less width than this for each point, markers would hide the line. */
const MIN_MARKER_SPACING = 12;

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

interface ChartCanvasProps {
  layout: ChartLayout;
  width: number;
  selectedIndex: number;
}

export function ChartCanvas({
  layout: { markers, ticks },
  width,
  selectedIndex,
}: ChartCanvasProps) {
  const baselineY = CHART_HEIGHT - PLOT_INSET;
  const topY = Math.min(...markers.map(({ y }) => y));
  const linePath = `M${markers.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${baselineY}H${getItemAt(markers, 0).x}Z`;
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
      <Path path={areaPath}>
        <LinearGradient
          start={{ x: 0, y: topY }}
          end={{ x: 0, y: baselineY }}
          colors={chartAreaGradient}
        />
      </Path>
      <Line
        p1={{ x: selectedMarker.x, y: selectedMarker.y }}
        p2={{ x: selectedMarker.x, y: baselineY }}
        color={colors.accentGraphic}
        strokeWidth={1}
      >
        <DashPathEffect intervals={[3, 4]} />
      </Line>
      <Path
        path={linePath}
        color={colors.accentGraphic}
        style="stroke"
        strokeWidth={isDense ? 1.5 : 2.5}
        strokeJoin="round"
        strokeCap="round"
      />
      {markers
        .filter(({ isFromClinic }) => isFromClinic || !isDense)
        .map((marker, index) => (
          <Marker key={index} marker={marker} />
        ))}
      <Marker marker={selectedMarker} isSelected />
    </Canvas>
  );
}
