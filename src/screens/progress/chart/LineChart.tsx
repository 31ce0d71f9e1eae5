import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { textStyles } from '@/theme';
import { ChartCanvas } from './ChartCanvas';
import {
  CHART_HEIGHT,
  type ChartPoint,
  findNearestIndex,
  getChartLayout,
  getTimeLabels,
  type Position,
} from './chartLayout';
import { FLAG_SIZE, FlagRow } from './ProductFlags';

const AXIS_MAX_FONT_SCALE = 1.2;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  /** Identifies what `points` measure. */
  seriesKey: string;
  /** At least one point. */
  points: ChartPoint[];
  /** When products started, in ascending order. Each gets a numbered flag. */
  flagTimes: number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  accessibilityLabel: string;
  /** The accessibility value of the selected point. */
  selectedPointText: string;
}

/** A tap or a horizontal drag selects the nearest point; a screen reader steps through them. */
export function LineChart({
  seriesKey,
  points,
  flagTimes,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  selectedPointText,
}: LineChartProps) {
  const [width, setWidth] = useState(0);
  const layout = getChartLayout(points, width, flagTimes);
  const timeLabels = getTimeLabels(points, flagTimes);

  const selectIndex = (index: number) => {
    if (index !== selectedIndex && points[index]) onSelect(index);
  };
  const selectNearest = (touch: Position) => selectIndex(findNearestIndex(layout.markers, touch));
  const selectAdjacent = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).onStart(selectNearest),
  );
  const labelProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: AXIS_MAX_FONT_SCALE,
  } as const;

  return (
    <Row style={[styles.chart, flagTimes.length > 0 && styles.flaggedChart]}>
      <View aria-hidden style={styles.valueAxis}>
        {layout.ticks.map(({ value, y }) => (
          <Text key={value} {...labelProps} style={[styles.valueLabel, { top: y }]}>
            {value}
          </Text>
        ))}
      </View>
      <Column isFlexible>
        {width > 0 && <FlagRow xs={layout.flagXs} width={width} />}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            // iOS has no trait for role="slider".
            accessibilityRole="adjustable"
            aria-label={accessibilityLabel}
            aria-valuemin={0}
            aria-valuemax={points.length - 1}
            aria-valuenow={selectedIndex}
            aria-valuetext={selectedPointText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectAdjacent}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && (
              <ChartCanvas
                seriesKey={seriesKey}
                layout={layout}
                width={width}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
        </GestureDetector>
        <Row aria-hidden style={timeLabels.length > 1 ? styles.spreadLabels : styles.singleLabel}>
          {timeLabels.map((label, index) => (
            <Text key={index} {...labelProps}>
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  flaggedChart: { paddingTop: FLAG_SIZE },
  valueAxis: { width: 30, height: CHART_HEIGHT },
  valueLabel: { position: 'absolute', marginTop: -textStyles.caption.lineHeight / 2 },
  plot: { height: CHART_HEIGHT },
  spreadLabels: { justifyContent: 'space-between' },
  singleLabel: { justifyContent: 'center' },
});
