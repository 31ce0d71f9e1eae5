import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import { findLatestAnalysis } from '../analysis/analysis.queries.js';
import type { AnalysisRow } from '../analysis/analysis.tables.js';
import { getTopConcerns } from '../analysis/concerns.js';
import { getSkinTraits } from '../analysis/skin-traits.js';
import type { Climate } from '../common/profile-options.js';
import type { ConcernKey, TraitSource } from '../common/skin-options.js';
import type { Database } from '../database/database.js';
import type { EligibilityCriteria } from './eligibility.js';

export interface SkinContext extends EligibilityCriteria {
  /** The latest analysis. */
  analysis: AnalysisRow | null;
  skinTypeSource: TraitSource | null;
  /** Most intense first. */
  topConcerns: ConcernKey[];
  climate: Climate | null;
}

/** Without a profile, the budget is unlimited. */
export function getSkinContext(database: Database, userId: string): SkinContext {
  const { age, profile } = getAgeAndProfile(database, userId);
  const analysis = findLatestAnalysis(database, userId) ?? null;
  return {
    analysis,
    age,
    ...getSkinTraits(database, userId, profile),
    topConcerns: analysis ? getTopConcerns(analysis).map((concern) => concern.key) : [],
    budget: profile?.budget ?? 'high',
    climate: profile?.climate ?? null,
    sensitivities: profile?.sensitivities ?? [],
    isPregnantOrBreastfeeding: profile?.isPregnantOrBreastfeeding ?? false,
  };
}
