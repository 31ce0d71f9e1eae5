import { Injectable } from '@nestjs/common';
import type { Account } from '../accounts/users/account.schema.js';
import {
  getAnsweredSkinType,
  getBaseSkinType,
  NO_SKIN_ANSWERS,
} from '../accounts/users/skin-answers.js';
import type { SkinTraitsResolver } from '../accounts/users/skin-traits-resolver.js';
import type { ProfileRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { findLatestTraitRow } from './analysis.queries.js';
import { ANALYSIS_SOURCES } from './analysis.tables.js';
import { type AnalysisTraits, resolveTrait, type SkinAnswers } from './estimate/resolve-traits.js';

/** An override counts as the answer for its trait. */
function getAnswers(profile: ProfileRow | null): Omit<SkinAnswers, 'answeredAt'> {
  const answers = profile?.skinAnswers ?? NO_SKIN_ANSWERS;
  const skinType = profile?.skinTypeOverride ?? getAnsweredSkinType(answers);
  return {
    tone: profile?.toneOverride ?? answers.tone,
    skinType,
    baseSkinType: skinType === 'sensitive' ? getBaseSkinType(answers) : skinType,
  };
}

/**
 * The latest analysis of each source. An app analysis contributes only a photo's guess, because
 * the answers or the clinic analysis that it copied may since have been deleted.
 */
function listTraitAnalyses(database: Database, userId: string): AnalysisTraits[] {
  return ANALYSIS_SOURCES.flatMap((source) => {
    const row = findLatestTraitRow(database, userId, source);
    if (!row) return [];
    const { reading, ...traits } = row;
    if (!reading) return traits;
    return {
      ...traits,
      skinType: traits.skinTypeSource === 'photo' ? traits.skinType : reading.skinType,
      skinTypeSource: 'photo',
      tone: traits.toneSource === 'photo' ? traits.tone : reading.tone,
      toneSource: 'photo',
    };
  });
}

/** The user's current skin type and tone, each with its source. Every feature uses these. */
export function getSkinTraits(
  database: Database,
  userId: string,
  profile: ProfileRow | null,
): Account['skin'] {
  const analyses = listTraitAnalyses(database, userId);
  const answers = getAnswers(profile);
  const resolve = <Key extends 'skinType' | 'tone'>(key: Key) =>
    resolveTrait(key, { ...answers, answeredAt: profile?.[`${key}AnsweredAt`] ?? '' }, analyses);
  const skinType = resolve('skinType');
  const tone = resolve('tone');
  return {
    skinType: skinType?.value ?? null,
    skinTypeSource: skinType?.source ?? null,
    tone: tone?.value ?? null,
    toneSource: tone?.source ?? null,
  };
}

/** The answers that no clinic analysis has replaced, as the input of an estimate. */
export function getCurrentAnswers(
  database: Database,
  userId: string,
  profile: ProfileRow | null,
): SkinAnswers {
  const { tone, skinType, baseSkinType } = getAnswers(profile);
  const { skinTypeSource, toneSource } = getSkinTraits(database, userId, profile);
  return {
    answeredAt: new Date().toISOString(),
    tone: toneSource === 'answers' ? tone : null,
    skinType: skinTypeSource === 'answers' ? skinType : null,
    baseSkinType: skinTypeSource === 'answers' ? baseSkinType : null,
  };
}

@Injectable()
export class AnalysisSkinTraitsResolver implements SkinTraitsResolver {
  constructor(private readonly database: Database) {}

  getSkinTraits(userId: string, profile: ProfileRow | null): Account['skin'] {
    return getSkinTraits(this.database, userId, profile);
  }
}
