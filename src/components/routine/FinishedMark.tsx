import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Drawing } from '@/components/ui/Drawing';
import { Seal } from '@/components/ui/illustrations/parts/objects';
import { Flower, Leaf } from '@/components/ui/illustrations/parts/plants';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { illustrationColors, motion } from '@/theme';

const VIEW_BOX = { x: -50, y: -28, width: 100, height: 56 };

interface LayerProps {
  progress: SharedValue<number>;
  /** The part of `progress` during which this layer grows. */
  range: [start: number, end: number];
  width: number;
  children: ReactNode;
}

function Layer({ progress, range: [start, end], width, children }: LayerProps) {
  const style = useAnimatedStyle(() => {
    const scale = interpolate(progress.get(), [start, end - 0.15, end], [0.2, 1.1, 1], 'clamp');
    return { transform: [{ scale }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Drawing viewBox={VIEW_BOX} width={width}>
        {children}
      </Drawing>
    </Animated.View>
  );
}

interface FinishedMarkProps {
  isFinished: boolean;
  width: number;
  isAnimatedOnMount?: boolean;
}

/** A check that grows leaves and flowers when a period is finished. It is invisible until then. */
export function FinishedMark({ isFinished, width, isAnimatedOnMount }: FinishedMarkProps) {
  const { fast, explanatory } = motion.durationMs;
  const opacity = useAnimatedProgress(isFinished, {
    kind: 'fade',
    durationMs: fast,
    isAnimatedOnMount,
  });
  const progress = useAnimatedProgress(isFinished, {
    kind: 'movement',
    durationMs: explanatory,
    isAnimatedOnMount,
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const layerProps = { progress, width };

  return (
    <Animated.View aria-hidden style={[styles.mark, { width }, fadeStyle]}>
      <Layer {...layerProps} range={[0.15, 0.75]}>
        <Leaf x={-12} y={6} angle={-100} scale={0.85} green="dark" />
        <Leaf x={-12} y={0} angle={-56} scale={0.8} />
        <Leaf x={12} y={6} angle={100} scale={0.85} green="dark" />
        <Leaf x={12} y={0} angle={56} scale={0.8} />
      </Layer>
      <Layer {...layerProps} range={[0.5, 1]}>
        <Flower x={-23} y={12} scale={0.75} />
        <Flower x={23} y={12} scale={0.75} />
      </Layer>
      <Layer {...layerProps} range={[0, 0.35]}>
        <Seal glyph="check" color={illustrationColors.blue} />
      </Layer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height, pointerEvents: 'none' },
});
