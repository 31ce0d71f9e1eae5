import type { Reading } from '../skin-model/skin-model.js';

/**
 * Equal for two readings of one photo. A photo repeats its own error, so a second copy must neither
 * narrow a range nor confirm a change. Undefined for an exact reading, which has no error.
 */
function getPhotoKey({ scores }: Reading): string | undefined {
  const isExact = Object.values(scores).every((score) => !score?.uncertainty);
  return isExact ? undefined : JSON.stringify(scores);
}

export function isRepeatedReading(reading: Reading, earlierReadings: Reading[]): boolean {
  const key = getPhotoKey(reading);
  return key !== undefined && earlierReadings.map(getPhotoKey).includes(key);
}

/** Keeps each photo only in the first of `analyses` that has it, and in none if `excluded` does. */
export function removeRepeatedReadings<Analysis extends { readings: readonly Reading[] }>(
  analyses: Analysis[],
  excluded: readonly Reading[],
): Analysis[] {
  const seenKeys = new Set(excluded.map(getPhotoKey));
  const isFirstCopy = (reading: Reading) => {
    const key = getPhotoKey(reading);
    if (key !== undefined && seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  };
  return analyses.map((analysis) => ({
    ...analysis,
    readings: analysis.readings.filter(isFirstCopy),
  }));
}
