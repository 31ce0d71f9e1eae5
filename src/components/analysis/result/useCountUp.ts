import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 500;

/** Rises from 0 to `target` once, on mount. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const elapsedShare = Math.min(1, (performance.now() - startTime) / DURATION_MS);
      setProgress(1 - (1 - elapsedShare) ** 3);
      if (elapsedShare < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMotionReduced ? target : Math.round(target * progress);
}
