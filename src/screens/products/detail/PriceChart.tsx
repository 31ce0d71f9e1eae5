import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import type { layOutPriceChart } from './priceChartLayout';

const HEIGHT = 92;
const DOT_RADIUS = 5;
const TOP_PADDING = 8;
const BOTTOM_PADDING = 18;

export function PriceChart({ layout }: { layout: ReturnType<typeof layOutPriceChart> }) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const scaleX = (x: number) => x * Math.max(width - DOT_RADIUS - 2, 0);
  const scaleY = (y: number) => TOP_PADDING + y * (HEIGHT - TOP_PADDING - BOTTOM_PADDING);
  const { steps, lowestY } = layout;

  const linePath = steps.map(({ startX, endX, y }, index) => {
    const command = steps[index - 1]?.endX === startX ? 'L' : 'M';
    return `${command}${scaleX(startX)} ${scaleY(y)}H${scaleX(endX)}`;
  });
  const areaPath = steps.map(
    ({ startX, endX, y }) => `M${scaleX(startX)} ${HEIGHT}V${scaleY(y)}H${scaleX(endX)}V${HEIGHT}Z`,
  );
  const currentStep = steps.find(({ endX }) => endX === 1);

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accentGraphic} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.accentGraphic} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath.join('')} fill={`url(#${gradientId})`} />
        <Line
          x2={scaleX(1)}
          y1={scaleY(lowestY)}
          y2={scaleY(lowestY)}
          stroke={colors.success}
          strokeDasharray="2 4"
        />
        <Path
          d={linePath.join('')}
          fill="none"
          stroke={colors.accentGraphic}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {currentStep && (
          <Circle
            cx={scaleX(1)}
            cy={scaleY(currentStep.y)}
            r={DOT_RADIUS}
            fill={colors.accentGraphic}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
