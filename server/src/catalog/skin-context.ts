import { getAge } from '../accounts/users/age.js';
import { getAccountRows } from '../accounts/users/users.queries.js';
import { findLatestAnalysis } from '../analysis/analysis.queries.js';
import type { AnalysisRow } from '../analysis/analysis.tables.js';
import { type ConcernChoices, rankConcerns } from '../analysis/rank-concerns.js';
import { getSkinTraits } from '../analysis/skin-traits.js';
import type { Climate } from '../common/profile-options.js';
import type { ConcernKey, TraitSource } from '../common/skin-options.js';
import type { Database } from '../database/database.js';
import type { EligibilityCriteria } from './eligibility.js';

export interface SkinContext extends EligibilityCriteria, ConcernChoices {
  /** The latest analysis. */
  analysis: AnalysisRow | null;
  skinTypeSource: TraitSource | null;
  /** The goals, then the concerns of the analysis that the user did not reject. */
  topConcerns: ConcernKey[];
  climate: Climate | null;
  timeZone: string;
}

/** Without a profile, the budget is unlimited. */
export function getSkinContext(database: Database, userId: string): SkinContext {
  const { user, profile } = getAccountRows(database, userId);
  const analysis = findLatestAnalysis(database, userId) ?? null;
  return {
    analysis,
    age: getAge(user.birthDate),
    timeZone: user.timeZone,
    ...getSkinTraits(database, userId, profile),
    topConcerns: rankConcerns(analysis, profile).map((concern) => concern.key),
    goals: profile?.goals ?? [],
    concernAnswers: profile?.concernAnswers ?? {},
    budget: profile?.budget ?? 'high',
    climate: profile?.climate ?? null,
    sensitivities: profile?.sensitivities ?? [],
    isPregnantOrBreastfeeding: profile?.isPregnantOrBreastfeeding ?? false,
  };
}
