import { computeCovariance, computeMean } from '../../src/skin-model/statistics.js';

type Column = readonly number[];

/** The least-squares slope of `y` against `x`. */
function fitSlope(x: Column, y: Column): number {
  return computeCovariance(x, y) / computeCovariance(x, x);
}

/** Enough for covariates that correlate by up to about 0.95. */
const SWEEP_COUNT = 200;

/** The least-squares coefficients of `y` against `columns`, by coordinate descent. */
export function fitSlopes(columns: Column[], y: Column): number[] {
  const slopes = columns.map(() => 0);
  let residuals = y;
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const [columnIndex, column] of columns.entries()) {
      const step = fitSlope(column, residuals);
      slopes[columnIndex]! += step;
      residuals = residuals.map((residual, index) => residual - step * column[index]!);
    }
  }
  return slopes;
}

export function subtractMean(values: Column): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

/** Spearman's rank correlation; tied values share their mean rank. */
export function computeRankCorrelation(x: Column, y: Column): number {
  const toRanks = (values: Column) =>
    values.map((value) => computeMean(values.map((other) => Math.sign(value - other))));
  const [xRanks, yRanks] = [toRanks(x), toRanks(y)];
  const variances = computeCovariance(xRanks, xRanks) * computeCovariance(yRanks, yRanks);
  return computeCovariance(xRanks, yRanks) / Math.sqrt(variances);
}

function sumSquares(values: Column): number {
  return values.reduce((sum, value) => sum + value ** 2, 0);
}

/** The pooled variance within `groups`, none of which may be empty. */
export function computeWithinVariance(groups: Column[]): number {
  const residuals = groups.flatMap(subtractMean);
  return sumSquares(residuals) / (residuals.length - groups.length);
}

/** ICC(1), from a one-way analysis of variance: the share of the variance that lies between groups. */
export function computeIntraclassCorrelation(groups: Column[]): number {
  const values = groups.flat();
  const mean = computeMean(values);
  const withinSquare = computeWithinVariance(groups);
  const betweenSquare =
    sumSquares(groups.map((group) => Math.sqrt(group.length) * (computeMean(group) - mean))) /
    (groups.length - 1);
  const groupSize =
    (values.length - sumSquares(groups.map(({ length }) => length)) / values.length) /
    (groups.length - 1);
  return (betweenSquare - withinSquare) / (betweenSquare + (groupSize - 1) * withinSquare);
}
