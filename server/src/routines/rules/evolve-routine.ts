import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import { getTopConcerns } from '../../analysis/concerns.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import type { SkinContext } from '../../catalog/skin-context.js';
import { CONCERN_KEYS } from '../../common/skin-options.js';
import type { RoutineUpdate, SkinChange } from '../routine-update.schema.js';
import { getStepContext, type RoutineState } from './alternatives.js';
import { planSteps } from './plan-steps.js';
import type { PlannedStep, RoutineCriteria } from './routine-plan.js';
import { findSkinChanges, shareScale } from './skin-changes.js';
import { findRejectionReason } from './step-fit.js';

export interface EvolutionInput {
  cause: RoutineUpdate['cause'];
  context: SkinContext;
  latestAnalysis: AnalysisRow;
  /** The analysis that the routine was last checked against, unless it was deleted. */
  previousAnalysis: AnalysisRow | undefined;
  /** The analysis that started the current version, unless it was deleted. */
  baselineAnalysis: AnalysisRow | undefined;
  previousSteps: readonly PlannedStep[];
  products: readonly CatalogProduct[];
}

interface Evolution extends RoutineState {
  baselineAnalysis: AnalysisRow;
  /** Any change starts a new version. */
  skinChanges: SkinChange[];
}

/** The concerns are the baseline's, so a move below the threshold cannot replace a product. */
function getCriteria({ context, latestAnalysis }: EvolutionInput, baseline: AnalysisRow) {
  const concerns = { ...baseline.concerns };
  for (const key of CONCERN_KEYS) concerns[key] ??= latestAnalysis.concerns[key];
  return {
    ...context,
    skinType: context.skinType ?? latestAnalysis.skinType,
    tone: context.tone ?? latestAnalysis.tone,
    climate: context.climate ?? 'temperate',
    concerns: getTopConcerns({ concerns }),
  } satisfies RoutineCriteria;
}

function hasValidProductInEveryStep(state: RoutineState): boolean {
  return state.steps.every(
    (step) => step.product && !findRejectionReason(step.product, getStepContext(state, step)),
  );
}

/** Computes the next state of a routine, or the first one when `previousSteps` is empty. */
export function evolveRoutine(input: EvolutionInput): Evolution {
  const { cause, latestAnalysis, previousAnalysis, previousSteps, products } = input;
  const references = [previousAnalysis, input.baselineAnalysis].filter((row) => row !== undefined);
  // An app analysis copies the current type, and the routine has already followed that source.
  const setsSkinType =
    latestAnalysis.source === 'clinic' && input.context.skinTypeSource === 'clinic';
  const skinChanges = findSkinChanges(latestAnalysis, references).filter(
    (change) => change.kind !== 'skin_type' || setsSkinType,
  );
  const isNewVersion = skinChanges.length > 0;
  const keptBaseline =
    input.baselineAnalysis && !isNewVersion && shareScale(input.baselineAnalysis, latestAnalysis)
      ? input.baselineAnalysis
      : undefined;
  const baselineAnalysis = keptBaseline ?? latestAnalysis;
  const criteria = getCriteria(input, baselineAnalysis);

  const hasFirstMeasuredConcern = criteria.concerns.some(({ key }) =>
    references.every((reference) => reference.concerns[key] === null),
  );
  const mayNeedSteps = !keptBaseline || hasFirstMeasuredConcern;

  let steps = previousSteps;
  if (isNewVersion || cause === 'profile') {
    steps = planSteps({ criteria, products, previousSteps, keep: 'manual' });
  } else if (mayNeedSteps || !hasValidProductInEveryStep({ criteria, steps })) {
    steps = planSteps({ criteria, products, previousSteps, keep: 'all' });
  }
  return { criteria, steps, baselineAnalysis, skinChanges };
}
