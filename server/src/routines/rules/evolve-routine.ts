import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import type { SkinContext } from '../../catalog/skin-context.js';
import { CONCERN_KEYS } from '../../common/skin-options.js';
import type { SkinChange } from '../routine-update.schema.js';
import { isValidRoutine, planFirstRoutine, repairRoutine, replanProducts } from './plan-routine.js';
import { getRoutineConcerns } from './routine-concerns.js';
import type {
  ListProducts,
  Pace,
  RoutineCriteria,
  RoutineProduct,
  RoutineState,
} from './routine-plan.js';
import { findSkinChanges, revealsConcern, shareScale } from './skin-changes.js';

export interface EvolutionInput {
  context: SkinContext;
  pace: Pace;
  today: string;
  usesMedicine: boolean;
  listOwnedProducts: () => RoutineProduct[];
  latestAnalysis: AnalysisRow;
  /** The analysis that the routine was last checked against, unless it was deleted. */
  previousAnalysis: AnalysisRow | undefined;
  /** The analysis that started the current version, unless it was deleted. */
  baselineAnalysis: AnalysisRow | undefined;
  /** `undefined` for the first routine. */
  previous: Omit<RoutineState, 'criteria'> | undefined;
  /** What must be planned again even if the skin has not changed. */
  replan: 'products' | 'missing_steps' | 'nothing';
  listProducts: ListProducts;
}

interface Evolution {
  state: RoutineState;
  baselineAnalysis: AnalysisRow;
  /** Any change starts a new version. */
  skinChanges: SkinChange[];
}

/** The concerns are the baseline's, so a move below the threshold cannot replace a product. */
function getCriteria(input: EvolutionInput, baseline: AnalysisRow): RoutineCriteria {
  const { context, latestAnalysis, previous } = input;
  const concerns = { ...baseline.concerns };
  for (const key of CONCERN_KEYS) concerns[key] ??= latestAnalysis.concerns[key];
  // A move to an earlier time zone must not make a basic step wait.
  const today = (previous?.steps ?? []).reduce(
    (date, { role, startDate }) => (role !== 'targeted' && startDate > date ? startDate : date),
    input.today,
  );
  return {
    skinType: context.skinType ?? latestAnalysis.skinType,
    tone: context.tone ?? latestAnalysis.tone,
    age: context.age,
    budget: context.budget,
    climate: context.climate ?? 'temperate',
    sensitivities: context.sensitivities,
    isPregnantOrBreastfeeding: context.isPregnantOrBreastfeeding,
    concerns: getRoutineConcerns({ concerns }, context),
    pace: input.pace,
    usesMedicine: input.usesMedicine,
    today,
  };
}

/** Computes the next state of a routine. It is `previous` itself while nothing requires a change. */
export function evolveRoutine(input: EvolutionInput): Evolution {
  const { latestAnalysis, previousAnalysis, previous, replan, listProducts } = input;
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
  const toEvolution = (state: RoutineState) => ({ state, baselineAnalysis, skinChanges });
  if (!previous)
    return toEvolution(planFirstRoutine(criteria, input.listOwnedProducts(), listProducts));

  const state = { ...previous, criteria };
  if (isNewVersion || replan === 'products')
    return toEvolution(replanProducts(state, listProducts));

  const mayNeedSteps =
    replan === 'missing_steps' || !keptBaseline || revealsConcern(latestAnalysis, references);
  return toEvolution(
    mayNeedSteps || !isValidRoutine(state) ? repairRoutine(state, listProducts) : state,
  );
}
