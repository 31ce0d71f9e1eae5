/** What is known about one score, in points. A `variance` of 0 is an exact value. */
export interface Gaussian {
  mean: number;
  variance: number;
}

/** Combines two independent sources, weighted by inverse variance. An exact `second` wins. */
export function combineGaussians(first: Gaussian, second: Gaussian): Gaussian {
  if (second.variance === 0) return second;
  const gain = first.variance / (first.variance + second.variance);
  return { mean: first.mean + gain * (second.mean - first.mean), variance: gain * second.variance };
}

export function addVariance({ mean, variance }: Gaussian, addedVariance: number): Gaussian {
  return { mean, variance: variance + addedVariance };
}
