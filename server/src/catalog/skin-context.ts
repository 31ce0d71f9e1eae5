import { eq } from 'drizzle-orm';
import { findLatestAnalysis } from '../analysis/analysis.queries.js';
import type { AnalysisRow } from '../analysis/analysis.tables.js';
import { getTopConcerns } from '../analysis/concerns.js';
import type { Database } from '../database/database.js';
import type { ConcernKey } from '../skin-model/skin-model.js';
import { getAge } from '../users/age.js';
import type { Climate } from '../users/profile-options.js';
import { profiles, users } from '../users/users.tables.js';
import type { EligibilityCriteria } from './eligibility.js';

export interface SkinContext extends EligibilityCriteria {
  /** The latest analysis. */
  analysis: AnalysisRow | null;
  /** Most intense first. */
  topConcerns: ConcernKey[];
  climate: Climate | null;
}

/** The user's corrections override the analysis. Without a profile, the budget is unlimited. */
export function getSkinContext(database: Database, userId: string): SkinContext {
  const account = database.orm
    .select({ birthDate: users.birthDate, profile: profiles })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId))
    .get();
  if (!account) throw new Error(`No user has the id ${userId}.`);

  const { birthDate, profile } = account;
  const analysis = findLatestAnalysis(database, userId) ?? null;
  return {
    analysis,
    age: getAge(birthDate),
    skinType: profile?.skinTypeOverride ?? analysis?.skinType ?? null,
    tone: profile?.toneOverride ?? analysis?.tone ?? null,
    topConcerns: analysis ? getTopConcerns(analysis).map((concern) => concern.key) : [],
    budget: profile?.budget ?? 'high',
    climate: profile?.climate ?? null,
    sensitivities: profile?.sensitivities ?? [],
    isPregnantOrBreastfeeding: profile?.isPregnantOrBreastfeeding ?? false,
  };
}
