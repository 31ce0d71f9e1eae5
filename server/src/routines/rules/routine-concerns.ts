import { findStrongAdviceKey, getAdvisedActives } from '../../analysis/advice.js';
import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import { getTopConcerns } from '../../analysis/concerns.js';
import { type RankedConcern, rankConcerns } from '../../analysis/rank-concerns.js';
import type { SkinContext } from '../../catalog/skin-context.js';
import type { RoutineConcern, RoutineCriteria } from './routine-plan.js';

/** A goal, or a concern of the routine or of the latest result. */
export interface ReportedConcern extends Pick<RoutineConcern, 'key' | 'isGoal' | 'advisedActives'> {
  isRejected: boolean;
}

function findStrongKey(concerns: RankedConcern[], context: SkinContext) {
  return findStrongAdviceKey(concerns, {
    age: context.age,
    skinType: context.skinType,
    profile: context,
  });
}

/** The top concerns of `analysis` for this user, each with the actives that its advice names. */
export function getRoutineConcerns(
  analysis: Pick<AnalysisRow, 'concerns'>,
  context: SkinContext,
): RoutineConcern[] {
  const concerns = rankConcerns(analysis, context);
  const strongKey = findStrongKey(concerns, context);
  return concerns.map(({ key, severity, isGoal }) => ({
    key,
    severity,
    isGoal,
    advisedActives: getAdvisedActives(key, strongKey),
  }));
}

/** The routine's concerns, then the others of the latest result. Only that result gives advice. */
export function listReportedConcerns(
  criteria: RoutineCriteria,
  context: SkinContext,
): ReportedConcern[] {
  const { analysis, goals, concernAnswers } = context;
  const resultKeys = analysis ? getTopConcerns(analysis).map(({ key }) => key) : [];
  const strongKey = findStrongKey(rankConcerns(analysis, context), context);
  return [...new Set([...criteria.concerns.map(({ key }) => key), ...resultKeys])].map((key) => ({
    key,
    isGoal: goals.includes(key),
    isRejected: concernAnswers[key] === false,
    advisedActives: resultKeys.includes(key) ? getAdvisedActives(key, strongKey) : [],
  }));
}
