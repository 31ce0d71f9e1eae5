import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Schemas } from '@/api/types';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { colors, motion, radii } from '@/theme';

type ScoreRange = Schemas['ScoreRange'];

const MARKER_SIZE = 14;

interface ScoreBarProps {
  /** From 0 to 100. */
  value: number;
  range: ScoreRange | null;
  color: string;
  /** Stays as an outline, and the band moves from it to `range`. */
  previousRange?: ScoreRange | null;
}

/** A scale from 0 to 100, with a band for the range and a marker for the estimate. */
export function ScoreBar({ value, range, color, previousRange }: ScoreBarProps) {
  const progress = useAnimatedProgress(true, {
    kind: 'movement',
    durationMs: motion.durationMs.explanatory,
    isAnimatedOnMount: Boolean(previousRange),
  });

  const end = range ?? { low: value, high: value };
  const start = previousRange ?? end;
  const bandStyle = useAnimatedStyle(() => ({
    left: `${start.low + (end.low - start.low) * progress.get()}%`,
    right: `${100 - start.high - (end.high - start.high) * progress.get()}%`,
  }));

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View style={styles.scale}>
        <View style={[styles.level, { width: `${value}%`, backgroundColor: color }]} />
        {previousRange && (
          <View
            style={[
              styles.band,
              styles.previousBand,
              { left: `${previousRange.low}%`, right: `${100 - previousRange.high}%` },
            ]}
          />
        )}
        <Animated.View style={[styles.band, { backgroundColor: color }, bandStyle]} />
        <View style={[styles.marker, { left: `${value}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  scale: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARKER_SIZE / 2 + 2,
    right: MARKER_SIZE / 2 + 2,
  },
  level: { top: 7, height: 4, marginLeft: -9, borderRadius: radii.pill },
  // The negative margin puts the centre of each rounded end on its value.
  band: { position: 'absolute', top: 0, bottom: 0, marginHorizontal: -9, borderRadius: radii.pill },
  previousBand: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  marker: {
    position: 'absolute',
    top: 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
