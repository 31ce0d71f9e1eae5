import type { ProfileRow } from '../accounts/users/users.tables.js';
import type { ConcernKey } from '../common/skin-options.js';
import type { AnalysisRow } from './analysis.tables.js';
import { getTopConcerns } from './concerns.js';

/** The share of its severity by which a low-confidence score ranks, until the user confirms it. */
const LOW_CONFIDENCE_WEIGHT = 0.6;

export interface RankedConcern {
  key: ConcernKey;
  /** 0 for a goal that was not measured. */
  severity: number;
  isGoal: boolean;
}

export type ConcernChoices = Pick<ProfileRow, 'goals' | 'concernAnswers'>;

/** The goals in the user's order, then the analysis's top concerns that the user did not reject. */
export function rankConcerns(
  analysis: Pick<AnalysisRow, 'concerns'> | null,
  choices: ConcernChoices | null,
): RankedConcern[] {
  const { goals = [], concernAnswers = {} } = choices ?? {};
  const measuredConcerns = (analysis ? getTopConcerns(analysis) : [])
    .filter(({ key }) => !goals.includes(key) && concernAnswers[key] !== false)
    .map(({ key, severity, confidence }) => {
      const isDoubtful = confidence === 'low' && !concernAnswers[key];
      return { key, severity, priority: severity * (isDoubtful ? LOW_CONFIDENCE_WEIGHT : 1) };
    })
    .sort((left, right) => right.priority - left.priority);
  return [
    ...goals.map((key) => ({
      key,
      severity: analysis?.concerns[key]?.severity ?? 0,
      isGoal: true,
    })),
    ...measuredConcerns.map(({ key, severity }) => ({ key, severity, isGoal: false })),
  ];
}
