import { computeMean } from '../../src/skin-model/statistics.js';

type Column = readonly number[];

function computeMeanProduct(first: Column, second: Column): number {
  return computeMean(first.map((value, index) => value * second[index]!));
}

function computeCovariance(first: Column, second: Column): number {
  return computeMeanProduct(first, second) - computeMean(first) * computeMean(second);
}

export function computeStandardDeviation(values: Column): number {
  return Math.sqrt(computeCovariance(values, values));
}

/** The least-squares slope of `y` against `x`. */
export function fitSlope(x: Column, y: Column): number {
  return computeCovariance(x, y) / computeCovariance(x, x);
}

/** The least-squares coefficients of `y = a * first + b * second`, without an intercept. */
export function fitTwoSlopes(first: Column, second: Column, y: Column): [number, number] {
  const [firstSquare, secondSquare] = [
    computeMeanProduct(first, first),
    computeMeanProduct(second, second),
  ];
  const [firstY, secondY] = [computeMeanProduct(first, y), computeMeanProduct(second, y)];
  const cross = computeMeanProduct(first, second);
  const determinant = firstSquare * secondSquare - cross ** 2;
  return [
    (firstY * secondSquare - secondY * cross) / determinant,
    (secondY * firstSquare - firstY * cross) / determinant,
  ];
}

export function computeCorrelation(x: Column, y: Column): number {
  return computeCovariance(x, y) / (computeStandardDeviation(x) * computeStandardDeviation(y));
}

/** Spearman's rank correlation; tied values share their mean rank. */
export function computeRankCorrelation(x: Column, y: Column): number {
  const toRanks = (values: Column) =>
    values.map((value) => computeMean(values.map((other) => Math.sign(value - other))));
  return computeCorrelation(toRanks(x), toRanks(y));
}
