import { addDays } from 'date-fns';
import {
  type EarlierAnalysis,
  type EstimateInput,
  estimateSkin,
  type SkinEstimate,
} from '../../src/analysis/estimate/estimate-skin.js';
import type { ScoreKey } from '../../src/common/skin-options.js';
import type { SkinChange } from '../../src/routines/routine-update.schema.js';
import { findSkinChanges } from '../../src/routines/rules/skin-changes.js';
import type { Reading } from '../../src/skin-model/skin-model.js';

export interface SimulatedAnalysis extends SkinEstimate {
  /** Any change starts a routine version. */
  skinChanges: SkinChange[];
}

const START_TIME = '2026-02-01T12:00:00Z';

/** Runs one user's `analyses`, each a list of readings, through the estimate and the routine rule. */
export function simulateAnalyses(
  analyses: EstimateInput['readings'][],
  { intervalDays = 14, answers = null as EstimateInput['answers'] } = {},
): SimulatedAnalysis[] {
  const history: (EarlierAnalysis & SkinEstimate)[] = [];
  let versionBaseline: SkinEstimate | undefined;
  return analyses.map((readings, index) => {
    const createdAt = addDays(START_TIME, index * intervalDays).toISOString();
    const estimate = estimateSkin({ createdAt, readings, history, answers });
    const skinChanges = versionBaseline
      ? findSkinChanges(estimate, [history.at(-1)!, versionBaseline])
      : [];
    if (!versionBaseline || skinChanges.length > 0) versionBaseline = estimate;
    history.push({ ...estimate, createdAt, source: 'app', readings });
    return { ...estimate, skinChanges };
  });
}

export function simulateFirstAnalysis(...readings: [Reading, ...Reading[]]): SkinEstimate {
  return simulateAnalyses([readings])[0]!;
}

/** Higher is worse, for texture too. NaN when the analysis does not show the score. */
export function getSeverity(estimate: SkinEstimate, key: ScoreKey): number {
  if (estimate.hiddenScores[key]) return NaN;
  if (key === 'texture') return 100 - estimate.texture;
  return key === 'oiliness' ? estimate.oiliness : (estimate.concerns[key]?.severity ?? NaN);
}

/** The severity that `photo` shows as a first analysis; NaN when it was rejected. */
export function getFirstSeverity({ reading }: { reading?: Reading }, key: ScoreKey): number {
  return reading ? getSeverity(simulateFirstAnalysis(reading), key) : NaN;
}
