import type { SkinType, TraitSource } from '../../common/skin-options.js';
import type { BaseSkinType } from './score-priors.js';

/** A skipped question is `null`. */
export interface SkinAnswers {
  answeredAt: string;
  tone: number | null;
  skinType: SkinType | null;
  /** The type by oil alone, which differs from `skinType` only for sensitive skin. */
  baseSkinType: BaseSkinType | null;
}

export interface SkinTraits {
  skinType: SkinType;
  skinTypeSource: TraitSource;
  tone: number;
  toneSource: TraitSource;
}

export interface AnalysisTraits extends SkinTraits {
  createdAt: string;
  source: 'app' | 'clinic';
}

/** `analyses` are ordered from the newest. */
export function resolveTrait<Key extends 'skinType' | 'tone'>(
  key: Key,
  answers: SkinAnswers | null,
  analyses: AnalysisTraits[],
): { value: SkinTraits[Key]; source: TraitSource } | undefined {
  const clinicAnalysis = analyses.find(({ source }) => source === 'clinic');
  const answer = answers?.[key] as SkinTraits[Key] | null | undefined;
  if (answers && answer && answers.answeredAt >= (clinicAnalysis?.createdAt ?? '')) {
    return { value: answer, source: 'answers' };
  }
  if (clinicAnalysis) return { value: clinicAnalysis[key], source: 'clinic' };
  const guess = analyses.find((analysis) => analysis[`${key}Source`] === 'photo');
  return guess && { value: guess[key], source: 'photo' };
}

/**
 * The user's skin type and tone. Each comes from the newer of the answers and a clinic analysis,
 * else from the guess that `analyses` already hold, and only else from `newGuess`.
 */
export function resolveTraits(
  answers: SkinAnswers | null,
  analyses: readonly AnalysisTraits[],
  newGuess: Pick<SkinTraits, 'skinType' | 'tone'>,
): SkinTraits {
  const newestFirst = analyses.toSorted((left, right) =>
    right.createdAt.localeCompare(left.createdAt),
  );
  const skinType = resolveTrait('skinType', answers, newestFirst);
  const tone = resolveTrait('tone', answers, newestFirst);
  return {
    skinType: skinType?.value ?? newGuess.skinType,
    skinTypeSource: skinType?.source ?? 'photo',
    tone: tone?.value ?? newGuess.tone,
    toneSource: tone?.source ?? 'photo',
  };
}
