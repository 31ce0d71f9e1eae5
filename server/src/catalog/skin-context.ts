import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import { findLatestAnalysis } from '../analysis/analysis.queries.js';
import type { AnalysisRow } from '../analysis/analysis.tables.js';
import { getTopConcerns } from '../analysis/concerns.js';
import type { Climate } from '../common/profile-options.js';
import type { ConcernKey } from '../common/skin-options.js';
import type { Database } from '../database/database.js';
import type { EligibilityCriteria } from './eligibility.js';

export interface SkinContext extends EligibilityCriteria {
  /** The latest analysis. */
  analysis: AnalysisRow | null;
  hasSkinTypeOverride: boolean;
  /** Most intense first. */
  topConcerns: ConcernKey[];
  climate: Climate | null;
}

/** The user's corrections override the analysis. Without a profile, the budget is unlimited. */
export function getSkinContext(database: Database, userId: string): SkinContext {
  const { age, profile } = getAgeAndProfile(database, userId);
  const analysis = findLatestAnalysis(database, userId) ?? null;
  return {
    analysis,
    age,
    skinType: profile?.skinTypeOverride ?? analysis?.skinType ?? null,
    hasSkinTypeOverride: Boolean(profile?.skinTypeOverride),
    tone: profile?.toneOverride ?? analysis?.tone ?? null,
    topConcerns: analysis ? getTopConcerns(analysis).map((concern) => concern.key) : [],
    budget: profile?.budget ?? 'high',
    climate: profile?.climate ?? null,
    sensitivities: profile?.sensitivities ?? [],
    isPregnantOrBreastfeeding: profile?.isPregnantOrBreastfeeding ?? false,
  };
}
