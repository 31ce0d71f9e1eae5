export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rises linearly from 0 at `start` to 1 at `end`. `end` may be the smaller one. */
export function computeRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum / values.length;
}

export function computeWeightedMean(items: readonly { value: number; weight: number }[]): number {
  return (
    computeMean(items.map(({ value, weight }) => value * weight)) /
    computeMean(items.map(({ weight }) => weight))
  );
}

/** Linearly interpolated quantiles at `fractions` (0 to 1); NaN when `values` is empty. */
export function computeQuantiles<Fractions extends number[]>(
  values: ArrayLike<number>,
  ...fractions: Fractions
): { [Index in keyof Fractions]: number } {
  const sorted = new Float32Array(values).sort();
  return fractions.map((fraction) => {
    const position = fraction * (sorted.length - 1);
    const lower = sorted[Math.floor(position)]!;
    return lower + (sorted[Math.ceil(position)]! - lower) * (position % 1);
  }) as { [Index in keyof Fractions]: number };
}

export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return computeQuantiles(values, fraction)[0];
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

export function computeCovariance(first: ArrayLike<number>, second: ArrayLike<number>): number {
  const [firstMean, secondMean] = [computeMean(first), computeMean(second)];
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index]! - firstMean) * (second[index]! - secondMean);
  }
  return sum / first.length;
}
