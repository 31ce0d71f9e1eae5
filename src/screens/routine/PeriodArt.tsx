import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { Period } from '@/api/routine';
import type { ChecklistItem } from '@/components/routine/useRoutineChecklist';
import { Row } from '@/components/ui/Stack';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { colors, motion, periodColors, radii } from '@/theme';

/** The morning is light and the night is dark. */
export const PERIOD_STYLES = {
  am: {
    textColor: 'text',
    secondaryColor: 'warning',
    buttonVariant: 'primary',
    quietButtonVariant: 'secondary',
  },
  pm: {
    textColor: 'onDark',
    secondaryColor: 'onDarkSecondary',
    buttonVariant: 'light',
    quietButtonVariant: 'translucent',
  },
} as const;

const SUN_RADII = [150, 110, 72];

/** As percentages of the width and the height, with a radius in points. */
const STARS = [
  [58, 14, 1.2],
  [66, 62, 0.9],
  [74, 9, 0.9],
  [88, 7, 1.3],
  [96, 40, 1],
  [44, 8, 0.8],
  [7, 9, 0.8],
] as const;

/** Fills its parent with the period's sky. */
export function PeriodBackground({ period }: { period: Period }) {
  const { gradient, glow } = periodColors[period];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={gradient}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {period === 'am'
          ? SUN_RADII.map((radius) => (
              <Circle key={radius} cx="100%" cy="0%" r={radius} fill={glow} />
            ))
          : STARS.map(([x, y, radius]) => (
              <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={glow} />
            ))}
      </Svg>
    </View>
  );
}

interface SegmentProps {
  period: Period;
  isDone: boolean;
  isCurrent: boolean;
}

/** Fills from the left when its step is done. */
function Segment({ period, isDone, isCurrent }: SegmentProps) {
  const { track, fill } = periodColors[period];
  const progress = useAnimatedProgress(isDone && !isCurrent, {
    kind: 'movement',
    durationMs: motion.durationMs.slow,
  });
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  const backgroundColor = isCurrent ? colors[PERIOD_STYLES[period].textColor] : track;
  return (
    <View style={[styles.segment, { backgroundColor }]}>
      <Animated.View style={[styles.segment, { backgroundColor: fill }, fillStyle]} />
    </View>
  );
}

interface StepSegmentsProps {
  period: Period;
  items: ChecklistItem[];
  currentIndex?: number;
}

/** One bar for each of `items`. The text beside it states the same progress. */
export function StepSegments({ period, items, currentIndex }: StepSegmentsProps) {
  return (
    <Row aria-hidden gap="xs">
      {items.map(({ step, isDone }, index) => (
        <Segment
          key={`${period}-${step.category}`}
          period={period}
          isDone={isDone}
          isCurrent={index === currentIndex}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 4, borderRadius: radii.pill } });
