import { isDeepStrictEqual } from 'node:util';
import type { Reading } from '../skin-model/skin-model.js';

/**
 * Whether both readings come from one photo. It repeats its own error, so it must neither narrow
 * a range nor confirm a change. An exact reading has no error to repeat.
 */
export function isRepeatedReading(left: Reading, right: Reading): boolean {
  return (
    isDeepStrictEqual(left.scores, right.scores) &&
    Object.values(left.scores).some((score) => score?.uncertainty)
  );
}

/** Keeps each photo only in the first of `analyses` that has it, unless `excluded` has it too. */
export function removeRepeatedReadings<Analysis extends { readings: readonly Reading[] }>(
  analyses: Analysis[],
  excluded: readonly Reading[],
): Analysis[] {
  const keptReadings = [...excluded];
  return analyses.map((analysis) => {
    const readings = analysis.readings.filter(
      (reading) => !keptReadings.some((kept) => isRepeatedReading(kept, reading)),
    );
    keptReadings.push(...readings);
    return { ...analysis, readings };
  });
}
