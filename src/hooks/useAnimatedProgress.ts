import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface ProgressOptions {
  /** With reduced motion, a movement jumps to its end and a fade still plays. */
  kind: 'movement' | 'fade';
  durationMs: number;
  /** By default, only a change of `isActive` is animated. */
  isAnimatedOnMount?: boolean;
}

/** A value that eases to 1 while `isActive` and to 0 otherwise, on the UI thread. */
export function useAnimatedProgress(
  isActive: boolean,
  { kind, durationMs, isAnimatedOnMount }: ProgressOptions,
): SharedValue<number> {
  const isSkipped = useReducedMotion() && kind === 'movement';
  const target = isActive ? 1 : 0;
  const progress = useSharedValue(isAnimatedOnMount && !isSkipped ? 0 : target);

  useEffect(() => {
    progress.set(
      withTiming(target, {
        duration: durationMs,
        easing: Easing.inOut(Easing.quad),
        reduceMotion: isSkipped ? ReduceMotion.Always : ReduceMotion.Never,
      }),
    );
  }, [progress, target, durationMs, isSkipped]);

  return progress;
}
