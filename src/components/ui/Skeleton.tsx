import type { PropsWithChildren } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '@/theme';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock` children and announces that content is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width }: SkeletonBlockProps) {
  return <View style={[styles.block, { height, width }]} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.borderStrong, opacity: 0.7 },
});
